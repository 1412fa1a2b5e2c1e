import { useEffect, useEffectEvent } from "react";

import { useDatabaseMutation } from "@/hooks/useDatabase";
import type { SongSummary } from "@/lib/songs";
import { recordSongView } from "@/storage/history";

/** Writes a history entry once, on mount. A refreshed copy of the song is not another view. */
export function useRecordSongView(song: SongSummary): void {
  const { mutate } = useDatabaseMutation(recordSongView);
  const recordView = useEffectEvent(() => mutate(song));
  useEffect(() => recordView(), []);
}
