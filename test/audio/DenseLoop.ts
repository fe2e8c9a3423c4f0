import { LOOKAHEAD_SECONDS } from '@/src/sequencer/Scheduler';
import { TRACK_INDICES } from '@/src/session/model';

import { type EngineHarness, listPitches } from './EngineHarness';

export const STEP_SECONDS = 60 / 240 / 4;
const FIRST_STEP_TIME = 0.1;

/** Consecutive steps share no pitch, so that every note steals a voice. */
export const getStepPitches = (step: number) => listPitches(16, 77 + (step % 2), 2);

/** Schedules 16 notes on every step at 240 BPM, with the lookahead of the sequencer. */
export class DenseLoop {
  private nextStep = 0;

  constructor(
    private readonly harness: EngineHarness,
    readonly stepCount: number,
  ) {}

  getStepTime(step: number) {
    return FIRST_STEP_TIME + step * STEP_SECONDS;
  }

  scheduleLookahead() {
    const horizonTime = this.harness.engine.getCurrentTime() + LOOKAHEAD_SECONDS;
    for (
      ;
      this.nextStep < this.stepCount && this.getStepTime(this.nextStep) < horizonTime;
      this.nextStep++
    ) {
      const startTime = this.getStepTime(this.nextStep);
      getStepPitches(this.nextStep).forEach((midi, index) => {
        const source = TRACK_INDICES[index % TRACK_INDICES.length];
        this.harness.playNote(midi, { source, startTime, endTime: startTime + STEP_SECONDS });
      });
    }
  }

  rescheduleLookahead() {
    const fromTime = this.harness.engine.getEarliestTime();
    this.harness.engine.cancelScheduledNotes(fromTime);
    while (this.nextStep > 0 && this.getStepTime(this.nextStep - 1) >= fromTime) this.nextStep--;
    this.scheduleLookahead();
  }
}
