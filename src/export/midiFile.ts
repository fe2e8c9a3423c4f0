import { type MidiEvent, writeMidi } from 'midi-file';

import { getKeySignature } from '@/src/music/noteNames';
import { getLoopSteps } from '@/src/session/loopSteps';
import { type Session, STEPS_PER_BEAT, type Track } from '@/src/session/model';

import { flattenTrackNotes } from './midiNotes';

export const MIDI_MIME_TYPE = 'audio/midi';

const TICKS_PER_BEAT = 480;
const TICKS_PER_STEP = TICKS_PER_BEAT / STEPS_PER_BEAT;
const MICROSECONDS_PER_MINUTE = 60_000_000;
const MAX_VELOCITY = 127;

interface NoteMessage {
  type: 'noteOn' | 'noteOff';
  step: number;
  noteNumber: number;
  velocity: number;
}

function createNameEvent(name: string): MidiEvent {
  // midi-file writes the low byte of each character, so it gets one character per UTF-8 byte.
  const text = String.fromCharCode(...new TextEncoder().encode(name));
  return { type: 'trackName', deltaTime: 0, text };
}

function createConductorTrack(session: Session, loopSteps: number): MidiEvent[] {
  const microsecondsPerBeat = Math.round(MICROSECONDS_PER_MINUTE / session.tempoBpm);
  const scale = session.mode === 'aeolian' ? 1 : 0;
  return [
    createNameEvent(session.name),
    { type: 'setTempo', deltaTime: 0, microsecondsPerBeat },
    {
      type: 'timeSignature',
      deltaTime: 0,
      numerator: 4,
      denominator: 4,
      metronome: 24,
      thirtyseconds: 8,
    },
    { type: 'keySignature', deltaTime: 0, key: getKeySignature(session), scale },
    { type: 'endOfTrack', deltaTime: loopSteps * TICKS_PER_STEP },
  ];
}

function createNoteMessages(track: Track, loopSteps: number): NoteMessage[] {
  const messages = flattenTrackNotes(track, loopSteps).flatMap((note): NoteMessage[] => {
    const { startStep, lengthSteps, midi: noteNumber } = note;
    // A note-on with velocity 0 is a note-off.
    const velocity = Math.max(1, Math.round(note.velocity * MAX_VELOCITY));
    return [
      { type: 'noteOn', step: startStep, noteNumber, velocity },
      { type: 'noteOff', step: startStep + lengthSteps, noteNumber, velocity: 0 },
    ];
  });
  // Within a step, note-offs come first, or they would end a repeated note at its onset.
  return messages.sort(
    (first, second) =>
      first.step - second.step ||
      Number(first.type === 'noteOn') - Number(second.type === 'noteOn') ||
      first.noteNumber - second.noteNumber,
  );
}

function createNoteTrack(track: Track, loopSteps: number): MidiEvent[] {
  const events = [createNameEvent(`Track ${track.index + 1}`)];
  let previousStep = 0;
  for (const { step, ...message } of createNoteMessages(track, loopSteps)) {
    const deltaTime = (step - previousStep) * TICKS_PER_STEP;
    events.push({ ...message, channel: track.index, deltaTime });
    previousStep = step;
  }
  events.push({ type: 'endOfTrack', deltaTime: (loopSteps - previousStep) * TICKS_PER_STEP });
  return events;
}

/** A type 1 Standard MIDI File, exactly one loop long. */
export function encodeMidiFile(session: Session): Uint8Array<ArrayBuffer> {
  const loopSteps = getLoopSteps(session.loopBars);
  const tracks = [
    createConductorTrack(session, loopSteps),
    ...session.tracks
      .filter(({ layers }) => layers.length > 0)
      .map((track) => createNoteTrack(track, loopSteps)),
  ];
  const header = { format: 1, numTracks: tracks.length, ticksPerBeat: TICKS_PER_BEAT } as const;
  return Uint8Array.from(writeMidi({ header, tracks }));
}
