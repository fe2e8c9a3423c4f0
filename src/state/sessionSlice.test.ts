import { describe, expect, test } from 'vitest';

import { createHarnessSession, createNotes } from '@/test/InstrumentHarness';

import { sessionActions } from './sessionSlice';
import { createAppStore } from './store';
import { changeLoopBars } from './thunks';

const undo = sessionActions.undoLayer(0);
const redo = sessionActions.redoLayer(0);
const clear = sessionActions.clearTrack(0);

function commitLayer(layerId: string, trackIndex: 0 | 1 = 0) {
  const notes = createNotes([[0, 1, 60]]);
  return sessionActions.commitLayer({ trackIndex, layerId, notes, createdAt: '2027-01-01' });
}

function applyActions(...actions) {
  const store = createAppStore();
  for (const action of actions) store.dispatch(action);
  return store.getState().session.current;
}

describe('layers', () => {
  test('commitLayer appends a layer with the next order and derived note ids', () => {
    expect(applyActions(commitLayer('a'), commitLayer('b')).tracks[0].layers[1]).toEqual({
      id: 'b',
      trackId: 'track-0',
      order: 1,
      createdAt: '2027-01-01',
      notes: [{ id: 'b.0', layerId: 'b', startStep: 0, lengthSteps: 1, midi: 60, velocity: 0.8 }],
    });
  });

  test.each([
    ['undo removes the last layer', [undo], ['a']],
    ['redo restores layers in order', [undo, undo, undo, redo, redo, redo], ['a', 'b']],
    ['redo restores a cleared track', [clear, clear, redo], ['a', 'b']],
    ['redo reverts a clear before an earlier undo', [undo, clear, redo], ['a']],
    ['a new layer resets redo', [undo, commitLayer('c'), redo], ['a', 'c']],
    ['a layer on another track keeps redo', [undo, commitLayer('c', 1), redo], ['a', 'b']],
    ['a loop length change resets redo', [clear, changeLoopBars(4), redo], []],
    ['the same loop length keeps redo', [clear, changeLoopBars(2), redo], ['a', 'b']],
    ['clearAllTracks resets redo', [undo, sessionActions.clearAllTracks(), redo], []],
    [
      'openSession resets redo',
      [undo, sessionActions.openSession(createHarnessSession()), redo],
      [],
    ],
  ])('%s', (_name, actions, expectedIds) => {
    const { tracks } = applyActions(commitLayer('a'), commitLayer('b'), ...actions);
    expect(tracks[0].layers.map(({ id }) => id)).toEqual(expectedIds);
  });

  test.each([
    { location: 'on its track', layerId: 'a', actions: [], expectedLengths: [8, 1] },
    { location: 'on the redo stack', layerId: 'a', actions: [clear], expectedLengths: [8, 1] },
    { location: 'that no longer exists', layerId: 'c', actions: [], expectedLengths: [1, 1] },
  ])('replaceLayerNotes with a layer $location', ({ layerId, actions, expectedLengths }) => {
    const notes = createNotes([[0, 8, 60]]);
    const replace = sessionActions.replaceLayerNotes({ trackIndex: 0, layerId, notes });
    const { tracks } = applyActions(commitLayer('a'), commitLayer('b'), ...actions, replace, redo);
    expect(tracks[0].layers.map((layer) => layer.notes[0].lengthSteps)).toEqual(expectedLengths);
  });

  test('changeLoopBars does nothing while a track has a layer', () => {
    expect(applyActions(commitLayer('a', 1), changeLoopBars(8)).loopBars).toBe(2);
    expect(applyActions(changeLoopBars(8)).loopBars).toBe(8);
  });
});

test.each([
  [sessionActions.setName('Demo'), { name: 'Demo' }],
  [sessionActions.setTonic(2), { tonic: 2 }],
  [sessionActions.setMode('dorian'), { mode: 'dorian' }],
  [sessionActions.toggleLayout(), { layout: 'tonnetz' }],
  [
    sessionActions.setGridOffset({ gridOffsetQ: 2, gridOffsetR: -1 }),
    { gridOffsetQ: 2, gridOffsetR: -1 },
  ],
  [sessionActions.setHexSize(500), { hexSizePt: 120 }],
  [sessionActions.setTempo(89.6), { tempoBpm: 90 }],
  [sessionActions.setTempo(300), { tempoBpm: 240 }],
  [sessionActions.toggleCountIn(), { countIn: false }],
  [sessionActions.toggleMetronome(), { metronome: false }],
  [sessionActions.updatePatch({ cutoffHz: 1 }), { patch: { cutoffHz: 40, waveform: 'saw' } }],
  [
    sessionActions.updateArp({ octaves: 3 }),
    { arp: { enabled: false, rate: 'q8', octaves: 3, direction: 'up', latch: false } },
  ],
  [
    sessionActions.setTrackVolume({ trackIndex: 1, volume: 2 }),
    { tracks: [{ volume: 0.8 }, { volume: 1 }, {}, {}] },
  ],
])('$type stores a value within its range', (action, expectedFields) => {
  expect(applyActions(action)).toMatchObject(expectedFields);
});

test('updatePatch rejects NaN', () => {
  expect(() => applyActions(sessionActions.updatePatch({ resonance: NaN }))).toThrow(RangeError);
});
