export { buildSearchKeys, normalizeText } from "./searchKeys";
export { SONG_TYPES, type Song, type SongSummary, type SongType } from "./song";
export { buildUserSongRef, parseUserSongId, USER_SONG_REF_PREFIX } from "./songRef";
