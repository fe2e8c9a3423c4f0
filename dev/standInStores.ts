import type { SessionStore } from '@/src/session/SessionStore';
import { createSessionStore } from '@/src/storage/createSessionStore';
import type { KeyValueStorage } from '@/src/storage/KeyValueStorage';
import {
  CURRENT_ID_KEY,
  encodeSession,
  getSessionKey,
  INDEX_KEY,
} from '@/src/storage/storageFormat';

import { createSampleSession, createSampleSummary } from './sampleSessions';

/** In-memory storage that generates each sample session when it is read. The newest is current. */
export function createSampleStorage(sessionCount: number): KeyValueStorage {
  const summaries = Array.from({ length: sessionCount }, (_, index) => createSampleSummary(index));
  const valueGetters = new Map<string, () => string>([
    [INDEX_KEY, () => JSON.stringify(summaries)],
    [CURRENT_ID_KEY, () => summaries[0].id],
  ]);
  summaries.forEach(({ id }, index) => {
    valueGetters.set(getSessionKey(id), () => encodeSession(createSampleSession(index)));
  });
  return {
    getItem: async (key) => valueGetters.get(key)?.() ?? null,
    setItem: async (key, value) => void valueGetters.set(key, () => value),
    removeItem: async (key) => void valueGetters.delete(key),
    getAllKeys: async () => [...valueGetters.keys()],
  };
}

/** 5,000 sample sessions. Changes last until the next launch. */
export function createSampleStore(): SessionStore {
  return createSessionStore(createSampleStorage(5000));
}

/** Three sample sessions on a full disk: reads and deletes succeed, and every write fails. */
export function createFailingStore(): SessionStore {
  return createSessionStore({
    ...createSampleStorage(3),
    setItem: (key) => Promise.reject(new Error(`Simulated write failure for key ${key}`)),
  });
}
