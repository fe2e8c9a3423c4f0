import { floorMod } from '@/src/music/math';
import { NoteIndex } from '@/src/sequencer/NoteIndex';
import { splitAtLoopEnd } from '@/src/session/loopSteps';
import type { QuantizedNote, Track } from '@/src/session/model';

/** Per pitch, the merged notes of all layers, ascending by `startStep`. */
function groupNotesByPitch({ layers }: Track): QuantizedNote[][] {
  const noteIndex = new NoteIndex();
  noteIndex.setLayers(layers);
  return noteIndex
    .getDistinctPitchNotes()
    .map(({ midi }) =>
      [...noteIndex.getNotesOfPitch(midi)].sort(
        (first, second) => first.startStep - second.startStep,
      ),
    );
}

/** The steps from `step` to the latest end of the `notes` that cover it. */
function getRemainingSteps(notes: QuantizedNote[], step: number, loopSteps: number): number {
  return Math.max(
    ...notes.map(
      ({ startStep, lengthSteps }) => lengthSteps - floorMod(step - startStep, loopSteps),
    ),
  );
}

/**
 * One cycle of `track`, with no note past `loopSteps` and no overlap within a pitch, which a MIDI
 * channel cannot represent. As in playback, each onset retriggers the pitch, which sounds until
 * the last overlapping note ends.
 */
export function flattenTrackNotes(track: Track, loopSteps: number): QuantizedNote[] {
  return groupNotesByPitch(track).flatMap((notes) =>
    notes.flatMap((note, index) => {
      const nextStartStep = notes[index + 1]?.startStep ?? notes[0].startStep + loopSteps;
      const remainingSteps = getRemainingSteps(notes, note.startStep, loopSteps);
      const lengthSteps = Math.min(remainingSteps, nextStartStep - note.startStep);
      return splitAtLoopEnd({ ...note, lengthSteps }, loopSteps);
    }),
  );
}
