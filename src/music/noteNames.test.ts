import { Note } from 'tonal';
import { expect, test } from 'vitest';

import { getModeIntervals, getScaleDegree, MODES } from './modes';
import { formatKeyName, formatNoteName, formatPitchClass, spellNote } from './noteNames';

const ALL_KEYS = MODES.flatMap((mode) =>
  Array.from({ length: 12 }, (_, tonic) => ({ tonic, mode })),
);

test.each([
  [0, 'ionian', 'C D E F G A B'],
  [5, 'ionian', 'F G A B♭ C D E'],
  [1, 'ionian', 'D♭ E♭ F G♭ A♭ B♭ C'],
  [6, 'ionian', 'F♯ G♯ A♯ B C♯ D♯ E♯'],
  [1, 'aeolian', 'C♯ D♯ E F♯ G♯ A B'],
  [2, 'dorian', 'D E F G A B C'],
  [0, 'phrygian', 'C D♭ E♭ F G A♭ B♭'],
  [6, 'lydian', 'G♭ A♭ B♭ C D♭ E♭ F'],
  [0, 'mixolydian', 'C D E F G A B♭'],
  [0, 'locrian', 'C D♭ E♭ F G♭ A♭ B♭'],
])('tonic %i in %s is spelled %s', (tonic, mode, expectedNames) => {
  const names = getModeIntervals(mode).map((interval) =>
    formatPitchClass(tonic + interval, { tonic, mode }),
  );
  expect(names.join(' ')).toBe(expectedNames);
});

test('each of the 84 scales uses seven distinct letters', () => {
  const letterCounts = ALL_KEYS.map(
    (key) =>
      new Set(
        getModeIntervals(key.mode).map((interval) => spellNote(key.tonic + interval, key).letter),
      ).size,
  );
  expect(letterCounts).toEqual(Array(84).fill(7));
});

test('every note name in every key denotes its MIDI note', () => {
  const pitches = Array.from({ length: 128 }, (_, midi) => midi);
  for (const key of ALL_KEYS) {
    const names = pitches.map((midi) =>
      formatNoteName(midi, key).replace('♯', '#').replace('♭', 'b'),
    );
    expect(names.map(Note.midi)).toEqual(pitches);
  }
});

test('getScaleDegree in D Dorian is null for exactly the black keys', () => {
  const degrees = Array.from({ length: 12 }, (_, index) =>
    getScaleDegree(60 + index, { tonic: 2, mode: 'dorian' }),
  );
  expect(degrees).toEqual([6, null, 0, null, 1, 2, null, 3, null, 4, null, 5]);
});

test('formatKeyName joins the spelled tonic and the mode', () => {
  expect(formatKeyName({ tonic: 6, mode: 'mixolydian' })).toBe('F♯ Mixolydian');
});
