import { describe, expect, test } from 'vitest';

import { sessionActions } from '@/src/state/sessionSlice';
import { InstrumentHarness, startPlayback, startRecording } from '@/test/InstrumentHarness';

const arp = { enabled: true, latch: true, octaves: 2 } as const;
const TRIAD = [48, 52, 55];
const PATTERN = [48, 52, 55, 60, 64, 67];
const EXPECTED_LAYER = Array.from({ length: 16 }, (_, index) => [2 * index, 2, PATTERN[index % 6]]);

/** The arpeggio runs from −3 s, and the pass from 0 to 4 s. */
function recordLatchedTriad(options = {}) {
  const harness = new InstrumentHarness({ arp, initialTime: -3.03, ...options });
  return harness.playNotes(-3.03, -2.6, ...TRIAD).pressRecord(-2);
}

function getArpNotesFrom(harness: InstrumentHarness, time: number) {
  return harness.getPlayedNotes('arpeggio').filter(([startTime]) => startTime >= time);
}

describe('recording an arpeggio', () => {
  test.each([0, 0.18])('stores 16 events of length 2 with %f s of latency', (outputLatency) => {
    expect(recordLatchedTriad({ outputLatency }).advanceTo(5).getLayers()).toEqual([
      EXPECTED_LAYER,
    ]);
  });

  test('a stall across the end of the pass leaves no gap in the layer', () => {
    const harness = recordLatchedTriad().stallThread(2, 5).advanceTo(5);
    expect(harness.getLayers()).toEqual([EXPECTED_LAYER]);
  });

  test('a late first touch is recorded on its step, and cancelled notes are not recorded', () => {
    const harness = startRecording({ arp: { enabled: true } }).playNotes(0.55, 0.9, ...TRIAD);
    expect(harness.advanceTo(4).getLayers()).toEqual([
      [
        [4, 2, 48],
        [6, 2, 52],
      ],
    ]);
  });

  test('a late Record event excludes the notes after its timestamp', () => {
    const harness = recordLatchedTriad().advanceTo(1.1).pressRecord(0.6);
    expect(harness.getLayers()).toEqual([EXPECTED_LAYER.slice(0, 3)]);
  });

  test('enabling the arpeggiator mid-pass closes the held note', () => {
    const harness = startRecording().pressNotes(0, 60);
    harness.dispatchAction(0.875, sessionActions.updateArp({ enabled: true })).liftTouches(1.1, 60);
    expect(harness.advanceTo(4).getLayers()).toEqual([
      [
        [0, 7, 60],
        [8, 2, 60],
      ],
    ]);
  });
});

describe('an arpeggio over its own recording', () => {
  test('sounds each note once in every later cycle', () => {
    const harness = recordLatchedTriad().advanceTo(19.99);
    expect(getArpNotesFrom(harness, 4)).toEqual([]);
    expect(harness.getPlayedNotes(0)).toHaveLength(4 * 16);
  });

  test('is still captured by the next pass', () => {
    const harness = recordLatchedTriad().holdRecord(-1.5).advanceTo(8.1);
    expect(harness.getLayers()).toEqual([EXPECTED_LAYER, EXPECTED_LAYER]);
    expect(getArpNotesFrom(harness, 4)).toEqual([]);
  });

  test('stays in phase when the chord was touched after the pass started', () => {
    const harness = startRecording({ arp })
      .playNotes(0.45, 0.6, ...TRIAD)
      .advanceTo(11);
    expect(getArpNotesFrom(harness, 4).map(([startTime]) => startTime)).toEqual([4, 4.25, 8, 8.25]);
  });

  test('stays in phase when the pass starts on a step that has already sounded', () => {
    const harness = startPlayback({ arp, countIn: false, outputLatency: 0.18 });
    harness
      .playNotes(0, 0.1, ...TRIAD)
      .pressRecord(1.2)
      .advanceTo(14);
    expect(harness.getLayers()[0]).toHaveLength(16);
    expect(getArpNotesFrom(harness, 5)).toEqual([]);
  });

  test.each([
    sessionActions.undoLayer(0),
    sessionActions.setTrackMuted({ trackIndex: 0, muted: true }),
    sessionActions.setTrackVolume({ trackIndex: 0, volume: 0 }),
  ])('sounds again, restarting every cycle, after $type', (action) => {
    const harness = recordLatchedTriad().dispatchAction(7.7, action).advanceTo(8.3);
    expect(getArpNotesFrom(harness, 4).map(([, , midi]) => midi)).toEqual([60, 48, 52]);
  });

  test('stops restarting once the held set changes', () => {
    const harness = recordLatchedTriad().playNotes(7.4, 7.45, 50, 53, 57).advanceTo(8.3);
    expect(getArpNotesFrom(harness, 4).map(([, , midi]) => midi)).toEqual([50, 53, 57, 62]);
  });
});
