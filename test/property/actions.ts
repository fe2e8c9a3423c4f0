import * as fc from 'fast-check';

import { ARP_DIRECTIONS, ARP_OCTAVES, ARP_RATES, TRACK_INDICES } from '@/src/session/model';
import { sessionActions } from '@/src/state/sessionSlice';
import { changeLoopBars } from '@/src/state/thunks';
import { transportActions } from '@/src/state/transportSlice';

import type { InstrumentHarness } from '../InstrumentHarness';

export const TOUCH_IDS = [0, 1, 2];

// Few pitches and short loops make collisions and loop boundaries frequent.
const midi = fc.constantFrom(48, 52, 60, 108);
const loopBars = fc.constantFrom(1 as const, 1 as const, 2 as const);
const touchId = fc.constantFrom(...TOUCH_IDS);
const trackIndex = fc.constantFrom(0, 0, ...TRACK_INDICES);
const tempoBpm = fc.oneof(fc.constantFrom(120, 240), fc.integer({ min: 40, max: 240 }));
const outputLatency = fc.constantFrom(0, 0.02, 0.18);
const arp = fc.record(
  {
    enabled: fc.boolean(),
    latch: fc.boolean(),
    rate: fc.constantFrom(...ARP_RATES),
    octaves: fc.constantFrom(...ARP_OCTAVES),
    direction: fc.constantFrom(...ARP_DIRECTIONS),
  },
  { requiredKeys: [] },
);
const layer = fc.array(fc.tuple(fc.nat(15), fc.integer({ min: 1, max: 16 }), midi), {
  minLength: 1,
  maxLength: 4,
});

const storeAction = fc.oneof(
  tempoBpm.map(sessionActions.setTempo),
  arp.map(sessionActions.updateArp),
  trackIndex.map(sessionActions.undoLayer),
  trackIndex.map(sessionActions.redoLayer),
  trackIndex.map(sessionActions.clearTrack),
  trackIndex.map(transportActions.armTrack),
  fc.record({ trackIndex, muted: fc.boolean() }).map(sessionActions.setTrackMuted),
  fc.constantFrom(sessionActions.toggleCountIn(), sessionActions.toggleMetronome()),
);

function defineAction(weight: number, type: keyof typeof ACTION_HANDLERS, fields = {}) {
  const arbitrary = fc.record({
    type: fc.constant(type),
    /** The time since the previous action. Multiples of 125 ms coincide with steps. */
    delayMs: fc.oneof(fc.nat(70), fc.nat(1200), fc.constantFrom(0, 125, 250, 1000)),
    ...fields,
  });
  return { weight, arbitrary };
}

export const ACTION_HANDLERS = {
  moveTouch: (harness, action) =>
    harness.moveTouch(harness.time - action.ageSeconds, action.touchId, action.midi),
  liftTouch: (harness, action) =>
    harness.liftTouches(harness.time - action.ageSeconds, action.touchId),
  pressRecord: (harness, action) => harness.pressRecord(harness.time - action.ageSeconds),
  holdRecord: ({ instrument }) => instrument.holdRecord(),
  togglePlayback: ({ instrument }) => instrument.togglePlayback(),
  clearAllTracks: ({ instrument }) => instrument.clearAllTracks(),
  undoRecording: ({ instrument }, action) => instrument.undoRecording(action.trackIndex),
  suspendAudio: ({ instrument }) => instrument.suspendAudio(),
  emitInterruption: ({ engine }) => engine.emitInterruption(),
  dispatchAction: ({ store }, action) => store.dispatch(action.storeAction),
  changeLoopBars: ({ store }, action) => store.dispatch(changeLoopBars(action.loopBars)),
  setLatency: ({ engine }, action) => (engine.outputLatency = action.outputLatency),
  stallThread: ({ clock }, action) => clock.stallThread(action.durationMs),
} satisfies Record<string, (harness: InstrumentHarness, action) => unknown>;

const ageSeconds = fc.constantFrom(0, 0, 0, 0.04, 0.3);

export const actionsArbitrary = fc.array(
  fc.oneof(
    defineAction(24, 'moveTouch', { touchId, midi: fc.option(midi, { freq: 10 }), ageSeconds }),
    defineAction(20, 'liftTouch', { touchId, ageSeconds }),
    defineAction(12, 'pressRecord', { ageSeconds }),
    defineAction(5, 'holdRecord'),
    defineAction(4, 'togglePlayback'),
    defineAction(4, 'undoRecording', { trackIndex }),
    defineAction(1, 'clearAllTracks'),
    defineAction(1, 'suspendAudio'),
    defineAction(1, 'emitInterruption'),
    defineAction(36, 'dispatchAction', { storeAction }),
    defineAction(2, 'changeLoopBars', { loopBars }),
    defineAction(3, 'setLatency', { outputLatency }),
    defineAction(5, 'stallThread', { durationMs: fc.oneof(fc.nat(250), fc.nat(2500)) }),
  ),
  { maxLength: 80, size: 'max' },
);

export const optionsArbitrary = fc.record({
  tempoBpm,
  loopBars,
  arp,
  outputLatency,
  countIn: fc.boolean(),
  bufferSeconds: fc.constantFrom(0, 0.005, 0.012),
  tracks: fc.array(fc.array(layer, { maxLength: 3 }), { maxLength: 2 }),
});
