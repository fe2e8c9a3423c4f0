import { expect, test } from 'vitest';

import { buildLaneDrawing } from './laneDrawing';

test('buildLaneDrawing wraps a note at the loop end and draws duplicates once', () => {
  const note = { startStep: 4, lengthSteps: 2, midi: 60 };
  expect(buildLaneDrawing([note, note, { startStep: 28, lengthSteps: 7, midi: 48 }], 32)).toEqual({
    path: 'M4 -60h1.75M28 -48h3.75M0 -48h2.75',
    minMidi: 48,
    maxMidi: 60,
  });
});
