-- Ranking reads "positions" for each candidate and never reads "keys", so a large row moves "keys"
-- out of line first and keeps "positions" in the heap page.
ALTER TABLE "section_search" ALTER COLUMN "positions" SET STORAGE MAIN;
