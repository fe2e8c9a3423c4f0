import { type GridOffset, panGridOffset } from '@/src/grid/gridOffset';
import type { AxialCoordinate } from '@/src/music/pitchLayouts';
import type { LoopBars } from '@/src/session/model';

import { selectIsLoopLengthLocked, selectSession } from './selectors';
import { sessionActions } from './sessionSlice';
import type { AppDispatch, RootState } from './store';

type AppThunk = (dispatch: AppDispatch, getState: () => RootState) => void;

export function changeLoopBars(loopBars: LoopBars): AppThunk {
  return (dispatch, getState) => {
    if (!selectIsLoopLengthLocked(getState())) dispatch(sessionActions.setLoopBars(loopBars));
  };
}

/** Moves the centre by `steps` from `origin`, which defaults to the current offset. */
export function panGrid(steps: AxialCoordinate, origin?: GridOffset): AppThunk {
  return (dispatch, getState) => {
    const position = { ...selectSession(getState()), ...origin };
    dispatch(sessionActions.setGridOffset(panGridOffset(position, steps)));
  };
}
