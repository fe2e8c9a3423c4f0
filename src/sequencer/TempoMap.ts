import { STEPS_PER_BEAT } from '@/src/session/model';

/** How far into the past conversions stay exact. Covers output latency and late touch events. */
export const TEMPO_HISTORY_SECONDS = 10;

interface TempoSegment {
  time: number;
  step: number;
  stepSeconds: number;
}

function getStepSeconds(tempoBpm: number): number {
  return 60 / tempoBpm / STEPS_PER_BEAT;
}

/**
 * Converts between audio time and fractional steps. Each result is computed from the anchor of
 * one constant-tempo segment, so rounding errors do not accumulate.
 */
export class TempoMap {
  /** Ascending and never empty. The first segment also extends into the past. */
  private segments: TempoSegment[];

  constructor(tempoBpm: number, time = 0, step = 0) {
    this.segments = [{ time, step, stepSeconds: getStepSeconds(tempoBpm) }];
  }

  /** Changes the tempo at `fromTime`, or at the last change if that is later. */
  setTempo(tempoBpm: number, fromTime: number): void {
    const time = Math.max(fromTime, this.segments[this.segments.length - 1].time);
    const step = this.getStepAtTime(time);
    this.segments.push({ time, step, stepSeconds: getStepSeconds(tempoBpm) });
    while (this.segments[1].time < time - TEMPO_HISTORY_SECONDS) this.segments.shift();
  }

  getTimeAtStep(step: number): number {
    const segment = this.findSegment('step', step);
    return segment.time + (step - segment.step) * segment.stepSeconds;
  }

  getStepAtTime(time: number): number {
    const segment = this.findSegment('time', time);
    return segment.step + (time - segment.time) / segment.stepSeconds;
  }

  getStepSecondsAtTime(time: number): number {
    return this.findSegment('time', time).stepSeconds;
  }

  private findSegment(axis: 'time' | 'step', value: number): TempoSegment {
    let index = this.segments.length - 1;
    while (index > 0 && this.segments[index][axis] > value) index--;
    return this.segments[index];
  }
}
