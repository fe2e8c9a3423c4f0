import type { Session } from '@/src/session/model';
import type { SessionStore } from '@/src/session/SessionStore';
import {
  compareSummaries,
  type SessionSummary,
  summarizeSession,
} from '@/src/session/sessionSummaries';

/**
 * The newest `maxCount` summaries, sorted, that `sessionStore` would list if `unsavedSessions` had
 * been saved. Reads only the pages that they can come from.
 */
export async function listMergedSummaries(
  sessionStore: SessionStore,
  unsavedSessions: ReadonlyMap<string, Session>,
  maxCount: number,
): Promise<SessionSummary[]> {
  const unsavedSummaries = [...unsavedSessions.values()].map(summarizeSession);
  // Keyed by id, because a save between two page reads repeats a summary on the second page.
  const summariesById = new Map<string, SessionSummary>();
  for (let page = 0; summariesById.size < maxCount + unsavedSummaries.length; page++) {
    const { summaries, hasMore } = await sessionStore.list(page);
    for (const summary of summaries) summariesById.set(summary.id, summary);
    if (!hasMore) break;
  }
  for (const summary of unsavedSummaries) summariesById.set(summary.id, summary);
  return [...summariesById.values()].sort(compareSummaries).slice(0, maxCount);
}
