CREATE TABLE "inbox_backfills" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "inbox_backfills_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL
);--> statement-breakpoint
CREATE TABLE "pushes" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "pushes_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"notice_id" bigint NOT NULL,
	"followed_ids" integer[] NOT NULL,
	"deadline" timestamp (3) with time zone NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL,
	"failures" integer DEFAULT 0 NOT NULL,
	"sent_at" timestamp (3) with time zone
);--> statement-breakpoint
DROP INDEX "notifications_sent";--> statement-breakpoint
DROP INDEX "notifications_unsent";--> statement-breakpoint
DROP INDEX "notices_standing";--> statement-breakpoint
DROP INDEX "subscriptions_topic";--> statement-breakpoint
ALTER TABLE "notices" ADD COLUMN "event_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "notices" ADD COLUMN "miss_km" double precision;--> statement-breakpoint
ALTER TABLE "notices" ADD COLUMN "delivered" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "inbox_backfills" ADD CONSTRAINT "inbox_backfills_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pushes" ADD CONSTRAINT "pushes_notification" FOREIGN KEY ("notice_id","user_id") REFERENCES "public"."notifications"("notice_id","user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "pushes_user" ON "pushes" USING btree ("user_id","notice_id");--> statement-breakpoint
CREATE INDEX "pushes_queue" ON "pushes" USING btree ("deadline","id") WHERE "pushes"."sent_at" is null;--> statement-breakpoint
CREATE INDEX "objects_host_or_self" ON "objects" USING btree (coalesce("host_id", "norad_id"));--> statement-breakpoint
CREATE INDEX "subscriptions_muted" ON "subscriptions" USING btree ("user_id") WHERE not "subscriptions"."enabled";--> statement-breakpoint
CREATE INDEX "notices_standing" ON "notices" USING btree ("kind","useful_until") WHERE "notices"."standing";--> statement-breakpoint
CREATE INDEX "subscriptions_topic" ON "subscriptions" USING btree ("norad_id","kind") WHERE "subscriptions"."enabled" and not "subscriptions"."favourites_only";--> statement-breakpoint
-- The distance is the one that players were told, so that a revision since then is noticed.
UPDATE "notices" SET
	"event_at" = "useful_until" - CASE "stage" WHEN 'liftoff' THEN interval '30 minutes' WHEN 'catalogued' THEN interval '24 hours' ELSE interval '0' END,
	"miss_km" = CASE "kind" WHEN 'conjunction' THEN substring("body" from ' pass (\d+) m apart ')::double precision / 1000 END;--> statement-breakpoint
ALTER TABLE "notices" ALTER COLUMN "event_at" SET NOT NULL;--> statement-breakpoint
-- Of the pushes that were sent, only the last day's still count towards a limit.
INSERT INTO "pushes" ("user_id", "notice_id", "followed_ids", "deadline", "due_at", "sent_at")
SELECT "user_id", "notice_id", ARRAY(
		SELECT DISTINCT coalesce("host_id", "norad_id")
		FROM (
			SELECT "norad_id" FROM "favourites" WHERE "user_id" = "notifications"."user_id"
			UNION SELECT "norad_id" FROM "subscriptions" WHERE "user_id" = "notifications"."user_id" AND "enabled"
		) AS "choices" JOIN "objects" USING ("norad_id")
		WHERE coalesce("host_id", "norad_id") = ANY("norad_ids")
	), "useful_until", "push_at", CASE "push" WHEN 'sent' THEN "push_at" END
FROM "notifications" JOIN "notices" ON "notices"."id" = "notice_id"
WHERE "push" IN ('waiting', 'queued')
	OR "push" = 'sent' AND "push_at" > (SELECT max("push_at") - interval '24 hours' FROM "notifications" WHERE "push" = 'sent');--> statement-breakpoint
ALTER TABLE "notifications" DROP COLUMN "push";--> statement-breakpoint
ALTER TABLE "notifications" DROP COLUMN "push_at";
