import { type ArpParameters, type PatchParameters, type Session, TRACK_INDICES } from './model';

export const NOTE_VELOCITY = 0.8;

/** At this volume a loop is as loud as it was when played. */
export const DEFAULT_TRACK_VOLUME = 0.8;

export const DEFAULT_PATCH: PatchParameters = {
  waveform: 'saw',
  volume: 0.7,
  attackMs: 5,
  releaseMs: 250,
  cutoffHz: 2400,
  resonance: 1,
  filterEnvAmount: 0.25,
  filterEnvDecayMs: 300,
};

const DEFAULT_ARP: ArpParameters = {
  enabled: false,
  rate: 'q8',
  octaves: 1,
  direction: 'up',
  latch: false,
};

export function createSession({
  id,
  name,
  createdAt,
}: Pick<Session, 'id' | 'name' | 'createdAt'>): Session {
  return {
    id,
    name,
    createdAt,
    updatedAt: createdAt,
    tonic: 0,
    mode: 'ionian',
    layout: 'thirdRows',
    tempoBpm: 100,
    loopBars: 2,
    countIn: true,
    metronome: true,
    gridOffsetQ: 0,
    gridOffsetR: 0,
    hexSizePt: 64,
    patch: { ...DEFAULT_PATCH, sessionId: id },
    arp: { ...DEFAULT_ARP, sessionId: id },
    tracks: TRACK_INDICES.map((index) => ({
      id: `track-${index}`,
      sessionId: id,
      index,
      muted: false,
      volume: DEFAULT_TRACK_VOLUME,
      layers: [],
    })),
  };
}
