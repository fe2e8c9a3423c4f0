import { describe, expect, test, vi } from 'vitest';

import { STOPPED_STATUS } from '@/src/sequencer/status';
import { selectIsLoopLengthLocked } from '@/src/state/selectors';
import { sessionActions } from '@/src/state/sessionSlice';
import {
  createHarnessSession,
  InstrumentHarness,
  startPlayback,
  startRecording,
} from '@/test/InstrumentHarness';

describe('engine settings', () => {
  test('are sent at creation, with unity gain at the default track volume', () => {
    const { engine, session } = new InstrumentHarness();
    expect(engine.getCallArguments('setPatch')).toEqual([[session.patch]]);
    expect(engine.getCallArguments('setTempo')).toEqual([[120]]);
    expect(engine.getCallArguments('setTrackGain').map(([, gain]) => gain)).toEqual([1, 1, 1, 1]);
  });

  test('are sent again only when they change', () => {
    const { engine, store } = new InstrumentHarness();
    engine.calls = [];
    store.dispatch(sessionActions.setMode('dorian'));
    store.dispatch(sessionActions.updatePatch({ cutoffHz: 500 }));
    store.dispatch(sessionActions.setTempo(90));
    expect(engine.calls).toMatchObject([
      { method: 'setPatch', args: [{ cutoffHz: 500 }] },
      { method: 'setTempo', args: [90] },
    ]);
  });
});

describe('publishing', () => {
  test('a chord sounds before the one store update', () => {
    const harness = new InstrumentHarness();
    const noteCounts: number[] = [];
    harness.store.subscribe(() => noteCounts.push(harness.engine.notes.length));
    harness.pressNotes(0, 48, 52, 55);
    expect(noteCounts).toEqual([3]);
    expect(harness.state.notes.touches.map(({ midi }) => midi)).toEqual([48, 52, 55]);
  });

  test('ticks dispatch nothing while nothing changes, despite audio clock jitter', () => {
    const harness = startPlayback().pressNotes(0, 60);
    const listener = vi.fn();
    harness.engine.clockResolutionMs = 23;
    harness.store.subscribe(listener);
    harness.advanceTo(10);
    expect(listener).not.toHaveBeenCalled();
  });

  test('soundingLoopNotes follows the audible time', () => {
    const harness = startPlayback({ tracks: [[], [[[4, 2, 60]]]], outputLatency: 0.18 });
    const lists = [0.65, 0.9, 0.95].map(
      (time) => harness.advanceTo(time).state.notes.soundingLoopNotes,
    );
    expect(lists).toEqual([[], [{ trackIndex: 1, midi: 60 }], []]);
  });

  test('the tick timer runs only while the transport does', () => {
    const harness = new InstrumentHarness().pressNotes(0, 60);
    expect(harness.clock.pendingTimerCount).toBe(0);
    expect(harness.togglePlayback(1).pressRecord(2).clock.pendingTimerCount).toBe(1);
    expect(harness.togglePlayback(3).clock.pendingTimerCount).toBe(0);
  });

  test('a command from a store subscriber prevails over the state being published', () => {
    const harness = new InstrumentHarness();
    const unsubscribe = harness.store.subscribe(() => {
      unsubscribe();
      harness.instrument.stopTransport();
    });
    harness.pressRecord(0);
    expect(harness.state.transport).toMatchObject({ status: STOPPED_STATUS, anchor: null });
    expect(harness.clock.pendingTimerCount).toBe(0);
  });

  test('the loop length stays locked between the end of a pass and its commit', () => {
    const harness = startRecording().playNotes(1, 2, 60);
    const lockStates = new Set<boolean>();
    harness.store.subscribe(() => lockStates.add(selectIsLoopLengthLocked(harness.state)));
    expect(harness.advanceTo(4).status.state).toBe('playing');
    expect([...lockStates]).toEqual([true]);
  });
});

