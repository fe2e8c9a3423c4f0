import { type Waveform, WAVEFORMS } from '@/src/session/model';
import type { Clock } from '@/src/time/Clock';

import type { AudioDevice } from './AudioDevice';
import { Metronome } from './Metronome';
import { OutputStage } from './OutputStage';
import { RenderClock } from './RenderClock';
import type { SynthSettings } from './settings';
import { Timeout } from './Timeout';
import { FADE_SECONDS, SLOT_COUNT } from './voiceAllocator';
import { VoicePool } from './VoicePool';
import { VoiceSlot } from './VoiceSlot';

const MASK_POLL_INTERVAL_MS = 2;

/** All nodes of one context. No node or connection changes after the constructor returns. */
export class SynthGraph {
  readonly renderClock: RenderClock;
  readonly voicePool: VoicePool;
  readonly metronome: Metronome;
  private readonly outputStage: OutputStage;
  private readonly slots: VoiceSlot[];
  private readonly maskPoll: Timeout;
  private waveform: Waveform;
  /** The time at which the mask of the pending waveform switch reaches 0. */
  private maskedTime = 0;

  constructor(
    readonly device: AudioDevice,
    settings: SynthSettings,
    clock: Clock,
  ) {
    const { context } = device;
    this.renderClock = new RenderClock(device);
    this.outputStage = new OutputStage(context, settings.patch, this.renderClock);
    this.metronome = new Metronome(context, this.outputStage.clickInput, this.renderClock, clock);
    this.slots = Array.from(
      { length: SLOT_COUNT },
      () => new VoiceSlot(context, this.outputStage, this.renderClock),
    );
    this.voicePool = new VoicePool(this.slots, settings, this.renderClock, clock);
    this.maskPoll = new Timeout(clock, MASK_POLL_INTERVAL_MS, () => this.finishWaveformSwitch());

    // The first use of a waveform builds its wavetable, on the audio thread once a source runs.
    for (const waveform of WAVEFORMS) this.slots[0].setWaveform(waveform);
    this.waveform = settings.patch.waveform;
    this.writeWaveform();

    this.outputStage.resonanceSource.start();
    for (const { oscillator } of [this.metronome, ...this.slots]) oscillator.start();
  }

  isRendering(): boolean {
    return this.device.context.state === 'running';
  }

  applySettings(settings: SynthSettings): void {
    this.voicePool.applySettings(settings);
    this.outputStage.applyPatch(settings.patch, this.renderClock.getEarliestTime());
    if (settings.patch.waveform !== this.waveform) this.switchWaveform(settings.patch.waveform);
  }

  /** Fades while rendering. Otherwise cuts at once, because a fade would sound after a resume. */
  stopAll(): void {
    if (this.isRendering()) {
      this.voicePool.cancelVoices(() => true);
      this.metronome.cancelClicks(0);
    } else {
      this.voicePool.resetToSilence(this.device.context.currentTime);
      this.metronome.resetToSilence(this.device.context.currentTime);
    }
  }

  /** An oscillator's `type` cannot be scheduled, so sounding voices are muted while it changes. */
  private switchWaveform(waveform: Waveform): void {
    this.waveform = waveform;
    if (this.maskPoll.isPending()) return;
    if (this.voicePool.isSounding(this.device.context.currentTime)) {
      const earliestTime = this.renderClock.getEarliestTime();
      this.outputStage.mask.rampToValue(0, earliestTime, FADE_SECONDS);
      this.maskedTime = earliestTime + FADE_SECONDS;
      this.maskPoll.start();
    } else {
      this.writeWaveform();
    }
  }

  private finishWaveformSwitch(): void {
    if (this.isRendering() && this.device.context.currentTime < this.maskedTime) {
      this.maskPoll.start();
      return;
    }
    this.writeWaveform();
    this.outputStage.mask.rampToValue(1, this.renderClock.getEarliestTime(), FADE_SECONDS);
  }

  private writeWaveform(): void {
    for (const slot of this.slots) slot.setWaveform(this.waveform);
  }
}
