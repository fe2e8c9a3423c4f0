import type { AudioEngine, NoteRequest, NoteSource } from '@/src/sequencer/AudioEngine';
import type { Clock } from '@/src/time/Clock';

export interface FakeNote {
  source: NoteSource;
  midi: number;
  velocity: number;
  startTime: number;
  /** Infinity until the note is released. */
  endTime: number;
  /** The `startTime` of the request. It is less than `startTime` for a late note. */
  requestedTime?: number;
  /** The note or its release tail was faded out. */
  isFaded: boolean;
}

/** Records every call, and keeps the notes and clicks that a real engine would render. */
export class FakeAudioEngine implements AudioEngine {
  calls: { method: keyof AudioEngine; args: unknown[] }[] = [];
  clicks: { time: number; isAccented: boolean }[] = [];
  bufferSeconds = 0;
  outputLatency = 0;
  /** The audio clock advances in multiples of this duration. */
  clockResolutionMs = 1;
  /** While false, `start` leaves the engine suspended. */
  canStart = true;
  private noteById = new Map<number, FakeNote>();
  private nextNoteId = 1;
  private listeners = new Set<() => void>();
  private elapsedMs = 0;
  private resumedAtMs: number | null = null;

  constructor(private clock: Clock) {}

  /** The notes that were not dropped, in onset order. */
  get notes() {
    return [...this.noteById.values()].sort((first, second) => first.startTime - second.startTime);
  }

  getCallArguments(method: keyof AudioEngine) {
    return this.calls.filter((call) => call.method === method).map(({ args }) => args);
  }

  /** Freezes the audio clock without notifying the listeners. */
  freezeClock() {
    this.elapsedMs = this.getElapsedMs();
    this.resumedAtMs = null;
  }

  emitInterruption() {
    this.freezeClock();
    for (const listener of this.listeners) listener();
  }

  start() {
    this.recordCall('start');
    if (this.canStart) this.resumedAtMs ??= this.clock.getTimeMs();
  }

  suspend() {
    this.recordCall('suspend');
    this.silenceOutput();
    this.freezeClock();
  }

  isRunning() {
    return this.resumedAtMs !== null;
  }

  getCurrentTime() {
    const elapsedMs = this.getElapsedMs();
    return (elapsedMs - (elapsedMs % this.clockResolutionMs)) / 1000;
  }

  getEarliestTime() {
    return this.getCurrentTime() + this.bufferSeconds;
  }

  getOutputLatency() {
    return this.outputLatency;
  }

  noteOn(request: NoteRequest) {
    this.recordCall('noteOn', request);
    const { startTime: requestedTime, endTime = Infinity } = request;
    const noteId = this.nextNoteId++;
    if (this.isRunning() || requestedTime === undefined) {
      const startTime = this.clampTime(requestedTime);
      this.noteById.set(noteId, { ...request, startTime, endTime, requestedTime, isFaded: false });
    }
    return noteId;
  }

  noteOff(noteId: number, endTime?: number) {
    this.recordCall('noteOff', noteId, endTime);
    const note = this.noteById.get(noteId);
    if (note && note.endTime > this.getEarliestTime()) note.endTime = this.clampTime(endTime);
  }

  cancelNote(noteId: number) {
    this.recordCall('cancelNote', noteId);
    this.fadeNote(noteId);
  }

  cancelScheduledNotes(fromTime: number) {
    this.recordCall('cancelScheduledNotes', fromTime);
    for (const [noteId, { requestedTime, startTime }] of this.noteById) {
      if (requestedTime !== undefined && startTime >= fromTime) this.noteById.delete(noteId);
    }
    this.clicks = this.clicks.filter(({ time }) => time < fromTime);
  }

  scheduleClick(time: number, isAccented: boolean) {
    this.recordCall('scheduleClick', time, isAccented);
    if (this.isRunning()) this.clicks.push({ time: this.clampTime(time), isAccented });
  }

  stopAll() {
    this.recordCall('stopAll');
    this.silenceOutput();
  }

  setPatch(patch) {
    this.recordCall('setPatch', patch);
  }

  setTempo(tempoBpm) {
    this.recordCall('setTempo', tempoBpm);
  }

  setTrackGain(trackIndex, gain) {
    this.recordCall('setTrackGain', trackIndex, gain);
  }

  addInterruptionListener(listener: () => void) {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  private recordCall(method: keyof AudioEngine, ...args: unknown[]) {
    this.calls.push({ method, args });
  }

  private getElapsedMs() {
    const nowMs = this.clock.getTimeMs();
    return this.elapsedMs + nowMs - (this.resumedAtMs ?? nowMs);
  }

  private clampTime(time = 0) {
    return Math.max(time, this.getEarliestTime());
  }

  private fadeNote(noteId: number) {
    const note = this.noteById.get(noteId);
    if (!note) return;
    if (note.startTime >= this.getEarliestTime()) this.noteById.delete(noteId);
    note.endTime = Math.min(note.endTime, this.getEarliestTime());
    note.isFaded = true;
  }

  private silenceOutput() {
    for (const noteId of this.noteById.keys()) this.fadeNote(noteId);
    this.clicks = this.clicks.filter(({ time }) => time < this.getEarliestTime());
  }
}
