import { expect, test } from 'vitest';

import { identifyChord } from './chordNames';

const C_IONIAN = { tonic: 0, mode: 'ionian' };

test.each([
  [[48, 52, 55], 'C major', 'I'],
  [[67, 48, 60, 52], 'C major', 'I'],
  [[52, 55, 59], 'E minor', 'iii'],
  [[59, 62, 65], 'B dim', 'vii°'],
  [[52, 55, 60], 'C/E', 'I'],
  [[52, 57, 60], 'Am/E', 'vi'],
  [[55, 59, 62, 65], 'G7', 'V7'],
  [[55, 59, 65], 'G7', 'V7'],
  [[53, 55, 59, 62], 'G7/F', 'V7'],
  [[48, 52, 55, 59], 'Cmaj7', 'Imaj7'],
  [[50, 53, 57, 60], 'Dm7', 'ii7'],
  [[59, 62, 65, 69], 'Bm7♭5', 'viiø7'],
  [[48, 52, 55, 59, 62], 'Cmaj9', 'Imaj9'],
  [[53, 57, 60, 64, 67, 71], 'Fmaj9♯11', 'IVmaj9♯11'],
  [[50, 53, 57, 60, 64, 67], 'Dm11', 'ii11'],
  [[48, 53, 55], 'Csus4', 'Isus4'],
  [[48, 55], 'C fifth', 'I5'],
  [[48, 51, 55], 'C minor', null],
  [[48, 52, 56], 'C aug', null],
  [[48, 51, 54, 57], 'Cdim7', null],
  [[48, 51, 55, 59], 'Cm(maj7)', null],
  [[56, 59, 64], 'E/G♯', null],
  [[51, 54, 59], 'B/D♯', null],
  [[51, 55, 60], 'Cm/E♭', null],
  [[46, 50, 53], 'B♭ major', null],
])('identifyChord names %j in C Ionian as %s, %s', (pitches, name, numeral) => {
  expect(identifyChord(pitches, C_IONIAN)).toEqual({ name, numeral });
});

test('identifyChord spells the root and the bass for the key', () => {
  expect(identifyChord([58, 61, 66], { tonic: 1, mode: 'ionian' })).toEqual({
    name: 'G♭/B♭',
    numeral: 'IV',
  });
  expect(identifyChord([58, 61, 66], { tonic: 11, mode: 'ionian' })).toEqual({
    name: 'F♯/A♯',
    numeral: 'V',
  });
});

test.each([[[]], [[48]], [[48, 60]], [[48, 52]], [[48, 49, 50]]])(
  'identifyChord returns null for %j',
  (pitches) => {
    expect(identifyChord(pitches, C_IONIAN)).toBeNull();
  },
);

test('every pitch class set over an out-of-scale bass has a well-formed name or none', () => {
  for (let mask = 1; mask < 4096; mask += 2) {
    const pitches = Array.from({ length: 12 }, (_, bit) => 49 + bit).filter(
      (_, bit) => mask & (1 << bit),
    );
    expect(identifyChord(pitches, C_IONIAN)?.name ?? 'C').toMatch(/^[A-G][^/]*(\/[A-G][♯♭]?)?$/);
  }
});
