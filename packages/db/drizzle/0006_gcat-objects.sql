CREATE TABLE "gcat_objects" (
	"norad_id" integer PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"alt_names" text[] NOT NULL,
	"kind" text,
	"subtype" text,
	"parent_id" integer,
	"separation_year" integer,
	"category" text,
	"owner_class" text,
	"owner_name" text,
	"is_owner_defunct" boolean NOT NULL,
	"mass_kg" double precision,
	"span_m" double precision
);
