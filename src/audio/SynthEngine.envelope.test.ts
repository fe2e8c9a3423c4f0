import { describe, expect, test } from 'vitest';

import { expectNoClick, expectSilence, getLevel } from '@/test/audio/assertions';
import { BUFFER_SECONDS, SINE_AMPLITUDE, startEngine } from '@/test/audio/EngineHarness';
import { setUpOfflineRenderer } from '@/test/audio/offlineRenderer';

const renderAudio = setUpOfflineRenderer();

test.each([
  [21, 27.5],
  [48, 130.813],
  [69, 440],
  [108, 4186.009],
])('pitch %i is within 1 cent of %f Hz', async (midi, expectedHz) => {
  const harness = startEngine();
  harness.playNote(midi);
  const actualHz = (await renderAudio(harness, 0.5)).slice(0.1).measureFrequencyHz();
  expect(Math.abs(1200 * Math.log2(actualHz / expectedHz))).toBeLessThan(1);
});

test.each([
  ['sine', 0, 0],
  ['triangle', 0, 1 / 9],
  ['saw', 1 / 2, 1 / 3],
  ['square', 0, 1 / 3],
] as const)('%s has its second and third harmonics', async (waveform, second, third) => {
  const harness = startEngine({ waveform });
  harness.playNote(57);
  const signal = (await renderAudio(harness, 0.2)).slice(0.1);
  expect(signal.getAmplitude(69) / signal.getAmplitude(57)).toBeCloseTo(second, 2);
  expect(signal.getAmplitude(76.02) / signal.getAmplitude(57)).toBeCloseTo(third, 2);
});

describe('amplitude envelope', () => {
  test('a live note starts one hardware buffer after the call', async () => {
    const harness = startEngine();
    harness.advanceTo(0.1);
    harness.playNote(93);
    const [{ startTime }] = (await renderAudio(harness, 0.2)).findSounds();
    expect(startTime - harness.engine.getCurrentTime()).toBeCloseTo(BUFFER_SECONDS, 3);
  });

  test('attack and release are linear and end in silence', async () => {
    const harness = startEngine({ attackMs: 200, releaseMs: 400 });
    harness.playNote(93, { startTime: 0.1, endTime: 0.5 });
    const signal = await renderAudio(harness, 1);
    for (const [time, expectedLevel] of [
      [0.15, 0.25],
      [0.2, 0.5],
      [0.31, 1],
      [0.49, 1],
      [0.6, 0.75],
      [0.8, 0.25],
    ]) {
      expect(getLevel(signal, time)).toBeCloseTo(expectedLevel, 2);
    }
    expectSilence(signal.slice(0, 0.1));
    expectSilence(signal.slice(0.901));
  });

  test('a release 100 ms into a 2000 ms attack starts from 5%', async () => {
    const harness = startEngine({ attackMs: 2000, releaseMs: 200 });
    const noteId = harness.playNote(93, { startTime: 0.1 });
    harness.advanceTo(0.19);
    harness.engine.noteOff(noteId, 0.2);
    const signal = await renderAudio(harness, 0.5);
    expect(signal.getPeak() / SINE_AMPLITUDE).toBeCloseTo(0.05, 3);
    expect(getLevel(signal, 0.3)).toBeCloseTo(0.025, 3);
  });

  test('noteOn and noteOff in the same task reach full level', async () => {
    const harness = startEngine({ releaseMs: 10 });
    harness.engine.noteOff(harness.playNote(93));
    const signal = await renderAudio(harness, 0.2);
    expect(getLevel(signal, 0.03)).toBeCloseTo(1, 2);
    expectSilence(signal.slice(0.06));
  });

  test.each([0.2, 0.6])('noteOff moves a planned release from 0.4 to %f', async (endTime) => {
    const harness = startEngine({ releaseMs: 50 });
    const noteId = harness.playNote(93, { startTime: 0.05, endTime: 0.4 });
    harness.advanceTo(0.1);
    harness.engine.noteOff(noteId, endTime);
    const [sound] = (await renderAudio(harness, 0.8)).findSounds();
    expect(sound.endTime).toBeCloseTo(endTime + 0.05, 3);
  });

  test('noteOff does not move a release that has started', async () => {
    const harness = startEngine({ releaseMs: 200 });
    const noteId = harness.playNote(93, { startTime: 0.05, endTime: 0.1 });
    harness.advanceTo(0.2);
    harness.engine.noteOff(noteId, 0.5);
    const [sound] = (await renderAudio(harness, 0.8)).findSounds();
    expect(sound.endTime).toBeCloseTo(0.3, 3);
  });

  test.each([
    ['attack', 0.05],
    ['sustain', 0.15],
    ['release', 0.25],
  ])('noteOff, cancelNote and stopAll make no click during the %s', async (_stage, time) => {
    for (const method of ['noteOff', 'cancelNote', 'stopAll']) {
      const harness = startEngine({ attackMs: 100, releaseMs: 100 });
      const noteId = harness.playNote(57, { endTime: 0.2 });
      const earliestTime = harness.advanceTo(time);
      harness.engine[method](noteId);
      const signal = await renderAudio(harness, 0.4);
      expectNoClick(signal);
      expectSilence(signal.slice(earliestTime + (method === 'noteOff' ? 0.101 : 0.005)));
    }
  });

  test('the shortest attack and release make no click', async () => {
    const harness = startEngine({ attackMs: 1, releaseMs: 10 });
    for (const startTime of [0.011, 0.122, 0.233])
      harness.playNote(57, { startTime, endTime: startTime + 0.05 });
    expectNoClick(await renderAudio(harness, 0.4));
  });
});

