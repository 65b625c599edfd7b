CREATE TYPE "public"."friendship_state" AS ENUM('pending', 'accepted', 'declined', 'blocked', 'ended');--> statement-breakpoint
CREATE TABLE "direct_messages" (
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"friendship_id" uuid NOT NULL,
	"seq" integer NOT NULL,
	"from_id" uuid NOT NULL,
	"to_id" uuid NOT NULL,
	"client_id" text NOT NULL,
	"text" text NOT NULL,
	"sent_at" timestamp (3) with time zone NOT NULL,
	"read_at" timestamp (3) with time zone,
	"is_overdue" boolean DEFAULT false NOT NULL,
	CONSTRAINT "direct_messages_friendship_id_seq_pk" PRIMARY KEY("friendship_id","seq")
);
--> statement-breakpoint
CREATE TABLE "friendships" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"requester_id" uuid NOT NULL,
	"addressee_id" uuid NOT NULL,
	"state" "friendship_state" NOT NULL,
	"was_ever_accepted" boolean DEFAULT false NOT NULL,
	"active_at" timestamp (3) with time zone NOT NULL,
	"last_seq" integer DEFAULT 0 NOT NULL,
	"is_overdue" boolean DEFAULT false NOT NULL,
	CONSTRAINT "befriends_someone_else" CHECK ("friendships"."requester_id" <> "friendships"."addressee_id")
);
--> statement-breakpoint
CREATE TABLE "invitations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"from_id" uuid NOT NULL,
	"to_id" uuid NOT NULL,
	"lang" "lang_code" NOT NULL,
	"mode" "room_mode" NOT NULL,
	"room_id" uuid,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "invitations_fromId_unique" UNIQUE("from_id")
);
--> statement-breakpoint
CREATE TABLE "presence_servers" (
	"id" uuid PRIMARY KEY NOT NULL,
	"seen_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "presences" (
	"user_id" uuid NOT NULL,
	"server_id" uuid NOT NULL,
	CONSTRAINT "presences_user_id_server_id_pk" PRIMARY KEY("user_id","server_id")
);
--> statement-breakpoint
CREATE TABLE "reminded_learners" (
	"user_id" uuid PRIMARY KEY NOT NULL
);
--> statement-breakpoint
ALTER TABLE "direct_messages" ADD CONSTRAINT "direct_messages_friendship_id_friendships_id_fk" FOREIGN KEY ("friendship_id") REFERENCES "public"."friendships"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "friendships" ADD CONSTRAINT "friendships_requester_id_profiles_id_fk" FOREIGN KEY ("requester_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "friendships" ADD CONSTRAINT "friendships_addressee_id_profiles_id_fk" FOREIGN KEY ("addressee_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_from_id_profiles_id_fk" FOREIGN KEY ("from_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_to_id_profiles_id_fk" FOREIGN KEY ("to_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "presences" ADD CONSTRAINT "presences_server_id_presence_servers_id_fk" FOREIGN KEY ("server_id") REFERENCES "public"."presence_servers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reminded_learners" ADD CONSTRAINT "reminded_learners_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "one_message_a_client_id" ON "direct_messages" USING btree ("client_id","from_id");--> statement-breakpoint
CREATE INDEX "direct_messages_from_id_sent_at_index" ON "direct_messages" USING btree ("from_id","sent_at");--> statement-breakpoint
CREATE INDEX "messages_unread" ON "direct_messages" USING btree ("to_id","from_id") WHERE "direct_messages"."read_at" is null;--> statement-breakpoint
CREATE INDEX "messages_not_overdue" ON "direct_messages" USING btree ("sent_at") WHERE "direct_messages"."read_at" is null and not "direct_messages"."is_overdue";--> statement-breakpoint
CREATE UNIQUE INDEX "one_friendship_a_pair" ON "friendships" USING btree (least("requester_id", "addressee_id"),greatest("requester_id", "addressee_id"));--> statement-breakpoint
CREATE INDEX "friendships_requester_id_state_active_at_id_index" ON "friendships" USING btree ("requester_id","state","active_at","id");--> statement-breakpoint
CREATE INDEX "friendships_addressee_id_state_active_at_id_index" ON "friendships" USING btree ("addressee_id","state","active_at","id");--> statement-breakpoint
CREATE INDEX "requests_not_overdue" ON "friendships" USING btree ("active_at") WHERE "friendships"."state" = 'pending' and not "friendships"."is_overdue";--> statement-breakpoint
CREATE INDEX "invitations_to_id_index" ON "invitations" USING btree ("to_id");--> statement-breakpoint
CREATE INDEX "invitations_expires_at_index" ON "invitations" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "presences_server_id_index" ON "presences" USING btree ("server_id");