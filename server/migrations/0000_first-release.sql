CREATE TABLE "entries" (
	"owner_id" uuid DEFAULT nullif(current_setting('app.owner_id', true), '')::uuid NOT NULL,
	"id" text NOT NULL,
	"record_id" uuid,
	CONSTRAINT "entries_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
ALTER TABLE "entries" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "instance" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "readings" (
	"owner_id" uuid DEFAULT nullif(current_setting('app.owner_id', true), '')::uuid NOT NULL,
	"document_id" uuid NOT NULL,
	"attempt" integer NOT NULL,
	"period_start" date NOT NULL,
	CONSTRAINT "readings_owner_id_document_id_attempt_pk" PRIMARY KEY("owner_id","document_id","attempt")
);
--> statement-breakpoint
ALTER TABLE "readings" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"owner_id" uuid DEFAULT nullif(current_setting('app.owner_id', true), '')::uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sessions" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email" text PRIMARY KEY NOT NULL,
	"salt" text NOT NULL,
	"code_hash" text NOT NULL,
	"tries" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_counts" (
	"key" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"resets_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tombstones" (
	"owner_id" uuid DEFAULT nullif(current_setting('app.owner_id', true), '')::uuid NOT NULL,
	"id" uuid NOT NULL,
	CONSTRAINT "tombstones_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
ALTER TABLE "tombstones" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"disclaimer_accepted_at" timestamp (3) with time zone,
	"plan" text,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
ALTER TABLE "users" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "biomarkers" (
	"owner_id" uuid DEFAULT nullif(current_setting('app.owner_id', true), '')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"edit_times" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"profile_id" uuid NOT NULL,
	"name" text NOT NULL,
	"normalized_name" text NOT NULL,
	"aliases" text[] NOT NULL,
	"specimen" text NOT NULL,
	"quantity" text NOT NULL,
	"default_unit" text NOT NULL,
	"loinc_code" text,
	"former_ids" uuid[] NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "biomarkers_owner_id_id_pk" PRIMARY KEY("owner_id","id"),
	CONSTRAINT "biomarkers_in_profile" UNIQUE("owner_id","id","profile_id"),
	CONSTRAINT "biomarkers_identity" UNIQUE("owner_id","profile_id","normalized_name","specimen","quantity")
);
--> statement-breakpoint
ALTER TABLE "biomarkers" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "documents" (
	"owner_id" uuid DEFAULT nullif(current_setting('app.owner_id', true), '')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"edit_times" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"profile_id" uuid NOT NULL,
	"type" text,
	"title" text NOT NULL,
	"event_date" date,
	"uploaded_at" timestamp (3) with time zone NOT NULL,
	"note" text,
	"file_keys" text[] NOT NULL,
	"mime_type" text,
	"page_count" integer NOT NULL,
	"size_bytes" integer NOT NULL,
	"pages" jsonb NOT NULL,
	"content_hash" text,
	"locked" boolean NOT NULL,
	"extraction_status" text NOT NULL,
	"extraction_error" text,
	"pages_read" integer NOT NULL,
	"unread_pages" integer[] NOT NULL,
	"report_date" date,
	"report_date_doubt" text,
	"patient_name" text,
	"saved_at" timestamp (3) with time zone,
	"reading_attempt" integer DEFAULT 0 NOT NULL,
	"reading_locale" text DEFAULT 'en-US' NOT NULL,
	CONSTRAINT "documents_owner_id_id_pk" PRIMARY KEY("owner_id","id"),
	CONSTRAINT "documents_in_profile" UNIQUE("owner_id","id","profile_id")
);
--> statement-breakpoint
ALTER TABLE "documents" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "profiles" (
	"owner_id" uuid DEFAULT nullif(current_setting('app.owner_id', true), '')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"edit_times" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"name" text NOT NULL,
	"kind" text NOT NULL,
	"birth_date" date,
	"sex" text,
	"species" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "profiles_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
ALTER TABLE "profiles" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "reminders" (
	"owner_id" uuid DEFAULT nullif(current_setting('app.owner_id', true), '')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"edit_times" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"profile_id" uuid NOT NULL,
	"title" text NOT NULL,
	"category" text NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL,
	"repeat" text NOT NULL,
	"repeat_months" integer,
	"linked_document_id" uuid,
	"linked_biomarker_id" uuid,
	"completed_at" timestamp (3) with time zone,
	"series_id" uuid NOT NULL,
	"occurrence" integer NOT NULL,
	"anchor_at" timestamp (3) with time zone NOT NULL,
	"time_zone" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "reminders_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
ALTER TABLE "reminders" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "results" (
	"owner_id" uuid DEFAULT nullif(current_setting('app.owner_id', true), '')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"edit_times" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"profile_id" uuid NOT NULL,
	"biomarker_id" uuid NOT NULL,
	"document_id" uuid,
	"value" double precision,
	"value_text" text,
	"unit" text NOT NULL,
	"ref_low" double precision,
	"ref_high" double precision,
	"taken_on" date NOT NULL,
	"status" text NOT NULL,
	"edited_by_user" boolean NOT NULL,
	"page" integer,
	"box" jsonb,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "results_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
ALTER TABLE "results" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "extracted_rows" (
	"owner_id" uuid DEFAULT nullif(current_setting('app.owner_id', true), '')::uuid NOT NULL,
	"document_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"id" uuid NOT NULL,
	"page" integer NOT NULL,
	"box" jsonb NOT NULL,
	"raw_name" text NOT NULL,
	"value" double precision,
	"value_text" text,
	"unit" text,
	"ref_low" double precision,
	"ref_high" double precision,
	"range_text" text,
	"flag" text,
	"specimen" text NOT NULL,
	"test_date" date,
	"doubts" jsonb NOT NULL,
	CONSTRAINT "extracted_rows_owner_id_document_id_position_pk" PRIMARY KEY("owner_id","document_id","position")
);
--> statement-breakpoint
ALTER TABLE "extracted_rows" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "files" (
	"key" text PRIMARY KEY NOT NULL,
	"owner_id" uuid DEFAULT nullif(current_setting('app.owner_id', true), '')::uuid NOT NULL,
	"document_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"position" integer NOT NULL,
	"mime_type" text NOT NULL,
	"size_bytes" integer NOT NULL
);
--> statement-breakpoint
ALTER TABLE "files" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "loose_files" (
	"key" text PRIMARY KEY NOT NULL,
	"remove_after" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "entries" ADD CONSTRAINT "entries_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "readings" ADD CONSTRAINT "readings_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tombstones" ADD CONSTRAINT "tombstones_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "biomarkers" ADD CONSTRAINT "biomarkers_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "biomarkers" ADD CONSTRAINT "biomarkers_profile" FOREIGN KEY ("owner_id","profile_id") REFERENCES "public"."profiles"("owner_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_profile" FOREIGN KEY ("owner_id","profile_id") REFERENCES "public"."profiles"("owner_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "profiles" ADD CONSTRAINT "profiles_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reminders" ADD CONSTRAINT "reminders_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reminders" ADD CONSTRAINT "reminders_profile" FOREIGN KEY ("owner_id","profile_id") REFERENCES "public"."profiles"("owner_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reminders" ADD CONSTRAINT "reminders_biomarker" FOREIGN KEY ("owner_id","linked_biomarker_id","profile_id") REFERENCES "public"."biomarkers"("owner_id","id","profile_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reminders" ADD CONSTRAINT "reminders_document" FOREIGN KEY ("owner_id","linked_document_id","profile_id") REFERENCES "public"."documents"("owner_id","id","profile_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "results" ADD CONSTRAINT "results_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "results" ADD CONSTRAINT "results_profile" FOREIGN KEY ("owner_id","profile_id") REFERENCES "public"."profiles"("owner_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "results" ADD CONSTRAINT "results_biomarker" FOREIGN KEY ("owner_id","biomarker_id","profile_id") REFERENCES "public"."biomarkers"("owner_id","id","profile_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "results" ADD CONSTRAINT "results_document" FOREIGN KEY ("owner_id","document_id","profile_id") REFERENCES "public"."documents"("owner_id","id","profile_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "extracted_rows" ADD CONSTRAINT "extracted_rows_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "extracted_rows" ADD CONSTRAINT "rows_document" FOREIGN KEY ("owner_id","document_id") REFERENCES "public"."documents"("owner_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "files" ADD CONSTRAINT "files_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "files" ADD CONSTRAINT "files_document" FOREIGN KEY ("owner_id","document_id") REFERENCES "public"."documents"("owner_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_owner_id_index" ON "sessions" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "reminders_biomarker_index" ON "reminders" USING btree ("owner_id","linked_biomarker_id");--> statement-breakpoint
CREATE INDEX "reminders_document_index" ON "reminders" USING btree ("owner_id","linked_document_id");--> statement-breakpoint
CREATE INDEX "results_biomarker_index" ON "results" USING btree ("owner_id","biomarker_id");--> statement-breakpoint
CREATE INDEX "results_document_index" ON "results" USING btree ("owner_id","document_id");--> statement-breakpoint
CREATE INDEX "files_owner_id_document_id_index" ON "files" USING btree ("owner_id","document_id");--> statement-breakpoint
CREATE POLICY "owner_only" ON "entries" AS PERMISSIVE FOR ALL TO public USING ("entries"."owner_id" = nullif(current_setting('app.owner_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "owner_only" ON "readings" AS PERMISSIVE FOR ALL TO public USING ("readings"."owner_id" = nullif(current_setting('app.owner_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "owner_only" ON "sessions" AS PERMISSIVE FOR ALL TO public USING ("sessions"."owner_id" = nullif(current_setting('app.owner_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "owner_only" ON "tombstones" AS PERMISSIVE FOR ALL TO public USING ("tombstones"."owner_id" = nullif(current_setting('app.owner_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "owner_only" ON "users" AS PERMISSIVE FOR ALL TO public USING ("users"."id" = nullif(current_setting('app.owner_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "owner_only" ON "biomarkers" AS PERMISSIVE FOR ALL TO public USING ("biomarkers"."owner_id" = nullif(current_setting('app.owner_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "owner_only" ON "documents" AS PERMISSIVE FOR ALL TO public USING ("documents"."owner_id" = nullif(current_setting('app.owner_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "owner_only" ON "profiles" AS PERMISSIVE FOR ALL TO public USING ("profiles"."owner_id" = nullif(current_setting('app.owner_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "owner_only" ON "reminders" AS PERMISSIVE FOR ALL TO public USING ("reminders"."owner_id" = nullif(current_setting('app.owner_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "owner_only" ON "results" AS PERMISSIVE FOR ALL TO public USING ("results"."owner_id" = nullif(current_setting('app.owner_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "owner_only" ON "extracted_rows" AS PERMISSIVE FOR ALL TO public USING ("extracted_rows"."owner_id" = nullif(current_setting('app.owner_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "owner_only" ON "files" AS PERMISSIVE FOR ALL TO public USING ("files"."owner_id" = nullif(current_setting('app.owner_id', true), '')::uuid);--> statement-breakpoint

-- What follows is not described by the Drizzle schema.

INSERT INTO "instance" DEFAULT VALUES;--> statement-breakpoint

-- Queries for an account run under this role, which owns nothing. Roles belong to the whole cluster, so it may exist.
DO $$ BEGIN
  IF NOT EXISTS (SELECT FROM pg_roles WHERE rolname = 'lab_tracker_account') THEN
    CREATE ROLE lab_tracker_account NOLOGIN;
  END IF;
EXCEPTION WHEN duplicate_object OR unique_violation THEN NULL;
END $$;--> statement-breakpoint
DO $$ BEGIN
  SET LOCAL ROLE lab_tracker_account;
  RESET ROLE;
EXCEPTION WHEN insufficient_privilege THEN
  GRANT lab_tracker_account TO CURRENT_USER;
END $$;--> statement-breakpoint
GRANT SELECT, INSERT, UPDATE, DELETE
  ON "users", "profiles", "documents", "biomarkers", "results", "reminders", "extracted_rows", "files",
    "loose_files", "readings", "tombstones", "entries"
  TO lab_tracker_account;--> statement-breakpoint

-- The policies bind the tables' owner too. Users and sessions are left out: sign-in reads them before it knows the account.
ALTER TABLE "profiles" FORCE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "documents" FORCE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "biomarkers" FORCE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "results" FORCE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "reminders" FORCE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "extracted_rows" FORCE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "files" FORCE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "readings" FORCE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "tombstones" FORCE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "entries" FORCE ROW LEVEL SECURITY;--> statement-breakpoint

CREATE FUNCTION queue_file_removal() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN
  INSERT INTO "loose_files" ("key", "remove_after") VALUES (OLD."key", '-infinity');
  RETURN NULL;
END $$;--> statement-breakpoint
CREATE TRIGGER queue_file_removal AFTER DELETE ON "files" FOR EACH ROW EXECUTE FUNCTION queue_file_removal();
