CREATE INDEX "applications_borrower_index" ON "applications" USING btree ("user_id","submitted_at","id","status","decided_at");--> statement-breakpoint
CREATE INDEX "loans_borrower_index" ON "loans" USING btree ("user_id","settled_on","is_settled_on_time","refund_due_cents");--> statement-breakpoint
CREATE INDEX "messages_unread_index" ON "messages" USING btree ("user_id") WHERE "messages"."read_at" is null;--> statement-breakpoint
-- Last, because DROP INDEX also blocks reads of its table until the commit.
DROP INDEX "applications_user_id_submitted_at_id_index";--> statement-breakpoint
DROP INDEX "loans_user_id_index";
