import type { Session } from './model';

export function hasLayers(session: Session): boolean {
  return session.tracks.some((track) => track.layers.length > 0);
}

/** Layers are immutable and their ids are local to a session, so the copy shares them. */
export function copySession(
  source: Session,
  { id, name, createdAt }: Pick<Session, 'id' | 'name' | 'createdAt'>,
): Session {
  return {
    ...source,
    id,
    name,
    createdAt,
    updatedAt: createdAt,
    patch: { ...source.patch, sessionId: id },
    arp: { ...source.arp, sessionId: id },
    tracks: source.tracks.map((track) => ({ ...track, sessionId: id })),
  };
}
