import { array, string } from "yup";

import type { KeyValueStore } from "@/services/types";

import { readStoredJson } from "./storedJson";

/** The suffix is the format version. */
const RECENT_SEARCHES_KEY = "recentSearches.v1";
const MAX_RECENT_SEARCH_COUNT = 10;

const recentSearchesSchema = array(string().required()).required().strict();

/** Newest first. */
export async function listRecentSearches(store: KeyValueStore): Promise<string[]> {
  const queries = await readStoredJson(store, RECENT_SEARCHES_KEY);
  return recentSearchesSchema.isValidSync(queries) ? queries : [];
}

export function saveRecentSearches(store: KeyValueStore, queries: string[]): Promise<void> {
  return store.setItem(RECENT_SEARCHES_KEY, JSON.stringify(queries));
}

/** Returns `queries` with `query` first, and no other entry that differs from it only in case. */
export function prependRecentSearch(queries: string[], query: string): string[] {
  const otherQueries = queries.filter((other) => other.toLowerCase() !== query.toLowerCase());
  return [query, ...otherQueries].slice(0, MAX_RECENT_SEARCH_COUNT);
}
