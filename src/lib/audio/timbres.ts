import type { Instrument } from "@/lib/voicings";

export interface Timbre {
  /** Where the string is plucked or struck, as a fraction of its length. */
  excitationPosition: number;
  /** Harmonic n starts at 1 / n ** harmonicRolloff of the fundamental's amplitude. */
  harmonicRolloff: number;
  /** The loop filter's weight, 0 to 0.5. A higher value decays upper harmonics faster. */
  damping: number;
  /** The time for the amplitude to fall to 1 / e. */
  decaySeconds: number;
  noteDelaySeconds: number;
  /** One entry for each string of a note. A piano's unison strings beat slowly. */
  detuneCents: number[];
}

export const TIMBRES: Record<Instrument, Timbre> = {
  guitar: {
    excitationPosition: 0.17,
    harmonicRolloff: 1.15,
    damping: 0.3,
    decaySeconds: 0.9,
    noteDelaySeconds: 0.04,
    detuneCents: [0],
  },
  ukulele: {
    excitationPosition: 0.3,
    harmonicRolloff: 1.4,
    damping: 0.35,
    decaySeconds: 0.45,
    noteDelaySeconds: 0.035,
    detuneCents: [0],
  },
  piano: {
    excitationPosition: 0.125,
    harmonicRolloff: 1.8,
    damping: 0.08,
    decaySeconds: 1,
    noteDelaySeconds: 0.003,
    detuneCents: [-0.6, 0.6],
  },
};
