import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { getPitchAtHex, isPlayablePitch, LAYOUTS } from '@/src/music/pitchLayouts';

import {
  clampGridOffset,
  getCenterHex,
  getCenterPitch,
  getCompassSteps,
  getOffsetForLayout,
  panGridOffset,
} from './gridOffset';

const ROOT = { layout: 'thirdRows', tonic: 0, gridOffsetQ: 0, gridOffsetR: 0 };

function panPosition(position, steps) {
  return { ...position, ...panGridOffset(position, steps) };
}

const stepCounts = fc.integer({ min: -80, max: 80 });
const positions = fc
  .tuple(
    fc.constantFrom(...LAYOUTS),
    fc.nat(11),
    fc.array(fc.record({ q: stepCounts, r: stepCounts })),
  )
  .map(([layout, tonic, pans]) => pans.reduce(panPosition, { ...ROOT, layout, tonic }));

test('getCompassSteps truncates the distance to 40 pt steps', () => {
  expect([39, 40, -39, -85].map(getCompassSteps)).toEqual([0, 1, 0, -2]);
});

test.each([
  [{ q: 1, r: 0 }, { gridOffsetQ: -1, gridOffsetR: 0 }, [52, 55, 59]],
  [{ q: 0, r: 1 }, { gridOffsetQ: 0, gridOffsetR: -1 }, [49, 53, 56]],
])(
  'panGridOffset by %o gives %o, with %j at the centre',
  (steps, expectedOffset, expectedPitches) => {
    const offset = panGridOffset(ROOT, steps);
    const { q, r } = getCenterHex(offset);
    expect(offset).toEqual(expectedOffset);
    expect([0, 1, 2].map((column) => getPitchAtHex({ q: q + column, r }, ROOT))).toEqual(
      expectedPitches,
    );
  },
);

test('panGridOffset stops at the last playable hex', () => {
  expect(getCenterPitch(panPosition(ROOT, { q: 99, r: 0 }))).toBe(108);
  expect(getCenterPitch(panPosition(ROOT, { q: -99, r: 0 }))).toBe(24);
  expect(getCenterPitch(panPosition(ROOT, { q: 0, r: -99 }))).toBe(21);
});

test('the centre pitch stays playable under any pans followed by any tonic change', () => {
  fc.assert(
    fc.property(positions, fc.nat(11), (position, tonic) => {
      const retuned = { ...position, tonic };
      expect(isPlayablePitch(getCenterPitch(position))).toBe(true);
      expect(isPlayablePitch(getCenterPitch({ ...retuned, ...clampGridOffset(retuned) }))).toBe(
        true,
      );
    }),
  );
});

test('getOffsetForLayout keeps the centre pitch, on an even column in Third-Rows', () => {
  fc.assert(
    fc.property(positions, fc.constantFrom(...LAYOUTS), (position, layout) => {
      const offset = getOffsetForLayout(position, layout);
      expect(getCenterPitch({ ...position, ...offset, layout })).toBe(getCenterPitch(position));
      expect(layout === 'tonnetz' || offset.gridOffsetQ % 2 === 0).toBe(true);
    }),
  );
});
