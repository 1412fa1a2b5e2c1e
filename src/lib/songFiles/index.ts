export { MAX_FILE_BYTES, readSongFile } from "./readSongFile";
export type { FileRefusal, SongFields, SongFileResult } from "./types";
export { type SongFile, writeSongFile } from "./writeSongFile";
