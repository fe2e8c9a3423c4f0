// Metro does not tree-shake, and the `zod` and `zod/mini` entry points are seven times as large.
import { z } from 'zod/v3';

import { MODES } from '@/src/music/modes';
import { LAYOUTS } from '@/src/music/pitchLayouts';

import { getLoopSteps } from './loopSteps';
import {
  ARP_DIRECTIONS,
  ARP_OCTAVES,
  ARP_RATES,
  LOOP_BARS,
  type NoteEvent,
  type Session,
  TRACK_INDICES,
  WAVEFORMS,
} from './model';
import { NUMERIC_PATCH_FIELDS, type NumericPatchField, type NumericRange, RANGES } from './ranges';
import { MAX_SESSION_NAME_LENGTH, validateSessionName } from './sessionNames';

function createRangeSchema({ min, max, isInteger }: NumericRange): z.ZodNumber {
  const schema = z.number().min(min).max(max);
  return isInteger ? schema.int() : schema;
}

function createNumericEnumSchema<Value extends number>(values: readonly Value[]): z.ZodType<Value> {
  return z.custom<Value>((value) => values.includes(value), `Expected one of ${values.join(', ')}`);
}

// The format of `Date.toISOString`, whose lexicographic order is chronological. `.datetime()` would
// rebuild the same pattern for every value.
const timestampSchema = z.string().regex(z.datetimeRegex({ precision: 3 }), 'Expected an ISO date');

const patchSchema = z.object({
  sessionId: z.string(),
  waveform: z.enum(WAVEFORMS),
  ...(Object.fromEntries(
    NUMERIC_PATCH_FIELDS.map((field) => [field, createRangeSchema(RANGES[field])]),
  ) as Record<NumericPatchField, z.ZodNumber>),
});

const arpSchema = z.object({
  sessionId: z.string(),
  enabled: z.boolean(),
  rate: z.enum(ARP_RATES),
  octaves: createNumericEnumSchema(ARP_OCTAVES),
  direction: z.enum(ARP_DIRECTIONS),
  latch: z.boolean(),
});

const layerSchema = z.object({
  id: z.string(),
  trackId: z.string(),
  order: z.number().int().nonnegative(),
  createdAt: timestampSchema,
  // `hasValidNotes` checks the elements.
  notes: z.custom<NoteEvent[]>(Array.isArray, 'Expected an array'),
});

const trackSchema = z.object({
  id: z.string(),
  sessionId: z.string(),
  index: createNumericEnumSchema(TRACK_INDICES),
  muted: z.boolean(),
  volume: createRangeSchema(RANGES.trackVolume),
  layers: z.array(layerSchema),
});

function isInRange(value: unknown, { min, max, isInteger }: NumericRange): boolean {
  return (
    typeof value === 'number' && value >= min && value <= max && (!isInteger || value % 1 === 0)
  );
}

/**
 * The step ranges depend on `loopBars`. A zod object per note event would also block the JS thread
 * for much of the scheduling lookahead in a session of 1,000 layers.
 */
function hasValidNotes({ loopBars, tracks }: Session): boolean {
  const loopSteps = getLoopSteps(loopBars);
  const startRange = { min: 0, max: loopSteps - 1, isInteger: true };
  const lengthRange = { min: 1, max: loopSteps, isInteger: true };
  const isValidNote = (note: Partial<NoteEvent> | null): boolean =>
    typeof note?.id === 'string' &&
    typeof note.layerId === 'string' &&
    isInRange(note.startStep, startRange) &&
    isInRange(note.lengthSteps, lengthRange) &&
    isInRange(note.midi, RANGES.midi) &&
    isInRange(note.velocity, RANGES.velocity);
  return tracks.every(({ layers }) => layers.every(({ notes }) => notes.every(isValidNote)));
}

export const summarySchema = z.object({
  id: z.string().min(1),
  name: z
    .string()
    .refine(
      (name) => validateSessionName(name).isValid,
      `Expected 1 to ${MAX_SESSION_NAME_LENGTH} code points`,
    ),
  updatedAt: timestampSchema,
});

export const sessionSchema: z.ZodType<Session> = summarySchema
  .extend({
    createdAt: timestampSchema,
    tonic: createRangeSchema(RANGES.tonic),
    mode: z.enum(MODES),
    layout: z.enum(LAYOUTS),
    tempoBpm: createRangeSchema(RANGES.tempoBpm),
    loopBars: createNumericEnumSchema(LOOP_BARS),
    countIn: z.boolean(),
    metronome: z.boolean(),
    gridOffsetQ: z.number().int().safe(),
    gridOffsetR: z.number().int().safe(),
    hexSizePt: createRangeSchema(RANGES.hexSizePt),
    patch: patchSchema,
    arp: arpSchema,
    tracks: z
      .array(trackSchema)
      .length(TRACK_INDICES.length)
      .refine(
        (tracks) => tracks.every((track, index) => track.index === index),
        'Expected tracks in ascending order of index',
      ),
  })
  .refine(hasValidNotes, 'A note event has a missing or out-of-range field');
