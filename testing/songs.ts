import type { Song } from "@/lib/songs";

/** A catalog song whose `songRef` is its title. */
export function buildSong(title: string, overrides: Partial<Song> = {}): Song {
  return {
    songRef: title,
    title,
    artist: "The Ferrymen",
    type: "chords",
    body: "[G]Pull the [Em7]ropes in",
    key: "G",
    videoId: null,
    updatedAt: Date.parse("2025-01-01T00:00:00Z"),
    ...overrides,
  };
}
