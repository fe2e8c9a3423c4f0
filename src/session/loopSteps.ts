import { type QuantizedNote, STEPS_PER_BAR } from './model';

export function getLoopSteps(loopBars: number): number {
  return loopBars * STEPS_PER_BAR;
}

/** The parts of `note` within one cycle. The part past the loop end starts at step 0. */
export function splitAtLoopEnd(note: QuantizedNote, loopSteps: number): QuantizedNote[] {
  const overflowSteps = note.startStep + note.lengthSteps - loopSteps;
  if (overflowSteps <= 0) return [note];
  return [
    { ...note, lengthSteps: note.lengthSteps - overflowSteps },
    { ...note, startStep: 0, lengthSteps: overflowSteps },
  ];
}
