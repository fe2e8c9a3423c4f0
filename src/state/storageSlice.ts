import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface StorageState {
  /** A save failed or is slow, and its changes exist only in memory. */
  hasSaveError: boolean;
}

const initialState: StorageState = { hasSaveError: false };

export const { reducer: storageReducer, actions: storageActions } = createSlice({
  name: 'storage',
  initialState,
  reducers: {
    setSaveError(state, { payload }: PayloadAction<boolean>) {
      state.hasSaveError = payload;
    },
  },
});
