CREATE TABLE "seal_certificates" (
	"holder" text PRIMARY KEY NOT NULL,
	"encrypted" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
