import { expect, test } from 'vitest';

import { computePlayLayout } from '../play/playLayout';
import { computeFrame } from './frame';

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
const PHONE_INSETS = { top: 0, right: 59, bottom: 21, left: 59 };

test.each([
  [667, 375, NO_INSETS, { width: 667, height: 375, scale: 1, isTablet: false }],
  [852, 393, PHONE_INSETS, { scale: 1, insets: PHONE_INSETS, needsRotation: false }],
  [1180, 820, NO_INSETS, { scale: 1, isTablet: true }],
  [
    820,
    1180,
    { ...NO_INSETS, top: 24, bottom: 20 },
    { width: 820, height: 615, insets: NO_INSETS, needsRotation: false },
  ],
  [667, 900, NO_INSETS, { needsRotation: false }],
  [666, 900, NO_INSETS, { needsRotation: true }],
  [568, 320, NO_INSETS, { width: 667, scale: 568 / 667, needsRotation: false }],
  [0, 0, NO_INSETS, { width: 0, scale: 1 }],
])('computeFrame lays out a %i × %i window', (width, height, insets, expectedFrame) => {
  expect(computeFrame({ width, height }, insets)).toMatchObject(expectedFrame);
});

test.each([
  [667, 375, '/', ['compass', 'magnifier', 'trackStrip', 'chordName', 'notices']],
  [667, 375, '/sound', ['panel', 'trackStrip', 'chordName', 'notices']],
  [667, 375, '/loops', ['panel']],
  [1180, 820, '/loops', ['panel', 'compass', 'magnifier', 'trackStrip', 'chordName', 'notices']],
])('computePlayLayout at %i × %i on %s shows %j', (width, height, path, expectedNames) => {
  const layout = computePlayLayout(computeFrame({ width, height }, NO_INSETS), path);
  expect(Object.keys(layout).filter((name) => layout[name])).toEqual(expectedNames);
});

test('the compass centre is 84 pt from the edges of the smallest phone', () => {
  const { compass } = computePlayLayout(computeFrame({ width: 667, height: 375 }, NO_INSETS), '/');
  expect([compass.left + compass.width / 2, 375 - compass.top - compass.height / 2]).toEqual([
    84, 84,
  ]);
});
