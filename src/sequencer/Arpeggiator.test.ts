import { describe, expect, test } from 'vitest';

import { ARP_DIRECTIONS, ARP_OCTAVES, ARP_RATES } from '@/src/session/model';
import { sessionActions } from '@/src/state/sessionSlice';
import { InstrumentHarness, startPlayback } from '@/test/InstrumentHarness';

const arp = { enabled: true };

/** Touches `pitches` at −30 ms, so that the free-running arpeggio starts at time 0. */
function startArpeggio(settings, ...pitches: number[]) {
  const harness = new InstrumentHarness({ arp: { ...arp, ...settings }, initialTime: -0.03 });
  return harness.pressNotes(-0.03, ...pitches);
}

describe.each(ARP_RATES)('rate %s', (rate) => {
  describe.each(ARP_OCTAVES)('%i octaves', (octaves) => {
    test.each(ARP_DIRECTIONS)('%s plays two periods with a gate of 0.9', (direction) => {
      const noteSeconds = { q4: 0.5, q8: 0.25, q16: 0.125 }[rate];
      const up = [48, 52, 55, 60, 64, 67, 72, 76, 79, 84, 88, 91].slice(0, 3 * octaves);
      const down = [91, 88, 84, 79, 76, 72, 67, 64, 60, 55, 52, 48].slice(-3 * octaves);
      const period = { up, down, upDown: [...up.slice(0, -1), ...down.slice(0, -1)] }[direction];
      const expectedNotes = [...period, ...period].map((midi, index) => {
        return [index * noteSeconds, expect.closeTo((index + 0.9) * noteSeconds, 6), midi];
      });

      const harness = startArpeggio({ rate, octaves, direction }, 55, 48, 52);
      harness.advanceTo(expectedNotes.length * noteSeconds - 0.01);
      expect(harness.getPlayedNotes('arpeggio')).toEqual(expectedNotes);
    });
  });
});

describe('with the transport stopped', () => {
  test('a rolled chord begins on its lowest note 30 ms after the first touch', () => {
    const harness = new InstrumentHarness({ arp }).pressNotes(1, 55).pressNotes(1.029, 48);
    expect(harness.advanceTo(1.1).getPlayedNotes('arpeggio')).toEqual([[1.03, 1.255, 48]]);
    expect(harness.getPlayedNotes('touch')).toEqual([]);
    expect(harness.getClickTimes()).toEqual([]);
  });

  test('lifting the last touch releases the note and stops the timer', () => {
    const harness = startArpeggio({}, 60).liftTouches(0.1, 60);
    expect(harness.clock.pendingTimerCount).toBe(0);
    expect(harness.advanceTo(1).getPlayedNotes('arpeggio')).toEqual([[0, 0.1, 60]]);
  });

  test('a tap shorter than 30 ms sounds once', () => {
    const harness = startArpeggio({}, 60).liftTouches(-0.02, 60).liftTouches(0, 60).advanceTo(1);
    expect(harness.engine.notes).toMatchObject([{ midi: 60, startTime: 0.01, endTime: 0.01 }]);
  });

  test.each(['togglePlayback', 'pressRecord'])('%s restarts it on the next step', (method) => {
    const harness = startArpeggio({}, 48, 52, 55)[method](0.26).advanceTo(0.7);
    expect(harness.getPlayedNotes('arpeggio')).toEqual([
      [0, 0.225, 48],
      [0.25, 0.26, 52],
      [0.375, 0.6, 48],
      [0.625, 0.85, 52],
    ]);
    expect(harness.getClickTimes()).toEqual([0.375]);
  });
});

