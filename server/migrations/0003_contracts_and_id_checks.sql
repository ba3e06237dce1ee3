CREATE TABLE "contract_events" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"ordinal" bigint GENERATED ALWAYS AS IDENTITY (sequence name "contract_events_ordinal_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"contract_id" uuid NOT NULL,
	"action" text NOT NULL,
	"actor_id" uuid,
	"at" timestamp with time zone NOT NULL,
	"ip" text,
	"device" text
);
--> statement-breakpoint
CREATE TABLE "contract_items" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"contract_id" uuid NOT NULL,
	"place" integer NOT NULL,
	"label" text NOT NULL,
	"amount" bigint NOT NULL,
	"consented_at" timestamp with time zone,
	CONSTRAINT "contract_items_place" UNIQUE("contract_id","place"),
	CONSTRAINT "contract_items_amount" CHECK ("contract_items"."amount" >= 0)
);
--> statement-breakpoint
CREATE TABLE "contracts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"ordinal" bigint GENERATED ALWAYS AS IDENTITY (sequence name "contracts_ordinal_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"project_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"previous_id" uuid,
	"status" text NOT NULL,
	"signer_id" uuid NOT NULL,
	"signer_name" text NOT NULL,
	"particulars" jsonb NOT NULL,
	"vat" text NOT NULL,
	"subtotal" bigint NOT NULL,
	"tax" bigint NOT NULL,
	"total" bigint NOT NULL,
	"instalments" jsonb NOT NULL,
	"terms" text NOT NULL,
	"attachment_file_id" uuid,
	"document_file_id" uuid,
	"document_sha256" text,
	"id_check_id" uuid,
	"id_card_file_id" uuid,
	"id_verified_at" timestamp with time zone,
	"review_cause" text,
	"review_since" timestamp with time zone,
	"signature_file_id" uuid,
	"signed_at" timestamp with time zone,
	"signed_file_id" uuid,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "contracts_previous" UNIQUE("previous_id"),
	CONSTRAINT "contracts_status" CHECK ("contracts"."status" in ('draft', 'sent', 'consented', 'id_verified', 'signed', 'rewrite_requested', 'superseded')),
	CONSTRAINT "contracts_vat" CHECK ("contracts"."vat" in ('included', 'added')),
	CONSTRAINT "contracts_review_cause" CHECK ("contracts"."review_cause" in ('attempts_used', 'unreadable')),
	CONSTRAINT "contracts_total" CHECK ("contracts"."total" = "contracts"."subtotal" + "contracts"."tax"),
	CONSTRAINT "contracts_document" CHECK ("contracts"."status" in ('draft', 'superseded') or num_nulls("contracts"."document_file_id", "contracts"."document_sha256") = 0),
	CONSTRAINT "contracts_signature" CHECK (("contracts"."status" = 'signed') = (num_nulls("contracts"."signed_at", "contracts"."signature_file_id", "contracts"."id_check_id") = 0))
);
--> statement-breakpoint
CREATE TABLE "rewrite_requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"ordinal" bigint GENERATED ALWAYS AS IDENTITY (sequence name "rewrite_requests_ordinal_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"contract_id" uuid NOT NULL,
	"requester_id" uuid NOT NULL,
	"reason" text NOT NULL,
	"status" text DEFAULT 'open' NOT NULL,
	"earlier_status" text NOT NULL,
	"staff_reply" text,
	"decided_at" timestamp with time zone,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "rewrite_requests_ordinal_unique" UNIQUE("ordinal"),
	CONSTRAINT "rewrite_requests_status" CHECK ("rewrite_requests"."status" in ('open', 'accepted', 'declined'))
);
--> statement-breakpoint
CREATE TABLE "id_card_views" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"contract_id" uuid NOT NULL,
	"file_id" uuid NOT NULL,
	"admin_id" uuid NOT NULL,
	"at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "id_checks" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"ordinal" bigint GENERATED ALWAYS AS IDENTITY (sequence name "id_checks_ordinal_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"contract_id" uuid NOT NULL,
	"signer_id" uuid NOT NULL,
	"file_id" uuid,
	"method" text NOT NULL,
	"result" text NOT NULL,
	"score" double precision DEFAULT 0 NOT NULL,
	"reasons" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"flags" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"fingerprint" text,
	"reviewer_id" uuid,
	"note" text,
	"checked_at" timestamp with time zone,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "id_checks_method" CHECK ("id_checks"."method" in ('automatic', 'review', 'in_person')),
	CONSTRAINT "id_checks_result" CHECK ("id_checks"."result" in ('pending', 'pass', 'suspect', 'fail', 'error'))
);
--> statement-breakpoint
ALTER TABLE "contract_events" ADD CONSTRAINT "contract_events_contract_id_contracts_id_fk" FOREIGN KEY ("contract_id") REFERENCES "public"."contracts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contract_events" ADD CONSTRAINT "contract_events_actor_id_users_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contract_items" ADD CONSTRAINT "contract_items_contract_id_contracts_id_fk" FOREIGN KEY ("contract_id") REFERENCES "public"."contracts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contracts" ADD CONSTRAINT "contracts_project_id_projects_id_fk" FOREIGN KEY ("project_id") REFERENCES "public"."projects"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contracts" ADD CONSTRAINT "contracts_previous_id_contracts_id_fk" FOREIGN KEY ("previous_id") REFERENCES "public"."contracts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contracts" ADD CONSTRAINT "contracts_signer_id_users_id_fk" FOREIGN KEY ("signer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contracts" ADD CONSTRAINT "contracts_attachment_file_id_media_files_id_fk" FOREIGN KEY ("attachment_file_id") REFERENCES "public"."media_files"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contracts" ADD CONSTRAINT "contracts_document_file_id_media_files_id_fk" FOREIGN KEY ("document_file_id") REFERENCES "public"."media_files"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contracts" ADD CONSTRAINT "contracts_id_card_file_id_media_files_id_fk" FOREIGN KEY ("id_card_file_id") REFERENCES "public"."media_files"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contracts" ADD CONSTRAINT "contracts_signature_file_id_media_files_id_fk" FOREIGN KEY ("signature_file_id") REFERENCES "public"."media_files"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contracts" ADD CONSTRAINT "contracts_signed_file_id_media_files_id_fk" FOREIGN KEY ("signed_file_id") REFERENCES "public"."media_files"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rewrite_requests" ADD CONSTRAINT "rewrite_requests_contract_id_contracts_id_fk" FOREIGN KEY ("contract_id") REFERENCES "public"."contracts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rewrite_requests" ADD CONSTRAINT "rewrite_requests_requester_id_users_id_fk" FOREIGN KEY ("requester_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "id_card_views" ADD CONSTRAINT "id_card_views_contract_id_contracts_id_fk" FOREIGN KEY ("contract_id") REFERENCES "public"."contracts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "id_card_views" ADD CONSTRAINT "id_card_views_admin_id_users_id_fk" FOREIGN KEY ("admin_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "id_checks" ADD CONSTRAINT "id_checks_contract_id_contracts_id_fk" FOREIGN KEY ("contract_id") REFERENCES "public"."contracts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "id_checks" ADD CONSTRAINT "id_checks_signer_id_users_id_fk" FOREIGN KEY ("signer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "id_checks" ADD CONSTRAINT "id_checks_reviewer_id_users_id_fk" FOREIGN KEY ("reviewer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "contract_events_contract_id_ordinal_index" ON "contract_events" USING btree ("contract_id","ordinal");--> statement-breakpoint
CREATE INDEX "contracts_project_id_ordinal_index" ON "contracts" USING btree ("project_id","ordinal");--> statement-breakpoint
CREATE INDEX "contracts_signer_id_index" ON "contracts" USING btree ("signer_id");--> statement-breakpoint
CREATE INDEX "contracts_id_card_file_id_index" ON "contracts" USING btree ("id_card_file_id");--> statement-breakpoint
CREATE UNIQUE INDEX "contracts_version" ON "contracts" USING btree ("project_id","version") WHERE "contracts"."status" <> 'draft';--> statement-breakpoint
CREATE UNIQUE INDEX "contracts_one_in_force" ON "contracts" USING btree ("project_id") WHERE "contracts"."status" not in ('draft', 'superseded');--> statement-breakpoint
CREATE INDEX "contracts_in_review" ON "contracts" USING btree ("review_since") WHERE "contracts"."review_since" is not null;--> statement-breakpoint
CREATE INDEX "rewrite_requests_contract_id_ordinal_index" ON "rewrite_requests" USING btree ("contract_id","ordinal");--> statement-breakpoint
CREATE UNIQUE INDEX "rewrite_requests_open" ON "rewrite_requests" USING btree ("contract_id") WHERE "rewrite_requests"."status" = 'open';--> statement-breakpoint
CREATE INDEX "id_card_views_contract_id_at_index" ON "id_card_views" USING btree ("contract_id","at");--> statement-breakpoint
CREATE INDEX "id_checks_contract_id_ordinal_index" ON "id_checks" USING btree ("contract_id","ordinal");--> statement-breakpoint
CREATE INDEX "id_checks_signer_id_created_at_index" ON "id_checks" USING btree ("signer_id","created_at");--> statement-breakpoint
CREATE INDEX "id_checks_file_id_index" ON "id_checks" USING btree ("file_id");--> statement-breakpoint
CREATE FUNCTION keep_append_only() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION '% is append-only', TG_TABLE_NAME USING ERRCODE = 'integrity_constraint_violation';
END $$;
--> statement-breakpoint
CREATE TRIGGER contract_events_append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON contract_events
  FOR EACH STATEMENT EXECUTE FUNCTION keep_append_only();
--> statement-breakpoint
CREATE TRIGGER id_card_views_append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON id_card_views
  FOR EACH STATEMENT EXECUTE FUNCTION keep_append_only();
--> statement-breakpoint
CREATE FUNCTION keep_issued_contract() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  free text[] := '{}';
BEGIN
  IF OLD.status = 'signed' THEN
    -- The seal arrives once, and the ID image leaves.
    IF OLD.signed_file_id IS NULL THEN free := free || '{signed_file_id}'; END IF;
    IF NEW.id_card_file_id IS NULL THEN free := free || '{id_card_file_id}'; END IF;
  ELSIF OLD.status = 'superseded' THEN
    -- A deleted account's name is erased, together with the document that shows it.
    free := '{id_card_file_id}';
    IF NEW.document_file_id IS NULL THEN free := free || '{signer_name,document_file_id}'; END IF;
  ELSE
    free := '{status,id_check_id,id_card_file_id,id_verified_at,review_cause,review_since,signature_file_id,signed_at}';
  END IF;
  IF TG_OP = 'DELETE' OR to_jsonb(NEW) - free <> to_jsonb(OLD) - free THEN
    RAISE EXCEPTION 'An issued contract cannot be changed' USING ERRCODE = 'integrity_constraint_violation';
  END IF;
  RETURN NEW;
END $$;
--> statement-breakpoint
CREATE TRIGGER contracts_frozen BEFORE UPDATE OR DELETE ON contracts
  FOR EACH ROW WHEN (OLD.status <> 'draft') EXECUTE FUNCTION keep_issued_contract();
--> statement-breakpoint
CREATE FUNCTION keep_issued_contract_items() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  only_consent boolean := TG_OP = 'UPDATE' AND to_jsonb(NEW) - 'consented_at' = to_jsonb(OLD) - 'consented_at';
BEGIN
  IF EXISTS (
    SELECT FROM contracts
    WHERE id IN (OLD.contract_id, NEW.contract_id)
      AND (status IN ('signed', 'superseded') OR (status <> 'draft' AND NOT only_consent))
  ) THEN
    RAISE EXCEPTION 'An issued contract cannot be changed' USING ERRCODE = 'integrity_constraint_violation';
  END IF;
  RETURN coalesce(NEW, OLD);
END $$;
--> statement-breakpoint
CREATE TRIGGER contract_items_frozen BEFORE INSERT OR UPDATE OR DELETE ON contract_items
  FOR EACH ROW EXECUTE FUNCTION keep_issued_contract_items();
