import type { NoteId, NoteRequest, NoteSource } from '@/src/sequencer/AudioEngine';
import type { PatchParameters } from '@/src/session/model';
import type { Clock } from '@/src/time/Clock';

import { type Curve, getCurveValue, retargetCurve } from './curves';
import type { RenderClock } from './RenderClock';
import type { SynthSettings } from './settings';
import { Timeout } from './Timeout';
import { createVoice, setEndTime, setVoicePatch, type Voice } from './voice';
import { allocateVoices, FADE_SECONDS, getStopTime, isAudible } from './voiceAllocator';
import type { VoiceSlot } from './VoiceSlot';

/** A voice takes at most 6 events of an AudioParam, whose native queue holds 64. */
const MAX_WRITTEN_VOICES_PER_SLOT = 8;

/**
 * The native context drops commands beyond 1024 per audio callback. Above the soft limit only the
 * voices that start within `IMMINENT_SECONDS` are written, and above the hard limit none.
 */
const SOFT_COMMAND_LIMIT = 512;
const HARD_COMMAND_LIMIT = 880;
const IMMINENT_SECONDS = 0.03;

const DEFERRED_WRITE_DELAY_MS = 5;

const UNITY_GAIN: Curve = [{ time: 0, value: 1 }];

/** Holds the sounding and scheduled voices, and keeps the automation of each slot equal to them. */
export class VoicePool {
  /** Ascending by `startTime`, then by `id`. */
  private voices: Voice[] = [];
  private patch: PatchParameters;
  private readonly trackGainCurves: Curve[];
  /** Maps a slot index to the time from which its automation has yet to be written. */
  private readonly staleTimes = new Map<number, number>();
  private readonly deferredWrite: Timeout;

  constructor(
    private readonly slots: readonly VoiceSlot[],
    { patch, trackGains }: SynthSettings,
    private readonly renderClock: RenderClock,
    clock: Clock,
  ) {
    this.patch = patch;
    this.trackGainCurves = trackGains.map((value) => [{ time: 0, value }]);
    this.deferredWrite = new Timeout(clock, DEFERRED_WRITE_DELAY_MS, () => {
      const earliestTime = this.advanceTime();
      this.writeSlots([...this.staleTimes.keys()], earliestTime);
    });
  }

  startNote(id: NoteId, request: NoteRequest): void {
    const earliestTime = this.advanceTime();
    const voice = createVoice(id, request, this.patch, earliestTime);
    let index = this.voices.length;
    while (index > 0 && this.voices[index - 1].startTime > voice.startTime) index--;
    this.voices.splice(index, 0, voice);
    this.commitEdit([], voice.startTime, earliestTime);
  }

  releaseNote(id: NoteId, endTime: number): void {
    const earliestTime = this.advanceTime();
    const voice = this.voices.find((candidate) => candidate.id === id);
    if (!voice || voice.endTime < earliestTime) return;
    const previousReleaseEndTime = voice.releaseEndTime;
    setEndTime(voice, Math.max(endTime, earliestTime));
    this.commitEdit([voice], Math.min(previousReleaseEndTime, voice.releaseEndTime), earliestTime);
  }

  /** Drops the matching voices that have not started and fades the others. */
  cancelVoices(isMatch: (voice: Voice) => boolean): void {
    const earliestTime = this.advanceTime();
    const matches = this.voices.filter(isMatch);
    if (matches.length === 0) return;
    for (const voice of matches) voice.cancelTime = Math.min(voice.cancelTime, earliestTime);
    this.voices = this.voices.filter((voice) => voice.startTime < voice.cancelTime);
    this.commitEdit(matches, earliestTime, earliestTime);
  }

