import type { CancelTimer, Clock } from '@/src/time/Clock';

/** The wall clock, which unlike `performance.now` has one origin on the UI and JS threads. */
export function getTimestampMs(): number {
  'worklet';
  return Date.now();
}

export const systemClock: Clock = {
  getTimeMs: getTimestampMs,
  startTimeout(callback: () => void, delayMs: number): CancelTimer {
    const timerId = setTimeout(callback, delayMs);
    return () => clearTimeout(timerId);
  },
  startInterval(callback: () => void, intervalMs: number): CancelTimer {
    const timerId = setInterval(callback, intervalMs);
    return () => clearInterval(timerId);
  },
};
