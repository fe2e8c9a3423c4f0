import { floorMod } from './math';

export const LAYOUTS = ['thirdRows', 'tonnetz'] as const;
export type Layout = (typeof LAYOUTS)[number];

export const LAYOUT_NAMES: Record<Layout, string> = { thirdRows: 'Third-Rows', tonnetz: 'Tonnetz' };

export const MIN_PLAYABLE_MIDI = 21;
export const MAX_PLAYABLE_MIDI = 108;
const C_ROOT_MIDI = 48;

/** `q` increases to the right and `r` to the upper right. The root hex is (0, 0). */
export interface AxialCoordinate {
  q: number;
  r: number;
}

export interface Tuning {
  layout: Layout;
  tonic: number;
}

export function isPlayablePitch(midi: number): boolean {
  'worklet';
  return midi >= MIN_PLAYABLE_MIDI && midi <= MAX_PLAYABLE_MIDI;
}

export function getPitchAtHex({ q, r }: AxialCoordinate, { layout, tonic }: Tuning): number {
  'worklet';
  const interval =
    layout === 'thirdRows' ? 7 * Math.floor(q / 2) + 4 * floorMod(q, 2) + r : 7 * q + 4 * r;
  return C_ROOT_MIDI + tonic + interval;
}

/**
 * The hex that plays `midi` within three rows of `row`. Both layouts repeat every seven rows, so
 * exactly one exists. In Third-Rows it is on an even column, where a major triad starts.
 */
export function findHexForPitch(midi: number, tuning: Tuning, row: number): AxialCoordinate {
  'worklet';
  const columnsPerFifth = tuning.layout === 'thirdRows' ? 2 : 1;
  for (let r = row - 3; ; r++) {
    const interval = midi - getPitchAtHex({ q: 0, r }, tuning);
    if (interval % 7 === 0) return { q: (interval / 7) * columnsPerFifth, r };
  }
}

/**
 * Offsets from a result of `findHexForPitch` to every hex of the same pitch within `rowRadius`
 * rows, including (0, 0). They are equal for all pitches.
 */
export function getUnisonOffsets(layout: Layout, rowRadius: number): AxialCoordinate[] {
  const offsets: AxialCoordinate[] = [];
  for (let r = -rowRadius; r <= rowRadius; r++) {
    for (let q = -rowRadius; q <= rowRadius; q++) {
      if (getPitchAtHex({ q, r }, { layout, tonic: 0 }) === C_ROOT_MIDI) offsets.push({ q, r });
    }
  }
  return offsets;
}
