CREATE TABLE `activity_days` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`writerId` text NOT NULL,
	`dirty` integer NOT NULL,
	`source` text NOT NULL,
	`deviceId` text,
	`date` text NOT NULL,
	`steps` integer NOT NULL,
	`hourlySteps` text,
	`countedAt` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `activity_days_date` ON `activity_days` (`date`);--> statement-breakpoint
CREATE INDEX `activity_days_dirty` ON `activity_days` (`id`) WHERE dirty = 1;--> statement-breakpoint
CREATE TABLE `body_measurements` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`writerId` text NOT NULL,
	`dirty` integer NOT NULL,
	`source` text NOT NULL,
	`deviceId` text,
	`edited` integer NOT NULL,
	`takenAt` integer NOT NULL,
	`offsetMin` integer NOT NULL,
	`date` text GENERATED ALWAYS AS (date(takenAt / 1000 + offsetMin * 60, 'unixepoch')) STORED NOT NULL,
	`note` text,
	`weightKg` real NOT NULL,
	`fatPct` real,
	`musclePct` real,
	`boneKg` real,
	`waterPct` real
);
--> statement-breakpoint
CREATE INDEX `body_measurements_time` ON `body_measurements` (`takenAt`,`updatedAt`,`source`);--> statement-breakpoint
CREATE INDEX `body_measurements_date` ON `body_measurements` (`date`,`takenAt`);--> statement-breakpoint
CREATE INDEX `body_measurements_fatPct` ON `body_measurements` (`date`,`takenAt`) WHERE fatPct IS NOT NULL;--> statement-breakpoint
CREATE INDEX `body_measurements_musclePct` ON `body_measurements` (`date`,`takenAt`) WHERE musclePct IS NOT NULL;--> statement-breakpoint
CREATE INDEX `body_measurements_waterPct` ON `body_measurements` (`date`,`takenAt`) WHERE waterPct IS NOT NULL;--> statement-breakpoint
CREATE INDEX `body_measurements_boneKg` ON `body_measurements` (`date`,`takenAt`) WHERE boneKg IS NOT NULL;--> statement-breakpoint
CREATE INDEX `body_measurements_dirty` ON `body_measurements` (`id`) WHERE dirty = 1;--> statement-breakpoint
CREATE TABLE `declined_readings` (
	`id` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `devices` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`writerId` text NOT NULL,
	`dirty` integer NOT NULL,
	`type` text NOT NULL,
	`name` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `held_readings` (
	`id` text PRIMARY KEY NOT NULL,
	`bleId` text NOT NULL,
	`slot` integer,
	`record` text NOT NULL,
	`isUndated` integer NOT NULL,
	`isUnclaimed` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `pairings` (
	`bleId` text PRIMARY KEY NOT NULL,
	`deviceId` text NOT NULL,
	`name` text NOT NULL,
	`driver` text NOT NULL,
	`slot` integer,
	`consentCode` integer,
	`correctedClock` text,
	`memory` text NOT NULL,
	`batteryPct` integer,
	`lastSyncAt` integer
);
--> statement-breakpoint
CREATE TABLE `habit_checks` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`writerId` text NOT NULL,
	`dirty` integer NOT NULL,
	`habitId` text NOT NULL,
	`date` text NOT NULL,
	`madeOn` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `habit_checks_date` ON `habit_checks` (`date`);--> statement-breakpoint
CREATE INDEX `habit_checks_dirty` ON `habit_checks` (`id`) WHERE dirty = 1;--> statement-breakpoint
CREATE TABLE `streak_checkpoints` (
	`userHabitId` text NOT NULL,
	`date` text NOT NULL,
	`streak` integer NOT NULL,
	`bestStreak` integer NOT NULL,
	PRIMARY KEY(`date`, `userHabitId`)
);
--> statement-breakpoint
CREATE TABLE `user_habits` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`writerId` text NOT NULL,
	`dirty` integer NOT NULL,
	`habitId` text NOT NULL,
	`ownTitle` text,
	`ownCategory` text,
	`startedOn` text NOT NULL,
	`removedOn` text,
	`plans` text NOT NULL,
	`pauses` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `health_store_cursors` (
	`type` text PRIMARY KEY NOT NULL,
	`token` text,
	`earliestDate` text,
	`readBackTo` text,
	`passStartedAt` integer,
	`hasUndatedDeletion` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE `health_store_reports` (
	`id` text PRIMARY KEY NOT NULL,
	`type` text NOT NULL,
	`start` integer NOT NULL,
	`end` integer NOT NULL,
	`steps` integer
);
--> statement-breakpoint
CREATE INDEX `health_store_reports_start` ON `health_store_reports` (`type`,`start`);--> statement-breakpoint
CREATE TABLE `health_store_samples` (
	`type` text NOT NULL,
	`id` text NOT NULL,
	`start` integer NOT NULL,
	`json` text NOT NULL,
	`isSkipped` integer NOT NULL,
	PRIMARY KEY(`type`, `id`)
);
--> statement-breakpoint
CREATE INDEX `health_store_samples_start` ON `health_store_samples` (`type`,`start`);--> statement-breakpoint
CREATE INDEX `health_store_samples_skipped` ON `health_store_samples` (`isSkipped`) WHERE isSkipped = 1;--> statement-breakpoint
CREATE TABLE `health_store_watches` (
	`name` text PRIMARY KEY NOT NULL,
	`lastReportAt` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `heart_rate_days` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`writerId` text NOT NULL,
	`dirty` integer NOT NULL,
	`source` text NOT NULL,
	`deviceId` text,
	`date` text NOT NULL,
	`minBpm` real NOT NULL,
	`meanBpm` real NOT NULL,
	`maxBpm` real NOT NULL
);
--> statement-breakpoint
CREATE INDEX `heart_rate_days_date` ON `heart_rate_days` (`date`);--> statement-breakpoint
CREATE INDEX `heart_rate_days_dirty` ON `heart_rate_days` (`id`) WHERE dirty = 1;--> statement-breakpoint
CREATE TABLE `pending_warnings` (
	`readingId` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `pressure_readings` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`writerId` text NOT NULL,
	`dirty` integer NOT NULL,
	`source` text NOT NULL,
	`deviceId` text,
	`edited` integer NOT NULL,
	`takenAt` integer NOT NULL,
	`offsetMin` integer NOT NULL,
	`date` text GENERATED ALWAYS AS (date(takenAt / 1000 + offsetMin * 60, 'unixepoch')) STORED NOT NULL,
	`note` text,
	`systolic` integer NOT NULL,
	`diastolic` integer NOT NULL,
	`pulse` integer,
	`irregularPulse` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `pressure_readings_time` ON `pressure_readings` (`takenAt`,`updatedAt`,`source`);--> statement-breakpoint
CREATE INDEX `pressure_readings_date` ON `pressure_readings` (`date`,`takenAt`);--> statement-breakpoint
CREATE INDEX `pressure_readings_dirty` ON `pressure_readings` (`id`) WHERE dirty = 1;--> statement-breakpoint
CREATE TABLE `measuring_weeks` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`writerId` text NOT NULL,
	`dirty` integer NOT NULL,
	`startDate` text NOT NULL,
	`stoppedOn` text,
	`morningTime` text NOT NULL,
	`eveningTime` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `profiles` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`writerId` text NOT NULL,
	`dirty` integer NOT NULL,
	`sex` text NOT NULL,
	`birthDate` text NOT NULL,
	`heightCm` real NOT NULL,
	`units` text NOT NULL,
	`stepGoal` integer NOT NULL,
	`weightGoalKg` real,
	`weightGoalStartKg` real,
	`companionName` text,
	`companionLook` text NOT NULL,
	`createdAt` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sleep_alarms` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`writerId` text NOT NULL,
	`dirty` integer NOT NULL,
	`time` text NOT NULL,
	`weekdays` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sleep_sessions` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`writerId` text NOT NULL,
	`dirty` integer NOT NULL,
	`source` text NOT NULL,
	`deviceId` text,
	`edited` integer NOT NULL,
	`start` integer NOT NULL,
	`startOffsetMin` integer NOT NULL,
	`end` integer NOT NULL,
	`endOffsetMin` integer NOT NULL,
	`deepMin` integer,
	`lightMin` integer,
	`awakeMin` integer,
	`remMin` integer
);
--> statement-breakpoint
CREATE INDEX `sleep_sessions_end` ON `sleep_sessions` (`end`);--> statement-breakpoint
CREATE INDEX `sleep_sessions_dirty` ON `sleep_sessions` (`id`) WHERE dirty = 1;--> statement-breakpoint
CREATE TABLE `local_values` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text
);
--> statement-breakpoint
CREATE TABLE `tombstones` (
	`kind` text NOT NULL,
	`id` text NOT NULL,
	`updatedAt` integer NOT NULL,
	`writerId` text NOT NULL,
	`dirty` integer NOT NULL,
	PRIMARY KEY(`kind`, `id`)
);
--> statement-breakpoint
CREATE INDEX `tombstones_dirty` ON `tombstones` (`id`) WHERE dirty = 1;--> statement-breakpoint
CREATE TABLE `imported_batches` (
	`number` integer PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`versions` text NOT NULL
);
