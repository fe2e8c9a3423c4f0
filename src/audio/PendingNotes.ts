import type { NoteId, NoteRequest } from '@/src/sequencer/AudioEngine';
import type { Clock } from '@/src/time/Clock';

import { MAX_VOICES } from './voiceAllocator';

/** A tap that ended longer ago than this is no longer heard as a response to the touch. */
const MAX_TAP_AGE_MS = 300;

interface PendingNote {
  id: NoteId;
  request: NoteRequest;
  releaseTimeMs: number;
}

/** The live notes requested while the context is not running yet. */
export class PendingNotes {
  private notes: PendingNote[] = [];

  constructor(private readonly clock: Clock) {}

  addNote(id: NoteId, request: NoteRequest): void {
    this.notes = [...this.notes, { id, request, releaseTimeMs: Infinity }].slice(-MAX_VOICES);
    if (request.endTime !== undefined) this.releaseNote(id, request.endTime);
  }

  releaseNote(id: NoteId, endTime: number): void {
    const note = this.notes.find((candidate) => candidate.id === id);
    if (!note) return;
    note.request = { ...note.request, endTime };
    note.releaseTimeMs = Math.min(note.releaseTimeMs, this.clock.getTimeMs());
  }

  removeNote(id: NoteId): void {
    this.notes = this.notes.filter((note) => note.id !== id);
  }

  removeAllNotes(): void {
    this.notes = [];
  }

  /** Empties the queue, and returns the held notes and the recent taps. */
  takeNotes(): PendingNote[] {
    if (this.notes.length === 0) return [];
    const minReleaseTimeMs = this.clock.getTimeMs() - MAX_TAP_AGE_MS;
    return this.notes.splice(0).filter((note) => note.releaseTimeMs >= minReleaseTimeMs);
  }
}
