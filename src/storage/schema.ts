/**
 * The SQLite tables. Times are milliseconds since the Unix epoch. Every payload column is nullable
 * or has a default, because a tombstone has no payload. A body is its table's last column, so that
 * SQLite reads the other columns without loading it.
 */
import { index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { Spelling } from "@/lib/chords";
import type { PinnedVoicing } from "@/lib/diagrams";
import { SONG_TYPES } from "@/lib/songs";

export const DEFAULT_SCROLL_SPEED = 2;

export const syncColumns = {
  id: text().primaryKey(),
  updatedAt: integer().notNull(),
  deleted: integer({ mode: "boolean" }).notNull().default(false),
  isPending: integer({ mode: "boolean" }).notNull().default(false),
  /** Why the server refused this version of the record. */
  rejectionReason: text(),
};

export const textVersionColumns = {
  /** The server's version that the local text started from, or null if there is none. */
  baseUpdatedAt: integer(),
};

/** Derived by `buildSearchKeys` on every write of a title or artist; never synced. */
const searchKeyColumns = {
  titleKey: text().notNull().default(""),
  artistKey: text().notNull().default(""),
};

export const favorites = sqliteTable(
  "favorites",
  {
    ...syncColumns,
    ...searchKeyColumns,
    songRef: text().notNull().default(""),
    categoryId: text(),
    sortIndex: integer().notNull().default(0),
    addedAt: integer().notNull().default(0),
    /** Set when the catalog answers 404 for the song; never synced. */
    isRemovedFromCatalog: integer({ mode: "boolean" }).notNull().default(false),
    cachedTitle: text().notNull().default(""),
    cachedArtist: text().notNull().default(""),
    cachedType: text({ enum: SONG_TYPES }).notNull().default("chords"),
    cachedKey: text(),
    cachedVideoId: text(),
    cachedUpdatedAt: integer(),
    cachedBody: text().notNull().default(""),
  },
  (table) => [
    index("favorites_by_sort_index").on(table.deleted, table.sortIndex, table.id),
    index("favorites_by_title").on(table.deleted, table.titleKey, table.artistKey),
    index("favorites_by_artist").on(table.deleted, table.artistKey, table.titleKey),
    index("favorites_by_added_at").on(table.deleted, table.addedAt, table.sortIndex),
    index("favorites_by_category").on(table.deleted, table.categoryId, table.sortIndex),
    index("favorites_by_pending").on(table.isPending),
  ],
);

export const categories = sqliteTable(
  "categories",
  {
    ...syncColumns,
    name: text().notNull().default(""),
    sortIndex: integer().notNull().default(0),
  },
  (table) => [index("categories_by_pending").on(table.isPending)],
);

export const notes = sqliteTable(
  "notes",
  {
    ...syncColumns,
    ...textVersionColumns,
    songRef: text().notNull().default(""),
    text: text().notNull().default(""),
  },
  (table) => [index("notes_by_pending").on(table.isPending)],
);

export const songPrefs = sqliteTable(
  "song_prefs",
  {
    ...syncColumns,
    songRef: text().notNull().default(""),
    transpose: integer().notNull().default(0),
    scrollSpeed: integer().notNull().default(DEFAULT_SCROLL_SPEED),
    /** Null follows the song's key and chords. */
    spelling: text().$type<Spelling>(),
    /** Null follows the sheet's own capo. */
    capo: integer(),
    pinnedVoicings: text({ mode: "json" }).$type<PinnedVoicing[]>().notNull().default([]),
  },
  (table) => [index("song_prefs_by_pending").on(table.isPending)],
);

export const history = sqliteTable(
  "history",
  {
    ...syncColumns,
    songRef: text().notNull().default(""),
    title: text().notNull().default(""),
    artist: text().notNull().default(""),
    songType: text({ enum: SONG_TYPES }).notNull().default("chords"),
    viewedAt: integer().notNull().default(0),
  },
  (table) => [
    index("history_by_viewed_at").on(table.deleted, table.viewedAt, table.id),
    index("history_by_pending").on(table.isPending),
  ],
);

export const userSongs = sqliteTable(
  "user_songs",
  {
    ...syncColumns,
    ...textVersionColumns,
    ...searchKeyColumns,
    title: text().notNull().default(""),
    artist: text(),
    key: text(),
    createdAt: integer().notNull().default(0),
    body: text().notNull().default(""),
  },
  (table) => [
    index("user_songs_by_title").on(table.deleted, table.titleKey),
    index("user_songs_by_pending").on(table.isPending),
  ],
);

/** The Editor's unsaved text; never synced. */
export const songDrafts = sqliteTable("song_drafts", {
  id: text().primaryKey(),
  title: text().notNull(),
  artist: text().notNull(),
  key: text().notNull(),
  /** The `updatedAt` of the song when the edit began, or null for a new song. */
  songUpdatedAt: integer(),
  body: text().notNull(),
});

/** At most one row, absent until the first sign-in. */
export const syncState = sqliteTable("sync_state", {
  id: integer().primaryKey(),
  /** The account that the cursor and the pending flags refer to. */
  userId: text().notNull().default(""),
  /** Lets the server tell this device's unacknowledged edits from those of another device. */
  deviceId: text(),
  cursor: text(),
  lastSyncedAt: integer(),
  /** The server's clock minus the device's. */
  clockOffsetMs: integer().notNull().default(0),
});

export const RECORD_TABLES = { favorites, categories, notes, songPrefs, history, userSongs };

export type RecordType = keyof typeof RECORD_TABLES;

export type RecordTable = (typeof RECORD_TABLES)[RecordType];

export type RecordRows = { [Type in RecordType]: (typeof RECORD_TABLES)[Type]["$inferSelect"] };

export type NewRecordRows = { [Type in RecordType]: (typeof RECORD_TABLES)[Type]["$inferInsert"] };

/** In upload order: typed text first, and each record before those that refer to it. */
export const RECORD_TYPES: RecordType[] = [
  "userSongs",
  "notes",
  "categories",
  "favorites",
  "songPrefs",
  "history",
];
