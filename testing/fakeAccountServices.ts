import { createFakeServices } from "./fakeServices";
import { createFakeSyncEndpoint } from "./fakeSyncEndpoint";

export const VALID_CODE = "482913";

function verifyCode({ code }) {
  return code === VALID_CODE
    ? Response.json({ token: "token", userId: "user" })
    : Response.json({ code: "code_not_valid" }, { status: 401 });
}

function buildEmptyResponse() {
  return new Response(null, { status: 204 });
}

/**
 * Fake services whose server also has one account. Devices that share `syncEndpoint` share its
 * records. Each entry of `handlers` takes a request's JSON body, and a test may replace its result.
 */
export function createFakeAccountServices(
  catalogSongs = [],
  syncEndpoint = createFakeSyncEndpoint(),
) {
  const services = createFakeServices(catalogSongs);
  const handlers = {
    "/auth/request": jest.fn(buildEmptyResponse),
    "/auth/verify": jest.fn(verifyCode),
    "/auth/sign-out": jest.fn(buildEmptyResponse),
    "/account": jest.fn(buildEmptyResponse),
    "/sync": jest.fn(syncEndpoint.answerRequest),
  };

  async function sendRequest(request: Request) {
    const handler = handlers[new URL(request.url).pathname];
    if (!handler || !services.connectivity.isOnline) {
      return services.sendRequest(request);
    }
    const bodyText = await request.text();
    return handler(bodyText === "" ? null : JSON.parse(bodyText));
  }
  return { ...services, sendRequest, handlers, syncEndpoint };
}
