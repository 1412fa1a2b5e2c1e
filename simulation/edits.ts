/** Random edits of favorites, categories, prefs and history, through the app's repositories. */
import assert from "node:assert/strict";
import { setImmediate } from "node:timers/promises";

import { MAX_HISTORY_ENTRY_COUNT, TRANSPOSE_OFFSET_RANGE } from "@/lib/limits";
import type { Song } from "@/lib/songs";
import {
  createCategory,
  deleteCategory,
  listCategories,
  moveCategory,
  renameCategory,
} from "@/storage/categories";
import type { Database } from "@/storage/database";
import {
  addFavorites,
  listFavorites,
  moveFavorite,
  removeFavorite,
  setFavoriteCategory,
} from "@/storage/favorites";
import { listHistory, recordSongView, removeHistoryEntry } from "@/storage/history";
import type { Move } from "@/storage/ordering";
import { updateSongPrefs } from "@/storage/songPrefs";
import { listUserSongs } from "@/storage/userSongs";

import { buildSong } from "../testing/songs";
import type { EditLog } from "./editLog";
import type { SeededRandom } from "./random";

/** Few songs, so that devices often edit the same record. */
const CATALOG_SONGS = ["Tide", "Ember", "Harbor"].map((title) => buildSong(title));
const MOVABLE_FAVORITE_COUNT = 10;

export interface EditContext {
  database: Database;
  random: SeededRandom;
  log: EditLog;
}

export type RandomEdit = (context: EditContext) => Promise<unknown>;

/** A catalog song, or the first of the user's own. */
export async function drawSong({ database, random }: EditContext): Promise<Song> {
  const ownSongs = (await listUserSongs(database))
    .slice(0, 1)
    .map((song) => buildSong(song.title, song));
  const song = random.drawItem([...CATALOG_SONGS, ...ownSongs]);
  assert.ok(song);
  return song;
}

async function drawCategoryId({ database, random }: EditContext): Promise<string | null> {
  return random.drawItem(await listCategories(database))?.id ?? null;
}

function drawMove(random: SeededRandom, records: { id: string }[]): Move | undefined {
  const [record, target] = [random.drawItem(records), random.drawItem(records)];
  const side = random.drawBoolean() ? "before" : "after";
  return record && target && { id: record.id, side, targetId: target.id };
}

const FAVORITE_EDITS: Record<string, RandomEdit> = {
  async add(context) {
    await addFavorites(context.database, [await drawSong(context)], await drawCategoryId(context));
  },
  async remove(context) {
    await removeFavorite(context.database, (await drawSong(context)).songRef);
  },
  async categorize(context) {
    const { songRef } = await drawSong(context);
    await setFavoriteCategory(context.database, songRef, await drawCategoryId(context));
  },
  async move({ database, random }) {
    const favorites = await listFavorites(database, {
      sortOrder: "custom",
      limit: MOVABLE_FAVORITE_COUNT,
    });
    const move = drawMove(random, favorites);
    return move && moveFavorite(database, move);
  },
};

const CATEGORY_EDITS: Record<string, RandomEdit> = {
  create: ({ database, log }) => createCategory(database, `Set ${log.editCount}`),
  async rename(context) {
    const id = await drawCategoryId(context);
    return id && renameCategory(context.database, id, `Set ${context.log.editCount}`);
  },
  async delete(context) {
    const id = await drawCategoryId(context);
    return id && deleteCategory(context.database, id);
  },
  async move({ database, random }) {
    const move = drawMove(random, await listCategories(database));
    return move && moveCategory(database, move);
  },
};

const SHEET_EDITS: Record<string, RandomEdit> = {
  async transpose(context) {
    const { songRef } = await drawSong(context);
    const transpose = context.random.drawInteger(TRANSPOSE_OFFSET_RANGE.max + 1);
    await updateSongPrefs(context.database, songRef, { transpose });
  },
  view: async (context) => recordSongView(context.database, await drawSong(context)),
  async removeFromHistory({ database, random }) {
    const entry = random.drawItem(await listHistory(database));
    return entry && removeHistoryEntry(database, entry.id);
  },
};

export const RECORD_EDITS = [FAVORITE_EDITS, CATEGORY_EDITS, SHEET_EDITS].flatMap((edits) =>
  Object.values(edits),
);

/** Views so many songs that the histories of three devices exceed the limit, and need paging. */
export async function fillHistory({ database }: EditContext): Promise<void> {
  for (let index = 0; index < MAX_HISTORY_ENTRY_COUNT / 2; index += 1) {
    await recordSongView(database, buildSong(`Etude ${index}`));
    // sql.js is synchronous, so this loop would otherwise block the requests of other seeds.
    await setImmediate();
  }
}
