import type { NoteSource } from '@/src/sequencer/AudioEngine';

export const MAX_VOICES = 16;

/** Enough for 16 voices to start while the 16 that they steal fade out. */
export const SLOT_COUNT = 2 * MAX_VOICES;

export const FADE_SECONDS = 0.005;

export const NO_SLOT = -1;

const INITIAL_FREE_TIMES: readonly number[] = Array.from({ length: SLOT_COUNT }, () => -Infinity);

/** Times are seconds on the context's clock, and Infinity for an event that is not planned. */
export interface AllocatedVoice {
  readonly source: NoteSource;
  readonly midi: number;
  readonly startTime: number;
  releaseEndTime: number;
  cancelTime: number;
  /** Output of `allocateVoices`: the start of the voice that steals or replaces this one. */
  stealTime: number;
  /** Output of `allocateVoices`. */
  slotIndex: number;
  /** Output of `allocateVoices`: `startTime`, or up to one fade later if no slot is free. */
  onsetTime: number;
}

/** The time at which `voice` stops counting towards the limit and starts its final fade. */
export function getFadeTime(voice: AllocatedVoice): number {
  return Math.min(voice.releaseEndTime, voice.cancelTime, voice.stealTime);
}

/** False for a voice that is stolen or cancelled before it makes a sound. */
export function isAudible(voice: AllocatedVoice): boolean {
  return getFadeTime(voice) > voice.onsetTime;
}

/** The time from which the slot of `voice` is free. */
export function getStopTime(voice: AllocatedVoice): number {
  return isAudible(voice) ? getFadeTime(voice) + FADE_SECONDS : voice.onsetTime;
}

function findStolenVoice(
  soundingVoices: AllocatedVoice[],
  { source, midi }: AllocatedVoice,
): AllocatedVoice | undefined {
  const retriggered = soundingVoices.find(
    (voice) => voice.midi === midi && voice.source === source,
  );
  return retriggered ?? (soundingVoices.length >= MAX_VOICES ? soundingVoices[0] : undefined);
}

/**
 * Prefers the current slot of `voice`, then a slot that no later voice has reserved, because a
 * moved voice has to be written again. Among equals, the slot that has been free longest wins.
 */
function selectSlot(
  voice: AllocatedVoice,
  freeTimes: number[],
  reservedSlots: Set<number>,
): number {
  const { slotIndex, startTime } = voice;
  if (slotIndex !== NO_SLOT && freeTimes[slotIndex] <= startTime) return slotIndex;
  let firstFree = 0;
  let firstUnreserved = NO_SLOT;
  for (let index = 0; index < SLOT_COUNT; index++) {
    const freeTime = freeTimes[index];
    if (freeTime < freeTimes[firstFree]) firstFree = index;
    if (firstUnreserved !== NO_SLOT && freeTime >= freeTimes[firstUnreserved]) continue;
    if (freeTime <= startTime && !reservedSlots.has(index)) firstUnreserved = index;
  }
  return firstUnreserved === NO_SLOT ? firstFree : firstUnreserved;
}

/**
 * Decides again, in start order, every steal and slot from `fromTime` onwards. `voices` is
 * ascending by `startTime` and is updated in place. Returns the slots whose voices changed.
 *
 * Example: 16 voices sound, and a loop note scheduled for t = 1.2 steals the oldest. A live note
 * at t = 1.1 then steals the oldest instead, and the loop note steals the second oldest.
 */
export function allocateVoices(voices: readonly AllocatedVoice[], fromTime: number): Set<number> {
  const changedSlots = new Set<number>();
  const previousStealTimes = voices.map((voice) => voice.stealTime);
  const freeTimes = INITIAL_FREE_TIMES.slice();
  const reservedSlots = new Set<number>();
  for (const voice of voices) {
    if (voice.stealTime >= fromTime) voice.stealTime = Infinity;
    if (voice.startTime >= fromTime) reservedSlots.add(voice.slotIndex);
  }

  let soundingVoices: AllocatedVoice[] = [];
  for (const voice of voices) {
    if (voice.startTime >= fromTime) {
      soundingVoices = soundingVoices.filter((other) => getFadeTime(other) > voice.startTime);
      const stolenVoice = findStolenVoice(soundingVoices, voice);
      if (stolenVoice) {
        stolenVoice.stealTime = voice.startTime;
        freeTimes[stolenVoice.slotIndex] = getStopTime(stolenVoice);
      }
      const slotIndex = selectSlot(voice, freeTimes, reservedSlots);
      const onsetTime = Math.max(voice.startTime, freeTimes[slotIndex]);
      if (slotIndex !== voice.slotIndex || onsetTime !== voice.onsetTime) {
        changedSlots.add(slotIndex).add(voice.slotIndex);
        voice.slotIndex = slotIndex;
        voice.onsetTime = onsetTime;
      }
    }
    freeTimes[voice.slotIndex] = getStopTime(voice);
    soundingVoices.push(voice);
  }

  voices.forEach((voice, index) => {
    if (voice.stealTime !== previousStealTimes[index]) changedSlots.add(voice.slotIndex);
  });
  changedSlots.delete(NO_SLOT);
  return changedSlots;
}
