DROP INDEX "one_search_a_learner";--> statement-breakpoint
DROP INDEX "match_requests_connection_id_index";--> statement-breakpoint
DROP INDEX "match_requests_lang_seen_at_index";--> statement-breakpoint
DROP INDEX "match_requests_second_look_at_index";--> statement-breakpoint
DROP INDEX "match_requests_expires_at_index";--> statement-breakpoint
ALTER TABLE "match_requests" ALTER COLUMN "seen_at" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "match_requests" ALTER COLUMN "expires_at" DROP NOT NULL;--> statement-breakpoint
CREATE UNIQUE INDEX "one_waiting_request_a_learner" ON "match_requests" USING btree ((case when "state" = 'waiting' then "user_id" end));--> statement-breakpoint
CREATE INDEX "match_requests_by_connection" ON "match_requests" USING btree ("connection_id");--> statement-breakpoint
CREATE INDEX "match_requests_by_language" ON "match_requests" USING btree ("lang","seen_at");--> statement-breakpoint
CREATE INDEX "match_requests_by_second_look" ON "match_requests" USING btree ("second_look_at");--> statement-breakpoint
CREATE INDEX "match_requests_by_expiry" ON "match_requests" USING btree ("expires_at");