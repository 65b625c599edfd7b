ALTER TABLE "lesson_steps" ADD COLUMN "prompt_id" uuid DEFAULT gen_random_uuid() NOT NULL;--> statement-breakpoint
ALTER TABLE "lesson_steps" ADD COLUMN "prompt_help" jsonb;--> statement-breakpoint
CREATE UNIQUE INDEX "lesson_steps_prompt_id_index" ON "lesson_steps" USING btree ("prompt_id");