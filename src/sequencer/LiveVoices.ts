import { NOTE_VELOCITY } from '@/src/session/defaults';

import type { AudioEngine, NoteId } from './AudioEngine';

/** One reference-counted voice per touched pitch, because oscillators in unison can cancel. */
export class LiveVoices {
  private readonly pitchByTouchId = new Map<number, number>();
  private readonly voiceByPitch = new Map<number, { noteId: NoteId; touchCount: number }>();

  constructor(private readonly engine: AudioEngine) {}

  /** Starts, replaces or, with a `midi` of null, releases the note of a touch. Idempotent. */
  setTouchPitch(touchId: number, midi: number | null): void {
    const previousMidi = this.pitchByTouchId.get(touchId) ?? null;
    if (midi === previousMidi) return;
    if (previousMidi !== null) this.releaseVoice(previousMidi);
    if (midi === null) {
      this.pitchByTouchId.delete(touchId);
    } else {
      this.triggerVoice(midi);
      this.pitchByTouchId.set(touchId, midi);
    }
  }

  /** Plays the shortest note that the engine renders. */
  playTap(midi: number): void {
    this.triggerVoice(midi);
    this.releaseVoice(midi);
  }

  private triggerVoice(midi: number): void {
    const voice = this.voiceByPitch.get(midi);
    if (voice) this.engine.noteOff(voice.noteId);
    const noteId = this.engine.noteOn({ source: 'touch', midi, velocity: NOTE_VELOCITY });
    this.voiceByPitch.set(midi, { noteId, touchCount: (voice?.touchCount ?? 0) + 1 });
  }

  private releaseVoice(midi: number): void {
    const voice = this.voiceByPitch.get(midi);
    if (!voice || --voice.touchCount > 0) return;
    this.engine.noteOff(voice.noteId);
    this.voiceByPitch.delete(midi);
  }
}
