import { createSession } from '@/src/session/defaults';

/** An empty session with id `id-N` and name "Session N", updated N minutes into 2026. */
export function createNumberedSession(sessionNumber, overrides = {}) {
  const createdAt = new Date(Date.UTC(2026, 0, 1, 0, sessionNumber)).toISOString();
  const id = `id-${sessionNumber}`;
  return { ...createSession({ id, name: `Session ${sessionNumber}`, createdAt }), ...overrides };
}

/** Mutates and returns `session`. Each note is [startStep, lengthSteps, midi, velocity = 0.8]. */
export function appendLayer(session, trackIndex, notes) {
  const { id: trackId, layers } = session.tracks[trackIndex];
  const layerId = `${trackId}.layer-${layers.length}`;
  layers.push({
    id: layerId,
    trackId,
    order: layers.length,
    createdAt: session.createdAt,
    notes: notes.map(([startStep, lengthSteps, midi, velocity = 0.8], index) => ({
      id: `${layerId}.${index}`,
      layerId,
      startStep,
      lengthSteps,
      midi,
      velocity,
    })),
  });
  return session;
}