describe('with the transport running', () => {
  test.each([
    { touchTime: 0.49, outputLatency: 0, expectedNote: [0.5, 0.725, 48] },
    { touchTime: 0.56, outputLatency: 0, expectedNote: [0.56, 0.725, 48] },
    { touchTime: 0.561, outputLatency: 0, expectedNote: [0.75, 0.975, 48] },
    { touchTime: 0.68, outputLatency: 0.18, expectedNote: [0.68, 0.725, 48] },
  ])(
    'a first touch at $touchTime s with $outputLatency s of latency',
    ({ touchTime, outputLatency, expectedNote }) => {
      const harness = startPlayback({ arp, outputLatency }).pressNotes(touchTime, 48, 52, 55);
      expect(harness.advanceTo(2).getPlayedNotes('arpeggio')[0]).toEqual(expectedNote);
      expect(harness.getPlayedPitches('arpeggio').slice(0, 3)).toEqual([48, 52, 55]);
    },
  );

  test('a first touch after the gate of its step starts the pattern on the next step', () => {
    const harness = startPlayback({ arp, outputLatency: 0.18 }).pressNotes(0.73, 48, 52);
    expect(harness.advanceTo(0.8).getPlayedNotes('arpeggio')).toEqual([[0.75, 0.975, 48]]);
  });

  test('a new chord up to 60 ms after a step replaces the note of that step', () => {
    const harness = startPlayback({ arp }).playNotes(0.4, 0.51, 48).pressNotes(0.53, 52);
    expect(harness.advanceTo(0.7).getPlayedNotes('arpeggio')).toEqual([
      [0.5, 0.53, 48],
      [0.53, 0.725, 52],
    ]);
  });

  test('a tap between two steps plays once on the next step', () => {
    const harness = startPlayback({ arp }).playNotes(0.35, 0.45, 48).advanceTo(2);
    expect(harness.getPlayedNotes('arpeggio')).toEqual([[0.5, 0.725, 48]]);
  });

  test('a held arpeggio keeps its phase after Stop', () => {
    const harness = startPlayback({ arp }).pressNotes(0.2, 48, 52, 55).togglePlayback(0.6);
    expect(harness.advanceTo(1).getOnsetTimes('arpeggio')).toEqual([0.25, 0.5, 0.75, 1]);
    expect(harness.getPlayedPitches('arpeggio')).toEqual([48, 52, 55, 48]);
  });
});

describe('changes while it runs', () => {
  test('a faster rate stays on the step grid and ends the longer note', () => {
    const harness = startArpeggio({ rate: 'q4' }, 48, 52, 55);
    harness.dispatchAction(0.2, sessionActions.updateArp({ rate: 'q16' })).advanceTo(0.4);
    expect(harness.getPlayedNotes('arpeggio')).toEqual([
      [0, 0.25, 48],
      [0.25, 0.3625, 52],
      [0.375, 0.4875, 55],
    ]);
  });

  test('a tempo change applies to a free-running arpeggio', () => {
    const harness = startArpeggio({}, 48).dispatchAction(0.125, sessionActions.setTempo(60));
    expect(harness.advanceTo(1).getOnsetTimes('arpeggio')).toEqual([0, 0.375, 0.875]);
  });

  test.each([
    { direction: 'up', time: 0.3, expectedPitches: [48, 52, 55, 59, 45, 48, 52] },
    { direction: 'down', time: 0.3, expectedPitches: [55, 52, 48, 45, 59, 55, 52] },
    { direction: 'upDown', time: 0.3, expectedPitches: [48, 52, 55, 59, 55, 52, 48] },
    { direction: 'upDown', time: 0.8, expectedPitches: [48, 52, 55, 52, 48, 45, 48] },
  ])(
    '$direction continues from its last pitch after touches at $time s',
    ({ direction, time, expectedPitches }) => {
      const harness = startArpeggio({ direction }, 48, 52, 55).pressNotes(time, 45, 59);
      expect(harness.advanceTo(1.5).getPlayedPitches('arpeggio')).toEqual(expectedPitches);
    },
  );

  test('toggling the arpeggiator moves held touches between voices and the arpeggio', () => {
    const harness = new InstrumentHarness().pressNotes(0, 60);
    harness.dispatchAction(1, sessionActions.updateArp({ enabled: true }));
    harness.dispatchAction(1.2, sessionActions.updateArp({ enabled: false })).liftTouches(2, 60);
    expect(harness.getPlayedNotes('touch')).toEqual([
      [0, 1, 60],
      [1.2, 2, 60],
    ]);
    expect(harness.getPlayedNotes('arpeggio')).toEqual([[1.03, 1.2, 60]]);
  });
});

test('soundingArpNote follows the audible note and its index in the pattern', () => {
  const harness = startArpeggio({ direction: 'upDown' }, 48, 52, 55);
  harness.engine.outputLatency = 0.18;
  const notes = [0.1, 0.3, 1].map((time) => harness.advanceTo(time).state.notes.soundingArpNote);
  expect(notes).toEqual([null, { midi: 48, patternIndex: 0 }, { midi: 52, patternIndex: 3 }]);
});
