import type { CancelTimer, Clock } from '@/src/time/Clock';

export const systemClock: Clock = {
  getTimeMs: () => Date.now(),
  startTimeout(callback: () => void, delayMs: number): CancelTimer {
    const timerId = setTimeout(callback, delayMs);
    return () => clearTimeout(timerId);
  },
  startInterval(callback: () => void, intervalMs: number): CancelTimer {
    const timerId = setInterval(callback, intervalMs);
    return () => clearInterval(timerId);
  },
};
