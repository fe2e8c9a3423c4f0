import { expect, test } from 'vitest';

import { appendLayer, createNumberedSession } from '@/test/sessionBuilders';

import { copySession, hasLayers } from './sessionContent';

test('hasLayers is true once any track holds a layer', () => {
  expect(hasLayers(createNumberedSession(1))).toBe(false);
  expect(hasLayers(appendLayer(createNumberedSession(1), 3, [[0, 1, 60]]))).toBe(true);
});

test('copySession replaces the name, both timestamps and every session id', () => {
  const expectedSession = createNumberedSession(2, { tempoBpm: 90 });
  const { id, name, createdAt } = expectedSession;
  const source = createNumberedSession(1, { tempoBpm: 90 });
  expect(copySession(source, { id, name, createdAt })).toEqual(expectedSession);
});
