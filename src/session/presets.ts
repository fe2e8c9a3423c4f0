import { DEFAULT_PATCH } from './defaults';
import type { PatchParameters } from './model';
import { NUMERIC_PATCH_FIELDS } from './ranges';

export interface Preset {
  id: string;
  name: string;
  patch: PatchParameters;
}

/** The volumes keep all presets within 6 dB of each other. */
export const PRESETS: readonly Preset[] = [
  { id: 'classic', name: 'Classic', patch: DEFAULT_PATCH },
  {
    id: 'keys',
    name: 'Keys',
    patch: {
      waveform: 'triangle',
      volume: 0.65,
      attackMs: 3,
      releaseMs: 450,
      cutoffHz: 1200,
      resonance: 0.8,
      filterEnvAmount: 0.5,
      filterEnvDecayMs: 600,
    },
  },
  {
    id: 'pad',
    name: 'Pad',
    patch: {
      waveform: 'saw',
      volume: 0.7,
      attackMs: 600,
      releaseMs: 1800,
      cutoffHz: 1300,
      resonance: 0.8,
      filterEnvAmount: -0.35,
      filterEnvDecayMs: 1200,
    },
  },
  {
    id: 'pluck',
    name: 'Pluck',
    patch: {
      waveform: 'saw',
      volume: 0.75,
      attackMs: 1,
      releaseMs: 320,
      cutoffHz: 420,
      resonance: 2,
      filterEnvAmount: 0.85,
      filterEnvDecayMs: 160,
    },
  },
  {
    id: 'bass',
    name: 'Bass',
    patch: {
      waveform: 'square',
      volume: 0.5,
      attackMs: 3,
      releaseMs: 80,
      cutoffHz: 260,
      resonance: 2.5,
      filterEnvAmount: 0.45,
      filterEnvDecayMs: 130,
    },
  },
  {
    id: 'lead',
    name: 'Lead',
    patch: {
      waveform: 'square',
      volume: 0.55,
      attackMs: 12,
      releaseMs: 140,
      cutoffHz: 4800,
      resonance: 3,
      filterEnvAmount: 0.15,
      filterEnvDecayMs: 220,
    },
  },
  {
    id: 'glass',
    name: 'Glass',
    patch: {
      waveform: 'sine',
      volume: 0.5,
      attackMs: 2,
      releaseMs: 2400,
      cutoffHz: 9000,
      resonance: 0.7,
      filterEnvAmount: 0,
      filterEnvDecayMs: 300,
    },
  },
  {
    id: 'sweep',
    name: 'Sweep',
    patch: {
      waveform: 'saw',
      volume: 1,
      attackMs: 25,
      releaseMs: 700,
      cutoffHz: 520,
      resonance: 8,
      filterEnvAmount: 0.8,
      filterEnvDecayMs: 1400,
    },
  },
];

/** Returns the preset whose parameters all equal those of `patch`. */
export function findPreset(patch: PatchParameters): Preset | undefined {
  return PRESETS.find(
    (preset) =>
      preset.patch.waveform === patch.waveform &&
      NUMERIC_PATCH_FIELDS.every((field) => preset.patch[field] === patch[field]),
  );
}