describe('the playhead anchor', () => {
  function getAnchoredStep({ clock, state }: InstrumentHarness) {
    const { step, timestampMs, stepsPerMs } = state.transport.anchor!;
    return step + (clock.getTimeMs() - timestampMs) * stepsPerMs;
  }

  test('is compensated for the output latency and follows a change of it', () => {
    const harness = startPlayback({ outputLatency: 0.18 });
    expect(getAnchoredStep(harness.advanceTo(0.68))).toBeCloseTo(4);
    harness.engine.outputLatency = 0.2;
    expect(getAnchoredStep(harness.advanceTo(1.2))).toBeCloseTo(8);
  });

  test('changes its rate when a tempo change becomes audible', () => {
    const harness = startPlayback({ outputLatency: 0.18 });
    harness.dispatchAction(1, sessionActions.setTempo(60));
    expect(getAnchoredStep(harness.advanceTo(1.055))).toBeCloseTo(7);
    expect(getAnchoredStep(harness.advanceTo(2.18))).toBeCloseTo(12);
  });

  test('follows an audio clock that drifts from the wall clock', () => {
    const harness = startPlayback().advanceTo(1);
    harness.engine.freezeClock();
    harness.stallThread(1, 1.05).engine.start();
    expect(getAnchoredStep(harness.advanceTo(2.05))).toBeCloseTo(16);
  });
});

describe.each<[string, (harness: InstrumentHarness) => void]>([
  ['an interruption', ({ engine }) => engine.emitInterruption()],
  ['suspendAudio', ({ instrument }) => instrument.suspendAudio()],
])('%s', (_name, interruptAudio) => {
  test('discards the pass with its scheduled notes, and silences every voice', () => {
    const harness = startRecording().playNotes(0, 0.1, 48).pressNotes(3, 52).advanceTo(3.9);
    interruptAudio(harness);
    expect(harness.state.transport).toMatchObject({ status: STOPPED_STATUS, passNotes: [] });
    harness.engine.start();
    expect(harness.advanceTo(10).getLayers()).toEqual([]);
    expect(harness.getPlayedNotes(0)).toEqual([]);
    expect(harness.getPlayedNotes('touch').at(-1)).toEqual([3, 3.9, 52]);
  });

  test('keeps a pass that ended during a stall, and closes its held note', () => {
    const harness = startRecording().holdRecord(-1.5).pressNotes(3.5, 60).stallThread(3.9, 4.5);
    interruptAudio(harness);
    expect(harness.getLayers()).toEqual([[[28, 8, 60]]]);
  });

  test('removes the touches: their releases do nothing, and the next touch sounds', () => {
    const harness = new InstrumentHarness().pressNotes(0, 60).advanceTo(1);
    interruptAudio(harness);
    expect(harness.state.notes.touches).toEqual([]);
    harness.engine.calls = [];
    expect(harness.liftTouches(2, 60).engine.calls).toEqual([]);
    const { calls } = harness.pressNotes(3, 60).engine;
    expect(calls.map(({ method }) => method)).toEqual(['start', 'noteOn']);
  });
});

test('clearAllTracks discards the pass, stops and keeps the patch', () => {
  const harness = startRecording({ tracks: [[], [[[0, 32, 36]]]] }).playNotes(0, 1, 60);
  const { patch } = harness.session;
  harness.instrument.clearAllTracks();
  expect(harness.advanceTo(5).status).toEqual(STOPPED_STATUS);
  expect(harness.session.tracks.flatMap(({ layers }) => layers)).toEqual([]);
  expect(harness.session.patch).toBe(patch);
  expect(harness.engine.notes[0]).toMatchObject({ midi: 36, endTime: 3, isFaded: true });
});

test('an opened session plays its own tracks, tempo and loop length', () => {
  const session = createHarnessSession({
    id: 'other',
    tempoBpm: 60,
    loopBars: 1,
    tracks: [[[[4, 1, 36]]]],
  });
  const harness = startRecording().pressNotes(1, 60);
  harness.dispatchAction(2, sessionActions.openSession(session)).liftTouches(3, 60);
  expect(harness.togglePlayback(10).advanceTo(16).getOnsetTimes(0)).toEqual([11, 15]);
  expect(harness.session).toBe(session);
});
