CREATE TYPE "public"."report_reason" AS ENUM('harassment', 'fraud', 'impersonation', 'spam', 'other');--> statement-breakpoint
CREATE TYPE "public"."report_status" AS ENUM('open', 'upheld', 'dismissed');--> statement-breakpoint
CREATE TYPE "public"."contact_method" AS ENUM('phone', 'email', 'in_app');--> statement-breakpoint
CREATE TYPE "public"."request_side" AS ENUM('user', 'advocate');--> statement-breakpoint
CREATE TYPE "public"."request_status" AS ENUM('sent', 'read', 'accepted', 'declined', 'withdrawn');--> statement-breakpoint
CREATE TABLE "blocks" (
	"blocker_id" uuid NOT NULL,
	"blocked_id" uuid NOT NULL,
	"blocked_name" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "blocks_blocker_id_blocked_id_pk" PRIMARY KEY("blocker_id","blocked_id")
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"request_id" uuid NOT NULL,
	"reporter_side" "request_side" NOT NULL,
	"reason" "report_reason" NOT NULL,
	"details" text,
	"last_sequence" integer NOT NULL,
	"status" "report_status" DEFAULT 'open' NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "contact_requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"advocate_id" uuid NOT NULL,
	"advocate_name" text NOT NULL,
	"subject" text NOT NULL,
	"message" text NOT NULL,
	"preferred_method" "contact_method" NOT NULL,
	"phone" text,
	"practice_area" text,
	"status" "request_status" DEFAULT 'sent' NOT NULL,
	"decline_note" text,
	"idempotency_key" text,
	"last_sequence" integer DEFAULT 1 NOT NULL,
	"user_read_sequence" integer DEFAULT 1 NOT NULL,
	"advocate_read_sequence" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"decided_at" timestamp (3) with time zone,
	"last_activity_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "contact_requests_distinct_parties" CHECK ("contact_requests"."user_id" <> "contact_requests"."advocate_id")
);
--> statement-breakpoint
CREATE TABLE "conversation_messages" (
	"request_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"sequence" integer NOT NULL,
	"sender_side" "request_side" NOT NULL,
	"text" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "conversation_messages_request_id_id_pk" PRIMARY KEY("request_id","id")
);
--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocker_id_accounts_id_fk" FOREIGN KEY ("blocker_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_id_accounts_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_request_id_contact_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."contact_requests"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contact_requests" ADD CONSTRAINT "contact_requests_user_id_accounts_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contact_requests" ADD CONSTRAINT "contact_requests_advocate_id_accounts_id_fk" FOREIGN KEY ("advocate_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversation_messages" ADD CONSTRAINT "conversation_messages_request_id_contact_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."contact_requests"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "blocks_blocked_index" ON "blocks" USING btree ("blocked_id");--> statement-breakpoint
CREATE INDEX "reports_request_index" ON "reports" USING btree ("request_id");--> statement-breakpoint
CREATE INDEX "reports_queue_index" ON "reports" USING btree ("status","created_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "reports_open_index" ON "reports" USING btree ("request_id","reporter_side") WHERE "reports"."status" = 'open';--> statement-breakpoint
CREATE UNIQUE INDEX "contact_requests_idempotency_key_index" ON "contact_requests" USING btree ("user_id","idempotency_key") WHERE "contact_requests"."idempotency_key" is not null;--> statement-breakpoint
CREATE INDEX "contact_requests_user_index" ON "contact_requests" USING btree ("user_id","last_activity_at","id");--> statement-breakpoint
CREATE INDEX "contact_requests_user_unread_index" ON "contact_requests" USING btree ("user_id","last_activity_at","id") WHERE "contact_requests"."user_read_sequence" < "contact_requests"."last_sequence";--> statement-breakpoint
CREATE INDEX "contact_requests_inbox_index" ON "contact_requests" USING btree ("advocate_id","last_activity_at","id");--> statement-breakpoint
CREATE INDEX "contact_requests_inbox_unread_index" ON "contact_requests" USING btree ("advocate_id","last_activity_at","id") WHERE "contact_requests"."advocate_read_sequence" < "contact_requests"."last_sequence";--> statement-breakpoint
CREATE INDEX "contact_requests_inbox_pending_index" ON "contact_requests" USING btree ("advocate_id","last_activity_at","id") WHERE "contact_requests"."status" in ('sent', 'read');--> statement-breakpoint
CREATE INDEX "contact_requests_inbox_accepted_index" ON "contact_requests" USING btree ("advocate_id","last_activity_at","id") WHERE "contact_requests"."status" = 'accepted';--> statement-breakpoint
CREATE UNIQUE INDEX "conversation_messages_sequence_index" ON "conversation_messages" USING btree ("request_id","sequence");