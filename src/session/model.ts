import type { Mode } from '@/src/music/modes';
import type { Layout } from '@/src/music/pitchLayouts';

export const WAVEFORMS = ['sine', 'triangle', 'saw', 'square'] as const;
export const ARP_RATES = ['q4', 'q8', 'q16'] as const;
export const ARP_OCTAVES = [1, 2, 3, 4] as const;
export const ARP_DIRECTIONS = ['up', 'down', 'upDown'] as const;
export const LOOP_BARS = [1, 2, 4, 8] as const;
export const TRACK_INDICES = [0, 1, 2, 3] as const;

export const STEPS_PER_BEAT = 4;
export const STEPS_PER_BAR = 16;

export type Waveform = (typeof WAVEFORMS)[number];
export type ArpRate = (typeof ARP_RATES)[number];
export type ArpOctaves = (typeof ARP_OCTAVES)[number];
export type ArpDirection = (typeof ARP_DIRECTIONS)[number];
export type LoopBars = (typeof LOOP_BARS)[number];
export type TrackIndex = (typeof TRACK_INDICES)[number];

export interface PatchParameters {
  waveform: Waveform;
  volume: number;
  attackMs: number;
  releaseMs: number;
  cutoffHz: number;
  /** Linear Q. */
  resonance: number;
  /** ±1 shifts the cutoff by ±4 octaves at the onset. */
  filterEnvAmount: number;
  filterEnvDecayMs: number;
}

export interface SoundPatch extends PatchParameters {
  sessionId: string;
}

export interface ArpParameters {
  enabled: boolean;
  rate: ArpRate;
  octaves: ArpOctaves;
  direction: ArpDirection;
  latch: boolean;
}

export interface ArpSettings extends ArpParameters {
  sessionId: string;
}

export interface QuantizedNote {
  /** Integer in [0, loopSteps − 1]. */
  startStep: number;
  /** Integer in [1, loopSteps]. A note can extend past the loop end. */
  lengthSteps: number;
  midi: number;
  velocity: number;
}

export interface NoteEvent extends QuantizedNote {
  id: string;
  layerId: string;
}

export interface Layer {
  id: string;
  trackId: string;
  order: number;
  createdAt: string;
  notes: NoteEvent[];
}

export interface Track {
  id: string;
  sessionId: string;
  index: TrackIndex;
  muted: boolean;
  volume: number;
  /** Ascending by `order`. */
  layers: Layer[];
}

/** `id` is a UUID. The ids of tracks, layers and note events are unique within their session. */
export interface Session {
  id: string;
  name: string;
  createdAt: string;
  updatedAt: string;
  tonic: number;
  mode: Mode;
  layout: Layout;
  tempoBpm: number;
  loopBars: LoopBars;
  countIn: boolean;
  metronome: boolean;
  gridOffsetQ: number;
  gridOffsetR: number;
  hexSizePt: number;
  patch: SoundPatch;
  arp: ArpSettings;
  /** Exactly four, ascending by `index`. */
  tracks: Track[];
}
