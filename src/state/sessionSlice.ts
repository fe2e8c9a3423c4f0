import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { clampGridOffset, getOffsetForLayout, type GridOffset } from '@/src/grid/gridOffset';
import type { Mode } from '@/src/music/modes';
import { createSession } from '@/src/session/defaults';
import {
  type ArpParameters,
  type Layer,
  type LoopBars,
  type NoteEvent,
  type PatchParameters,
  type QuantizedNote,
  type Session,
  TRACK_INDICES,
  type TrackIndex,
} from '@/src/session/model';
import { constrainField, NUMERIC_PATCH_FIELDS } from '@/src/session/ranges';

interface SessionState {
  current: Session;
  /** Per track, the groups of layers that undo and clear removed, most recent last. */
  redoStacks: Layer[][][];
}

interface LayerNotes {
  trackIndex: TrackIndex;
  layerId: string;
  notes: QuantizedNote[];
}

function createRedoStacks(): Layer[][][] {
  return TRACK_INDICES.map(() => []);
}

function createNoteEvents({ layerId, notes }: LayerNotes): NoteEvent[] {
  return notes.map((note, index) => ({ id: `${layerId}.${index}`, layerId, ...note }));
}

// Replaced by `openSession` before the first render.
const initialState: SessionState = {
  current: createSession({ id: '', name: '', createdAt: '' }),
  redoStacks: createRedoStacks(),
};

export const { reducer: sessionReducer, actions: sessionActions } = createSlice({
  name: 'session',
  initialState,
  reducers: {
    openSession: (_state, { payload }: PayloadAction<Session>) => ({
      current: payload,
      redoStacks: createRedoStacks(),
    }),
    setName({ current }, { payload }: PayloadAction<string>) {
      current.name = payload;
    },
    setTonic({ current }, { payload }: PayloadAction<number>) {
      current.tonic = constrainField('tonic', payload);
      Object.assign(current, clampGridOffset(current));
    },
    setMode({ current }, { payload }: PayloadAction<Mode>) {
      current.mode = payload;
    },
    toggleLayout({ current }) {
      const layout = current.layout === 'thirdRows' ? 'tonnetz' : 'thirdRows';
      Object.assign(current, getOffsetForLayout(current, layout), { layout });
    },
    setGridOffset({ current }, { payload }: PayloadAction<GridOffset>) {
      const { layout, tonic } = current;
      Object.assign(current, clampGridOffset({ ...payload, layout, tonic }));
    },
    setHexSize({ current }, { payload }: PayloadAction<number>) {
      current.hexSizePt = constrainField('hexSizePt', payload);
    },
    setTempo({ current }, { payload }: PayloadAction<number>) {
      current.tempoBpm = constrainField('tempoBpm', payload);
    },
    /** Dispatch the `changeLoopBars` thunk instead, which respects the loop length lock. */
    setLoopBars(state, { payload }: PayloadAction<LoopBars>) {
      if (state.current.loopBars === payload) return;
      state.current.loopBars = payload;
      state.redoStacks = createRedoStacks();
    },
    toggleCountIn({ current }) {
      current.countIn = !current.countIn;
    },
    toggleMetronome({ current }) {
      current.metronome = !current.metronome;
    },
    updatePatch({ current: { patch } }, { payload }: PayloadAction<Partial<PatchParameters>>) {
      patch.waveform = payload.waveform ?? patch.waveform;
      for (const field of NUMERIC_PATCH_FIELDS) {
        patch[field] = constrainField(field, payload[field] ?? patch[field]);
      }
    },
    updateArp({ current }, { payload }: PayloadAction<Partial<ArpParameters>>) {
      Object.assign(current.arp, payload);
    },
    setTrackMuted(
      { current },
      { payload }: PayloadAction<{ trackIndex: TrackIndex; muted: boolean }>,
    ) {
      current.tracks[payload.trackIndex].muted = payload.muted;
    },
    setTrackVolume(
      { current },
      { payload }: PayloadAction<{ trackIndex: TrackIndex; volume: number }>,
    ) {
      current.tracks[payload.trackIndex].volume = constrainField('trackVolume', payload.volume);
    },
    commitLayer(state, { payload }: PayloadAction<LayerNotes & { createdAt: string }>) {
      const track = state.current.tracks[payload.trackIndex];
      track.layers.push({
        id: payload.layerId,
        trackId: track.id,
        order: (track.layers.at(-1)?.order ?? -1) + 1,
        createdAt: payload.createdAt,
        notes: createNoteEvents(payload),
      });
      state.redoStacks[payload.trackIndex] = [];
    },
    /** Finalizes notes held past the commit. An undone layer is updated on the redo stack. */
    replaceLayerNotes(state, { payload }: PayloadAction<LayerNotes>) {
      const { trackIndex, layerId } = payload;
      const layerGroups = [
        state.current.tracks[trackIndex].layers,
        ...state.redoStacks[trackIndex],
      ];
      for (const layers of layerGroups) {
        const layer = layers.findLast(({ id }) => id === layerId);
        if (!layer) continue;
        layer.notes = createNoteEvents(payload);
        return;
      }
    },
    undoLayer(state, { payload: trackIndex }: PayloadAction<TrackIndex>) {
      const layer = state.current.tracks[trackIndex].layers.pop();
      if (layer) state.redoStacks[trackIndex].push([layer]);
    },
    redoLayer(state, { payload: trackIndex }: PayloadAction<TrackIndex>) {
      const layers = state.redoStacks[trackIndex].pop();
      if (layers) state.current.tracks[trackIndex].layers.push(...layers);
    },
    clearTrack(state, { payload: trackIndex }: PayloadAction<TrackIndex>) {
      const track = state.current.tracks[trackIndex];
      if (track.layers.length === 0) return;
      state.redoStacks[trackIndex].push(track.layers);
      track.layers = [];
    },
    /** Call `Instrument.clearAllTracks` instead, which also stops the transport. */
    clearAllTracks(state) {
      for (const track of state.current.tracks) track.layers.length = 0;
      state.redoStacks = createRedoStacks();
    },
  },
});
