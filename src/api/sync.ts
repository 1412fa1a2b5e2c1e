import { buildBearerHeaders } from "./accounts";
import { fetchBody, type ApiClient, type ApiSchemas } from "./client";

/** Long enough for a full batch and a full page on a slow mobile connection. */
const SYNC_TIMEOUT_MS = 90_000;

type SyncRequest = ApiSchemas["SyncRequest"];

type SyncResponse = ApiSchemas["SyncResponse"];

export function postSync(api: ApiClient, token: string, body: SyncRequest): Promise<SyncResponse> {
  const headers = buildBearerHeaders(token);
  return fetchBody((signal) => api.POST("/sync", { body, headers, signal }), SYNC_TIMEOUT_MS);
}
