import {
  combineReducers,
  configureStore,
  type Store,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';

import { notesReducer } from './notesSlice';
import { sessionReducer } from './sessionSlice';
import { storageReducer } from './storageSlice';
import { transportReducer } from './transportSlice';

const rootReducer = combineReducers({
  session: sessionReducer,
  transport: transportReducer,
  notes: notesReducer,
  storage: storageReducer,
});

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, undefined, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createAppStore(): AppStore {
  return configureStore({
    reducer: rootReducer,
    // Both checks traverse every note event on every action, which stalls the scheduler.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ immutableCheck: false, serializableCheck: false }),
  });
}
