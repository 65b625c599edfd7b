CREATE TYPE "public"."lesson_starter" AS ENUM('food', 'directions', 'smallTalk', 'shopping', 'hotel', 'doctor', 'interview', 'plans');--> statement-breakpoint
CREATE TYPE "public"."lesson_verdict" AS ENUM('right', 'almost', 'missed');--> statement-breakpoint
CREATE TYPE "public"."module_state" AS ENUM('in_progress', 'completed');--> statement-breakpoint
CREATE TABLE "lesson_attempts" (
	"message_id" uuid PRIMARY KEY NOT NULL,
	"module_id" uuid NOT NULL,
	"sequence" integer GENERATED ALWAYS AS IDENTITY (sequence name "lesson_attempts_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"step" integer NOT NULL,
	"verdict" "lesson_verdict" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "lesson_modules" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"lang" "lang_code" NOT NULL,
	"level" "cefr_level" NOT NULL,
	"explain_lang" "lang_code",
	"situation" text NOT NULL,
	"starter" "lesson_starter",
	"state" "module_state" DEFAULT 'in_progress' NOT NULL,
	"step_count" integer NOT NULL,
	"current_step" integer DEFAULT 0 NOT NULL,
	"settled_steps" integer DEFAULT 0 NOT NULL,
	"session_id" uuid,
	"answered_seconds" integer DEFAULT 0 NOT NULL,
	"last_played_at" timestamp (3) with time zone NOT NULL,
	"first_completed_at" timestamp (3) with time zone,
	CONSTRAINT "lesson_modules_in_step" CHECK ("lesson_modules"."settled_steps" between "lesson_modules"."current_step" and least("lesson_modules"."current_step" + 1, "lesson_modules"."step_count"))
);
--> statement-breakpoint
CREATE TABLE "lesson_steps" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"module_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"prompt" text NOT NULL,
	"target" text NOT NULL,
	"kana" text,
	"help" jsonb
);
--> statement-breakpoint
ALTER TABLE "ai_messages" ADD COLUMN "help" jsonb;--> statement-breakpoint
ALTER TABLE "ai_messages" ADD COLUMN "task" text;--> statement-breakpoint
ALTER TABLE "ai_sessions" ADD COLUMN "opener_help" jsonb;--> statement-breakpoint
ALTER TABLE "lesson_attempts" ADD CONSTRAINT "lesson_attempts_message_id_ai_messages_id_fk" FOREIGN KEY ("message_id") REFERENCES "public"."ai_messages"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lesson_attempts" ADD CONSTRAINT "lesson_attempts_module_id_lesson_modules_id_fk" FOREIGN KEY ("module_id") REFERENCES "public"."lesson_modules"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lesson_modules" ADD CONSTRAINT "lesson_modules_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lesson_modules" ADD CONSTRAINT "lesson_modules_session_id_ai_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."ai_sessions"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lesson_steps" ADD CONSTRAINT "lesson_steps_module_id_lesson_modules_id_fk" FOREIGN KEY ("module_id") REFERENCES "public"."lesson_modules"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "lesson_attempts_module_id_sequence_index" ON "lesson_attempts" USING btree ("module_id","sequence");--> statement-breakpoint
CREATE INDEX "lesson_modules_user_id_lang_index" ON "lesson_modules" USING btree ("user_id","lang");--> statement-breakpoint
CREATE INDEX "lesson_modules_session_id_index" ON "lesson_modules" USING btree ("session_id");--> statement-breakpoint
CREATE UNIQUE INDEX "lesson_steps_in_order" ON "lesson_steps" USING btree ("module_id","position");