import { expect, test } from 'vitest';

import { expectSilence, expectWithinNativeLimits } from '@/test/audio/assertions';
import { startEngine } from '@/test/audio/EngineHarness';
import { setUpOfflineRenderer } from '@/test/audio/offlineRenderer';

const renderAudio = setUpOfflineRenderer();

function expectClickTimes(signal, expectedTimes) {
  const actualTimes = signal.findSounds().map(({ startTime }) => startTime);
  expect(actualTimes).toEqual(expectedTimes.map((time) => expect.closeTo(time, 3)));
}

test('an accented click is louder and higher', async () => {
  const harness = startEngine();
  harness.engine.scheduleClick(0.1, true);
  harness.engine.scheduleClick(0.3, false);
  const signal = await renderAudio(harness, 0.5);
  const [accented, regular] = [signal.slice(0.1, 0.12), signal.slice(0.3, 0.32)];
  expect(accented.getPeak()).toBeGreaterThan(1.4 * regular.getPeak());
  expect(accented.measureFrequencyHz()).toBeGreaterThan(1.25 * regular.measureFrequencyHz());
});

test('a click does not depend on the patch', async () => {
  const renderClick = (patch) => {
    const harness = startEngine(patch);
    harness.engine.scheduleClick(0.02, false);
    return renderAudio(harness, 0.1);
  };
  const signal = await renderClick({ waveform: 'square', volume: 0, cutoffHz: 40, resonance: 20 });
  expectClickTimes(signal, [0.02]);
  expect(signal).toEqual(await renderClick({}));
});

test.each([
  [40, 0.05],
  [120, 0.04],
  [240, 0.02],
])('at %i BPM a click lasts %f s', async (tempoBpm, expectedSeconds) => {
  const harness = startEngine();
  harness.engine.setTempo(tempoBpm);
  harness.engine.scheduleClick(0.1, false);
  const [{ startTime, endTime }] = (await renderAudio(harness, 0.2)).findSounds();
  expect(endTime - startTime).toBeCloseTo(expectedSeconds, 3);
});

test('40 clicks scheduled at once, in reverse order, all sound on time', async () => {
  const harness = startEngine();
  const times = Array.from({ length: 40 }, (_, index) => 0.02 + 0.06 * index);
  for (const time of times.toReversed()) harness.engine.scheduleClick(time, false);
  harness.advanceTo(2.5);
  expectClickTimes(await renderAudio(harness, 2.5), times);
  expect(harness.context.maxPendingEventCount).toBeLessThanOrEqual(64);
});

test('cancelScheduledNotes drops the clicks at or after fromTime', async () => {
  const harness = startEngine();
  for (const time of [0.1, 0.2, 0.3]) harness.engine.scheduleClick(time, false);
  harness.engine.cancelScheduledNotes(0.2);
  expectClickTimes(await renderAudio(harness, 0.4), [0.1]);
  expectWithinNativeLimits(harness);
});

test('stopAll drops the scheduled clicks', async () => {
  const harness = startEngine();
  harness.engine.scheduleClick(0.1, true);
  harness.engine.stopAll();
  expectSilence(await renderAudio(harness, 0.2));
});
