import type { UnknownAction } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import type { RecorderEvent } from '@/src/sequencer/Recorder';
import type { SequencerSnapshot } from '@/src/sequencer/snapshot';
import type { TransportStatus } from '@/src/sequencer/status';
import { notesActions } from '@/src/state/notesSlice';
import { sessionActions } from '@/src/state/sessionSlice';
import type { RootState } from '@/src/state/store';
import { type PlayheadAnchor, transportActions } from '@/src/state/transportSlice';

function areListsEqual<Item>(first: readonly Item[], second: readonly Item[]): boolean {
  return (
    first.length === second.length &&
    first.every((item, index) => shallowEqual(item, second[index]))
  );
}

function areStatusesEqual(first: TransportStatus, second: TransportStatus): boolean {
  return (
    shallowEqual(first.pass, second.pass) && shallowEqual({ ...first, pass: second.pass }, second)
  );
}

export function createEventAction(event: RecorderEvent, timestampMs: number): UnknownAction {
  switch (event.type) {
    case 'passStarted':
      return sessionActions.setTrackMuted({ trackIndex: event.trackIndex, muted: false });
    case 'layerCommitted':
      return sessionActions.commitLayer({
        ...event.layer,
        createdAt: new Date(timestampMs).toISOString(),
      });
    case 'layerChanged':
      return sessionActions.replaceLayerNotes(event.layer);
  }
}

/** One action for each displayed value of `state` that differs from `snapshot` or `anchor`. */
export function createSnapshotActions(
  { notes, transport }: RootState,
  snapshot: SequencerSnapshot,
  anchor: PlayheadAnchor | null,
): UnknownAction[] {
  const { status, passNotes, touches, latchedPitches, soundingArpNote, soundingLoopNotes } =
    snapshot;
  return [
    transport.anchor !== anchor && transportActions.setAnchor(anchor),
    !areStatusesEqual(transport.status, status) && transportActions.setStatus(status),
    !areListsEqual(transport.passNotes, passNotes) && transportActions.setPassNotes(passNotes),
    !areListsEqual(notes.latchedPitches, latchedPitches) &&
      notesActions.setLatchedPitches(latchedPitches),
    !areListsEqual(notes.touches, touches) && notesActions.setTouches(touches),
    !shallowEqual(notes.soundingArpNote, soundingArpNote) &&
      notesActions.setSoundingArpNote(soundingArpNote),
    !areListsEqual(notes.soundingLoopNotes, soundingLoopNotes) &&
      notesActions.setSoundingLoopNotes(soundingLoopNotes),
  ].filter((action) => action !== false);
}
