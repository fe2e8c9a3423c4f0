import { clampValue, floorMod } from '@/src/music/math';
import { NOTE_VELOCITY } from '@/src/session/defaults';
import type { QuantizedNote, TrackIndex } from '@/src/session/model';
import { RANGES } from '@/src/session/ranges';

/** A performed note in fractional absolute steps. */
export interface CapturedNote {
  midi: number;
  onsetStep: number;
  /** Null while the note is held. */
  releaseStep: number | null;
}

export interface PassNote extends QuantizedNote {
  /** The absolute step of the performance. The loop plays only the occurrences after it. */
  performedStep: number;
}

/** Absolute steps. `startStep` is an integer. */
export interface PassRange {
  startStep: number;
  /** The earliest onset that is recorded however short the note is. */
  captureStartStep: number;
  loopSteps: number;
}

/** The notes of one pass. They stay unquantized, so late and held notes can still change. */
export class RecordingPass {
  /** Exclusive. One loop length after the start, unless Record or Stop ended the pass early. */
  endStep: number;
  /** The audible step at the commit. Null while the pass runs. */
  commitStep: number | null = null;
  /** True until the store has been told to unmute the track. */
  isUnmutePending = true;
  hasLayer = false;
  hasUnpublishedNotes = false;
  private touchNotes: CapturedNote[] = [];
  private arpNotes: CapturedNote[] = [];
  private arpStartStep: number;
  private playbackNotes: PassNote[] | null = null;

  constructor(
    readonly trackIndex: TrackIndex,
    readonly layerId: string,
    readonly range: PassRange,
  ) {
    this.endStep = range.startStep + range.loopSteps;
    this.arpStartStep = range.startStep;
  }

  addTouchNote(note: CapturedNote): void {
    this.touchNotes.push(note);
    this.invalidateNotes();
  }

  /** Ignores a note outside the pass or before the last one, and replaces a note on the same step. */
  addArpNote(midi: number, onsetStep: number, releaseStep: number): void {
    const last = this.arpNotes.at(-1);
    if (onsetStep < (last?.onsetStep ?? this.arpStartStep) || onsetStep >= this.endStep) return;
    if (last?.onsetStep === onsetStep) {
      if (last.midi === midi) return;
      this.arpNotes.pop();
    }
    this.arpNotes.push({ midi, onsetStep, releaseStep });
    this.invalidateNotes();
  }

  /**
   * Removes and returns the notes that are an early start of `next`. They stay in this pass if it
   * records other notes on the same track.
   */
  takeEarlyNotes(next: RecordingPass): CapturedNote[] {
    const earlyNotes = this.touchNotes.filter(
      ({ onsetStep }) => onsetStep >= next.range.captureStartStep,
    );
    const hasOtherNotes = this.touchNotes.length + this.arpNotes.length > earlyNotes.length;
    if (earlyNotes.length === 0 || (hasOtherNotes && next.trackIndex === this.trackIndex))
      return [];
    this.touchNotes = this.touchNotes.filter((note) => !earlyNotes.includes(note));
    this.invalidateNotes();
    return earlyNotes;
  }

  /** Removes the notes that were performed before `step`. The pass continues. */
  discardNotes(step: number): void {
    this.touchNotes = [];
    this.arpNotes = [];
    this.arpStartStep = Math.max(step, this.range.startStep);
    this.invalidateNotes();
  }

  /** Ends the pass at `step` if it still runs then, and releases its held notes there. */
  closeAt(step: number): void {
    if (step < this.endStep) {
      this.endStep = step;
      this.arpNotes = this.arpNotes.filter(({ onsetStep }) => onsetStep < step);
      this.invalidateNotes();
    }
    for (const note of this.touchNotes) {
      if (note.releaseStep !== null) continue;
      note.releaseStep = step;
      this.invalidateNotes();
    }
  }

  /** Call it after changing a note that was passed to `addTouchNote`. */
  invalidateNotes(): void {
    this.playbackNotes = null;
    this.hasUnpublishedNotes = true;
  }

  /**
   * The notes to schedule, cached until one changes. A note that is still held when the loop
   * reaches it again has the maximum length.
   */
  getPlaybackNotes(): PassNote[] {
    this.playbackNotes ??= this.quantizeNotes(Infinity);
    return this.playbackNotes;
  }

  /** The notes to store, with held notes ending at `currentStep` and duplicates merged. */
  getLayerNotes(currentStep: number): QuantizedNote[] {
    const noteByKey = new Map<number, QuantizedNote>();
    for (const { startStep, lengthSteps, midi, velocity } of this.quantizeNotes(currentStep)) {
      const key = startStep * (RANGES.midi.max + 1) + midi;
      if (lengthSteps > (noteByKey.get(key)?.lengthSteps ?? 0)) {
        noteByKey.set(key, { startStep, lengthSteps, midi, velocity });
      }
    }
    return [...noteByKey.values()].sort(
      (first, second) => first.startStep - second.startStep || first.midi - second.midi,
    );
  }

  private quantizeNotes(currentStep: number): PassNote[] {
    const { startStep, captureStartStep, loopSteps } = this.range;
    const notes: PassNote[] = [];
    for (const { midi, onsetStep, releaseStep } of this.touchNotes.concat(this.arpNotes)) {
      const isHeldIntoPass = onsetStep < captureStartStep;
      const durationSteps = (releaseStep ?? currentStep) - (isHeldIntoPass ? startStep : onsetStep);
      if (isHeldIntoPass && Math.min(durationSteps, this.endStep - startStep) < 1) continue;
      const performedStep = Math.max(startStep, Math.round(onsetStep));
      notes.push({
        startStep: floorMod(performedStep, loopSteps),
        lengthSteps: clampValue(Math.round(durationSteps), 1, loopSteps),
        midi,
        velocity: NOTE_VELOCITY,
        performedStep,
      });
    }
    return notes;
  }
}
