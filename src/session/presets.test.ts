import { expect, test } from 'vitest';

import { startEngine } from '@/test/audio/EngineHarness';
import { setUpOfflineRenderer } from '@/test/audio/offlineRenderer';

import { DEFAULT_PATCH } from './defaults';
import { findPreset, PRESETS } from './presets';
import { constrainField, NUMERIC_PATCH_FIELDS } from './ranges';

const renderAudio = setUpOfflineRenderer();
const convertToDecibels = (amplitude) => 20 * Math.log10(Math.max(amplitude, 1e-3));

function renderPresets(pitches) {
  return Promise.all(
    PRESETS.map(({ patch }) => {
      const harness = startEngine(patch);
      for (const midi of pitches) harness.playNote(midi, { endTime: 1 });
      return renderAudio(harness, 1.4);
    }),
  );
}

test('there are eight presets with distinct ids, short names and values in range', () => {
  expect(new Set(PRESETS.map(({ id }) => id)).size).toBe(8);
  expect(PRESETS[0].patch).toEqual(DEFAULT_PATCH);
  for (const { name, patch } of PRESETS) {
    expect(name.length).toBeLessThanOrEqual(11);
    for (const field of NUMERIC_PATCH_FIELDS)
      expect(constrainField(field, patch[field])).toBe(patch[field]);
  }
});

test('findPreset matches only when every parameter is equal', () => {
  expect(PRESETS.map(({ patch }) => findPreset({ ...patch }))).toEqual(PRESETS);
  expect(findPreset({ ...DEFAULT_PATCH, waveform: 'sine' })).toBeUndefined();
  for (const field of NUMERIC_PATCH_FIELDS) {
    expect(findPreset({ ...DEFAULT_PATCH, [field]: DEFAULT_PATCH[field] / 2 })).toBeUndefined();
  }
});

test.each([36, 48, 60])(
  'the loudest 400 ms of a triad on %i are within 6 dB across presets',
  async (root) => {
    const levels = (await renderPresets([root, root + 4, root + 7])).map((signal) =>
      convertToDecibels(
        Math.max(...[0, 0.2, 0.4, 0.6].map((time) => signal.slice(time, time + 0.4).getRms())),
      ),
    );
    expect(Math.max(...levels) - Math.min(...levels)).toBeLessThan(6);
  },
);

test('any two presets differ by over 12 dB in some harmonic during the attack, sustain or release', async () => {
  const profiles = (await renderPresets([48])).map((signal) =>
    [0.05, 0.8, 1.3].flatMap((time) =>
      [1, 2, 3, 5, 9].map((harmonic) =>
        convertToDecibels(
          signal.sliceAround(time, 0.08).getAmplitude(48 + 12 * Math.log2(harmonic)),
        ),
      ),
    ),
  );
  profiles.forEach((profile, index) => {
    profiles.slice(0, index).forEach((otherProfile, otherIndex) => {
      const maxDifference = Math.max(
        ...profile.map((level, bin) => Math.abs(level - otherProfile[bin])),
      );
      expect(maxDifference, `${PRESETS[index].id} and ${PRESETS[otherIndex].id}`).toBeGreaterThan(
        12,
      );
    });
  });
});
