CREATE TYPE "public"."correction_category" AS ENUM('grammar', 'vocab', 'spelling', 'word_order', 'other');--> statement-breakpoint
CREATE TYPE "public"."input_mode" AS ENUM('typed', 'spoken');--> statement-breakpoint
CREATE TYPE "public"."message_role" AS ENUM('user', 'tutor');--> statement-breakpoint
CREATE TYPE "public"."session_kind" AS ENUM('chat', 'voice', 'lesson');--> statement-breakpoint
CREATE TABLE "ai_messages" (
	"id" uuid PRIMARY KEY NOT NULL,
	"session_id" uuid NOT NULL,
	"turn" integer NOT NULL,
	"role" "message_role" NOT NULL,
	"text" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"client_id" text,
	"input_mode" "input_mode",
	"reason_lang" "lang_code",
	"checked" boolean,
	"how_to_say" text
);
--> statement-breakpoint
CREATE TABLE "ai_sessions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" "session_kind" NOT NULL,
	"lang" "lang_code" NOT NULL,
	"level" "cefr_level" NOT NULL,
	"explain_lang" "lang_code",
	"situation" text,
	"lesson_module_id" uuid,
	"opener" text,
	"latest_hints" jsonb,
	"started_at" timestamp (3) with time zone NOT NULL,
	"last_active_at" timestamp (3) with time zone NOT NULL,
	"ended_at" timestamp (3) with time zone,
	"voice_seconds" integer DEFAULT 0 NOT NULL,
	"message_count" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "corrections" (
	"id" uuid PRIMARY KEY NOT NULL,
	"message_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"original" text NOT NULL,
	"corrected" text NOT NULL,
	"reason" text NOT NULL,
	"category" "correction_category" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "model_claims" (
	"key" text PRIMARY KEY NOT NULL,
	"holder_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "ai_messages" ADD CONSTRAINT "ai_messages_session_id_ai_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."ai_sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ai_sessions" ADD CONSTRAINT "ai_sessions_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "corrections" ADD CONSTRAINT "corrections_message_id_ai_messages_id_fk" FOREIGN KEY ("message_id") REFERENCES "public"."ai_messages"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "ai_messages_in_order" ON "ai_messages" USING btree ("session_id","turn","role");--> statement-breakpoint
CREATE UNIQUE INDEX "ai_messages_sent_once" ON "ai_messages" USING btree ("session_id","client_id") WHERE "ai_messages"."client_id" is not null;--> statement-breakpoint
CREATE INDEX "ai_sessions_newest" ON "ai_sessions" USING btree ("user_id","started_at","id");--> statement-breakpoint
CREATE INDEX "ai_sessions_by_lang" ON "ai_sessions" USING btree ("user_id","lang","started_at","id");--> statement-breakpoint
CREATE INDEX "ai_sessions_by_kind" ON "ai_sessions" USING btree ("user_id","kind","started_at","id");--> statement-breakpoint
CREATE INDEX "ai_sessions_by_both" ON "ai_sessions" USING btree ("user_id","lang","kind","started_at","id");--> statement-breakpoint
CREATE INDEX "ai_sessions_open" ON "ai_sessions" USING btree ("user_id") WHERE "ai_sessions"."ended_at" is null;--> statement-breakpoint
CREATE INDEX "ai_sessions_unused" ON "ai_sessions" USING btree ("last_active_at") WHERE "ai_sessions"."message_count" = 0;--> statement-breakpoint
CREATE UNIQUE INDEX "corrections_in_order" ON "corrections" USING btree ("message_id","position");