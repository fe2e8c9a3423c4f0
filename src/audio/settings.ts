import { DEFAULT_PATCH } from '@/src/session/defaults';
import { type PatchParameters, TRACK_INDICES } from '@/src/session/model';

/** Everything that a rebuilt graph needs in order to sound like the previous one. */
export interface SynthSettings {
  readonly patch: PatchParameters;
  readonly trackGains: readonly number[];
}

export const INITIAL_SETTINGS: SynthSettings = {
  patch: DEFAULT_PATCH,
  trackGains: TRACK_INDICES.map(() => 1),
};
