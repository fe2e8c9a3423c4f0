import { getModeIntervals, type Mode, type MusicalKey } from '@/src/music/modes';
import { createSession, NOTE_VELOCITY } from '@/src/session/defaults';
import {
  type Layer,
  type LoopBars,
  type Session,
  STEPS_PER_BAR,
  type Track,
  WAVEFORMS,
} from '@/src/session/model';
import type { SessionSummary } from '@/src/session/sessionSummaries';

/** `degree` counts scale degrees above the chord root. */
type PatternNote = [startStep: number, lengthSteps: number, degree: number];

interface Part {
  /** The tonic's pitch in the key of C. */
  baseMidi: number;
  /** One bar each. */
  patterns: PatternNote[][];
}

const NEWEST_TIME_MS = Date.UTC(2027, 0, 6, 19, 42);
const SESSION_INTERVAL_MS = 437 * 60_000;

// Both lengths are prime, so the first 323 names are distinct pairs.
const NAME_PREFIXES =
  'Midnight Glass Sunday Neon Velvet Paper Café Winter Amber Slow Harbor Electric Rainy Copper Desert Lunar Hollow'.split(
    ' ',
  );
const NAME_SUFFIXES =
  'Drive Garden Sketch Pulse Groove Lanterns Theme Chorus Tide Orbit Lights Bloom Intro Echo Steps Bridge Riff Signal Lullaby'.split(
    ' ',
  );

const SAMPLE_MODES: Mode[] = [
  'ionian',
  'dorian',
  'aeolian',
  'mixolydian',
  'lydian',
  'aeolian',
  'phrygian',
];
const SAMPLE_LOOP_BARS: LoopBars[] = [2, 4, 2, 1, 4, 2, 8, 2, 4];
const SAMPLE_TRACK_COUNTS = [4, 3, 4, 2, 4, 3, 1, 4, 2, 3, 4];

/** Chord roots as zero-based scale degrees, one per bar. */
const PROGRESSIONS = [
  [0, 3, 5, 4],
  [0, 5, 3, 4],
  [0, 4, 5, 3],
  [0, 2, 3, 0],
  [0, 1, 3, 4],
];

function createChordPattern(startSteps: number[], lengthSteps: number): PatternNote[] {
  return startSteps.flatMap((startStep) =>
    [0, 2, 4].map((degree): PatternNote => [startStep, lengthSteps, degree]),
  );
}

/** Divides the bar evenly among `degrees`. Null extends the previous note. */
function createLinePattern(...degrees: (number | null)[]): PatternNote[] {
  const slotSteps = STEPS_PER_BAR / degrees.length;
  const notes: PatternNote[] = [];
  degrees.forEach((degree, index) => {
    if (degree === null) notes[notes.length - 1][1] += slotSteps;
    else notes.push([index * slotSteps, slotSteps, degree]);
  });
  return notes;
}

const BASS: Part = {
  baseMidi: 36,
  patterns: [
    createLinePattern(0, null, null, 0, 0, null, 4, null),
    createLinePattern(0, null, null, 0, 4, null, 2, 1),
    createLinePattern(0, 0, 4, 0),
  ],
};
const CHORDS: Part = {
  baseMidi: 48,
  patterns: [
    createChordPattern([0, 8], 7),
    createChordPattern([0], 14),
    createChordPattern([0, 6, 12], 3),
    createChordPattern([2, 10], 4),
  ],
};
const ARPEGGIO: Part = {
  baseMidi: 60,
  patterns: [createLinePattern(0, 2, 4, 7, 9, 7, 4, 2), createLinePattern(0, 2, 4, 7, 0, 2, 4, 7)],
};
const MELODY: Part = {
  baseMidi: 72,
  patterns: [
    createLinePattern(4, null, null, 2, 1, null, 2, null),
    createLinePattern(2, null, 1, 0, -1, null, null, null),
    createLinePattern(0, 1, 2, null, 4, null, null, 2),
    createLinePattern(4, 2, 0, null),
    createLinePattern(2, null, null, 4, 3, 2, 0, null),
  ],
};
const PARTS = [BASS, CHORDS, ARPEGGIO, MELODY];

function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  return items[index % items.length];
}

function getDegreePitch(baseMidi: number, degree: number, { tonic, mode }: MusicalKey): number {
  const intervals = getModeIntervals(mode);
  const octave = Math.floor(degree / intervals.length);
  return baseMidi + tonic + 12 * octave + intervals[degree - octave * intervals.length];
}

function createSampleLayer(session: Session, track: Track, sessionIndex: number): Layer {
  const { baseMidi, patterns } = PARTS[track.index];
  const progression = getCyclicItem(PROGRESSIONS, sessionIndex);
  const id = `layer-${track.index}`;
  const notes = Array.from({ length: session.loopBars }).flatMap((_, barIndex) =>
    getCyclicItem(patterns, sessionIndex + barIndex).map(([startStep, lengthSteps, degree]) => ({
      startStep: barIndex * STEPS_PER_BAR + startStep,
      lengthSteps,
      midi: getDegreePitch(baseMidi, getCyclicItem(progression, barIndex) + degree, session),
      velocity: NOTE_VELOCITY,
    })),
  );
  return {
    id,
    trackId: track.id,
    order: 0,
    createdAt: session.createdAt,
    notes: notes.map((note, index) => ({ id: `${id}.${index}`, layerId: id, ...note })),
  };
}

/** The summary of `createSampleSession(index)`, without generating its notes. */
export function createSampleSummary(index: number): SessionSummary {
  const name = `${getCyclicItem(NAME_PREFIXES, index)} ${getCyclicItem(NAME_SUFFIXES, index)}`;
  const repeatCount = Math.floor(index / (NAME_PREFIXES.length * NAME_SUFFIXES.length));
  return {
    id: `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`,
    name: repeatCount === 0 ? name : `${name} ${repeatCount + 1}`,
    updatedAt: new Date(NEWEST_TIME_MS - index * SESSION_INTERVAL_MS).toISOString(),
  };
}

/** Deterministic. Index 0 is the newest: two bars of bass, chords, arpeggio and melody in C. */
export function createSampleSession(index: number): Session {
  const { id, name, updatedAt } = createSampleSummary(index);
  const session: Session = {
    ...createSession({ id, name, createdAt: updatedAt }),
    tonic: (index * 7) % 12,
    mode: getCyclicItem(SAMPLE_MODES, index),
    tempoBpm: 72 + ((40 + index * 46) % 74),
    loopBars: getCyclicItem(SAMPLE_LOOP_BARS, index),
  };
  session.patch.waveform = getCyclicItem(WAVEFORMS, index + WAVEFORMS.indexOf('saw'));
  for (const track of session.tracks.slice(0, getCyclicItem(SAMPLE_TRACK_COUNTS, index))) {
    track.layers.push(createSampleLayer(session, track, index));
  }
  return session;
}
