import { nanoid } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { clampValue } from '@/src/music/math';
import type { AudioEngine } from '@/src/sequencer/AudioEngine';
import { TICK_INTERVAL_MS } from '@/src/sequencer/Scheduler';
import { Sequencer } from '@/src/sequencer/Sequencer';
import { TEMPO_HISTORY_SECONDS } from '@/src/sequencer/TempoMap';
import { selectSession } from '@/src/state/selectors';
import { sessionActions } from '@/src/state/sessionSlice';
import type { AppStore } from '@/src/state/store';
import type { CancelTimer, Clock } from '@/src/time/Clock';

import type { Instrument } from './Instrument';
import { applyEngineSettings, selectSequencerSettings } from './instrumentSettings';
import { PlayheadTracker } from './PlayheadTracker';
import { createEventAction, createSnapshotActions } from './sequencerActions';

const LAYER_ID_LENGTH = 8;

interface InstrumentServices {
  store: AppStore;
  audioEngine: AudioEngine;
  clock: Clock;
}

/** Connects a sequencer to `store`, `audioEngine` and `clock` for the lifetime of the app. */
export function createInstrument({ store, audioEngine, clock }: InstrumentServices): Instrument {
  let session = selectSession(store.getState());
  let settings = selectSequencerSettings(store.getState());
  let cancelTickTimer: CancelTimer | null = null;
  let publicationCount = 0;
  const playheadTracker = new PlayheadTracker(audioEngine, clock);
  const sequencer = new Sequencer(audioEngine, settings, () => nanoid(LAYER_ID_LENGTH));

  /** The age is clamped because the wall clock can be adjusted between an event and its delivery. */
  function getAudioTime(timestampMs: number): number {
    const ageSeconds = (clock.getTimeMs() - timestampMs) / 1000;
    return audioEngine.getCurrentTime() - clampValue(ageSeconds, 0, TEMPO_HISTORY_SECONDS);
  }

  function runTick(): void {
    sequencer.tick();
    publishState();
  }

  function updateTickTimer(): void {
    if (sequencer.needsTicks) {
      cancelTickTimer ??= clock.startInterval(runTick, TICK_INTERVAL_MS);
    } else {
      cancelTickTimer?.();
      cancelTickTimer = null;
    }
  }

  /** Re-entrant: a store subscriber can cause a nested call, whose newer state then prevails. */
  function publishState(): void {
    updateTickTimer();
    for (let event = sequencer.takeEvent(); event; event = sequencer.takeEvent()) {
      store.dispatch(createEventAction(event, clock.getTimeMs()));
    }
    const publicationId = ++publicationCount;
    const snapshot = sequencer.getSnapshot();
    const anchor = playheadTracker.updateAnchor(snapshot.playhead);
    for (const action of createSnapshotActions(store.getState(), snapshot, anchor)) {
      if (publicationId === publicationCount) store.dispatch(action);
    }
  }

  function applyStoreChanges(): void {
    const state = store.getState();
    const previousSession = session;
    const previousSettings = settings;
    session = selectSession(state);
    const isSameTrackArmed = state.transport.armedTrackIndex === settings.armedTrackIndex;
    if (session === previousSession && isSameTrackArmed) return;

    settings = selectSequencerSettings(state);
    applyEngineSettings(audioEngine, session, previousSession);
    if (session.id !== previousSession.id) sequencer.abortPlayback();
    else if (shallowEqual(settings, previousSettings)) return;
    sequencer.applySettings(settings);
    publishState();
  }

  function stopTransport(): void {
    sequencer.stopPlayback();
    publishState();
  }

  applyEngineSettings(audioEngine, session);
  store.subscribe(applyStoreChanges);
  audioEngine.addInterruptionListener(() => {
    sequencer.interruptAudio();
    publishState();
  });

  return {
    applyTouchChanges(changes, timestampMs): void {
      if (changes.some(({ midi }) => midi !== null)) audioEngine.start();
      sequencer.applyTouchChanges(changes, getAudioTime(timestampMs));
      publishState();
    },
    togglePlayback(): void {
      if (sequencer.isTransportRunning) return stopTransport();
      audioEngine.start();
      sequencer.startPlayback();
      publishState();
    },
    stopTransport,
    pressRecord(timestampMs): void {
      audioEngine.start();
      sequencer.pressRecord(getAudioTime(timestampMs));
      publishState();
    },
    holdRecord(): void {
      sequencer.holdRecord();
      publishState();
    },
    undoRecording(trackIndex): void {
      if (sequencer.discardPassNotes(trackIndex)) publishState();
      else store.dispatch(sessionActions.undoLayer(trackIndex));
    },
    clearAllTracks(): void {
      sequencer.abortPlayback();
      publishState();
      store.dispatch(sessionActions.clearAllTracks());
    },
    suspendAudio(): void {
      sequencer.interruptAudio();
      audioEngine.suspend();
      publishState();
    },
  };
}
