import type { Session } from '@/src/session/model';
import type { SessionStore } from '@/src/session/SessionStore';
import type { CancelTimer, Clock } from '@/src/time/Clock';

import type { EnqueueTask } from './serialQueue';

const AUTOSAVE_DELAY_MS = 1000;
const SLOW_SAVE_MS = 3000;

interface AutosaveOptions {
  sessionStore: SessionStore;
  clock: Clock;
  /** The queue of all other writes to `sessionStore`. */
  enqueueTask: EnqueueTask;
  setSaveError(hasSaveError: boolean): void;
}

export interface Autosave {
  /** By id, the latest version of each session that differs from its stored version. */
  readonly unsavedSessions: ReadonlyMap<string, Session>;
  /** Saves `session` 1 s after the first unsaved change, and on every flush until that succeeds. */
  scheduleSave(session: Session): void;
  cancelSave(id: string): void;
  /** Stores `id` as the current id on the next flush, with the same retries. */
  scheduleCurrentId(id: string): void;
  /** Starts the writes without a timer and resolves when they have settled. Never rejects. */
  flushChanges(): Promise<void>;
}

export function createAutosave({
  sessionStore,
  clock,
  enqueueTask,
  setSaveError,
}: AutosaveOptions): Autosave {
  const unsavedSessions = new Map<string, Session>();
  let unsavedCurrentId: string | null = null;
  let cancelAutosaveTimer: CancelTimer | null = null;
  // A flush that has not started also covers later changes, so a slow store builds no backlog.
  let queuedFlush: Promise<void> | null = null;

  async function writeSessions(): Promise<void> {
    let hasSaveError = false;
    for (const session of [...unsavedSessions.values()]) {
      try {
        await sessionStore.save(session);
        if (unsavedSessions.get(session.id) === session) unsavedSessions.delete(session.id);
      } catch {
        hasSaveError = true;
      }
    }
    setSaveError(hasSaveError);
  }

  async function writeCurrentId(): Promise<void> {
    const id = unsavedCurrentId;
    if (id === null) return;
    unsavedCurrentId = null;
    // Not a save error: without the id, the session is still stored and listed.
    await sessionStore.saveCurrentId(id).catch(() => (unsavedCurrentId ??= id));
  }

  function enqueueFlush(): Promise<void> {
    const cancelSlowTimer = clock.startTimeout(() => {
      if (unsavedSessions.size > 0) setSaveError(true);
    }, SLOW_SAVE_MS);
    return enqueueTask(async () => {
      queuedFlush = null;
      await writeSessions();
      cancelSlowTimer();
      await writeCurrentId();
    });
  }

  function flushChanges(): Promise<void> {
    cancelAutosaveTimer?.();
    cancelAutosaveTimer = null;
    queuedFlush ??= enqueueFlush();
    return queuedFlush;
  }

  return {
    unsavedSessions,
    scheduleSave(session) {
      unsavedSessions.set(session.id, session);
      cancelAutosaveTimer ??= clock.startTimeout(flushChanges, AUTOSAVE_DELAY_MS);
    },
    cancelSave(id) {
      unsavedSessions.delete(id);
    },
    scheduleCurrentId(id) {
      unsavedCurrentId = id;
    },
    flushChanges,
  };
}
