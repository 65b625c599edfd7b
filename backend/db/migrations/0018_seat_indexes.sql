DROP INDEX "room_members_connection_id_index";--> statement-breakpoint
DROP INDEX "room_members_held_until_seen_at_index";--> statement-breakpoint
DROP INDEX "room_members_room_id_user_id_index";--> statement-breakpoint
DROP INDEX "room_members_user_id_index";--> statement-breakpoint
DROP INDEX "one_member_a_seat";--> statement-breakpoint
DROP INDEX "one_seat_a_member";--> statement-breakpoint
CREATE INDEX "seats_by_connection" ON "room_members" USING btree ("connection_id");--> statement-breakpoint
CREATE INDEX "seats_by_deadline" ON "room_members" USING btree ((case when left_at is null then "held_until" end),(case when left_at is null then "seen_at" end));--> statement-breakpoint
CREATE INDEX "room_members_room_id_left_at_index" ON "room_members" USING btree ("room_id","left_at");--> statement-breakpoint
CREATE INDEX "room_members_user_id_room_id_index" ON "room_members" USING btree ("user_id","room_id");--> statement-breakpoint
CREATE UNIQUE INDEX "one_member_a_seat" ON "room_members" USING btree ("room_id",(case when left_at is null then "seat" end));--> statement-breakpoint
CREATE UNIQUE INDEX "one_seat_a_member" ON "room_members" USING btree ((case when left_at is null then "user_id" end),"room_id");