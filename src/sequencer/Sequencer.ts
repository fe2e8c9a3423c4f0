import type { TouchChange } from '@/src/grid/touchEvents';
import { STEPS_PER_BAR, TRACK_INDICES, type TrackIndex } from '@/src/session/model';

import type { AudioEngine } from './AudioEngine';
import { createComponents, type SequencerComponents } from './components';
import type { RecorderEvent } from './Recorder';
import { SCHEDULED_SOURCES, type ScheduledSource } from './Scheduler';
import type { SequencerSettings } from './settings';
import { createSnapshot, type SequencerSnapshot } from './snapshot';
import { TouchRouter } from './TouchRouter';
import { COUNT_IN_STEPS } from './Transport';

/**
 * The commands of the sequencer. Each one advances to the audio clock, applies its change and
 * updates the schedule. It calls only the engine: the owner polls `takeEvent` and `getSnapshot`
 * afterwards, so no command is re-entered. Every `time` is in seconds on the audio clock.
 */
export class Sequencer {
  private readonly components: SequencerComponents;
  private readonly touchRouter: TouchRouter;

  constructor(
    private readonly engine: AudioEngine,
    private settings: SequencerSettings,
    createLayerId: () => string,
  ) {
    this.components = createComponents(engine, () => this.settings, createLayerId);
    this.touchRouter = new TouchRouter(engine, this.components);
    this.touchRouter.applyArpSettings(settings.arp);
    this.updateSchedule();
  }

  /** While true, the owner must call `tick` every `TICK_INTERVAL_MS`. */
  get needsTicks(): boolean {
    return this.components.timeline.isActive;
  }

  get isTransportRunning(): boolean {
    return this.components.transport.isRunning;
  }

  tick(): void {
    this.advanceToClock();
    this.updateSchedule([]);
  }

  applySettings(settings: SequencerSettings): void {
    const { recorder, timeline } = this.components;
    this.advanceToClock();
    const previous = this.settings;
    this.settings = settings;
    timeline.setTempo(settings.tempoBpm);
    if (settings.loopSteps !== previous.loopSteps) recorder.closePasses(timeline.getAudibleStep());
    if (settings.arp !== previous.arp) this.touchRouter.applyArpSettings(settings.arp);
    this.updateSchedule();
  }

  applyTouchChanges(changes: readonly TouchChange[], time: number): void {
    this.touchRouter.playLiveNotes(changes);
    this.advanceToClock();
    this.touchRouter.applyChanges(changes, time);
    this.updateSchedule(this.settings.arp.enabled ? ['arpeggio'] : []);
  }

  /** Requires a stopped transport. */
  startPlayback(): void {
    this.advanceToClock();
    this.restartTimeline(0);
    this.components.transport.play();
    this.touchRouter.recordHeldTouches();
    this.updateSchedule();
  }

  pressRecord(time: number): void {
    const { timeline, transport } = this.components;
    this.advanceToClock();
    if (!transport.isRunning) this.restartTimeline(this.settings.countIn ? -COUNT_IN_STEPS : 0);
    transport.pressRecord(timeline.getAudibleStep(time));
    this.touchRouter.recordHeldTouches();
    this.updateSchedule();
  }

  holdRecord(): void {
    // Before advancing: a stall that delayed this call must not have ended the pass.
    this.components.transport.holdRecord();
    this.advanceToClock();
    this.updateSchedule();
  }

  /** Returns false, and changes nothing, unless a pass on `trackIndex` is running and has notes. */
  discardPassNotes(trackIndex: TrackIndex): boolean {
    const { recorder, timeline } = this.components;
    const step = timeline.getAudibleStep();
    const pass = recorder.runningPass;
    if (pass?.trackIndex !== trackIndex || pass.getLayerNotes(step).length === 0) return false;
    pass.discardNotes(step);
    this.tick();
    return true;
  }

  /** Commits the unfinished pass. Loop notes end with their release. */
  stopPlayback(): void {
    this.advanceToClock();
    this.components.scheduler.releaseNotes(TRACK_INDICES);
    this.stopTransport();
  }

  /** Discards the uncommitted pass. Loop notes fade at once. */
  abortPlayback(): void {
    this.components.timeline.sampleClock();
    this.components.recorder.discardPass();
    this.stopTransport();
  }

  /** Aborts playback, removes all touches and silences the engine. A complete pass is kept. */
  interruptAudio(): void {
    this.advanceToClock();
    this.touchRouter.clearTouches();
    this.abortPlayback();
    this.engine.stopAll();
  }

  /** The owner must apply each event, and pass on the new settings, before the next command. */
  takeEvent(): RecorderEvent | null {
    const { recorder, timeline } = this.components;
    return recorder.takeEvent(timeline.getAudibleStep());
  }

  getSnapshot(): SequencerSnapshot {
    return createSnapshot(this.components);
  }

  /** A free-running arpeggio delays the start to its next step, so that no note sounds twice. */
  private restartTimeline(step: number): void {
    const { scheduler, timeline } = this.components;
    const delaySeconds = timeline.isActive
      ? timeline.getTimeAtStep(scheduler.getFirstPendingStep()) - timeline.earliestTime
      : 0;
    scheduler.startAt(step, Math.max(delaySeconds, timeline.marginSeconds));
  }

  private stopTransport(): void {
    const { timeline, transport } = this.components;
    transport.stop(timeline.getAudibleStep());
    this.touchRouter.clearLatch();
    this.updateSchedule();
  }

  private advanceToClock(): void {
    const { arpeggiator, recorder, scheduler, timeline, transport } = this.components;
    timeline.sampleClock();
    if (!timeline.isActive) return;
    scheduler.fillLookahead();
    const step = timeline.getAudibleStep();
    transport.advanceTo(step);
    recorder.advanceTo(step, arpeggiator.notes);
    arpeggiator.removeNotesBefore(step - STEPS_PER_BAR);
  }

  /** Reschedules `changedSources`, or every source if a track or a pass changed. */
  private updateSchedule(changedSources: readonly ScheduledSource[] = SCHEDULED_SOURCES): void {
    const { arpeggiator, arrangement, scheduler, timeline, transport } = this.components;
    const haveTracksChanged = arrangement.updateTracks(scheduler.getFirstPendingStep());
    if (!timeline.isActive) return;
    const sources = haveTracksChanged ? SCHEDULED_SOURCES : changedSources;
    if (sources.length > 0) scheduler.rescheduleFrom(timeline.earliestTime, sources);
    if (!transport.isRunning && !arpeggiator.isActive) scheduler.stop();
  }
}
