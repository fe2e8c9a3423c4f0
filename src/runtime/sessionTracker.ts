import type { UnknownAction } from '@reduxjs/toolkit';

import type { Session } from '@/src/session/model';
import { selectSession } from '@/src/state/selectors';
import { sessionActions } from '@/src/state/sessionSlice';
import type { AppStore } from '@/src/state/store';
import type { Autosave } from '@/src/storage/autosave';

/** Owns the sessions in memory: the open one, whose changes it autosaves, and the unsaved ones. */
interface SessionTracker {
  findSession(id: string): Session | undefined;
  isSessionOpen(id: string): boolean;
  /** True for a draft and for a session with unsaved changes. */
  isSessionUnsaved(id: string): boolean;
  /** A draft is stored, and becomes the current id, only after its first change. */
  setOpenSession(session: Session, options?: { isDraft: boolean }): void;
  /** Renames the versions in memory and keeps their `updatedAt`. */
  setSessionName(id: string, name: string): void;
}

export function createSessionTracker(
  store: AppStore,
  autosave: Autosave,
  getTimestamp: () => string,
): SessionTracker {
  // The session in `store`, with `updatedAt` set to the time of its last change.
  let currentSession: Session | null = null;
  let draftId: string | null = null;
  let observedSession = selectSession(store.getState());
  let isTracking = true;

  const isSessionOpen = (id: string): boolean => currentSession?.id === id;
  const isSessionUnsaved = (id: string): boolean =>
    id === draftId || autosave.unsavedSessions.has(id);

  function findSession(id: string): Session | undefined {
    return currentSession?.id === id ? currentSession : autosave.unsavedSessions.get(id);
  }

  function scheduleSave(session: Session): void {
    autosave.scheduleSave(session);
    if (session.id !== draftId) return;
    draftId = null;
    autosave.scheduleCurrentId(session.id);
  }

  function dispatchUntracked(action: UnknownAction): void {
    isTracking = false;
    try {
      store.dispatch(action);
    } finally {
      isTracking = true;
    }
  }

  store.subscribe(() => {
    const session = selectSession(store.getState());
    if (session === observedSession) return;
    observedSession = session;
    if (!isTracking || !isSessionOpen(session.id)) return;
    currentSession = { ...session, updatedAt: getTimestamp() };
    scheduleSave(currentSession);
  });

  return {
    findSession,
    isSessionOpen,
    isSessionUnsaved,
    setOpenSession(session, options) {
      currentSession = session;
      draftId = options?.isDraft ? session.id : null;
      dispatchUntracked(sessionActions.openSession(session));
    },
    setSessionName(id, name) {
      const session = findSession(id);
      if (!session) return;
      const renamedSession = { ...session, name };
      if (isSessionUnsaved(id)) scheduleSave(renamedSession);
      if (!isSessionOpen(id)) return;
      currentSession = renamedSession;
      dispatchUntracked(sessionActions.setName(name));
    },
  };
}
