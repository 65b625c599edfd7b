CREATE TYPE "public"."charge_state" AS ENUM('reserved', 'settled');--> statement-breakpoint
CREATE TYPE "public"."product_id" AS ENUM('instant', 'plus_week', 'plus_month', 'premium_week', 'premium_month');--> statement-breakpoint
CREATE TABLE "credit_grants" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"product" "product_id" NOT NULL,
	"voice_seconds" integer NOT NULL,
	"messages" integer NOT NULL,
	"used_seconds" integer DEFAULT 0 NOT NULL,
	"used_messages" integer DEFAULT 0 NOT NULL,
	"valid_from" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"purchase_ref" text NOT NULL,
	CONSTRAINT "credit_grants_purchaseRef_unique" UNIQUE("purchase_ref"),
	CONSTRAINT "seconds_within_allowance" CHECK ("credit_grants"."used_seconds" between 0 and "credit_grants"."voice_seconds"),
	CONSTRAINT "messages_within_allowance" CHECK ("credit_grants"."used_messages" between 0 and "credit_grants"."messages"),
	CONSTRAINT "expires_after_start" CHECK ("credit_grants"."expires_at" > "credit_grants"."valid_from")
);
--> statement-breakpoint
CREATE TABLE "message_charges" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"session_id" uuid NOT NULL,
	"client_id" text NOT NULL,
	"grant_id" uuid NOT NULL,
	"state" charge_state NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "message_charges_userId_sessionId_clientId_unique" UNIQUE("user_id","session_id","client_id")
);
--> statement-breakpoint
CREATE TABLE "payments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid,
	"product" "product_id" NOT NULL,
	"amount_minor" bigint NOT NULL,
	"currency" text NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"store_txn_id" text NOT NULL,
	CONSTRAINT "payments_storeTxnId_unique" UNIQUE("store_txn_id")
);
--> statement-breakpoint
CREATE TABLE "usage_lines" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"grant_id" uuid NOT NULL,
	"session_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"lang" "lang_code" NOT NULL,
	"voice_seconds" integer DEFAULT 0 NOT NULL,
	"messages" integer DEFAULT 0 NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "usage_lines_grantId_sessionId_unique" UNIQUE("grant_id","session_id"),
	CONSTRAINT "usage_not_negative" CHECK ("usage_lines"."voice_seconds" >= 0 and "usage_lines"."messages" >= 0)
);
--> statement-breakpoint
CREATE TABLE "practice_days" (
	"user_id" uuid NOT NULL,
	"date" date NOT NULL,
	"timezone" text NOT NULL,
	"ai_seconds" integer DEFAULT 0 NOT NULL,
	"peer_seconds" integer DEFAULT 0 NOT NULL,
	"ai_messages" integer DEFAULT 0 NOT NULL,
	"streak" integer DEFAULT 0 NOT NULL,
	"next_day_ends_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "practice_days_user_id_date_pk" PRIMARY KEY("user_id","date"),
	CONSTRAINT "practice_not_negative" CHECK (least("practice_days"."ai_seconds", "practice_days"."peer_seconds", "practice_days"."ai_messages") >= 0)
);
--> statement-breakpoint
CREATE TABLE "tallies" (
	"user_id" uuid NOT NULL,
	"name" text NOT NULL,
	"total" integer NOT NULL,
	CONSTRAINT "tallies_user_id_name_pk" PRIMARY KEY("user_id","name")
);
--> statement-breakpoint
CREATE TABLE "user_badges" (
	"user_id" uuid NOT NULL,
	"code" text NOT NULL,
	"earned_at" timestamp (3) with time zone NOT NULL,
	"is_celebrated" boolean DEFAULT false NOT NULL,
	CONSTRAINT "user_badges_user_id_code_pk" PRIMARY KEY("user_id","code")
);
--> statement-breakpoint
ALTER TABLE "credit_grants" ADD CONSTRAINT "credit_grants_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "message_charges" ADD CONSTRAINT "message_charges_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "message_charges" ADD CONSTRAINT "message_charges_grant_id_credit_grants_id_fk" FOREIGN KEY ("grant_id") REFERENCES "public"."credit_grants"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "usage_lines" ADD CONSTRAINT "usage_lines_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "usage_lines" ADD CONSTRAINT "usage_lines_grant_id_credit_grants_id_fk" FOREIGN KEY ("grant_id") REFERENCES "public"."credit_grants"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "practice_days" ADD CONSTRAINT "practice_days_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tallies" ADD CONSTRAINT "tallies_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "user_badges" ADD CONSTRAINT "user_badges_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "credit_grants_user_id_expires_at_index" ON "credit_grants" USING btree ("user_id","expires_at");--> statement-breakpoint
CREATE INDEX "credit_grants_user_id_valid_from_product_index" ON "credit_grants" USING btree ("user_id","valid_from","product") WHERE "credit_grants"."product" <> 'instant';--> statement-breakpoint
CREATE INDEX "message_charges_grant_id_index" ON "message_charges" USING btree ("grant_id");--> statement-breakpoint
CREATE INDEX "message_charges_state_at_index" ON "message_charges" USING btree ("state","at");--> statement-breakpoint
CREATE INDEX "payments_user_id_at_id_index" ON "payments" USING btree ("user_id","at","id");--> statement-breakpoint
CREATE INDEX "usage_lines_user_id_at_id_index" ON "usage_lines" USING btree ("user_id","at","id");--> statement-breakpoint
CREATE INDEX "practice_days_user_id_date_index" ON "practice_days" USING btree ("user_id","date") WHERE "practice_days"."streak" > 0;