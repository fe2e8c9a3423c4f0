import type { AudioDevice } from './AudioDevice';

const QUANTUM_FRAMES = 128;
const QUANTUM_TOLERANCE = 1e-6;

/** Tracks the audio thread: how far it has rendered, and how many commands it has yet to read. */
export class RenderClock {
  /** `currentTime` at the last call of `getEarliestTime`. */
  renderedTime = 0;
  /** The commands sent since `renderedTime` last changed. */
  commandCount = 0;
  private earliestTime = 0;

  constructor(private readonly device: AudioDevice) {}

  /** The first render quantum boundary at least one hardware buffer ahead. Never decreases. */
  getEarliestTime(): number {
    const { currentTime, sampleRate } = this.device.context;
    if (currentTime > this.renderedTime) {
      this.renderedTime = currentTime;
      this.commandCount = 0;
    }
    const frame = Math.round((currentTime + this.device.getBufferDuration()) * sampleRate);
    const alignedFrame = Math.ceil(frame / QUANTUM_FRAMES) * QUANTUM_FRAMES;
    this.earliestTime = Math.max(this.earliestTime, alignedFrame / sampleRate);
    return this.earliestTime;
  }

  /** The start of the render quantum that contains `time`. */
  getQuantumStartTime(time: number): number {
    const { sampleRate } = this.device.context;
    const quantumIndex = Math.floor((time * sampleRate) / QUANTUM_FRAMES + QUANTUM_TOLERANCE);
    return (quantumIndex * QUANTUM_FRAMES) / sampleRate;
  }

  countCommands(commandCount: number): void {
    this.commandCount += commandCount;
  }
}
