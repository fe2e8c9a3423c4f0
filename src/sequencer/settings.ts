import type { Session, TrackIndex } from '@/src/session/model';

/** The part of the store that the sequencer follows. A changed value has a new identity. */
export interface SequencerSettings extends Pick<
  Session,
  'tempoBpm' | 'countIn' | 'metronome' | 'arp' | 'tracks'
> {
  loopSteps: number;
  releaseMs: number;
  armedTrackIndex: TrackIndex;
}

export type GetSettings = () => SequencerSettings;
