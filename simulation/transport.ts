import type { Services } from "@/services/types";

const REQUEST_TIMEOUT_MS = 300_000;

export type Transport = Services["sendRequest"];

/** Replaces the app's timeout with a long one, so that a busy machine adds no fault of its own. */
export function deliverRequest(request: Request): Promise<Response> {
  return fetch(request, { signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) });
}

export function failRequest(): Promise<Response> {
  return Promise.reject(new TypeError("Network request failed"));
}
