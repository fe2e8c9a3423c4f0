import { randomUUID } from 'node:crypto';

import { createSession } from '@/src/session/defaults';

/** Sine notes with silence between them, so that onsets and pitches are exact. */
const STACCATO_PATCH = { waveform: 'sine', attackMs: 2, releaseMs: 10, filterEnvAmount: 0 };

/**
 * A session at 120 BPM with the staccato patch and no clicks. `trackNotes` holds one layer per
 * track, as [startStep, lengthSteps, midi] triples.
 */
export function buildSession({ trackNotes = [], patch = STACCATO_PATCH, ...fields } = {}) {
  const session = createSession({
    id: randomUUID(),
    name: 'Sketch',
    createdAt: '2026-03-04T12:00:00.000Z',
  });
  Object.assign(session.patch, patch);
  trackNotes.forEach((triples, trackIndex) => {
    const track = session.tracks[trackIndex];
    const layerId = `layer-${trackIndex}`;
    const notes = triples.map(([startStep, lengthSteps, midi], index) => ({
      id: `${layerId}.${index}`,
      layerId,
      startStep,
      lengthSteps,
      midi,
      velocity: 0.8,
    }));
    track.layers.push({
      id: layerId,
      trackId: track.id,
      order: 0,
      createdAt: session.createdAt,
      notes,
    });
  });
  return { ...session, tempoBpm: 120, countIn: false, metronome: false, ...fields };
}
