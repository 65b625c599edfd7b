CREATE TYPE "public"."fix_state" AS ENUM('offered', 'added', 'dismissed');--> statement-breakpoint
ALTER TYPE "public"."leaving_reason" ADD VALUE 'closed';--> statement-breakpoint
CREATE TABLE "checked_lines" (
	"message_id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"week" date NOT NULL,
	"words" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "mistakes" (
	"seq" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "mistakes_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"card_id" uuid NOT NULL,
	"correction_id" uuid,
	"fix_id" uuid,
	CONSTRAINT "mistake_has_one_source" CHECK (num_nonnulls("mistakes"."correction_id", "mistakes"."fix_id") = 1)
);
--> statement-breakpoint
CREATE TABLE "partner_fixes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"chat_id" uuid NOT NULL,
	"seq" bigint NOT NULL,
	"author_id" uuid NOT NULL,
	"receiver_id" uuid NOT NULL,
	"lang" "lang_code",
	"original" text NOT NULL,
	"corrected" text NOT NULL,
	"note" text NOT NULL,
	"state" "fix_state" DEFAULT 'offered' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "review_cards" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"lang" "lang_code" NOT NULL,
	"mistake_key" uuid NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL,
	"round" integer DEFAULT 0 NOT NULL,
	"memory" jsonb,
	"is_mastered" boolean DEFAULT false NOT NULL,
	"slips" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "room_decks" (
	"room_id" uuid PRIMARY KEY NOT NULL,
	"level" "cefr_level" NOT NULL,
	"turns" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
ALTER TABLE "checked_lines" ADD CONSTRAINT "checked_lines_message_id_ai_messages_id_fk" FOREIGN KEY ("message_id") REFERENCES "public"."ai_messages"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "checked_lines" ADD CONSTRAINT "checked_lines_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mistakes" ADD CONSTRAINT "mistakes_card_id_review_cards_id_fk" FOREIGN KEY ("card_id") REFERENCES "public"."review_cards"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mistakes" ADD CONSTRAINT "mistakes_correction_id_corrections_id_fk" FOREIGN KEY ("correction_id") REFERENCES "public"."corrections"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mistakes" ADD CONSTRAINT "mistakes_fix_id_partner_fixes_id_fk" FOREIGN KEY ("fix_id") REFERENCES "public"."partner_fixes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "partner_fixes" ADD CONSTRAINT "partner_fixes_author_id_profiles_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "partner_fixes" ADD CONSTRAINT "partner_fixes_receiver_id_profiles_id_fk" FOREIGN KEY ("receiver_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "review_cards" ADD CONSTRAINT "review_cards_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "room_decks" ADD CONSTRAINT "room_decks_room_id_rooms_id_fk" FOREIGN KEY ("room_id") REFERENCES "public"."rooms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "checked_lines_user_id_week_index" ON "checked_lines" USING btree ("user_id","week");--> statement-breakpoint
CREATE INDEX "mistakes_card_id_seq_index" ON "mistakes" USING btree ("card_id","seq");--> statement-breakpoint
CREATE UNIQUE INDEX "mistakes_correction_id_index" ON "mistakes" USING btree ("correction_id");--> statement-breakpoint
CREATE UNIQUE INDEX "mistakes_fix_id_index" ON "mistakes" USING btree ("fix_id");--> statement-breakpoint
CREATE UNIQUE INDEX "one_fix_a_message" ON "partner_fixes" USING btree ("chat_id","seq","author_id");--> statement-breakpoint
CREATE INDEX "partner_fixes_author_id_receiver_id_created_at_index" ON "partner_fixes" USING btree ("author_id","receiver_id","created_at");--> statement-breakpoint
CREATE INDEX "partner_fixes_receiver_id_state_created_at_index" ON "partner_fixes" USING btree ("receiver_id","state","created_at");--> statement-breakpoint
CREATE INDEX "fixes_not_in_review" ON "partner_fixes" USING btree ("expires_at") WHERE "partner_fixes"."state" <> 'added';--> statement-breakpoint
CREATE UNIQUE INDEX "one_card_a_mistake" ON "review_cards" USING btree ("user_id","lang","mistake_key");--> statement-breakpoint
CREATE INDEX "cards_by_due_date" ON "review_cards" USING btree ("user_id","due_at","id");--> statement-breakpoint
CREATE INDEX "cards_by_stubbornness" ON "review_cards" USING btree ("user_id","lang","slips","created_at") WHERE not "review_cards"."is_mastered";