import type { Session } from './model';
import type { SessionPage } from './sessionSummaries';

export type SessionLoadFailure = 'missing' | 'unreadable' | 'newerVersion' | 'readFailed';

export class SessionLoadError extends Error {
  readonly reason: SessionLoadFailure;

  constructor(id: string, reason: SessionLoadFailure, cause?: unknown) {
    super(`Cannot load the session with id ${id}: ${reason}`, { cause });
    this.name = 'SessionLoadError';
    this.reason = reason;
  }
}

export function isMissingSessionError(error: unknown): boolean {
  return error instanceof SessionLoadError && error.reason === 'missing';
}

/** Writes take effect in call order. A call that rejects has changed nothing. */
export interface SessionStore {
  /** Newest first, from `page` 0. Includes the sessions that `load` rejects. */
  list(page: number): Promise<SessionPage>;
  /** Rejects with a `SessionLoadError`. */
  load(id: string): Promise<Session>;
  /** Rejects if `session` is invalid, or if its id holds a value that `load` cannot read. */
  save(session: Session): Promise<void>;
  /** Keeps `updatedAt`. Rejects as `load` and `save` do. */
  rename(id: string, name: string): Promise<void>;
  /** Resolves for a missing `id` too. */
  delete(id: string): Promise<void>;
  /** The id of the session to open at launch. That session may have been deleted. */
  loadCurrentId(): Promise<string | null>;
  saveCurrentId(id: string): Promise<void>;
}
