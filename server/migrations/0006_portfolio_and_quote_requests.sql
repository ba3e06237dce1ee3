CREATE TABLE "portfolio_items" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"ordinal" bigint GENERATED ALWAYS AS IDENTITY (sequence name "portfolio_items_ordinal_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"title" text NOT NULL,
	"space_type" text NOT NULL,
	"area_m_2" numeric(7, 2) NOT NULL,
	"duration_days" integer NOT NULL,
	"description" text NOT NULL,
	"photo_ids" uuid[] NOT NULL,
	"published" boolean NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "portfolio_items_ordinal_unique" UNIQUE("ordinal"),
	CONSTRAINT "portfolio_items_space_type" CHECK ("portfolio_items"."space_type" in ('apartment', 'house', 'office', 'shop', 'other'))
);
--> statement-breakpoint
CREATE TABLE "quote_requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"ordinal" bigint GENERATED ALWAYS AS IDENTITY (sequence name "quote_requests_ordinal_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"requester_id" uuid NOT NULL,
	"space_type" text NOT NULL,
	"area_m_2" numeric(7, 2) NOT NULL,
	"region" text NOT NULL,
	"budget_min" bigint NOT NULL,
	"budget_max" bigint NOT NULL,
	"start_month" text NOT NULL,
	"notes" text NOT NULL,
	"reference_file_ids" uuid[] NOT NULL,
	"portfolio_item_id" uuid,
	"status" text DEFAULT 'received' NOT NULL,
	"staff_reply" text,
	"quoted_amount" bigint,
	"answered_at" timestamp with time zone,
	"project_id" uuid,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "quote_requests_ordinal_unique" UNIQUE("ordinal"),
	CONSTRAINT "quote_requests_space_type" CHECK ("quote_requests"."space_type" in ('apartment', 'house', 'office', 'shop', 'other')),
	CONSTRAINT "quote_requests_status" CHECK ("quote_requests"."status" in ('received', 'reviewing', 'quoted', 'closed')),
	CONSTRAINT "quote_requests_budget" CHECK ("quote_requests"."budget_min" between 0 and "quote_requests"."budget_max")
);
--> statement-breakpoint
ALTER TABLE "quote_requests" ADD CONSTRAINT "quote_requests_requester_id_users_id_fk" FOREIGN KEY ("requester_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "quote_requests" ADD CONSTRAINT "quote_requests_portfolio_item_id_portfolio_items_id_fk" FOREIGN KEY ("portfolio_item_id") REFERENCES "public"."portfolio_items"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "quote_requests" ADD CONSTRAINT "quote_requests_project_id_projects_id_fk" FOREIGN KEY ("project_id") REFERENCES "public"."projects"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "portfolio_items_space_type_ordinal_index" ON "portfolio_items" USING btree ("space_type","ordinal");--> statement-breakpoint
CREATE INDEX "quote_requests_requester_id_ordinal_index" ON "quote_requests" USING btree ("requester_id","ordinal");--> statement-breakpoint
CREATE INDEX "quote_requests_status_ordinal_index" ON "quote_requests" USING btree ("status","ordinal");