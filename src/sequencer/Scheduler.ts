import { STEPS_PER_BAR, TRACK_INDICES, type TrackIndex } from '@/src/session/model';

import type { AudioEngine, NoteId, NoteSource } from './AudioEngine';
import type { GetSettings } from './settings';
import type { SoundingLoopNote } from './status';
import type { Timeline } from './Timeline';

/** A stall makes no note late unless it exceeds the lookahead minus one tick and one buffer. */
export const LOOKAHEAD_SECONDS = 0.3;
export const TICK_INTERVAL_MS = 25;
/** A step this far behind the audio clock is skipped. */
const MAX_LATENESS_SECONDS = 0.0005;

export type ScheduledSource = Exclude<NoteSource, 'touch'>;
export const SCHEDULED_SOURCES: readonly ScheduledSource[] = ['arpeggio', ...TRACK_INDICES];

export interface PlannedNote {
  midi: number;
  velocity: number;
  endStep: number;
  /** The note started on an earlier step, and needs a voice only if it has none. */
  isResumed: boolean;
}

export interface StepPlanner {
  /** Called for consecutive steps. A reschedule repeats the calls from an earlier step on. */
  planNotes(source: ScheduledSource, step: number): PlannedNote[];
  /** The current end of a loop note that started at `step`, or `step` if it was removed. */
  getEndStep(trackIndex: TrackIndex, midi: number, step: number): number;
  hasClick(step: number): boolean;
  /** Called when step numbers start over. */
  rewind(): void;
}

interface ScheduledStep {
  step: number;
  time: number;
  hasClick: boolean;
}

interface ScheduledNote {
  noteId: NoteId;
  source: ScheduledSource;
  midi: number;
  step: number;
  endStep: number;
  endTime: number;
}

/** Keeps the engine's schedule equal to the planner's output for `LOOKAHEAD_SECONDS` ahead. */
export class Scheduler {
  private nextStep = 0;
  private steps: ScheduledStep[] = [];
  /** The scheduled notes, until their release tails are inaudible. */
  private notes: ScheduledNote[] = [];

  constructor(
    private readonly engine: AudioEngine,
    private readonly timeline: Timeline,
    private readonly planner: StepPlanner,
    private readonly getSettings: GetSettings,
  ) {}

  /** Releases every note and restarts the timeline at `step` after `delaySeconds`. */
  startAt(step: number, delaySeconds: number): void {
    this.stop();
    this.nextStep = step;
    this.timeline.start(step, delaySeconds);
  }

  stop(): void {
    this.releaseNotes(SCHEDULED_SOURCES);
    this.steps = [];
    this.planner.rewind();
    this.timeline.stop();
  }

  /** The first step that starts at or after `time`, and can therefore still change. */
  getFirstPendingStep(time = this.timeline.earliestTime): number {
    return this.steps.find((scheduled) => scheduled.time >= time)?.step ?? this.nextStep;
  }

  fillLookahead(): void {
    const { currentTime, isAdvancing } = this.timeline;
    // An engine that resumes may have dropped its schedule, so pending steps are sent again then.
    if (!isAdvancing) this.cancelStepsFrom(this.getFirstPendingStep());
    while (isAdvancing) {
      const step = this.nextStep;
      const time = this.timeline.getTimeAtStep(step);
      if (time > currentTime + LOOKAHEAD_SECONDS) return;
      this.nextStep++;
      // A missed step still advances the arpeggio, which keeps its phase and its recording.
      if (time < currentTime - MAX_LATENESS_SECONDS) this.planner.planNotes('arpeggio', step);
      else this.scheduleStep(step, time);
    }
  }

  /**
   * Applies a change of the plan or the tempo to the notes of `sources` that sound at or after
   * `time`. Unless step times or clicks changed, only the differences reach the engine.
   */
  rescheduleFrom(time: number, sources: readonly ScheduledSource[]): void {
    const firstStep = this.getFirstPendingStep(time);
    const stale = this.steps.find((other) => other.step >= firstStep && this.isStale(other));
    if (stale) this.cancelStepsFrom(stale.step);
    this.notes = this.notes.filter(
      (note) =>
        note.step >= firstStep || !sources.includes(note.source) || this.updateStartedNote(note),
    );
    for (let step = firstStep; step < this.nextStep; step++) {
      for (const source of sources) this.reconcileNotes(source, step);
    }
    this.fillLookahead();
  }

  /** Makes the notes of `source` at `step` equal to the plan. For a past step they start now. */
  reconcileNotes(source: ScheduledSource, step: number): void {
    const plannedNotes = this.planNotes(source, step);
    for (const note of this.notes) {
      if (note.step !== step || note.source !== source) continue;
      const plannedIndex = plannedNotes.findIndex(({ midi }) => midi === note.midi);
      if (plannedIndex >= 0) {
        this.moveNoteEnd(note, plannedNotes[plannedIndex].endStep);
        plannedNotes.splice(plannedIndex, 1);
      } else {
        this.engine.cancelNote(note.noteId);
        this.notes = this.notes.filter((other) => other !== note);
      }
    }
    for (const planned of plannedNotes) this.startNote(source, step, planned);
  }

