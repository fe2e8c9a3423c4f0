import assert from 'node:assert/strict';

import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { TICK_INTERVAL_MS } from '@/src/sequencer/Scheduler';
import type { RootState } from '@/src/state/store';

import { InstrumentHarness } from '../InstrumentHarness';
import { ACTION_HANDLERS, actionsArbitrary, optionsArbitrary, TOUCH_IDS } from './actions';
import { LoopOracle } from './LoopOracle';

const RUN_COUNT = Number(process.env.PROPERTY_RUNS ?? 100);
const DISCARDING_ACTIONS = ['undoRecording', 'clearAllTracks', 'suspendAudio', 'emitInterruption'];

function assertNoStuckNotes({ clock, engine, session, state, status }: InstrumentHarness) {
  const { touches, latchedPitches, soundingArpNote, soundingLoopNotes } = state.notes;
  const openNotes = engine.notes.filter(({ endTime }) => endTime > engine.getEarliestTime());
  const heldPitches = openNotes.filter((note) => note.endTime === Infinity).map(({ midi }) => midi);
  const expectedPitches = session.arp.enabled ? [] : [...new Set(touches.map(({ midi }) => midi))];
  assert.deepEqual(heldPitches.sort(), expectedPitches.sort());
  if (status.state !== 'stopped' || touches.length + latchedPitches.length > 0) return;
  assert.deepEqual([openNotes, soundingLoopNotes, soundingArpNote], [[], [], null]);
  assert(
    engine.clicks.every(({ time }) => time <= engine.getEarliestTime()),
    'a click is pending',
  );
  assert.equal(clock.pendingTimerCount, 0);
}

/** Each source plays a pitch, and the metronome clicks, at most once per step time. */
function assertNoDoubledNotes({ engine }: InstrumentHarness) {
  const keys = engine.notes
    // A new chord can replace the arpeggio note of the current step, which fades that note.
    .filter(({ source, isFaded }) => source !== 'touch' && !(source === 'arpeggio' && isFaded))
    .map(({ source, midi, requestedTime }) => {
      return `${source} ${source === 'arpeggio' ? '' : midi} ${requestedTime!.toFixed(4)}`;
    })
    .concat(engine.clicks.map(({ time }) => `click ${time.toFixed(4)}`))
    .sort();
  assert.deepEqual(
    keys.filter((key, index) => key === keys[index - 1]),
    [],
  );
}

function assertValidLayers({ session }: InstrumentHarness) {
  const loopSteps = session.loopBars * 16;
  const isInRange = (value, min, max) => Number.isInteger(value) && value >= min && value <= max;
  for (const { notes } of session.tracks.flatMap(({ layers }) => layers)) {
    assert(notes.length > 0, 'a layer has no notes');
    for (const { startStep, lengthSteps, midi, velocity } of notes) {
      assert(isInRange(startStep, 0, loopSteps - 1), `startStep is ${startStep}`);
      assert(isInRange(lengthSteps, 1, loopSteps), `lengthSteps is ${lengthSteps}`);
      assert(isInRange(midi, 21, 108), `midi is ${midi}`);
      assert.equal(velocity, 0.8);
    }
  }
}

/** A note that was displayed in a pass is still in the pass, or in a new layer of its track. */
function assertPassNotesKept(previous: RootState, state: RootState) {
  const { status, passNotes } = previous.transport;
  if (!status.pass || passNotes === state.transport.passNotes) return;
  const getLayers = ({ session }: RootState) =>
    session.current.tracks[status.pass!.trackIndex].layers;
  const newLayers = getLayers(state).filter((layer) => !getLayers(previous).includes(layer));
  const keptNotes = [...state.transport.passNotes, ...newLayers.flatMap(({ notes }) => notes)];
  for (const { startStep, midi } of passNotes) {
    const isKept = keptNotes.some((note) => note.startStep === startStep && note.midi === midi);
    assert(isKept, `the pass lost ${midi} at step ${startStep}`);
  }
}

function assertTouchRecorded(previous: RootState, state: RootState, { touchId, midi }) {
  const isOnset = !previous.notes.touches.some((touch) => touch.touchId === touchId);
  const isRecording = state.transport.status.state === 'recording';
  if (midi === null || !isOnset || !isRecording || state.session.current.arp.enabled) return;
  const isRecorded = state.transport.passNotes.some((note) => note.midi === midi);
  assert(isRecorded, `the pass did not record ${midi}`);
}

function runActions(options, actions) {
  const harness = new InstrumentHarness(options);
  const oracle = new LoopOracle(harness);
  // A latency increase moves the audible position backwards, possibly to before the pass.
  let stableLatencyTime = 0;

  for (const action of actions) {
    for (let remainingMs = action.delayMs; remainingMs > 0; remainingMs -= TICK_INTERVAL_MS) {
      const previous = harness.state;
      harness.clock.advanceTime(Math.min(remainingMs, TICK_INTERVAL_MS));
      oracle.verifyElapsedSteps(true);
      if (harness.time >= stableLatencyTime) assertPassNotesKept(previous, harness.state);
    }

    const previous = harness.state;
    ACTION_HANDLERS[action.type](harness, action);
    oracle.verifyElapsedSteps(false);
    assertNoStuckNotes(harness);
    assertValidLayers(harness);
    if (action.type === 'setLatency') stableLatencyTime = harness.time + 0.25;
    if (action.ageSeconds > 0 || harness.time < stableLatencyTime) continue;
    const isNewArpChord =
      action.type === 'moveTouch' &&
      harness.session.arp.enabled &&
      previous.notes.touches.length === 0;
    if (!isNewArpChord && !DISCARDING_ACTIONS.includes(action.type)) {
      assertPassNotesKept(previous, harness.state);
    }
    if (action.type === 'moveTouch') assertTouchRecorded(previous, harness.state, action);
  }

  harness.liftTouches(harness.time, ...TOUCH_IDS).instrument.stopTransport();
  assert.deepEqual([harness.state.notes.touches, harness.state.notes.latchedPitches], [[], []]);
  assertNoStuckNotes(harness);
  assertNoDoubledNotes(harness);
  assertValidLayers(harness);
  return oracle.verifiedNoteCount;
}

test('no sequence of actions causes a stuck, doubled, dropped, lost or invalid note', () => {
  let verifiedNoteCount = 0;
  fc.assert(
    fc.property(optionsArbitrary, actionsArbitrary, (options, actions) => {
      verifiedNoteCount += runActions(options, actions);
    }),
    { numRuns: RUN_COUNT, includeErrorInReport: true },
  );
  expect(verifiedNoteCount).toBeGreaterThan(RUN_COUNT);
});
