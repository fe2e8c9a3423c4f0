import { floorMod } from './math';
import { getModeOffset, getScaleDegree, MODE_NAMES, type MusicalKey } from './modes';

export interface NoteSpelling {
  letter: string;
  accidental: '' | '♯' | '♭';
  /** Scientific pitch notation: MIDI note 60 is in octave 4. */
  octave: number;
}

// The line of fifths, with C at position 0: F is −1, B is 5, F♯ is 6 and B♭ is −2.
const LETTERS_BY_FIFTHS = 'FCGDAEB';
const F_POSITION = -1;
const B_POSITION = 5;

/** The position of `midi` on the line of fifths, in [minPosition, minPosition + 11]. */
function getFifthsPosition(midi: number, minPosition: number): number {
  return floorMod(midi * 7 - minPosition, 12) + minPosition;
}

/** Sharp count (positive) or flat count (negative) in [−5, 6]: six sharps win the tie. */
export function getKeySignature({ tonic, mode }: MusicalKey): number {
  return getFifthsPosition(tonic - getModeOffset(mode), -5);
}

/**
 * Out-of-scale white keys are naturals. Out-of-scale black keys are the ♯1, ♭3, ♯4, ♭6 or ♭7 of
 * the relative Ionian scale. No result is B♯, C♭ or a double accidental.
 */
export function spellNote(midi: number, key: MusicalKey): NoteSpelling {
  const naturalPosition = getFifthsPosition(midi, F_POSITION);
  const isOutOfScaleNatural = naturalPosition <= B_POSITION && getScaleDegree(midi, key) === null;
  const position = isOutOfScaleNatural
    ? naturalPosition
    : getFifthsPosition(midi, getKeySignature(key) - 4);
  return {
    letter: LETTERS_BY_FIFTHS[floorMod(position - F_POSITION, 7)],
    accidental: position > B_POSITION ? '♯' : position < F_POSITION ? '♭' : '',
    octave: Math.floor(midi / 12) - 1,
  };
}

/** For example "B♭". */
export function formatPitchClass(midi: number, key: MusicalKey): string {
  const { letter, accidental } = spellNote(midi, key);
  return letter + accidental;
}

/** For example "B♭3". */
export function formatNoteName(midi: number, key: MusicalKey): string {
  return formatPitchClass(midi, key) + spellNote(midi, key).octave;
}

/** For example "F♯ Mixolydian". */
export function formatKeyName(key: MusicalKey): string {
  return `${formatPitchClass(key.tonic, key)} ${MODE_NAMES[key.mode]}`;
}
