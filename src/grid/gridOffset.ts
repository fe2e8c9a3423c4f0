import { clampValue } from '@/src/music/math';
import {
  type AxialCoordinate,
  findHexForPitch,
  getPitchAtHex,
  isPlayablePitch,
  type Layout,
  MAX_PLAYABLE_MIDI,
  MIN_PLAYABLE_MIDI,
  type Tuning,
} from '@/src/music/pitchLayouts';

const COMPASS_STEP_PT = 40;

/** Screen hex (q, r) plays the pitch of hex (q − gridOffsetQ, r − gridOffsetR). */
export interface GridOffset {
  gridOffsetQ: number;
  gridOffsetR: number;
}

export type GridPosition = GridOffset & Tuning;

// `0 - value` in the next two functions, because `-value` would store negative zero.
export function getCenterHex({ gridOffsetQ, gridOffsetR }: GridOffset): AxialCoordinate {
  'worklet';
  return { q: 0 - gridOffsetQ, r: 0 - gridOffsetR };
}

function getOffsetForCenter({ q, r }: AxialCoordinate): GridOffset {
  return { gridOffsetQ: 0 - q, gridOffsetR: 0 - r };
}

export function getCenterPitch(position: GridPosition): number {
  return getPitchAtHex(getCenterHex(position), position);
}

export function getCompassSteps(distancePt: number): number {
  'worklet';
  return Math.trunc(distancePt / COMPASS_STEP_PT) || 0;
}

/** Moves the centre by `steps`. Each axis stops at the last hex with a playable pitch. */
export function panGridOffset(position: GridPosition, steps: AxialCoordinate): GridOffset {
  let center = getCenterHex(position);
  const target = { q: center.q + steps.q, r: center.r + steps.r };
  for (;;) {
    const { q, r } = center;
    const nextCenter = [
      { q: q + Math.sign(target.q - q), r },
      { q, r: r + Math.sign(target.r - r) },
    ].find((hex) => (hex.q !== q || hex.r !== r) && isPlayablePitch(getPitchAtHex(hex, position)));
    if (!nextCenter) return getOffsetForCenter(center);
    center = nextCenter;
  }
}

/** The offset that shows the current centre pitch at the centre of `layout`. */
export function getOffsetForLayout(position: GridPosition, layout: Layout): GridOffset {
  return getOffsetForCenter(
    findHexForPitch(getCenterPitch(position), { layout, tonic: position.tonic }, 0),
  );
}

/** Moves an unplayable centre to the nearest playable pitch. */
export function clampGridOffset(position: GridPosition): GridOffset {
  const center = getCenterHex(position);
  const midi = getCenterPitch(position);
  if (isPlayablePitch(midi)) return getOffsetForCenter(center);
  const clampedMidi = clampValue(midi, MIN_PLAYABLE_MIDI, MAX_PLAYABLE_MIDI);
  return getOffsetForCenter(findHexForPitch(clampedMidi, position, center.r));
}
