import { setImmediate as waitForMacrotask } from 'node:timers/promises';

import { vi } from 'vitest';

import { createSessionManager } from '@/src/runtime/sessionManager';
import { selectSession } from '@/src/state/selectors';
import { sessionActions } from '@/src/state/sessionSlice';
import { createAppStore } from '@/src/state/store';

import { FakeClock } from './FakeClock';
import { FakeSessionStore } from './FakeSessionStore';
import { createNumberedSession } from './sessionBuilders';

let idCount = 0;

/** Creates a manager on `sessionStore` and restores its session, as the app does at launch. */
export async function launchManager(sessionStore, clock = new FakeClock()) {
  const store = createAppStore();
  const createId = () => `created-${++idCount}`;
  const stopTransport = vi.fn();
  const manager = createSessionManager({ store, sessionStore, clock, createId, stopTransport });
  return {
    restoreResult: await manager.restoreSession(),
    manager,
    store,
    sessionStore,
    clock,
    stopTransport,
    getOpenSession: () => selectSession(store.getState()),
    hasSaveError: () => store.getState().storage.hasSaveError,
    listNames: async (page = 0) =>
      (await manager.listSessions(page)).summaries.map(({ name }) => name),
    setTempo: (tempoBpm) => store.dispatch(sessionActions.setTempo(tempoBpm)),
    commitLayer: () =>
      store.dispatch(
        sessionActions.commitLayer({
          trackIndex: 0,
          layerId: createId(),
          createdAt: new Date(clock.getTimeMs()).toISOString(),
          notes: [{ startStep: 4, lengthSteps: 2, midi: 60, velocity: 0.8 }],
        }),
      ),
    /** Settles pending promises before and after the timers run. */
    async advanceTime(durationMs) {
      await waitForMacrotask();
      clock.advanceTime(durationMs);
      await waitForMacrotask();
    },
  };
}

/** Launches on a fake store that holds sessions 1 to `sessionCount`, with session 1 current. */
export function launchWithSessions(sessionCount) {
  const clock = new FakeClock();
  const sessionStore = new FakeSessionStore(clock);
  for (let sessionNumber = 1; sessionNumber <= sessionCount; sessionNumber++) {
    const session = createNumberedSession(sessionNumber);
    sessionStore.sessions.set(session.id, session);
    sessionStore.currentId ??= session.id;
  }
  return launchManager(sessionStore, clock);
}
