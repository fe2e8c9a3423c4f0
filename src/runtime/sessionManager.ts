import { createSession } from '@/src/session/defaults';
import type { Session } from '@/src/session/model';
import { copySession } from '@/src/session/sessionContent';
import {
  createDefaultName,
  createDuplicateName,
  validateSessionName,
} from '@/src/session/sessionNames';
import { isMissingSessionError, type SessionStore } from '@/src/session/SessionStore';
import {
  getSessionPage,
  SESSION_PAGE_SIZE,
  type SessionPage,
} from '@/src/session/sessionSummaries';
import { storageActions } from '@/src/state/storageSlice';
import type { AppStore } from '@/src/state/store';
import { createAutosave } from '@/src/storage/autosave';
import { listMergedSummaries } from '@/src/storage/mergedSummaries';
import { createSerialQueue } from '@/src/storage/serialQueue';
import type { Clock } from '@/src/time/Clock';

import { createSessionTracker } from './sessionTracker';

/**
 * All but `restored` open a draft. `firstLaunch`: no session is stored. `draft`: no stored session
 * was open. `failed`: the session that was open could not be read, and is left untouched.
 */
export type RestoreResult = 'restored' | 'firstLaunch' | 'draft' | 'failed';

/**
 * A call that rejects has changed nothing. Renaming or duplicating a session with unsaved changes
 * succeeds in memory even while saves fail, and autosave retries the result.
 */
export interface SessionManager {
  /** Opens the session that was open last, or a draft. Never rejects. */
  restoreSession(): Promise<RestoreResult>;
  /** Saves all unsaved changes now. Never rejects: a failure sets `hasSaveError`. */
  flushSession(): Promise<void>;
  /** Newest first, from `page` 0, including unsaved changes. A draft is not listed. */
  listSessions(page: number): Promise<SessionPage>;
  /** Includes unsaved changes. Rejects with a `SessionLoadError`. */
  readSession(id: string): Promise<Session>;
  /** Keeps the transport running if `id` is already open. Rejects with a `SessionLoadError`. */
  openSession(id: string): Promise<void>;
  /** Saves and opens an empty session. */
  createNewSession(): Promise<void>;
  /** Trims `name` and keeps `updatedAt`. */
  renameSession(id: string, name: string): Promise<void>;
  /** Does not open the copy. */
  duplicateSession(id: string): Promise<void>;
  /** Opens a draft if `id` is open. */
  deleteSession(id: string): Promise<void>;
}

interface SessionManagerOptions {
  store: AppStore;
  sessionStore: SessionStore;
  clock: Clock;
  createId(): string;
  /** Must commit the unfinished pass to `store` before it returns. */
  stopTransport(): void;
}

export function createSessionManager({
  store,
  sessionStore,
  clock,
  createId,
  stopTransport,
}: SessionManagerOptions): SessionManager {
  const getTimestamp = (): string => new Date(clock.getTimeMs()).toISOString();
  // Commands and saves share one queue, so a save in flight cannot revert a rename or a delete.
  const enqueueTask = createSerialQueue();
  const autosave = createAutosave({
    sessionStore,
    clock,
    enqueueTask,
    setSaveError: (hasSaveError) => store.dispatch(storageActions.setSaveError(hasSaveError)),
  });
  const tracker = createSessionTracker(store, autosave, getTimestamp);

  async function runCommand(command: () => Promise<void>): Promise<void> {
    await enqueueTask(command);
    await autosave.flushChanges();
  }

  async function readSession(id: string): Promise<Session> {
    return tracker.findSession(id) ?? sessionStore.load(id);
  }

  async function listSessions(page: number): Promise<SessionPage> {
    // One summary beyond the page determines `hasMore`.
    const maxCount = (page + 1) * SESSION_PAGE_SIZE + 1;
    const summaries = await listMergedSummaries(sessionStore, autosave.unsavedSessions, maxCount);
    return getSessionPage(summaries, page);
  }

  async function listNames(): Promise<string[]> {
    const summaries = await listMergedSummaries(sessionStore, autosave.unsavedSessions, Infinity);
    return summaries.map(({ name }) => name);
  }

  function createEmptySession(existingNames: string[]): Session {
    const name = createDefaultName(existingNames);
    return createSession({ id: createId(), name, createdAt: getTimestamp() });
  }

  function openDraft(existingNames: string[]): void {
    tracker.setOpenSession(createEmptySession(existingNames), { isDraft: true });
  }

  function switchSession(session: Session): void {
    stopTransport();
    tracker.setOpenSession(session);
    autosave.scheduleCurrentId(session.id);
  }

  async function restoreSession(): Promise<RestoreResult> {
    let hasLoadError = false;
    try {
      const currentId = await sessionStore.loadCurrentId();
      if (currentId !== null) {
        tracker.setOpenSession(await readSession(currentId));
        return 'restored';
      }
    } catch (error) {
      hasLoadError = !isMissingSessionError(error);
    }
    const names = await listNames().catch(() => null);
    openDraft(names ?? []);
    if (hasLoadError) return 'failed';
    return names?.length === 0 ? 'firstLaunch' : 'draft';
  }

  async function openSession(id: string): Promise<void> {
    if (!tracker.isSessionOpen(id)) switchSession(await readSession(id));
  }

  async function createNewSession(): Promise<void> {
    const session = createEmptySession(await listNames());
    await sessionStore.save(session);
    switchSession(session);
  }

  async function renameSession(id: string, name: string): Promise<void> {
    const result = validateSessionName(name);
    if (!result.isValid) {
      throw new RangeError(`name must pass validateSessionName, received ${JSON.stringify(name)}`);
    }
    if (!tracker.isSessionUnsaved(id)) await sessionStore.rename(id, result.name);
    tracker.setSessionName(id, result.name);
  }

  async function duplicateSession(id: string): Promise<void> {
    const source = await readSession(id);
    const name = createDuplicateName(source.name, await listNames());
    const copy = copySession(source, { id: createId(), name, createdAt: getTimestamp() });
    if (tracker.isSessionUnsaved(id)) autosave.scheduleSave(copy);
    else await sessionStore.save(copy);
  }

  async function deleteSession(id: string): Promise<void> {
    await sessionStore.delete(id);
    autosave.cancelSave(id);
    if (!tracker.isSessionOpen(id)) return;
    const names = await listNames().catch(() => []);
    stopTransport();
    openDraft(names);
    // Committing the pass has scheduled another save.
    autosave.cancelSave(id);
  }

  return {
    restoreSession: () => enqueueTask(restoreSession),
    flushSession: autosave.flushChanges,
    listSessions,
    readSession,
    openSession: (id) => runCommand(() => openSession(id)),
    createNewSession: () => runCommand(createNewSession),
    renameSession: (id, name) => runCommand(() => renameSession(id, name)),
    duplicateSession: (id) => runCommand(() => duplicateSession(id)),
    deleteSession: (id) => runCommand(() => deleteSession(id)),
  };
}
