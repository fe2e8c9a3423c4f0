import type { TouchChange } from '@/src/grid/touchEvents';
import { createInstrument } from '@/src/runtime/createInstrument';
import type { Instrument } from '@/src/runtime/Instrument';
import type { NoteSource } from '@/src/sequencer/AudioEngine';
import { NOTE_VELOCITY } from '@/src/session/defaults';
import type { ArpParameters, QuantizedNote, Session } from '@/src/session/model';
import { sessionActions } from '@/src/state/sessionSlice';
import { createAppStore } from '@/src/state/store';

import { FakeAudioEngine } from './FakeAudioEngine';
import { FakeClock } from './FakeClock';
import { appendLayer, createNumberedSession } from './sessionBuilders';

export type NoteTuple = [startStep: number, lengthSteps: number, midi: number];

export interface HarnessOptions extends Partial<Omit<Session, 'arp' | 'tracks'>> {
  arp?: Partial<ArpParameters>;
  /** The notes of each layer of each track. */
  tracks?: NoteTuple[][][];
  outputLatency?: number;
  bufferSeconds?: number;
  /** The initial value of `time`. */
  initialTime?: number;
}

export function createNotes(tuples: NoteTuple[]): QuantizedNote[] {
  return tuples.map(([startStep, lengthSteps, midi]) => {
    return { startStep, lengthSteps, midi, velocity: NOTE_VELOCITY };
  });
}

export function convertToTuples(notes: QuantizedNote[]): NoteTuple[] {
  return notes.map(({ startStep, lengthSteps, midi }) => [startStep, lengthSteps, midi]);
}

/** 120 BPM and 2 bars unless overridden: a step lasts 125 ms and a cycle 4 s. */
export function createHarnessSession({
  arp,
  tracks = [],
  ...fields
}: HarnessOptions = {}): Session {
  const session = createNumberedSession(1);
  tracks.forEach((layers, trackIndex) => {
    for (const notes of layers) appendLayer(session, trackIndex, notes);
  });
  return { ...session, tempoBpm: 120, ...fields, arp: { ...session.arp, ...arp } };
}

/**
 * The real store, sequencer and runtime on a fake clock and engine. A method that takes a `time`,
 * in seconds, first advances the clock to it. A touch's id defaults to its pitch.
 */
export class InstrumentHarness {
  clock = new FakeClock();
  engine = new FakeAudioEngine(this.clock);
  store = createAppStore();
  instrument: Instrument;
  private initialTime: number;
  private initialTimestampMs = this.clock.getTimeMs();

  constructor(options: HarnessOptions = {}) {
    const { outputLatency = 0, bufferSeconds = 0, initialTime = 0, ...sessionOptions } = options;
    const { clock, engine: audioEngine, store } = this;
    this.initialTime = initialTime;
    Object.assign(audioEngine, { outputLatency, bufferSeconds });
    audioEngine.start();
    store.dispatch(sessionActions.openSession(createHarnessSession(sessionOptions)));
    this.instrument = createInstrument({ store, audioEngine, clock });
  }

  get time() {
    return this.initialTime + (this.clock.getTimeMs() - this.initialTimestampMs) / 1000;
  }

  get state() {
    return this.store.getState();
  }

  get session() {
    return this.state.session.current;
  }

  get status() {
    return this.state.transport.status;
  }

  getTimestampMs(time: number) {
    return this.initialTimestampMs + Math.round((time - this.initialTime) * 1000);
  }

  /** Does nothing for a past `time`, so an event with that time is delivered late. */
  advanceTo(time: number) {
    const durationMs = this.getTimestampMs(time) - this.clock.getTimeMs();
    if (durationMs >= 0) this.clock.advanceTime(durationMs);
    return this;
  }

  stallThread(time: number, endTime: number) {
    this.advanceTo(time).clock.stallThread(this.getTimestampMs(endTime) - this.clock.getTimeMs());
    return this;
  }

  dispatchAction(time: number, action) {
    this.advanceTo(time).store.dispatch(action);
    return this;
  }

  togglePlayback(time: number) {
    this.advanceTo(time).instrument.togglePlayback();
    return this;
  }

  pressRecord(time: number) {
    this.advanceTo(time).instrument.pressRecord(this.getTimestampMs(time));
    return this;
  }

  holdRecord(time: number) {
    this.advanceTo(time).instrument.holdRecord();
    return this;
  }

  applyTouchChanges(time: number, changes: TouchChange[]) {
    this.advanceTo(time).instrument.applyTouchChanges(changes, this.getTimestampMs(time));
    return this;
  }

  /** Starts or slides a touch. A `midi` of null is a silent hex. */
  moveTouch(time: number, touchId: number, midi: number | null) {
    return this.applyTouchChanges(time, [
      midi === null ? { touchId, midi, isLifted: false } : { touchId, midi, hexQ: 0, hexR: 0 },
    ]);
  }

  pressNotes(time: number, ...pitches: number[]) {
    const changes = pitches.map((midi) => ({ touchId: midi, midi, hexQ: 0, hexR: 0 }));
    return this.applyTouchChanges(time, changes);
  }

  liftTouches(time: number, ...touchIds: number[]) {
    const changes = touchIds.map((touchId) => ({ touchId, midi: null, isLifted: true }));
    return this.applyTouchChanges(time, changes);
  }

  playNotes(time: number, endTime: number, ...pitches: number[]) {
    return this.pressNotes(time, ...pitches).liftTouches(endTime, ...pitches);
  }

  getLayers(trackIndex = 0) {
    return this.session.tracks[trackIndex].layers.map(({ notes }) => convertToTuples(notes));
  }

  /** The notes of `source` that have started, as [start time, end time, midi]. */
  getPlayedNotes(source: NoteSource) {
    return this.engine.notes
      .filter((note) => note.source === source && this.hasStarted(note.startTime))
      .map((note) => [this.convertTime(note.startTime), this.convertTime(note.endTime), note.midi]);
  }

  getOnsetTimes(source: NoteSource) {
    return this.getPlayedNotes(source).map(([startTime]) => startTime);
  }

  getPlayedPitches(source: NoteSource) {
    return this.getPlayedNotes(source).map(([, , midi]) => midi);
  }

  getClickTimes() {
    const clicks = this.engine.clicks.filter(({ time }) => this.hasStarted(time));
    return clicks.map(({ time }) => this.convertTime(time));
  }

  private hasStarted(audioTime: number) {
    return this.convertTime(audioTime) <= this.convertTime(this.engine.getCurrentTime());
  }

  /** Audio time to harness time, rounded to 1 µs. Adding 0 normalizes −0. */
  private convertTime(audioTime: number) {
    return Math.round((audioTime + this.initialTime) * 1e6) / 1e6 + 0;
  }
}

/** Presses Record at −2 s, so that the count-in ends and the pass starts at time 0. */
export function startRecording(options: HarnessOptions = {}) {
  return new InstrumentHarness({ initialTime: -2, ...options }).pressRecord(-2);
}

export function startPlayback(options: HarnessOptions = {}) {
  return new InstrumentHarness(options).togglePlayback(0);
}
