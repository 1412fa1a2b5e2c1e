import { formatChordPro, removeFields } from "@/lib/sheets";

import type { SongFields } from "./types";

const FIELD_NAMES = ["title", "artist", "key"] as const;
const EXTENSION = ".cho";
const FALLBACK_STEM = "Song";
/** At four bytes a character, the name stays below the 255 bytes that file systems allow. */
const MAX_STEM_LENGTH = 60;
/** Reserved by a file system or in a file URI, or invisible. */
const UNSAFE_CHARACTER_PATTERN = /[/\\:*?"<>|#%[\]{}^`\p{Cc}\p{Cf}]/gu;
const WINDOWS_DEVICE_PATTERN = /^(?:con|prn|aux|nul|com\d|lpt\d)(?:\.|$)/i;

export interface SongFile {
  fileName: string;
  text: string;
}

/** Writes a song as ChordPro. Its fields replace the title, artist and key that its body states. */
export function writeSongFile(song: SongFields): SongFile {
  const names = FIELD_NAMES.filter((name) => song[name]?.trim());
  const header = names.map((name) => `{${name}: ${collapseSpaces(song[name] ?? "")}}`).join("\n");
  const body = formatChordPro(removeFields(song.body, names));
  return { fileName: createFileName(song.title), text: `${header}\n\n${body}\n` };
}

function createFileName(title: string): string {
  const safeTitle = collapseSpaces(title.replace(UNSAFE_CHARACTER_PATTERN, " "));
  const shortTitle = [...safeTitle].slice(0, MAX_STEM_LENGTH).join("");
  const stem = shortTitle.replace(/^[. ]+|[. ]+$/g, "") || FALLBACK_STEM;
  return (WINDOWS_DEVICE_PATTERN.test(stem) ? `${FALLBACK_STEM} ${stem}` : stem) + EXTENSION;
}

function collapseSpaces(text: string): string {
  return text.replace(/\s+/g, " ").trim();
}
