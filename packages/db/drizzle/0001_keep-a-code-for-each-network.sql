DROP INDEX "email_codes_identifier";--> statement-breakpoint
ALTER TABLE "email_codes" ADD COLUMN "network" text, ADD COLUMN "wrong_guesses" text[];--> statement-breakpoint
-- A value is "hash:wrong guesses", and no network is known for a code or its guesses.
UPDATE "email_codes" SET
	"value" = split_part("value", ':', 1),
	"network" = "id",
	"wrong_guesses" = array_fill('unknown'::text, ARRAY[split_part("value", ':', 2)::int]);--> statement-breakpoint
ALTER TABLE "email_codes" ALTER COLUMN "network" SET NOT NULL, ALTER COLUMN "wrong_guesses" SET NOT NULL;--> statement-breakpoint
CREATE UNIQUE INDEX "email_codes_identifier_network" ON "email_codes" USING btree ("identifier","network");--> statement-breakpoint
ALTER TABLE "email_codes" DROP COLUMN "updated_at";
