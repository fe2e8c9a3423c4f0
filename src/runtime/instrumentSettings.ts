import type { AudioEngine } from '@/src/sequencer/AudioEngine';
import type { SequencerSettings } from '@/src/sequencer/settings';
import { DEFAULT_TRACK_VOLUME } from '@/src/session/defaults';
import { getLoopSteps } from '@/src/session/loopSteps';
import type { Session } from '@/src/session/model';
import { selectSession } from '@/src/state/selectors';
import type { RootState } from '@/src/state/store';

export function selectSequencerSettings(state: RootState): SequencerSettings {
  const { tempoBpm, countIn, metronome, arp, tracks, loopBars, patch } = selectSession(state);
  return {
    tempoBpm,
    countIn,
    metronome,
    arp,
    tracks,
    loopSteps: getLoopSteps(loopBars),
    releaseMs: patch.releaseMs,
    armedTrackIndex: state.transport.armedTrackIndex,
  };
}

/** Sends the values of `session` that differ from `previous`, or all of them without it. */
export function applyEngineSettings(
  audioEngine: AudioEngine,
  session: Session,
  previous?: Session,
): void {
  if (session.patch !== previous?.patch) audioEngine.setPatch(session.patch);
  if (session.tempoBpm !== previous?.tempoBpm) audioEngine.setTempo(session.tempoBpm);
  for (const { index, volume } of session.tracks) {
    if (volume !== previous?.tracks[index].volume) {
      audioEngine.setTrackGain(index, volume / DEFAULT_TRACK_VOLUME);
    }
  }
}
