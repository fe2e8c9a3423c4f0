import { splitAtLoopEnd } from '@/src/session/loopSteps';
import type { QuantizedNote } from '@/src/session/model';
import { RANGES } from '@/src/session/ranges';

interface LaneDrawing {
  /** One horizontal line per note: x is the step, and y is the negated MIDI note. */
  path: string;
  minMidi: number;
  maxMidi: number;
}

export function buildLaneDrawing(notes: QuantizedNote[], loopSteps: number): LaneDrawing {
  // Separates consecutive notes of one pitch.
  const gapSteps = Math.min(0.25, loopSteps / 128);
  const lines = new Set<string>();
  let minMidi = RANGES.midi.max;
  let maxMidi = RANGES.midi.min;
  for (const { startStep, lengthSteps, midi } of notes.flatMap((note) =>
    splitAtLoopEnd(note, loopSteps),
  )) {
    lines.add(`M${startStep} ${-midi}h${lengthSteps - gapSteps}`);
    minMidi = Math.min(minMidi, midi);
    maxMidi = Math.max(maxMidi, midi);
  }
  return { path: [...lines].join(''), minMidi, maxMidi };
}
