import { floorMod } from '@/src/music/math';
import type { QuantizedNote, Track } from '@/src/session/model';

import { NoteIndex } from './NoteIndex';
import type { PassNote, RecordingPass } from './RecordingPass';
import type { PlannedNote } from './Scheduler';
import type { GetSettings } from './settings';

function areItemsIdentical<Item>(first: readonly Item[], second: readonly Item[]): boolean {
  return first.length === second.length && first.every((item, index) => item === second[index]);
}

/**
 * What one track plays at each absolute step. A pass that the recorder still holds plays instead
 * of its stored layer, because it is known before the commit and knows when it was performed.
 */
export class LoopTrack {
  private track: Track | null = null;
  private passes: RecordingPass[] = [];
  /** `passes` without those whose layer was undone or cleared. */
  private audiblePasses: RecordingPass[] = [];
  private notesByPass: PassNote[][] = [];
  private passNotes: PassNote[] = [];
  private readonly index = new NoteIndex();
  /** The step at which the notes in progress re-enter after an unmute or a redo. */
  private resumeStep: number | null = null;

  constructor(private readonly getSettings: GetSettings) {}

  /** Returns whether the output may have changed. `nextStep` is the first step yet to start. */
  applyTrack(track: Track, allPasses: readonly RecordingPass[], nextStep: number): boolean {
    const previous = this.track;
    const passes = allPasses.filter(({ trackIndex }) => trackIndex === track.index);
    if (track.layers !== previous?.layers || !areItemsIdentical(passes, this.passes)) {
      this.indexLayers(track, passes);
    }
    if (previous && track !== previous && !track.muted) {
      if (previous.muted || track.layers.length > previous.layers.length)
        this.resumeStep = nextStep;
    }
    this.track = track;

    const notesByPass = this.audiblePasses.map((pass) => pass.getPlaybackNotes());
    if (areItemsIdentical(notesByPass, this.notesByPass)) return track !== previous;
    this.notesByPass = notesByPass;
    this.passNotes = notesByPass.flat();
    return true;
  }

  rewind(): void {
    this.resumeStep = null;
  }

  /** At most one note per pitch. */
  getNotesAtStep(step: number): PlannedNote[] {
    const loopStep = step % this.getSettings().loopSteps;
    const notes: PlannedNote[] = [];
    const addNote = ({ midi, velocity }: QuantizedNote, isResumed: boolean): void => {
      if (notes.some((note) => note.midi === midi)) return;
      const endStep = this.getEndStep(midi, step);
      if (endStep > step) notes.push({ midi, velocity, endStep, isResumed });
    };

    for (const note of this.index.getNotesAtStep(loopStep)) addNote(note, false);
    for (const note of this.passNotes) {
      if (note.startStep === loopStep && step > note.performedStep) addNote(note, false);
    }
    if (step === this.resumeStep) {
      for (const note of this.index.getDistinctPitchNotes()) addNote(note, true);
      for (const note of this.passNotes) addNote(note, true);
    }
    return notes;
  }

  /**
   * The latest end of the notes of pitch `midi` that cover `step`, or `step` if none does. They
   * share a voice, so a short note inside a long one must not cut it off.
   */
  getEndStep(midi: number, step: number): number {
    let endStep = step;
    for (const note of this.index.getNotesOfPitch(midi)) {
      endStep = Math.max(endStep, this.getOccurrenceEndStep(note, 0, step));
    }
    for (const note of this.passNotes) {
      if (note.midi !== midi) continue;
      endStep = Math.max(endStep, this.getOccurrenceEndStep(note, note.performedStep + 1, step));
    }
    return endStep;
  }

  /** The end of the last occurrence of `note` that starts in [minStep, maxStep]. */
  private getOccurrenceEndStep(note: QuantizedNote, minStep: number, maxStep: number): number {
    const onsetStep = maxStep - floorMod(maxStep - note.startStep, this.getSettings().loopSteps);
    return onsetStep >= minStep ? onsetStep + note.lengthSteps : -Infinity;
  }

  private indexLayers(track: Track, passes: RecordingPass[]): void {
    const layers = track.layers.slice();
    this.passes = passes;
    this.audiblePasses = [];
    for (const pass of passes) {
      const layerIndex = pass.hasLayer ? layers.findLastIndex(({ id }) => id === pass.layerId) : -1;
      if (layerIndex >= 0) layers.splice(layerIndex, 1);
      if (layerIndex >= 0 || !pass.hasLayer) this.audiblePasses.push(pass);
    }
    this.index.setLayers(layers);
  }
}
