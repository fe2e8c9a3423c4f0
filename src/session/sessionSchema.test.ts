import { expect, test } from 'vitest';

import { appendLayer, createNumberedSession } from '@/test/sessionBuilders';

import { sessionSchema } from './sessionSchema';

const NOTES_PATH = 'tracks.0.layers.0.notes';

test.each([
  ['name', ''],
  ['updatedAt', '2026-13-01T00:00:00.000Z'],
  ['tonic', 12],
  ['mode', 'major'],
  ['tempoBpm', 100.5],
  ['loopBars', 3],
  ['gridOffsetQ', 1e300],
  ['patch.cutoffHz', NaN],
  ['patch.resonance', 0],
  ['arp', undefined],
  ['arp.octaves', 5],
  ['tracks', null],
  ['tracks.length', 3],
  ['tracks.1', null],
  ['tracks.1.index', 0],
  ['tracks.0.layers.0', null],
  [NOTES_PATH, undefined],
  [NOTES_PATH, {}],
  [`${NOTES_PATH}.0`, null],
  [`${NOTES_PATH}.0.layerId`, undefined],
  [`${NOTES_PATH}.0.startStep`, 32],
  [`${NOTES_PATH}.0.startStep`, 0.5],
  [`${NOTES_PATH}.0.lengthSteps`, 0],
  [`${NOTES_PATH}.0.lengthSteps`, 33],
  [`${NOTES_PATH}.0.midi`, '60'],
  [`${NOTES_PATH}.0.velocity`, NaN],
])('sessionSchema rejects %s = %o', (path, value) => {
  const session = appendLayer(createNumberedSession(1), 0, [[31, 32, 60]]);
  expect(sessionSchema.safeParse(session).success).toBe(true);
  const keys = path.split('.');
  const lastKey = keys.pop();
  keys.reduce((parent, key) => parent[key], session)[lastKey] = value;
  expect(sessionSchema.safeParse(session).success).toBe(false);
});
