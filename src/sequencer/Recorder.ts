import { type QuantizedNote, STEPS_PER_BAR, type TrackIndex } from '@/src/session/model';

import type { ArpNote } from './Arpeggiator';
import { type CapturedNote, type PassRange, RecordingPass } from './RecordingPass';

export type RecorderEvent =
  | { type: 'passStarted'; trackIndex: TrackIndex }
  | {
      type: 'layerCommitted' | 'layerChanged';
      layer: { trackIndex: TrackIndex; layerId: string; notes: QuantizedNote[] };
    };

interface TouchNote extends CapturedNote {
  /** The only pass that may record the note. */
  pass: RecordingPass | null;
}

/** Assigns performed notes to passes. All positions are audible, fractional, absolute steps. */
export class Recorder {
  /**
   * The running pass, last, and the committed passes that a held note or a late touch event can
   * still change. The array is replaced, never mutated.
   */
  passes: readonly RecordingPass[] = [];
  /** Closed passes that may still have an event to report. */
  private closedPasses: RecordingPass[] = [];
  private readonly noteByTouchId = new Map<number, TouchNote>();
  /** Held and recent notes outside every pass, which the next pass may record. */
  private unassignedNotes: TouchNote[] = [];

  constructor(private readonly createLayerId: () => string) {}

  get runningPass(): RecordingPass | null {
    const pass = this.passes.at(-1);
    return pass?.commitStep === null ? pass : null;
  }

  /** Starts, replaces or, with a `midi` of null, releases the note of a touch. Idempotent. */
  setTouchPitch(touchId: number, midi: number | null, step: number): void {
    const previous = this.noteByTouchId.get(touchId);
    if (previous?.midi === midi) return;
    if (previous?.releaseStep === null) {
      previous.releaseStep = step;
      previous.pass?.invalidateNotes();
    }
    this.noteByTouchId.delete(touchId);
    if (midi === null) return;

    const pass = this.passes.find(({ endStep }) => step < endStep) ?? null;
    const note: TouchNote = { midi, onsetStep: step, releaseStep: null, pass };
    this.noteByTouchId.set(touchId, note);
    if (pass) pass.addTouchNote(note);
    else this.unassignedNotes.push(note);
    this.reassignEarlyNotes();
  }

  startPass(trackIndex: TrackIndex, range: PassRange): void {
    const pass = new RecordingPass(trackIndex, this.createLayerId(), range);
    for (const note of this.unassignedNotes) {
      note.pass = pass;
      pass.addTouchNote(note);
    }
    this.unassignedNotes = [];
    this.passes = [...this.passes, pass];
    this.reassignEarlyNotes();
  }

  commitPass(step: number): void {
    const pass = this.runningPass;
    if (pass) pass.commitStep = step;
  }

  discardPass(): void {
    if (this.runningPass) this.passes = this.passes.slice(0, -1);
  }

  /** Commits the running pass and makes every layer final, with held notes ending at `step`. */
  closePasses(step: number): void {
    this.commitPass(step);
    for (const pass of this.passes) pass.closeAt(step);
    this.closedPasses.push(...this.passes);
    this.passes = [];
  }

  /** Call it when the transport stops, which invalidates the steps of the touches. */
  clearTouches(): void {
    this.noteByTouchId.clear();
    this.unassignedNotes = [];
  }

  /** Captures the `arpNotes` that start before `step`, and frees what can no longer change. */
  advanceTo(step: number, arpNotes: readonly ArpNote[]): void {
    for (const pass of this.passes) {
      for (const note of arpNotes) {
        if (note.step < step) pass.addArpNote(note.midi, note.step, note.endStep);
      }
      if (this.isPassFinal(pass, step)) this.passes = this.passes.filter((other) => other !== pass);
    }
    this.unassignedNotes = this.unassignedNotes.filter(
      ({ releaseStep }) => releaseStep === null || releaseStep > step - STEPS_PER_BAR,
    );
  }

  /** Dequeues the next change that the store must apply. Held notes end at `step`. */
  takeEvent(step: number): RecorderEvent | null {
    for (const pass of [...this.closedPasses, ...this.passes]) {
      const { trackIndex, layerId } = pass;
      if (pass.isUnmutePending) {
        pass.isUnmutePending = false;
        return { type: 'passStarted', trackIndex };
      }
      if (pass.commitStep === null || !pass.hasUnpublishedNotes) continue;
      pass.hasUnpublishedNotes = false;
      const notes = pass.getLayerNotes(step);
      if (notes.length === 0) continue;
      const type = pass.hasLayer ? 'layerChanged' : 'layerCommitted';
      pass.hasLayer = true;
      return { type, layer: { trackIndex, layerId, notes } };
    }
    this.closedPasses = [];
    return null;
  }

  /** In continuous recording, the last half step of a pass is also the next one's early window. */
  private reassignEarlyNotes(): void {
    const previous = this.passes.at(-2);
    const pass = this.runningPass;
    if (!pass || previous?.endStep !== pass.range.startStep) return;
    const earlyNotes = previous.takeEarlyNotes(pass);
    for (const note of earlyNotes) pass.addTouchNote(note);
    for (const note of this.noteByTouchId.values()) {
      if (earlyNotes.includes(note)) note.pass = pass;
    }
  }

  /** One cycle after the commit, the stored layer plays exactly as the pass does. */
  private isPassFinal(pass: RecordingPass, step: number): boolean {
    return (
      pass.commitStep !== null &&
      !pass.hasUnpublishedNotes &&
      step > Math.ceil(pass.commitStep) + pass.range.loopSteps &&
      ![...this.noteByTouchId.values()].some((note) => note.pass === pass)
    );
  }
}
