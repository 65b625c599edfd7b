DROP INDEX "reports_forget_at_index";--> statement-breakpoint
ALTER TABLE "reports" DROP COLUMN "forget_at";