import { NOTE_VELOCITY } from '@/src/session/defaults';
import { STEPS_PER_BEAT, TRACK_INDICES, type TrackIndex } from '@/src/session/model';

import type { Arpeggiator } from './Arpeggiator';
import { LoopTrack } from './LoopTrack';
import type { Recorder } from './Recorder';
import type { PlannedNote, ScheduledSource, StepPlanner } from './Scheduler';
import type { GetSettings } from './settings';
import type { Transport } from './Transport';

/** Decides which loop notes, arpeggio note and click belong to each absolute step. */
export class Arrangement implements StepPlanner {
  private readonly tracks: LoopTrack[];

  constructor(
    private readonly transport: Transport,
    private readonly recorder: Recorder,
    private readonly arpeggiator: Arpeggiator,
    private readonly getSettings: GetSettings,
  ) {
    this.tracks = TRACK_INDICES.map(() => new LoopTrack(getSettings));
  }

  /** Applies the current tracks and passes, and returns whether any output may have changed. */
  updateTracks(nextStep: number): boolean {
    let hasChanged = false;
    for (const track of this.getSettings().tracks) {
      if (this.tracks[track.index].applyTrack(track, this.recorder.passes, nextStep))
        hasChanged = true;
    }
    return hasChanged;
  }

  rewind(): void {
    this.arpeggiator.rewind();
    for (const track of this.tracks) track.rewind();
  }

  planNotes(source: ScheduledSource, step: number): PlannedNote[] {
    if (source === 'arpeggio') return this.planArpNotes(step);
    return this.isTrackPlaying(source, step) ? this.tracks[source].getNotesAtStep(step) : [];
  }

  getEndStep(trackIndex: TrackIndex, midi: number, step: number): number {
    if (!this.isTrackPlaying(trackIndex, step)) return step;
    return this.tracks[trackIndex].getEndStep(midi, step);
  }

  hasClick(step: number): boolean {
    if (!this.transport.isRunning || step % STEPS_PER_BEAT !== 0) return false;
    return this.getSettings().metronome || this.transport.isCountInStep(step);
  }

  private planArpNotes(step: number): PlannedNote[] {
    const note = this.arpeggiator.generateNote(step, this.transport.findPassStartStep(step));
    if (!note) return [];
    const { midi, endStep } = note;
    const isPlayedByLoop = this.getSettings().tracks.some(
      ({ index, volume }) =>
        volume > 0 &&
        this.planNotes(index, step).some((other) => other.midi === midi && !other.isResumed),
    );
    return isPlayedByLoop ? [] : [{ midi, velocity: NOTE_VELOCITY, endStep, isResumed: false }];
  }

  /** A pass unmutes its track, and its first steps are scheduled before the store knows that. */
  private isTrackPlaying(trackIndex: TrackIndex, step: number): boolean {
    if (!this.transport.isRunning || step < 0) return false;
    const { tracks, armedTrackIndex } = this.getSettings();
    if (!tracks[trackIndex].muted) return true;
    const nextPassStartStep = this.transport.getNextPassStartStep() ?? Infinity;
    return (
      (trackIndex === armedTrackIndex && step >= nextPassStartStep) ||
      this.recorder.passes.some((pass) => pass.trackIndex === trackIndex && pass.isUnmutePending)
    );
  }
}
