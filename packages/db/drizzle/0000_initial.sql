CREATE TABLE "catalog_revisions" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "catalog_revisions_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"subject" text NOT NULL,
	"cursor" text DEFAULT gen_random_uuid() NOT NULL,
	CONSTRAINT "catalog_revisions_cursor_unique" UNIQUE("cursor")
);
--> statement-breakpoint
CREATE TABLE "element_sets" (
	"norad_id" integer PRIMARY KEY NOT NULL,
	"epoch" timestamp (3) with time zone NOT NULL,
	"mean_motion" double precision NOT NULL,
	"eccentricity" double precision NOT NULL,
	"inclination" double precision NOT NULL,
	"raan" double precision NOT NULL,
	"arg_perigee" double precision NOT NULL,
	"mean_anomaly" double precision NOT NULL,
	"bstar" double precision NOT NULL,
	"mean_motion_dot" double precision NOT NULL
);
--> statement-breakpoint
CREATE TABLE "objects" (
	"norad_id" integer PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"other_names" text[] DEFAULT '{}' NOT NULL,
	"intl_designator" text NOT NULL,
	"type" text NOT NULL,
	"owner" text NOT NULL,
	"active" boolean NOT NULL,
	"in_orbit" boolean NOT NULL,
	"host_id" integer,
	"bright" boolean DEFAULT false NOT NULL,
	"launch_date" date,
	"launch_site" text,
	"added_at" timestamp (3) with time zone NOT NULL,
	"decayed_at" timestamp (3) with time zone,
	"rcs_m_2" double precision,
	"revision" integer DEFAULT 0 NOT NULL,
	"new_in_revision" integer
);
--> statement-breakpoint
CREATE TABLE "sourced_names" (
	"source" text NOT NULL,
	"norad_id" integer NOT NULL,
	"names" text[] NOT NULL,
	CONSTRAINT "sourced_names_source_norad_id_pk" PRIMARY KEY("source","norad_id")
);
--> statement-breakpoint
CREATE TABLE "superseded_element_sets" (
	"norad_id" integer NOT NULL,
	"epoch" timestamp (3) with time zone NOT NULL,
	"mean_motion" double precision NOT NULL,
	"eccentricity" double precision NOT NULL,
	"inclination" double precision NOT NULL,
	"raan" double precision NOT NULL,
	"arg_perigee" double precision NOT NULL,
	"mean_anomaly" double precision NOT NULL,
	"bstar" double precision NOT NULL,
	"mean_motion_dot" double precision NOT NULL,
	"superseded_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "superseded_element_sets_norad_id_epoch_pk" PRIMARY KEY("norad_id","epoch")
);
--> statement-breakpoint
CREATE TABLE "celestrak_requests" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "celestrak_requests_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"path" text NOT NULL,
	"sent_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"status" integer,
	"bytes" integer DEFAULT 0 NOT NULL,
	"failed" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "check_ins" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"client_id" text NOT NULL,
	"user_id" uuid NOT NULL,
	"norad_id" integer NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"error_deg" double precision NOT NULL,
	"elevation_deg" double precision NOT NULL,
	"points" integer NOT NULL,
	"bonus_points" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "cheers" (
	"check_in_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "cheers_check_in_id_user_id_pk" PRIMARY KEY("check_in_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "conjunctions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"primary_id" integer NOT NULL,
	"secondary_id" integer NOT NULL,
	"tca" timestamp (3) with time zone NOT NULL,
	"miss_km" double precision NOT NULL,
	"relative_speed_km_s" double precision NOT NULL,
	"probability" double precision,
	"withdrawn_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "decay_predictions" (
	"norad_id" integer PRIMARY KEY NOT NULL,
	"predicted_at" timestamp (3) with time zone NOT NULL,
	"window_hours" integer NOT NULL,
	"perigee_km" integer NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"withdrawn_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "descriptions" (
	"norad_id" integer PRIMARY KEY NOT NULL,
	"article_title" text,
	"image_file" text,
	"description" text,
	"article_url" text,
	"image_url" text,
	"image_credit" text,
	"image_licence" text,
	"image_page_url" text,
	"refresh_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "favourites" (
	"user_id" uuid NOT NULL,
	"norad_id" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "favourites_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	CONSTRAINT "favourites_user_id_norad_id_pk" PRIMARY KEY("user_id","norad_id")
);
--> statement-breakpoint
CREATE TABLE "jobs" (
	"name" text PRIMARY KEY NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL,
	"leased_until" timestamp (3) with time zone,
	"succeeded_at" timestamp (3) with time zone,
	"last_duration_ms" integer,
	"failing" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "launch_payloads" (
	"norad_id" integer PRIMARY KEY NOT NULL,
	"designator_prefix" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "launches" (
	"id" text PRIMARY KEY NOT NULL,
	"source" text NOT NULL,
	"merged_into" text,
	"designator_prefix" text,
	"name" text NOT NULL,
	"date" timestamp (3) with time zone NOT NULL,
	"precision" text NOT NULL,
	"status" text NOT NULL,
	"vehicle" text NOT NULL,
	"site" text NOT NULL,
	"provider" text,
	"pad" text,
	"orbit" text,
	"description" text,
	"vehicle_terms" text NOT NULL,
	"site_terms" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "articles" (
	"id" text PRIMARY KEY NOT NULL,
	"title" text NOT NULL,
	"summary" text NOT NULL,
	"body_md" text NOT NULL,
	"full_text" boolean NOT NULL,
	"source" text NOT NULL,
	"url" text NOT NULL,
	"image_url" text,
	"published_at" timestamp (3) with time zone NOT NULL,
	"norad_ids" integer[] NOT NULL,
	"launch_ids" text[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notices" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "notices_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"kind" text NOT NULL,
	"event" text NOT NULL,
	"stage" text NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"url" text NOT NULL,
	"norad_ids" integer[] NOT NULL,
	"useful_until" timestamp (3) with time zone NOT NULL,
	"standing" boolean NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"user_id" uuid NOT NULL,
	"notice_id" bigint NOT NULL,
	"followed" boolean NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"read" boolean DEFAULT false NOT NULL,
	"push" text DEFAULT 'waiting' NOT NULL,
	"push_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "notifications_notice_id_user_id_pk" PRIMARY KEY("notice_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "push_tokens" (
	"token" text PRIMARY KEY NOT NULL,
	"platform" text NOT NULL,
	"session_id" uuid NOT NULL,
	CONSTRAINT "push_tokens_session" UNIQUE("session_id")
);
--> statement-breakpoint
CREATE TABLE "subscriptions" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "subscriptions_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"norad_id" integer,
	"favourites_only" boolean NOT NULL,
	"enabled" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"user_id" uuid NOT NULL,
	"blocked_id" uuid NOT NULL,
	CONSTRAINT "blocks_user_id_blocked_id_pk" PRIMARY KEY("user_id","blocked_id")
);
--> statement-breakpoint
CREATE TABLE "friendships" (
	"from_id" uuid NOT NULL,
	"to_id" uuid NOT NULL,
	"state" text NOT NULL,
	"requested_at" timestamp (3) with time zone NOT NULL,
	"cancelled" boolean DEFAULT false NOT NULL,
	CONSTRAINT "friendships_from_id_to_id_pk" PRIMARY KEY("from_id","to_id")
);
--> statement-breakpoint
CREATE TABLE "presets" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "presets_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"name" text NOT NULL,
	"types" text[] NOT NULL,
	"active_only" boolean NOT NULL,
	"added_within_days" integer,
	"alt_min_km" integer,
	"alt_max_km" integer,
	"owners" text[] NOT NULL,
	"favourites_only" boolean NOT NULL,
	CONSTRAINT "presets_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "provider_pauses" (
	"provider" text PRIMARY KEY NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "score_tallies" (
	"board" text NOT NULL,
	"width" integer NOT NULL,
	"from_points" integer NOT NULL,
	"players" integer NOT NULL,
	CONSTRAINT "score_tallies_board_width_from_points_pk" PRIMARY KEY("board","width","from_points")
);
--> statement-breakpoint
CREATE TABLE "scores" (
	"user_id" uuid NOT NULL,
	"board" text NOT NULL,
	"points" integer NOT NULL,
	CONSTRAINT "scores_user_id_board_pk" PRIMARY KEY("user_id","board")
);
--> statement-breakpoint
CREATE TABLE "transmitters" (
	"id" text PRIMARY KEY NOT NULL,
	"norad_id" integer NOT NULL,
	"description" text NOT NULL,
	"downlink_hz" bigint,
	"downlink_high_hz" bigint,
	"uplink_hz" bigint,
	"uplink_high_hz" bigint,
	"mode" text,
	"uplink_mode" text,
	"invert" boolean NOT NULL,
	"baud" double precision,
	"status" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "email_codes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"identifier" text NOT NULL,
	"value" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"token" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"ip_address" text,
	"user_agent" text,
	CONSTRAINT "sessions_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"handle" text NOT NULL,
	"handle_chosen" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"email_verified" boolean NOT NULL,
	"image" text,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
ALTER TABLE "check_ins" ADD CONSTRAINT "check_ins_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "check_ins" ADD CONSTRAINT "check_ins_norad_id_objects_norad_id_fk" FOREIGN KEY ("norad_id") REFERENCES "public"."objects"("norad_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cheers" ADD CONSTRAINT "cheers_check_in_id_check_ins_id_fk" FOREIGN KEY ("check_in_id") REFERENCES "public"."check_ins"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cheers" ADD CONSTRAINT "cheers_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conjunctions" ADD CONSTRAINT "conjunctions_primary_id_objects_norad_id_fk" FOREIGN KEY ("primary_id") REFERENCES "public"."objects"("norad_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conjunctions" ADD CONSTRAINT "conjunctions_secondary_id_objects_norad_id_fk" FOREIGN KEY ("secondary_id") REFERENCES "public"."objects"("norad_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "decay_predictions" ADD CONSTRAINT "decay_predictions_norad_id_objects_norad_id_fk" FOREIGN KEY ("norad_id") REFERENCES "public"."objects"("norad_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "favourites" ADD CONSTRAINT "favourites_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "favourites" ADD CONSTRAINT "favourites_norad_id_objects_norad_id_fk" FOREIGN KEY ("norad_id") REFERENCES "public"."objects"("norad_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_notice_id_notices_id_fk" FOREIGN KEY ("notice_id") REFERENCES "public"."notices"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_tokens" ADD CONSTRAINT "push_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD CONSTRAINT "subscriptions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD CONSTRAINT "subscriptions_norad_id_objects_norad_id_fk" FOREIGN KEY ("norad_id") REFERENCES "public"."objects"("norad_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_id_users_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "friendships" ADD CONSTRAINT "friendships_from_id_users_id_fk" FOREIGN KEY ("from_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "friendships" ADD CONSTRAINT "friendships_to_id_users_id_fk" FOREIGN KEY ("to_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "presets" ADD CONSTRAINT "presets_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "scores" ADD CONSTRAINT "scores_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "objects_revision_index" ON "objects" USING btree ("revision");--> statement-breakpoint
CREATE INDEX "objects_added_at_index" ON "objects" USING btree ("added_at");--> statement-breakpoint
CREATE INDEX "objects_designator_prefix" ON "objects" USING btree (left("intl_designator", 8));--> statement-breakpoint
CREATE UNIQUE INDEX "check_ins_user_client_id" ON "check_ins" USING btree ("user_id","client_id");--> statement-breakpoint
CREATE INDEX "check_ins_user_at" ON "check_ins" USING btree ("user_id","at");--> statement-breakpoint
CREATE INDEX "cheers_user" ON "cheers" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "conjunctions_tca_index" ON "conjunctions" USING btree ("tca");--> statement-breakpoint
CREATE INDEX "conjunctions_primary_id_index" ON "conjunctions" USING btree ("primary_id");--> statement-breakpoint
CREATE INDEX "conjunctions_secondary_id_index" ON "conjunctions" USING btree ("secondary_id");--> statement-breakpoint
CREATE INDEX "favourites_object" ON "favourites" USING btree ("norad_id");--> statement-breakpoint
CREATE INDEX "launch_payloads_designator_prefix" ON "launch_payloads" USING btree ("designator_prefix");--> statement-breakpoint
CREATE INDEX "launches_date" ON "launches" USING btree ("date");--> statement-breakpoint
CREATE INDEX "launches_designator_prefix" ON "launches" USING btree ("designator_prefix");--> statement-breakpoint
CREATE INDEX "launches_merged_into" ON "launches" USING btree ("merged_into");--> statement-breakpoint
CREATE INDEX "articles_published_at" ON "articles" USING btree ("published_at");--> statement-breakpoint
CREATE INDEX "articles_norad_ids" ON "articles" USING gin ("norad_ids");--> statement-breakpoint
CREATE INDEX "articles_launch_ids" ON "articles" USING gin ("launch_ids");--> statement-breakpoint
CREATE UNIQUE INDEX "notices_stage" ON "notices" USING btree ("kind","event","stage");--> statement-breakpoint
CREATE INDEX "notices_standing" ON "notices" USING btree ("kind","standing");--> statement-breakpoint
CREATE INDEX "notifications_inbox" ON "notifications" USING btree ("user_id","created_at");--> statement-breakpoint
CREATE INDEX "notifications_sent" ON "notifications" USING btree ("user_id","push_at") WHERE "notifications"."push" = 'sent';--> statement-breakpoint
CREATE INDEX "notifications_unsent" ON "notifications" USING btree ("push","followed","notice_id") WHERE "notifications"."push" in ('waiting', 'queued');--> statement-breakpoint
CREATE INDEX "subscriptions_user" ON "subscriptions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "subscriptions_topic" ON "subscriptions" USING btree ("norad_id","kind");--> statement-breakpoint
CREATE INDEX "blocks_blocked" ON "blocks" USING btree ("blocked_id");--> statement-breakpoint
CREATE INDEX "friendships_to" ON "friendships" USING btree ("to_id");--> statement-breakpoint
CREATE INDEX "scores_standing" ON "scores" USING btree ("board","points","user_id");--> statement-breakpoint
CREATE INDEX "transmitters_by_object" ON "transmitters" USING btree ("norad_id");--> statement-breakpoint
CREATE INDEX "email_codes_identifier" ON "email_codes" USING btree ("identifier");--> statement-breakpoint
CREATE INDEX "sessions_user" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "users_handle_unique" ON "users" USING btree (lower("handle" collate "C"));