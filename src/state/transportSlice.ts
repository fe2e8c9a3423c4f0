import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { STOPPED_STATUS, type TransportStatus } from '@/src/sequencer/status';
import type { QuantizedNote, TrackIndex } from '@/src/session/model';

import { sessionActions } from './sessionSlice';

/** The audible position at time t is `step + (t − timestampMs) × stepsPerMs`, in absolute steps. */
export interface PlayheadAnchor {
  step: number;
  timestampMs: number;
  stepsPerMs: number;
}

interface TransportSliceState {
  status: TransportStatus;
  /** Null while stopped. */
  anchor: PlayheadAnchor | null;
  armedTrackIndex: TrackIndex;
  /** The uncommitted notes of the running pass. Held notes have their length so far. */
  passNotes: QuantizedNote[];
}

const initialState: TransportSliceState = {
  status: STOPPED_STATUS,
  anchor: null,
  armedTrackIndex: 0,
  passNotes: [],
};

export const { reducer: transportReducer, actions: transportActions } = createSlice({
  name: 'transport',
  initialState,
  reducers: {
    setStatus(state, { payload }: PayloadAction<TransportStatus>) {
      state.status = payload;
    },
    setAnchor(state, { payload }: PayloadAction<PlayheadAnchor | null>) {
      state.anchor = payload;
    },
    armTrack(state, { payload }: PayloadAction<TrackIndex>) {
      state.armedTrackIndex = payload;
    },
    setPassNotes(state, { payload }: PayloadAction<QuantizedNote[]>) {
      state.passNotes = payload;
    },
  },
  extraReducers(builder) {
    builder.addCase(sessionActions.openSession, (state) => {
      state.armedTrackIndex = 0;
    });
  },
});
