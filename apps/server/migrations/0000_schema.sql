CREATE TABLE "agreements" (
	"application_id" uuid PRIMARY KEY NOT NULL,
	"language" text NOT NULL,
	"text" text NOT NULL,
	"sha256" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "applications" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"amount_usd" smallint NOT NULL,
	"term_months" smallint NOT NULL,
	"status" text NOT NULL,
	"decline_reason" text,
	"submitted_at" timestamp (3) with time zone NOT NULL,
	"decided_at" timestamp (3) with time zone,
	"reviewer_id" uuid,
	"approved_amount_usd" smallint,
	"pricing" jsonb,
	"full_name" text NOT NULL,
	"dob" date NOT NULL,
	"id_number" text NOT NULL,
	"id_expiry" date NOT NULL,
	"employer" text NOT NULL,
	"monthly_income_cents" integer NOT NULL,
	"aba_account_no" text NOT NULL,
	"aba_holder_name" text NOT NULL,
	"document_ids" uuid[] NOT NULL,
	"retakes" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "audit_events" (
	"id" uuid PRIMARY KEY NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"actor_id" uuid,
	"action" text NOT NULL,
	"borrower_id" uuid,
	"application_id" uuid,
	"details" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "authenticators" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"encrypted_secret" text NOT NULL,
	"used_steps" integer[] NOT NULL,
	"failure_count" integer NOT NULL,
	"locked_until" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "phone_challenges" (
	"phone" text PRIMARY KEY NOT NULL,
	"code_hash" text,
	"code_expires_at" timestamp (3) with time zone,
	"send_times_ms" bigint[] NOT NULL,
	"failure_count" integer NOT NULL,
	"locked_until" timestamp (3) with time zone,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_counters" (
	"key" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "refresh_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"session_id" uuid NOT NULL,
	"parent_hash" text
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"second_factor_at" timestamp (3) with time zone,
	"last_used_token_hash" text
);
--> statement-breakpoint
CREATE TABLE "journal_entries" (
	"id" uuid PRIMARY KEY NOT NULL,
	"posted_at" timestamp (3) with time zone NOT NULL,
	"kind" text NOT NULL,
	"loan_id" uuid,
	"bank_txn_id" text,
	"bank" bigint NOT NULL,
	"loans_receivable" integer NOT NULL,
	"interest_income" integer NOT NULL,
	"service_fee_income" integer NOT NULL,
	"late_fee_income" integer NOT NULL,
	"refunds_owed" integer NOT NULL,
	"unmatched_receipts" bigint NOT NULL,
	CONSTRAINT "journal_entries_balanced_check" CHECK ("journal_entries"."bank" + "journal_entries"."loans_receivable" + "journal_entries"."interest_income" + "journal_entries"."service_fee_income" + "journal_entries"."late_fee_income" + "journal_entries"."refunds_owed" + "journal_entries"."unmatched_receipts" = 0)
);
--> statement-breakpoint
CREATE TABLE "profiles" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"full_name" text NOT NULL,
	"dob" date NOT NULL,
	"id_number" text NOT NULL,
	"id_expiry" date NOT NULL,
	"employer" text NOT NULL,
	"monthly_income_cents" integer NOT NULL,
	"aba_account_no" text NOT NULL,
	"aba_holder_name" text NOT NULL,
	"phone_own_declared" boolean NOT NULL,
	"kyc_status" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "contact_logs" (
	"id" uuid PRIMARY KEY NOT NULL,
	"loan_id" uuid NOT NULL,
	"borrower_id" uuid NOT NULL,
	"agent_id" uuid NOT NULL,
	"agent_name" text NOT NULL,
	"channel" text NOT NULL,
	"note" text NOT NULL,
	"outcome" text,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "documents" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"month_covered" date,
	"storage_path" text NOT NULL,
	"uploaded_at" timestamp (3) with time zone NOT NULL,
	"replaced_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "file_erasures" (
	"storage_path" text PRIMARY KEY NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "upload_counters" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"date" date NOT NULL,
	"upload_count" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "holidays" (
	"date" date PRIMARY KEY NOT NULL,
	"name" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "bank_transactions" (
	"key" text PRIMARY KEY NOT NULL,
	"id" uuid NOT NULL,
	"bank_txn_id" text NOT NULL,
	"status" text NOT NULL,
	"loan_id" uuid,
	"amount_cents" bigint NOT NULL,
	"occurred_at" timestamp (3) with time zone,
	"recorded_at" timestamp (3) with time zone NOT NULL,
	"statement" jsonb
);
--> statement-breakpoint
CREATE TABLE "installments" (
	"loan_id" uuid NOT NULL,
	"seq" smallint NOT NULL,
	"due_date" date,
	"amount_due_cents" integer NOT NULL,
	"amount_paid_cents" integer NOT NULL,
	"late_fee_cents" integer NOT NULL,
	"status" text NOT NULL,
	CONSTRAINT "installments_loan_id_seq_pk" PRIMARY KEY("loan_id","seq")
);
--> statement-breakpoint
CREATE TABLE "loan_entries" (
	"id" uuid PRIMARY KEY NOT NULL,
	"loan_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"amount_cents" integer NOT NULL,
	"effective_at" timestamp (3) with time zone NOT NULL,
	"effective_on" date NOT NULL,
	"bank_txn_id" text,
	"reverses_entry_id" uuid,
	"reason" text,
	"recorded_at" timestamp (3) with time zone NOT NULL,
	"recorded_by" uuid,
	CONSTRAINT "loan_entries_amount_check" CHECK ("loan_entries"."amount_cents" > 0)
);
--> statement-breakpoint
CREATE TABLE "loans" (
	"id" uuid PRIMARY KEY NOT NULL,
	"application_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"payment_ref" text NOT NULL,
	"principal_cents" integer NOT NULL,
	"term_months" smallint NOT NULL,
	"pricing" jsonb NOT NULL,
	"borrower_name" text NOT NULL,
	"signed_name" text NOT NULL,
	"signed_at" timestamp (3) with time zone NOT NULL,
	"claimed_by" uuid,
	"claimed_at" timestamp (3) with time zone,
	"disbursed_at" timestamp (3) with time zone,
	"bank_txn_id" text,
	"cancelled_at" timestamp (3) with time zone,
	"figures_as_of" date NOT NULL,
	"status" text NOT NULL,
	"late_fees_cents" integer NOT NULL,
	"payoff_cents" integer NOT NULL,
	"next_change_on" date,
	"outstanding_principal_cents" integer NOT NULL,
	"refund_due_cents" bigint NOT NULL,
	"next_due_date" date,
	"overdue_from" date,
	"settled_on" date,
	"is_settled_on_time" boolean NOT NULL,
	CONSTRAINT "loans_application_id_unique" UNIQUE("application_id"),
	CONSTRAINT "loans_payment_ref_unique" UNIQUE("payment_ref"),
	CONSTRAINT "loans_amounts_check" CHECK ("loans"."payoff_cents" >= 0 and "loans"."refund_due_cents" >= 0)
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"subject_id" uuid NOT NULL,
	"content" jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"read_at" timestamp (3) with time zone,
	"sms_due_at" timestamp (3) with time zone,
	"sms_retry_at" timestamp (3) with time zone,
	"sms_attempt_count" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "payment_notices" (
	"id" uuid PRIMARY KEY NOT NULL,
	"loan_id" uuid NOT NULL,
	"amount_cents" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "payment_notices_loan_id_unique" UNIQUE("loan_id")
);
--> statement-breakpoint
CREATE TABLE "nightly_runs" (
	"date" date PRIMARY KEY NOT NULL,
	"finished_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "idempotency_keys" (
	"user_id" uuid NOT NULL,
	"key" text NOT NULL,
	"request_hash" text NOT NULL,
	"reply_json" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "idempotency_keys_user_id_key_pk" PRIMARY KEY("user_id","key")
);
--> statement-breakpoint
CREATE TABLE "name_keys" (
	"key" text COLLATE "C" NOT NULL,
	"user_id" uuid NOT NULL,
	"previous_key" text COLLATE "C" NOT NULL,
	CONSTRAINT "name_keys_key_user_id_pk" PRIMARY KEY("key","user_id")
);
--> statement-breakpoint
CREATE TABLE "support_tickets" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"message" text NOT NULL,
	"status" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"replies" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY NOT NULL,
	"phone" text NOT NULL,
	"role" text NOT NULL,
	"language" text NOT NULL,
	"staff_name" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"disabled_at" timestamp (3) with time zone,
	"deleted_at" timestamp (3) with time zone
);
--> statement-breakpoint
ALTER TABLE "agreements" ADD CONSTRAINT "agreements_application_id_applications_id_fk" FOREIGN KEY ("application_id") REFERENCES "public"."applications"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applications" ADD CONSTRAINT "applications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applications" ADD CONSTRAINT "applications_reviewer_id_users_id_fk" FOREIGN KEY ("reviewer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "authenticators" ADD CONSTRAINT "authenticators_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refresh_tokens" ADD CONSTRAINT "refresh_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "profiles" ADD CONSTRAINT "profiles_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contact_logs" ADD CONSTRAINT "contact_logs_loan_id_loans_id_fk" FOREIGN KEY ("loan_id") REFERENCES "public"."loans"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contact_logs" ADD CONSTRAINT "contact_logs_borrower_id_users_id_fk" FOREIGN KEY ("borrower_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contact_logs" ADD CONSTRAINT "contact_logs_agent_id_users_id_fk" FOREIGN KEY ("agent_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "upload_counters" ADD CONSTRAINT "upload_counters_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "installments" ADD CONSTRAINT "installments_loan_id_loans_id_fk" FOREIGN KEY ("loan_id") REFERENCES "public"."loans"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "loan_entries" ADD CONSTRAINT "loan_entries_loan_id_loans_id_fk" FOREIGN KEY ("loan_id") REFERENCES "public"."loans"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "loans" ADD CONSTRAINT "loans_application_id_applications_id_fk" FOREIGN KEY ("application_id") REFERENCES "public"."applications"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "loans" ADD CONSTRAINT "loans_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payment_notices" ADD CONSTRAINT "payment_notices_loan_id_loans_id_fk" FOREIGN KEY ("loan_id") REFERENCES "public"."loans"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "name_keys" ADD CONSTRAINT "name_keys_user_id_profiles_user_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "support_tickets" ADD CONSTRAINT "support_tickets_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "applications_one_open_index" ON "applications" USING btree ("user_id") WHERE "applications"."status" in ('submitted', 'under_review', 'approved');--> statement-breakpoint
CREATE INDEX "applications_queue_index" ON "applications" USING btree ("submitted_at","id") WHERE "applications"."status" in ('submitted', 'under_review');--> statement-breakpoint
CREATE INDEX "applications_user_id_submitted_at_id_index" ON "applications" USING btree ("user_id","submitted_at","id");--> statement-breakpoint
CREATE INDEX "applications_id_number_index" ON "applications" USING btree ("id_number");--> statement-breakpoint
CREATE INDEX "applications_aba_account_no_index" ON "applications" USING btree ("aba_account_no");--> statement-breakpoint
CREATE INDEX "applications_decided_at_index" ON "applications" USING btree ("decided_at");--> statement-breakpoint
CREATE INDEX "audit_events_application_id_at_id_index" ON "audit_events" USING btree ("application_id","at","id") WHERE "audit_events"."application_id" is not null;--> statement-breakpoint
CREATE INDEX "refresh_tokens_session_id_index" ON "refresh_tokens" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "journal_entries_loan_id_index" ON "journal_entries" USING btree ("loan_id");--> statement-breakpoint
CREATE INDEX "journal_entries_posted_at_id_index" ON "journal_entries" USING btree ("posted_at","id");--> statement-breakpoint
CREATE INDEX "contact_logs_loan_id_at_id_index" ON "contact_logs" USING btree ("loan_id","at","id");--> statement-breakpoint
CREATE INDEX "contact_logs_borrower_id_at_index" ON "contact_logs" USING btree ("borrower_id","at");--> statement-breakpoint
CREATE INDEX "documents_user_id_index" ON "documents" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "file_erasures_due_at_index" ON "file_erasures" USING btree ("due_at");--> statement-breakpoint
CREATE INDEX "bank_transactions_receipts_index" ON "bank_transactions" USING btree ("status","recorded_at","id") WHERE "bank_transactions"."loan_id" is null;--> statement-breakpoint
CREATE INDEX "loan_entries_loan_id_index" ON "loan_entries" USING btree ("loan_id");--> statement-breakpoint
CREATE INDEX "loan_entries_recorded_at_id_index" ON "loan_entries" USING btree ("recorded_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "loan_entries_reverses_entry_id_index" ON "loan_entries" USING btree ("reverses_entry_id") WHERE "loan_entries"."reverses_entry_id" is not null;--> statement-breakpoint
CREATE INDEX "loans_user_id_index" ON "loans" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "loans_next_change_on_index" ON "loans" USING btree ("next_change_on") WHERE "loans"."next_change_on" is not null;--> statement-breakpoint
CREATE INDEX "loans_next_due_date_id_index" ON "loans" USING btree ("next_due_date","id") WHERE "loans"."next_due_date" is not null;--> statement-breakpoint
CREATE INDEX "loans_awaiting_index" ON "loans" USING btree ("signed_at","id") WHERE "loans"."disbursed_at" is null and "loans"."cancelled_at" is null;--> statement-breakpoint
CREATE INDEX "loans_refund_due_index" ON "loans" USING btree ("signed_at","id") WHERE "loans"."refund_due_cents" > 0;--> statement-breakpoint
CREATE INDEX "messages_user_id_created_at_id_index" ON "messages" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "messages_sms_due_at_index" ON "messages" USING btree ("sms_due_at") WHERE "messages"."sms_due_at" is not null;--> statement-breakpoint
CREATE INDEX "payment_notices_created_at_id_index" ON "payment_notices" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "idempotency_keys_created_at_index" ON "idempotency_keys" USING brin ("created_at");--> statement-breakpoint
CREATE INDEX "name_keys_user_id_index" ON "name_keys" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "support_tickets_user_id_created_at_id_index" ON "support_tickets" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "support_tickets_status_created_at_id_index" ON "support_tickets" USING btree ("status","created_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "users_live_phone_index" ON "users" USING btree ("phone") WHERE "users"."deleted_at" is null;--> statement-breakpoint
CREATE INDEX "users_phone_index" ON "users" USING btree ("phone");