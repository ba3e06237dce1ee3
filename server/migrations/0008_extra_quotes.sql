CREATE TABLE "extra_quotes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"project_id" uuid NOT NULL,
	"number" integer NOT NULL,
	"reason" text NOT NULL,
	"lines" jsonb NOT NULL,
	"subtotal" bigint NOT NULL,
	"tax" bigint NOT NULL,
	"total" bigint NOT NULL,
	"added_days" integer NOT NULL,
	"photo_ids" uuid[] NOT NULL,
	"particulars" jsonb NOT NULL,
	"status" text DEFAULT 'sent' NOT NULL,
	"decider_id" uuid,
	"decider_name" text,
	"decision_reason" text,
	"decided_at" timestamp with time zone,
	"signature_file_id" uuid,
	"signed_file_id" uuid,
	"trail" jsonb NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "extra_quotes_number" UNIQUE("project_id","number"),
	CONSTRAINT "extra_quotes_status" CHECK ("extra_quotes"."status" in ('sent', 'approved', 'rejected', 'withdrawn')),
	CONSTRAINT "extra_quotes_total" CHECK ("extra_quotes"."total" = "extra_quotes"."subtotal" + "extra_quotes"."tax"),
	CONSTRAINT "extra_quotes_decision" CHECK (num_nulls("extra_quotes"."decider_id", "extra_quotes"."decider_name", "extra_quotes"."decided_at") = case "extra_quotes"."status" when 'sent' then 3 else 0 end),
	CONSTRAINT "extra_quotes_signature" CHECK (("extra_quotes"."status" = 'approved') = ("extra_quotes"."signature_file_id" is not null))
);
--> statement-breakpoint
ALTER TABLE "extra_quotes" ADD CONSTRAINT "extra_quotes_project_id_projects_id_fk" FOREIGN KEY ("project_id") REFERENCES "public"."projects"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "extra_quotes" ADD CONSTRAINT "extra_quotes_decider_id_users_id_fk" FOREIGN KEY ("decider_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "extra_quotes" ADD CONSTRAINT "extra_quotes_signature_file_id_media_files_id_fk" FOREIGN KEY ("signature_file_id") REFERENCES "public"."media_files"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "extra_quotes" ADD CONSTRAINT "extra_quotes_signed_file_id_media_files_id_fk" FOREIGN KEY ("signed_file_id") REFERENCES "public"."media_files"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "extra_quotes_decider_id_index" ON "extra_quotes" USING btree ("decider_id");--> statement-breakpoint
CREATE INDEX "extra_quotes_unsealed" ON "extra_quotes" USING btree ("id") WHERE "extra_quotes"."status" = 'approved' and "extra_quotes"."signed_file_id" is null;--> statement-breakpoint
CREATE FUNCTION keep_extra_quote() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  free text[] := CASE
    WHEN OLD.status = 'sent' AND NEW.status <> 'sent' AND NEW.trail - (-1) = OLD.trail
      THEN '{status,decider_id,decider_name,decision_reason,decided_at,signature_file_id,trail}'
    WHEN OLD.status = 'approved' AND OLD.signed_file_id IS NULL THEN '{signed_file_id}'
    ELSE '{}'
  END;
BEGIN
  IF TG_OP = 'DELETE' OR to_jsonb(NEW) - free <> to_jsonb(OLD) - free THEN
    RAISE EXCEPTION 'An issued extra quote cannot be changed' USING ERRCODE = 'integrity_constraint_violation';
  END IF;
  RETURN NEW;
END $$;
--> statement-breakpoint
CREATE TRIGGER extra_quotes_frozen BEFORE UPDATE OR DELETE ON extra_quotes
  FOR EACH ROW EXECUTE FUNCTION keep_extra_quote();
