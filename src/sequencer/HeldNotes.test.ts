import { expect, test } from 'vitest';

import { sessionActions } from '@/src/state/sessionSlice';
import { createHarnessSession, InstrumentHarness } from '@/test/InstrumentHarness';

const arp = { enabled: true, latch: true };

test('lifting C, E and G at 0, 40 and 300 ms keeps all three', () => {
  const harness = new InstrumentHarness({ arp, initialTime: -1 }).pressNotes(-0.03, 48, 52, 55);
  harness.liftTouches(0, 48).liftTouches(0.04, 52).liftTouches(0.3, 55).advanceTo(1.25);
  expect(harness.state.notes.latchedPitches).toEqual([48, 52, 55]);
  expect(harness.getPlayedPitches('arpeggio')).toEqual([48, 52, 55, 48, 52, 55]);
});

test('a touch with no other touch down replaces the set on the same step grid', () => {
  const harness = new InstrumentHarness({ arp })
    .playNotes(0, 0.1, 48, 52)
    .playNotes(0.4, 0.5, 50, 57);
  expect(harness.advanceTo(0.8).getPlayedPitches('arpeggio')).toEqual([48, 52, 50, 57]);
  expect(harness.getOnsetTimes('arpeggio')).toEqual([0.03, 0.28, 0.53, 0.78]);
});

test('a touch while another is down adds to the set', () => {
  const harness = new InstrumentHarness({ arp }).pressNotes(0, 48).playNotes(1, 2, 55);
  expect(harness.playNotes(3, 4, 52).state.notes.latchedPitches).toEqual([48, 52, 55]);
});

test('a slide replaces only the note of its touch, also across a silent hex', () => {
  const harness = new InstrumentHarness({ arp }).moveTouch(0, 1, 48).playNotes(0, 1, 55);
  expect(harness.moveTouch(2, 1, 50).state.notes.latchedPitches).toEqual([50, 55]);
  expect(harness.moveTouch(3, 1, null).state.notes.latchedPitches).toEqual([55]);
  expect(harness.moveTouch(4, 1, 52).state.notes.latchedPitches).toEqual([52, 55]);
});

test.each<[string, (harness: InstrumentHarness) => void]>([
  ['Stop', ({ instrument }) => instrument.stopTransport()],
  ['arpeggiator off', ({ store }) => store.dispatch(sessionActions.updateArp({ enabled: false }))],
  ['latch off', ({ store }) => store.dispatch(sessionActions.updateArp({ latch: false }))],
  ['an interruption', ({ engine }) => engine.emitInterruption()],
  [
    'opening a session',
    ({ store }) =>
      store.dispatch(sessionActions.openSession(createHarnessSession({ id: 'other', arp }))),
  ],
])('%s clears the latched notes', (_name, clearLatch) => {
  const harness = new InstrumentHarness({ arp }).playNotes(0, 0.1, 48).advanceTo(0.2);
  clearLatch(harness);
  harness.dispatchAction(1, sessionActions.updateArp(arp)).advanceTo(2);
  expect(harness.state.notes).toMatchObject({ latchedPitches: [], soundingArpNote: null });
  expect(harness.getPlayedNotes('arpeggio')).toEqual([[0.03, 0.2, 48]]);
  expect(harness.clock.pendingTimerCount).toBe(0);
});

test('latch off keeps the touches that are down, and latch on latches them', () => {
  const harness = new InstrumentHarness({ arp }).pressNotes(0, 48).playNotes(0, 0.1, 52);
  harness.dispatchAction(0.2, sessionActions.updateArp({ latch: false })).advanceTo(0.6);
  expect(harness.getPlayedPitches('arpeggio')).toEqual([48, 48, 48]);
  harness.dispatchAction(0.6, sessionActions.updateArp({ latch: true })).liftTouches(0.7, 48);
  expect(harness.state.notes.latchedPitches).toEqual([48]);
});

test('a session that opens with the latch on is silent', () => {
  const harness = new InstrumentHarness({ arp }).advanceTo(1);
  expect(harness.engine.notes).toEqual([]);
  expect(harness.clock.pendingTimerCount).toBe(0);
});
