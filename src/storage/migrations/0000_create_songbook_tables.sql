CREATE TABLE `categories` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	`isPending` integer DEFAULT false NOT NULL,
	`rejectionReason` text,
	`name` text DEFAULT '' NOT NULL,
	`sortIndex` integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE INDEX `categories_by_pending` ON `categories` (`isPending`);--> statement-breakpoint
CREATE TABLE `favorites` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	`isPending` integer DEFAULT false NOT NULL,
	`rejectionReason` text,
	`titleKey` text DEFAULT '' NOT NULL,
	`artistKey` text DEFAULT '' NOT NULL,
	`songRef` text DEFAULT '' NOT NULL,
	`categoryId` text,
	`sortIndex` integer DEFAULT 0 NOT NULL,
	`addedAt` integer DEFAULT 0 NOT NULL,
	`isRemovedFromCatalog` integer DEFAULT false NOT NULL,
	`cachedTitle` text DEFAULT '' NOT NULL,
	`cachedArtist` text DEFAULT '' NOT NULL,
	`cachedType` text DEFAULT 'chords' NOT NULL,
	`cachedKey` text,
	`cachedVideoId` text,
	`cachedUpdatedAt` integer,
	`cachedBody` text DEFAULT '' NOT NULL
);
--> statement-breakpoint
CREATE INDEX `favorites_by_sort_index` ON `favorites` (`deleted`,`sortIndex`,`id`);--> statement-breakpoint
CREATE INDEX `favorites_by_title` ON `favorites` (`deleted`,`titleKey`,`artistKey`);--> statement-breakpoint
CREATE INDEX `favorites_by_artist` ON `favorites` (`deleted`,`artistKey`,`titleKey`);--> statement-breakpoint
CREATE INDEX `favorites_by_added_at` ON `favorites` (`deleted`,`addedAt`,`sortIndex`);--> statement-breakpoint
CREATE INDEX `favorites_by_category` ON `favorites` (`deleted`,`categoryId`,`sortIndex`);--> statement-breakpoint
CREATE INDEX `favorites_by_pending` ON `favorites` (`isPending`);--> statement-breakpoint
CREATE TABLE `history` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	`isPending` integer DEFAULT false NOT NULL,
	`rejectionReason` text,
	`songRef` text DEFAULT '' NOT NULL,
	`title` text DEFAULT '' NOT NULL,
	`artist` text DEFAULT '' NOT NULL,
	`songType` text DEFAULT 'chords' NOT NULL,
	`viewedAt` integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE INDEX `history_by_viewed_at` ON `history` (`deleted`,`viewedAt`,`id`);--> statement-breakpoint
CREATE INDEX `history_by_pending` ON `history` (`isPending`);--> statement-breakpoint
CREATE TABLE `notes` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	`isPending` integer DEFAULT false NOT NULL,
	`rejectionReason` text,
	`baseUpdatedAt` integer,
	`songRef` text DEFAULT '' NOT NULL,
	`text` text DEFAULT '' NOT NULL
);
--> statement-breakpoint
CREATE INDEX `notes_by_pending` ON `notes` (`isPending`);--> statement-breakpoint
CREATE TABLE `song_drafts` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`artist` text NOT NULL,
	`key` text NOT NULL,
	`songUpdatedAt` integer,
	`body` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `song_prefs` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	`isPending` integer DEFAULT false NOT NULL,
	`rejectionReason` text,
	`songRef` text DEFAULT '' NOT NULL,
	`transpose` integer DEFAULT 0 NOT NULL,
	`scrollSpeed` integer DEFAULT 2 NOT NULL,
	`spelling` text,
	`capo` integer,
	`pinnedVoicings` text DEFAULT '[]' NOT NULL
);
--> statement-breakpoint
CREATE INDEX `song_prefs_by_pending` ON `song_prefs` (`isPending`);--> statement-breakpoint
CREATE TABLE `sync_state` (
	`id` integer PRIMARY KEY NOT NULL,
	`userId` text DEFAULT '' NOT NULL,
	`deviceId` text,
	`cursor` text,
	`lastSyncedAt` integer,
	`clockOffsetMs` integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE `user_songs` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	`isPending` integer DEFAULT false NOT NULL,
	`rejectionReason` text,
	`baseUpdatedAt` integer,
	`titleKey` text DEFAULT '' NOT NULL,
	`artistKey` text DEFAULT '' NOT NULL,
	`title` text DEFAULT '' NOT NULL,
	`artist` text,
	`key` text,
	`createdAt` integer DEFAULT 0 NOT NULL,
	`body` text DEFAULT '' NOT NULL
);
--> statement-breakpoint
CREATE INDEX `user_songs_by_title` ON `user_songs` (`deleted`,`titleKey`);--> statement-breakpoint
CREATE INDEX `user_songs_by_pending` ON `user_songs` (`isPending`);