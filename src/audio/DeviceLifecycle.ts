import type { Clock } from '@/src/time/Clock';

import type { AudioDevice, OpenAudioDevice } from './AudioDevice';
import type { SynthGraph } from './SynthGraph';
import { Timeout } from './Timeout';

/** Lets the final fade render before rendering stops. */
const SUSPEND_DELAY_MS = 80;
/** During a phone call every resume fails, and a new context per note would stall the JS thread. */
const MIN_GRAPH_LIFETIME_MS = 2000;

interface LifecycleDelegate {
  buildGraph(device: AudioDevice): SynthGraph;
  /** The context runs. Can be called repeatedly. */
  onRunning(graph: SynthGraph): void;
  onInterruption(): void;
}

function logFailure(error: unknown): void {
  console.warn('Audio device operation failed:', error);
}

/** Opens, resumes and suspends the audio device, and replaces it after a failure. */
export class DeviceLifecycle {
  graph: SynthGraph | undefined;
  /** The total time rendered by the contexts that preceded the current one. */
  timeOffset = 0;
  /** True from `start` until `suspend`. */
  private isStarted = false;
  /** The context reports `running` until its `suspend()` settles. */
  private isSuspending = false;
  private graphCreationMs = 0;
  private readonly suspension: Timeout;

  constructor(
    private readonly openDevice: OpenAudioDevice,
    private readonly delegate: LifecycleDelegate,
    private readonly clock: Clock,
  ) {
    this.suspension = new Timeout(clock, SUSPEND_DELAY_MS, () => void this.suspendContext());
  }

  getRunningGraph(): SynthGraph | undefined {
    return this.isStarted && !this.isSuspending && this.graph?.isRendering()
      ? this.graph
      : undefined;
  }

  /** Whether the context is running or expected to run without another `start`. */
  isActive(): boolean {
    return this.isStarted && this.graph !== undefined;
  }

  start(): void {
    this.isStarted = true;
    this.suspension.cancel();
    if (!this.graph) {
      this.openGraph();
    } else if (!this.graph.isRendering()) {
      this.graph.stopAll();
      void this.resumeGraph(this.graph, () => this.openGraph());
    }
    this.reportRunning();
  }

  suspend(): void {
    this.isStarted = false;
    this.suspension.start();
  }

  private openGraph(): void {
    let device: AudioDevice | undefined;
    try {
      device = this.openDevice({
        onInterruption: () => this.delegate.onInterruption(),
        onUserActivation: () => {
          if (this.isActive()) this.start();
        },
      });
      this.graph = this.delegate.buildGraph(device);
      this.graphCreationMs = this.clock.getTimeMs();
      void this.resumeGraph(this.graph);
    } catch (error) {
      logFailure(error);
      device?.close().catch(logFailure);
    }
  }

  /** Closes the device of `graph` if it fails to resume, and then calls `replaceGraph`. */
  private async resumeGraph(graph: SynthGraph, replaceGraph?: () => void): Promise<void> {
    try {
      await graph.device.resume();
    } catch (error) {
      if (graph !== this.graph) return;
      logFailure(error);
      if (this.clock.getTimeMs() - this.graphCreationMs < MIN_GRAPH_LIFETIME_MS) return;
      graph.stopAll();
      this.graph = undefined;
      this.timeOffset += graph.device.context.currentTime;
      graph.device.close().catch(logFailure);
      if (this.isStarted) replaceGraph?.();
    }
    if (this.isStarted) this.reportRunning();
    else this.suspension.start();
  }

  private async suspendContext(): Promise<void> {
    if (!this.graph?.isRendering()) return;
    this.isSuspending = true;
    await this.graph.device.context.suspend().catch(logFailure);
    this.isSuspending = false;
    if (this.isStarted) this.start();
  }

  private reportRunning(): void {
    const graph = this.getRunningGraph();
    if (graph) this.delegate.onRunning(graph);
  }
}
