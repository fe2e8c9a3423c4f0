import { describe, expect, test } from 'vitest';

import { sessionActions } from '@/src/state/sessionSlice';
import { transportActions } from '@/src/state/transportSlice';
import {
  convertToTuples,
  InstrumentHarness,
  startPlayback,
  startRecording,
} from '@/test/InstrumentHarness';

describe('quantization', () => {
  test('off-beat taps replay on the nearest steps', () => {
    const harness = startRecording().playNotes(0.53, 0.54, 48).playNotes(0.96, 1.3, 52);
    expect(harness.advanceTo(7).getLayers()).toEqual([
      [
        [4, 1, 48],
        [8, 3, 52],
      ],
    ]);
    expect(harness.getPlayedNotes(0)).toEqual([
      [4.5, 4.625, 48],
      [5, 5.375, 52],
    ]);
  });

  test.each([
    { onset: -0.062, release: 0.02, expectedLayers: [[[0, 1, 60]]] },
    { onset: -0.063, release: 0.02, expectedLayers: [] },
    { onset: -0.3, release: -0.1, expectedLayers: [] },
    { onset: -0.5, release: 0.124, expectedLayers: [] },
    { onset: -0.5, release: 0.125, expectedLayers: [[[0, 1, 60]]] },
    { onset: -0.5, release: 1, expectedLayers: [[[0, 8, 60]]] },
    { onset: 3.93, release: 3.99, expectedLayers: [[[31, 1, 60]]] },
    { onset: 3.94, release: 3.99, expectedLayers: [[[0, 1, 60]]] },
    { onset: 3.5, release: 4.5, expectedLayers: [[[28, 8, 60]]] },
    { onset: 3.5, release: 14, expectedLayers: [[[28, 32, 60]]] },
    { onset: 4, release: 4.1, expectedLayers: [] },
  ])('a note from $onset to $release s', ({ onset, release, expectedLayers }) => {
    const harness = startRecording().playNotes(onset, release, 60).advanceTo(15);
    expect(harness.getLayers()).toEqual(expectedLayers);
  });

  test('a tempo change mid-pass keeps positions in steps', () => {
    const harness = startRecording().dispatchAction(1, sessionActions.setTempo(60));
    expect(harness.playNotes(2, 2.5, 60).advanceTo(6.99).status.state).toBe('recording');
    expect(harness.advanceTo(7).getLayers()).toEqual([[[12, 2, 60]]]);
  });

  test('equal start steps and pitches in one layer merge into the longer note', () => {
    const harness = startRecording().playNotes(0.95, 0.98, 60).playNotes(1.02, 1.52, 60);
    expect(harness.advanceTo(6).getLayers()).toEqual([[[8, 4, 60]]]);
    expect(harness.getPlayedNotes(0)).toEqual([[5, 5.5, 60]]);
  });

  test('a slide records one note per hex', () => {
    const harness = startRecording().moveTouch(0, 1, 48).moveTouch(0.5, 1, 52);
    harness.moveTouch(0.75, 1, null).liftTouches(2, 1).advanceTo(4);
    expect(harness.getLayers()).toEqual([
      [
        [0, 4, 48],
        [4, 2, 52],
      ],
    ]);
  });

  test('a touch that precedes the transport is held into the pass', () => {
    const harness = new InstrumentHarness().pressNotes(0, 60).pressRecord(1).liftTouches(4, 60);
    expect(harness.advanceTo(7).getLayers()).toEqual([[[0, 8, 60]]]);
  });

  test('positions are relative to the loop when the pass starts mid-cycle', () => {
    const harness = startPlayback().pressRecord(3).playNotes(6, 6.1, 48).playNotes(9, 9.1, 52);
    expect(harness.advanceTo(13.5).getLayers()).toEqual([
      [
        [8, 1, 52],
        [16, 1, 48],
      ],
    ]);
    expect(harness.getOnsetTimes(0)).toEqual([10, 13]);
  });
});

describe('first playback', () => {
  test('a note at 0.01 s is scheduled before the commit and sounds once at 4 s', () => {
    const harness = startRecording().playNotes(0.01, 0.1, 60).stallThread(3.9, 4.1).advanceTo(5);
    expect(harness.getPlayedNotes(0)).toEqual([[4, 4.125, 60]]);
  });

  test('a note at 3.94 s does not sound again at 4 s', () => {
    const harness = startRecording().playNotes(3.94, 3.99, 60).advanceTo(12.5);
    expect(harness.getOnsetTimes(0)).toEqual([8, 12]);
  });

  test('a note that quantizes forward does not double when Record commits it first', () => {
    const harness = startRecording().playNotes(0.94, 0.95, 60).pressRecord(0.96).advanceTo(9.5);
    expect(harness.getOnsetTimes(0)).toEqual([5, 9]);
  });

  test('a note held past the end is committed at 4 s and sustains across the loop boundary', () => {
    const harness = startRecording().pressNotes(3.5, 60).advanceTo(4);
    expect(harness.getLayers()).toEqual([[[28, 4, 60]]]);
    harness.liftTouches(4.5, 60).advanceTo(9);
    expect(harness.getPlayedNotes('touch')).toEqual([[3.5, 4.5, 60]]);
    expect(harness.getPlayedNotes(0)).toEqual([[7.5, 8.5, 60]]);
  });

  test('a release corrects the length of a first playback that is already scheduled', () => {
    const harness = startRecording().playNotes(0, 3.875, 60).advanceTo(5);
    expect(harness.getPlayedNotes(0)).toEqual([[4, 7.875, 60]]);
  });

  test('passNotes follows a held note and empties at the commit', () => {
    const harness = startRecording().pressNotes(1, 60).advanceTo(1.5);
    expect(convertToTuples(harness.state.transport.passNotes)).toEqual([[8, 4, 60]]);
    expect(harness.advanceTo(4).state.transport.passNotes).toEqual([]);
  });
});

