import assert from "node:assert/strict";
import { setTimeout as sleep } from "node:timers/promises";

import { connectSyncSocket } from "@/api/syncSocket";
import { getNoteText, saveNote } from "@/storage/notes";

import { Device } from "./device";
import type { LocalServer } from "./server";
import { deliverRequest } from "./transport";

const EMAIL = "live-update@example.com";
const SONG_REF = "Tide";
const DELIVERY_TIMEOUT_MS = 30_000;
const POLL_INTERVAL_MS = 2;

/** Returns the milliseconds from the start of a push until `receiver` has stored the note. */
async function deliverNote(sender: Device, receiver: Device, text: string): Promise<number> {
  const previousText = await getNoteText(sender.database, SONG_REF);
  await saveNote(sender.database, { songRef: SONG_REF, text, previousText });

  const startTime = performance.now();
  await sender.sync();
  while ((await getNoteText(receiver.database, SONG_REF)) !== text) {
    assert.ok(performance.now() - startTime < DELIVERY_TIMEOUT_MS, `Note "${text}" did not arrive`);
    await sleep(POLL_INTERVAL_MS);
  }
  return performance.now() - startTime;
}

/** Pushes notes to a device that only its socket can make sync, and returns each delay in ms. */
export async function deliverLiveUpdates(
  server: LocalServer,
  updateCount: number,
): Promise<number[]> {
  const sender = await Device.start(server, { name: "sender" });
  const receiver = await Device.start(server, {
    name: "receiver",
    connectSocket: connectSyncSocket,
  });
  await sender.signIn(EMAIL);
  await receiver.signIn(EMAIL);

  const delaysMs: number[] = [];
  await receiver.runWithTransport(deliverRequest, async () => {
    for (let index = 0; index < updateCount; index += 1) {
      delaysMs.push(await deliverNote(sender, receiver, `Verse ${index}`));
    }
  });
  await receiver.session.close();
  return delaysMs;
}
