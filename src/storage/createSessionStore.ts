import { v5 as deriveUuid } from 'uuid';

import type { Session } from '@/src/session/model';
import { copySession } from '@/src/session/sessionContent';
import { createDuplicateName } from '@/src/session/sessionNames';
import {
  isMissingSessionError,
  SessionLoadError,
  type SessionStore,
} from '@/src/session/SessionStore';
import { getSessionPage, summarizeSession } from '@/src/session/sessionSummaries';

import type { KeyValueStorage } from './KeyValueStorage';
import { createSerialQueue } from './serialQueue';
import { createSessionIndex } from './sessionIndex';
import { CURRENT_ID_KEY, decodeSession, encodeSession, getSessionKey } from './storageFormat';

interface StoredSession {
  session: Session;
  value: string;
}

export function createSessionStore(storage: KeyValueStorage): SessionStore {
  const enqueueTask = createSerialQueue();
  const index = createSessionIndex(storage);
  // Lets the read before each autosave skip decoding.
  let lastAccessed: StoredSession | null = null;
  // The `updatedAt` of each session as the caller last loaded or saved it.
  const knownVersions = new Map<string, string>();

  async function readSession(id: string): Promise<StoredSession> {
    const value = await storage.getItem(getSessionKey(id)).catch((error: unknown) => {
      throw new SessionLoadError(id, 'readFailed', error);
    });
    if (value === null) throw new SessionLoadError(id, 'missing');
    if (lastAccessed?.value !== value || lastAccessed.session.id !== id) {
      lastAccessed = { session: decodeSession(id, value), value };
    }
    return lastAccessed;
  }

  /** Null for a new `id`. Rejects if the stored value must not be overwritten. */
  function readReplaceableSession(id: string): Promise<StoredSession | null> {
    return readSession(id).catch((error: unknown) => {
      if (isMissingSessionError(error)) return null;
      throw error;
    });
  }

  /** Keeps a version that another browser tab saved. Its id is derived, so a retry adds no copy. */
  async function saveConflictCopy(session: Session): Promise<void> {
    const names = (await index.getSummaries()).map(({ name }) => name);
    const id = deriveUuid(`${session.id}/${session.updatedAt}`, deriveUuid.URL);
    const name = createDuplicateName(session.name, names);
    await saveSession(copySession(session, { id, name, createdAt: session.updatedAt }));
  }

  async function saveSession(session: Session): Promise<void> {
    const stored = await readReplaceableSession(session.id);
    const knownVersion = knownVersions.get(session.id);
    if (stored && knownVersion && stored.session.updatedAt !== knownVersion) {
      await saveConflictCopy(stored.session);
    }
    await writeSession(session, stored?.value ?? null);
    knownVersions.set(session.id, session.updatedAt);
  }

  async function writeSession(session: Session, previousValue: string | null): Promise<void> {
    const key = getSessionKey(session.id);
    const value = encodeSession(session);
    try {
      await storage.setItem(key, value);
    } catch (error) {
      // iOS keeps a failed write in its cache and in-memory manifest. The rollback resets both,
      // even if it also fails to reach the disk.
      const rollback =
        previousValue === null ? storage.removeItem(key) : storage.setItem(key, previousValue);
      await rollback.catch(() => null);
      throw error;
    }
    lastAccessed = { session, value };
    await index.setSummary(summarizeSession(session));
  }

  return {
    list: (page) => enqueueTask(async () => getSessionPage(await index.getSummaries(), page)),
    load: (id) =>
      enqueueTask(async () => {
        const { session } = await readSession(id);
        knownVersions.set(id, session.updatedAt);
        // A crash between the session write and the index write leaves a stale entry.
        await index.setSummary(summarizeSession(session));
        return session;
      }),
    save: (session) => enqueueTask(() => saveSession(session)),
    rename: (id, name) =>
      enqueueTask(async () => {
        const { session, value } = await readSession(id);
        await writeSession({ ...session, name }, value);
      }),
    delete: (id) =>
      enqueueTask(async () => {
        lastAccessed = null;
        await storage.removeItem(getSessionKey(id));
        await index.removeSummary(id);
      }),
    loadCurrentId: () => enqueueTask(() => storage.getItem(CURRENT_ID_KEY)),
    saveCurrentId: (id) => enqueueTask(() => storage.setItem(CURRENT_ID_KEY, id)),
  };
}
