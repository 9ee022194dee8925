CREATE TABLE "friend_notices" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "friend_notices_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"from_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"day" date NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"read" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
ALTER TABLE "friendships" ADD COLUMN "notice_id" bigint;--> statement-breakpoint
ALTER TABLE "cheers" ADD COLUMN "notice_id" bigint;--> statement-breakpoint
ALTER TABLE "friend_notices" ADD CONSTRAINT "friend_notices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "friend_notices" ADD CONSTRAINT "friend_notices_from_id_users_id_fk" FOREIGN KEY ("from_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "friend_notices_daily" ON "friend_notices" USING btree ("user_id","from_id","kind","day");--> statement-breakpoint
CREATE INDEX "friend_notices_from" ON "friend_notices" USING btree ("from_id");--> statement-breakpoint
ALTER TABLE "friendships" ADD CONSTRAINT "friendships_notice_id_friend_notices_id_fk" FOREIGN KEY ("notice_id") REFERENCES "public"."friend_notices"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cheers" ADD CONSTRAINT "cheers_notice_id_friend_notices_id_fk" FOREIGN KEY ("notice_id") REFERENCES "public"."friend_notices"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "friendships_notice" ON "friendships" USING btree ("notice_id");--> statement-breakpoint
CREATE INDEX "cheers_notice" ON "cheers" USING btree ("notice_id");