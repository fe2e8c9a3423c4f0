import { expect, test } from 'vitest';

import { sessionActions } from '@/src/state/sessionSlice';
import { createAppStore } from '@/src/state/store';
import { expectSilence, expectWithinNativeLimits } from '@/test/audio/assertions';
import { EngineHarness, SINE_PATCH } from '@/test/audio/EngineHarness';
import { setUpOfflineRenderer } from '@/test/audio/offlineRenderer';
import {
  createHarnessSession,
  type HarnessOptions,
  type NoteTuple,
} from '@/test/InstrumentHarness';

import { createInstrument } from './createInstrument';

const renderAudio = setUpOfflineRenderer();

/** The instrument on the real engine, with a simulated audio device. */
function createSynthInstrument(options: HarnessOptions) {
  const harness = new EngineHarness();
  const { clock, engine: audioEngine } = harness;
  const store = createAppStore();
  const instrument = createInstrument({ store, audioEngine, clock });
  store.dispatch(sessionActions.openSession(createHarnessSession({ loopBars: 1, ...options })));
  store.dispatch(sessionActions.updatePatch({ ...SINE_PATCH, releaseMs: 10 }));

  function playNote(time: number, endTime: number, midi: number) {
    harness.advanceTo(time);
    instrument.applyTouchChanges([{ touchId: 1, hexQ: 0, hexR: 0, midi }], clock.getTimeMs());
    harness.advanceTo(endTime);
    instrument.applyTouchChanges([{ touchId: 1, midi: null, isLifted: true }], clock.getTimeMs());
  }
  return { harness, store, instrument, playNote };
}

test('off-beat taps are rendered once per cycle on the step grid, also across a stall', async () => {
  const { harness, instrument, playNote } = createSynthInstrument({
    countIn: false,
    metronome: false,
  });
  instrument.pressRecord(harness.clock.getTimeMs());
  for (const time of [0.06, 0.49, 1.19]) playNote(time, time + 0.1, 69);
  harness.advanceTo(1.9);
  harness.advanceTo(2.14, { isStalled: true });
  harness.advanceTo(4.3);

  const loopSounds = (await renderAudio(harness, 4.3)).findSounds().slice(3);
  const offsets = loopSounds.map(({ startTime }) => startTime - loopSounds[0].startTime);
  expect(offsets).toEqual([0, 0.5, 1.125, 2].map((offset) => expect.closeTo(offset, 3)));
});

test('a tempo drag over loops and an arpeggio fits the native queues and ends in silence', async () => {
  const tracks = [36, 48, 60, 72].map((midi) => [
    Array.from({ length: 16 }, (_, step): NoteTuple => [step, 3, midi + (step % 5)]),
  ]);
  const arp = { enabled: true, latch: true, rate: 'q16', octaves: 3 } as const;
  const { harness, store, instrument, playNote } = createSynthInstrument({ arp, tracks });
  instrument.togglePlayback();
  playNote(0.1, 0.2, 55);
  for (let tempoBpm = 121; tempoBpm <= 240; tempoBpm++) {
    harness.advanceTo(0.2 + (tempoBpm - 120) / 120);
    store.dispatch(sessionActions.setTempo(tempoBpm));
  }
  const stopTime = harness.advanceTo(1.5);
  instrument.togglePlayback();
  harness.advanceTo(2);

  const signal = await renderAudio(harness, 2);
  expectWithinNativeLimits(harness);
  expect(signal.slice(1.4, stopTime).getPeak()).toBeGreaterThan(0.05);
  expectSilence(signal.slice(stopTime + 0.1));
});