describe('output latency', () => {
  test('with 180 ms, a tap at 0.68 s sounds at once and is step 4', () => {
    const harness = startRecording({ outputLatency: 0.18 }).playNotes(0.68, 0.8, 60).advanceTo(5);
    expect(harness.getOnsetTimes('touch')).toEqual([0.68]);
    expect(harness.getLayers()).toEqual([[[4, 1, 60]]]);
    expect(harness.getOnsetTimes(0)).toEqual([4.5]);
  });

  test('the capture window and the commit shift by the latency', () => {
    const harness = startRecording({ outputLatency: 0.18 }).playNotes(0.05, 0.15, 48);
    expect(harness.status.state).toBe('countIn');
    expect(harness.playNotes(4.06, 4.175, 52).getLayers()).toEqual([]);
    expect(harness.advanceTo(4.2).getLayers()).toEqual([[[31, 1, 52]]]);
  });

  test('a latency change mid-pass applies to later notes and does not move the loop', () => {
    const harness = startRecording({ tracks: [[], [[[16, 1, 36]]]] }).playNotes(0.5, 0.6, 48);
    harness.advanceTo(1.9).engine.outputLatency = 0.18;
    harness.playNotes(2.68, 2.8, 52).advanceTo(6.5);
    expect(harness.getLayers()).toEqual([
      [
        [4, 1, 48],
        [20, 1, 52],
      ],
    ]);
    expect(harness.getOnsetTimes(1)).toEqual([2, 6]);
  });

  test('without a count-in, a tap that accompanies Record is step 0', () => {
    const harness = new InstrumentHarness({ countIn: false, outputLatency: 0.18 });
    harness.pressRecord(0).playNotes(0.01, 0.1, 60).advanceTo(5);
    expect(harness.getLayers()).toEqual([[[0, 1, 60]]]);
  });
});

describe('late touch events', () => {
  test('a touch is recorded at its timestamp', () => {
    const harness = startRecording().stallThread(0.9, 1.6).playNotes(1, 1.25, 60).advanceTo(4);
    expect(harness.getLayers()).toEqual([[[8, 2, 60]]]);
  });

  test('a touch delivered after the commit joins the committed layer', () => {
    const harness = startRecording().playNotes(1, 1.1, 48).stallThread(3.7, 4.2).advanceTo(4.2);
    expect(harness.getLayers()).toEqual([[[8, 1, 48]]]);
    harness.playNotes(3.75, 3.9, 52).advanceTo(8);
    expect(harness.getLayers()).toEqual([
      [
        [8, 1, 48],
        [30, 1, 52],
      ],
    ]);
    expect(harness.getOnsetTimes(0)).toEqual([5, 7.75]);
  });

  test('a touch delivered more than a cycle after an empty pass creates its layer', () => {
    const harness = startRecording().stallThread(3.7, 9).advanceTo(9).playNotes(3.75, 3.9, 52);
    expect(harness.getLayers()).toEqual([[[30, 1, 52]]]);
  });

  test('a touch delivered after a tempo change is converted with the previous tempo', () => {
    const harness = startRecording().dispatchAction(1.5, sessionActions.setTempo(60));
    expect(harness.playNotes(1, 1.25, 60).advanceTo(7).getLayers()).toEqual([[[8, 2, 60]]]);
  });
});

describe('an early downbeat in continuous recording', () => {
  test.each([3.98, 4.05])(
    'belongs to the newly armed track when delivered at %d s',
    (deliveryTime) => {
      const harness = startRecording().holdRecord(-1.5).playNotes(0, 0.5, 36);
      harness.dispatchAction(3, transportActions.armTrack(1)).advanceTo(deliveryTime);
      harness.playNotes(3.98, 4.5, 60).advanceTo(9);
      expect([harness.getLayers(0), harness.getLayers(1)]).toEqual([
        [[[0, 4, 36]]],
        [[[0, 4, 60]]],
      ]);
      expect(harness.getOnsetTimes(1)).toEqual([8]);
    },
  );

  test('adds no layer for the silent pass before it', () => {
    const harness = startRecording().holdRecord(-1.5).playNotes(0, 0.5, 36);
    harness.playNotes(7.98, 8.5, 60).playNotes(9, 9.5, 62).advanceTo(13);
    expect(harness.getLayers()).toEqual([
      [[0, 4, 36]],
      [
        [0, 4, 60],
        [8, 4, 62],
      ],
    ]);
  });
});

test('undo during an overdub removes the notes of the pass before it removes a layer', () => {
  const harness = startRecording({ tracks: [[[[0, 1, 36]]]] }).playNotes(0.5, 0.6, 61);
  harness.advanceTo(1).instrument.undoRecording(0);
  harness.playNotes(2, 2.1, 60).advanceTo(7);
  expect(harness.getLayers()).toEqual([[[0, 1, 36]], [[16, 1, 60]]]);
  expect(harness.getPlayedPitches(0)).toEqual([36, 36, 60]);
  harness.instrument.undoRecording(0);
  expect(harness.getLayers()).toEqual([[[0, 1, 36]]]);
});

test('a latched chord change on the audible beat is recorded from that step', () => {
  const harness = startRecording({ outputLatency: 0.02, arp: { enabled: true, latch: true } });
  harness.playNotes(-1, -0.5, 48, 52, 55).playNotes(2.03, 2.2, 53, 57, 60).advanceTo(4.5);
  expect(harness.getLayers()[0].slice(7, 10)).toEqual([
    [14, 2, 52],
    [16, 2, 53],
    [18, 2, 57],
  ]);
});
