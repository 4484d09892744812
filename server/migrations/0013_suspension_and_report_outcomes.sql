ALTER TABLE "accounts" ADD COLUMN "suspended" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "audit_entries" ADD COLUMN "report_reason" "report_reason";--> statement-breakpoint
ALTER TABLE "audit_entries" ADD COLUMN "report_status" "report_status";--> statement-breakpoint
CREATE INDEX "accounts_suspended_index" ON "accounts" USING btree ("created_at","id") WHERE "accounts"."suspended";--> statement-breakpoint
UPDATE "audit_entries"
SET "report_reason" = "reports"."reason", "report_status" = "reports"."status"
FROM "reports"
WHERE "audit_entries"."action" = 'report.resolve' AND "audit_entries"."target_id" = "reports"."id"::text;
