import type { Session } from './model';

export const SESSION_PAGE_SIZE = 20;

export type SessionSummary = Pick<Session, 'id' | 'name' | 'updatedAt'>;

export interface SessionPage {
  summaries: SessionSummary[];
  hasMore: boolean;
}

export function summarizeSession({ id, name, updatedAt }: Session): SessionSummary {
  return { id, name, updatedAt };
}

/** Descending by `updatedAt`. Ties are ordered by id, so that page boundaries are stable. */
export function compareSummaries(first: SessionSummary, second: SessionSummary): number {
  if (first.updatedAt !== second.updatedAt) return first.updatedAt > second.updatedAt ? -1 : 1;
  return first.id < second.id ? -1 : 1;
}

export function getSessionPage(sortedSummaries: SessionSummary[], page: number): SessionPage {
  if (!Number.isInteger(page) || page < 0) {
    throw new RangeError(`page must be a non-negative integer, received ${page}`);
  }
  const endIndex = (page + 1) * SESSION_PAGE_SIZE;
  return {
    summaries: sortedSummaries.slice(endIndex - SESSION_PAGE_SIZE, endIndex),
    hasMore: sortedSummaries.length > endIndex,
  };
}
