CREATE TYPE "public"."match_state" AS ENUM('waiting', 'matched', 'cancelled', 'expired');--> statement-breakpoint
CREATE TYPE "public"."leaving_reason" AS ENUM('left', 'dropped', 'removed', 'elsewhere', 'partnerLeft', 'noShow');--> statement-breakpoint
CREATE TYPE "public"."room_mode" AS ENUM('voice', 'text');--> statement-breakpoint
CREATE TYPE "public"."room_state" AS ENUM('open', 'live', 'closed');--> statement-breakpoint
CREATE TYPE "public"."room_type" AS ENUM('one_on_one', 'group');--> statement-breakpoint
CREATE TYPE "public"."report_reason" AS ENUM('harassment', 'sexual', 'hate', 'threat', 'spam', 'underage', 'other');--> statement-breakpoint
CREATE TABLE "match_places" (
	"lane" text NOT NULL,
	"ticket" bigint NOT NULL,
	CONSTRAINT "match_places_lane_ticket_pk" PRIMARY KEY("lane","ticket")
);
--> statement-breakpoint
CREATE TABLE "match_requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"ticket" bigint GENERATED ALWAYS AS IDENTITY (sequence name "match_requests_ticket_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"lang" "lang_code" NOT NULL,
	"mode" "room_mode" NOT NULL,
	"level" "cefr_level" NOT NULL,
	"min_level" "cefr_level" NOT NULL,
	"max_level" "cefr_level" NOT NULL,
	"interests" jsonb NOT NULL,
	"same_interests" boolean NOT NULL,
	"state" "match_state" DEFAULT 'waiting' NOT NULL,
	"room_id" uuid,
	"client_id" text,
	"connection_id" uuid NOT NULL,
	"seen_at" timestamp (3) with time zone NOT NULL,
	"second_look_at" timestamp (3) with time zone,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "match_requests_ticket_unique" UNIQUE("ticket")
);
--> statement-breakpoint
CREATE TABLE "room_members" (
	"id" uuid PRIMARY KEY NOT NULL,
	"room_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"seat" smallint NOT NULL,
	"muted" boolean NOT NULL,
	"joined_at" timestamp (3) with time zone NOT NULL,
	"joined_revision" integer NOT NULL,
	"taken_revision" integer,
	"client_id" text,
	"connection_id" uuid,
	"seen_at" timestamp (3) with time zone NOT NULL,
	"held_until" timestamp (3) with time zone,
	"in_company_since" timestamp (3) with time zone,
	"had_company" boolean NOT NULL,
	"left_at" timestamp (3) with time zone,
	"left_reason" "leaving_reason",
	CONSTRAINT "seat_exists" CHECK ("room_members"."seat" between 0 and 7)
);
--> statement-breakpoint
CREATE TABLE "room_messages" (
	"seq" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "room_messages_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"room_id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"sender_id" uuid NOT NULL,
	"client_id" text NOT NULL,
	"text" text NOT NULL,
	"sent_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rooms" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"type" "room_type" NOT NULL,
	"mode" "room_mode" NOT NULL,
	"lang" "lang_code" NOT NULL,
	"topic" text,
	"level" "cefr_level",
	"creator_id" uuid,
	"host_id" uuid,
	"max_participants" smallint NOT NULL,
	"state" "room_state" DEFAULT 'open' NOT NULL,
	"revision" integer DEFAULT 0 NOT NULL,
	"host_held_until" timestamp (3) with time zone,
	"closes_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"blocker_id" uuid NOT NULL,
	"blocked_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "blocks_blocked_id_blocker_id_pk" PRIMARY KEY("blocked_id","blocker_id"),
	CONSTRAINT "blocks_someone_else" CHECK ("blocks"."blocker_id" <> "blocks"."blocked_id")
);
--> statement-breakpoint
CREATE TABLE "meetings" (
	"user_id" uuid NOT NULL,
	"other_id" uuid NOT NULL,
	"room_id" uuid NOT NULL,
	"met_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "meetings_other_id_user_id_pk" PRIMARY KEY("other_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"reporter_id" uuid NOT NULL,
	"target_id" uuid NOT NULL,
	"room_id" uuid,
	"reason" "report_reason" NOT NULL,
	"note" text,
	"evidence" jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"forget_at" timestamp (3) with time zone
);
--> statement-breakpoint
ALTER TABLE "match_places" ADD CONSTRAINT "match_places_ticket_match_requests_ticket_fk" FOREIGN KEY ("ticket") REFERENCES "public"."match_requests"("ticket") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "match_requests" ADD CONSTRAINT "match_requests_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "room_members" ADD CONSTRAINT "room_members_room_id_rooms_id_fk" FOREIGN KEY ("room_id") REFERENCES "public"."rooms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "room_members" ADD CONSTRAINT "room_members_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "room_messages" ADD CONSTRAINT "room_messages_room_id_rooms_id_fk" FOREIGN KEY ("room_id") REFERENCES "public"."rooms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "room_messages" ADD CONSTRAINT "room_messages_sender_id_profiles_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rooms" ADD CONSTRAINT "rooms_creator_id_profiles_id_fk" FOREIGN KEY ("creator_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rooms" ADD CONSTRAINT "rooms_host_id_profiles_id_fk" FOREIGN KEY ("host_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocker_id_profiles_id_fk" FOREIGN KEY ("blocker_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_id_profiles_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "meetings" ADD CONSTRAINT "meetings_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "meetings" ADD CONSTRAINT "meetings_other_id_profiles_id_fk" FOREIGN KEY ("other_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_profiles_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_target_id_profiles_id_fk" FOREIGN KEY ("target_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "match_places_ticket_index" ON "match_places" USING hash ("ticket");--> statement-breakpoint
CREATE UNIQUE INDEX "one_search_a_learner" ON "match_requests" USING btree ("user_id") WHERE "match_requests"."state" = 'waiting';--> statement-breakpoint
CREATE INDEX "match_requests_connection_id_index" ON "match_requests" USING btree ("connection_id") WHERE "match_requests"."state" = 'waiting';--> statement-breakpoint
CREATE INDEX "match_requests_lang_seen_at_index" ON "match_requests" USING btree ("lang","seen_at") WHERE "match_requests"."state" = 'waiting';--> statement-breakpoint
CREATE INDEX "match_requests_second_look_at_index" ON "match_requests" USING btree ("second_look_at") WHERE "match_requests"."state" = 'waiting';--> statement-breakpoint
CREATE INDEX "match_requests_expires_at_index" ON "match_requests" USING btree ("expires_at") WHERE "match_requests"."state" = 'waiting';--> statement-breakpoint
CREATE INDEX "match_requests_user_id_client_id_index" ON "match_requests" USING btree ("user_id","client_id");--> statement-breakpoint
CREATE INDEX "match_requests_created_at_index" ON "match_requests" USING btree ("created_at");--> statement-breakpoint
CREATE UNIQUE INDEX "one_member_a_seat" ON "room_members" USING btree ("room_id","seat") WHERE "room_members"."left_at" is null;--> statement-breakpoint
CREATE UNIQUE INDEX "one_seat_a_member" ON "room_members" USING btree ("user_id","room_id") WHERE "room_members"."left_at" is null;--> statement-breakpoint
CREATE INDEX "room_members_connection_id_index" ON "room_members" USING btree ("connection_id") WHERE "room_members"."left_at" is null;--> statement-breakpoint
CREATE INDEX "room_members_held_until_seen_at_index" ON "room_members" USING btree ("held_until","seen_at") WHERE "room_members"."left_at" is null;--> statement-breakpoint
CREATE INDEX "room_members_room_id_user_id_index" ON "room_members" USING btree ("room_id","user_id");--> statement-breakpoint
CREATE INDEX "room_members_user_id_index" ON "room_members" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "room_messages_sender_id_room_id_client_id_index" ON "room_messages" USING btree ("sender_id","room_id","client_id");--> statement-breakpoint
CREATE INDEX "room_messages_room_id_revision_seq_index" ON "room_messages" USING btree ("room_id","revision","seq");--> statement-breakpoint
CREATE INDEX "rooms_listed" ON "rooms" USING btree ("lang","created_at","id") WHERE "rooms"."type" = 'group' and "rooms"."state" <> 'closed';--> statement-breakpoint
CREATE INDEX "rooms_state_closes_at_index" ON "rooms" USING btree ("state","closes_at");--> statement-breakpoint
CREATE INDEX "rooms_host_held_until_index" ON "rooms" USING btree ("host_held_until");--> statement-breakpoint
CREATE INDEX "rooms_host_id_index" ON "rooms" USING btree ("host_id");--> statement-breakpoint
CREATE INDEX "rooms_creator_id_index" ON "rooms" USING btree ("creator_id");--> statement-breakpoint
CREATE INDEX "blocks_blocker_id_created_at_blocked_id_index" ON "blocks" USING btree ("blocker_id","created_at","blocked_id");--> statement-breakpoint
CREATE INDEX "meetings_user_id_met_at_other_id_index" ON "meetings" USING btree ("user_id","met_at","other_id");--> statement-breakpoint
CREATE INDEX "reports_reporter_id_target_id_index" ON "reports" USING btree ("reporter_id","target_id");--> statement-breakpoint
CREATE INDEX "reports_target_id_created_at_index" ON "reports" USING btree ("target_id","created_at");--> statement-breakpoint
CREATE INDEX "reports_forget_at_index" ON "reports" USING btree ("forget_at") WHERE "reports"."forget_at" is not null;