export const USER_SONG_REF_PREFIX = "user:";

export function buildUserSongRef(userSongId: string): string {
  return USER_SONG_REF_PREFIX + userSongId;
}

/** Returns the own song's id in `songRef`, or null when it names a catalog song. */
export function parseUserSongId(songRef: string): string | null {
  return songRef.startsWith(USER_SONG_REF_PREFIX)
    ? songRef.slice(USER_SONG_REF_PREFIX.length)
    : null;
}
