import createClient, { type Client } from "openapi-fetch";

import type { Services } from "@/services/types";

import { ApiError, NetworkError } from "./errors";
import type { components, paths } from "./schema";

const DEFAULT_TIMEOUT_MS = 10_000;

export type ApiClient = Client<paths>;

export type ApiSchemas = components["schemas"];

interface ApiResult<Body> {
  data?: Body;
  error?: ApiSchemas["Error"];
  response: Response;
}

type ApiCall<Body> = (signal: AbortSignal) => Promise<ApiResult<Body>>;

export function createApiClient(services: Pick<Services, "apiUrl" | "sendRequest">): ApiClient {
  return createClient<paths>({ baseUrl: services.apiUrl, fetch: services.sendRequest });
}

async function callWithTimeout<Body>(
  call: ApiCall<Body>,
  timeoutMs: number,
): Promise<ApiResult<Body>> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    return await call(controller.signal);
  } catch (cause) {
    throw new NetworkError(`The API sent no readable response within ${timeoutMs} ms`, { cause });
  } finally {
    clearTimeout(timer);
  }
}

/** Runs `call` and returns its body, if it has one. Throws `NetworkError` or `ApiError`. */
export async function callApi<Body>(
  call: ApiCall<Body>,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Promise<Body | undefined> {
  const { data, error, response } = await callWithTimeout(call, timeoutMs);
  if (!response.ok) {
    throw new ApiError(response.status, error?.code);
  }
  return data;
}

/** As `callApi`, for an endpoint whose response always has a body. */
export async function fetchBody<Body>(call: ApiCall<Body>, timeoutMs?: number): Promise<Body> {
  const body = await callApi(call, timeoutMs);
  if (body === undefined) {
    throw new NetworkError("The API response has no body");
  }
  return body;
}
