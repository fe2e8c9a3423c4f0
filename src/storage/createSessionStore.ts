import type { Session } from '@/src/session/model';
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
  // Saves of the session that was last read or written need no read before the write.
  let lastAccessed: StoredSession | null = null;

  async function readSession(id: string): Promise<StoredSession> {
    lastAccessed = null;
    const value = await storage.getItem(getSessionKey(id)).catch((error: unknown) => {
      throw new SessionLoadError(id, 'readFailed', error);
    });
    if (value === null) throw new SessionLoadError(id, 'missing');
    lastAccessed = { session: decodeSession(id, value), value };
    return lastAccessed;
  }

  /** Null for a new `id`. Rejects if the stored value must not be overwritten. */
  async function readReplaceableValue(id: string): Promise<string | null> {
    if (lastAccessed?.session.id === id) return lastAccessed.value;
    try {
      return (await readSession(id)).value;
    } catch (error) {
      if (isMissingSessionError(error)) return null;
      throw error;
    }
  }

  async function writeSession(session: Session): Promise<void> {
    const key = getSessionKey(session.id);
    const value = encodeSession(session);
    const previousValue = await readReplaceableValue(session.id);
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
        // A crash between the session write and the index write leaves a stale entry.
        await index.setSummary(summarizeSession(session));
        return session;
      }),
    save: (session) => enqueueTask(() => writeSession(session)),
    rename: (id, name) =>
      enqueueTask(async () => writeSession({ ...(await readSession(id)).session, name })),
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
