import { MAX_FILE_BYTES, readSongFile, type FileRefusal, type SongFields } from "@/lib/songFiles";
import { normalizeSearchText } from "@/lib/songs";
import type { UserSongFields } from "@/lib/songs/validation";
import type { PickedFile } from "@/services/types";

export type Refusal = FileRefusal | { reason: "unreadable" };

export interface RefusedFile {
  fileName: string;
  refusal: Refusal;
}

export interface FoundSong {
  fields: UserSongFields;
  /** Whether an own song already has its title and artist. */
  isDuplicate: boolean;
}

export interface ImportResult {
  songs: FoundSong[];
  refusedFiles: RefusedFile[];
}

type SongName = Pick<UserSongFields, "title" | "artist">;

type FileResult = { status: "read"; songs: SongFields[] } | { status: "refused"; refusal: Refusal };

async function readPickedFile(file: PickedFile): Promise<FileResult> {
  if (file.byteCount > MAX_FILE_BYTES) {
    return { status: "refused", refusal: { reason: "fileTooLarge", limit: MAX_FILE_BYTES } };
  }
  try {
    return readSongFile(file.name, await file.readBytes());
  } catch {
    return { status: "refused", refusal: { reason: "unreadable" } };
  }
}

function buildNameKey({ title, artist }: SongName): string {
  return `${normalizeSearchText(title)}/${normalizeSearchText(artist)}`;
}

/** Reads one file at a time, so that only one file's bytes are in memory. */
export async function readPickedFiles(
  files: PickedFile[],
  ownSongs: SongName[],
): Promise<ImportResult> {
  const ownNameKeys = new Set(ownSongs.map(buildNameKey));
  const songs: FoundSong[] = [];
  const refusedFiles: RefusedFile[] = [];

  for (const file of files) {
    const result = await readPickedFile(file);
    if (result.status === "refused") {
      refusedFiles.push({ fileName: file.name, refusal: result.refusal });
      continue;
    }
    for (const song of result.songs) {
      const fields = { ...song, artist: song.artist ?? "", key: song.key ?? "" };
      songs.push({ fields, isDuplicate: ownNameKeys.has(buildNameKey(fields)) });
    }
  }
  return { songs, refusedFiles };
}
