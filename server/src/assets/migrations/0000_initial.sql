CREATE TABLE "accounts" (
	"user_id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"consented_at" timestamp with time zone NOT NULL,
	"consent_version" text NOT NULL,
	"revision" bigint DEFAULT 0 NOT NULL,
	"tag" text COLLATE "C" NOT NULL,
	CONSTRAINT "accounts_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "erased_sessions" (
	"key_hash" text COLLATE "C" PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"key_hash" text COLLATE "C" PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"access_hash" text NOT NULL,
	"access_expires_at" timestamp with time zone NOT NULL,
	"refresh_hashes" text[] NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text COLLATE "C" PRIMARY KEY NOT NULL,
	"points" integer NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "sign_ins" (
	"secret_hash" text COLLATE "C" PRIMARY KEY NOT NULL,
	"code_hash" text,
	"guesses" smallint DEFAULT 0 NOT NULL,
	"email" text NOT NULL,
	"request" jsonb NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "activity_days" (
	"user_id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"id" text COLLATE "C" NOT NULL,
	"updated_at" bigint NOT NULL,
	"writer_id" text NOT NULL,
	"source" text NOT NULL,
	"device_id" text,
	"date" date NOT NULL,
	"steps" integer NOT NULL,
	"hourly_steps" integer[],
	"counted_at" bigint NOT NULL,
	CONSTRAINT "activity_days_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
ALTER TABLE "activity_days" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "body_measurements" (
	"user_id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"id" text COLLATE "C" NOT NULL,
	"updated_at" bigint NOT NULL,
	"writer_id" text NOT NULL,
	"source" text NOT NULL,
	"device_id" text,
	"edited" boolean NOT NULL,
	"taken_at" bigint NOT NULL,
	"offset_min" smallint NOT NULL,
	"note" text,
	"weight_kg" double precision NOT NULL,
	"fat_pct" double precision,
	"muscle_pct" double precision,
	"bone_kg" double precision,
	"water_pct" double precision,
	CONSTRAINT "body_measurements_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
ALTER TABLE "body_measurements" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "devices" (
	"user_id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"id" text COLLATE "C" NOT NULL,
	"updated_at" bigint NOT NULL,
	"writer_id" text NOT NULL,
	"type" text NOT NULL,
	"name" text NOT NULL,
	CONSTRAINT "devices_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
ALTER TABLE "devices" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "habit_checks" (
	"user_id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"id" text COLLATE "C" NOT NULL,
	"updated_at" bigint NOT NULL,
	"writer_id" text NOT NULL,
	"habit_id" text NOT NULL,
	"date" date NOT NULL,
	"made_on" date NOT NULL,
	CONSTRAINT "habit_checks_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
ALTER TABLE "habit_checks" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "heart_rate_days" (
	"user_id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"id" text COLLATE "C" NOT NULL,
	"updated_at" bigint NOT NULL,
	"writer_id" text NOT NULL,
	"source" text NOT NULL,
	"device_id" text,
	"date" date NOT NULL,
	"min_bpm" double precision NOT NULL,
	"mean_bpm" double precision NOT NULL,
	"max_bpm" double precision NOT NULL,
	CONSTRAINT "heart_rate_days_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
ALTER TABLE "heart_rate_days" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "measuring_weeks" (
	"user_id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"id" text COLLATE "C" NOT NULL,
	"updated_at" bigint NOT NULL,
	"writer_id" text NOT NULL,
	"start_date" date NOT NULL,
	"stopped_on" date,
	"morning_time" text NOT NULL,
	"evening_time" text NOT NULL,
	CONSTRAINT "measuring_weeks_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
ALTER TABLE "measuring_weeks" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "past_tags" (
	"user_id" uuid NOT NULL,
	"tag" text COLLATE "C" NOT NULL,
	"revision" bigint NOT NULL,
	CONSTRAINT "past_tags_user_id_tag_pk" PRIMARY KEY("user_id","tag")
);
--> statement-breakpoint
ALTER TABLE "past_tags" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "pressure_readings" (
	"user_id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"id" text COLLATE "C" NOT NULL,
	"updated_at" bigint NOT NULL,
	"writer_id" text NOT NULL,
	"source" text NOT NULL,
	"device_id" text,
	"edited" boolean NOT NULL,
	"taken_at" bigint NOT NULL,
	"offset_min" smallint NOT NULL,
	"note" text,
	"systolic" smallint NOT NULL,
	"diastolic" smallint NOT NULL,
	"pulse" smallint,
	"irregular_pulse" boolean NOT NULL,
	CONSTRAINT "pressure_readings_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
ALTER TABLE "pressure_readings" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "profiles" (
	"user_id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"id" text COLLATE "C" NOT NULL,
	"updated_at" bigint NOT NULL,
	"writer_id" text NOT NULL,
	"sex" text NOT NULL,
	"birth_date" date NOT NULL,
	"height_cm" double precision NOT NULL,
	"units" text NOT NULL,
	"step_goal" integer NOT NULL,
	"weight_goal_kg" double precision,
	"weight_goal_start_kg" double precision,
	"companion_name" text,
	"companion_look" text NOT NULL,
	"created_at" bigint NOT NULL,
	CONSTRAINT "profiles_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
ALTER TABLE "profiles" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "sleep_alarms" (
	"user_id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"id" text COLLATE "C" NOT NULL,
	"updated_at" bigint NOT NULL,
	"writer_id" text NOT NULL,
	"time" text NOT NULL,
	"weekdays" smallint[] NOT NULL,
	CONSTRAINT "sleep_alarms_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
ALTER TABLE "sleep_alarms" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "sleep_sessions" (
	"user_id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"id" text COLLATE "C" NOT NULL,
	"updated_at" bigint NOT NULL,
	"writer_id" text NOT NULL,
	"source" text NOT NULL,
	"device_id" text,
	"edited" boolean NOT NULL,
	"start" bigint NOT NULL,
	"start_offset_min" smallint NOT NULL,
	"end" bigint NOT NULL,
	"end_offset_min" smallint NOT NULL,
	"deep_min" smallint,
	"light_min" smallint,
	"awake_min" smallint,
	"rem_min" smallint,
	CONSTRAINT "sleep_sessions_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
ALTER TABLE "sleep_sessions" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "tombstones" (
	"user_id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"id" text COLLATE "C" NOT NULL,
	"updated_at" bigint NOT NULL,
	"writer_id" text NOT NULL,
	"kind" text COLLATE "C" NOT NULL,
	CONSTRAINT "tombstones_user_id_kind_id_pk" PRIMARY KEY("user_id","kind","id")
);
--> statement-breakpoint
ALTER TABLE "tombstones" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "user_habits" (
	"user_id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"id" text COLLATE "C" NOT NULL,
	"updated_at" bigint NOT NULL,
	"writer_id" text NOT NULL,
	"habit_id" text NOT NULL,
	"own_title" text,
	"own_category" text,
	"started_on" date NOT NULL,
	"removed_on" date,
	"plans" jsonb NOT NULL,
	"pauses" jsonb NOT NULL,
	CONSTRAINT "user_habits_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
ALTER TABLE "user_habits" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_accounts_user_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."accounts"("user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "activity_days_user_id_revision_index" ON "activity_days" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "body_measurements_user_id_revision_index" ON "body_measurements" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "devices_user_id_revision_index" ON "devices" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "habit_checks_user_id_revision_index" ON "habit_checks" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "heart_rate_days_user_id_revision_index" ON "heart_rate_days" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "measuring_weeks_user_id_revision_index" ON "measuring_weeks" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "past_tags_user_id_revision_index" ON "past_tags" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "pressure_readings_user_id_revision_index" ON "pressure_readings" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "profiles_user_id_revision_index" ON "profiles" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "sleep_alarms_user_id_revision_index" ON "sleep_alarms" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "sleep_sessions_user_id_revision_index" ON "sleep_sessions" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "tombstones_user_id_revision_index" ON "tombstones" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "user_habits_user_id_revision_index" ON "user_habits" USING btree ("user_id","revision");--> statement-breakpoint
CREATE POLICY "own_rows" ON "activity_days" AS PERMISSIVE FOR ALL TO public USING (user_id = (SELECT nullif(current_setting('app.user_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "own_rows" ON "body_measurements" AS PERMISSIVE FOR ALL TO public USING (user_id = (SELECT nullif(current_setting('app.user_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "own_rows" ON "devices" AS PERMISSIVE FOR ALL TO public USING (user_id = (SELECT nullif(current_setting('app.user_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "own_rows" ON "habit_checks" AS PERMISSIVE FOR ALL TO public USING (user_id = (SELECT nullif(current_setting('app.user_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "own_rows" ON "heart_rate_days" AS PERMISSIVE FOR ALL TO public USING (user_id = (SELECT nullif(current_setting('app.user_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "own_rows" ON "measuring_weeks" AS PERMISSIVE FOR ALL TO public USING (user_id = (SELECT nullif(current_setting('app.user_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "own_rows" ON "past_tags" AS PERMISSIVE FOR ALL TO public USING (user_id = (SELECT nullif(current_setting('app.user_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "own_rows" ON "pressure_readings" AS PERMISSIVE FOR ALL TO public USING (user_id = (SELECT nullif(current_setting('app.user_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "own_rows" ON "profiles" AS PERMISSIVE FOR ALL TO public USING (user_id = (SELECT nullif(current_setting('app.user_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "own_rows" ON "sleep_alarms" AS PERMISSIVE FOR ALL TO public USING (user_id = (SELECT nullif(current_setting('app.user_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "own_rows" ON "sleep_sessions" AS PERMISSIVE FOR ALL TO public USING (user_id = (SELECT nullif(current_setting('app.user_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "own_rows" ON "tombstones" AS PERMISSIVE FOR ALL TO public USING (user_id = (SELECT nullif(current_setting('app.user_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "own_rows" ON "user_habits" AS PERMISSIVE FOR ALL TO public USING (user_id = (SELECT nullif(current_setting('app.user_id', true), '')::uuid));