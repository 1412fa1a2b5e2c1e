import { randomUUID } from "node:crypto";

import { START_TIME } from "@testing/database";
import { createFakeKeyValueStore, createFakeTokenStore } from "@testing/fakeStores";
import { createInMemorySqlOpener } from "@testing/sqlConnections";

import { createApiClient } from "@/api/client";

import { openAccountSession } from "../index";
import { createScriptedServer, VALID_CODE } from "./scriptedServer";

/** Resolves when `store` next changes to `status`. */
export function waitForStatus(store, status) {
  return new Promise((resolve) => {
    store.subscribe((state) => state.status === status && resolve(state));
  });
}

/** A newly installed app, with a scripted server and a socket that the test fires. */
export async function createSessionFixture() {
  const server = createScriptedServer();
  const socketListeners = new Set();
  const services = {
    apiUrl: server.apiUrl,
    openSqlConnection: createInMemorySqlOpener(),
    getTime: () => START_TIME,
    generateUuid: () => randomUUID(),
    keyValueStore: createFakeKeyValueStore(),
    tokenStore: createFakeTokenStore(),
  };
  const api = createApiClient(server);

  function connectSocket(_apiUrl, _token, onChange) {
    socketListeners.add(onChange);
    return () => socketListeners.delete(onChange);
  }

  const app = {
    server,
    services,
    api,
    socketListeners,
    session: await openAccountSession(services, api, connectSocket),
    get account() {
      return app.session.accountStore.getState();
    },
    /** Signs in, and waits for the first sync. */
    async signIn(email = "ana@example.com") {
      await app.session.verifyCode(email, VALID_CODE);
      await app.session.requestSync();
    },
    async restart() {
      await app.session.close();
      app.session = await openAccountSession(services, api, connectSocket);
    },
  };
  return app;
}
