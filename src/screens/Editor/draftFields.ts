import type { Song } from "@/lib/songs";
import { SONG_FIELD_NAMES, type UserSongFields } from "@/lib/songs/validation";
import type { SongDraft } from "@/storage/songDrafts";

export const EMPTY_FIELDS: UserSongFields = { title: "", artist: "", key: "", body: "" };

export function getSongFields({ title, artist, key, body }: Song): UserSongFields {
  return { title, artist, key: key ?? "", body };
}

export function areFieldsEqual(left: UserSongFields, right: UserSongFields): boolean {
  return SONG_FIELD_NAMES.every((name) => left[name] === right[name]);
}

/**
 * Updates the draft's untouched fields after a sync replaced `oldSong` with `newSong`. If a typed
 * field hides a change, `songUpdatedAt` stays, so that a save keeps both versions.
 */
export function applySongUpdate(draft: SongDraft, oldSong: Song, newSong: Song): SongDraft {
  const oldFields = getSongFields(oldSong);
  const newFields = getSongFields(newSong);
  const fields = { ...draft.fields };
  let hasUnseenText = draft.songUpdatedAt !== oldSong.updatedAt;

  for (const name of SONG_FIELD_NAMES) {
    if (fields[name] === oldFields[name]) {
      fields[name] = newFields[name];
    } else if (newFields[name] !== oldFields[name]) {
      hasUnseenText = true;
    }
  }
  return {
    ...draft,
    fields,
    songUpdatedAt: hasUnseenText ? draft.songUpdatedAt : newSong.updatedAt,
  };
}
