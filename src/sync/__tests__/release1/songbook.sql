-- A songbook file as release 1.0.0 wrote it. Never edit or regenerate it.
PRAGMA user_version = 1;

CREATE TABLE `categories` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	`isPending` integer DEFAULT false NOT NULL,
	`rejectionReason` text,
	`name` text DEFAULT '' NOT NULL,
	`sortIndex` integer DEFAULT 0 NOT NULL
);
INSERT INTO `categories` VALUES ('00000000-0000-4000-8000-000000000001', 1738411200000, 0, 0, NULL, 'Campfire', 1048576);
CREATE INDEX `categories_by_pending` ON `categories` (`isPending`);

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
INSERT INTO `favorites` VALUES ('db4c9c20-9364-5537-b4dc-7b6c56a078d4', 1738411200000, 0, 0, NULL, 'maree', 'the ferrymen', 's1', '00000000-0000-4000-8000-000000000001', 1048576, 1738411200000, 1, 'Marée', 'The Ferrymen', 'tab', 'G', 'abcdefghijk', 1735689600000, '[G]Pull the [Em7]ropes in');
INSERT INTO `favorites` VALUES ('50dbf4bb-7e48-543d-ab55-5a92b4cf5cea', 1738411260250, 1, 1, NULL, '', '', '', NULL, 0, 0, 0, '', '', 'chords', NULL, NULL, NULL, '');
INSERT INTO `favorites` VALUES ('358291c8-3db3-5961-9f77-182c11e33025', 1738411200000, 0, 0, NULL, 'прилив', 'ana', 'user:00000000-0000-4000-8000-000000000002', NULL, 3145728, 1738411200000, 0, 'Прилив', 'Ana', 'chords', 'Am', NULL, 1738411200000, '');
CREATE INDEX `favorites_by_sort_index` ON `favorites` (`deleted`,`sortIndex`,`id`);
CREATE INDEX `favorites_by_title` ON `favorites` (`deleted`,`titleKey`,`artistKey`);
CREATE INDEX `favorites_by_artist` ON `favorites` (`deleted`,`artistKey`,`titleKey`);
CREATE INDEX `favorites_by_added_at` ON `favorites` (`deleted`,`addedAt`,`sortIndex`);
CREATE INDEX `favorites_by_category` ON `favorites` (`deleted`,`categoryId`,`sortIndex`);
CREATE INDEX `favorites_by_pending` ON `favorites` (`isPending`);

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
INSERT INTO `history` VALUES ('00000000-0000-4000-8000-000000000003', 1738411200000, 0, 0, NULL, 's1', 'Marée', 'The Ferrymen', 'tab', 1738411200000);
CREATE INDEX `history_by_viewed_at` ON `history` (`deleted`,`viewedAt`,`id`);
CREATE INDEX `history_by_pending` ON `history` (`isPending`);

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
INSERT INTO `notes` VALUES ('3751da3c-fc96-57a2-9c60-6a777ee4dd45', 1738411260250, 0, 1, NULL, 1738411200000, 's1', 'Slower');
CREATE INDEX `notes_by_pending` ON `notes` (`isPending`);

CREATE TABLE `song_drafts` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`artist` text NOT NULL,
	`key` text NOT NULL,
	`songUpdatedAt` integer,
	`body` text NOT NULL
);
INSERT INTO `song_drafts` VALUES ('00000000-0000-4000-8000-000000000002', 'Отлив', 'Ana', 'Am', 1738411200000, '[Am]Row back');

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
INSERT INTO `song_prefs` VALUES ('3ec7ad02-c9dd-59f3-bf03-ef7c9ad0b239', 1738411200000, 0, 0, NULL, 's1', -3, 7, 'flat', 2, '[{"symbol":"G","instrument":"guitar","tuningId":"standard","positions":[3,2,0,0,0,3]}]');
CREATE INDEX `song_prefs_by_pending` ON `song_prefs` (`isPending`);

CREATE TABLE `sync_state` (
	`id` integer PRIMARY KEY NOT NULL,
	`userId` text DEFAULT '' NOT NULL,
	`deviceId` text,
	`cursor` text,
	`lastSyncedAt` integer,
	`clockOffsetMs` integer DEFAULT 0 NOT NULL
);
INSERT INTO `sync_state` VALUES (1, 'ana', '00000000-0000-4000-8000-000000000005', '2025-02-01T12:00:00.250Z', 1738411200000, 250);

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
INSERT INTO `user_songs` VALUES ('00000000-0000-4000-8000-000000000002', 1738411200000, 0, 0, NULL, 1738411200000, 'прилив', 'ana', 'Прилив', 'Ana', 'Am', 1738411200000, '[Am]Row 🎸');
CREATE INDEX `user_songs_by_title` ON `user_songs` (`deleted`,`titleKey`);
CREATE INDEX `user_songs_by_pending` ON `user_songs` (`isPending`);
