CREATE TABLE "code_events" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"address_hash" text NOT NULL,
	"kind" text NOT NULL,
	"at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "consents" (
	"user_id" uuid NOT NULL,
	"version" text NOT NULL,
	"accepted_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "consents_user_id_version_pk" PRIMARY KEY("user_id","version")
);
--> statement-breakpoint
CREATE TABLE "devices" (
	"user_id" uuid NOT NULL,
	"device_hash" text NOT NULL,
	CONSTRAINT "devices_user_id_device_hash_pk" PRIMARY KEY("user_id","device_hash")
);
--> statement-breakpoint
CREATE TABLE "email_codes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"address_hash" text NOT NULL,
	"recipient" text NOT NULL,
	"purpose" text NOT NULL,
	"user_id" uuid,
	"code_hash" text NOT NULL,
	"misses" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "former_addresses" (
	"address_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid,
	"period_start" date,
	"used" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "platform_identities" (
	"provider" text NOT NULL,
	"subject" text NOT NULL,
	"user_id" uuid NOT NULL,
	"sealed_grant" text,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "platform_identities_provider_subject_pk" PRIMARY KEY("provider","subject")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_nonces" (
	"nonce" text PRIMARY KEY NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"canonical_email" text NOT NULL,
	"student" boolean NOT NULL,
	"referral_code" text NOT NULL,
	"ever_answered" boolean DEFAULT false NOT NULL,
	"came_back" boolean DEFAULT false NOT NULL,
	"revision" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_canonicalEmail_unique" UNIQUE("canonical_email"),
	CONSTRAINT "users_referralCode_unique" UNIQUE("referral_code")
);
--> statement-breakpoint
CREATE TABLE "entitlements" (
	"store" text NOT NULL,
	"purchase_id" text NOT NULL,
	"user_id" uuid,
	"product_id" text NOT NULL,
	"active" boolean NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"sandbox" boolean DEFAULT false NOT NULL,
	"replaced" boolean DEFAULT false NOT NULL,
	"period_started_at" timestamp with time zone,
	"stated_at" timestamp with time zone,
	"next_check_at" timestamp with time zone,
	"left_period_start" date,
	"left_used" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "entitlements_store_purchase_id_pk" PRIMARY KEY("store","purchase_id")
);
--> statement-breakpoint
CREATE TABLE "provider_turns" (
	"provider" text PRIMARY KEY NOT NULL,
	"starts" timestamp with time zone[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "retraction_round" (
	"under_way" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"checked_up_to" text NOT NULL,
	"failures" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "answer_reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"query_id" uuid NOT NULL,
	"reason" text NOT NULL,
	"comment" text NOT NULL,
	"unmailed_answer" text,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "deleted_queries" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"revision" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "queries" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"question" text NOT NULL,
	"restatement" text,
	"follow_up_of" uuid,
	"earlier_question" text,
	"filters" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"thesis_mode" boolean DEFAULT false NOT NULL,
	"status" text DEFAULT 'searching' NOT NULL,
	"failure" text,
	"search_terms" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"unavailable_origins" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"sentences" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"dropped_sentences" integer DEFAULT 0 NOT NULL,
	"withdrawn_sentences" integer DEFAULT 0 NOT NULL,
	"revision" integer NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"started_at" timestamp with time zone,
	"heartbeat_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sources" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"query_id" uuid NOT NULL,
	"number" integer NOT NULL,
	"paper" jsonb NOT NULL,
	"watch_key" text GENERATED ALWAYS AS (left(coalesce('pmid:' || (paper->>'pmid'), 'pmcid:' || (paper->>'pmcid'), 'doi:' || lower(paper->>'doi')), 300)) STORED,
	CONSTRAINT "one_source_per_number" UNIQUE("query_id","number")
);
--> statement-breakpoint
CREATE TABLE "charges" (
	"query_id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"period_start" date NOT NULL,
	"state" text NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "quota_periods" (
	"user_id" uuid NOT NULL,
	"period_start" date NOT NULL,
	"used" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "quota_periods_user_id_period_start_pk" PRIMARY KEY("user_id","period_start")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "former_invitee_devices" (
	"device_hash" text PRIMARY KEY NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "referrals" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"inviter_id" uuid NOT NULL,
	"invitee_id" uuid,
	"status" text NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"qualified_at" timestamp with time zone,
	CONSTRAINT "referrals_inviteeId_unique" UNIQUE("invitee_id")
);
--> statement-breakpoint
CREATE TABLE "answer_links" (
	"id" text PRIMARY KEY NOT NULL,
	"query_id" uuid NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "answer_links_queryId_unique" UNIQUE("query_id")
);
--> statement-breakpoint
CREATE TABLE "thesis_collections" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"name" text NOT NULL,
	"style" text NOT NULL,
	"reference_ids" uuid[] DEFAULT '{}' NOT NULL,
	"deleted" boolean DEFAULT false NOT NULL,
	"revision" integer NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "thesis_operations" (
	"user_id" uuid NOT NULL,
	"collection_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"refusal" text,
	CONSTRAINT "thesis_operations_user_id_collection_id_id_pk" PRIMARY KEY("user_id","collection_id","id")
);
--> statement-breakpoint
CREATE TABLE "thesis_references" (
	"id" uuid NOT NULL,
	"collection_id" uuid NOT NULL,
	"paper" jsonb NOT NULL,
	"watch_key" text GENERATED ALWAYS AS (left(coalesce('pmid:' || (paper->>'pmid'), 'pmcid:' || (paper->>'pmcid'), 'doi:' || lower(paper->>'doi')), 300)) STORED,
	"bytes" integer GENERATED ALWAYS AS (octet_length(paper::text)) STORED,
	"revision" integer NOT NULL,
	CONSTRAINT "thesis_references_collection_id_id_pk" PRIMARY KEY("collection_id","id")
);
--> statement-breakpoint
ALTER TABLE "consents" ADD CONSTRAINT "consents_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "email_codes" ADD CONSTRAINT "email_codes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "former_addresses" ADD CONSTRAINT "former_addresses_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "platform_identities" ADD CONSTRAINT "platform_identities_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entitlements" ADD CONSTRAINT "entitlements_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "answer_reports" ADD CONSTRAINT "answer_reports_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deleted_queries" ADD CONSTRAINT "deleted_queries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "queries" ADD CONSTRAINT "queries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sources" ADD CONSTRAINT "sources_query_id_queries_id_fk" FOREIGN KEY ("query_id") REFERENCES "public"."queries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "charges" ADD CONSTRAINT "charges_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "quota_periods" ADD CONSTRAINT "quota_periods_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "referrals" ADD CONSTRAINT "referrals_inviter_id_users_id_fk" FOREIGN KEY ("inviter_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "referrals" ADD CONSTRAINT "referrals_invitee_id_users_id_fk" FOREIGN KEY ("invitee_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "answer_links" ADD CONSTRAINT "answer_links_query_id_queries_id_fk" FOREIGN KEY ("query_id") REFERENCES "public"."queries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "thesis_collections" ADD CONSTRAINT "thesis_collections_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "thesis_operations" ADD CONSTRAINT "thesis_operations_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "thesis_references" ADD CONSTRAINT "thesis_references_collection_id_thesis_collections_id_fk" FOREIGN KEY ("collection_id") REFERENCES "public"."thesis_collections"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "code_events_address_hash_index" ON "code_events" USING btree ("address_hash");--> statement-breakpoint
CREATE INDEX "devices_device_hash_index" ON "devices" USING btree ("device_hash");--> statement-breakpoint
CREATE INDEX "email_codes_address_hash_index" ON "email_codes" USING btree ("address_hash");--> statement-breakpoint
CREATE INDEX "email_codes_user_id_index" ON "email_codes" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "former_addresses_user_id_index" ON "former_addresses" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "platform_identities_user_id_index" ON "platform_identities" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_expires_at_index" ON "sessions" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "entitlements_user_id_index" ON "entitlements" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "entitlements_next_check_at_index" ON "entitlements" USING btree ("next_check_at");--> statement-breakpoint
CREATE INDEX "answer_reports_user_id_index" ON "answer_reports" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "deleted_queries_user_id_revision_index" ON "deleted_queries" USING btree ("user_id","revision");--> statement-breakpoint
CREATE UNIQUE INDEX "one_running_query_per_user" ON "queries" USING btree ("user_id") WHERE status in ('searching', 'drafting');--> statement-breakpoint
CREATE INDEX "queries_user_id_revision_index" ON "queries" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "sources_watch_key_index" ON "sources" USING btree ("watch_key");--> statement-breakpoint
CREATE INDEX "charges_user_id_created_at_index" ON "charges" USING btree ("user_id","created_at");--> statement-breakpoint
CREATE INDEX "referrals_inviter_id_status_index" ON "referrals" USING btree ("inviter_id","status");--> statement-breakpoint
CREATE UNIQUE INDEX "no_mutual_invites" ON "referrals" USING btree (least(inviter_id, invitee_id),greatest(inviter_id, invitee_id)) WHERE invitee_id is not null;--> statement-breakpoint
CREATE INDEX "thesis_collections_user_id_revision_index" ON "thesis_collections" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "thesis_references_collection_id_revision_index" ON "thesis_references" USING btree ("collection_id","revision");--> statement-breakpoint
CREATE INDEX "thesis_references_watch_key_index" ON "thesis_references" USING btree ("watch_key");