import type { ArpDirection, ArpRate } from '@/src/session/model';

import { buildArpPattern } from './arpPattern';
import type { GetSettings } from './settings';
import type { SoundingArpNote } from './status';

const RATE_STEPS: Record<ArpRate, number> = { q4: 4, q8: 2, q16: 1 };
const GATE_RATIO = 0.9;

/** Replaced as a whole when the held set or a setting changes it. */
interface ArpSequence {
  pattern: number[];
  rateSteps: number;
  chordId: number;
}

interface PatternPosition {
  step: number;
  patternIndex: number;
}

export interface ArpNote extends PatternPosition {
  midi: number;
  endStep: number;
  sequence: ArpSequence;
  /** The first recorded note of `sequence`. The pattern returns to it every loop length. */
  syncPoint: PatternPosition | null;
}

function findPeakIndex(pattern: number[]): number {
  return pattern.indexOf(Math.max(...pattern));
}

/** The index in a changed `pattern` that continues from the pitch and direction of `previous`. */
function findNextIndex(pattern: number[], previous: ArpNote, direction: ArpDirection): number {
  const higherIndex = pattern.findIndex((midi) => midi > previous.midi);
  if (direction === 'up') return Math.max(0, higherIndex);
  const isAscending =
    direction === 'upDown' && previous.patternIndex <= findPeakIndex(previous.sequence.pattern);
  if (isAscending && higherIndex >= 0) return higherIndex;
  const peakIndex = findPeakIndex(pattern);
  const lowerIndex = pattern.findIndex((midi, index) => index >= peakIndex && midi < previous.midi);
  return Math.max(0, lowerIndex);
}

/** Generates the arpeggio step by step. Each note is derived from the note before it. */
export class Arpeggiator {
  /** The recent and the scheduled notes, ascending by step. */
  notes: ArpNote[] = [];
  private sequence: ArpSequence = { pattern: [], rateSteps: 1, chordId: 0 };
  private retainedNote: ArpNote | null = null;

  constructor(private readonly getSettings: GetSettings) {}

  get isActive(): boolean {
    return this.sequence.pattern.length > 0;
  }

  get chordId(): number {
    return this.sequence.chordId;
  }

  /** Applies `pitches` and the current settings. A new `chordId` restarts the pattern. */
  setPitches(pitches: number[], chordId: number): void {
    const { arp } = this.getSettings();
    const pattern = buildArpPattern(pitches, arp);
    const rateSteps = RATE_STEPS[arp.rate];
    const isUnchanged =
      chordId === this.sequence.chordId &&
      rateSteps === this.sequence.rateSteps &&
      pattern.join() === this.sequence.pattern.join();
    if (!isUnchanged) this.sequence = { pattern, rateSteps, chordId };
    if (this.isActive || !arp.enabled) this.retainedNote = null;
  }

  /**
   * If the chord was released before its first note, which is at or after `pendingStep`, keeps
   * that note in the arpeggio and returns it.
   */
  retainFirstNote(pendingStep: number): ArpNote | null {
    const note = this.notes.find(({ sequence }) => sequence.chordId === this.sequence.chordId);
    this.retainedNote = !this.isActive && note && note.step >= pendingStep ? note : null;
    return this.retainedNote;
  }

  rewind(): void {
    this.notes = [];
    this.retainedNote = null;
  }

  /**
   * Replaces the notes from `step` on with the note of `step`, if it has one. `passStartStep` is
   * the start of the recording pass that contains `step`.
   */
  generateNote(step: number, passStartStep: number | null): ArpNote | null {
    const { notes, retainedNote } = this;
    while (notes.length > 0 && notes[notes.length - 1].step >= step) notes.pop();
    const note = retainedNote?.step === step ? retainedNote : this.createNote(step, passStartStep);
    if (note) notes.push(note);
    return note;
  }

  /** The gate of the last multiple of the rate before `pendingStep`, unless this chord has used it. */
  findVacantGate(pendingStep: number): Pick<ArpNote, 'step' | 'endStep'> | null {
    const { rateSteps, chordId } = this.sequence;
    const step = Math.floor((pendingStep - 1) / rateSteps) * rateSteps;
    const isVacant = !this.notes.some(
      (note) =>
        note.step < pendingStep &&
        (note.step > step || (note.step === step && note.sequence.chordId === chordId)),
    );
    return isVacant ? { step, endStep: this.getGateEndStep(step) } : null;
  }

  removeNotesBefore(step: number): void {
    while (this.notes.length > 0 && this.notes[0].step < step) this.notes.shift();
  }

  getSoundingNote(step: number): SoundingArpNote | null {
    const note = this.notes.findLast((candidate) => candidate.step <= step);
    if (!note || note.endStep <= step) return null;
    const { midi, sequence } = note;
    const patternIndex =
      sequence === this.sequence ? note.patternIndex : this.sequence.pattern.indexOf(midi);
    return patternIndex < 0 ? null : { midi, patternIndex };
  }

  private createNote(step: number, passStartStep: number | null): ArpNote | null {
    const { sequence } = this;
    if (!this.isActive || step % sequence.rateSteps !== 0) return null;
    const patternIndex = this.getPatternIndex(step, passStartStep);
    return {
      step,
      patternIndex,
      midi: sequence.pattern[patternIndex],
      endStep: this.getGateEndStep(step),
      sequence,
      syncPoint: this.getSyncPoint({ step, patternIndex }, passStartStep),
    };
  }

  private getGateEndStep(step: number): number {
    return step + this.sequence.rateSteps * GATE_RATIO;
  }

  private getPatternIndex(step: number, passStartStep: number | null): number {
    const { arp, loopSteps } = this.getSettings();
    const { pattern, chordId } = this.sequence;
    const previous = this.notes.at(-1);
    if (previous?.sequence.chordId !== chordId) return 0;
    if (passStartStep !== null && previous.step < passStartStep) return 0;
    if (previous.sequence !== this.sequence) return findNextIndex(pattern, previous, arp.direction);
    const { syncPoint } = previous;
    if (syncPoint && (step - syncPoint.step) % loopSteps === 0) return syncPoint.patternIndex;
    return (previous.patternIndex + 1) % pattern.length;
  }

  private getSyncPoint(
    position: PatternPosition,
    passStartStep: number | null,
  ): PatternPosition | null {
    const previous = this.notes.at(-1);
    const inherited = previous?.sequence === this.sequence ? previous.syncPoint : null;
    if (passStartStep === null || (inherited && inherited.step >= passStartStep)) return inherited;
    const { step, patternIndex } =
      this.notes.find((note) => note.sequence === this.sequence && note.step >= passStartStep) ??
      position;
    return { step, patternIndex };
  }
}
