DROP TABLE "message_charges" CASCADE;--> statement-breakpoint
DROP TYPE "public"."charge_state";