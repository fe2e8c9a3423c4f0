import type { PatchParameters, TrackIndex } from '@/src/session/model';

/** Who plays a note. A track index applies that track's gain to the note. */
export type NoteSource = 'touch' | 'arpeggio' | TrackIndex;

/** Identifies one note-on. Never reused; calls with the id of a finished note do nothing. */
export type NoteId = number;

export interface NoteRequest {
  source: NoteSource;
  midi: number;
  velocity: number;
  /** Omitted for a live note, which starts at `getEarliestTime()`. */
  startTime?: number;
  /** Start of the release. Omitted for a note that sustains until `noteOff`. */
  endTime?: number;
}

/**
 * All times are seconds on the audio clock. No method throws when the audio device is
 * unavailable: the engine is silent instead. A non-finite note, click or setting value throws a
 * RangeError. Every note is held for at least 30 ms before its release.
 */
export interface AudioEngine {
  /**
   * Builds the graph if necessary and resumes the context. Call it at launch and on every touch:
   * it is cheap while running, and it retries after a failure. A live note requested while the
   * context resumes sounds as soon as it runs.
   */
  start(): void;
  /** Silences everything and stops rendering until the next `start`. */
  suspend(): void;
  /** While false, the clock is frozen, and notes with a `startTime` and clicks are ignored. */
  isRunning(): boolean;

  /** Monotonic, also across a rebuilt context. */
  getCurrentTime(): number;
  /** `getCurrentTime()` plus one hardware buffer. Earlier times are clamped to it. */
  getEarliestTime(): number;
  /** Seconds from the audio clock to the listener on the current output route. */
  getOutputLatency(): number;

  /**
   * At its start time the note replaces a sounding voice of the same source and pitch, or else
   * steals the oldest of 16 sounding voices. Calls need not be in chronological order.
   */
  noteOn(request: NoteRequest): NoteId;
  /** Starts the release at `endTime` (default: now), or moves a release that has not started. */
  noteOff(noteId: NoteId, endTime?: number): void;
  /** Drops a note that has not started; fades a sounding note or its release tail in 5 ms. */
  cancelNote(noteId: NoteId): void;
  /**
   * Drops every click, and every note requested with a `startTime`, that starts at or after
   * `fromTime`. The voices that they would have stolen or replaced keep sounding.
   */
  cancelScheduledNotes(fromTime: number): void;
  scheduleClick(time: number, isAccented: boolean): void;
  /** Fades every voice in 5 ms and drops all scheduled notes and clicks. */
  stopAll(): void;

  /** Applies to sounding, scheduled and future voices. Safe to call at any rate. */
  setPatch(patch: PatchParameters): void;
  /** Scales the length of the metronome click to the beat. */
  setTempo(tempoBpm: number): void;
  /** `gain` is linear, and 1 is the level of a live note. Safe to call at any rate. */
  setTrackGain(trackIndex: TrackIndex, gain: number): void;

  /** Reports a call, another app taking the output, or unplugged headphones. Returns unsubscribe. */
  addInterruptionListener(listener: () => void): () => void;
}
