import type { NoteRequest } from '@/src/sequencer/AudioEngine';
import type { PatchParameters } from '@/src/session/model';
import { constrainField, NUMERIC_PATCH_FIELDS } from '@/src/session/ranges';

// The native nodes accept NaN, and a single NaN sample silences a filter permanently.

export function assertFinite(name: string, value: number | undefined): void {
  if (value !== undefined && !Number.isFinite(value)) {
    throw new RangeError(`${name} must be a finite number, received ${value}`);
  }
}

export function constrainPatch(patch: PatchParameters): PatchParameters {
  const constrained = { ...patch };
  for (const field of NUMERIC_PATCH_FIELDS)
    constrained[field] = constrainField(field, patch[field]);
  return constrained;
}

export function constrainNoteRequest(request: NoteRequest): NoteRequest {
  const { source, midi, velocity, startTime, endTime } = request;
  assertFinite('startTime', startTime);
  assertFinite('endTime', endTime);
  return {
    source,
    midi: constrainField('midi', midi),
    velocity: constrainField('velocity', velocity),
    startTime,
    endTime,
  };
}
