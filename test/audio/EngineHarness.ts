import { SynthEngine } from '@/src/audio/SynthEngine';
import type { NoteRequest } from '@/src/sequencer/AudioEngine';
import { DEFAULT_PATCH, NOTE_VELOCITY } from '@/src/session/defaults';
import type { PatchParameters } from '@/src/session/model';

import { FakeClock } from '../FakeClock';
import { RecordingContext, SAMPLE_RATE } from './RecordingContext';

const BUFFER_FRAMES = 256;
export const BUFFER_SECONDS = BUFFER_FRAMES / SAMPLE_RATE;
export const OUTPUT_LATENCY_SECONDS = 0.02;

/** A sine with the filter open, so that the output shows the amplitude envelope alone. */
export const SINE_PATCH: PatchParameters = {
  ...DEFAULT_PATCH,
  waveform: 'sine',
  volume: 0.125,
  cutoffHz: 18000,
  resonance: 0.7,
  filterEnvAmount: 0,
};

/** The sustained amplitude of one voice of `SINE_PATCH`. */
export const SINE_AMPLITUDE = 0.03;

/** The engine on a simulated device whose audio callbacks the test drives. */
export class EngineHarness {
  readonly clock = new FakeClock(0);
  readonly contexts: RecordingContext[] = [];
  readonly engine = new SynthEngine((listener) => this.openDevice(listener), this.clock);
  deviceListener;
  /** Replaceable, to simulate a failure. */
  createContext = () => new RecordingContext();
  /** Replaceable, to simulate a failure or a delay. */
  resumeContext = async (context: RecordingContext) => {
    context.state = 'running';
  };

  get context() {
    return this.contexts.at(-1)!;
  }

  playNote(midi: number, request: Partial<NoteRequest> = {}) {
    return this.engine.noteOn({ source: 'touch', midi, velocity: NOTE_VELOCITY, ...request });
  }

  /** Runs audio callbacks until `time`, and returns the earliest time from then on. */
  advanceTo(time: number, { isStalled = false } = {}) {
    while (this.context.currentTime < time) {
      this.context.frame += BUFFER_FRAMES;
      if (isStalled) this.clock.stallThread(BUFFER_SECONDS * 1000);
      else this.clock.advanceTime(BUFFER_SECONDS * 1000);
    }
    return this.engine.getEarliestTime();
  }

  /** The most commands between two audio callbacks, not counting the construction of the graph. */
  getMaxCommandsPerCallback() {
    const { commands } = this.context;
    const counts = new Map<number, number>();
    const buildCommandCount = commands.findLastIndex(({ method }) => method === 'start') + 1;
    for (const { frame } of commands.slice(buildCommandCount))
      counts.set(frame, (counts.get(frame) ?? 0) + 1);
    return Math.max(0, ...counts.values());
  }

  private openDevice(listener) {
    const context = this.createContext();
    this.contexts.push(context);
    this.deviceListener = listener;
    return {
      context,
      getBufferDuration: () => BUFFER_SECONDS,
      getOutputLatency: () => OUTPUT_LATENCY_SECONDS,
      resume: () => this.resumeContext(context),
      close: async () => {
        context.state = 'closed';
      },
    };
  }
}

export function startEngine(patch: Partial<PatchParameters> = {}) {
  const harness = new EngineHarness();
  harness.engine.setPatch({ ...SINE_PATCH, ...patch });
  harness.engine.start();
  return harness;
}

export function listPitches(count: number, lowestMidi: number, interval: number) {
  return Array.from({ length: count }, (_, index) => lowestMidi + interval * index);
}
