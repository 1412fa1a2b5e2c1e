import { parseSheet, removeFields } from "@/lib/sheets";

import { readTitleBlock } from "./readTitleBlock";
import type { SongFields } from "./types";

const EXTENSION_PATTERN = /\.[a-z][a-z\d]{1,7}$/i;
const ONSONG_EXTENSION_PATTERN = /\.onsong$/i;

/**
 * Moves a song's title, artist and key from its text to fields. Returns null if it has no content.
 */
export function readSong(text: string, fileName: string): SongFields | null {
  const { metadata, lines } = parseSheet(text);
  if (lines.length === 0 && metadata.title === null) return null;

  const isOnSong = ONSONG_EXTENSION_PATTERN.test(fileName);
  const block =
    metadata.title === null
      ? readTitleBlock(text, { isOnSong, hasArtist: metadata.artist !== null })
      : null;
  return {
    title: metadata.title ?? block?.title ?? getTitleFromFileName(fileName),
    artist: metadata.artist ?? block?.artist ?? null,
    key: metadata.key,
    body: removeFields(block?.remainder ?? text, ["title", "artist", "key"]),
  };
}

/** `Tin-Roof_Rag.txt` gives `Tin-Roof Rag`; hyphens separate words only if nothing else does. */
function getTitleFromFileName(fileName: string): string {
  const stem = fileName.normalize("NFC").replace(EXTENSION_PATTERN, "").replaceAll("_", " ");
  const title = stem.includes(" ") ? stem : stem.replaceAll("-", " ");
  return title.trim() || fileName;
}
