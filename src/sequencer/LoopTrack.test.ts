import { describe, expect, test } from 'vitest';

import { sessionActions } from '@/src/state/sessionSlice';
import { startPlayback, startRecording } from '@/test/InstrumentHarness';

const undo = sessionActions.undoLayer(0);
const redo = sessionActions.redoLayer(0);
const clear = sessionActions.clearTrack(0);
const mute = sessionActions.setTrackMuted({ trackIndex: 0, muted: true });
const unmute = sessionActions.setTrackMuted({ trackIndex: 0, muted: false });

describe('notes of one pitch', () => {
  test('duplicates across layers are all stored and sound as the longest', () => {
    const harness = startRecording({ tracks: [[[[8, 2, 60]]]] }).playNotes(1, 1.5, 60);
    expect(harness.advanceTo(10).getLayers()).toEqual([[[8, 2, 60]], [[8, 4, 60]]]);
    expect(harness.getPlayedNotes(0)).toEqual([
      [1, 1.25, 60],
      [5, 5.5, 60],
      [9, 9.5, 60],
    ]);
  });

  test('duplicates across tracks never merge', () => {
    const harness = startPlayback({ tracks: [[[[0, 1, 60]]], [[[0, 1, 60]]]] });
    expect(harness.engine.notes.map(({ source }) => source)).toEqual([0, 1]);
  });

  test('a short note inside a long one retriggers it without cutting it off', () => {
    const harness = startPlayback({ tracks: [[[[0, 16, 60]], [[4, 1, 60]]]] }).advanceTo(3);
    expect(harness.getPlayedNotes(0).at(-1)).toEqual([0.5, 2, 60]);
  });

  test('undoing the longer duplicate shortens the sounding voice', () => {
    const harness = startPlayback({ tracks: [[[[0, 4, 60]], [[0, 16, 60]]]] });
    expect(harness.dispatchAction(0.2, undo).getPlayedNotes(0)).toEqual([[0, 0.5, 60]]);
  });
});

describe.each([
  { name: 'undo', remove: undo, restore: redo },
  { name: 'clear', remove: clear, restore: redo },
  { name: 'mute', remove: mute, restore: unmute },
])('$name', ({ remove, restore }) => {
  test('fades sounding voices and release tails, and cancels scheduled notes', () => {
    const harness = startPlayback({
      tracks: [
        [
          [
            [0, 16, 48],
            [6, 1, 52],
            [9, 1, 55],
          ],
        ],
        [[[0, 16, 48]]],
      ],
    });
    harness.dispatchAction(1, remove).advanceTo(3);
    expect(harness.engine.notes).toMatchObject([
      { source: 0, midi: 48, endTime: 1, isFaded: true },
      { source: 1, midi: 48, endTime: 2, isFaded: false },
      { source: 0, midi: 52, isFaded: true },
    ]);
  });

  test('when reverted inside a long note, resumes it once on the next step', () => {
    const harness = startPlayback({
      tracks: [
        [
          [
            [0, 16, 48],
            [2, 2, 52],
          ],
        ],
      ],
    });
    harness.dispatchAction(0.1, remove).dispatchAction(1.01, restore);
    harness.dispatchAction(1.05, sessionActions.toggleMetronome()).advanceTo(3);
    expect(harness.getPlayedNotes(0)).toEqual([
      [0, 0.1, 48],
      [1.125, 2, 48],
    ]);
  });

  test('applies to a layer that was just committed', () => {
    const harness = startRecording().playNotes(0, 2, 60);
    harness.dispatchAction(4.5, remove).dispatchAction(4.9, restore).advanceTo(7);
    expect(harness.getPlayedNotes(0)).toEqual([
      [4, 4.5, 60],
      [5, 6, 60],
    ]);
  });
});

test('undo and redo leave the voices of the other layers untouched', () => {
  const harness = startPlayback({ tracks: [[[[0, 16, 48]], [[0, 1, 52]]]] });
  harness.dispatchAction(0.5, undo).dispatchAction(1.01, redo).advanceTo(3);
  expect(harness.getPlayedNotes(0)).toEqual([
    [0, 2, 48],
    [0, 0.125, 52],
  ]);
});

test('a late note-off does not restore an undone layer, and redo has the final length', () => {
  const harness = startRecording().pressNotes(3.5, 60).dispatchAction(4.2, undo);
  expect(harness.liftTouches(4.5, 60).advanceTo(9).getLayers()).toEqual([]);
  expect(harness.getPlayedNotes(0)).toEqual([]);
  expect(harness.dispatchAction(9, redo).getLayers()).toEqual([[[28, 8, 60]]]);
});

test('undo mid-pass removes the previous layer and keeps the pass', () => {
  const harness = startRecording({ tracks: [[[[0, 1, 48]]]] }).playNotes(1, 1.1, 60);
  expect(harness.dispatchAction(2, undo).advanceTo(6).getLayers()).toEqual([[[8, 1, 60]]]);
  expect(harness.getOnsetTimes(0)).toEqual([0, 5]);
});

test('a note that crosses the loop end does not sound at the start of playback', () => {
  const harness = startPlayback({ tracks: [[[[28, 8, 60]]]] }).advanceTo(5);
  expect(harness.getPlayedNotes(0)).toEqual([[3.5, 4.5, 60]]);
});
