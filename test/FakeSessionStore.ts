import type { Session } from '@/src/session/model';
import { sessionSchema } from '@/src/session/sessionSchema';
import {
  SessionLoadError,
  type SessionLoadFailure,
  type SessionStore,
} from '@/src/session/SessionStore';
import { compareSummaries, getSessionPage, summarizeSession } from '@/src/session/sessionSummaries';
import { createSerialQueue } from '@/src/storage/serialQueue';
import type { Clock } from '@/src/time/Clock';

export class FakeSessionStore implements SessionStore {
  sessions = new Map<string, Session>();
  currentId: string | null = null;
  /** The argument of every `save` call, including those that failed. */
  saveCalls: Session[] = [];
  /** Every write rejects with it. */
  writeError: Error | null = null;
  /** The duration of `save` and `rename` on `clock`. */
  saveDelayMs = 0;
  /** By session id. */
  loadFailures = new Map<string, SessionLoadFailure>();

  private enqueueTask = createSerialQueue();

  constructor(private clock: Clock) {}

  list(page) {
    return this.enqueueTask(async () =>
      getSessionPage(
        [...this.sessions.values()].map(summarizeSession).sort(compareSummaries),
        page,
      ),
    );
  }

  load(id) {
    return this.enqueueTask(async () => this.getSession(id));
  }

  save(session) {
    this.saveCalls.push(session);
    return this.enqueueWrite(() => this.setSession(session), this.saveDelayMs);
  }

  rename(id, name) {
    return this.enqueueWrite(
      () => this.setSession({ ...this.getSession(id), name }),
      this.saveDelayMs,
    );
  }

  delete(id) {
    return this.enqueueWrite(() => this.sessions.delete(id));
  }

  loadCurrentId() {
    return this.enqueueTask(async () => this.currentId);
  }

  saveCurrentId(id) {
    return this.enqueueWrite(() => (this.currentId = id));
  }

  private getSession(id) {
    const failure = this.sessions.has(id) ? this.loadFailures.get(id) : 'missing';
    if (failure) throw new SessionLoadError(id, failure);
    return structuredClone(this.sessions.get(id));
  }

  private setSession(session) {
    this.sessions.set(session.id, structuredClone(sessionSchema.parse(session)));
  }

  private enqueueWrite(applyWrite, delayMs = 0) {
    return this.enqueueTask(async () => {
      if (delayMs > 0)
        await new Promise<void>((resolve) => this.clock.startTimeout(resolve, delayMs));
      if (this.writeError) throw this.writeError;
      applyWrite();
    });
  }
}
