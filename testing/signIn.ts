import { fireEvent, screen, userEvent } from "@testing-library/react-native";

import { createFakeServices } from "./fakeServices";
import { pressButton, renderApp } from "./renderApp";

export const VALID_CODE = "482913";

export function buildSyncResponse(rejected = []) {
  const changes = {
    favorites: [],
    categories: [],
    notes: [],
    songPrefs: [],
    history: [],
    userSongs: [],
  };
  return Response.json({ serverTime: new Date().toISOString(), changes, rejected, hasMore: false });
}

async function verifyCode(request: Request) {
  const { code } = await request.json();
  return code === VALID_CODE
    ? Response.json({ token: "token", userId: "user" })
    : Response.json({ code: "code_not_valid" }, { status: 401 });
}

/** Fake services whose server also has accounts. A test replaces an entry of `handlers`. */
export function createFakeAccountServices(catalogSongs = []) {
  const services = createFakeServices(catalogSongs);
  const handlers = {
    "/auth/request": jest.fn(async () => new Response(null, { status: 204 })),
    "/auth/verify": jest.fn(verifyCode),
    "/auth/sign-out": jest.fn(async () => new Response(null, { status: 204 })),
    "/account": jest.fn(async () => new Response(null, { status: 204 })),
    "/sync": jest.fn(async () => buildSyncResponse()),
  };

  function sendRequest(request: Request) {
    const handler = handlers[new URL(request.url).pathname];
    return handler && services.connectivity.isOnline
      ? handler(request)
      : services.sendRequest(request);
  }
  return { ...services, sendRequest, handlers };
}

/** Starts the app and asks for a code for sam@example.com. */
export async function requestCode(services = createFakeAccountServices()) {
  await renderApp(services);
  await pressButton("Settings");
  await pressButton("Sign in");
  await userEvent.paste(screen.getByLabelText("Email"), "sam@example.com");
  await pressButton("Send code");
  return services;
}

export async function enterCode(text: string) {
  fireEvent.changeText(await screen.findByLabelText("6-digit code"), text);
}

/** Ends on Settings, after the first sync. */
export async function signIn(services = createFakeAccountServices()) {
  await requestCode(services);
  await enterCode(VALID_CODE);
  await screen.findByText("Synced just now");
  return services;
}
