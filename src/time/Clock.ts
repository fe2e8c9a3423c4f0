export type CancelTimer = () => void;

/** Wall-clock time and timers. Musical time comes from the audio clock instead. */
export interface Clock {
  /** Milliseconds since the Unix epoch, which is also the time base of touch timestamps. */
  getTimeMs(): number;
  startTimeout(callback: () => void, delayMs: number): CancelTimer;
  startInterval(callback: () => void, intervalMs: number): CancelTimer;
}
