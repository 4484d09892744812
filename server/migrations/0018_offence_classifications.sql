-- The BNS's response now holds rows of the BNSS's First Schedule. A new version makes phones refresh
-- their saved copies, and the name key renews it whenever that schedule changes.
UPDATE "acts"
SET "content_version" = gen_random_uuid(),
  "cited_name_keys" = array_append("cited_name_keys", 'bharatiyanagariksurakshasanhita')
WHERE "title_key" = 'bharatiyanyayasanhita';
