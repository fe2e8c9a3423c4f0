import { z } from 'zod/v3';

import type { Session } from '@/src/session/model';
import { sessionSchema, summarySchema } from '@/src/session/sessionSchema';
import { SessionLoadError } from '@/src/session/SessionStore';
import type { SessionSummary } from '@/src/session/sessionSummaries';

const SCHEMA_VERSION = 1;

export const SESSION_KEY_PREFIX = 'tonecomb:session:';
export const INDEX_KEY = 'tonecomb:index';
export const CURRENT_ID_KEY = 'tonecomb:currentId';

// AsyncStorage on iOS moves a value of at most 1,024 characters into its manifest, and deletes the
// value's file before it writes the manifest. A longer value is always replaced atomically.
const MIN_SESSION_VALUE_LENGTH = 1025;

const versionSchema = z.object({ schemaVersion: z.number().int().positive() });
const indexSchema = z.array(summarySchema);

export function getSessionKey(id: string): string {
  return SESSION_KEY_PREFIX + id;
}

/** Null, which every schema rejects, when `value` is absent or malformed. */
function parseJson(value: string | null): unknown {
  try {
    return value === null ? null : JSON.parse(value);
  } catch {
    return null;
  }
}

/** Throws a ZodError for a `session` that `decodeSession` would reject. */
export function encodeSession(session: Session): string {
  const record = { schemaVersion: SCHEMA_VERSION, ...sessionSchema.parse(session) };
  return JSON.stringify(record).padEnd(MIN_SESSION_VALUE_LENGTH);
}

/** Throws a `SessionLoadError` unless `value` holds a valid session with this `id`. */
export function decodeSession(id: string, value: string): Session {
  const record = parseJson(value);
  const version = versionSchema.safeParse(record);
  if (!version.success) throw new SessionLoadError(id, 'unreadable', version.error);
  if (version.data.schemaVersion > SCHEMA_VERSION) throw new SessionLoadError(id, 'newerVersion');
  const { data: session, error } = sessionSchema.safeParse(record);
  if (session?.id !== id) throw new SessionLoadError(id, 'unreadable', error);
  return session;
}

/** Never throws: a session that cannot be loaded is still listed, so that it can be deleted. */
export function decodeSummary(id: string, value: string | null): SessionSummary {
  const { name, updatedAt } = summarySchema.safeParse(parseJson(value)).data ?? {
    name: 'Unknown session',
    updatedAt: new Date(0).toISOString(),
  };
  return { id, name, updatedAt };
}

/** An absent or corrupt index has no entries. */
export function decodeIndex(value: string | null): SessionSummary[] {
  return indexSchema.safeParse(parseJson(value)).data ?? [];
}
