CREATE TABLE "app_version_policy" (
	"sole" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"min_version" text NOT NULL,
	"recommended_version" text NOT NULL,
	"store_url_key" text NOT NULL,
	"store_urls" jsonb NOT NULL,
	CONSTRAINT "app_version_policy_sole" CHECK ("app_version_policy"."sole")
);
