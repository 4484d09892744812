-- A search with few matches has to read every shard. This index answers it with one lookup per term.
CREATE INDEX advocate_profiles_unsharded_search_index ON advocate_profiles
USING gin (search_terms) WITH (fastupdate = off)
WHERE visible;
