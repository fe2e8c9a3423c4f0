import type { CancelTimer, Clock } from '@/src/time/Clock';

/** A reusable timeout with at most one pending callback. */
export class Timeout {
  private cancelTimer: CancelTimer | undefined;

  constructor(
    private readonly clock: Clock,
    private readonly delayMs: number,
    private readonly callback: () => void,
  ) {}

  isPending(): boolean {
    return this.cancelTimer !== undefined;
  }

  /** Does nothing while pending. */
  start(): void {
    this.cancelTimer ??= this.clock.startTimeout(() => {
      this.cancelTimer = undefined;
      this.callback();
    }, this.delayMs);
  }

  cancel(): void {
    this.cancelTimer?.();
    this.cancelTimer = undefined;
  }
}
