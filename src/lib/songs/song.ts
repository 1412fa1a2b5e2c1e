export const SONG_TYPES = ["chords", "tab"] as const;

type SongType = (typeof SONG_TYPES)[number];

/** What a list row shows of a song. `artist` is "" when the song has none. */
export interface SongSummary {
  /** A catalog id, or "user:" and the id of an own song. */
  songRef: string;
  title: string;
  artist: string;
  type: SongType;
}

/** A song from any source: the catalog, a favorite's cached copy, or the user's own. */
export interface Song extends SongSummary {
  body: string;
  key: string | null;
  videoId: string | null;
  /** Milliseconds since the Unix epoch. */
  updatedAt: number;
}
