import type { TouchChange } from '@/src/grid/touchEvents';
import type { ArpParameters } from '@/src/session/model';

import type { AudioEngine } from './AudioEngine';
import type { SequencerComponents } from './components';
import { LiveVoices } from './LiveVoices';

/** The time to collect a rolled chord before a free-running arpeggio starts. */
const ARP_START_DELAY_SECONDS = 0.03;
/** A first touch this long after a multiple of the rate still plays on that step. */
const MAX_ARP_LATENESS_MS = 60;

/** Routes touches to the arpeggiator when it is on, and otherwise to voices and the recorder. */
export class TouchRouter {
  private readonly liveVoices: LiveVoices;
  private isArpEnabled = false;

  constructor(
    engine: AudioEngine,
    private readonly components: SequencerComponents,
  ) {
    this.liveVoices = new LiveVoices(engine);
  }

  /** The latency-critical part of a touch event. It does not depend on the timeline. */
  playLiveNotes(changes: readonly TouchChange[]): void {
    if (this.isArpEnabled) return;
    for (const { touchId, midi } of changes) this.liveVoices.setTouchPitch(touchId, midi);
  }

  applyChanges(changes: readonly TouchChange[], time: number): void {
    for (const change of changes) {
      this.components.heldNotes.applyChange(change, time);
      if (!this.isArpEnabled) this.recordTouch(change.touchId, change.midi, time);
    }
    if (!this.isArpEnabled) return;
    this.updateArpeggio(time);
    this.playUnstartedArpeggio();
  }

  /** Toggling the arpeggiator moves the touches that are down to the other destination. */
  applyArpSettings({ enabled, latch }: ArpParameters): void {
    const { heldNotes, timeline } = this.components;
    heldNotes.setLatchEnabled(enabled && latch);
    if (enabled !== this.isArpEnabled) {
      this.isArpEnabled = enabled;
      for (const { touch } of heldNotes.getTouches()) {
        const midi = enabled ? null : touch.midi;
        this.liveVoices.setTouchPitch(touch.touchId, midi);
        this.recordTouch(touch.touchId, midi, timeline.currentTime);
      }
    }
    this.updateArpeggio(timeline.currentTime);
  }

  /** Reports the touches that were down before the transport started to the recorder. */
  recordHeldTouches(): void {
    if (this.isArpEnabled) return;
    for (const { touch, onsetTime } of this.components.heldNotes.getTouches()) {
      this.recordTouch(touch.touchId, touch.midi, onsetTime);
    }
  }

  clearLatch(): void {
    this.components.heldNotes.clearLatch();
    this.updateArpeggio(this.components.timeline.currentTime);
  }

  /** Releases and removes every touch, so that its later release event does nothing. */
  clearTouches(): void {
    const { heldNotes } = this.components;
    for (const { touch } of heldNotes.getTouches()) {
      this.liveVoices.setTouchPitch(touch.touchId, null);
    }
    heldNotes.clearTouches();
  }

  private recordTouch(touchId: number, midi: number | null, time: number): void {
    const { recorder, timeline, transport } = this.components;
    if (transport.isRunning) recorder.setTouchPitch(touchId, midi, timeline.getAudibleStep(time));
  }

  private updateArpeggio(time: number): void {
    const { arpeggiator, heldNotes, scheduler, transport } = this.components;
    const wasActive = arpeggiator.isActive;
    const isFirstTouch = !wasActive || heldNotes.chordId !== arpeggiator.chordId;
    arpeggiator.setPitches(this.isArpEnabled ? heldNotes.getPitches() : [], heldNotes.chordId);
    if (!isFirstTouch || !arpeggiator.isActive) return;
    if (transport.isRunning) this.playLateFirstNote(time);
    else if (!wasActive) scheduler.startAt(0, ARP_START_DELAY_SECONDS);
  }

  private playLateFirstNote(time: number): void {
    const { arpeggiator, recorder, scheduler, timeline } = this.components;
    const gate = arpeggiator.findVacantGate(scheduler.getFirstPendingStep());
    if (!gate || gate.step < timeline.originStep || !timeline.isAdvancing) return;
    const latenessSeconds = time - timeline.outputLatency - timeline.getTimeAtStep(gate.step);
    const isGateOpen = timeline.getTimeAtStep(gate.endStep) > timeline.earliestTime;
    if (isGateOpen && Math.round(latenessSeconds * 1000) <= MAX_ARP_LATENESS_MS) {
      scheduler.reconcileNotes('arpeggio', gate.step);
      recorder.advanceTo(timeline.getAudibleStep(), arpeggiator.notes);
    }
  }

  /** A tap that ends before its first arpeggio note still plays that note once. */
  private playUnstartedArpeggio(): void {
    const { arpeggiator, scheduler, transport } = this.components;
    const note = arpeggiator.retainFirstNote(scheduler.getFirstPendingStep());
    // Without the transport, the timeline stops with the last touch.
    if (note && !transport.isRunning) this.liveVoices.playTap(note.midi);
  }
}
