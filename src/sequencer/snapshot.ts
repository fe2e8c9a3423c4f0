import type { ActiveTouch } from '@/src/grid/touchEvents';
import type { QuantizedNote } from '@/src/session/model';

import type { SequencerComponents } from './components';
import type { SoundingArpNote, SoundingLoopNote, TransportStatus } from './status';

export interface Playhead {
  /** The absolute step that is audible when the audio clock reads `time`. */
  step: number;
  time: number;
  /** 0 while the engine is not running. */
  stepsPerSecond: number;
  outputLatency: number;
}

/** What the player holds and hears at the time of the last command or tick. */
export interface SequencerSnapshot {
  status: TransportStatus;
  playhead: Playhead | null;
  passNotes: QuantizedNote[];
  touches: ActiveTouch[];
  latchedPitches: number[];
  soundingArpNote: SoundingArpNote | null;
  soundingLoopNotes: SoundingLoopNote[];
}

export function createSnapshot(components: SequencerComponents): SequencerSnapshot {
  const { arpeggiator, heldNotes, recorder, scheduler, timeline, transport } = components;
  const step = timeline.getAudibleStep();
  return {
    status: transport.getStatus(step),
    playhead: transport.isRunning
      ? {
          step,
          time: timeline.currentTime,
          stepsPerSecond: timeline.getAudibleStepsPerSecond(),
          outputLatency: timeline.outputLatency,
        }
      : null,
    passNotes: recorder.runningPass?.getLayerNotes(step) ?? [],
    touches: heldNotes.getTouches().map(({ touch }) => touch),
    latchedPitches: heldNotes.getLatchedPitches(),
    soundingArpNote: arpeggiator.getSoundingNote(step),
    soundingLoopNotes: scheduler.getLoopNotesAtStep(step),
  };
}
