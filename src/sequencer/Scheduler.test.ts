import { afterEach, describe, expect, test, vi } from 'vitest';

import { sessionActions } from '@/src/state/sessionSlice';
import {
  createHarnessSession,
  InstrumentHarness,
  type NoteTuple,
  startPlayback,
} from '@/test/InstrumentHarness';

import { NoteIndex } from './NoteIndex';
import { TICK_INTERVAL_MS } from './Scheduler';

const NOTE_PER_STEP = Array.from({ length: 32 }, (_, step): NoteTuple => [step, 1, 40 + step]);
const tracks = [[NOTE_PER_STEP]];

function getStepTimes(firstStep: number, lastStep: number) {
  return Array.from({ length: lastStep - firstStep + 1 }, (_, index) => (firstStep + index) / 8);
}

afterEach(() => vi.restoreAllMocks());

describe('timing', () => {
  test('after one hour at 158 BPM every onset is within one sample at 96 kHz', () => {
    const harness = startPlayback({ tempoBpm: 158, tracks, metronome: false });
    harness.engine.clockResolutionMs = 10;
    const { notes } = harness.advanceTo(3600).engine;
    const errors = notes.map(({ startTime }, step) => Math.abs(startTime - (step * 15) / 158));
    expect(notes.length).toBeGreaterThan(158 * 4 * 60);
    expect(Math.max(...errors)).toBeLessThan(1 / 96_000);
  });

  test('a 250 ms stall makes no note late at any phase of the tick and the step', () => {
    for (let phaseMs = 0; phaseMs < 5 * TICK_INTERVAL_MS; phaseMs++) {
      const harness = startPlayback({ tempoBpm: 158, tracks, bufferSeconds: 0.012 });
      const stallTime = 0.2 + phaseMs / 1000;
      const { notes } = harness.stallThread(stallTime, stallTime + 0.25).advanceTo(0.7).engine;
      expect(notes.filter((note) => note.startTime !== note.requestedTime)).toEqual([]);
      expect(harness.getPlayedPitches(0)).toEqual([40, 41, 42, 43, 44, 45, 46, 47]);
    }
  });

  test('a stall longer than the lookahead skips the missed notes and holds the phase', () => {
    const harness = startPlayback({ tracks }).stallThread(1, 2.06).advanceTo(3);
    expect(harness.getOnsetTimes(0)).toEqual([...getStepTimes(0, 10), ...getStepTimes(17, 24)]);
    expect(harness.getPlayedNotes(0).at(-1)).toEqual([3, 3.125, 64]);
    expect(harness.getClickTimes()).toEqual([0, 0.5, 1, 2.5, 3]);
  });

  test('the first step waits for an engine that is not running yet', () => {
    const harness = new InstrumentHarness({ tracks });
    harness.engine.suspend();
    harness.engine.canStart = false;
    expect(harness.togglePlayback(0).advanceTo(1).state.transport.anchor?.stepsPerMs).toBe(0);
    harness.engine.canStart = true;
    harness.engine.start();
    expect(harness.advanceTo(1.2).getPlayedNotes(0)).toEqual([
      [0.025, 0.15, 40],
      [0.15, 0.275, 41],
    ]);
    expect(harness.getClickTimes()).toEqual([0.025]);
  });

  test('an engine that stops and resumes mid-play receives the pending steps again', () => {
    const harness = startPlayback({ tracks }).advanceTo(1.01);
    harness.engine.suspend();
    harness.advanceTo(2).engine.start();
    expect(harness.advanceTo(3).getOnsetTimes(0)).toEqual(getStepTimes(0, 16));
  });

  test('the first notes are on time if the clock advances one buffer while they are sent', () => {
    const harness = new InstrumentHarness({ tracks, bufferSeconds: 0.01 });
    vi.spyOn(harness.engine, 'scheduleClick').mockImplementationOnce(() =>
      harness.clock.stallThread(10),
    );
    expect(harness.togglePlayback(0).advanceTo(0.2).getOnsetTimes(0)).toEqual([0.02, 0.145]);
  });
});

