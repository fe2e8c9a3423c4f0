import { constrainField, RANGES } from '@/src/session/ranges';

const MS_PER_MINUTE = 60_000;
const MAX_TAP_COUNT = 8;
/** An interval that differs from the mean by more than this factor starts a new estimate. */
const MAX_INTERVAL_RATIO = 1.4;
const TAP_TIMEOUT_MS = (MS_PER_MINUTE / RANGES.tempoBpm.min) * MAX_INTERVAL_RATIO;

/** The least-squares slope of tap time over tap index. Requires at least two taps. */
function estimateIntervalMs(tapsMs: readonly number[]): number {
  const meanIndex = (tapsMs.length - 1) / 2;
  let covariance = 0;
  let variance = 0;
  tapsMs.forEach((tapMs, index) => {
    covariance += (index - meanIndex) * (tapMs - tapsMs[0]);
    variance += (index - meanIndex) ** 2;
  });
  return covariance / variance;
}

/**
 * Adds one tap per beat. Pass the returned `tapsMs` to the next call. `tempoBpm` is within the
 * session's range, or null for a first tap.
 */
export function addTempoTap(
  previousTapsMs: readonly number[],
  timestampMs: number,
): { tapsMs: number[]; tempoBpm: number | null } {
  const intervalMs = timestampMs - (previousTapsMs.at(-1) ?? -Infinity);
  if (intervalMs <= 0 || intervalMs > TAP_TIMEOUT_MS) {
    return { tapsMs: [timestampMs], tempoBpm: null };
  }
  const ratio = previousTapsMs.length > 1 ? intervalMs / estimateIntervalMs(previousTapsMs) : 1;
  const retainedCount = Math.max(ratio, 1 / ratio) > MAX_INTERVAL_RATIO ? 1 : MAX_TAP_COUNT - 1;
  const tapsMs = [...previousTapsMs.slice(-retainedCount), timestampMs];
  const tempoBpm = constrainField('tempoBpm', MS_PER_MINUTE / estimateIntervalMs(tapsMs));
  return { tapsMs, tempoBpm };
}
