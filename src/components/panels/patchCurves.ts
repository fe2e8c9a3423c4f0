import type { PatchParameters } from '@/src/session/model';
import {
  denormalizeValue,
  normalizeValue,
  type NumericRange,
  PATCH_RANGES,
} from '@/src/session/ranges';

/** Both coordinates are in [0, 1], and `y` increases upwards. */
export type CurvePoint = [x: number, y: number];

const MAX_STAGE_WIDTH = 0.42;
const FREQUENCY_AXIS: NumericRange = { min: 20, max: 24000, isLogarithmic: true };
const DECIBEL_AXIS: NumericRange = { min: -30, max: 28 };
const FILTER_POINT_COUNT = 64;

/** Attack, sustain and release. A stage's width is the square root of its time, so 1 ms shows. */
export function getEnvelopeCurve({ volume, attackMs, releaseMs }: PatchParameters): CurvePoint[] {
  const getStageWidth = (durationMs: number): number =>
    MAX_STAGE_WIDTH * Math.sqrt(durationMs / PATCH_RANGES.releaseMs.max);
  const releaseStart = 1 - MAX_STAGE_WIDTH;
  return [
    [0, 0],
    [getStageWidth(attackMs), volume],
    [releaseStart, volume],
    [releaseStart + getStageWidth(releaseMs), 0],
    [1, 0],
  ];
}

/** The magnitude response of a two-pole low-pass filter, up to where it leaves the chart. */
export function getFilterCurve(cutoffHz: number, resonance: number): CurvePoint[] {
  const positions = Array.from(
    { length: FILTER_POINT_COUNT + 1 },
    (_, index) => index / FILTER_POINT_COUNT,
  );
  // The cutoff is sampled too, because a high resonance peak is narrower than the spacing.
  positions.push(normalizeValue(cutoffHz, FREQUENCY_AXIS));
  return positions
    .sort((first, second) => first - second)
    .map((x) => {
      const ratio = denormalizeValue(x, FREQUENCY_AXIS) / cutoffHz;
      const gainDb = -20 * Math.log10(Math.hypot(1 - ratio ** 2, ratio / resonance));
      return [x, Math.max(0, normalizeValue(gainDb, DECIBEL_AXIS))];
    });
}
