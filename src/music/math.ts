/** Floored modulo: the result has the sign of `divisor`, also when `value` is negative. */
export function floorMod(value: number, divisor: number): number {
  'worklet';
  return ((value % divisor) + divisor) % divisor;
}

export function clampValue(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(max, Math.max(min, value));
}
