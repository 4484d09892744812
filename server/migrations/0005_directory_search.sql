-- The directory's inverted index is split into 32 shards by the first bits of the account id, which
-- is also the order of results. A search reads shard after shard and stops when its page is full,
-- so it does not have to fetch and sort every match.
CREATE FUNCTION get_profile_shard(account_id uuid) RETURNS integer
LANGUAGE sql IMMUTABLE STRICT
RETURN get_byte(uuid_send(account_id), 0) / 8;
--> statement-breakpoint
-- The high cost makes the planner use the index, and never evaluate this function row by row.
CREATE FUNCTION get_sharded_terms(account_id uuid, search_terms tsvector) RETURNS tsvector
LANGUAGE sql IMMUTABLE STRICT COST 10000
RETURN array_to_tsvector(ARRAY(
  SELECT get_profile_shard(account_id)::text || unnest(tsvector_to_array(search_terms))
));
--> statement-breakpoint
CREATE INDEX advocate_profiles_search_index ON advocate_profiles
USING gin (get_sharded_terms(account_id, search_terms)) WITH (fastupdate = off)
WHERE visible;
--> statement-breakpoint
-- Scans read search_terms on every candidate row, so PostgreSQL compresses other columns first.
ALTER TABLE advocate_profiles ALTER COLUMN search_terms SET STORAGE MAIN;
--> statement-breakpoint
-- Returns a name term ("n:" and a word) and, for a word of five letters or more, each way to delete
-- one letter. A missing, extra, wrong or swapped letter leaves a key in common (symmetric delete).
CREATE FUNCTION list_typo_keys(term text) RETURNS text[]
LANGUAGE plpgsql IMMUTABLE STRICT AS $$
DECLARE
  typo_keys text[] := ARRAY[term];
BEGIN
  IF term NOT LIKE 'n:%' THEN
    RETURN NULL;
  END IF;
  IF length(term) - 2 >= 5 THEN
    FOR letter_index IN 3..length(term) LOOP
      typo_keys := typo_keys || overlay(term PLACING '' FROM letter_index FOR 1);
    END LOOP;
  END IF;
  RETURN typo_keys;
END $$;
--> statement-breakpoint
CREATE FUNCTION update_term_counts(removed tsvector[], added tsvector[]) RETURNS void
LANGUAGE plpgsql AS $$
DECLARE
  unused_terms text[];
BEGIN
  -- Rows are locked in term order, so concurrent writers cannot deadlock.
  WITH changes AS (
    SELECT unnest(tsvector_to_array(terms)) AS term, -1 AS delta FROM unnest(removed) AS terms
    UNION ALL
    SELECT unnest(tsvector_to_array(terms)), 1 FROM unnest(added) AS terms
  ), updated AS (
    INSERT INTO directory_terms AS existing (term, profile_count, typo_keys)
    SELECT term, sum(delta), list_typo_keys(term) FROM changes
    GROUP BY term HAVING sum(delta) <> 0 ORDER BY term
    ON CONFLICT (term) DO UPDATE SET profile_count = existing.profile_count + excluded.profile_count
    RETURNING term, profile_count
  )
  SELECT array_agg(term) INTO unused_terms FROM updated WHERE profile_count = 0;

  -- A term can be a person's name, so it goes with the last profile that has it.
  DELETE FROM directory_terms WHERE term = ANY (unused_terms);
END $$;
--> statement-breakpoint
CREATE FUNCTION sync_directory_terms() RETURNS trigger
LANGUAGE plpgsql AS $$
DECLARE
  removed tsvector[];
  added tsvector[];
BEGIN
  IF TG_OP <> 'INSERT' THEN
    removed := ARRAY(SELECT search_terms FROM old_profiles WHERE visible);
  END IF;
  IF TG_OP <> 'DELETE' THEN
    added := ARRAY(SELECT search_terms FROM new_profiles WHERE visible);
  END IF;
  PERFORM update_term_counts(removed, added);
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER sync_directory_terms_on_insert AFTER INSERT ON advocate_profiles
REFERENCING NEW TABLE AS new_profiles
FOR EACH STATEMENT EXECUTE FUNCTION sync_directory_terms();
--> statement-breakpoint
CREATE TRIGGER sync_directory_terms_on_update AFTER UPDATE ON advocate_profiles
REFERENCING OLD TABLE AS old_profiles NEW TABLE AS new_profiles
FOR EACH STATEMENT EXECUTE FUNCTION sync_directory_terms();
--> statement-breakpoint
CREATE TRIGGER sync_directory_terms_on_delete AFTER DELETE ON advocate_profiles
REFERENCING OLD TABLE AS old_profiles
FOR EACH STATEMENT EXECUTE FUNCTION sync_directory_terms();
--> statement-breakpoint
SELECT update_term_counts(NULL, ARRAY(SELECT search_terms FROM advocate_profiles WHERE visible));
