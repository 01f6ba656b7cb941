CREATE TABLE "version_history" (
	"player_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	CONSTRAINT "version_history_player_id_version_pk" PRIMARY KEY("player_id","version")
);
--> statement-breakpoint
ALTER TABLE "version_history" ADD CONSTRAINT "version_history_player_id_player_versions_player_id_fk" FOREIGN KEY ("player_id") REFERENCES "public"."player_versions"("player_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
INSERT INTO "version_history"
	SELECT "player_id", "version" FROM "player_versions"
	UNION SELECT "player_id", "version" FROM "change_log";
