CREATE TABLE "blog_author_names" (
	"account_id" uuid NOT NULL,
	"name" text NOT NULL,
	CONSTRAINT "blog_author_names_account_id_name_pk" PRIMARY KEY("account_id","name")
);
--> statement-breakpoint
ALTER TABLE "blog_author_names" ADD CONSTRAINT "blog_author_names_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;