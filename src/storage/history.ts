import { desc, eq, gte, notInArray } from "drizzle-orm";

import { MAX_HISTORY_ENTRY_COUNT } from "@/lib/limits";
import type { SongSummary } from "@/lib/songs";

import type { Database } from "./database";
import {
  deleteRecords,
  editRecords,
  matchLiveRecords,
  stampInsert,
  stampUpdate,
  type Edit,
} from "./records";
import { history } from "./schema";

/** Reopening a song within this time updates its entry instead of adding one. */
const REOPEN_WINDOW_MS = 10 * 60 * 1000;

const NEWEST_FIRST = [desc(history.viewedAt), desc(history.id)];

export interface HistoryEntry extends SongSummary {
  id: string;
  viewedAt: number;
}

export function listHistory(database: Database): Promise<HistoryEntry[]> {
  return database.read((orm) =>
    orm
      .select({
        id: history.id,
        songRef: history.songRef,
        title: history.title,
        artist: history.artist,
        type: history.songType,
        viewedAt: history.viewedAt,
      })
      .from(history)
      .where(matchLiveRecords(history))
      .orderBy(...NEWEST_FIRST)
      .limit(MAX_HISTORY_ENTRY_COUNT),
  );
}

async function trimHistory(edit: Edit): Promise<void> {
  const newestIds = edit.orm
    .select({ id: history.id })
    .from(history)
    .where(matchLiveRecords(history))
    .orderBy(...NEWEST_FIRST)
    .limit(MAX_HISTORY_ENTRY_COUNT);
  await deleteRecords(edit, history, notInArray(history.id, newestIds));
}

async function upsertEntry(edit: Edit, entry: HistoryEntry): Promise<void> {
  const { id, songRef, title, artist, type, viewedAt } = entry;
  const payload = { songRef, title, artist, songType: type, viewedAt };
  await edit.orm
    .insert(history)
    .values({ id, ...payload, ...stampInsert(edit) })
    .onConflictDoUpdate({ target: history.id, set: { ...payload, ...stampUpdate(edit, history) } });
  await trimHistory(edit);
}

export function recordSongView(database: Database, song: SongSummary): Promise<void> {
  return editRecords(database, ["history"], async (edit) => {
    const isRecent = gte(history.viewedAt, edit.time - REOPEN_WINDOW_MS);
    const [recentEntry] = await edit.orm
      .select({ id: history.id })
      .from(history)
      .where(matchLiveRecords(history, eq(history.songRef, song.songRef), isRecent))
      .orderBy(...NEWEST_FIRST)
      .limit(1);
    const id = recentEntry?.id ?? database.generateUuid();
    await upsertEntry(edit, { ...song, id, viewedAt: edit.time });
  });
}

export function removeHistoryEntry(database: Database, id: string): Promise<void> {
  return editRecords(database, ["history"], (edit) =>
    deleteRecords(edit, history, eq(history.id, id)),
  );
}

export function restoreHistoryEntry(database: Database, entry: HistoryEntry): Promise<void> {
  return editRecords(database, ["history"], (edit) => upsertEntry(edit, entry));
}

export function clearHistory(database: Database): Promise<void> {
  return editRecords(database, ["history"], (edit) => deleteRecords(edit, history));
}
