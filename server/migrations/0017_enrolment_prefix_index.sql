DROP INDEX "advocate_profiles_enrolment_index";--> statement-breakpoint
CREATE INDEX "advocate_profiles_enrolment_index" ON "advocate_profiles" USING btree ("enrolment_key" text_pattern_ops);