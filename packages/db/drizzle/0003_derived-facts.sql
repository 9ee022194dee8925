ALTER TABLE "objects" ADD COLUMN "display_name" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "objects" ADD COLUMN "short_name" text;--> statement-breakpoint
ALTER TABLE "objects" ADD COLUMN "summary" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "objects" ADD COLUMN "groups" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "objects" ADD COLUMN "standard_magnitude" double precision DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "objects" ADD COLUMN "purpose" text;--> statement-breakpoint
ALTER TABLE "objects" ADD COLUMN "operator" text;--> statement-breakpoint
ALTER TABLE "objects" ADD COLUMN "mass_kg" double precision;--> statement-breakpoint
ALTER TABLE "objects" ADD COLUMN "span_m" double precision;