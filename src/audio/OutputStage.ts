import type { AudioNode, BaseAudioContext, ConstantSourceNode } from 'react-native-audio-api';

import type { PatchParameters } from '@/src/session/model';

import { ParamWriter } from './ParamWriter';
import type { RenderClock } from './RenderClock';

/** Keeps a triad of the default patch below `CLIPPER_KNEE`. */
const VOICE_GAIN = 0.3;
const RESONANCE_COMPENSATION_EXPONENT = 0.35;

/** The soft clipper is linear up to the knee and approaches the ceiling above it. */
const CLIPPER_KNEE = 0.65;
const CLIPPER_CEILING = 0.98;
/** A WaveShaper's domain is [−1, 1], so its input is divided by this amplitude. */
const CLIPPER_MAX_INPUT = 4;
/** Odd, so that silence maps to exactly 0. */
const CLIPPER_POINT_COUNT = 2049;

function createClipperCurve(): Float32Array<ArrayBuffer> {
  const headroom = CLIPPER_CEILING - CLIPPER_KNEE;
  return Float32Array.from({ length: CLIPPER_POINT_COUNT }, (_, index) => {
    const input = CLIPPER_MAX_INPUT * ((2 * index) / (CLIPPER_POINT_COUNT - 1) - 1);
    const excess = Math.abs(input) - CLIPPER_KNEE;
    if (excess <= 0) return input;
    return Math.sign(input) * (CLIPPER_KNEE + headroom * Math.tanh(excess / headroom));
  });
}

function getPatchGain({ volume, resonance }: PatchParameters): number {
  return (VOICE_GAIN * volume) / Math.max(1, resonance) ** RESONANCE_COMPENSATION_EXPONENT;
}

function getResonanceDecibels({ resonance }: PatchParameters): number {
  return 20 * Math.log10(resonance);
}

/** The nodes that all voices share: resonance, volume, the waveform mask and the soft clipper. */
export class OutputStage {
  readonly voiceInput: AudioNode;
  /** Bypasses the patch. */
  readonly clickInput: AudioNode;
  readonly resonanceSource: ConstantSourceNode;
  /** Gain of all voices, which is 1 except during a waveform switch. */
  readonly mask: ParamWriter;
  private readonly volume: ParamWriter;
  private readonly resonance: ParamWriter;

  constructor(context: BaseAudioContext, patch: PatchParameters, renderClock: RenderClock) {
    const volumeNode = context.createGain();
    const maskNode = context.createGain();
    const clipperInput = context.createGain();
    const clipper = context.createWaveShaper();
    clipperInput.gain.value = 1 / CLIPPER_MAX_INPUT;
    clipper.curve = createClipperCurve();
    volumeNode
      .connect(maskNode)
      .connect(clipperInput)
      .connect(clipper)
      .connect(context.destination);

    this.voiceInput = volumeNode;
    this.clickInput = clipperInput;
    this.resonanceSource = context.createConstantSource();
    this.mask = new ParamWriter(maskNode.gain, 1, renderClock);
    this.volume = new ParamWriter(volumeNode.gain, getPatchGain(patch), renderClock);
    this.resonance = new ParamWriter(
      this.resonanceSource.offset,
      getResonanceDecibels(patch),
      renderClock,
    );
  }

  applyPatch(patch: PatchParameters, earliestTime: number): void {
    this.volume.rampToValue(getPatchGain(patch), earliestTime);
    this.resonance.rampToValue(getResonanceDecibels(patch), earliestTime);
  }
}
