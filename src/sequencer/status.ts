import type { TrackIndex } from '@/src/session/model';

export type TransportState = 'stopped' | 'countIn' | 'playing' | 'recording';

/** Steps are absolute: 0 is where the loops entered, and they do not wrap at the loop end. */
export interface TransportStatus {
  state: TransportState;
  /** A new pass follows each pass until Record or Stop is pressed. */
  isContinuous: boolean;
  /** The audible count-in beat in [1, 4]. 0 before the count-in bar and in the other states. */
  countInBeat: number;
  /** The pending or running pass. It lasts one loop length from `startStep`. */
  pass: { trackIndex: TrackIndex; startStep: number } | null;
}

export const STOPPED_STATUS: TransportStatus = {
  state: 'stopped',
  isContinuous: false,
  countInBeat: 0,
  pass: null,
};

export interface SoundingLoopNote {
  trackIndex: TrackIndex;
  midi: number;
}

export interface SoundingArpNote {
  midi: number;
  /** Index into the result of `buildArpPattern`. */
  patternIndex: number;
}
