import { clampValue } from '@/src/music/math';
import type { NoteId, NoteRequest } from '@/src/sequencer/AudioEngine';
import type { PatchParameters } from '@/src/session/model';
import { FILTER_ENV_OCTAVES, PATCH_RANGES } from '@/src/session/ranges';

import {
  type Curve,
  fadeOutCurve,
  getCurveValue,
  SMOOTHING_SECONDS,
  trimCurveStart,
} from './curves';
import { type AllocatedVoice, FADE_SECONDS, getFadeTime, NO_SLOT } from './voiceAllocator';

/** A note is held at least this long, so that the shortest tap is audible. */
const MIN_HOLD_SECONDS = 0.03;

/** Cutoffs are in cents above this frequency, which makes a linear ramp an exponential sweep. */
export const CUTOFF_REFERENCE_HZ = PATCH_RANGES.cutoffHz.min;

const CENTS_PER_OCTAVE = 1200;
const FILTER_ENV_CENTS = FILTER_ENV_OCTAVES * CENTS_PER_OCTAVE;
const MAX_CUTOFF_CENTS = getCutoffCents(PATCH_RANGES.cutoffHz.max);

interface EnvelopeState {
  time: number;
  amplitude: number;
  filterEnv: number;
}

export interface Voice extends AllocatedVoice {
  readonly id: NoteId;
  readonly velocity: number;
  /** Requested with a `startTime`. */
  readonly isScheduled: boolean;
  /** Start of the release. */
  endTime: number;
  patch: PatchParameters;
  /** The state at the last patch change, from which the envelopes continue at their new rates. */
  checkpoint: (EnvelopeState & { cutoffCents: number }) | undefined;
}

function getCutoffCents(cutoffHz: number): number {
  return CENTS_PER_OCTAVE * Math.log2(cutoffHz / CUTOFF_REFERENCE_HZ);
}

function getInitialState(voice: Voice): EnvelopeState {
  return voice.checkpoint ?? { time: voice.onsetTime, amplitude: 0, filterEnv: 1 };
}

export function createVoice(
  id: NoteId,
  request: NoteRequest,
  patch: PatchParameters,
  earliestTime: number,
): Voice {
  const startTime = Math.max(request.startTime ?? earliestTime, earliestTime);
  const voice: Voice = {
    id,
    source: request.source,
    midi: request.midi,
    velocity: request.velocity,
    isScheduled: request.startTime !== undefined,
    startTime,
    onsetTime: startTime,
    endTime: Infinity,
    releaseEndTime: Infinity,
    cancelTime: Infinity,
    stealTime: Infinity,
    slotIndex: NO_SLOT,
    patch,
    checkpoint: undefined,
  };
  setEndTime(voice, request.endTime ?? Infinity);
  return voice;
}

export function setEndTime(voice: Voice, endTime: number): void {
  voice.endTime = Math.max(endTime, voice.startTime + MIN_HOLD_SECONDS);
  voice.releaseEndTime = voice.endTime + voice.patch.releaseMs / 1000;
}

/** Switches `voice` to `patch` at `time` with no discontinuity in either envelope. */
export function setVoicePatch(voice: Voice, patch: PatchParameters, time: number): void {
  if (getFadeTime(voice) < time) return;
  if (voice.onsetTime < time) {
    const initial = getInitialState(voice);
    const decayProgress = ((time - initial.time) * 1000) / voice.patch.filterEnvDecayMs;
    voice.checkpoint = {
      time,
      amplitude: getCurveValue(getAmplitudeCurve(voice), time),
      filterEnv: Math.max(0, initial.filterEnv - decayProgress),
      cutoffCents: getCurveValue(getCutoffCurve(voice), time),
    };
  }
  const releaseRatio = patch.releaseMs / voice.patch.releaseMs;
  voice.patch = patch;
  if (voice.endTime >= time) setEndTime(voice, voice.endTime);
  else voice.releaseEndTime = time + (voice.releaseEndTime - time) * releaseRatio;
}

/** Attack, sustain and release, in [0, 1]. */
export function getAmplitudeCurve(voice: Voice): Curve {
  const { time, amplitude } = getInitialState(voice);
  const curve = [{ time, value: amplitude }];
  if (amplitude < 1) {
    const attackSeconds = ((1 - amplitude) * voice.patch.attackMs) / 1000;
    const minSeconds = voice.checkpoint ? FADE_SECONDS : 0;
    curve.push({ time: time + Math.max(attackSeconds, minSeconds), value: 1 });
  }
  return fadeOutCurve(curve, voice.endTime, voice.releaseEndTime);
}

/** The cutoff with the filter envelope applied, in cents above `CUTOFF_REFERENCE_HZ`. */
export function getCutoffCurve(voice: Voice): Curve {
  const { patch, checkpoint } = voice;
  const { time, filterEnv } = getInitialState(voice);
  const endCents = getCutoffCents(patch.cutoffHz);
  const depthCents = patch.filterEnvAmount * FILTER_ENV_CENTS * filterEnv;
  const startCents = clampValue(endCents + depthCents, 0, MAX_CUTOFF_CENTS);
  const curve = [{ time, value: startCents }];
  if (startCents !== endCents) {
    const decaySeconds = (filterEnv * patch.filterEnvDecayMs) / 1000;
    const clampedSeconds = (decaySeconds * (endCents + depthCents - startCents)) / depthCents;
    if (clampedSeconds > 0) curve.push({ time: time + clampedSeconds, value: startCents });
    curve.push({ time: time + decaySeconds, value: endCents });
  }
  if (!checkpoint) return curve;
  return [
    { time, value: checkpoint.cutoffCents },
    ...trimCurveStart(curve, time + SMOOTHING_SECONDS, false),
  ];
}
