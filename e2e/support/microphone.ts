import { mkdirSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import { encodeWav } from "../../src/lib/audio/encodeWav";
import { SAMPLE_RATE_HZ } from "../../src/lib/audio/pcm";
import { test as appTest } from "./app";

const TONE_FREQUENCY_HZ = 220;
const QUIET_SECONDS = 15;
const TOTAL_SECONDS = 45;
/** 5 dB below and above the silence threshold. */
const QUIET_DBFS = -50;
const PLAYING_DBFS = -40;

function synthesizeInput() {
  return Float32Array.from({ length: TOTAL_SECONDS * SAMPLE_RATE_HZ }, (_, index) => {
    const seconds = index / SAMPLE_RATE_HZ;
    const level = seconds < QUIET_SECONDS ? QUIET_DBFS : PLAYING_DBFS;
    const amplitude = Math.SQRT2 * 10 ** (level / 20);
    return amplitude * Math.sin(2 * Math.PI * TONE_FREQUENCY_HZ * seconds);
  });
}

/** Chromium's microphone hears a quiet hum for 15 s after it opens, and then a played note. */
export const test = appTest.extend({
  permissions: ["microphone"],
  launchOptions: async ({ launchOptions }, runTests, { project, workerIndex }) => {
    const wavPath = join(project.outputDir, `microphone-${workerIndex}.wav`);
    mkdirSync(project.outputDir, { recursive: true });
    writeFileSync(wavPath, encodeWav(synthesizeInput()));
    await runTests({
      ...launchOptions,
      args: [
        "--use-fake-ui-for-media-stream",
        "--use-fake-device-for-media-stream",
        `--use-file-for-fake-audio-capture=${wavPath}`,
      ],
    });
  },
});
