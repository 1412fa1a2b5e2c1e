/** `npx tsx simulation/index.ts [--seeds COUNT] [--first-seed SEED]`: see docs/sync.md. */
import "../testing/registerSqlLoader";
import { parseArgs } from "node:util";

import { Semaphore } from "async-mutex";
import { number } from "yup";

import { deliverLiveUpdates } from "./liveUpdate";
import { runScenario, type ScenarioCounts } from "./scenario";
import { runWithServer, type LocalServer } from "./server";

const LIVE_UPDATE_COUNT = 3;
const PARALLEL_SEED_COUNT = 4;
const PROGRESS_INTERVAL_SEED_COUNT = 25;

const { values: options } = parseArgs({
  options: {
    seeds: { type: "string", default: "5" },
    "first-seed": { type: "string", default: "0" },
  },
});
const seedCount = number().label("--seeds").required().integer().min(1).validateSync(options.seeds);
const firstSeed = number()
  .label("--first-seed")
  .required()
  .integer()
  .validateSync(options["first-seed"]);

async function runSeeds(server: LocalServer): Promise<void> {
  const semaphore = new Semaphore(PARALLEL_SEED_COUNT);
  const results: ScenarioCounts[] = [];

  async function runSeed(seed: number): Promise<void> {
    try {
      results.push(await semaphore.runExclusive(() => runScenario(server, seed)));
      if (results.length % PROGRESS_INTERVAL_SEED_COUNT === 0) {
        console.log(`${results.length} seeds passed so far.`);
      }
    } catch (error) {
      console.error(`Seed ${seed} failed:`, error);
      process.exitCode = 1;
    }
  }

  function sumCounts(name: keyof ScenarioCounts): number {
    return results.reduce((total, counts) => total + counts[name], 0);
  }

  await Promise.all(Array.from({ length: seedCount }, (_, index) => runSeed(firstSeed + index)));
  console.log(
    `${results.length} of ${seedCount} seeds passed, with ${sumCounts("editCount")} edits, ` +
      `${sumCounts("faultCount")} faults and ${sumCounts("conflictCopyCount")} conflict copies.`,
  );
}

void runWithServer(async (server) => {
  await deliverLiveUpdates(server, LIVE_UPDATE_COUNT);
  await runSeeds(server);
});
