import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';

import { formatKeyName } from '@/src/music/noteNames';
import type { Session } from '@/src/session/model';
import { SessionLoadError, type SessionLoadFailure } from '@/src/session/SessionStore';

const LOAD_FAILURE_TEXTS: Record<SessionLoadFailure, string> = {
  missing: 'This session is no longer on this device.',
  unreadable: "This session is damaged and can't be read.",
  newerVersion: 'This session needs a newer version of Tonecomb.',
  readFailed: "This session couldn't be read just now.",
};

export function describeFailure(error: unknown): string {
  return error instanceof SessionLoadError
    ? LOAD_FAILURE_TEXTS[error.reason]
    : 'Nothing was changed. Check that this device has free space, then try again.';
}

export function formatModifiedDate(updatedAt: string): string {
  const date = new Date(updatedAt);
  const time = date.toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' });
  if (isToday(date)) return `Today at ${time}`;
  if (isYesterday(date)) return `Yesterday at ${time}`;
  return `${date.toLocaleDateString(undefined, { day: 'numeric', month: 'short', year: 'numeric' })} at ${time}`;
}

export function formatSessionDetails(session: Session): string {
  const { tempoBpm, loopBars } = session;
  return `${formatKeyName(session)} · ${tempoBpm} BPM · ${loopBars} ${loopBars === 1 ? 'bar' : 'bars'}`;
}
