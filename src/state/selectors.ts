import { createSelector } from '@reduxjs/toolkit';

import { buildHexLabels } from '@/src/grid/hexLabels';
import type { MusicalKey } from '@/src/music/modes';
import type { Tuning } from '@/src/music/pitchLayouts';
import { getLoopSteps } from '@/src/session/loopSteps';
import type { QuantizedNote, Session, TrackIndex } from '@/src/session/model';
import { hasLayers } from '@/src/session/sessionContent';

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

export const selectTuning = createSelector(
  [
    (state: RootState) => selectSession(state).layout,
    (state: RootState) => selectSession(state).tonic,
  ],
  (layout, tonic): Tuning => ({ layout, tonic }),
);

export const selectHexLabels = createSelector([selectKey], buildHexLabels);

export function selectLoopSteps(state: RootState): number {
  return getLoopSteps(selectSession(state).loopBars);
}

export function selectLayerCount(state: RootState, trackIndex: TrackIndex): number {
  return selectSession(state).tracks[trackIndex].layers.length;
}

/** Undefined unless a pass is pending or running on the track. */
export function selectPassNotes(
  { transport }: RootState,
  trackIndex: TrackIndex,
): QuantizedNote[] | undefined {
  return transport.status.pass?.trackIndex === trackIndex ? transport.passNotes : undefined;
}

export function selectIsTransportRunning(state: RootState): boolean {
  return state.transport.status.state !== 'stopped';
}

export function selectIsLoopLengthLocked(state: RootState): boolean {
  return hasLayers(selectSession(state)) || state.transport.status.pass !== null;
}

/** The distinct held and latched pitches, ascending. */
export const selectHeldPitches = createSelector(
  [(state: RootState) => state.notes.touches, (state: RootState) => state.notes.latchedPitches],
  (touches, latchedPitches): number[] =>
    [...new Set([...touches.map(({ midi }) => midi), ...latchedPitches])].sort(
      (first, second) => first - second,
    ),
);
