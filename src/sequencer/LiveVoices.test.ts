import { expect, test } from 'vitest';

import { InstrumentHarness, startPlayback } from '@/test/InstrumentHarness';

test('a touch requests a live note at velocity 0.8', () => {
  const { engine } = new InstrumentHarness().pressNotes(0, 60);
  expect(engine.getCallArguments('noteOn')).toEqual([
    [{ source: 'touch', midi: 60, velocity: 0.8 }],
  ]);
});

test('a slide replaces the note, and a silent hex releases it', () => {
  const harness = new InstrumentHarness().moveTouch(0, 1, 48).moveTouch(1, 1, 52);
  expect(harness.moveTouch(2, 1, null).getPlayedNotes('touch')).toEqual([
    [0, 1, 48],
    [1, 2, 52],
  ]);
});

test.each([
  [1, 2],
  [2, 1],
])(
  'a second touch retriggers a pitch, which sounds until touches %i and %i lift',
  (firstId, secondId) => {
    const harness = new InstrumentHarness().moveTouch(0, 1, 60).moveTouch(1, 2, 60);
    harness.liftTouches(2, firstId).liftTouches(3, secondId);
    expect(harness.getPlayedNotes('touch')).toEqual([
      [0, 1, 60],
      [1, 3, 60],
    ]);
  },
);

test('a repeated release does not release the other touch on the pitch', () => {
  const harness = new InstrumentHarness().moveTouch(0, 1, 60).moveTouch(1, 2, 60);
  harness.moveTouch(2, 1, null).liftTouches(2, 1, 1, 7);
  expect(harness.getPlayedNotes('touch').at(-1)).toEqual([1, Infinity, 60]);
});

test('a touch that reports its pitch again does not retrigger', () => {
  const harness = new InstrumentHarness().pressNotes(0, 60).playNotes(1, 2, 60);
  expect(harness.getPlayedNotes('touch')).toEqual([[0, 2, 60]]);
});

test('a touch is independent of a loop note of its pitch, and outlasts Stop', () => {
  const harness = startPlayback({ tracks: [[[[4, 1, 60]]]] })
    .pressNotes(0.1, 60)
    .togglePlayback(1);
  expect(harness.liftTouches(2, 60).getPlayedNotes('touch')).toEqual([[0.1, 2, 60]]);
  expect(harness.getPlayedNotes(0)).toEqual([[0.5, 0.625, 60]]);
});