  applySettings({ patch, trackGains }: SynthSettings): void {
    const earliestTime = this.advanceTime();
    const changedTracks = new Set<NoteSource | number>();
    this.trackGainCurves.forEach((curve, trackIndex) => {
      if (getCurveValue(curve, Infinity) === trackGains[trackIndex]) return;
      this.trackGainCurves[trackIndex] = retargetCurve(curve, earliestTime, trackGains[trackIndex]);
      changedTracks.add(trackIndex);
    });
    if (patch === this.patch) {
      const trackVoices = this.voices.filter((voice) => changedTracks.has(voice.source));
      this.writeSlots(new Set(trackVoices.map((voice) => voice.slotIndex)), earliestTime);
      return;
    }
    this.patch = patch;
    for (const voice of this.voices) setVoicePatch(voice, patch, earliestTime);
    this.commitEdit(this.voices, earliestTime, earliestTime);
  }

  /** Whether a voice sounds between `currentTime` and the earliest editable time. */
  isSounding(currentTime: number): boolean {
    const earliestTime = this.renderClock.getEarliestTime();
    return this.voices.some(
      (voice) => voice.onsetTime < earliestTime && getStopTime(voice) > currentTime,
    );
  }

  resetToSilence(currentTime: number): void {
    const usedSlots = new Set(this.staleTimes.keys());
    for (const voice of this.voices) usedSlots.add(voice.slotIndex);
    for (const slotIndex of usedSlots) this.slots[slotIndex].resetToSilence(currentTime);
    this.voices = [];
    this.staleTimes.clear();
  }

  /** Removes finished voices, starts overdue deferred ones and returns the earliest time. */
  private advanceTime(): number {
    const earliestTime = this.renderClock.getEarliestTime();
    const { renderedTime } = this.renderClock;
    this.voices = this.voices.filter((voice) => getStopTime(voice) > renderedTime);
    this.staleTimes.forEach((staleTime, slotIndex) => {
      if (staleTime >= earliestTime) return;
      // The stale automation can still be sounding, so it needs time to fade.
      const restartTime = earliestTime + FADE_SECONDS;
      for (const voice of this.getSlotVoices(slotIndex)) {
        if (voice.onsetTime < staleTime || voice.onsetTime >= restartTime) continue;
        voice.onsetTime = Math.min(restartTime, getStopTime(voice));
      }
      this.writeSlots([slotIndex], earliestTime);
    });
    return earliestTime;
  }

  private commitEdit(editedVoices: Voice[], fromTime: number, earliestTime: number): void {
    const changedSlots = allocateVoices(this.voices, fromTime);
    for (const voice of editedVoices) changedSlots.add(voice.slotIndex);
    this.writeSlots(changedSlots, earliestTime);
  }

  private writeSlots(slotIndices: Iterable<number>, earliestTime: number): void {
    for (const slotIndex of slotIndices) {
      const staleTime = this.writeSlot(slotIndex, earliestTime);
      if (staleTime === Infinity) this.staleTimes.delete(slotIndex);
      else this.staleTimes.set(slotIndex, staleTime);
    }
    if (this.staleTimes.size > 0) this.deferredWrite.start();
  }

  /** Writes as much as the native queues take. Returns the time from which the slot is stale. */
  private writeSlot(slotIndex: number, earliestTime: number): number {
    const { commandCount } = this.renderClock;
    if (commandCount >= HARD_COMMAND_LIMIT) return earliestTime;
    const maxOnsetTime =
      commandCount < SOFT_COMMAND_LIMIT ? Infinity : earliestTime + IMMINENT_SECONDS;
    const slotVoices = this.getSlotVoices(slotIndex);
    const writtenVoices = slotVoices.filter(
      (voice, index) => index < MAX_WRITTEN_VOICES_PER_SLOT && voice.onsetTime < maxOnsetTime,
    );
    this.slots[slotIndex].writeVoices(writtenVoices, this.getGainCurve, earliestTime);
    return slotVoices[writtenVoices.length]?.onsetTime ?? Infinity;
  }

  private getSlotVoices(slotIndex: number): Voice[] {
    return this.voices.filter((voice) => voice.slotIndex === slotIndex && isAudible(voice));
  }

  private readonly getGainCurve = (source: NoteSource): Curve =>
    typeof source === 'number' ? this.trackGainCurves[source] : UNITY_GAIN;
}
