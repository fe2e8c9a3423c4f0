import { clampValue } from '@/src/music/math';

export interface NumericRange {
  min: number;
  max: number;
  isInteger?: boolean;
  /** Equal slider distances are equal ratios. Requires `min` > 0. */
  isLogarithmic?: boolean;
}

export const PATCH_RANGES = {
  volume: { min: 0, max: 1 },
  attackMs: { min: 1, max: 2000, isInteger: true, isLogarithmic: true },
  releaseMs: { min: 10, max: 4000, isInteger: true, isLogarithmic: true },
  cutoffHz: { min: 40, max: 18000, isLogarithmic: true },
  resonance: { min: 0.1, max: 20, isLogarithmic: true },
  filterEnvAmount: { min: -1, max: 1 },
  filterEnvDecayMs: { min: 10, max: 2000, isInteger: true, isLogarithmic: true },
} satisfies Record<string, NumericRange>;

/** The cutoff shift at a note's onset for a `filterEnvAmount` of 1. */
export const FILTER_ENV_OCTAVES = 4;

export type NumericPatchField = keyof typeof PATCH_RANGES;
export const NUMERIC_PATCH_FIELDS = Object.keys(PATCH_RANGES) as NumericPatchField[];

export const RANGES = {
  ...PATCH_RANGES,
  tonic: { min: 0, max: 11, isInteger: true },
  tempoBpm: { min: 40, max: 240, isInteger: true },
  hexSizePt: { min: 40, max: 120 },
  trackVolume: { min: 0, max: 1 },
  midi: { min: 0, max: 127, isInteger: true },
  velocity: { min: 0, max: 1 },
} satisfies Record<string, NumericRange>;

/** Rounds and clamps `value` to the range of `field`. Throws a RangeError unless it is finite. */
export function constrainField(field: keyof typeof RANGES, value: number): number {
  const { min, max, isInteger }: NumericRange = RANGES[field];
  if (!Number.isFinite(value)) {
    throw new RangeError(`${field} must be a number in [${min}, ${max}], received ${value}`);
  }
  return clampValue(isInteger ? Math.round(value) : value, min, max);
}

/** Maps `value` to its slider position in [0, 1]. */
export function normalizeValue(value: number, { min, max, isLogarithmic }: NumericRange): number {
  'worklet';
  return isLogarithmic ? Math.log(value / min) / Math.log(max / min) : (value - min) / (max - min);
}

/** The inverse of `normalizeValue`. A `position` outside [0, 1] gives the nearest bound. */
export function denormalizeValue(position: number, range: NumericRange): number {
  'worklet';
  const { min, max, isInteger, isLogarithmic } = range;
  const value = isLogarithmic ? min * (max / min) ** position : min + (max - min) * position;
  return clampValue(isInteger ? Math.round(value) : value, min, max);
}
