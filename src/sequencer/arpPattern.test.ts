import { expect, test } from 'vitest';

import { buildArpPattern } from './arpPattern';

test('buildArpPattern has no duplicate pitches', () => {
  expect(buildArpPattern([60, 48, 48], { octaves: 2, direction: 'up' })).toEqual([48, 60, 72]);
});

test('buildArpPattern has no pitch above 108', () => {
  expect(buildArpPattern([96, 97], { octaves: 4, direction: 'down' })).toEqual([108, 97, 96]);
});

test.each([
  [1, 1],
  [2, 2],
  [3, 4],
  [6, 10],
])('the up-down period of %i notes is %i', (noteCount, expectedPeriod) => {
  const pitches = [48, 50, 52, 53, 55, 57].slice(0, noteCount);
  expect(buildArpPattern(pitches, { octaves: 1, direction: 'upDown' })).toHaveLength(
    expectedPeriod,
  );
});
