CREATE TYPE "public"."coach_link_state" AS ENUM('pending', 'active', 'revoked');--> statement-breakpoint
CREATE TYPE "public"."batting_hand" AS ENUM('right', 'left');--> statement-breakpoint
CREATE TYPE "public"."role" AS ENUM('player', 'coach');--> statement-breakpoint
CREATE TYPE "public"."speed_unit" AS ENUM('kmh', 'mph');--> statement-breakpoint
CREATE TYPE "public"."goal_comparison" AS ENUM('atLeast', 'atMost');--> statement-breakpoint
CREATE TYPE "public"."goal_period" AS ENUM('session', 'day', 'month');--> statement-breakpoint
CREATE TYPE "public"."swing_parameter" AS ENUM('maxBatSpeed', 'impactBatSpeed', 'powerIndex', 'backliftAngle', 'backliftDirection', 'downswingAngle', 'impactFaceAngle', 'impactLiftAngle', 'followThroughAngle', 'timeToImpact', 'swingDuration');--> statement-breakpoint
CREATE TYPE "public"."session_state" AS ENUM('live', 'interrupted', 'ended');--> statement-breakpoint
CREATE TABLE "coach_links" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"coach_id" uuid NOT NULL,
	"player_id" uuid,
	"invite_code" text NOT NULL,
	"state" "coach_link_state" NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "coach_links_invite_code_unique" UNIQUE("invite_code"),
	CONSTRAINT "coach_links_distinct_users" CHECK ("coach_links"."coach_id" <> "coach_links"."player_id"),
	CONSTRAINT "coach_links_invite_code_length" CHECK (length("coach_links"."invite_code") = 6),
	CONSTRAINT "coach_links_active_has_player" CHECK ("coach_links"."state" <> 'active' OR "coach_links"."player_id" IS NOT NULL)
);
--> statement-breakpoint
CREATE TABLE "reset_codes" (
	"email" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_tombstones" (
	"id" text PRIMARY KEY NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_ins" (
	"id" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "token_pairs" (
	"access_token_hash" text PRIMARY KEY NOT NULL,
	"access_token_expires_at" timestamp with time zone NOT NULL,
	"refresh_token_hash" text NOT NULL,
	"sign_in_id" text NOT NULL,
	"generation" integer NOT NULL,
	CONSTRAINT "token_pairs_refreshTokenHash_unique" UNIQUE("refresh_token_hash")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"password_hash" text NOT NULL,
	"display_name" text NOT NULL,
	"role" "role" NOT NULL,
	"batting_hand" "batting_hand" NOT NULL,
	"speed_unit" "speed_unit" DEFAULT 'kmh' NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "goals" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"player_id" uuid NOT NULL,
	"coach_id" uuid,
	"assignment_id" uuid,
	"parameter" "swing_parameter" NOT NULL,
	"comparison" "goal_comparison" NOT NULL,
	"target" double precision NOT NULL,
	"period" "goal_period" NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date NOT NULL,
	"archived_at" timestamp with time zone,
	"archived_date" date,
	CONSTRAINT "goals_date_order" CHECK ("goals"."start_date" <= "goals"."end_date")
);
--> statement-breakpoint
CREATE TABLE "player_time_zones" (
	"player_id" uuid PRIMARY KEY NOT NULL,
	"time_zone" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY NOT NULL,
	"session_id" uuid NOT NULL,
	"link_id" uuid NOT NULL,
	"sender_id" uuid NOT NULL,
	"text" text NOT NULL,
	"sent_at" timestamp with time zone NOT NULL,
	"sequence" integer NOT NULL,
	CONSTRAINT "messages_sequence_unique" UNIQUE("session_id","link_id","sequence"),
	CONSTRAINT "messages_text_length" CHECK (length("messages"."text") BETWEEN 1 AND 500)
);
--> statement-breakpoint
CREATE TABLE "presence_entries" (
	"connection_id" uuid PRIMARY KEY NOT NULL,
	"session_id" uuid NOT NULL,
	"link_id" uuid NOT NULL,
	"sensor_status" jsonb,
	"created_at" timestamp with time zone NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "videos" (
	"player_id" uuid NOT NULL,
	"video_id" uuid NOT NULL,
	"session_id" uuid,
	"link_id" uuid,
	"started_at" timestamp with time zone NOT NULL,
	"duration_ms" integer NOT NULL,
	"fps" double precision NOT NULL,
	"byte_count" bigint NOT NULL,
	"upload_id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"upload_expires_at" timestamp with time zone,
	"url_issued_at" timestamp with time zone,
	"url_expires_at" timestamp with time zone,
	CONSTRAINT "videos_player_id_video_id_pk" PRIMARY KEY("player_id","video_id"),
	CONSTRAINT "videos_upload_id_unique" UNIQUE("upload_id")
);
--> statement-breakpoint
CREATE TABLE "rate_limit_counters" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "session_totals" (
	"session_id" uuid PRIMARY KEY NOT NULL,
	"shot_count" integer NOT NULL,
	"sums" json NOT NULL,
	"regions" json NOT NULL,
	"region_sums" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "schedule_items" (
	"id" uuid PRIMARY KEY NOT NULL,
	"player_id" uuid NOT NULL,
	"coach_id" uuid,
	"series_id" uuid NOT NULL,
	"week_index" smallint NOT NULL,
	"date" date NOT NULL,
	"drill" text NOT NULL,
	"target_shots" integer NOT NULL,
	"focus_parameter" "swing_parameter" NOT NULL,
	"notes" text NOT NULL,
	"done" boolean NOT NULL,
	CONSTRAINT "schedule_items_target_shots_positive" CHECK ("schedule_items"."target_shots" > 0)
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"player_id" uuid NOT NULL,
	"sensor_id" text NOT NULL,
	"name" text NOT NULL,
	"field_setup_id" smallint NOT NULL,
	"scoring_on" boolean NOT NULL,
	"video_on" boolean NOT NULL,
	"shared_live" boolean NOT NULL,
	"chase" jsonb,
	"drill" jsonb,
	"state" "session_state" NOT NULL,
	"started_at" timestamp with time zone NOT NULL,
	"ended_at" timestamp with time zone,
	"local_date" date NOT NULL,
	"batting_hand" "batting_hand" NOT NULL,
	"calibration" jsonb NOT NULL,
	"summary" jsonb NOT NULL,
	CONSTRAINT "sessions_field_setup_range" CHECK ("sessions"."field_setup_id" BETWEEN 1 AND 7),
	CONSTRAINT "sessions_ended_has_time" CHECK (("sessions"."state" = 'ended') = ("sessions"."ended_at" IS NOT NULL))
);
--> statement-breakpoint
CREATE TABLE "shot_motions" (
	"shot_id" uuid PRIMARY KEY NOT NULL,
	"path" json NOT NULL,
	"events" jsonb NOT NULL,
	"raw_message" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "shots" (
	"id" uuid PRIMARY KEY NOT NULL,
	"session_id" uuid NOT NULL,
	"seq" integer NOT NULL,
	"timestamp" timestamp with time zone NOT NULL,
	"params" jsonb NOT NULL,
	"direction" smallint NOT NULL,
	"runs" smallint NOT NULL,
	"is_out" boolean NOT NULL,
	"has_contact" boolean NOT NULL,
	"impact_time_ms" double precision NOT NULL,
	"video_id" uuid,
	"video_offset_ms" integer,
	CONSTRAINT "shots_seq_range" CHECK ("shots"."seq" BETWEEN 0 AND 65535),
	CONSTRAINT "shots_direction_range" CHECK ("shots"."direction" BETWEEN 0 AND 359),
	CONSTRAINT "shots_run_values" CHECK ("shots"."runs" IN (0, 1, 2, 4, 6))
);
--> statement-breakpoint
CREATE TABLE "change_log" (
	"player_id" uuid NOT NULL,
	"table_name" text NOT NULL,
	"row_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"priority" bigint NOT NULL,
	"is_deleted" boolean NOT NULL,
	"client_id" uuid,
	CONSTRAINT "change_log_row_id_player_id_table_name_pk" PRIMARY KEY("row_id","player_id","table_name")
);
--> statement-breakpoint
CREATE TABLE "player_versions" (
	"player_id" uuid PRIMARY KEY NOT NULL,
	"version" bigint NOT NULL
);
--> statement-breakpoint
ALTER TABLE "coach_links" ADD CONSTRAINT "coach_links_coach_id_users_id_fk" FOREIGN KEY ("coach_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "coach_links" ADD CONSTRAINT "coach_links_player_id_users_id_fk" FOREIGN KEY ("player_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sign_ins" ADD CONSTRAINT "sign_ins_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "token_pairs" ADD CONSTRAINT "token_pairs_sign_in_id_sign_ins_id_fk" FOREIGN KEY ("sign_in_id") REFERENCES "public"."sign_ins"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "goals" ADD CONSTRAINT "goals_player_id_users_id_fk" FOREIGN KEY ("player_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "goals" ADD CONSTRAINT "goals_coach_id_users_id_fk" FOREIGN KEY ("coach_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "player_time_zones" ADD CONSTRAINT "player_time_zones_player_id_users_id_fk" FOREIGN KEY ("player_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_link_id_coach_links_id_fk" FOREIGN KEY ("link_id") REFERENCES "public"."coach_links"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_sender_id_users_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "presence_entries" ADD CONSTRAINT "presence_entries_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "presence_entries" ADD CONSTRAINT "presence_entries_link_id_coach_links_id_fk" FOREIGN KEY ("link_id") REFERENCES "public"."coach_links"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "videos" ADD CONSTRAINT "videos_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "videos" ADD CONSTRAINT "videos_link_id_coach_links_id_fk" FOREIGN KEY ("link_id") REFERENCES "public"."coach_links"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "session_totals" ADD CONSTRAINT "session_totals_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "schedule_items" ADD CONSTRAINT "schedule_items_player_id_users_id_fk" FOREIGN KEY ("player_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "schedule_items" ADD CONSTRAINT "schedule_items_coach_id_users_id_fk" FOREIGN KEY ("coach_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_player_id_users_id_fk" FOREIGN KEY ("player_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shot_motions" ADD CONSTRAINT "shot_motions_shot_id_shots_id_fk" FOREIGN KEY ("shot_id") REFERENCES "public"."shots"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shots" ADD CONSTRAINT "shots_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "change_log" ADD CONSTRAINT "change_log_player_id_users_id_fk" FOREIGN KEY ("player_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "player_versions" ADD CONSTRAINT "player_versions_player_id_users_id_fk" FOREIGN KEY ("player_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "coach_links_coach_id_state_index" ON "coach_links" USING btree ("coach_id","state");--> statement-breakpoint
CREATE INDEX "coach_links_player_id_index" ON "coach_links" USING btree ("player_id");--> statement-breakpoint
CREATE UNIQUE INDEX "coach_links_one_active_per_player" ON "coach_links" USING btree ("player_id") WHERE "coach_links"."state" = 'active';--> statement-breakpoint
CREATE INDEX "sign_ins_user_id_index" ON "sign_ins" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "token_pairs_sign_in_id_index" ON "token_pairs" USING btree ("sign_in_id");--> statement-breakpoint
CREATE UNIQUE INDEX "goals_player_id_coach_id_assignment_id_index" ON "goals" USING btree ("player_id","coach_id","assignment_id");--> statement-breakpoint
CREATE INDEX "goals_coach_id_index" ON "goals" USING btree ("coach_id");--> statement-breakpoint
CREATE INDEX "messages_link_id_index" ON "messages" USING btree ("link_id");--> statement-breakpoint
CREATE INDEX "messages_sender_id_index" ON "messages" USING btree ("sender_id");--> statement-breakpoint
CREATE INDEX "presence_entries_session_id_index" ON "presence_entries" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "presence_entries_link_id_index" ON "presence_entries" USING btree ("link_id");--> statement-breakpoint
CREATE INDEX "videos_session_id_index" ON "videos" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "videos_link_id_index" ON "videos" USING btree ("link_id");--> statement-breakpoint
CREATE INDEX "schedule_items_player_id_date_index" ON "schedule_items" USING btree ("player_id","date");--> statement-breakpoint
CREATE INDEX "schedule_items_series_id_player_id_week_index_index" ON "schedule_items" USING btree ("series_id","player_id","week_index");--> statement-breakpoint
CREATE INDEX "schedule_items_coach_id_date_index" ON "schedule_items" USING btree ("coach_id","date");--> statement-breakpoint
CREATE INDEX "sessions_player_id_started_at_id_index" ON "sessions" USING btree ("player_id","started_at","id");--> statement-breakpoint
CREATE INDEX "sessions_player_id_local_date_index" ON "sessions" USING btree ("player_id","local_date");--> statement-breakpoint
CREATE INDEX "shots_session_id_timestamp_seq_index" ON "shots" USING btree ("session_id","timestamp","seq");--> statement-breakpoint
CREATE INDEX "change_log_player_id_version_index" ON "change_log" USING btree ("player_id","version");--> statement-breakpoint
CREATE INDEX "change_log_player_id_priority_row_id_index" ON "change_log" USING btree ("player_id","priority","row_id");