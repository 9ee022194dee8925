ALTER TABLE "gcat_objects" DROP COLUMN "parent_id";--> statement-breakpoint
ALTER TABLE "gcat_objects" DROP COLUMN "owner_class";