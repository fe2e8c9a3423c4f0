import type { TouchChange } from '@/src/grid/touchEvents';
import type { TrackIndex } from '@/src/session/model';

/** The time-critical commands of the UI. Timestamps are in the time base of `Clock.getTimeMs`. */
export interface Instrument {
  /** Starts the sound for all `changes`, and only then updates the store. */
  applyTouchChanges(changes: TouchChange[], timestampMs: number): void;
  /** Plays when stopped; otherwise acts as `stopTransport`. */
  togglePlayback(): void;
  /** Commits the unfinished pass, clears the latched notes, stops and rewinds. */
  stopTransport(): void;
  /** Touch-down on Record. */
  pressRecord(timestampMs: number): void;
  /** Record was held for 500 ms: a count-in or pass that this press started becomes continuous. */
  holdRecord(): void;
  /** Removes the newest recording of the track: the notes of a running pass, or else a layer. */
  undoRecording(trackIndex: TrackIndex): void;
  /** Discards the unfinished pass, stops and empties all tracks. */
  clearAllTracks(): void;
  /** Discards the unfinished pass, stops, releases all voices and suspends the engine. */
  suspendAudio(): void;
}
