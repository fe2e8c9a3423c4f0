import { expect, test } from 'vitest';

import { createHarnessSession } from '@/test/InstrumentHarness';

import { sessionActions } from './sessionSlice';
import { transportActions, transportReducer } from './transportSlice';

test('openSession arms the first track', () => {
  const state = transportReducer(undefined, transportActions.armTrack(3));
  expect(state.armedTrackIndex).toBe(3);
  const openSession = sessionActions.openSession(createHarnessSession());
  expect(transportReducer(state, openSession).armedTrackIndex).toBe(0);
});
