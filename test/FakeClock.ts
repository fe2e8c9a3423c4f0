import type { Clock } from '@/src/time/Clock';

export class FakeClock implements Clock {
  private timers = new Set<{ callback: () => void; dueMs: number; intervalMs?: number }>();

  constructor(private timeMs = Date.UTC(2027, 0, 1)) {}

  get pendingTimerCount() {
    return this.timers.size;
  }

  getTimeMs() {
    return this.timeMs;
  }

  startTimeout(callback, delayMs) {
    return this.addTimer({ callback, dueMs: this.timeMs + delayMs });
  }

  startInterval(callback, intervalMs) {
    return this.addTimer({ callback, dueMs: this.timeMs + intervalMs, intervalMs });
  }

  /** Advances time and runs each due timer in order. Overdue timers run first. */
  advanceTime(durationMs) {
    const endMs = this.timeMs + durationMs;
    for (;;) {
      const [timer] = [...this.timers].sort((first, second) => first.dueMs - second.dueMs);
      if (!timer || timer.dueMs > endMs) break;
      this.timeMs = Math.max(this.timeMs, timer.dueMs);
      if (timer.intervalMs === undefined) this.timers.delete(timer);
      else timer.dueMs = this.timeMs + timer.intervalMs;
      timer.callback();
    }
    this.timeMs = endMs;
  }

  /** Advances time without running timers, as a blocked JS thread does. */
  stallThread(durationMs) {
    this.timeMs += durationMs;
  }

  private addTimer(timer) {
    this.timers.add(timer);
    return () => void this.timers.delete(timer);
  }
}
