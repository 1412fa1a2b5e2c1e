import type { Connectivity } from "@/services/types";

export function createFakeConnectivity(): Connectivity {
  return {
    subscribe(listener) {
      const subscription = new AbortController();
      window.addEventListener("online", () => listener(true), { signal: subscription.signal });
      window.addEventListener("offline", () => listener(false), { signal: subscription.signal });
      listener(navigator.onLine);
      return () => subscription.abort();
    },
  };
}
