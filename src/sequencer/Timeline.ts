import type { AudioEngine } from './AudioEngine';
import { TempoMap } from './TempoMap';

/** Positions are rounded to this fraction of a step, so that step boundaries compare exactly. */
const STEP_RESOLUTION = 1e6;

/**
 * The step grid on the audio clock. The clock is sampled once per command, so that all decisions
 * of a command agree although the audio thread keeps advancing it.
 */
export class Timeline {
  currentTime = 0;
  earliestTime = 0;
  outputLatency = 0;
  /** True while the transport or the arpeggiator uses the grid. */
  isActive = false;
  /** The first step of the grid. */
  originStep = 0;
  private isEngineRunning = false;
  private tempoMap: TempoMap;
  /** Not null while the origin waits for the engine to run. */
  private pendingDelaySeconds: number | null = null;

  constructor(
    private readonly engine: AudioEngine,
    private tempoBpm: number,
  ) {
    this.tempoMap = new TempoMap(tempoBpm);
  }

  get isAdvancing(): boolean {
    return this.isActive && this.isEngineRunning;
  }

  /** The audio time of the sound that reaches the listener now. */
  get audibleTime(): number {
    return this.currentTime - this.outputLatency;
  }

  /** The audio clock can advance by this much, one hardware buffer, while a command runs. */
  get marginSeconds(): number {
    return this.earliestTime - this.currentTime;
  }

  sampleClock(): void {
    this.isEngineRunning = this.engine.isRunning();
    this.currentTime = this.engine.getCurrentTime();
    this.earliestTime = this.engine.getEarliestTime();
    this.outputLatency = this.engine.getOutputLatency();
    this.applyPendingOrigin();
  }

  /** Starts the grid at `step`, `delaySeconds` after the engine can first render a note. */
  start(step: number, delaySeconds: number): void {
    this.isActive = true;
    this.originStep = step;
    this.pendingDelaySeconds = delaySeconds;
    this.applyPendingOrigin();
  }

  stop(): void {
    this.isActive = false;
    this.pendingDelaySeconds = null;
  }

  setTempo(tempoBpm: number): void {
    if (tempoBpm === this.tempoBpm) return;
    this.tempoBpm = tempoBpm;
    this.tempoMap.setTempo(tempoBpm, this.earliestTime + this.marginSeconds);
  }

  getTimeAtStep(step: number): number {
    return this.tempoMap.getTimeAtStep(step);
  }

  /** The fractional step that the listener hears when the audio clock reads `time`. */
  getAudibleStep(time = this.currentTime): number {
    const step = this.tempoMap.getStepAtTime(time - this.outputLatency);
    return Math.round(step * STEP_RESOLUTION) / STEP_RESOLUTION;
  }

  getAudibleStepsPerSecond(): number {
    return this.isAdvancing ? 1 / this.tempoMap.getStepSecondsAtTime(this.audibleTime) : 0;
  }

  private applyPendingOrigin(): void {
    if (this.pendingDelaySeconds === null) return;
    const originTime = this.earliestTime + this.pendingDelaySeconds;
    this.tempoMap = new TempoMap(this.tempoBpm, originTime, this.originStep);
    if (this.isEngineRunning) this.pendingDelaySeconds = null;
  }
}
