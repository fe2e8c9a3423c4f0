import { getRandomBytes } from 'expo-crypto';
import { v4 as createUuid } from 'uuid';

import type { AudioEngine } from '@/src/sequencer/AudioEngine';
import type { SessionStore } from '@/src/session/SessionStore';
import { notesActions } from '@/src/state/notesSlice';
import { type AppStore, createAppStore } from '@/src/state/store';
import type { Clock } from '@/src/time/Clock';

import { addLifecycleListener } from './appLifecycle';
import { createInstrument } from './createInstrument';
import type { Instrument } from './Instrument';
import { createSessionManager, type RestoreResult, type SessionManager } from './sessionManager';

export interface Services {
  audioEngine: AudioEngine;
  sessionStore: SessionStore;
  clock: Clock;
}

export interface Runtime {
  store: AppStore;
  instrument: Instrument;
  sessionManager: SessionManager;
  /** Resolves when the store holds the open session. */
  restoration: Promise<RestoreResult>;
}

export function createRuntime({ audioEngine, sessionStore, clock }: Services): Runtime {
  const store = createAppStore();
  const instrument = createInstrument({ store, audioEngine, clock });
  const sessionManager = createSessionManager({
    store,
    sessionStore,
    clock,
    // Browsers have no randomUUID on a plain-HTTP origin, such as the dev server on a LAN.
    createId: () => createUuid({ random: getRandomBytes(16) }),
    stopTransport: () => instrument.stopTransport(),
  });

  addLifecycleListener((state) => {
    if (state === 'active') return audioEngine.start();
    if (state === 'background') instrument.suspendAudio();
    void sessionManager.flushSession();
  });

  const restoration = sessionManager.restoreSession().then((result) => {
    if (result === 'firstLaunch') store.dispatch(notesActions.showChordHint());
    // Creating the context takes up to 100 ms, so it happens before the first touch.
    audioEngine.start();
    return result;
  });

  return { store, instrument, sessionManager, restoration };
}
