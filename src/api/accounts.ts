import type { Middleware } from "openapi-fetch";

import type { Unsubscribe } from "@/services/types";

import { callApi, fetchBody, type ApiClient, type ApiSchemas } from "./client";

export function buildBearerHeaders(token: string): { Authorization: string } {
  return { Authorization: `Bearer ${token}` };
}

/** Sends `token` with every call of `api` that does not name a token itself. */
export function attachBearerToken(api: ApiClient, token: string): Unsubscribe {
  const middleware: Middleware = {
    onRequest({ request }) {
      if (!request.headers.has("Authorization")) {
        request.headers.set("Authorization", buildBearerHeaders(token).Authorization);
      }
    },
  };
  api.use(middleware);
  return () => api.eject(middleware);
}

export async function requestSignInCode(api: ApiClient, email: string): Promise<void> {
  await callApi((signal) => api.POST("/auth/request", { body: { email }, signal }));
}

export function verifySignInCode(
  api: ApiClient,
  email: string,
  code: string,
): Promise<ApiSchemas["Credentials"]> {
  return fetchBody((signal) => api.POST("/auth/verify", { body: { email, code }, signal }));
}

export async function revokeToken(api: ApiClient, token: string): Promise<void> {
  const headers = buildBearerHeaders(token);
  await callApi((signal) => api.POST("/auth/sign-out", { headers, signal }));
}

export async function deleteServerAccount(api: ApiClient, token: string): Promise<void> {
  const headers = buildBearerHeaders(token);
  await callApi((signal) => api.DELETE("/account", { headers, signal }));
}
