import { expect } from 'vitest';

import { type EngineHarness, SINE_AMPLITUDE } from './EngineHarness';
import type { Signal } from './Signal';

/** The envelope level at `time` of a `SINE_PATCH` voice at pitch 93. */
export function getLevel(signal: Signal, time: number) {
  return signal.sliceAround(time, 0.002).getAmplitude(93) / SINE_AMPLITUDE;
}

/** The members of `pitches` that sound at more than half of `SINE_AMPLITUDE`. */
export function findSoundingPitches(signal: Signal, pitches: number[]) {
  return pitches.filter((midi) => signal.getAmplitude(midi) > SINE_AMPLITUDE / 2);
}

/** For `SINE_PATCH` below about 500 Hz: fails on a jump of 5% of one voice. */
export function expectNoClick(signal: Signal) {
  expect(signal.getPeak()).toBeGreaterThan(SINE_AMPLITUDE / 4);
  expect(signal.getMaxDiscontinuity()).toBeLessThan(0.05 * SINE_AMPLITUDE);
}

export function expectSilence(signal: Signal) {
  expect(signal.getPeak()).toBeLessThan(1e-6);
}

export function expectWithinNativeLimits(harness: EngineHarness) {
  expect(harness.context.maxPendingEventCount).toBeLessThanOrEqual(64);
  expect(harness.getMaxCommandsPerCallback()).toBeLessThan(1024);
}
