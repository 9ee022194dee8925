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
	"decayed_at" timestamp (3) with time zone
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
CREATE TABLE "jobs" (
	"name" text PRIMARY KEY NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL,
	"leased_until" timestamp (3) with time zone,
	"succeeded_at" timestamp (3) with time zone,
	"last_duration_ms" integer,
	"failing" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
