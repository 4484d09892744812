CREATE TYPE "public"."bookmark_kind" AS ENUM('section', 'blog');--> statement-breakpoint
CREATE TYPE "public"."form_file_type" AS ENUM('pdf', 'docx');--> statement-breakpoint
CREATE TABLE "blog_form_links" (
	"blog_id" uuid NOT NULL,
	"order" integer NOT NULL,
	"form_id" uuid NOT NULL,
	CONSTRAINT "blog_form_links_blog_id_order_pk" PRIMARY KEY("blog_id","order")
);
--> statement-breakpoint
CREATE TABLE "blog_section_links" (
	"blog_id" uuid NOT NULL,
	"order" integer NOT NULL,
	"act_title" text NOT NULL,
	"act_title_key" text NOT NULL,
	"act_year" integer NOT NULL,
	"section_number" text NOT NULL,
	"section_number_key" text NOT NULL,
	CONSTRAINT "blog_section_links_blog_id_order_pk" PRIMARY KEY("blog_id","order")
);
--> statement-breakpoint
CREATE TABLE "blogs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"title" text NOT NULL,
	"author_name" text NOT NULL,
	"body_markdown" text NOT NULL,
	"tags" text[] NOT NULL,
	"practice_area" text,
	"awaiting_review" boolean NOT NULL,
	"published" boolean NOT NULL,
	"published_at" timestamp (3) with time zone,
	"excerpt" text NOT NULL,
	"reading_minutes" integer NOT NULL,
	"search_vector" "tsvector" NOT NULL,
	"revision" integer DEFAULT 1 NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "blogs_published_at_check" CHECK (not "blogs"."published" or "blogs"."published_at" is not null)
);
--> statement-breakpoint
CREATE TABLE "bookmarks" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"account_id" uuid NOT NULL,
	"kind" "bookmark_kind" NOT NULL,
	"target_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "legal_forms" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"title" text NOT NULL,
	"category" text NOT NULL,
	"description" text NOT NULL,
	"practice_areas" text[] NOT NULL,
	"file_id" uuid NOT NULL,
	"file_type" "form_file_type" NOT NULL,
	"size_bytes" integer NOT NULL,
	"awaiting_review" boolean NOT NULL,
	"published" boolean NOT NULL,
	"search_vector" "tsvector" NOT NULL,
	"revision" integer DEFAULT 1 NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
ALTER TABLE "blog_form_links" ADD CONSTRAINT "blog_form_links_blog_id_blogs_id_fk" FOREIGN KEY ("blog_id") REFERENCES "public"."blogs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blog_form_links" ADD CONSTRAINT "blog_form_links_form_id_legal_forms_id_fk" FOREIGN KEY ("form_id") REFERENCES "public"."legal_forms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blog_section_links" ADD CONSTRAINT "blog_section_links_blog_id_blogs_id_fk" FOREIGN KEY ("blog_id") REFERENCES "public"."blogs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookmarks" ADD CONSTRAINT "bookmarks_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "blogs_published_at_index" ON "blogs" USING btree ("published_at","id") WHERE "blogs"."published";--> statement-breakpoint
CREATE INDEX "blogs_updated_at_index" ON "blogs" USING btree ("updated_at","id");--> statement-breakpoint
CREATE INDEX "blogs_practice_area_index" ON "blogs" USING btree ("practice_area");--> statement-breakpoint
CREATE INDEX "blogs_search_vector_index" ON "blogs" USING gin ("search_vector");--> statement-breakpoint
CREATE UNIQUE INDEX "bookmarks_target_index" ON "bookmarks" USING btree ("account_id","kind","target_id");--> statement-breakpoint
CREATE INDEX "bookmarks_created_at_index" ON "bookmarks" USING btree ("account_id","created_at","id");--> statement-breakpoint
CREATE INDEX "legal_forms_list_order_index" ON "legal_forms" USING btree (lower("category"),lower("title"),"id");--> statement-breakpoint
CREATE INDEX "legal_forms_search_index" ON "legal_forms" USING gin ("search_vector","practice_areas","title" gin_trgm_ops);