describe('rescheduling', () => {
  test('a tempo change moves scheduled notes, clicks and the ends of sounding notes', () => {
    const harness = startPlayback({
      tracks: [
        [
          [
            [0, 8, 48],
            [4, 1, 52],
          ],
        ],
      ],
    });
    harness.dispatchAction(0.375, sessionActions.setTempo(60)).advanceTo(2);
    expect(harness.getPlayedNotes(0)).toEqual([
      [0, 1.625, 48],
      [0.625, 0.875, 52],
    ]);
    expect(harness.getClickTimes()).toEqual([0, 0.625, 1.625]);
  });

  test('a tempo slider drag plays every step exactly once', () => {
    const harness = startPlayback({ tracks, bufferSeconds: 0.012 });
    for (let index = 0; index <= 200; index++) {
      harness.dispatchAction(index * 0.016, sessionActions.setTempo(240 - index));
    }
    expect(harness.getPlayedPitches(0)).toEqual(
      NOTE_PER_STEP.slice(0, 30).map(([, , midi]) => midi),
    );
  });

  test('toggling the metronome applies inside the lookahead and keeps the notes', () => {
    const harness = startPlayback({ tracks }).dispatchAction(0.9, sessionActions.toggleMetronome());
    harness.dispatchAction(1.9, sessionActions.toggleMetronome()).advanceTo(2.5);
    expect(harness.getClickTimes()).toEqual([0, 0.5, 2, 2.5]);
    expect(harness.getOnsetTimes(0)).toEqual(getStepTimes(0, 20));
  });

  test('an edit that changes no note sends no note calls', () => {
    const harness = startPlayback({ tracks }).advanceTo(1);
    harness.engine.calls = [];
    harness.dispatchAction(1, sessionActions.setTrackVolume({ trackIndex: 0, volume: 0.4 }));
    expect(harness.engine.calls).toEqual([{ method: 'setTrackGain', args: [0, 0.5] }]);
  });

  test('Stop releases sounding notes and cancels scheduled notes and clicks', () => {
    const harness = startPlayback({ tracks }).togglePlayback(0.4).advanceTo(2);
    expect(harness.engine.notes.at(-1)).toMatchObject({ midi: 43, endTime: 0.4, isFaded: false });
    expect(harness.getClickTimes()).toEqual([0]);
  });
});

describe('1,000 layers', () => {
  test('play every distinct note once per cycle', () => {
    const notes = Array.from({ length: 1000 }, (_, index): NoteTuple => [
      Math.floor(index / 32),
      1,
      40 + (index % 32),
    ]);
    const harness = startPlayback({ tracks: [notes.map((note) => [note])] }).advanceTo(3.99);
    const expectedNotes = notes.map(([step, , midi]) => [step / 8, (step + 1) / 8, midi]);
    expect(harness.getPlayedNotes(0)).toEqual(expectedNotes);
  });

  /** Counts the work of the ticks of one recording pass with a held note. */
  function countOperations(layerCount: number) {
    let storedDataReadCount = 0;
    const countReads = (target) =>
      new Proxy(target, {
        get(...args) {
          storedDataReadCount++;
          return Reflect.get(...args);
        },
      });
    const session = createHarnessSession({ tracks: [Array(layerCount).fill(NOTE_PER_STEP)] });
    session.tracks[0].layers = countReads(session.tracks[0].layers.map(countReads));
    const harness = new InstrumentHarness().dispatchAction(0, sessionActions.openSession(session));
    harness.pressRecord(0).pressNotes(2.1, 60);

    storedDataReadCount = 0;
    const lookups = [
      vi.spyOn(NoteIndex.prototype, 'getNotesAtStep').mockClear(),
      vi.spyOn(NoteIndex.prototype, 'getNotesOfPitch').mockClear(),
    ];
    harness.advanceTo(5.9);
    const indexedNotes = lookups.flatMap(({ mock }) => mock.results.flatMap(({ value }) => value));
    const engineCallCount = harness.engine.calls.length;
    return { storedDataReadCount, indexedNoteCount: indexedNotes.length, engineCallCount };
  }

  test('cost the same work per tick as 10 layers of the same notes', () => {
    const expectedCounts = countOperations(10);
    expect(expectedCounts.indexedNoteCount).toBeGreaterThan(0);
    expect(countOperations(1000)).toEqual({ ...expectedCounts, storedDataReadCount: 0 });
  });
});
