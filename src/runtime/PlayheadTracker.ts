import type { AudioEngine } from '@/src/sequencer/AudioEngine';
import type { Playhead } from '@/src/sequencer/snapshot';
import type { PlayheadAnchor } from '@/src/state/transportSlice';
import type { Clock } from '@/src/time/Clock';

/** Above the jitter of an audio clock that advances once per 1024-frame hardware buffer. */
const MAX_DRIFT_MS = 30;
/** A smaller change is treated as noise in the latency estimate. */
const MIN_LATENCY_CHANGE_SECONDS = 0.01;

/** Converts the playhead to a wall-clock anchor that keeps its identity while it is accurate. */
export class PlayheadTracker {
  private anchor: PlayheadAnchor | null = null;
  private anchorLatency = 0;

  constructor(
    private readonly audioEngine: AudioEngine,
    private readonly clock: Clock,
  ) {}

  updateAnchor(playhead: Playhead | null): PlayheadAnchor | null {
    if (!playhead) {
      this.anchor = null;
      return null;
    }
    const { step, time, stepsPerSecond, outputLatency } = playhead;
    const measured: PlayheadAnchor = {
      step: step + (this.audioEngine.getCurrentTime() - time) * stepsPerSecond,
      timestampMs: this.clock.getTimeMs(),
      stepsPerMs: stepsPerSecond / 1000,
    };
    const latencyChange = Math.abs(outputLatency - this.anchorLatency);
    if (latencyChange >= MIN_LATENCY_CHANGE_SECONDS || !this.isAnchorAccurate(measured)) {
      this.anchor = measured;
      this.anchorLatency = outputLatency;
    }
    return this.anchor;
  }

  private isAnchorAccurate(measured: PlayheadAnchor): boolean {
    if (this.anchor?.stepsPerMs !== measured.stepsPerMs) return false;
    const { step, timestampMs, stepsPerMs } = this.anchor;
    const driftSteps = step + (measured.timestampMs - timestampMs) * stepsPerMs - measured.step;
    return Math.abs(driftSteps) <= MAX_DRIFT_MS * stepsPerMs;
  }
}
