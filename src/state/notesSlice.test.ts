import { expect, test } from 'vitest';

import { notesActions, notesReducer } from './notesSlice';

test('the chord hint stays visible until the first touch', () => {
  const state = notesReducer(undefined, notesActions.showChordHint());
  const touch = { touchId: 1, hexQ: 0, hexR: 0, midi: 48 };
  expect(notesReducer(state, notesActions.setTouches([])).isChordHintVisible).toBe(true);
  expect(notesReducer(state, notesActions.setTouches([touch])).isChordHintVisible).toBe(false);
});
