import type { LoopBars } from '@/src/session/model';

import { selectIsLoopLengthLocked } from './selectors';
import { sessionActions } from './sessionSlice';
import type { AppDispatch, RootState } from './store';

type AppThunk = (dispatch: AppDispatch, getState: () => RootState) => void;

export function changeLoopBars(loopBars: LoopBars): AppThunk {
  return (dispatch, getState) => {
    if (!selectIsLoopLengthLocked(getState())) dispatch(sessionActions.setLoopBars(loopBars));
  };
}
