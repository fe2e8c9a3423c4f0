import type { AudioNode, BaseAudioContext, OscillatorNode } from 'react-native-audio-api';

import type { Clock } from '@/src/time/Clock';

import type { Curve } from './curves';
import { ParamWriter } from './ParamWriter';
import type { RenderClock } from './RenderClock';
import { Timeout } from './Timeout';

const ACCENTED_TONE = { frequencyHz: 1760, peakGain: 0.35 };
const REGULAR_TONE = { frequencyHz: 1320, peakGain: 0.22 };
const ATTACK_SECONDS = 0.001;
const CLICK_BEATS = 0.08;
const MAX_CLICK_SECONDS = 0.05;

/** A click takes 4 events of an AudioParam, whose native queue holds 64. */
const MAX_WRITTEN_CLICKS = 12;
const DEFERRED_WRITE_DELAY_MS = 100;

interface Click {
  time: number;
  endTime: number;
  frequencyHz: number;
  peakGain: number;
}

/** The two falling segments approximate an exponential decay. */
function getClickCurve({ time, endTime, peakGain }: Click): Curve {
  return [
    { time, value: 0, isStep: true },
    { time: time + ATTACK_SECONDS, value: peakGain },
    { time: time + (endTime - time) / 3, value: peakGain / 4 },
    { time: endTime, value: 0 },
  ];
}

/** Plays clicks by gating one permanent sine oscillator. */
export class Metronome {
  readonly oscillator: OscillatorNode;
  private readonly frequency: ParamWriter;
  private readonly gain: ParamWriter;
  private readonly deferredWrite: Timeout;
  /** Ascending by `time`, with no overlap. */
  private clicks: Click[] = [];

  constructor(
    context: BaseAudioContext,
    destination: AudioNode,
    private readonly renderClock: RenderClock,
    clock: Clock,
  ) {
    const envelope = context.createGain();
    this.oscillator = context.createOscillator();
    this.frequency = new ParamWriter(
      this.oscillator.frequency,
      REGULAR_TONE.frequencyHz,
      renderClock,
    );
    this.gain = new ParamWriter(envelope.gain, 0, renderClock);
    this.oscillator.connect(envelope).connect(destination);
    this.deferredWrite = new Timeout(clock, DEFERRED_WRITE_DELAY_MS, () =>
      this.writeClicks(renderClock.getEarliestTime()),
    );
  }

  /** Ignores a click that would overlap another. */
  scheduleClick(requestedTime: number, isAccented: boolean, tempoBpm: number): void {
    const earliestTime = this.renderClock.getEarliestTime();
    const time = Math.max(requestedTime, earliestTime);
    const endTime = time + Math.min((CLICK_BEATS * 60) / tempoBpm, MAX_CLICK_SECONDS);
    if (this.clicks.some((click) => click.time < endTime && time < click.endTime)) return;
    this.clicks.push({ time, endTime, ...(isAccented ? ACCENTED_TONE : REGULAR_TONE) });
    this.clicks.sort((first, second) => first.time - second.time);
    this.writeClicks(earliestTime);
  }

  /** A click that has started plays to its end. */
  cancelClicks(fromTime: number): void {
    const earliestTime = this.renderClock.getEarliestTime();
    this.clicks = this.clicks.filter((click) => click.time < Math.max(fromTime, earliestTime));
    this.writeClicks(earliestTime);
  }

  resetToSilence(currentTime: number): void {
    if (this.clicks.length > 0) this.gain.resetToZero(currentTime);
    this.clicks = [];
  }

  private writeClicks(earliestTime: number): void {
    this.clicks = this.clicks.filter((click) => click.endTime > this.renderClock.renderedTime);
    const writtenClicks = this.clicks.slice(0, MAX_WRITTEN_CLICKS);
    this.frequency.writeCurve(
      writtenClicks.map(({ time, frequencyHz }) => ({ time, value: frequencyHz, isStep: true })),
      earliestTime,
    );
    this.gain.writeCurve(writtenClicks.flatMap(getClickCurve), earliestTime);
    if (writtenClicks.length < this.clicks.length) this.deferredWrite.start();
  }
}
