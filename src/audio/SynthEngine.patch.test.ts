import { describe, expect, test } from 'vitest';

import { DEFAULT_PATCH } from '@/src/session/defaults';
import { denormalizeValue, NUMERIC_PATCH_FIELDS, PATCH_RANGES } from '@/src/session/ranges';
import {
  expectNoClick,
  expectSilence,
  expectWithinNativeLimits,
  getLevel,
} from '@/test/audio/assertions';
import { listPitches, SINE_AMPLITUDE, SINE_PATCH, startEngine } from '@/test/audio/EngineHarness';
import { setUpOfflineRenderer } from '@/test/audio/offlineRenderer';
import { SAMPLE_RATE } from '@/test/audio/RecordingContext';

const renderAudio = setUpOfflineRenderer();

describe('setPatch', () => {
  test.each([
    { volume: 0.3 },
    { cutoffHz: 300 },
    { resonance: 8 },
    { waveform: 'square' },
    { filterEnvAmount: -0.5 },
  ] as const)('%o reaches sounding, scheduled and future voices', async (change) => {
    const initialPatch = { ...SINE_PATCH, cutoffHz: 900, filterEnvDecayMs: 2000 };
    const pitches = [69, 72, 77];
    const measureAmplitudes = async (firstPatch, secondPatch) => {
      const harness = startEngine(firstPatch);
      harness.playNote(pitches[0]);
      harness.playNote(pitches[1], { source: 0, startTime: 0.25 });
      harness.advanceTo(0.1);
      harness.engine.setPatch(secondPatch);
      harness.advanceTo(0.3);
      harness.playNote(pitches[2]);
      const signal = (await renderAudio(harness, 0.5)).slice(0.35);
      return pitches.map((midi) => signal.getAmplitude(midi));
    };
    const changedPatch = { ...initialPatch, ...change };
    const expected = (await measureAmplitudes(changedPatch, changedPatch)).map((value) =>
      expect.closeTo(value, 4),
    );
    expect(await measureAmplitudes(initialPatch, changedPatch)).toEqual(expected);
    expect(await measureAmplitudes(initialPatch, initialPatch)).not.toEqual(expected);
  });

  test('a running attack continues from its level at the new rate', async () => {
    const harness = startEngine({ attackMs: 1000 });
    harness.playNote(93, { startTime: 0.1 });
    const changeTime = harness.advanceTo(0.3);
    harness.engine.setPatch({ ...SINE_PATCH, attackMs: 200 });
    const signal = await renderAudio(harness, 0.6);
    expect(getLevel(signal, changeTime + 0.1)).toBeCloseTo(changeTime - 0.1 + 0.5, 2);
  });

  test('a running release continues from its level at the new rate', async () => {
    const harness = startEngine({ releaseMs: 1000 });
    harness.playNote(93, { endTime: 0.1 });
    const changeTime = harness.advanceTo(0.3);
    harness.engine.setPatch({ ...SINE_PATCH, releaseMs: 200 });
    const signal = await renderAudio(harness, 0.6);
    expect(getLevel(signal, changeTime + 0.1)).toBeCloseTo(1 - (changeTime - 0.1) - 0.5, 2);
    expectSilence(signal.slice(changeTime + 0.2));
  });

  test('a running filter envelope continues at the new rate', async () => {
    const patch = {
      ...SINE_PATCH,
      cutoffHz: 1760,
      resonance: 0.5,
      filterEnvAmount: 0.5,
      filterEnvDecayMs: 2000,
    };
    const harness = startEngine(patch);
    harness.playNote(93);
    harness.advanceTo(0.1);
    harness.engine.setPatch({ ...patch, filterEnvDecayMs: 200 });
    const signal = await renderAudio(harness, 0.4);
    expect(getLevel(signal, 0.2)).toBeCloseTo(0.8, 1);
    expect(getLevel(signal, 0.31)).toBeCloseTo(0.5, 2);
  });

  test.each(NUMERIC_PATCH_FIELDS)(
    '500 updates of %s in 1 s make no click, and the last applies',
    async (field) => {
      const patch = {
        ...SINE_PATCH,
        cutoffHz: 600,
        attackMs: 300,
        filterEnvAmount: 0.3,
        filterEnvDecayMs: 2000,
      };
      const harness = startEngine(patch);
      harness.playNote(33);
      harness.playNote(40, { source: 0, startTime: 0.2, endTime: 0.6 });
      for (let index = 1; index <= 500; index++) {
        harness.advanceTo(index / 500);
        patch[field] = denormalizeValue(0.5 + Math.sin(index / 40) / 2, PATCH_RANGES[field]);
        harness.engine.setPatch(patch);
      }
      const reference = startEngine(patch);
      for (const each of [harness, reference]) {
        each.advanceTo(1.1);
        each.engine.stopAll();
        each.playNote(76, { startTime: 1.2, endTime: 1.3 });
      }
      const signal = await renderAudio(harness, 1.5);
      const expectedRms = (await renderAudio(reference, 1.5)).slice(1.2).getRms();
      expectNoClick(signal.slice(0, 1.2));
      expect(signal.slice(1.2).getRms() / expectedRms).toBeCloseTo(1, 2);
      expectWithinNativeLimits(harness);
    },
  );

  test('a jump across the cutoff range makes no click', async () => {
    const harness = startEngine();
    harness.playNote(57);
    for (const [time, cutoffHz] of [
      [0.1, 40],
      [0.2, 18000],
    ]) {
      harness.advanceTo(time);
      harness.engine.setPatch({ ...SINE_PATCH, cutoffHz });
    }
    const signal = await renderAudio(harness, 0.3);
    expectNoClick(signal);
    expect(signal.getPeak()).toBeLessThan(1.2 * SINE_AMPLITUDE);
  });

  test('a waveform switch happens inside a silence shorter than 20 ms', async () => {
    const harness = startEngine();
    harness.playNote(45);
    harness.advanceTo(0.1);
    harness.engine.setPatch({ ...SINE_PATCH, waveform: 'triangle' });
    harness.advanceTo(0.2);
    const signal = await renderAudio(harness, 0.3);
    const switchTime =
      harness.context.commands.findLast(({ args }) => args[1] === 'triangle')!.frame / SAMPLE_RATE;
    expectSilence(signal.slice(switchTime, switchTime + 0.003));
    expect(signal.slice(switchTime + 0.011, switchTime + 0.02).getPeak()).toBeCloseTo(
      SINE_AMPLITUDE,
      2,
    );
    expectNoClick(signal);
  });
});

