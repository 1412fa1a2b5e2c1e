import assert from "node:assert/strict";

import { Actor } from "./actor";
import { Device } from "./device";
import { EditLog } from "./editLog";
import { fillHistory } from "./edits";
import { assertInvariants, assertSameRecords } from "./invariants";
import { SeededRandom } from "./random";
import type { LocalServer } from "./server";
import { readSnapshot, type Snapshot } from "./snapshot";
import { deliverRequest } from "./transport";

const HOUR_MS = 60 * 60 * 1000;
const CLOCK_SKEWS_MS = [-HOUR_MS, 0, HOUR_MS];
const ROUND_COUNT = 2;
const STEP_COUNT_PER_ROUND = 60;
/** Every seed that is a multiple of this starts with long histories. */
const LONG_HISTORY_SEED_INTERVAL = 100;
/** Every seed that is a multiple of this ends with a move to a new account. */
const NEW_ACCOUNT_SEED_INTERVAL = 10;
/** Each pass can cause one more change: a conflict copy, or the removal of a song's favorite. */
const FINAL_SYNC_PASS_COUNT = 3;

export interface ScenarioCounts {
  editCount: number;
  faultCount: number;
  conflictCopyCount: number;
}

async function runRound(actors: Actor[], random: SeededRandom): Promise<void> {
  // Offline, so the device's delayed requests stay authorized.
  await random.drawItem(actors)?.device.session.signOut();
  for (let step = 0; step < STEP_COUNT_PER_ROUND; step += 1) {
    await random.drawItem(actors)?.runRandomStep();
  }
  // An address has one live code, so its devices sign in one at a time.
  for (const actor of actors.filter(({ device }) => !device.isSignedIn)) {
    await actor.signInOrSync();
  }
  await Promise.all(actors.map(({ device }) => device.sync()));
}

async function syncAllDevices(actors: Actor[]): Promise<void> {
  for (let pass = 0; pass < FINAL_SYNC_PASS_COUNT; pass += 1) {
    for (const actor of actors) {
      await actor.deliverDelayedRequests();
      await actor.device.sync();
    }
  }
}

/** Deletes the account of `device`, and returns what a new device pulls from its next account. */
async function moveToNewAccount(
  server: LocalServer,
  device: Device,
  email: string,
): Promise<Snapshot> {
  await device.runWithTransport(deliverRequest, () => device.session.deleteAccount());
  await device.signIn(email);
  const newDevice = await Device.start(server, { name: email });
  await newDevice.signIn(email);
  return readSnapshot(newDevice.database);
}

/** Runs three devices of one user, who start as guests. Throws if an invariant is violated. */
export async function runScenario(server: LocalServer, seed: number): Promise<ScenarioCounts> {
  const random = new SeededRandom(String(seed));
  const log = new EditLog();
  const devices = await Promise.all(
    CLOCK_SKEWS_MS.map((clockSkewMs, index) =>
      Device.start(server, { name: `${seed}/${index}`, clockSkewMs }),
    ),
  );
  const actors = devices.map(
    (device) => new Actor(device, `seed-${seed}@example.com`, random, log),
  );

  if (seed % LONG_HISTORY_SEED_INTERVAL === 0) {
    await Promise.all(actors.map((actor) => actor.applyEdit(fillHistory)));
  }
  for (let round = 0; round < ROUND_COUNT; round += 1) {
    await runRound(actors, random);
  }
  await syncAllDevices(actors);

  const [firstDevice] = devices;
  assert.ok(firstDevice);
  const expected = await readSnapshot(firstDevice.database);
  for (const { device, errorStatuses } of actors) {
    const snapshot = await readSnapshot(device.database);
    assert.deepEqual(errorStatuses, []);
    assertSameRecords(snapshot, expected);
    assertInvariants(snapshot, log);
  }
  if (seed % NEW_ACCOUNT_SEED_INTERVAL === 0) {
    const email = `next-${seed}@example.com`;
    assertSameRecords(await moveToNewAccount(server, firstDevice, email), expected);
  }

  const copies = [...expected.values()].filter(
    (row) => "body" in row && row.title.endsWith("(conflict copy)"),
  );
  const faultCount = actors.reduce((total, actor) => total + actor.faultCount, 0);
  return { editCount: log.editCount, faultCount, conflictCopyCount: copies.length };
}
