CREATE TABLE "message_reservations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"session_id" uuid NOT NULL,
	"client_id" text NOT NULL,
	"grant_id" uuid NOT NULL,
	"refund_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "message_reservations_userId_sessionId_clientId_unique" UNIQUE("user_id","session_id","client_id")
);
--> statement-breakpoint
ALTER TABLE "message_reservations" ADD CONSTRAINT "message_reservations_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "message_reservations" ADD CONSTRAINT "message_reservations_grant_id_credit_grants_id_fk" FOREIGN KEY ("grant_id") REFERENCES "public"."credit_grants"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "message_reservations_refund_at_index" ON "message_reservations" USING btree ("refund_at");