test('setTrackGain scales only the voices of its track, with no click', async () => {
  const harness = startEngine();
  harness.playNote(45);
  harness.playNote(52, { source: 0, startTime: 0.01 });
  harness.playNote(57, { source: 1, startTime: 0.01 });
  harness.playNote(62, { source: 1, startTime: 0.2 });
  harness.advanceTo(0.1);
  harness.engine.setTrackGain(0, 0);
  harness.engine.setTrackGain(1, 0.5);
  harness.advanceTo(0.2);
  const signal = await renderAudio(harness, 0.5);
  const levels = [45, 52, 57, 62].map(
    (midi) => signal.slice(0.25).getAmplitude(midi) / SINE_AMPLITUDE,
  );
  expect(levels).toEqual([1, 0, 0.5, 0.5].map((level) => expect.closeTo(level, 2)));
  expectNoClick(signal);
});

describe('output stage', () => {
  test.each([36, 48, 60, 72])(
    'a default triad on %i peaks between 0.25 and 0.6, undistorted',
    async (root) => {
      const measurePeak = async (volume) => {
        const harness = startEngine({ ...DEFAULT_PATCH, volume });
        for (const interval of [0, 4, 7]) harness.playNote(root + interval);
        return (await renderAudio(harness, 1.5)).getPeak();
      };
      const peak = await measurePeak(DEFAULT_PATCH.volume);
      expect(peak).toBeGreaterThan(0.25);
      expect(peak).toBeLessThan(0.6);
      expect(peak).toBeCloseTo(10 * (await measurePeak(DEFAULT_PATCH.volume / 10)), 4);
    },
  );

  test.each([60, 440, 18000])(
    '16 square voices at resonance 20 and cutoff %i, with a click, stay below 1',
    async (cutoffHz) => {
      const harness = startEngine({ waveform: 'square', volume: 1, resonance: 20, cutoffHz });
      harness.engine.setTrackGain(0, 1.25);
      for (const midi of listPitches(16, 33, 3)) harness.playNote(midi, { source: 0, velocity: 1 });
      harness.engine.scheduleClick(0.2, true);
      const peak = (await renderAudio(harness, 0.5)).getPeak();
      expect(peak).toBeGreaterThan(0.7);
      expect(peak).toBeLessThan(0.99);
    },
  );
});
