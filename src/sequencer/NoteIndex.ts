import type { Layer, QuantizedNote } from '@/src/session/model';

/** All notes of one start step and pitch, merged into the longest. */
interface MergedNote extends QuantizedNote {
  countByLength: Map<number, number>;
}

type NoteTable = (MergedNote[] | undefined)[];

/** The notes of a track's layers by step and by pitch. Its size is independent of layer count. */
export class NoteIndex {
  private layers: readonly Layer[] = [];
  private notesByStep: NoteTable = [];
  private notesByPitch: NoteTable = [];

  /** Reads only the layers after the common prefix of `layers` and the previous layers. */
  setLayers(layers: readonly Layer[]): void {
    const previousLayers = this.layers;
    let prefixLength = 0;
    while (prefixLength < layers.length && layers[prefixLength] === previousLayers[prefixLength]) {
      prefixLength++;
    }
    if (prefixLength === 0) {
      this.notesByStep = [];
      this.notesByPitch = [];
    } else {
      for (const { notes } of previousLayers.slice(prefixLength)) {
        for (const note of notes) this.removeNote(note);
      }
    }
    for (const { notes } of layers.slice(prefixLength)) {
      for (const note of notes) this.addNote(note);
    }
    this.layers = layers;
  }

  getNotesAtStep(startStep: number): readonly QuantizedNote[] {
    return this.notesByStep[startStep] ?? [];
  }

  getNotesOfPitch(midi: number): readonly QuantizedNote[] {
    return this.notesByPitch[midi] ?? [];
  }

  /** One note of each pitch. */
  getDistinctPitchNotes(): QuantizedNote[] {
    return this.notesByPitch.flatMap((notes) => notes?.[0] ?? []);
  }

  private getOrCreateMergedNote({ startStep, midi, velocity }: QuantizedNote): MergedNote {
    const stepNotes = (this.notesByStep[startStep] ??= []);
    for (const merged of stepNotes) if (merged.midi === midi) return merged;
    const merged = { startStep, midi, velocity, lengthSteps: 0, countByLength: new Map() };
    stepNotes.push(merged);
    (this.notesByPitch[midi] ??= []).push(merged);
    return merged;
  }

  private addNote(note: QuantizedNote): void {
    const merged = this.getOrCreateMergedNote(note);
    const count = merged.countByLength.get(note.lengthSteps) ?? 0;
    merged.countByLength.set(note.lengthSteps, count + 1);
    merged.lengthSteps = Math.max(merged.lengthSteps, note.lengthSteps);
  }

  private removeNote(note: QuantizedNote): void {
    const { startStep, lengthSteps, midi } = note;
    const merged = this.getOrCreateMergedNote(note);
    const count = merged.countByLength.get(lengthSteps) ?? 0;
    if (count > 1) {
      merged.countByLength.set(lengthSteps, count - 1);
      return;
    }
    merged.countByLength.delete(lengthSteps);
    merged.lengthSteps = Math.max(0, ...merged.countByLength.keys());
    if (merged.lengthSteps > 0) return;
    this.notesByStep[startStep] = this.notesByStep[startStep]?.filter((other) => other !== merged);
    this.notesByPitch[midi] = this.notesByPitch[midi]?.filter((other) => other !== merged);
  }
}
