import { useState } from "react";

import { useSong, type SongState } from "@/hooks/useSong";
import { parseUserSongId } from "@/lib/songs";

type ReadySongState = Extract<SongState, { status: "ready" }>;

/**
 * Like `useSong`, but a catalog song stays ready once it has loaded. Offline, or for a song that
 * has left the catalog, removing the favorite deletes the only copy of the open sheet.
 */
export function useRetainedSong(songRef: string): SongState {
  const state = useSong(songRef);
  const [lastReadyState, setLastReadyState] = useState<ReadySongState | null>(null);
  const isCatalogSong = parseUserSongId(songRef) === null;

  if (state.status !== "ready") {
    return lastReadyState ?? state;
  }
  if (isCatalogSong && state.song !== lastReadyState?.song) {
    setLastReadyState(state);
  }
  return state;
}
