import { expect, test } from 'vitest';

import { addTempoTap } from './tapTempo';

function addTaps(timestampsMs: number[]) {
  let result: ReturnType<typeof addTempoTap> = { tapsMs: [], tempoBpm: null };
  for (const timestampMs of timestampsMs) result = addTempoTap(result.tapsMs, timestampMs);
  return result;
}

test.each([
  ['one tap', [1000], null],
  ['two taps', [0, 500], 120],
  ['uneven taps', [0, 520, 990, 1510, 1985, 2505], 120],
  ['the minimum tempo', [0, 1500, 3000], 40],
  ['taps below the range', [0, 1900], 40],
  ['taps above the range', [0, 200, 400], 240],
  ['a tap after the timeout', [0, 500, 3000], null],
  ['a sudden change of interval', [0, 500, 1000, 1500, 2500], 60],
  ['a clock that moves backwards', [1000, 1500, 200], null],
])('addTempoTap with %s', (_name, timestampsMs, expectedTempoBpm) => {
  expect(addTaps(timestampsMs).tempoBpm).toBe(expectedTempoBpm);
});

test('addTempoTap retains the last 8 taps', () => {
  const timestampsMs = Array.from({ length: 20 }, (_, index) => index * 600);
  expect(addTaps(timestampsMs)).toEqual({ tapsMs: timestampsMs.slice(-8), tempoBpm: 100 });
});
