CREATE TYPE "public"."meter_state" AS ENUM('running', 'waiting', 'paused');--> statement-breakpoint
CREATE TABLE "voice_meters" (
	"learner_id" uuid PRIMARY KEY NOT NULL,
	"session_id" uuid NOT NULL,
	"kind" "session_kind" NOT NULL,
	"lang" "lang_code" NOT NULL,
	"connection_id" uuid NOT NULL,
	"state" "meter_state" NOT NULL,
	"metered_ms" integer NOT NULL,
	"metered_until" timestamp (3) with time zone NOT NULL,
	"turns" integer NOT NULL,
	"drafts" integer NOT NULL,
	"is_low_on_credit" boolean NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "credit_grants" ADD COLUMN "is_expiry_announced" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "voice_meters" ADD CONSTRAINT "voice_meters_learner_id_profiles_id_fk" FOREIGN KEY ("learner_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "voice_meters_expires_at_index" ON "voice_meters" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "credit_grants_expires_at_index" ON "credit_grants" USING btree ("expires_at") WHERE not "credit_grants"."is_expiry_announced";