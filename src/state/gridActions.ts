import type { UnknownAction } from '@reduxjs/toolkit';

import { type GridOffset, panGridOffset } from '@/src/grid/gridOffset';
import type { AxialCoordinate } from '@/src/music/pitchLayouts';

import { selectSession } from './selectors';
import { sessionActions } from './sessionSlice';
import type { AppDispatch, RootState } from './store';

/** Moves the centre by `steps` from `origin`, which defaults to the current offset. */
export function panGrid(
  steps: AxialCoordinate,
  origin?: GridOffset,
): (dispatch: AppDispatch, getState: () => RootState) => void {
  return (dispatch, getState) => {
    const position = { ...selectSession(getState()), ...origin };
    dispatch(sessionActions.setGridOffset(panGridOffset(position, steps)));
  };
}

export function resetGridOffset(): UnknownAction {
  return sessionActions.setGridOffset({ gridOffsetQ: 0, gridOffsetR: 0 });
}