// A second-order low-pass has a gain of Q at its cutoff, so a sine at the expected cutoff measures both.
describe('filter', () => {
  async function measureGain(patch, frequencyHz, time) {
    const midi = 69 + 12 * Math.log2(frequencyHz / 440);
    const harness = startEngine({ attackMs: 1, resonance: 0.5, ...patch });
    harness.playNote(midi, { startTime: 0.1 });
    const signal = await renderAudio(harness, time + 0.3);
    return signal.sliceAround(0.1 + time, 8 / frequencyHz).getAmplitude(midi) / SINE_AMPLITUDE;
  }

  test.each([
    [0.003, 4000],
    [0.2, 2000],
    [0.4, 1000],
    [0.6, 1000],
  ])('cutoff 1000, amount 0.5 and decay 400 give, at %f s, %i Hz', async (time, expectedHz) => {
    const patch = { cutoffHz: 1000, filterEnvAmount: 0.5, filterEnvDecayMs: 400 };
    expect(Math.abs((await measureGain(patch, expectedHz, time)) - 0.5)).toBeLessThan(0.01);
  });

  test.each([
    [0.5, 40],
    [1.5, 80],
    [2.2, 160],
  ])(
    'cutoff 160 with amount −1 is clamped for half of a 2 s decay: at %f s, %i Hz',
    async (time, expectedHz) => {
      const patch = { cutoffHz: 160, filterEnvAmount: -1, filterEnvDecayMs: 2000 };
      expect(Math.abs((await measureGain(patch, expectedHz, time)) - 0.5)).toBeLessThan(0.01);
    },
  );

  test('the envelope does not raise the cutoff above 18000 Hz', async () => {
    const patch = { cutoffHz: 9000, filterEnvAmount: 1, filterEnvDecayMs: 1000 };
    expect(await measureGain(patch, 12000, 0.5)).toBeCloseTo(
      await measureGain({ cutoffHz: 18000 }, 12000, 0.5),
      3,
    );
  });

  test('resonance is linear Q', async () => {
    const patch = { cutoffHz: 3520, resonance: 20 };
    const peakRatio = (await measureGain(patch, 3520, 0.2)) / (await measureGain(patch, 110, 0.2));
    expect(peakRatio).toBeCloseTo(20, 1);
  });
});
