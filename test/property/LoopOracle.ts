import assert from 'node:assert/strict';

import { floorMod } from '@/src/music/math';
import type { Layer, Track } from '@/src/session/model';
import type { RootState } from '@/src/state/store';

import type { FakeNote } from '../FakeAudioEngine';
import type { InstrumentHarness } from '../InstrumentHarness';

const TOLERANCE_SECONDS = 1e-6;
/** A step must be scheduled if the thread ran this long before it. */
const MIN_LOOKAHEAD_SECONDS = 0.25;

/**
 * An independent model of loop playback. It derives step times from the transport and tempo
 * actions, and compares each elapsed step of the engine with the store's notes.
 */
export class LoopOracle {
  verifiedNoteCount = 0;
  private state: RootState;
  /** The first step that has not been verified. Null while stopped. */
  private next: { step: number; time: number } | null = null;
  private tempoAnchor = { step: 0, time: 0 };
  private scheduledUntilTime = 0;
  private stateChangeTime = 0;
  /** Up to this step, a note of the layer may have been performed instead of played back. */
  private commitSteps = new Map<Layer, number>();

  constructor(private harness: InstrumentHarness) {
    this.state = harness.state;
  }

  /** Call it after each action and each tick interval. `hasTicked` is false after an action. */
  verifyElapsedSteps(hasTicked: boolean) {
    const { engine, state } = this.harness;
    while (this.next && this.next.time < engine.getEarliestTime() - TOLERANCE_SECONDS) {
      this.verifyStep(this.next.step, this.next.time);
      this.next = { step: this.next.step + 1, time: this.getStepTime(this.next.step + 1) };
    }
    if (hasTicked) this.scheduledUntilTime = engine.getCurrentTime() + MIN_LOOKAHEAD_SECONDS;
    else this.stateChangeTime = engine.getEarliestTime();
    this.applyState(state);
  }

  private get stepSeconds() {
    return 15 / this.state.session.current.tempoBpm;
  }

  private getStepTime(step: number) {
    return this.tempoAnchor.time + (step - this.tempoAnchor.step) * this.stepSeconds;
  }

  private applyState(state: RootState) {
    const { engine } = this.harness;
    const { stepSeconds, tempoAnchor } = this;
    const { anchor, status } = state.transport;
    const time = engine.getEarliestTime() + engine.bufferSeconds;
    const commitStep = this.next?.step ?? -Infinity;
    this.state = state;
    if (status.state === 'stopped') {
      this.next = null;
    } else if (!this.next) {
      const step = status.state === 'countIn' ? -16 : 0;
      // With the arpeggiator on, the start can wait for a step, which the playhead reveals.
      const anchoredTime =
        engine.getCurrentTime() - engine.outputLatency + (step - anchor!.step) * stepSeconds;
      this.tempoAnchor = { step, time: state.session.current.arp.enabled ? anchoredTime : time };
      this.next = this.tempoAnchor;
      this.scheduledUntilTime = engine.getCurrentTime() + MIN_LOOKAHEAD_SECONDS;
      this.commitSteps.clear();
    } else if (stepSeconds !== this.stepSeconds) {
      const elapsedSeconds = Math.max(0, time - tempoAnchor.time);
      this.tempoAnchor = {
        step: tempoAnchor.step + elapsedSeconds / stepSeconds,
        time: tempoAnchor.time + elapsedSeconds,
      };
      const { step } = this.next;
      if (this.next.time > time) this.next = { step, time: this.getStepTime(step) };
    }
    for (const layer of state.session.current.tracks.flatMap(({ layers }) => layers)) {
      if (!this.commitSteps.has(layer)) this.commitSteps.set(layer, commitStep);
    }
  }

  private verifyStep(step: number, time: number) {
    // An action exactly on a step can apply to it or not, depending on rounding.
    if (Math.abs(time - this.stateChangeTime) < TOLERANCE_SECONDS) return;
    const playedNotes = this.harness.engine.notes.filter(
      ({ requestedTime = -1, startTime }) =>
        startTime === requestedTime && Math.abs(startTime - time) < TOLERANCE_SECONDS,
    );
    for (const track of this.state.session.current.tracks) {
      const isPlaying = step >= 0 && !track.muted;
      if (isPlaying && time <= this.scheduledUntilTime)
        this.assertNoneDropped(track, step, playedNotes);
      this.assertNoneUnexpected(track, step, playedNotes);
    }
  }

  /** The uncommitted notes of `track`, if their pass started at least one cycle before `step`. */
  private getPassNotes({ index }: Track, step: number, { session, transport } = this.state) {
    const { pass } = transport.status;
    const isPlayedBack =
      pass?.trackIndex === index && step >= pass.startStep + session.current.loopBars * 16;
    return isPlayedBack ? transport.passNotes : [];
  }

  private assertNoneDropped(track: Track, step: number, playedNotes: FakeNote[]) {
    const loopSteps = this.state.session.current.loopBars * 16;
    const expectedNotes = track.layers
      .filter((layer) => step > this.commitSteps.get(layer)!)
      .flatMap(({ notes }) => notes)
      .concat(this.getPassNotes(track, step - 1))
      .filter(({ startStep }) => startStep === step % loopSteps);
    for (const { midi } of expectedNotes) {
      const sources = playedNotes.filter((note) => note.midi === midi).map(({ source }) => source);
      assert(sources.includes(track.index), `track ${track.index} dropped ${midi} at step ${step}`);
      assert(!sources.includes('arpeggio'), `the arpeggio doubled ${midi} at step ${step}`);
      this.verifiedNoteCount++;
    }
  }

  private assertNoneUnexpected(track: Track, step: number, playedNotes: FakeNote[]) {
    const loopSteps = this.state.session.current.loopBars * 16;
    const { armedTrackIndex, status } = this.state.transport;
    const isUnmuted = !track.muted || (status.pass !== null && armedTrackIndex === track.index);
    const trackNotes = [this.state, this.harness.state].flatMap((state) => [
      ...state.session.current.tracks[track.index].layers.flatMap(({ notes }) => notes),
      ...this.getPassNotes(track, step, state),
    ]);
    for (const { midi } of playedNotes.filter(({ source }) => source === track.index)) {
      // The stored length of a note is not final while its touch is down.
      const isHeld = this.state.notes.touches.some((touch) => touch.midi === midi);
      const isCovered = trackNotes.some(
        (note) =>
          note.midi === midi &&
          (isHeld || floorMod(step - note.startStep, loopSteps) < note.lengthSteps),
      );
      assert(
        step >= 0 && isUnmuted && isCovered,
        `track ${track.index} added ${midi} at step ${step}`,
      );
    }
  }
}
