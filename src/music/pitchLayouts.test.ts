import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  findHexForPitch,
  getPitchAtHex,
  getUnisonOffsets,
  isPlayablePitch,
  LAYOUTS,
} from './pitchLayouts';

const THIRD_ROWS = { layout: 'thirdRows', tonic: 0 };
const TONNETZ = { layout: 'tonnetz', tonic: 0 };
const coordinate = fc.integer({ min: -40, max: 40 });
const tunings = fc.record({ layout: fc.constantFrom(...LAYOUTS), tonic: fc.nat(11) });

test('a Third-Rows row alternates major and minor thirds on both sides of the root', () => {
  const pitches = [-4, -3, -2, -1, 0, 1, 2, 3, 4].map((q) =>
    getPitchAtHex({ q, r: 0 }, THIRD_ROWS),
  );
  expect(pitches).toEqual([34, 38, 41, 45, 48, 52, 55, 59, 62]);
});

test.each([
  [THIRD_ROWS, 0, 1, 49],
  [{ ...THIRD_ROWS, tonic: 2 }, 0, 0, 50],
  [TONNETZ, 1, 0, 55],
  [TONNETZ, 0, 1, 52],
  [TONNETZ, -1, 1, 45],
])('getPitchAtHex in %o at (%i, %i) is %i', (tuning, q, r, expectedMidi) => {
  expect(getPitchAtHex({ q, r }, tuning)).toBe(expectedMidi);
});

test('isPlayablePitch accepts 21 to 108', () => {
  expect([20, 21, 108, 109].map(isPlayablePitch)).toEqual([false, true, true, false]);
});

test('a shape keeps its intervals under row shifts and even column shifts', () => {
  fc.assert(
    fc.property(
      tunings,
      coordinate,
      coordinate,
      coordinate,
      coordinate,
      (tuning, q, r, columnPairs, rows) => {
        const getInterval = (shiftQ, shiftR) =>
          getPitchAtHex({ q: q + shiftQ, r: r + shiftR }, tuning) -
          getPitchAtHex({ q: shiftQ, r: shiftR }, tuning);
        expect(getInterval(2 * columnPairs, rows)).toBe(getInterval(0, 0));
      },
    ),
  );
});

test('findHexForPitch and getUnisonOffsets reach every hex of a pitch, and no other hex', () => {
  fc.assert(
    fc.property(
      tunings,
      coordinate,
      coordinate,
      fc.integer({ min: -9, max: 9 }),
      (tuning, q, r, rowDistance) => {
        const midi = getPitchAtHex({ q, r }, tuning);
        const anchor = findHexForPitch(midi, tuning, r + rowDistance);
        const hexes = getUnisonOffsets(tuning.layout, 9 + 3).map((offset) => ({
          q: anchor.q + offset.q,
          r: anchor.r + offset.r,
        }));
        expect(hexes.filter((hex) => hex.q === q && hex.r === r)).toHaveLength(1);
        expect(new Set(hexes.map((hex) => getPitchAtHex(hex, tuning)))).toEqual(new Set([midi]));
      },
    ),
  );
});
