import { START_TIME } from "@testing/database";

export const VALID_CODE = "123456";
export const SERVER_TIME = new Date(START_TIME).toISOString();

const NO_CHANGES = {
  favorites: [],
  categories: [],
  notes: [],
  songPrefs: [],
  history: [],
  userSongs: [],
};

export function buildSyncResponse({ changes = {}, ...fields } = {}) {
  const defaults = { serverTime: SERVER_TIME, rejected: [], hasMore: false };
  return Response.json({ ...defaults, ...fields, changes: { ...NO_CHANGES, ...changes } });
}

export function buildErrorResponse(status, code) {
  return Response.json({ code, message: "" }, { status });
}

export function failRequest() {
  throw new TypeError("Network request failed");
}

/** The user id is the email's local part, unless a test scripts another response. */
function buildDefaultResponse({ path, body }) {
  if (path === "/sync") {
    return buildSyncResponse();
  }
  if (path !== "/auth/verify") {
    return new Response(null, { status: 204 });
  }
  const [userId] = body.email.split("@");
  return body.code === VALID_CODE
    ? Response.json({ userId, token: `token-of-${userId}` })
    : buildErrorResponse(401, "code_not_valid");
}

/** Records each request, and accepts it unless the test has queued a handler. It merges nothing. */
export function createScriptedServer() {
  const queuedHandlers = [];
  const requests = [];

  return {
    apiUrl: "https://api.example.com",
    requests,
    queueHandler: (handler) => queuedHandlers.push(handler),
    listPushedRecords: (recordType) =>
      requests.flatMap(({ body }) => body?.changes?.[recordType] ?? []),
    clearRequests: () => requests.splice(0),
    async sendRequest(request) {
      const text = await request.text();
      const recordedRequest = {
        path: new URL(request.url).pathname,
        authorization: request.headers.get("Authorization"),
        byteCount: Buffer.byteLength(text),
        body: text ? JSON.parse(text) : undefined,
      };
      requests.push(recordedRequest);
      return (queuedHandlers.shift() ?? buildDefaultResponse)(recordedRequest);
    },
  };
}
