CREATE TABLE "erasures" (
	"user_id" uuid PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"email_confirmed" boolean DEFAULT false NOT NULL,
	"password_hash" text,
	"display_name" text NOT NULL,
	"home_course_id" uuid,
	"gender" text,
	"units" text DEFAULT 'yards' NOT NULL,
	"handedness" text DEFAULT 'right' NOT NULL,
	"bag" jsonb,
	"club_advice" boolean DEFAULT true NOT NULL,
	"is_pro" boolean DEFAULT false NOT NULL,
	"pro_expires_at" timestamp with time zone,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "mailed_codes" (
	"email_hash" text NOT NULL,
	"purpose" text NOT NULL,
	"code_hash" text NOT NULL,
	"tries" smallint NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "mailed_codes_email_hash_purpose_pk" PRIMARY KEY("email_hash","purpose")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"token_hash" text NOT NULL,
	"user_id" uuid NOT NULL,
	"scope" text NOT NULL,
	"device_name" text NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"last_seen_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "sessions_tokenHash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "message_reports" (
	"message_id" uuid NOT NULL,
	"reason" text NOT NULL,
	"reporter_id" uuid NOT NULL,
	"reported_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "message_reports_message_id_reporter_id_pk" PRIMARY KEY("message_id","reporter_id")
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY NOT NULL,
	"thread_id" uuid NOT NULL,
	"seq" integer NOT NULL,
	"sender_id" uuid NOT NULL,
	"text" text NOT NULL,
	"sent_at" timestamp with time zone DEFAULT now() NOT NULL,
	"round_id" uuid,
	"scorecard" jsonb
);
--> statement-breakpoint
CREATE TABLE "thread_members" (
	"thread_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"joined_seq" integer NOT NULL,
	"read_seq" integer NOT NULL,
	CONSTRAINT "thread_members_thread_id_user_id_pk" PRIMARY KEY("thread_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "threads" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name" text,
	"first_id" uuid,
	"second_id" uuid,
	"last_seq" integer DEFAULT 0 NOT NULL,
	"active_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "corrections" (
	"id" uuid PRIMARY KEY NOT NULL,
	"course_id" uuid NOT NULL,
	"user_id" uuid,
	"change" jsonb NOT NULL,
	"is_picked" boolean DEFAULT false NOT NULL,
	"status" text DEFAULT 'waiting' NOT NULL,
	"changed_at" timestamp with time zone DEFAULT clock_timestamp() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "course_sources" (
	"course_id" uuid PRIMARY KEY NOT NULL,
	"listings" json NOT NULL,
	"layout" json,
	"card" json
);
--> statement-breakpoint
CREATE TABLE "course_words" (
	"word" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "courses" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"city" text,
	"region" text,
	"country" text,
	"time_zone" text,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"holes" smallint,
	"has_gps" boolean DEFAULT false NOT NULL,
	"has_ratings" boolean DEFAULT false NOT NULL,
	"standing" text NOT NULL,
	"added_by" uuid,
	"terms" "tsvector" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "friendships" (
	"a" uuid NOT NULL,
	"b" uuid NOT NULL,
	"status" text NOT NULL,
	CONSTRAINT "friendships_a_b_pk" PRIMARY KEY("a","b")
);
--> statement-breakpoint
CREATE TABLE "paid_debts" (
	"round_id" uuid NOT NULL,
	"first_id" uuid NOT NULL,
	"second_id" uuid NOT NULL,
	"cents_to_first" bigint NOT NULL,
	"marked_by" uuid,
	CONSTRAINT "paid_debts_round_id_first_id_second_id_pk" PRIMARY KEY("round_id","first_id","second_id")
);
--> statement-breakpoint
CREATE TABLE "settlements" (
	"round_id" uuid PRIMARY KEY NOT NULL,
	"revision" integer NOT NULL,
	"currency" text NOT NULL,
	"payments" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "green_maps" (
	"course_id" uuid NOT NULL,
	"hole" smallint NOT NULL,
	"surface" jsonb NOT NULL,
	CONSTRAINT "green_maps_course_id_hole_pk" PRIMARY KEY("course_id","hole")
);
--> statement-breakpoint
CREATE TABLE "round_links" (
	"round_id" uuid PRIMARY KEY NOT NULL,
	"invite_code" text,
	"invite_expires_at" timestamp with time zone,
	"view_token" text,
	CONSTRAINT "round_links_inviteCode_unique" UNIQUE("invite_code"),
	CONSTRAINT "round_links_viewToken_unique" UNIQUE("view_token")
);
--> statement-breakpoint
CREATE TABLE "score_changes" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "score_changes_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"editor_id" uuid,
	"round_id" uuid NOT NULL,
	"change" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "handicap_links" (
	"user_id" uuid NOT NULL,
	"system" text NOT NULL,
	"member_id" text NOT NULL,
	"status" text NOT NULL,
	"requested_at" timestamp with time zone NOT NULL,
	"index" smallint,
	"last_sync_at" timestamp with time zone,
	"problem" text,
	"approval_url" text,
	"secret" text,
	"busy_until" timestamp with time zone,
	CONSTRAINT "handicap_links_user_id_pk" PRIMARY KEY("user_id")
);
--> statement-breakpoint
CREATE TABLE "official_posts" (
	"user_id" uuid NOT NULL,
	"round_id" uuid NOT NULL,
	"marker" jsonb,
	"failures" integer DEFAULT 0 NOT NULL,
	"sent" jsonb,
	"official_score_id" text,
	CONSTRAINT "official_posts_user_id_round_id_pk" PRIMARY KEY("user_id","round_id")
);
--> statement-breakpoint
CREATE TABLE "official_tees" (
	"user_id" uuid NOT NULL,
	"system" text NOT NULL,
	"course" text NOT NULL,
	"tee" text NOT NULL,
	"official_course_id" text NOT NULL,
	"official_tee_id" text NOT NULL,
	CONSTRAINT "official_tees_user_id_system_course_tee_pk" PRIMARY KEY("user_id","system","course","tee")
);
--> statement-breakpoint
CREATE TABLE "cards" (
	"round_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"position" smallint NOT NULL,
	"user_id" uuid,
	"name" text NOT NULL,
	"tee_id" uuid,
	"tee" jsonb NOT NULL,
	"handicap_index" smallint,
	"course_handicap" double precision,
	"is_scorer" boolean NOT NULL,
	"accepted" boolean NOT NULL,
	"status" text NOT NULL,
	"completed_at" timestamp with time zone,
	"total_only" smallint,
	"note" text NOT NULL,
	"official" jsonb,
	"shots" jsonb NOT NULL,
	CONSTRAINT "cards_round_id_id_pk" PRIMARY KEY("round_id","id")
);
--> statement-breakpoint
CREATE TABLE "deleted_rounds" (
	"id" uuid PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "hole_scores" (
	"round_id" uuid NOT NULL,
	"player_id" uuid NOT NULL,
	"hole" smallint NOT NULL,
	"strokes" smallint,
	"picked_up" boolean NOT NULL,
	"putts" smallint,
	"fairway" text,
	"penalties" smallint,
	"sand" smallint,
	"stamps" jsonb NOT NULL,
	"held" jsonb DEFAULT '[]'::jsonb NOT NULL,
	CONSTRAINT "hole_scores_round_id_player_id_hole_pk" PRIMARY KEY("round_id","player_id","hole")
);
--> statement-breakpoint
CREATE TABLE "rounds" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid,
	"course_id" uuid,
	"course_name" text NOT NULL,
	"date" date NOT NULL,
	"started_at" timestamp with time zone NOT NULL,
	"finished_at" timestamp with time zone,
	"source" text NOT NULL,
	"holes" jsonb NOT NULL,
	"ground_holes" jsonb NOT NULL,
	"revision" integer NOT NULL,
	"games" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "refunded_orders" (
	"order_id" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "subscriptions" (
	"store" text NOT NULL,
	"provider_ref" text NOT NULL,
	"user_id" uuid NOT NULL,
	"status" text NOT NULL,
	"renews_at" timestamp with time zone,
	"is_replaced" boolean NOT NULL,
	"checked_at" timestamp with time zone NOT NULL,
	CONSTRAINT "subscriptions_store_provider_ref_pk" PRIMARY KEY("store","provider_ref")
);
--> statement-breakpoint
ALTER TABLE "erasures" ADD CONSTRAINT "erasures_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "message_reports" ADD CONSTRAINT "message_reports_message_id_messages_id_fk" FOREIGN KEY ("message_id") REFERENCES "public"."messages"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "message_reports" ADD CONSTRAINT "message_reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_thread_id_threads_id_fk" FOREIGN KEY ("thread_id") REFERENCES "public"."threads"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_sender_id_users_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_round_id_rounds_id_fk" FOREIGN KEY ("round_id") REFERENCES "public"."rounds"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "thread_members" ADD CONSTRAINT "thread_members_thread_id_threads_id_fk" FOREIGN KEY ("thread_id") REFERENCES "public"."threads"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "thread_members" ADD CONSTRAINT "thread_members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "threads" ADD CONSTRAINT "threads_first_id_users_id_fk" FOREIGN KEY ("first_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "threads" ADD CONSTRAINT "threads_second_id_users_id_fk" FOREIGN KEY ("second_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "corrections" ADD CONSTRAINT "corrections_course_id_courses_id_fk" FOREIGN KEY ("course_id") REFERENCES "public"."courses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "corrections" ADD CONSTRAINT "corrections_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "course_sources" ADD CONSTRAINT "course_sources_course_id_courses_id_fk" FOREIGN KEY ("course_id") REFERENCES "public"."courses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "courses" ADD CONSTRAINT "courses_added_by_users_id_fk" FOREIGN KEY ("added_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "friendships" ADD CONSTRAINT "friendships_a_users_id_fk" FOREIGN KEY ("a") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "friendships" ADD CONSTRAINT "friendships_b_users_id_fk" FOREIGN KEY ("b") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "paid_debts" ADD CONSTRAINT "paid_debts_marked_by_users_id_fk" FOREIGN KEY ("marked_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "paid_debts" ADD CONSTRAINT "paid_debts_round_id_first_id_cards_round_id_id_fk" FOREIGN KEY ("round_id","first_id") REFERENCES "public"."cards"("round_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "paid_debts" ADD CONSTRAINT "paid_debts_round_id_second_id_cards_round_id_id_fk" FOREIGN KEY ("round_id","second_id") REFERENCES "public"."cards"("round_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "settlements" ADD CONSTRAINT "settlements_round_id_rounds_id_fk" FOREIGN KEY ("round_id") REFERENCES "public"."rounds"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "green_maps" ADD CONSTRAINT "green_maps_course_id_courses_id_fk" FOREIGN KEY ("course_id") REFERENCES "public"."courses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "round_links" ADD CONSTRAINT "round_links_round_id_rounds_id_fk" FOREIGN KEY ("round_id") REFERENCES "public"."rounds"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "score_changes" ADD CONSTRAINT "score_changes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "score_changes" ADD CONSTRAINT "score_changes_editor_id_users_id_fk" FOREIGN KEY ("editor_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "score_changes" ADD CONSTRAINT "score_changes_round_id_rounds_id_fk" FOREIGN KEY ("round_id") REFERENCES "public"."rounds"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "handicap_links" ADD CONSTRAINT "handicap_links_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "official_posts" ADD CONSTRAINT "official_posts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "official_posts" ADD CONSTRAINT "official_posts_round_id_rounds_id_fk" FOREIGN KEY ("round_id") REFERENCES "public"."rounds"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "official_tees" ADD CONSTRAINT "official_tees_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cards" ADD CONSTRAINT "cards_round_id_rounds_id_fk" FOREIGN KEY ("round_id") REFERENCES "public"."rounds"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cards" ADD CONSTRAINT "cards_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hole_scores" ADD CONSTRAINT "hole_scores_round_id_player_id_cards_round_id_id_fk" FOREIGN KEY ("round_id","player_id") REFERENCES "public"."cards"("round_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rounds" ADD CONSTRAINT "rounds_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD CONSTRAINT "subscriptions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "users_name_search" ON "users" USING gin (regexp_replace(normalize("display_name", NFD), '[\u0300-\u036f]', '', 'g') gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "message_reports_reporter_id_index" ON "message_reports" USING btree ("reporter_id");--> statement-breakpoint
CREATE UNIQUE INDEX "messages_thread_id_seq_index" ON "messages" USING btree ("thread_id","seq");--> statement-breakpoint
CREATE INDEX "messages_sender_id_index" ON "messages" USING btree ("sender_id");--> statement-breakpoint
CREATE INDEX "messages_round_id_index" ON "messages" USING btree ("round_id");--> statement-breakpoint
CREATE INDEX "thread_members_user_id_index" ON "thread_members" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "threads_first_id_second_id_index" ON "threads" USING btree ("first_id","second_id");--> statement-breakpoint
CREATE INDEX "threads_second_id_index" ON "threads" USING btree ("second_id");--> statement-breakpoint
CREATE INDEX "corrections_course_id_index" ON "corrections" USING btree ("course_id");--> statement-breakpoint
CREATE INDEX "corrections_user_id_index" ON "corrections" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "course_words_by_trigram" ON "course_words" USING gin ("word" gin_trgm_ops) WITH (fastupdate=false);--> statement-breakpoint
CREATE INDEX "courses_by_term" ON "courses" USING gin ("terms") WITH (fastupdate=false);--> statement-breakpoint
CREATE INDEX "courses_by_position" ON "courses" USING gist (cube(array[cos(radians("lat")) * cos(radians("lng")), cos(radians("lat")) * sin(radians("lng")), sin(radians("lat"))]));--> statement-breakpoint
CREATE INDEX "courses_added_by_index" ON "courses" USING btree ("added_by");--> statement-breakpoint
CREATE INDEX "friendships_b_index" ON "friendships" USING btree ("b");--> statement-breakpoint
CREATE INDEX "paid_debts_marked_by_index" ON "paid_debts" USING btree ("marked_by");--> statement-breakpoint
CREATE INDEX "score_changes_user_id_index" ON "score_changes" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "score_changes_editor_id_index" ON "score_changes" USING btree ("editor_id");--> statement-breakpoint
CREATE INDEX "score_changes_round_id_index" ON "score_changes" USING btree ("round_id");--> statement-breakpoint
CREATE UNIQUE INDEX "handicap_links_member" ON "handicap_links" USING btree ("system","member_id") WHERE status = 'linked' or (status = 'pending' and approval_url is null);--> statement-breakpoint
CREATE INDEX "official_posts_round_id_index" ON "official_posts" USING btree ("round_id");--> statement-breakpoint
CREATE UNIQUE INDEX "cards_user_id_round_id_index" ON "cards" USING btree ("user_id","round_id");--> statement-breakpoint
CREATE INDEX "rounds_owner_id_index" ON "rounds" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "rounds_course_id_index" ON "rounds" USING btree ("course_id");--> statement-breakpoint
CREATE INDEX "subscriptions_user_id_index" ON "subscriptions" USING btree ("user_id");