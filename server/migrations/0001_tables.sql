CREATE TYPE "public"."sign_in_method" AS ENUM('password', 'code');--> statement-breakpoint
CREATE TYPE "public"."answer_sheet_status" AS ENUM('draft', 'submitted', 'marked');--> statement-breakpoint
CREATE TYPE "public"."attendance_error_code" AS ENUM('exam_closed_out', 'answer_sheet_submitted', 'candidate_not_found');--> statement-breakpoint
CREATE TYPE "public"."attendance_outcome" AS ENUM('applied', 'unchanged', 'conflict', 'refused');--> statement-breakpoint
CREATE TYPE "public"."attendance_status" AS ENUM('unknown', 'present', 'absent');--> statement-breakpoint
CREATE TYPE "public"."id_document_type" AS ENUM('passport', 'id_card', 'driving_license', 'other');--> statement-breakpoint
CREATE TYPE "public"."result_kind" AS ENUM('preliminary', 'official');--> statement-breakpoint
CREATE TYPE "public"."invitation_status" AS ENUM('sent', 'accepted', 'declined', 'expired');--> statement-breakpoint
CREATE TYPE "public"."membership_status" AS ENUM('active', 'revoked');--> statement-breakpoint
CREATE TYPE "public"."staff_role" AS ENUM('manager', 'proctor', 'trainer');--> statement-breakpoint
CREATE TYPE "public"."exam_event_type" AS ENUM('booked', 'rescheduled', 'deadline_changed', 'proctor_changed', 'trainer_changed', 'approved', 'rejected', 'cancelled', 'candidates_invited', 'reminders_sent', 'candidate_registered', 'candidate_corrected', 'candidate_removed', 'seat_changed', 'extra_time_changed', 'vouchers_assigned', 'voucher_unassigned', 'answer_sheet_submitted', 'incident_noted', 'closed_out', 'addendum_submitted', 'completed');--> statement-breakpoint
CREATE TYPE "public"."exam_status" AS ENUM('pending_approval', 'approved', 'rejected', 'started', 'closed_out', 'completed', 'cancelled');--> statement-breakpoint
CREATE TYPE "public"."mail_failure_reason" AS ENUM('recipient_rejected', 'server_unavailable');--> statement-breakpoint
CREATE TYPE "public"."outbox_kind" AS ENUM('invitation', 'reminder', 'notice');--> statement-breakpoint
CREATE TYPE "public"."outbox_status" AS ENUM('pending', 'failed');--> statement-breakpoint
CREATE TYPE "public"."voucher_order_status" AS ENUM('submitted', 'fulfilled', 'rejected');--> statement-breakpoint
CREATE TYPE "public"."voucher_state" AS ENUM('not_scheduled', 'scheduled', 'redeemed');--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"method" "sign_in_method" NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"last_used_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"display_name" text DEFAULT '' NOT NULL,
	"password_hash" text,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "users_email_normalized" CHECK ("users"."email" = lower(btrim("users"."email")))
);
--> statement-breakpoint
CREATE TABLE "answer_sheet_pages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"answer_sheet_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"file_key" text NOT NULL,
	"thumbnail_key" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "answer_sheets" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"candidate_id" uuid NOT NULL,
	"status" "answer_sheet_status" DEFAULT 'draft' NOT NULL,
	"submitted_at" timestamp (3) with time zone,
	CONSTRAINT "answer_sheets_candidate_id_unique" UNIQUE("candidate_id")
);
--> statement-breakpoint
CREATE TABLE "attendance_updates" (
	"operation_id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"previous_operation_id" uuid,
	"exam_id" uuid NOT NULL,
	"candidate_id" uuid NOT NULL,
	"attendance" "attendance_status" NOT NULL,
	"outcome" "attendance_outcome" NOT NULL,
	"error_code" "attendance_error_code",
	"conflicting_operation_id" uuid,
	"recorded_by" uuid,
	"recorded_by_name" text,
	"recorded_at" timestamp (3) with time zone NOT NULL,
	"received_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "candidates" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"exam_id" uuid NOT NULL,
	"name" text NOT NULL,
	"email" text NOT NULL,
	"registration_code" text NOT NULL,
	"seat_number" integer NOT NULL,
	"extra_time_min" integer DEFAULT 0 NOT NULL,
	"id_doc_type" "id_document_type",
	"id_doc_last4" text,
	"registered" boolean DEFAULT false NOT NULL,
	"registered_at" timestamp (3) with time zone,
	"attendance" "attendance_status" DEFAULT 'unknown' NOT NULL,
	"attendance_operation_id" uuid,
	"released_voucher_id" uuid,
	"invited_at" timestamp (3) with time zone,
	"last_reminder_at" timestamp (3) with time zone,
	"reminder_count" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "candidates_registration_code_unique" UNIQUE("registration_code"),
	CONSTRAINT "candidates_id_doc_last4_length" CHECK (char_length("candidates"."id_doc_last4") = 4)
);
--> statement-breakpoint
CREATE TABLE "results" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"candidate_id" uuid NOT NULL,
	"kind" "result_kind" NOT NULL,
	"score" integer NOT NULL,
	"pass_mark" integer NOT NULL,
	"passed" boolean NOT NULL,
	"published_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "results_scores_not_negative" CHECK ("results"."score" >= 0 and "results"."pass_mark" >= 0)
);
--> statement-breakpoint
CREATE TABLE "invitations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"center_id" uuid NOT NULL,
	"email" text NOT NULL,
	"role" "staff_role" NOT NULL,
	"token_hash" text NOT NULL,
	"status" "invitation_status" DEFAULT 'sent' NOT NULL,
	"invited_by_name" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "invitations_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "memberships" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"center_id" uuid NOT NULL,
	"role" "staff_role" NOT NULL,
	"status" "membership_status" DEFAULT 'active' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rooms" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"venue_id" uuid NOT NULL,
	"name" text NOT NULL,
	"capacity" integer NOT NULL,
	"archived_at" timestamp (3) with time zone,
	CONSTRAINT "rooms_capacity_range" CHECK ("rooms"."capacity" between 1 and 500)
);
--> statement-breakpoint
CREATE TABLE "test_centers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"country" text NOT NULL,
	"timezone" text NOT NULL,
	"allow_preliminary_proctor" boolean DEFAULT false NOT NULL,
	"allow_preliminary_trainer" boolean DEFAULT false NOT NULL,
	"allow_trainer_candidate_details" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"archived_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "venues" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"center_id" uuid NOT NULL,
	"name" text NOT NULL,
	"address_line" text NOT NULL,
	"archived_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "closeout_reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"exam_id" uuid NOT NULL,
	"operation_id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"actual_start" timestamp (3) with time zone NOT NULL,
	"actual_end" timestamp (3) with time zone NOT NULL,
	"irregularities" text DEFAULT '' NOT NULL,
	"incident" boolean DEFAULT false NOT NULL,
	"incident_notes" text DEFAULT '' NOT NULL,
	"is_addendum" boolean DEFAULT false NOT NULL,
	"submitted_by" uuid,
	"submitted_by_name" text NOT NULL,
	"submitted_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "closeout_reports_operation_id_unique" UNIQUE("operation_id"),
	CONSTRAINT "closeout_reports_end_after_start" CHECK ("closeout_reports"."actual_end" > "closeout_reports"."actual_start")
);
--> statement-breakpoint
CREATE TABLE "incident_notes" (
	"operation_id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"exam_id" uuid NOT NULL,
	"text" text NOT NULL,
	"is_addendum" boolean DEFAULT false NOT NULL,
	"recorded_by_name" text NOT NULL,
	"recorded_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "exam_events" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "exam_events_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"exam_id" uuid NOT NULL,
	"type" "exam_event_type" NOT NULL,
	"actor_name" text,
	"subject_name" text,
	"item_count" integer,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "exam_products" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"code" text NOT NULL,
	"title" text NOT NULL,
	"duration_min" integer NOT NULL,
	"paper_based" boolean DEFAULT true NOT NULL,
	"allow_trainer_results" boolean DEFAULT true NOT NULL,
	CONSTRAINT "exam_products_code_unique" UNIQUE("code"),
	CONSTRAINT "exam_products_duration_positive" CHECK ("exam_products"."duration_min" > 0)
);
--> statement-breakpoint
CREATE TABLE "exams" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"center_id" uuid NOT NULL,
	"room_id" uuid NOT NULL,
	"product_id" uuid NOT NULL,
	"proctor_id" uuid,
	"trainer_id" uuid,
	"start_at" timestamp (3) with time zone NOT NULL,
	"duration_min" integer NOT NULL,
	"end_at" timestamp (3) with time zone GENERATED ALWAYS AS (((start_at at time zone 'UTC') + make_interval(mins => duration_min)) at time zone 'UTC') STORED NOT NULL,
	"registration_deadline" timestamp (3) with time zone NOT NULL,
	"status" "exam_status" DEFAULT 'pending_approval' NOT NULL,
	"processed_status" "exam_status" DEFAULT 'pending_approval' NOT NULL,
	"rejection_reason" text,
	"created_by" uuid,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "exams_duration_positive" CHECK ("exams"."duration_min" > 0)
);
--> statement-breakpoint
CREATE TABLE "materials" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"exam_id" uuid NOT NULL,
	"title" text NOT NULL,
	"file_url" text NOT NULL,
	"mime" text DEFAULT 'application/pdf' NOT NULL,
	"size_bytes" integer,
	"available_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "outbox_messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"kind" "outbox_kind" NOT NULL,
	"candidate_id" uuid,
	"reply_to" text,
	"mail" jsonb,
	"status" "outbox_status" DEFAULT 'pending' NOT NULL,
	"failure_reason" "mail_failure_reason",
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"locked_until" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "outbox_messages_candidate_id_unique" UNIQUE("candidate_id"),
	CONSTRAINT "outbox_messages_has_source" CHECK (num_nonnulls("outbox_messages"."candidate_id", "outbox_messages"."mail") = 1)
);
--> statement-breakpoint
CREATE TABLE "voucher_orders" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"center_id" uuid NOT NULL,
	"product_id" uuid NOT NULL,
	"quantity" integer NOT NULL,
	"status" "voucher_order_status" DEFAULT 'submitted' NOT NULL,
	"processed_status" "voucher_order_status" DEFAULT 'submitted' NOT NULL,
	"rejection_reason" text,
	"created_by" uuid,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "voucher_orders_quantity_range" CHECK ("voucher_orders"."quantity" between 1 and 200)
);
--> statement-breakpoint
CREATE TABLE "vouchers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"order_id" uuid NOT NULL,
	"center_id" uuid NOT NULL,
	"code" text NOT NULL,
	"product_id" uuid NOT NULL,
	"candidate_id" uuid,
	"state" "voucher_state" DEFAULT 'not_scheduled' NOT NULL,
	"expires_at" date NOT NULL,
	CONSTRAINT "vouchers_code_unique" UNIQUE("code"),
	CONSTRAINT "vouchers_candidate_id_unique" UNIQUE("candidate_id"),
	CONSTRAINT "vouchers_state_matches_candidate" CHECK (("vouchers"."state" = 'not_scheduled') = ("vouchers"."candidate_id" is null))
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "answer_sheet_pages" ADD CONSTRAINT "answer_sheet_pages_answer_sheet_id_answer_sheets_id_fk" FOREIGN KEY ("answer_sheet_id") REFERENCES "public"."answer_sheets"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "answer_sheets" ADD CONSTRAINT "answer_sheets_candidate_id_candidates_id_fk" FOREIGN KEY ("candidate_id") REFERENCES "public"."candidates"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "candidates" ADD CONSTRAINT "candidates_exam_id_exams_id_fk" FOREIGN KEY ("exam_id") REFERENCES "public"."exams"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "results" ADD CONSTRAINT "results_candidate_id_candidates_id_fk" FOREIGN KEY ("candidate_id") REFERENCES "public"."candidates"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_center_id_test_centers_id_fk" FOREIGN KEY ("center_id") REFERENCES "public"."test_centers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_center_id_test_centers_id_fk" FOREIGN KEY ("center_id") REFERENCES "public"."test_centers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rooms" ADD CONSTRAINT "rooms_venue_id_venues_id_fk" FOREIGN KEY ("venue_id") REFERENCES "public"."venues"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "venues" ADD CONSTRAINT "venues_center_id_test_centers_id_fk" FOREIGN KEY ("center_id") REFERENCES "public"."test_centers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "closeout_reports" ADD CONSTRAINT "closeout_reports_exam_id_exams_id_fk" FOREIGN KEY ("exam_id") REFERENCES "public"."exams"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "closeout_reports" ADD CONSTRAINT "closeout_reports_submitted_by_users_id_fk" FOREIGN KEY ("submitted_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "incident_notes" ADD CONSTRAINT "incident_notes_exam_id_exams_id_fk" FOREIGN KEY ("exam_id") REFERENCES "public"."exams"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "exam_events" ADD CONSTRAINT "exam_events_exam_id_exams_id_fk" FOREIGN KEY ("exam_id") REFERENCES "public"."exams"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "exams" ADD CONSTRAINT "exams_center_id_test_centers_id_fk" FOREIGN KEY ("center_id") REFERENCES "public"."test_centers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "exams" ADD CONSTRAINT "exams_room_id_rooms_id_fk" FOREIGN KEY ("room_id") REFERENCES "public"."rooms"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "exams" ADD CONSTRAINT "exams_product_id_exam_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."exam_products"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "exams" ADD CONSTRAINT "exams_proctor_id_users_id_fk" FOREIGN KEY ("proctor_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "exams" ADD CONSTRAINT "exams_trainer_id_users_id_fk" FOREIGN KEY ("trainer_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "exams" ADD CONSTRAINT "exams_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "materials" ADD CONSTRAINT "materials_exam_id_exams_id_fk" FOREIGN KEY ("exam_id") REFERENCES "public"."exams"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "outbox_messages" ADD CONSTRAINT "outbox_messages_candidate_id_candidates_id_fk" FOREIGN KEY ("candidate_id") REFERENCES "public"."candidates"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "voucher_orders" ADD CONSTRAINT "voucher_orders_center_id_test_centers_id_fk" FOREIGN KEY ("center_id") REFERENCES "public"."test_centers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "voucher_orders" ADD CONSTRAINT "voucher_orders_product_id_exam_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."exam_products"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "voucher_orders" ADD CONSTRAINT "voucher_orders_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vouchers" ADD CONSTRAINT "vouchers_order_id_voucher_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."voucher_orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vouchers" ADD CONSTRAINT "vouchers_product_id_exam_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."exam_products"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vouchers" ADD CONSTRAINT "vouchers_candidate_id_candidates_id_fk" FOREIGN KEY ("candidate_id") REFERENCES "public"."candidates"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "answer_sheet_pages_answer_sheet_id_index" ON "answer_sheet_pages" USING btree ("answer_sheet_id");--> statement-breakpoint
CREATE INDEX "attendance_updates_exam_id_index" ON "attendance_updates" USING btree ("exam_id");--> statement-breakpoint
CREATE INDEX "attendance_updates_after_closeout_index" ON "attendance_updates" USING btree ("candidate_id") WHERE "attendance_updates"."error_code" = 'exam_closed_out' or "attendance_updates"."recorded_by" is null;--> statement-breakpoint
CREATE UNIQUE INDEX "candidates_email_unique" ON "candidates" USING btree ("exam_id","email");--> statement-breakpoint
CREATE INDEX "candidates_exam_id_registered_index" ON "candidates" USING btree ("exam_id","registered");--> statement-breakpoint
CREATE UNIQUE INDEX "results_candidate_id_kind_index" ON "results" USING btree ("candidate_id","kind");--> statement-breakpoint
CREATE UNIQUE INDEX "invitations_pending_unique" ON "invitations" USING btree ("email","center_id") WHERE "invitations"."status" = 'sent';--> statement-breakpoint
CREATE INDEX "invitations_center_id_index" ON "invitations" USING btree ("center_id");--> statement-breakpoint
CREATE UNIQUE INDEX "memberships_user_id_center_id_index" ON "memberships" USING btree ("user_id","center_id");--> statement-breakpoint
CREATE INDEX "memberships_center_id_index" ON "memberships" USING btree ("center_id");--> statement-breakpoint
CREATE INDEX "rooms_venue_id_index" ON "rooms" USING btree ("venue_id");--> statement-breakpoint
CREATE INDEX "venues_center_id_index" ON "venues" USING btree ("center_id");--> statement-breakpoint
CREATE INDEX "closeout_reports_exam_id_index" ON "closeout_reports" USING btree ("exam_id");--> statement-breakpoint
CREATE INDEX "closeout_reports_submitted_by_index" ON "closeout_reports" USING btree ("submitted_by");--> statement-breakpoint
CREATE UNIQUE INDEX "closeout_reports_first_unique" ON "closeout_reports" USING btree ("exam_id") WHERE not "closeout_reports"."is_addendum";--> statement-breakpoint
CREATE INDEX "incident_notes_exam_id_index" ON "incident_notes" USING btree ("exam_id");--> statement-breakpoint
CREATE INDEX "exam_events_exam_id_created_at_index" ON "exam_events" USING btree ("exam_id","created_at");--> statement-breakpoint
CREATE INDEX "exams_center_id_start_at_id_index" ON "exams" USING btree ("center_id","start_at","id");--> statement-breakpoint
CREATE INDEX "exams_center_id_status_start_at_id_index" ON "exams" USING btree ("center_id","status","start_at","id");--> statement-breakpoint
CREATE INDEX "exams_center_id_proctor_id_status_index" ON "exams" USING btree ("center_id","proctor_id","status");--> statement-breakpoint
CREATE INDEX "exams_room_id_start_at_status_index" ON "exams" USING btree ("room_id","start_at","status");--> statement-breakpoint
CREATE INDEX "exams_proctor_id_start_at_index" ON "exams" USING btree ("proctor_id","start_at");--> statement-breakpoint
CREATE INDEX "exams_trainer_id_start_at_index" ON "exams" USING btree ("trainer_id","start_at");--> statement-breakpoint
CREATE INDEX "exams_created_by_index" ON "exams" USING btree ("created_by");--> statement-breakpoint
CREATE INDEX "exams_open_index" ON "exams" USING btree ("center_id","product_id","start_at","id") WHERE "exams"."status" in ('pending_approval', 'approved', 'started');--> statement-breakpoint
CREATE INDEX "exams_due_index" ON "exams" USING btree ("start_at") WHERE "exams"."status" = 'approved';--> statement-breakpoint
CREATE INDEX "exams_unprocessed_index" ON "exams" USING btree ("id") WHERE "exams"."status" <> "exams"."processed_status";--> statement-breakpoint
CREATE INDEX "materials_exam_id_index" ON "materials" USING btree ("exam_id");--> statement-breakpoint
CREATE INDEX "outbox_messages_pending_index" ON "outbox_messages" USING btree ("created_at") WHERE "outbox_messages"."status" = 'pending';--> statement-breakpoint
CREATE INDEX "voucher_orders_center_id_created_at_id_index" ON "voucher_orders" USING btree ("center_id","created_at","id");--> statement-breakpoint
CREATE INDEX "voucher_orders_submitted_index" ON "voucher_orders" USING btree ("center_id") WHERE "voucher_orders"."status" = 'submitted';--> statement-breakpoint
CREATE INDEX "voucher_orders_unprocessed_index" ON "voucher_orders" USING btree ("id") WHERE "voucher_orders"."status" <> "voucher_orders"."processed_status";--> statement-breakpoint
CREATE INDEX "vouchers_order_id_index" ON "vouchers" USING btree ("order_id");--> statement-breakpoint
CREATE INDEX "vouchers_list_index" ON "vouchers" USING btree ("center_id","product_id","state","expires_at","code");