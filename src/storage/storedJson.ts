import type { KeyValueStore } from "@/services/types";

/** Returns the JSON value stored under `key`, or undefined if it is absent or not JSON. */
export async function readStoredJson(store: KeyValueStore, key: string): Promise<unknown> {
  const json = await store.getItem(key);
  try {
    return json === null ? undefined : JSON.parse(json);
  } catch {
    return undefined;
  }
}
