CREATE TYPE "public"."member_level" AS ENUM('beginner', 'intermediate', 'advanced');--> statement-breakpoint
CREATE TYPE "public"."teacher_status" AS ENUM('none', 'pending', 'verified');--> statement-breakpoint
CREATE TYPE "public"."identity_provider" AS ENUM('apple', 'google');--> statement-breakpoint
CREATE TYPE "public"."benefit" AS ENUM('waking-energised', 'calm', 'strength', 'focus', 'sleep', 'flexibility', 'mobility', 'longevity');--> statement-breakpoint
CREATE TYPE "public"."ceu_category" AS ENUM('techniques', 'anatomy', 'humanities', 'professional');--> statement-breakpoint
CREATE TYPE "public"."content_level" AS ENUM('beginner', 'intermediate', 'advanced', 'all');--> statement-breakpoint
CREATE TYPE "public"."content_type" AS ENUM('practice', 'meditation', 'pranayama', 'article', 'course', 'challenge', 'sound-bath', 'mantra', 'docuseries', 'lifestyle');--> statement-breakpoint
CREATE TYPE "public"."language" AS ENUM('en', 'es');--> statement-breakpoint
CREATE TYPE "public"."recording_kind" AS ENUM('video', 'audio');--> statement-breakpoint
CREATE TYPE "public"."term_kind" AS ENUM('pose', 'breath', 'style', 'family', 'area', 'prop', 'subject');--> statement-breakpoint
CREATE TYPE "public"."period_state" AS ENUM('trial', 'active', 'ended', 'refunded');--> statement-breakpoint
CREATE TYPE "public"."plan" AS ENUM('monthly', 'annual');--> statement-breakpoint
CREATE TYPE "public"."goal_metric" AS ENUM('sessions', 'minutes');--> statement-breakpoint
CREATE TYPE "public"."week_start" AS ENUM('mon', 'sun');--> statement-breakpoint
CREATE TYPE "public"."media_kind" AS ENUM('video', 'audio', 'image', 'captions');--> statement-breakpoint
CREATE TYPE "public"."ceu_source" AS ENUM('course', 'training');--> statement-breakpoint
CREATE TYPE "public"."request_status" AS ENUM('pending', 'verified', 'declined', 'revoked');--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"auth_id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"phone" text,
	"display_name" text DEFAULT '' NOT NULL,
	"language" "language" DEFAULT 'en' NOT NULL,
	"interests" "benefit"[] DEFAULT '{}' NOT NULL,
	"level" "member_level" DEFAULT 'beginner' NOT NULL,
	"avoided" text[] DEFAULT '{}' NOT NULL,
	"hide_avoided" boolean DEFAULT false NOT NULL,
	"onboarded" boolean DEFAULT false NOT NULL,
	"teacher_status" "teacher_status" DEFAULT 'none' NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_authId_unique" UNIQUE("auth_id"),
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "codes" (
	"challenge_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"tries" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "identities" (
	"provider" "identity_provider" NOT NULL,
	"subject" text NOT NULL,
	"user_id" uuid NOT NULL,
	"sealed_token" text,
	CONSTRAINT "identities_provider_subject_pk" PRIMARY KEY("provider","subject")
);
--> statement-breakpoint
CREATE TABLE "limits" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "nonces" (
	"nonce" text PRIMARY KEY NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_ins" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"seed_hash" text NOT NULL,
	"generation" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sign_ins_seedHash_unique" UNIQUE("seed_hash")
);
--> statement-breakpoint
CREATE TABLE "bodies" (
	"content_id" text NOT NULL,
	"language" "language" NOT NULL,
	"html" text NOT NULL,
	"reading_sec" integer NOT NULL,
	CONSTRAINT "bodies_content_id_language_pk" PRIMARY KEY("content_id","language")
);
--> statement-breakpoint
CREATE TABLE "captions" (
	"content_id" text NOT NULL,
	"language" "language" NOT NULL,
	"media_key" text NOT NULL,
	CONSTRAINT "captions_content_id_language_pk" PRIMARY KEY("content_id","language")
);
--> statement-breakpoint
CREATE TABLE "catalog_revision" (
	"id" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"revision" integer NOT NULL,
	CONSTRAINT "catalog_revision_one_row" CHECK ("catalog_revision"."id")
);
--> statement-breakpoint
CREATE TABLE "content_items" (
	"id" text PRIMARY KEY NOT NULL,
	"type" "content_type" NOT NULL,
	"title_en" text NOT NULL,
	"title_es" text,
	"description_en" text DEFAULT '' NOT NULL,
	"description_es" text,
	"teacher_id" text,
	"level" "content_level" DEFAULT 'all' NOT NULL,
	"benefits" "benefit"[] DEFAULT '{}' NOT NULL,
	"poster_key" text NOT NULL,
	"is_free" boolean DEFAULT false NOT NULL,
	"ceu_hours" numeric(6, 2) DEFAULT 0 NOT NULL,
	"ceu_category" "ceu_category" DEFAULT 'techniques' NOT NULL,
	"certificate_enabled" boolean DEFAULT false NOT NULL,
	"published_at" timestamp (3) with time zone NOT NULL,
	"withdrawn_at" timestamp (3) with time zone,
	"revision" integer NOT NULL,
	CONSTRAINT "content_items_ceu_hours" CHECK ("content_items"."ceu_hours" >= 0)
);
--> statement-breakpoint
CREATE TABLE "content_terms" (
	"content_id" text NOT NULL,
	"term_id" text NOT NULL,
	"position" integer NOT NULL,
	CONSTRAINT "content_terms_content_id_term_id_pk" PRIMARY KEY("content_id","term_id")
);
--> statement-breakpoint
CREATE TABLE "course_lessons" (
	"course_id" text NOT NULL,
	"lesson_id" text NOT NULL,
	"position" integer NOT NULL,
	CONSTRAINT "course_lessons_course_id_lesson_id_pk" PRIMARY KEY("course_id","lesson_id")
);
--> statement-breakpoint
CREATE TABLE "pose_cues" (
	"content_id" text NOT NULL,
	"language" "language" NOT NULL,
	"start_sec" integer NOT NULL,
	"pose_id" text NOT NULL,
	CONSTRAINT "pose_cues_content_id_language_start_sec_pk" PRIMARY KEY("content_id","language","start_sec")
);
--> statement-breakpoint
CREATE TABLE "pose_families" (
	"pose_id" text NOT NULL,
	"family_id" text NOT NULL,
	CONSTRAINT "pose_families_pose_id_family_id_pk" PRIMARY KEY("pose_id","family_id")
);
--> statement-breakpoint
CREATE TABLE "recordings" (
	"content_id" text NOT NULL,
	"language" "language" NOT NULL,
	"kind" "recording_kind" NOT NULL,
	"media_key" text NOT NULL,
	"duration_sec" integer NOT NULL,
	CONSTRAINT "recordings_content_id_language_pk" PRIMARY KEY("content_id","language"),
	CONSTRAINT "recordings_duration" CHECK ("recordings"."duration_sec" > 0)
);
--> statement-breakpoint
CREATE TABLE "teachers" (
	"id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"bio_en" text DEFAULT '' NOT NULL,
	"bio_es" text,
	"photo_key" text
);
--> statement-breakpoint
CREATE TABLE "terms" (
	"id" text PRIMARY KEY NOT NULL,
	"kind" "term_kind" NOT NULL,
	"name_en" text NOT NULL,
	"name_es" text,
	"sanskrit" text,
	"aliases" text[] DEFAULT '{}' NOT NULL,
	"exclusive" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "certificates" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"course_id" text NOT NULL,
	"serial" text NOT NULL,
	"name" text NOT NULL,
	"title_en" text NOT NULL,
	"title_es" text,
	"teacher_name" text,
	"ceu_hours" numeric(6, 2) NOT NULL,
	"issued_at" timestamp (3) with time zone NOT NULL,
	"completed_on" date NOT NULL,
	CONSTRAINT "certificates_serial_unique" UNIQUE("serial"),
	CONSTRAINT "certificates_userId_courseId_unique" UNIQUE("user_id","course_id")
);
--> statement-breakpoint
CREATE TABLE "deliveries" (
	"user_id" uuid NOT NULL,
	"content_id" text NOT NULL,
	CONSTRAINT "deliveries_user_id_content_id_pk" PRIMARY KEY("user_id","content_id")
);
--> statement-breakpoint
CREATE TABLE "enrollments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"course_id" text NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"time_zone" text DEFAULT 'UTC' NOT NULL,
	"completed_at" timestamp (3) with time zone,
	"completed_on" date,
	"ceu_hours" numeric(6, 2),
	CONSTRAINT "enrollments_userId_courseId_unique" UNIQUE("user_id","course_id")
);
--> statement-breakpoint
CREATE TABLE "playlist_items" (
	"playlist_id" uuid NOT NULL,
	"content_id" text NOT NULL,
	"position" integer NOT NULL,
	CONSTRAINT "playlist_items_playlist_id_content_id_pk" PRIMARY KEY("playlist_id","content_id"),
	CONSTRAINT "playlist_items_playlistId_position_unique" UNIQUE("playlist_id","position"),
	CONSTRAINT "playlist_items_position" CHECK ("playlist_items"."position" between 0 and 49)
);
--> statement-breakpoint
CREATE TABLE "playlists" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"name" text NOT NULL,
	"theme" text DEFAULT '' NOT NULL,
	"pose_tags" text[] DEFAULT '{}' NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "playlists_name_length" CHECK (char_length("playlists"."name") between 1 and 60)
);
--> statement-breakpoint
CREATE TABLE "subscriptions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"store" text NOT NULL,
	"purchase_id" text NOT NULL,
	"user_id" uuid,
	"replaces" text,
	"period_id" text NOT NULL,
	"plan" "plan" NOT NULL,
	"state" "period_state" NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	"period_as_of" timestamp (3) with time zone NOT NULL,
	"voided_period_id" text,
	"will_renew" boolean DEFAULT true NOT NULL,
	"grace_ends_at" timestamp (3) with time zone,
	"renewal_as_of" timestamp (3) with time zone,
	CONSTRAINT "subscriptions_purchase" UNIQUE("store","purchase_id")
);
--> statement-breakpoint
CREATE TABLE "playback_progress" (
	"user_id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"content_id" text NOT NULL,
	"position_sec" integer NOT NULL,
	"percent" double precision NOT NULL,
	"completed_at" timestamp (3) with time zone,
	CONSTRAINT "playback_progress_user_id_content_id_pk" PRIMARY KEY("user_id","content_id"),
	CONSTRAINT "playback_progress_percent" CHECK ("playback_progress"."percent" between 0 and 100)
);
--> statement-breakpoint
CREATE TABLE "practice_revisions" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"revision" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "practice_sessions" (
	"user_id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"id" text NOT NULL,
	"content_id" text NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"time_zone" text NOT NULL,
	"local_date" date NOT NULL,
	"seconds_played" integer NOT NULL,
	"minutes" numeric(5, 1) NOT NULL,
	"benefits" "benefit"[] NOT NULL,
	"deleted" boolean NOT NULL,
	CONSTRAINT "practice_sessions_user_id_id_pk" PRIMARY KEY("user_id","id"),
	CONSTRAINT "practice_sessions_seconds" CHECK ("practice_sessions"."seconds_played" >= 0)
);
--> statement-breakpoint
CREATE TABLE "saved_items" (
	"user_id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"content_id" text NOT NULL,
	"saved" boolean NOT NULL,
	CONSTRAINT "saved_items_user_id_content_id_pk" PRIMARY KEY("user_id","content_id")
);
--> statement-breakpoint
CREATE TABLE "weekly_goals" (
	"user_id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"set_on" date NOT NULL,
	"metric" "goal_metric" NOT NULL,
	"target" integer NOT NULL,
	"week_starts_on" "week_start" NOT NULL,
	CONSTRAINT "weekly_goals_user_id_set_on_pk" PRIMARY KEY("user_id","set_on"),
	CONSTRAINT "weekly_goals_target" CHECK ("weekly_goals"."target" > 0)
);
--> statement-breakpoint
CREATE TABLE "editor_changes" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "editor_changes_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"at" timestamp (3) with time zone NOT NULL,
	"action" text NOT NULL,
	"subject" text NOT NULL,
	"fields" text[] DEFAULT '{}' NOT NULL,
	"user_id" uuid
);
--> statement-breakpoint
CREATE TABLE "stored_media" (
	"key" text PRIMARY KEY NOT NULL,
	"kind" "media_kind" NOT NULL,
	"duration_sec" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "ceu_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"source" "ceu_source" NOT NULL,
	"ref_id" text NOT NULL,
	"title_en" text NOT NULL,
	"title_es" text,
	"category" "ceu_category" NOT NULL,
	"hours" numeric(6, 2) NOT NULL,
	"earned_at" timestamp (3) with time zone NOT NULL,
	"earned_on" date NOT NULL,
	CONSTRAINT "ceu_entries_userId_source_refId_unique" UNIQUE("user_id","source","ref_id"),
	CONSTRAINT "ceu_entries_hours" CHECK ("ceu_entries"."hours" > 0)
);
--> statement-breakpoint
CREATE TABLE "teacher_requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"school" text NOT NULL,
	"registry_number" text NOT NULL,
	"status" "request_status" NOT NULL,
	"reason" text,
	"requested_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "teacher_requests_userId_unique" UNIQUE("user_id")
);
--> statement-breakpoint
CREATE TABLE "trainings" (
	"id" text PRIMARY KEY NOT NULL,
	"title_en" text NOT NULL,
	"title_es" text,
	"description_en" text NOT NULL,
	"description_es" text,
	"place" text NOT NULL,
	"starts_on" date,
	"ceu_hours" numeric(6, 2) NOT NULL,
	"ceu_category" "ceu_category" NOT NULL,
	"price_full" numeric(12, 2) NOT NULL,
	"price_teacher" numeric(12, 2) NOT NULL,
	"currency" text NOT NULL,
	"checkout_url" text NOT NULL,
	"buy_hidden_on" text[] NOT NULL,
	"withdrawn" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notice_items" (
	"notice_id" text NOT NULL,
	"content_id" text NOT NULL,
	"position" integer NOT NULL,
	CONSTRAINT "notice_items_notice_id_content_id_pk" PRIMARY KEY("notice_id","content_id")
);
--> statement-breakpoint
CREATE TABLE "notice_teachers" (
	"notice_id" text NOT NULL,
	"teacher_id" text NOT NULL,
	"position" integer NOT NULL,
	CONSTRAINT "notice_teachers_notice_id_teacher_id_pk" PRIMARY KEY("notice_id","teacher_id")
);
--> statement-breakpoint
CREATE TABLE "notices" (
	"id" text PRIMARY KEY NOT NULL,
	"title_en" text NOT NULL,
	"title_es" text,
	"body_en" text DEFAULT '' NOT NULL,
	"body_es" text,
	"published_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "identities" ADD CONSTRAINT "identities_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sign_ins" ADD CONSTRAINT "sign_ins_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bodies" ADD CONSTRAINT "bodies_content_id_content_items_id_fk" FOREIGN KEY ("content_id") REFERENCES "public"."content_items"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "captions" ADD CONSTRAINT "captions_content_id_content_items_id_fk" FOREIGN KEY ("content_id") REFERENCES "public"."content_items"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "content_items" ADD CONSTRAINT "content_items_teacher_id_teachers_id_fk" FOREIGN KEY ("teacher_id") REFERENCES "public"."teachers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "content_terms" ADD CONSTRAINT "content_terms_content_id_content_items_id_fk" FOREIGN KEY ("content_id") REFERENCES "public"."content_items"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "content_terms" ADD CONSTRAINT "content_terms_term_id_terms_id_fk" FOREIGN KEY ("term_id") REFERENCES "public"."terms"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "course_lessons" ADD CONSTRAINT "course_lessons_course_id_content_items_id_fk" FOREIGN KEY ("course_id") REFERENCES "public"."content_items"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "course_lessons" ADD CONSTRAINT "course_lessons_lesson_id_content_items_id_fk" FOREIGN KEY ("lesson_id") REFERENCES "public"."content_items"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pose_cues" ADD CONSTRAINT "pose_cues_content_id_content_items_id_fk" FOREIGN KEY ("content_id") REFERENCES "public"."content_items"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pose_cues" ADD CONSTRAINT "pose_cues_pose_id_terms_id_fk" FOREIGN KEY ("pose_id") REFERENCES "public"."terms"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pose_families" ADD CONSTRAINT "pose_families_pose_id_terms_id_fk" FOREIGN KEY ("pose_id") REFERENCES "public"."terms"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pose_families" ADD CONSTRAINT "pose_families_family_id_terms_id_fk" FOREIGN KEY ("family_id") REFERENCES "public"."terms"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recordings" ADD CONSTRAINT "recordings_content_id_content_items_id_fk" FOREIGN KEY ("content_id") REFERENCES "public"."content_items"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "certificates" ADD CONSTRAINT "certificates_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "certificates" ADD CONSTRAINT "certificates_course_id_content_items_id_fk" FOREIGN KEY ("course_id") REFERENCES "public"."content_items"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deliveries" ADD CONSTRAINT "deliveries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deliveries" ADD CONSTRAINT "deliveries_content_id_content_items_id_fk" FOREIGN KEY ("content_id") REFERENCES "public"."content_items"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "enrollments" ADD CONSTRAINT "enrollments_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "enrollments" ADD CONSTRAINT "enrollments_course_id_content_items_id_fk" FOREIGN KEY ("course_id") REFERENCES "public"."content_items"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "playlist_items" ADD CONSTRAINT "playlist_items_playlist_id_playlists_id_fk" FOREIGN KEY ("playlist_id") REFERENCES "public"."playlists"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "playlist_items" ADD CONSTRAINT "playlist_items_content_id_content_items_id_fk" FOREIGN KEY ("content_id") REFERENCES "public"."content_items"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "playlists" ADD CONSTRAINT "playlists_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD CONSTRAINT "subscriptions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "playback_progress" ADD CONSTRAINT "playback_progress_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "playback_progress" ADD CONSTRAINT "playback_progress_content_id_content_items_id_fk" FOREIGN KEY ("content_id") REFERENCES "public"."content_items"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "practice_revisions" ADD CONSTRAINT "practice_revisions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "practice_sessions" ADD CONSTRAINT "practice_sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "practice_sessions" ADD CONSTRAINT "practice_sessions_content_id_content_items_id_fk" FOREIGN KEY ("content_id") REFERENCES "public"."content_items"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_items" ADD CONSTRAINT "saved_items_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_items" ADD CONSTRAINT "saved_items_content_id_content_items_id_fk" FOREIGN KEY ("content_id") REFERENCES "public"."content_items"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "weekly_goals" ADD CONSTRAINT "weekly_goals_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "editor_changes" ADD CONSTRAINT "editor_changes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ceu_entries" ADD CONSTRAINT "ceu_entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "teacher_requests" ADD CONSTRAINT "teacher_requests_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notice_items" ADD CONSTRAINT "notice_items_notice_id_notices_id_fk" FOREIGN KEY ("notice_id") REFERENCES "public"."notices"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notice_items" ADD CONSTRAINT "notice_items_content_id_content_items_id_fk" FOREIGN KEY ("content_id") REFERENCES "public"."content_items"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notice_teachers" ADD CONSTRAINT "notice_teachers_notice_id_notices_id_fk" FOREIGN KEY ("notice_id") REFERENCES "public"."notices"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notice_teachers" ADD CONSTRAINT "notice_teachers_teacher_id_teachers_id_fk" FOREIGN KEY ("teacher_id") REFERENCES "public"."teachers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "identities_user_id_index" ON "identities" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sign_ins_user_id_index" ON "sign_ins" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "content_items_revision_index" ON "content_items" USING btree ("revision");--> statement-breakpoint
CREATE INDEX "content_items_teacher_id_index" ON "content_items" USING btree ("teacher_id");--> statement-breakpoint
CREATE INDEX "content_terms_term_id_index" ON "content_terms" USING btree ("term_id");--> statement-breakpoint
CREATE INDEX "course_lessons_lesson_id_index" ON "course_lessons" USING btree ("lesson_id");--> statement-breakpoint
CREATE INDEX "pose_cues_pose_id_index" ON "pose_cues" USING btree ("pose_id");--> statement-breakpoint
CREATE INDEX "enrollments_course_id_index" ON "enrollments" USING btree ("course_id");--> statement-breakpoint
CREATE INDEX "playlists_user_id_index" ON "playlists" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "subscriptions_user_id_index" ON "subscriptions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "subscriptions_replaces_index" ON "subscriptions" USING btree ("replaces");--> statement-breakpoint
CREATE INDEX "subscriptions_period_id_index" ON "subscriptions" USING btree ("period_id");--> statement-breakpoint
CREATE INDEX "playback_progress_user_id_revision_index" ON "playback_progress" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "practice_sessions_user_id_revision_index" ON "practice_sessions" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "practice_sessions_user_id_local_date_index" ON "practice_sessions" USING btree ("user_id","local_date");--> statement-breakpoint
CREATE INDEX "saved_items_user_id_revision_index" ON "saved_items" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "editor_changes_user_id_index" ON "editor_changes" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "notices_published_at_index" ON "notices" USING btree ("published_at");