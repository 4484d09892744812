ALTER TABLE "advocate_profiles" ADD COLUMN "decisions" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
-- Copies each rejected profile's reason, with the action and time of its last audited refusal.
UPDATE "advocate_profiles"
SET "decisions" = jsonb_build_array(jsonb_build_object(
	'action', CASE "refusals"."action" WHEN 'profile.revoke' THEN 'revoke' ELSE 'reject' END,
	'decidedAt', coalesce("refusals"."created_at", "rejected"."updated_at"),
	'reason', coalesce("rejected"."rejection_reason", ''),
	'snapshot', NULL
))
FROM "advocate_profiles" AS "rejected"
LEFT JOIN (
	SELECT DISTINCT ON ("target_id") "target_id", "action", "created_at"
	FROM "audit_entries"
	WHERE "action" IN ('profile.reject', 'profile.revoke')
	ORDER BY "target_id", "created_at" DESC
) AS "refusals" ON "refusals"."target_id" = "rejected"."account_id"::text
WHERE "rejected"."status" = 'rejected' AND "rejected"."account_id" = "advocate_profiles"."account_id";
