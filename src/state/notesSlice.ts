import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ActiveTouch } from '@/src/grid/touchEvents';
import type { SoundingArpNote, SoundingLoopNote } from '@/src/sequencer/status';

/** What is held and audible now, for display only. */
interface NotesState {
  touches: ActiveTouch[];
  /** Ascending. Empty unless the arpeggiator and its latch are on. */
  latchedPitches: number[];
  soundingArpNote: SoundingArpNote | null;
  soundingLoopNotes: SoundingLoopNote[];
  /** True until the first note of a launch that found no stored session. */
  isChordHintVisible: boolean;
}

const initialState: NotesState = {
  touches: [],
  latchedPitches: [],
  soundingArpNote: null,
  soundingLoopNotes: [],
  isChordHintVisible: false,
};

export const { reducer: notesReducer, actions: notesActions } = createSlice({
  name: 'notes',
  initialState,
  reducers: {
    setTouches(state, { payload }: PayloadAction<ActiveTouch[]>) {
      state.touches = payload;
      if (payload.length > 0) state.isChordHintVisible = false;
    },
    setLatchedPitches(state, { payload }: PayloadAction<number[]>) {
      state.latchedPitches = payload;
    },
    setSoundingArpNote(state, { payload }: PayloadAction<SoundingArpNote | null>) {
      state.soundingArpNote = payload;
    },
    setSoundingLoopNotes(state, { payload }: PayloadAction<SoundingLoopNote[]>) {
      state.soundingLoopNotes = payload;
    },
    showChordHint(state) {
      state.isChordHintVisible = true;
    },
  },
});
