import type {
  AudioNode,
  BaseAudioContext,
  OscillatorNode,
  OscillatorType,
} from 'react-native-audio-api';

import type { NoteSource } from '@/src/sequencer/AudioEngine';
import type { Waveform } from '@/src/session/model';

import { type Curve, type CurvePoint, fadeOutCurve, trimCurveEnd, trimCurveStart } from './curves';
import { ParamWriter } from './ParamWriter';
import type { RenderClock } from './RenderClock';
import { CUTOFF_REFERENCE_HZ, getAmplitudeCurve, getCutoffCurve, type Voice } from './voice';
import { getFadeTime, getStopTime } from './voiceAllocator';

const A4_MIDI = 69;
const A4_HZ = 440;

const SILENCE: CurvePoint = { time: 0, value: 0 };

const OSCILLATOR_TYPES: Record<Waveform, OscillatorType> = {
  sine: 'sine',
  triangle: 'triangle',
  saw: 'sawtooth',
  square: 'square',
};

export interface SlotConnections {
  /** Outputs the filter's Q in decibels. */
  resonanceSource: AudioNode;
  voiceInput: AudioNode;
}

/**
 * One permanent chain, oscillator → envelope → low-pass → level, that plays voices in sequence.
 * The envelope precedes the filter so that the filter is at rest when its cutoff jumps at an
 * onset. The level follows the filter so that a fade also ends its ringing.
 */
export class VoiceSlot {
  readonly oscillator: OscillatorNode;
  private readonly frequency: ParamWriter;
  private readonly amplitude: ParamWriter;
  private readonly cutoff: ParamWriter;
  private readonly level: ParamWriter;

  constructor(
    context: BaseAudioContext,
    { resonanceSource, voiceInput }: SlotConnections,
    private readonly renderClock: RenderClock,
  ) {
    this.oscillator = context.createOscillator();
    const envelope = context.createGain();
    const filter = context.createBiquadFilter();
    const output = context.createGain();
    filter.frequency.value = CUTOFF_REFERENCE_HZ;
    filter.Q.value = 0;
    this.frequency = new ParamWriter(this.oscillator.frequency, A4_HZ, renderClock);
    this.amplitude = new ParamWriter(envelope.gain, 0, renderClock);
    this.cutoff = new ParamWriter(filter.detune, 0, renderClock);
    this.level = new ParamWriter(output.gain, 0, renderClock);
    resonanceSource.connect(filter.Q);
    this.oscillator.connect(envelope).connect(filter).connect(output).connect(voiceInput);
  }

  setWaveform(waveform: Waveform): void {
    this.oscillator.type = OSCILLATOR_TYPES[waveform];
  }

  /** Replaces the automation from `earliestTime`. `voices` are in order and do not overlap. */
  writeVoices(
    voices: readonly Voice[],
    getGainCurve: (source: NoteSource) => Curve,
    earliestTime: number,
  ): void {
    const frequency: CurvePoint[] = [];
    const amplitude: CurvePoint[] = [SILENCE];
    const cutoff: CurvePoint[] = [];
    const level: CurvePoint[] = [SILENCE];
    for (const voice of voices) {
      const { onsetTime, midi, source, velocity } = voice;
      const fadeTime = getFadeTime(voice);
      const gateCurve = (curve: Curve): Curve =>
        fadeOutCurve(trimCurveStart(curve, onsetTime, true), fadeTime, getStopTime(voice));
      const gain = getGainCurve(source).map(({ time, value }) => ({
        time,
        value: value * velocity,
      }));
      // The native filter reads its parameters once per render quantum.
      const cutoffTime = this.renderClock.getQuantumStartTime(onsetTime);
      const cutoffCurve = trimCurveEnd(getCutoffCurve(voice), fadeTime);

      frequency.push({
        time: onsetTime,
        value: A4_HZ * 2 ** ((midi - A4_MIDI) / 12),
        isStep: true,
      });
      amplitude.push(...gateCurve(getAmplitudeCurve(voice)));
      cutoff.push(...trimCurveStart(cutoffCurve, cutoffTime, true));
      level.push(...gateCurve(gain));
    }
    this.frequency.writeCurve(frequency, earliestTime);
    this.cutoff.writeCurve(cutoff, earliestTime);
    this.level.writeCurve(level, earliestTime);
    this.amplitude.writeCurve(amplitude, earliestTime);
  }

  resetToSilence(currentTime: number): void {
    this.amplitude.resetToZero(currentTime);
    this.level.resetToZero(currentTime);
  }
}
