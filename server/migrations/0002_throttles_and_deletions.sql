CREATE TYPE "public"."deletion_status" AS ENUM('open', 'done');--> statement-breakpoint
CREATE TYPE "public"."profile_status" AS ENUM('draft', 'pending', 'verified', 'rejected');--> statement-breakpoint
CREATE TABLE "act_editions" (
	"act_id" uuid PRIMARY KEY NOT NULL,
	"revision" uuid DEFAULT gen_random_uuid() NOT NULL,
	"file_name" text NOT NULL,
	"content" jsonb NOT NULL,
	"section_count" integer NOT NULL,
	"created_act" boolean NOT NULL,
	"is_edited" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "act_sections" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"act_id" uuid NOT NULL,
	"number" text NOT NULL,
	"number_key" text NOT NULL,
	"heading" text NOT NULL,
	"text" text NOT NULL,
	"order" integer NOT NULL,
	"chapter" jsonb,
	"subheading" text,
	"is_repealed" boolean DEFAULT false NOT NULL,
	"amendment_notes" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"state_amendments" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"notice" jsonb,
	"is_corrected" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "acts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"title" text NOT NULL,
	"title_key" text NOT NULL,
	"year" integer NOT NULL,
	"short_description" text DEFAULT '' NOT NULL,
	"short_names" text[] DEFAULT '{}' NOT NULL,
	"source" text,
	"practice_area" text,
	"status" text DEFAULT 'in_force' NOT NULL,
	"repealed_on" date,
	"replaced_by" text,
	"unit_name" text DEFAULT 'section' NOT NULL,
	"act_number" text,
	"long_title" text,
	"enactment_date" date,
	"as_of_date" date,
	"preamble" text,
	"statement_of_objects" text,
	"notes" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"schedules" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"section_count" integer DEFAULT 0 NOT NULL,
	"deleted_number_keys" text[] DEFAULT '{}' NOT NULL,
	"cited_name_keys" text[] DEFAULT '{}' NOT NULL,
	"content_version" uuid DEFAULT gen_random_uuid() NOT NULL,
	"published" boolean DEFAULT false NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "library_state" (
	"id" integer PRIMARY KEY NOT NULL,
	"revision" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "known_addresses" (
	"account_id" uuid NOT NULL,
	"key_hash" text PRIMARY KEY NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "throttles" (
	"key_hash" text PRIMARY KEY NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "deletion_requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"account_id" uuid,
	"status" "deletion_status" DEFAULT 'open' NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"completed_at" timestamp (3) with time zone,
	CONSTRAINT "deletion_requests_account_id_unique" UNIQUE("account_id")
);
--> statement-breakpoint
CREATE TABLE "directory_terms" (
	"term" text PRIMARY KEY NOT NULL,
	"profile_count" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "mapping_tables" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"old_act_title" text NOT NULL,
	"new_act_title" text NOT NULL,
	"file_name" text NOT NULL,
	"row_count" integer NOT NULL,
	"imported_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "section_mappings" (
	"table_id" uuid NOT NULL,
	"order" integer NOT NULL,
	"old_number" text,
	"old_subsection" text,
	"new_number" text,
	"new_subsection" text,
	CONSTRAINT "section_mappings_table_id_order_pk" PRIMARY KEY("table_id","order")
);
--> statement-breakpoint
CREATE TABLE "advocate_profiles" (
	"account_id" uuid PRIMARY KEY NOT NULL,
	"status" "profile_status" DEFAULT 'draft' NOT NULL,
	"visible" boolean DEFAULT false NOT NULL,
	"revision" integer DEFAULT 1 NOT NULL,
	"enrolment_year" integer,
	"search_terms" "tsvector" DEFAULT '' NOT NULL,
	"display_name" text NOT NULL,
	"photo_id" uuid,
	"practice_areas" text[] DEFAULT '{}' NOT NULL,
	"languages" text[] DEFAULT '{}' NOT NULL,
	"city" text DEFAULT '' NOT NULL,
	"state" text,
	"courts" text[] DEFAULT '{}' NOT NULL,
	"bio" text DEFAULT '' NOT NULL,
	"bar_council" text,
	"enrolment_no" text DEFAULT '' NOT NULL,
	"enrolment_key" text DEFAULT '' NOT NULL,
	"phone" text,
	"office_email" text,
	"show_phone" boolean DEFAULT false NOT NULL,
	"show_email" boolean DEFAULT false NOT NULL,
	"certificate" jsonb,
	"rejection_reason" text,
	"approved_snapshot" jsonb,
	"submitted_at" timestamp (3) with time zone,
	"verified_at" timestamp (3) with time zone,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "advocate_profiles_visible_is_verified" CHECK (NOT "advocate_profiles"."visible" OR "advocate_profiles"."status" = 'verified')
);
--> statement-breakpoint
CREATE TABLE "section_search" (
	"section_id" uuid PRIMARY KEY NOT NULL,
	"act_id" uuid NOT NULL,
	"heading_term_count" integer NOT NULL,
	"term_count" integer NOT NULL,
	"positions" "tsvector" NOT NULL,
	"keys" "tsvector" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "statute_words" (
	"word" text PRIMARY KEY NOT NULL,
	"term" text NOT NULL,
	"section_count" integer NOT NULL,
	"deletions" text[] NOT NULL
);
--> statement-breakpoint
ALTER TABLE "act_editions" ADD CONSTRAINT "act_editions_act_id_acts_id_fk" FOREIGN KEY ("act_id") REFERENCES "public"."acts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "act_sections" ADD CONSTRAINT "act_sections_act_id_acts_id_fk" FOREIGN KEY ("act_id") REFERENCES "public"."acts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "known_addresses" ADD CONSTRAINT "known_addresses_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deletion_requests" ADD CONSTRAINT "deletion_requests_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "section_mappings" ADD CONSTRAINT "section_mappings_table_id_mapping_tables_id_fk" FOREIGN KEY ("table_id") REFERENCES "public"."mapping_tables"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "advocate_profiles" ADD CONSTRAINT "advocate_profiles_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "section_search" ADD CONSTRAINT "section_search_section_id_act_sections_id_fk" FOREIGN KEY ("section_id") REFERENCES "public"."act_sections"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "act_sections_order_index" ON "act_sections" USING btree ("act_id","order");--> statement-breakpoint
CREATE INDEX "act_sections_number_index" ON "act_sections" USING btree ("number_key","act_id");--> statement-breakpoint
CREATE UNIQUE INDEX "acts_identity_index" ON "acts" USING btree ("title_key","year");--> statement-breakpoint
CREATE INDEX "known_addresses_account_id_index" ON "known_addresses" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "known_addresses_expires_at_index" ON "known_addresses" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "throttles_expires_at_index" ON "throttles" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "deletion_requests_status_created_at_id_index" ON "deletion_requests" USING btree ("status","created_at","id");--> statement-breakpoint
CREATE INDEX "deletion_requests_created_at_id_index" ON "deletion_requests" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "directory_terms_prefix_index" ON "directory_terms" USING btree ("term" text_pattern_ops);--> statement-breakpoint
CREATE INDEX "section_mappings_old_index" ON "section_mappings" USING btree ("old_number");--> statement-breakpoint
CREATE INDEX "section_mappings_new_index" ON "section_mappings" USING btree ("new_number");--> statement-breakpoint
CREATE UNIQUE INDEX "advocate_profiles_verified_enrolment_index" ON "advocate_profiles" USING btree ("bar_council","enrolment_key") WHERE "advocate_profiles"."status" = 'verified';--> statement-breakpoint
CREATE INDEX "advocate_profiles_enrolment_index" ON "advocate_profiles" USING btree ("enrolment_key");--> statement-breakpoint
CREATE INDEX "advocate_profiles_listed_index" ON "advocate_profiles" USING btree ("account_id") WHERE "advocate_profiles"."visible";--> statement-breakpoint
CREATE INDEX "advocate_profiles_queue_index" ON "advocate_profiles" USING btree ("status","submitted_at","account_id");--> statement-breakpoint
CREATE INDEX "advocate_profiles_name_index" ON "advocate_profiles" USING gin ("display_name" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "section_search_keys_index" ON "section_search" USING gin ("keys") WITH (fastupdate=off);--> statement-breakpoint
CREATE INDEX "statute_words_term_index" ON "statute_words" USING btree ("term");--> statement-breakpoint
CREATE INDEX "statute_words_prefix_index" ON "statute_words" USING btree ("word" collate "C");--> statement-breakpoint
CREATE INDEX "statute_words_deletions_index" ON "statute_words" USING gin ("deletions") WITH (fastupdate=off);