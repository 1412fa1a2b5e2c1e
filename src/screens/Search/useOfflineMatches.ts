import { useFavorites } from "@/hooks/useFavorites";
import { useUserSongs } from "@/hooks/useUserSongs";
import { parseUserSongId, type SongSummary } from "@/lib/songs";

const MAX_FAVORITE_MATCH_COUNT = 100;

/** The own songs and then the favorites that match `query`, or undefined until they are read. */
export function useOfflineMatches(query: string): SongSummary[] | undefined {
  const userSongs = useUserSongs(query);
  const favorites = useFavorites({
    filterText: query,
    sortOrder: "title",
    limit: MAX_FAVORITE_MATCH_COUNT,
  });
  if (userSongs.isPending || favorites.isPending) {
    return undefined;
  }
  const catalogFavorites = favorites.data?.filter(({ songRef }) => !parseUserSongId(songRef));
  return [...(userSongs.data ?? []), ...(catalogFavorites ?? [])];
}
