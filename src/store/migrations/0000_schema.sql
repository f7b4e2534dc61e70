CREATE TABLE `basemaps` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`name` text NOT NULL,
	`file_path` text NOT NULL,
	`size_bytes` integer NOT NULL,
	`format` text NOT NULL,
	`min_zoom` integer NOT NULL,
	`max_zoom` integer NOT NULL,
	`bounds` text NOT NULL,
	`attribution` text DEFAULT '' NOT NULL,
	`vector_layers` text,
	`shown` integer NOT NULL,
	FOREIGN KEY (`project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `changes` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`survey_id` text,
	`table_name` text NOT NULL,
	`record_id` text NOT NULL,
	`kind` text NOT NULL,
	`author` text DEFAULT '' NOT NULL,
	`at` integer NOT NULL,
	`offset_min` integer NOT NULL,
	`stamp` integer NOT NULL,
	`backed_up` integer DEFAULT false NOT NULL,
	`fields` text,
	`saw` text NOT NULL,
	`record` text,
	FOREIGN KEY (`project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "change_kind" CHECK(kind = 'save' or (kind = 'delete' and record is null))
);
--> statement-breakpoint
CREATE INDEX `changes_by_record` ON `changes` (`record_id`);--> statement-breakpoint
CREATE INDEX `changes_by_survey` ON `changes` (`survey_id`);--> statement-breakpoint
CREATE INDEX `changes_not_backed_up` ON `changes` (`project_id`,`table_name`,`record_id`) WHERE backed_up = 0;--> statement-breakpoint
CREATE INDEX `changes_that_delete` ON `changes` (`record_id`) WHERE kind = 'delete';--> statement-breakpoint
CREATE TABLE `disputes` (
	`record_id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	FOREIGN KEY (`project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `drafts` (
	`id` text PRIMARY KEY NOT NULL,
	`survey_id` text NOT NULL,
	`editing` integer NOT NULL,
	`parked` integer NOT NULL,
	`observed_at` integer NOT NULL,
	`offset_min` integer NOT NULL,
	`values` text NOT NULL,
	FOREIGN KEY (`survey_id`) REFERENCES `surveys`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `export_records` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`survey_id` text,
	`format` text NOT NULL,
	`file_path` text NOT NULL,
	`size_bytes` integer NOT NULL,
	`created_at` integer NOT NULL,
	`offset_min` integer NOT NULL,
	FOREIGN KEY (`project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`survey_id`) REFERENCES `surveys`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE TABLE `fixes` (
	`survey_key` integer NOT NULL,
	`at` integer NOT NULL,
	`period` integer NOT NULL,
	`lat` real NOT NULL,
	`lon` real NOT NULL,
	`accuracy_m` real NOT NULL,
	PRIMARY KEY(`survey_key`, `at`),
	FOREIGN KEY (`survey_key`) REFERENCES `surveys`(`key`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "fix_position" CHECK(lat between -90 and 90 and lon between -180 and 180)
);
--> statement-breakpoint
CREATE TABLE `flight_drafts` (
	`id` text PRIMARY KEY NOT NULL,
	`values` text NOT NULL,
	FOREIGN KEY (`id`) REFERENCES `flights`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `flights` (
	`id` text PRIMARY KEY NOT NULL,
	`survey_id` text NOT NULL,
	`species_id` text NOT NULL,
	`species_key` integer,
	`scientific_name` text DEFAULT '' NOT NULL,
	`common_name` text DEFAULT '' NOT NULL,
	`count` integer NOT NULL,
	`behaviour` text,
	`age_sex` text DEFAULT '' NOT NULL,
	`notes` text DEFAULT '' NOT NULL,
	`started_at` integer NOT NULL,
	`offset_min` integer NOT NULL,
	`ended_at` integer,
	`taps` text NOT NULL,
	`band_times` text NOT NULL,
	`line` text NOT NULL,
	`alive_at` integer NOT NULL,
	FOREIGN KEY (`survey_id`) REFERENCES `surveys`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "flight_count" CHECK(typeof(count) = 'integer' and count between 1 and 10000),
	CONSTRAINT "flight_order" CHECK(ended_at >= started_at)
);
--> statement-breakpoint
CREATE INDEX `flights_by_survey` ON `flights` (`survey_id`,`started_at`);--> statement-breakpoint
CREATE TABLE `layers` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`name` text NOT NULL,
	`kind` text NOT NULL,
	`features` text NOT NULL,
	FOREIGN KEY (`project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `observations` (
	`id` text PRIMARY KEY NOT NULL,
	`survey_id` text NOT NULL,
	`species_id` text NOT NULL,
	`species_key` integer,
	`scientific_name` text DEFAULT '' NOT NULL,
	`common_name` text DEFAULT '' NOT NULL,
	`count` integer NOT NULL,
	`lat` real NOT NULL,
	`lon` real NOT NULL,
	`source` text NOT NULL,
	`accuracy_m` real,
	`observer_lat` real,
	`observer_lon` real,
	`direction_deg` integer,
	`band_id` text,
	`band_label` text,
	`band_min_m` real,
	`band_max_m` real,
	`height_m` real,
	`behaviour` text,
	`distance_m` real,
	`age_sex` text DEFAULT '' NOT NULL,
	`notes` text DEFAULT '' NOT NULL,
	`observed_at` integer NOT NULL,
	`offset_min` integer NOT NULL,
	`updated_at` integer NOT NULL,
	FOREIGN KEY (`survey_id`) REFERENCES `surveys`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "observation_species" CHECK(scientific_name <> '' or common_name <> ''),
	CONSTRAINT "observation_count" CHECK(typeof(count) = 'integer' and count between 1 and 10000),
	CONSTRAINT "observation_position" CHECK(lat between -90 and 90 and lon between -180 and 180),
	CONSTRAINT "observation_source" CHECK(source = 'gps' or (source = 'manual' and accuracy_m is null)),
	CONSTRAINT "observation_direction" CHECK(direction_deg between 0 and 359),
	CONSTRAINT "observation_height" CHECK(height_m between 0 and 2000),
	CONSTRAINT "observation_distance" CHECK(distance_m >= 0)
);
--> statement-breakpoint
CREATE INDEX `observations_by_survey` ON `observations` (`survey_id`,`observed_at`);--> statement-breakpoint
CREATE TABLE `projects` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`site` text DEFAULT '' NOT NULL,
	`hub_height_m` real,
	`rotor_diameter_m` real,
	`bands` text NOT NULL,
	`target_species` text DEFAULT '[]' NOT NULL,
	`grid_epsg` integer,
	`analysis_area` text,
	`seasons` text DEFAULT '[{"id":"breeding","name":"Breeding","firstMonth":3},{"id":"non-breeding","name":"Non-breeding","firstMonth":8}]' NOT NULL,
	`target_hours` real DEFAULT 36 NOT NULL,
	`scenarios` text DEFAULT '[]' NOT NULL,
	`birds` text DEFAULT '[]' NOT NULL,
	`sensitive_species` text DEFAULT '[]' NOT NULL,
	`example_seed` integer,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	CONSTRAINT "project_name" CHECK(name <> ''),
	CONSTRAINT "blades_clear_the_ground" CHECK(hub_height_m > rotor_diameter_m / 2)
);
--> statement-breakpoint
CREATE TABLE `settings` (
	`name` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `species` (
	`id` text PRIMARY KEY NOT NULL,
	`key` integer,
	`scientific_name` text DEFAULT '' NOT NULL,
	`common_name` text DEFAULT '' NOT NULL,
	`code` text DEFAULT '' NOT NULL,
	`added_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `surveys` (
	`key` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`id` text NOT NULL,
	`project_id` text NOT NULL,
	`kind` text DEFAULT 'transect' NOT NULL,
	`status` text NOT NULL,
	`name` text NOT NULL,
	`observer` text DEFAULT '' NOT NULL,
	`route` text DEFAULT '' NOT NULL,
	`travel` text DEFAULT 'walked' NOT NULL,
	`weather` text DEFAULT '' NOT NULL,
	`wind_dir_deg` integer,
	`wind_speed_ms` real,
	`typed_length_m` real,
	`exclusions` text DEFAULT '[]' NOT NULL,
	`accepted_checks` text DEFAULT '[]' NOT NULL,
	`vantage_point_id` text,
	`planned_min` integer,
	`target_species` text DEFAULT '[]' NOT NULL,
	`periods` text NOT NULL,
	`started_at` integer NOT NULL,
	`offset_min` integer NOT NULL,
	`finished_at` integer,
	`end_guessed` integer DEFAULT false NOT NULL,
	`updated_at` integer NOT NULL,
	FOREIGN KEY (`project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`vantage_point_id`) REFERENCES `vantage_points`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "survey_status" CHECK(status = iif(finished_at is null, 'active', 'finished')),
	CONSTRAINT "survey_kind" CHECK(kind = iif(vantage_point_id is null, 'transect', 'watch')),
	CONSTRAINT "survey_travel" CHECK(travel in ('walked', 'driven')),
	CONSTRAINT "survey_wind" CHECK(wind_dir_deg between 0 and 359 and wind_speed_ms >= 0)
);
--> statement-breakpoint
CREATE UNIQUE INDEX `surveys_id_unique` ON `surveys` (`id`);--> statement-breakpoint
CREATE INDEX `surveys_by_project` ON `surveys` (`project_id`,`started_at`);--> statement-breakpoint
CREATE UNIQUE INDEX `one_active_survey` ON `surveys` (`status`) WHERE status = 'active';--> statement-breakpoint
CREATE TABLE `tallies` (
	`id` text PRIMARY KEY NOT NULL,
	`survey_id` text NOT NULL,
	`at` integer NOT NULL,
	`offset_min` integer NOT NULL,
	`species_id` text NOT NULL,
	`species_key` integer,
	`scientific_name` text DEFAULT '' NOT NULL,
	`common_name` text DEFAULT '' NOT NULL,
	`count` integer NOT NULL,
	FOREIGN KEY (`survey_id`) REFERENCES `surveys`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "tally_count" CHECK(typeof(count) = 'integer' and count between 1 and 10000)
);
--> statement-breakpoint
CREATE INDEX `tallies_by_survey` ON `tallies` (`survey_id`,`at`);--> statement-breakpoint
CREATE TABLE `tracks` (
	`survey_key` integer PRIMARY KEY NOT NULL,
	`summary` text NOT NULL,
	FOREIGN KEY (`survey_key`) REFERENCES `surveys`(`key`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `turbines` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`name` text NOT NULL,
	`lat` real NOT NULL,
	`lon` real NOT NULL,
	`rotor_diameter_m` real,
	FOREIGN KEY (`project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "turbine_position" CHECK(lat between -90 and 90 and lon between -180 and 180)
);
--> statement-breakpoint
CREATE INDEX `turbines_by_project` ON `turbines` (`project_id`);--> statement-breakpoint
CREATE TABLE `vantage_points` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`name` text NOT NULL,
	`lat` real NOT NULL,
	`lon` real NOT NULL,
	`viewshed` text NOT NULL,
	FOREIGN KEY (`project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "vantage_point_position" CHECK(lat between -90 and 90 and lon between -180 and 180)
);
--> statement-breakpoint
CREATE TABLE `weather` (
	`id` text PRIMARY KEY NOT NULL,
	`survey_id` text NOT NULL,
	`at` integer NOT NULL,
	`offset_min` integer NOT NULL,
	`wind_from` text,
	`wind_beaufort` integer,
	`cloud_oktas` integer,
	`rain` text,
	`visibility_km` real,
	`temperature_c` real,
	FOREIGN KEY (`survey_id`) REFERENCES `surveys`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "weather_scales" CHECK(wind_beaufort between 0 and 12 and cloud_oktas between 0 and 8 and visibility_km >= 0)
);
--> statement-breakpoint
CREATE INDEX `weather_by_survey` ON `weather` (`survey_id`,`at`);