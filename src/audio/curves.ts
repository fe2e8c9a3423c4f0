export interface CurvePoint {
  time: number;
  value: number;
  /** The curve jumps to `value` at `time`. Otherwise it ramps linearly from the previous point. */
  isStep?: boolean;
}

/** A piecewise-linear function of time, ascending by `time` and constant beyond both ends. */
export type Curve = readonly CurvePoint[];

/** Duration of the ramp to a changed setting. */
export const SMOOTHING_SECONDS = 0.03;

function countPointsUpTo(curve: Curve, time: number): number {
  let count = 0;
  while (count < curve.length && curve[count].time <= time) count++;
  return count;
}

export function getCurveValue(curve: Curve, time: number): number {
  const nextIndex = countPointsUpTo(curve, time);
  if (nextIndex === 0) return curve[0].value;
  if (nextIndex === curve.length) return curve[curve.length - 1].value;
  const previous = curve[nextIndex - 1];
  const next = curve[nextIndex];
  const progress = next.isStep ? 0 : (time - previous.time) / (next.time - previous.time);
  return previous.value + (next.value - previous.value) * progress;
}

/** Replaces the points up to `time` with one point at `time`. */
export function trimCurveStart(curve: Curve, time: number, isStep: boolean): Curve {
  const trimmed: CurvePoint[] = [{ time, value: getCurveValue(curve, time), isStep }];
  for (let index = countPointsUpTo(curve, time); index < curve.length; index++) {
    trimmed.push(curve[index]);
  }
  return trimmed;
}

/** Replaces the points from `time` onwards with one point at `time`, unless it is Infinity. */
export function trimCurveEnd(curve: Curve, time: number): Curve {
  if (time === Infinity) return curve;
  const earlierPoints = curve.filter((point) => point.time < time);
  return [...earlierPoints, { time, value: getCurveValue(curve, time) }];
}

/** Follows `curve` until `startTime`, which can be Infinity, then ramps to 0 at `endTime`. */
export function fadeOutCurve(curve: Curve, startTime: number, endTime: number): Curve {
  if (startTime === Infinity) return curve;
  return [...trimCurveEnd(curve, startTime), { time: endTime, value: 0 }];
}

/** Ramps from the value of `curve` at `time` to `targetValue`. */
export function retargetCurve(
  curve: Curve,
  time: number,
  targetValue: number,
  durationSeconds = SMOOTHING_SECONDS,
): Curve {
  return [
    { time, value: getCurveValue(curve, time) },
    { time: time + durationSeconds, value: targetValue },
  ];
}
