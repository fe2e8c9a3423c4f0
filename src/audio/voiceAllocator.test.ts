import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  type AllocatedVoice,
  allocateVoices,
  FADE_SECONDS,
  getFadeTime,
  getStopTime,
  isAudible,
  NO_SLOT,
} from './voiceAllocator';

function createVoices(
  count: number,
  startTime: number,
  lowestMidi: number,
  releaseEndTime = Infinity,
): AllocatedVoice[] {
  return Array.from({ length: count }, (_, index) => ({
    source: 'touch',
    midi: lowestMidi + index,
    startTime,
    releaseEndTime,
    cancelTime: Infinity,
    stealTime: Infinity,
    slotIndex: NO_SLOT,
    onsetTime: startTime,
  }));
}

test('of 20 simultaneous voices the last 16 are audible, on time', () => {
  const voices = [...createVoices(16, 0, 0), ...createVoices(20, 1, 20)];
  allocateVoices(voices, 0);
  const audibleVoices = voices.slice(16).filter(isAudible);
  expect(audibleVoices).toEqual(voices.slice(20));
  expect(audibleVoices.map((voice) => voice.onsetTime)).toEqual(Array(16).fill(1));
});

test('a voice waits for a fade to end when all slots are occupied', () => {
  const voices = [
    ...createVoices(16, 0, 0),
    ...createVoices(16, 1, 20),
    ...createVoices(1, 1.002, 40),
  ];
  allocateVoices(voices, 0);
  expect(voices[32].onsetTime).toBe(1.005);
});

test('inserting a voice before scheduled ones changes only its own slot', () => {
  const scheduledVoices = createVoices(8, 1, 0);
  allocateVoices(scheduledVoices, 0);
  const [liveVoice] = createVoices(1, 0.5, 60);
  const changedSlots = allocateVoices([liveVoice, ...scheduledVoices], 0.5);
  expect([...changedSlots]).toEqual([liveVoice.slotIndex]);
});

test('in any insertion order, at most 16 voices sound and no two overlap in a slot', () => {
  const chord = fc.tuple(
    fc.integer({ min: 1, max: 18 }),
    fc.nat(60),
    fc.nat(60),
    fc.integer({ min: 40, max: 200 }),
  );
  fc.assert(
    fc.property(fc.array(chord, { minLength: 1, maxLength: 8 }), (chords) => {
      const voices: AllocatedVoice[] = [];
      for (const [count, startMs, lowestMidi, durationMs] of chords) {
        voices.push(
          ...createVoices(count, startMs / 1000, lowestMidi, (startMs + durationMs) / 1000),
        );
        voices.sort((first, second) => first.startTime - second.startTime);
        allocateVoices(voices, startMs / 1000);
      }
      const audibleVoices = voices.filter(isAudible);
      for (const { startTime, onsetTime, slotIndex } of audibleVoices) {
        const started = audibleVoices.filter((voice) => voice.onsetTime <= onsetTime);
        expect(
          started.filter((voice) => getFadeTime(voice) > onsetTime).length,
        ).toBeLessThanOrEqual(16);
        expect(
          started.filter(
            (voice) => voice.slotIndex === slotIndex && getStopTime(voice) > onsetTime,
          ),
        ).toHaveLength(1);
        expect(onsetTime).toBeLessThanOrEqual(startTime + FADE_SECONDS);
      }
    }),
  );
});
