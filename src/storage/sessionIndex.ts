import { compareSummaries, type SessionSummary } from '@/src/session/sessionSummaries';

import type { KeyValueStorage } from './KeyValueStorage';
import { decodeIndex, decodeSummary, INDEX_KEY, SESSION_KEY_PREFIX } from './storageFormat';

/**
 * The index is derived from the sessions, so `setSummary` and `removeSummary` never reject: a later
 * call or launch repairs what they could not write. Calls must not overlap.
 */
interface SessionIndex {
  /** Sorted by `compareSummaries`. Rejects if the index or the key list cannot be read. */
  getSummaries(): Promise<SessionSummary[]>;
  setSummary(summary: SessionSummary): Promise<void>;
  removeSummary(id: string): Promise<void>;
}

export function createSessionIndex(storage: KeyValueStorage): SessionIndex {
  let cachedSummaries: SessionSummary[] | null = null;

  async function writeIndex(summaries: SessionSummary[]): Promise<void> {
    cachedSummaries = summaries;
    await storage.setItem(INDEX_KEY, JSON.stringify(summaries)).catch(() => null);
  }

  /** Gives every session key exactly one entry, and reads only the sessions that had none. */
  async function reconcileIndex(): Promise<SessionSummary[]> {
    const entries = decodeIndex(await storage.getItem(INDEX_KEY));
    const entriesById = new Map(entries.map((entry) => [entry.id, entry]));
    const summaries: SessionSummary[] = [];
    for (const key of await storage.getAllKeys()) {
      if (!key.startsWith(SESSION_KEY_PREFIX)) continue;
      const id = key.slice(SESSION_KEY_PREFIX.length);
      summaries.push(
        entriesById.get(id) ?? decodeSummary(id, await storage.getItem(key).catch(() => null)),
      );
    }
    summaries.sort(compareSummaries);
    if (summaries.length !== entries.length || summaries.some(({ id }) => !entriesById.has(id))) {
      await writeIndex(summaries);
    }
    return summaries;
  }

  async function getSummaries(): Promise<SessionSummary[]> {
    cachedSummaries ??= await reconcileIndex();
    return cachedSummaries;
  }

  return {
    getSummaries,
    async setSummary(summary) {
      const summaries = await getSummaries().catch(() => null);
      if (!summaries) return;
      const entry = summaries.find(({ id }) => id === summary.id);
      if (entry?.name === summary.name && entry.updatedAt === summary.updatedAt) return;
      const otherSummaries = summaries.filter((candidate) => candidate !== entry);
      await writeIndex([summary, ...otherSummaries].sort(compareSummaries));
    },
    async removeSummary(id) {
      const summaries = await getSummaries().catch(() => null);
      if (summaries) await writeIndex(summaries.filter((summary) => summary.id !== id));
    },
  };
}
