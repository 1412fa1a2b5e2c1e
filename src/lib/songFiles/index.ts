export { MAX_FILE_BYTES, readSongFile } from "./readSongFile";
export type { FileRefusal, SongFields } from "./types";
export { writeSongFile } from "./writeSongFile";