  /** Cancels the pending notes of `sources` and starts the release of the sounding ones. */
  releaseNotes(sources: readonly ScheduledSource[]): void {
    const firstStep = this.getFirstPendingStep();
    for (const { noteId, source, step, endTime } of this.notes) {
      if (!sources.includes(source)) continue;
      if (step >= firstStep) this.engine.cancelNote(noteId);
      else if (endTime > this.timeline.earliestTime) this.engine.noteOff(noteId);
    }
    this.notes = this.notes.filter(({ source }) => !sources.includes(source));
  }

  /** The distinct loop notes that cover the fractional `step`, by track and pitch. */
  getLoopNotesAtStep(step: number): SoundingLoopNote[] {
    const loopNotes: SoundingLoopNote[] = [];
    for (const note of this.notes) {
      if (note.step > step || note.endStep <= step || note.source === 'arpeggio') continue;
      const { source: trackIndex, midi } = note;
      if (!loopNotes.some((other) => other.midi === midi && other.trackIndex === trackIndex)) {
        loopNotes.push({ trackIndex, midi });
      }
    }
    return loopNotes.sort(
      (first, second) => first.trackIndex - second.trackIndex || first.midi - second.midi,
    );
  }

  private scheduleStep(step: number, time: number): void {
    const hasClick = this.planner.hasClick(step);
    if (hasClick) this.engine.scheduleClick(time, step % STEPS_PER_BAR === 0);
    for (const source of SCHEDULED_SOURCES) {
      for (const planned of this.planNotes(source, step)) this.startNote(source, step, planned);
    }
    const { audibleTime, currentTime } = this.timeline;
    const minEndTime = audibleTime - this.getSettings().releaseMs / 1000;
    this.notes = this.notes.filter(({ endTime }) => endTime >= minEndTime);
    this.steps = this.steps.filter((scheduled) => scheduled.time >= currentTime);
    this.steps.push({ step, time, hasClick });
  }

  private planNotes(source: ScheduledSource, step: number): PlannedNote[] {
    return this.planner
      .planNotes(source, step)
      .filter(
        ({ midi, isResumed }) =>
          !isResumed || !this.getSustainedNotes(source, step).some((note) => note.midi === midi),
      );
  }

  private getSustainedNotes(source: ScheduledSource, step: number): ScheduledNote[] {
    return this.notes.filter(
      (note) => note.source === source && note.step < step && note.endStep > step,
    );
  }

  private startNote(source: ScheduledSource, step: number, planned: PlannedNote): void {
    const { midi, velocity, endStep } = planned;
    const startTime = this.timeline.getTimeAtStep(step);
    const endTime = this.timeline.getTimeAtStep(endStep);
    if (source === 'arpeggio') {
      // The arpeggio is monophonic, also when a faster rate starts inside a longer note.
      for (const note of this.getSustainedNotes(source, step)) this.moveNoteEnd(note, step);
    }
    const noteId = this.engine.noteOn({ source, midi, velocity, startTime, endTime });
    this.notes.push({ noteId, source, midi, step, endStep, endTime });
  }

  /** Returns false after cancelling a note whose remainder is no longer in the plan. */
  private updateStartedNote(note: ScheduledNote): boolean {
    const { source, midi, step } = note;
    const endStep =
      source === 'arpeggio' ? note.endStep : this.planner.getEndStep(source, midi, step);
    const isRemoved =
      endStep < note.endStep && this.timeline.getTimeAtStep(endStep) < this.timeline.earliestTime;
    if (isRemoved) this.engine.cancelNote(note.noteId);
    else this.moveNoteEnd(note, endStep);
    return !isRemoved;
  }

  private moveNoteEnd(note: ScheduledNote, endStep: number): void {
    if (note.endTime <= this.timeline.earliestTime) return;
    const endTime = this.timeline.getTimeAtStep(endStep);
    if (endTime === note.endTime) return;
    this.engine.noteOff(note.noteId, endTime);
    note.endStep = endStep;
    note.endTime = endTime;
  }

  private isStale({ step, time, hasClick }: ScheduledStep): boolean {
    return time !== this.timeline.getTimeAtStep(step) || hasClick !== this.planner.hasClick(step);
  }

  private cancelStepsFrom(firstStep: number): void {
    const index = this.steps.findIndex(({ step }) => step === firstStep);
    if (index < 0) return;
    const [{ time }] = this.steps.splice(index);
    this.engine.cancelScheduledNotes(time);
    this.notes = this.notes.filter(({ step }) => step < firstStep);
    this.nextStep = firstStep;
  }
}
