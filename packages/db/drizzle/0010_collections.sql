CREATE TABLE "collections" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"contents" json NOT NULL
);
--> statement-breakpoint
ALTER TABLE "check_ins" ADD COLUMN "collected" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "collections" ADD CONSTRAINT "collections_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "check_ins_uncollected" ON "check_ins" USING btree ("user_id") WHERE not "check_ins"."collected";