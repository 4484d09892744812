DROP INDEX "statute_words_term_index";--> statement-breakpoint
DROP INDEX "statute_words_prefix_index";--> statement-breakpoint
DROP INDEX "statute_words_deletions_index";--> statement-breakpoint
ALTER TABLE "statute_words" DROP COLUMN "deletions";