CREATE TYPE "public"."moderation_action_kind" AS ENUM('autoMute', 'carryOver', 'dismiss', 'unmute', 'suspend', 'reinstate', 'resetName', 'resetAvatar', 'grantPack', 'delete', 'closeRoom');--> statement-breakpoint
CREATE TABLE "staff_logins" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "departures" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"email_hash" text,
	"is_muted" boolean NOT NULL,
	"suspension_reason" text,
	"forget_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "departures_emailHash_unique" UNIQUE("email_hash"),
	CONSTRAINT "hash_only_while_held" CHECK (("departures"."email_hash" is not null) = ("departures"."is_muted" or "departures"."suspension_reason" is not null))
);
--> statement-breakpoint
CREATE TABLE "moderation_record" (
	"seq" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "moderation_record_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"kind" "moderation_action_kind" NOT NULL,
	"subject_id" uuid NOT NULL,
	"moderator_email" text,
	"note" text,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "open_cases" (
	"target_id" uuid PRIMARY KEY NOT NULL,
	"rank" smallint NOT NULL,
	"first_report_seq" bigint NOT NULL,
	"last_report_seq" bigint NOT NULL,
	"report_count" integer NOT NULL,
	"reporter_count" integer NOT NULL,
	"reasons" jsonb NOT NULL,
	"opened_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "review_notices" (
	"reporter_id" uuid PRIMARY KEY NOT NULL
);
--> statement-breakpoint
DROP INDEX "reports_target_id_created_at_index";--> statement-breakpoint
ALTER TABLE "reports" ADD COLUMN "seq" bigint NOT NULL GENERATED ALWAYS AS IDENTITY (sequence name "reports_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1);--> statement-breakpoint
ALTER TABLE "reports" ADD COLUMN "reviewed_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "reports" ADD COLUMN "counts_toward_mute" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "departures" ADD CONSTRAINT "departures_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moderation_record" ADD CONSTRAINT "moderation_record_subject_id_profiles_id_fk" FOREIGN KEY ("subject_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "open_cases" ADD CONSTRAINT "open_cases_target_id_profiles_id_fk" FOREIGN KEY ("target_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "review_notices" ADD CONSTRAINT "review_notices_reporter_id_profiles_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "staff_logins_expires_at_index" ON "staff_logins" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "departures_forget_at_index" ON "departures" USING btree ("forget_at");--> statement-breakpoint
CREATE INDEX "moderation_record_subject_id_seq_index" ON "moderation_record" USING btree ("subject_id","seq");--> statement-breakpoint
CREATE INDEX "open_cases_rank_first_report_seq_index" ON "open_cases" USING btree ("rank","first_report_seq");--> statement-breakpoint
CREATE INDEX "profiles_by_name" ON "profiles" USING btree ((lower("display_name") collate "C"));--> statement-breakpoint
CREATE INDEX "reports_target_id_seq_index" ON "reports" USING btree ("target_id","seq");