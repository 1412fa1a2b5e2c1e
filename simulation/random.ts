import { createHash } from "node:crypto";

import { v4 as generateUuidV4 } from "uuid";

const UUID_BYTE_COUNT = 16;

/** A reproducible source of choices: the hashes of a seed and a counter. */
export class SeededRandom {
  private drawCount = 0;

  constructor(private readonly seed: string) {}

  /** An integer in 0..`count` - 1. */
  drawInteger(count: number): number {
    return this.drawBytes().readUInt32BE() % count;
  }

  drawBoolean(): boolean {
    return this.drawInteger(2) === 0;
  }

  /** Undefined if `items` is empty. */
  drawItem<Item>(items: readonly Item[]): Item | undefined {
    return items[this.drawInteger(items.length)];
  }

  drawUuid(): string {
    return generateUuidV4({ random: this.drawBytes().subarray(0, UUID_BYTE_COUNT) });
  }

  private drawBytes(): Buffer {
    this.drawCount += 1;
    return createHash("sha256").update(`${this.seed}:${this.drawCount}`).digest();
  }
}
