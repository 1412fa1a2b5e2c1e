import type { Song } from "@/lib/songs";

function serializeSong({ songRef, key, updatedAt, ...song }: Song) {
  return {
    ...song,
    id: songRef,
    originalKey: key,
    artistMbid: null,
    ratingCount: 12,
    updatedAt: new Date(updatedAt).toISOString(),
  };
}

function searchSongs(songs: Song[], parameters: URLSearchParams) {
  const query = parameters.get("q").toLowerCase();
  const page = Number(parameters.get("page"));
  const limit = Number(parameters.get("limit"));
  const matches = songs.filter((song) => song.title.toLowerCase().includes(query));
  const items = matches.slice((page - 1) * limit, page * limit).map(serializeSong);
  return { items, next: matches.length > page * limit ? page + 1 : null };
}

/** Answers the catalog's endpoints from `songs`, which a test may change. */
export function createFakeCatalog(songs: Song[]) {
  return async (request: Request) => {
    const { pathname, searchParams } = new URL(request.url);
    if (pathname === "/songs") {
      return Response.json(searchSongs(songs, searchParams));
    }
    if (pathname === "/songs/batch") {
      const { ids } = await request.json();
      return Response.json({
        items: songs.filter((song) => ids.includes(song.songRef)).map(serializeSong),
      });
    }
    const song = songs.find(({ songRef }) => pathname === `/songs/${encodeURIComponent(songRef)}`);
    return song
      ? Response.json(serializeSong(song))
      : Response.json({ code: "song_not_found" }, { status: 404 });
  };
}
