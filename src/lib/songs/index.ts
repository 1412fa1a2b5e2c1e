export { buildSearchKeys, normalizeSearchText } from "./searchKeys";
export { SONG_TYPES, type Song, type SongSummary } from "./song";
export { buildUserSongRef, parseUserSongId, USER_SONG_REF_PREFIX } from "./songRef";
