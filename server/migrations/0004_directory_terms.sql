ALTER TABLE "directory_terms" ADD COLUMN "typo_keys" text[];--> statement-breakpoint
CREATE INDEX "directory_terms_typo_index" ON "directory_terms" USING gin ("typo_keys") WITH (fastupdate=off);