import { openTestDatabase } from "@testing/database";

import { createApiClient } from "@/api/client";
import { deriveRecordId } from "@/storage/records";
import { bindToAccount } from "@/storage/sync/state";

import { syncDatabase } from "../engine";
import { getSyncSummary } from "../index";
import { buildSyncResponse, createScriptedServer } from "./scriptedServer";

export const REMOTE_TIME = "2025-03-01T12:00:30.000Z";

export function buildRemoteNote(text) {
  return {
    id: deriveRecordId("notes", "Tide"),
    updatedAt: REMOTE_TIME,
    deleted: false,
    songRef: "Tide",
    text,
  };
}

export async function createEngineFixture() {
  const { database, clock } = await openTestDatabase();
  await bindToAccount(database, "ana");
  const server = createScriptedServer();
  const controller = new AbortController();
  const target = {
    database,
    api: createApiClient(server),
    token: "token",
    signal: controller.signal,
  };

  return {
    database,
    clock,
    server,
    controller,
    countPending: async () => (await getSyncSummary(database)).pendingCount,
    /** Syncs, with one response for each of `pages`. */
    runSync(...pages) {
      pages.forEach((page) => server.queueHandler(() => buildSyncResponse(page)));
      return syncDatabase(target);
    },
  };
}
