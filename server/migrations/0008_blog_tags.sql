CREATE TABLE "blog_tags" (
	"tag" text PRIMARY KEY NOT NULL,
	"blog_count" integer NOT NULL
);
--> statement-breakpoint
DROP INDEX "legal_forms_list_order_index";--> statement-breakpoint
CREATE INDEX "legal_forms_list_order_index" ON "legal_forms" USING btree (lower("category"),lower("title"),"file_type","id");--> statement-breakpoint
CREATE FUNCTION sync_blog_tags() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  -- Locking the tags in one order keeps two concurrent saves from deadlocking.
  INSERT INTO blog_tags (tag, blog_count)
  SELECT tag, sum(delta) FROM (
    SELECT unnest(OLD.tags) AS tag, -1 AS delta WHERE OLD.published
    UNION ALL
    SELECT unnest(NEW.tags), 1 WHERE NEW.published
  ) AS changes
  GROUP BY tag HAVING sum(delta) <> 0 ORDER BY tag
  ON CONFLICT (tag) DO UPDATE SET blog_count = blog_tags.blog_count + excluded.blog_count;
  DELETE FROM blog_tags WHERE tag = ANY (OLD.tags) AND blog_count = 0;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER sync_blog_tags AFTER INSERT OR UPDATE OF tags, published OR DELETE ON blogs
FOR EACH ROW EXECUTE FUNCTION sync_blog_tags();
--> statement-breakpoint
INSERT INTO blog_tags (tag, blog_count)
SELECT tag, count(*) FROM blogs, unnest(tags) AS tag WHERE published GROUP BY tag;
