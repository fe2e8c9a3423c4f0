import { clampValue } from '@/src/music/math';
import { STEPS_PER_BAR, STEPS_PER_BEAT } from '@/src/session/model';

import type { Recorder } from './Recorder';
import type { GetSettings } from './settings';
import { STOPPED_STATUS, type TransportStatus } from './status';

export const COUNT_IN_STEPS = STEPS_PER_BAR;
const EARLY_ONSET_STEPS = 0.5;

interface IdlePhase {
  state: 'stopped' | 'playing';
  /** The end of the pass whose completion led to this phase. */
  passEndStep?: number;
}

interface PassPhase {
  state: 'countIn' | 'recording';
  startStep: number;
  isContinuous: boolean;
  /** The state that cancelling the count-in restores. Null for a pass without a count-in. */
  previousState: IdlePhase['state'] | null;
}

/**
 * The transport state machine. All positions are audible, absolute steps.
 *
 * | State     | Play    | Record               | End of the count-in or pass      |
 * | --------- | ------- | -------------------- | -------------------------------- |
 * | stopped   | playing | countIn or recording |                                  |
 * | playing   |         | countIn or recording |                                  |
 * | countIn   |         | the previous state   | recording                        |
 * | recording |         | playing              | playing; recording if continuous |
 *
 * Stop leads from every state to stopped.
 */
export class Transport {
  private phase: IdlePhase | PassPhase = { state: 'stopped' };

  constructor(
    private readonly recorder: Recorder,
    private readonly getSettings: GetSettings,
  ) {}

  get isRunning(): boolean {
    return this.phase.state !== 'stopped';
  }

  private get passPhase(): PassPhase | null {
    return 'startStep' in this.phase ? this.phase : null;
  }

  play(): void {
    this.phase = { state: 'playing' };
  }

  /** Commits what was played before `step`. */
  stop(step: number): void {
    this.recorder.closePasses(step);
    this.recorder.clearTouches();
    this.phase = { state: 'stopped' };
  }

  /** Acts on the state at `step`, which precedes the current state if the event arrives late. */
  pressRecord(step: number): void {
    const { phase } = this;
    if ('startStep' in phase) this.endRecording(phase, step);
    else if (step < (phase.passEndStep ?? -Infinity)) this.play();
    else this.startRecording(phase, step);
  }

  holdRecord(): void {
    if (this.passPhase) this.phase = { ...this.passPhase, isContinuous: true };
  }

  /** Makes every transition that is due by `step`; after a stall there can be several. */
  advanceTo(step: number): void {
    for (let phase = this.passPhase; phase; phase = this.passPhase) {
      const endStep = this.getPhaseEndStep(phase);
      if (step < endStep) return;
      if (phase.state === 'countIn') {
        this.startPass(phase);
        continue;
      }
      this.recorder.commitPass(step);
      if (phase.isContinuous) this.startPass({ ...phase, startStep: endStep, previousState: null });
      else this.phase = { state: 'playing', passEndStep: endStep };
    }
  }

  /** The start of the pass that follows the count-in or the running continuous pass. */
  getNextPassStartStep(): number | null {
    const phase = this.passPhase;
    return phase?.state === 'countIn' || phase?.isContinuous ? this.getPhaseEndStep(phase) : null;
  }

  /** The start of the running or future pass that contains `step`. */
  findPassStartStep(step: number): number | null {
    const phase = this.passPhase;
    if (!phase || step < phase.startStep) return null;
    const startStep = step - ((step - phase.startStep) % this.getSettings().loopSteps);
    return phase.isContinuous || startStep === phase.startStep ? startStep : null;
  }

  isCountInStep(step: number): boolean {
    const phase = this.passPhase;
    if (!phase?.previousState) return false;
    return step >= phase.startStep - COUNT_IN_STEPS && step < phase.startStep;
  }

  getStatus(step: number): TransportStatus {
    if (!this.passPhase) return { ...STOPPED_STATUS, state: this.phase.state };
    const { state, startStep, isContinuous } = this.passPhase;
    const beat = Math.floor((step - startStep + COUNT_IN_STEPS) / STEPS_PER_BEAT) + 1;
    const trackIndex = this.recorder.runningPass?.trackIndex ?? this.getSettings().armedTrackIndex;
    return {
      state,
      isContinuous,
      countInBeat: state === 'countIn' ? clampValue(beat, 0, COUNT_IN_STEPS / STEPS_PER_BEAT) : 0,
      pass: { trackIndex, startStep },
    };
  }

  private getPhaseEndStep({ state, startStep }: PassPhase): number {
    return state === 'countIn' ? startStep : startStep + this.getSettings().loopSteps;
  }

  private startRecording({ state }: IdlePhase, step: number): void {
    if (this.getSettings().countIn) {
      const nextBarStep = Math.ceil(Math.max(0, step) / STEPS_PER_BAR) * STEPS_PER_BAR;
      const startStep = state === 'stopped' ? 0 : nextBarStep + COUNT_IN_STEPS;
      this.phase = { state: 'countIn', startStep, isContinuous: false, previousState: state };
    } else {
      // Output latency can put `step` before step 0. Notes played since the press still count.
      const startStep = Math.max(0, Math.round(step));
      const phase = { startStep, isContinuous: false, previousState: null };
      this.startPass(phase, Math.min(step, startStep));
    }
  }

  private endRecording({ state, startStep, previousState }: PassPhase, step: number): void {
    if (state === 'countIn' || (previousState && step < startStep)) {
      this.recorder.discardPass();
      if (previousState === 'stopped') return this.stop(step);
    } else {
      this.recorder.runningPass?.closeAt(step);
      this.recorder.commitPass(step);
    }
    this.play();
  }

  private startPass(phase: Omit<PassPhase, 'state'>, captureStep = phase.startStep): void {
    const { armedTrackIndex, loopSteps } = this.getSettings();
    this.phase = { ...phase, state: 'recording' };
    this.recorder.startPass(armedTrackIndex, {
      startStep: phase.startStep,
      captureStartStep: captureStep - EARLY_ONSET_STEPS,
      loopSteps,
    });
  }
}
