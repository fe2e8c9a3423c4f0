import { Midi } from '@tonejs/midi';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { readMidiTracks } from '@/test/midiReader';
import { sessionArbitrary } from '@/test/sessionArbitrary';
import { appendLayer, createNumberedSession } from '@/test/sessionBuilders';

import { encodeMidiFile } from './midiFile';

const encodeAsHex = (session) => Buffer.from(encodeMidiFile(session)).toString('hex');

/** [startStep, lengthSteps, midi] for each note of a parsed track. */
function getNoteTuples({ notes }) {
  return notes.map(({ startTick, endTick, midi }) => [
    startTick / 120,
    (endTick - startTick) / 120,
    midi,
  ]);
}

/** The "midi@step" pairs at which a note sounds, over one cycle. */
function getSoundingSteps(noteTuples, loopSteps) {
  const pairs = noteTuples.flatMap(([startStep, length, midi]) =>
    Array.from({ length }, (_, offset) => `${midi}@${(startStep + offset) % loopSteps}`),
  );
  return [...new Set(pairs)].sort();
}

test('a one-note session encodes to the expected bytes', () => {
  const session = createNumberedSession(1, { name: 'é🎹', tempoBpm: 120, tonic: 5, loopBars: 1 });
  const expectedHex = [
    '4d546864 00000006 0001 0002 01e0', // Type 1, 2 tracks, 480 ticks per beat
    '4d54726b 00000024',
    '00 ff03 06 c3a9 f09f8eb9', // Name in UTF-8
    '00 ff51 03 07a120', // 500,000 µs per beat
    '00 ff58 04 04021808', // 4/4
    '00 ff59 02 ff00', // One flat, major
    '8f00 ff2f 00', // End at tick 1920
    '4d54726b 00000019',
    '00 ff03 07 547261636b2033', // "Track 3"
    '8360 92 3c 66', // Note-on at tick 480
    '78 82 3c 00', // Note-off at tick 600
    '8a28 ff2f 00', // End at tick 1920
  ];
  expect(encodeAsHex(appendLayer(session, 2, [[4, 1, 60]]))).toBe(
    expectedHex.join('').replaceAll(' ', ''),
  );
});

test('@tonejs/midi reads back the tempo, metre, tracks, notes and length', () => {
  const session = createNumberedSession(1, { tempoBpm: 120 });
  appendLayer(session, 0, [[0, 4, 48]]);
  appendLayer(session, 0, [[8, 2, 52]]);
  appendLayer(session, 3, [[16, 8, 67]]);
  const { header, tracks } = new Midi(encodeMidiFile(session));
  expect(header).toMatchObject({
    name: 'Session 1',
    tempos: [{ bpm: 120 }],
    timeSignatures: [{ timeSignature: [4, 4] }],
  });
  expect(tracks.map(({ name, endOfTrackTicks }) => [name, endOfTrackTicks])).toEqual([
    ['Track 1', 3840],
    ['Track 4', 3840],
  ]);
  expect(
    tracks.flatMap(({ notes }) => notes.map(({ time, duration, midi }) => [time, duration, midi])),
  ).toEqual([
    [0, 0.5, 48],
    [1, 0.25, 52],
    [2, 1, 67],
  ]);
});

test.each([
  [2, 'dorian', '0000'],
  [4, 'ionian', '0400'],
  [0, 'aeolian', 'fd01'],
])('tonic %d in %s has the key signature bytes %s', (tonic, mode, expectedHex) => {
  expect(encodeAsHex(createNumberedSession(1, { tonic, mode }))).toContain(`ff5902${expectedHex}`);
});

// Each "startStep+lengthSteps" is one layer with one note of the same pitch, in a loop of 32 steps.
test.each([
  ['a note that crosses the loop end is split', '28+8', '0+4 28+4'],
  ['a note that ends at the loop end is not split', '28+4', '28+4'],
  ['a note of the full loop length is split at its onset', '8+32', '0+8 8+24'],
  ['duplicates merge into the longest note', '4+2 4+6 4+3', '4+6'],
  ['a note ends where the same pitch is retriggered', '0+8 4+8', '0+4 4+8'],
  ['a wrapped note ends where the same pitch is retriggered', '28+12 2+8', '0+2 2+8 28+4'],
  ['a short note does not cut off a long one', '0+16 4+2', '0+4 4+12'],
  ['a short note does not cut off a wrapped one', '28+12 2+1', '0+2 2+6 28+4'],
  ['a note at step 0 replaces the wrapped part', '28+8 0+6', '0+6 28+4'],
])('%s', (_, layers, expectedNotes) => {
  const session = createNumberedSession(1);
  for (const note of layers.split(' '))
    appendLayer(session, 0, [[...note.split('+').map(Number), 60]]);
  const noteTuples = getNoteTuples(readMidiTracks(encodeMidiFile(session))[1]);
  expect(
    noteTuples.map(([startStep, lengthSteps]) => `${startStep}+${lengthSteps}`).join(' '),
  ).toBe(expectedNotes);
});

test('any session keeps its name, length, onsets and sounding steps, with no hanging note', () => {
  fc.assert(
    fc.property(sessionArbitrary, (session) => {
      const loopSteps = session.loopBars * 16;
      const [conductorTrack, ...noteTracks] = readMidiTracks(encodeMidiFile(session));
      const sourceTracks = session.tracks.filter(({ layers }) => layers.length > 0);
      expect(conductorTrack).toEqual({ name: session.name, endTick: loopSteps * 120, notes: [] });
      expect(noteTracks).toMatchObject(
        sourceTracks.map(({ index }) => ({ name: `Track ${index + 1}`, endTick: loopSteps * 120 })),
      );
      sourceTracks.forEach(({ layers }, index) => {
        const storedNotes = layers.flatMap(({ notes }) =>
          notes.map((note) => [note.startStep, note.lengthSteps, note.midi]),
        );
        const exportedNotes = getNoteTuples(noteTracks[index]);
        for (const [startStep, , midi] of storedNotes) {
          expect(exportedNotes).toContainEqual([startStep, expect.any(Number), midi]);
        }
        expect(getSoundingSteps(exportedNotes, loopSteps)).toEqual(
          getSoundingSteps(storedNotes, loopSteps),
        );
      });
    }),
  );
});
