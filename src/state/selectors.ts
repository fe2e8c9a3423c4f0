import { createSelector } from '@reduxjs/toolkit';

import type { MusicalKey } from '@/src/music/modes';
import type { Session, Track } from '@/src/session/model';

import type { RootState } from './store';

export function selectSession(state: RootState): Session {
  return state.session.current;
}

export const selectKey = createSelector(
  [
    (state: RootState) => selectSession(state).tonic,
    (state: RootState) => selectSession(state).mode,
  ],
  (tonic, mode): MusicalKey => ({ tonic, mode }),
);

export function selectArmedTrack(state: RootState): Track {
  return selectSession(state).tracks[state.transport.armedTrackIndex];
}

export function selectIsTransportRunning(state: RootState): boolean {
  return state.transport.status.state !== 'stopped';
}

export function selectHasLayers(state: RootState): boolean {
  return selectSession(state).tracks.some((track) => track.layers.length > 0);
}

export function selectIsLoopLengthLocked(state: RootState): boolean {
  return selectHasLayers(state) || state.transport.status.pass !== null;
}

/** The distinct held and latched pitches, ascending. */
export const selectHeldPitches = createSelector(
  [(state: RootState) => state.notes.touches, (state: RootState) => state.notes.latchedPitches],
  (touches, latchedPitches): number[] =>
    [...new Set([...touches.map(({ midi }) => midi), ...latchedPitches])].sort(
      (first, second) => first - second,
    ),
);
