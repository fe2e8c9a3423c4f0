import { floorMod } from './math';

export const MODES = [
  'ionian',
  'dorian',
  'phrygian',
  'lydian',
  'mixolydian',
  'aeolian',
  'locrian',
] as const;

export type Mode = (typeof MODES)[number];

export interface MusicalKey {
  /** Pitch class in [0, 11], where 0 is C. */
  tonic: number;
  mode: Mode;
}

export const MODE_NAMES: Record<Mode, string> = {
  ionian: 'Ionian',
  dorian: 'Dorian',
  phrygian: 'Phrygian',
  lydian: 'Lydian',
  mixolydian: 'Mixolydian',
  aeolian: 'Aeolian',
  locrian: 'Locrian',
};

const IONIAN_INTERVALS = [0, 2, 4, 5, 7, 9, 11];

/** Semitones from the tonic of the relative Ionian scale to the tonic of `mode`. */
export function getModeOffset(mode: Mode): number {
  return IONIAN_INTERVALS[MODES.indexOf(mode)];
}

/** The seven intervals of `mode` above its tonic, in ascending semitones. */
export function getModeIntervals(mode: Mode): number[] {
  const modeOffset = getModeOffset(mode);
  return IONIAN_INTERVALS.map((interval) => floorMod(interval - modeOffset, 12)).sort(
    (first, second) => first - second,
  );
}

/** The zero-based scale degree of `midi`, or null when it is out of scale. */
export function getScaleDegree(midi: number, { tonic, mode }: MusicalKey): number | null {
  const ionianDegree = IONIAN_INTERVALS.indexOf(floorMod(midi - tonic + getModeOffset(mode), 12));
  return ionianDegree === -1 ? null : floorMod(ionianDegree - MODES.indexOf(mode), 7);
}
