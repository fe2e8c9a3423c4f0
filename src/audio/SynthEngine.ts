import type { AudioEngine, NoteId, NoteRequest } from '@/src/sequencer/AudioEngine';
import type { PatchParameters, TrackIndex } from '@/src/session/model';
import { constrainField, RANGES } from '@/src/session/ranges';
import type { Clock } from '@/src/time/Clock';

import type { OpenAudioDevice } from './AudioDevice';
import { DeviceLifecycle } from './DeviceLifecycle';
import { PendingNotes } from './PendingNotes';
import { INITIAL_SETTINGS, type SynthSettings } from './settings';
import { SynthGraph } from './SynthGraph';
import { Timeout } from './Timeout';
import { assertFinite, constrainNoteRequest, constrainPatch } from './validation';

/** Shorter than `SMOOTHING_SECONDS`, so that the ramps of a slider drag join without plateaus. */
const SETTINGS_THROTTLE_MS = 20;

/**
 * Validates calls, converts their times to the current context's clock, and holds settings and
 * live notes back while no context runs.
 */
export class SynthEngine implements AudioEngine {
  private readonly lifecycle: DeviceLifecycle;
  private readonly pendingNotes: PendingNotes;
  private readonly settingsThrottle: Timeout;
  private readonly interruptionListeners = new Set<() => void>();
  private settings = INITIAL_SETTINGS;
  private appliedSettings = INITIAL_SETTINGS;
  private tempoBpm = RANGES.tempoBpm.min;
  private nextNoteId = 1;

  constructor(openDevice: OpenAudioDevice, clock: Clock) {
    this.pendingNotes = new PendingNotes(clock);
    this.settingsThrottle = new Timeout(clock, SETTINGS_THROTTLE_MS, () => this.flushSettings());
    this.lifecycle = new DeviceLifecycle(
      openDevice,
      {
        buildGraph: (device): SynthGraph => {
          this.appliedSettings = this.settings;
          return new SynthGraph(device, this.settings, clock);
        },
        onRunning: (graph): void => {
          this.flushSettings();
          for (const { id, request } of this.pendingNotes.takeNotes())
            this.startNote(graph, id, request);
        },
        onInterruption: (): void => {
          this.stopAll();
          this.interruptionListeners.forEach((listener) => listener());
        },
      },
      clock,
    );
  }

  start(): void {
    this.lifecycle.start();
  }

  suspend(): void {
    this.stopAll();
    this.lifecycle.suspend();
  }

  isRunning(): boolean {
    return this.lifecycle.getRunningGraph() !== undefined;
  }

  getCurrentTime(): number {
    return this.lifecycle.timeOffset + (this.lifecycle.graph?.device.context.currentTime ?? 0);
  }

  getEarliestTime(): number {
    return this.lifecycle.timeOffset + (this.lifecycle.graph?.renderClock.getEarliestTime() ?? 0);
  }

  getOutputLatency(): number {
    return this.lifecycle.graph?.device.getOutputLatency() ?? 0;
  }

  noteOn(request: NoteRequest): NoteId {
    const validRequest = constrainNoteRequest(request);
    const noteId = this.nextNoteId++;
    const graph = this.lifecycle.getRunningGraph();
    if (graph) {
      this.startNote(graph, noteId, validRequest);
    } else if (request.startTime === undefined && this.lifecycle.isActive()) {
      this.pendingNotes.addNote(noteId, validRequest);
    }
    return noteId;
  }

  noteOff(noteId: NoteId, endTime = 0): void {
    assertFinite('endTime', endTime);
    this.pendingNotes.releaseNote(noteId, endTime);
    this.lifecycle.graph?.voicePool.releaseNote(noteId, this.getContextTime(endTime));
  }

  cancelNote(noteId: NoteId): void {
    this.pendingNotes.removeNote(noteId);
    this.lifecycle.graph?.voicePool.cancelVoices((voice) => voice.id === noteId);
  }

  cancelScheduledNotes(fromTime: number): void {
    const { graph } = this.lifecycle;
    const contextTime = this.getContextTime(fromTime);
    graph?.voicePool.cancelVoices((voice) => voice.isScheduled && voice.startTime >= contextTime);
    graph?.metronome.cancelClicks(contextTime);
  }

  scheduleClick(time: number, isAccented: boolean): void {
    assertFinite('time', time);
    const graph = this.lifecycle.getRunningGraph();
    graph?.metronome.scheduleClick(this.getContextTime(time), isAccented, this.tempoBpm);
  }

  stopAll(): void {
    this.pendingNotes.removeAllNotes();
    this.lifecycle.graph?.stopAll();
  }

  setPatch(patch: PatchParameters): void {
    this.updateSettings({ patch: constrainPatch(patch) });
  }

  setTempo(tempoBpm: number): void {
    this.tempoBpm = constrainField('tempoBpm', tempoBpm);
  }

  setTrackGain(trackIndex: TrackIndex, gain: number): void {
    assertFinite('gain', gain);
    if (gain === this.settings.trackGains[trackIndex]) return;
    const trackGains = [...this.settings.trackGains];
    trackGains[trackIndex] = gain;
    this.updateSettings({ trackGains });
  }

  addInterruptionListener(listener: () => void): () => void {
    this.interruptionListeners.add(listener);
    return () => void this.interruptionListeners.delete(listener);
  }

  private getContextTime(engineTime: number): number {
    return engineTime - this.lifecycle.timeOffset;
  }

  private startNote(graph: SynthGraph, noteId: NoteId, request: NoteRequest): void {
    const { source, midi, velocity, startTime, endTime = Infinity } = request;
    graph.voicePool.startNote(noteId, {
      source,
      midi,
      velocity,
      startTime: startTime === undefined ? undefined : this.getContextTime(startTime),
      endTime: this.getContextTime(endTime),
    });
  }

  private updateSettings(changes: Partial<SynthSettings>): void {
    this.settings = { ...this.settings, ...changes };
    this.flushSettings();
  }

  private flushSettings(): void {
    if (this.settings === this.appliedSettings || this.settingsThrottle.isPending()) return;
    const graph = this.lifecycle.getRunningGraph();
    if (!graph) return;
    graph.applySettings(this.settings);
    this.appliedSettings = this.settings;
    this.settingsThrottle.start();
  }
}
