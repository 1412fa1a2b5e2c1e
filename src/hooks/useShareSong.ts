import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { useShowToast } from "@/components/ui";
import { arrangeSheet, formatShareText, parseSheet } from "@/lib/sheets";
import { writeSongFile } from "@/lib/songFiles";
import type { Song } from "@/lib/songs";
import { getSongPrefs } from "@/storage/songPrefs";

import { buildArrangementOptions, listArrangementDetails } from "./useArrangement";
import { useDatabase } from "./useDatabase";
import { useServices } from "./useServices";
import { useSettings } from "./useSettings";

type ShareSong = (song: Song) => void;

function useShareMutation(share: (song: Song) => Promise<void>): ShareSong {
  const { t } = useTranslation("sheet");
  const showToast = useShowToast();
  return useMutation({
    mutationFn: share,
    onError: () => showToast({ message: t("share.failed") }),
  }).mutate;
}

/** Returns the function that shares a song as plain text, arranged by its stored prefs. */
export function useShareSong(): ShareSong {
  const database = useDatabase();
  const { shareSheet } = useServices();
  const { instrument } = useSettings();

  return useShareMutation(async ({ songRef, title, artist, key, body }) => {
    const options = buildArrangementOptions(key, await getSongPrefs(database, songRef), instrument);
    const arrangement = arrangeSheet(parseSheet(body), options);
    const details = listArrangementDetails(arrangement);
    await shareSheet.shareText(formatShareText(arrangement.sheet, { title, artist, details }));
  });
}

/** Returns the function that shares a song, as written, in a ChordPro file. */
export function useShareSongFile(): ShareSong {
  const { shareSheet } = useServices();

  return useShareMutation(async (song) => {
    const { fileName, text } = writeSongFile(song);
    await shareSheet.shareTextFile(fileName, text);
  });
}
