DROP INDEX "ai_sessions_unused";--> statement-breakpoint
ALTER TABLE "ai_messages" ADD COLUMN "audio_url" text;--> statement-breakpoint
CREATE INDEX "ai_sessions_unused" ON "ai_sessions" USING btree ("id") WHERE "ai_sessions"."message_count" = 0;