DROP INDEX "courses_by_term";--> statement-breakpoint
CREATE INDEX "courses_by_prefix" ON "courses" USING gin (term_prefixes("terms")) WITH (fastupdate=false);