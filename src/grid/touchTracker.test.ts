import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { findHexAtPoint, getDistancePastEdge } from './hexGeometry';
import { getPlayableNote, updateTouchSlots } from './touchTracker';

const VIEW = { q: 0, r: 0, hexSizePt: 64, layout: 'thirdRows', tonic: 0 };
const position = fc.double({ min: -900, max: 900, noNaN: true });

function createTracker() {
  const tracker = {
    slots: [],
    sendPointer(phase, { id = 0, x = 0, y = 0 }, view = VIEW) {
      const { slots, changes } = updateTouchSlots(tracker.slots, phase, [{ id, x, y }], view);
      tracker.slots = slots;
      return changes;
    },
  };
  return tracker;
}

test('the hit test has no gaps: every point lies inside the hex that it returns', () => {
  fc.assert(
    fc.property(position, position, fc.integer({ min: 40, max: 120 }), (x, y, hexSizePt) => {
      expect(
        getDistancePastEdge({ x, y }, findHexAtPoint({ x, y }, hexSizePt), hexSizePt),
      ).toBeLessThan(1e-9);
    }),
  );
});

test('a touch up and to the right of the root plays the hex one row up', () => {
  expect(createTracker().sendPointer('down', { x: 32, y: -55 })).toEqual([
    { touchId: 0, hexQ: 0, hexR: 1, midi: 49 },
  ]);
});

test('a slide changes hex only 6 pt past the edge', () => {
  const { sendPointer } = createTracker();
  expect(sendPointer('down', { x: 29 })).toMatchObject([{ midi: 48 }]);
  expect([35, 29, 35, 38].flatMap((x) => sendPointer('move', { x }))).toEqual([]);
  expect(sendPointer('move', { x: 39 })).toMatchObject([{ midi: 52 }]);
});

test('a slide onto a silent hex releases the note, and a slide back starts one', () => {
  const { sendPointer } = createTracker();
  expect(sendPointer('down', { x: -7 * 64 })).toMatchObject([{ midi: 24 }]);
  expect(sendPointer('move', { x: -8 * 64 })).toEqual([
    { touchId: 0, midi: null, isLifted: false },
  ]);
  expect(sendPointer('move', { x: -9 * 64 })).toEqual([]);
  expect(sendPointer('move', { x: -7 * 64 })).toMatchObject([{ midi: 24 }]);
});

test.each([
  [{ q: 1 }, 59],
  [{ hexSizePt: 120 }, 52],
  [{ layout: 'tonnetz' }, 62],
  [{ tonic: 2 }, 57],
])(
  'after the view change %o, a touch keeps its pitch until it moves over 10 pt',
  (change, expectedMidi) => {
    const { sendPointer } = createTracker();
    const changedView = { ...VIEW, ...change };
    expect(sendPointer('down', { x: 128 })).toMatchObject([{ midi: 55 }]);
    expect([131, 135, 138].flatMap((x) => sendPointer('move', { x }, changedView))).toEqual([]);
    expect(sendPointer('move', { x: 139 }, changedView)).toMatchObject([{ midi: expectedMidi }]);
  },
);

test('a repeated up and a move after the up are ignored', () => {
  const { sendPointer } = createTracker();
  sendPointer('down', {});
  expect(sendPointer('up', {})).toEqual([{ touchId: 0, midi: null, isLifted: true }]);
  expect([...sendPointer('up', {}), ...sendPointer('move', { x: 64 })]).toEqual([]);
});

test('a down that reuses a tracked id releases the previous note first', () => {
  const { sendPointer } = createTracker();
  sendPointer('down', {});
  expect(sendPointer('down', { x: 64 })).toMatchObject([{ midi: null }, { midi: 52 }]);
});

test('the emitted changes always reproduce the tracked notes', () => {
  const events = fc.array(
    fc.record({
      phase: fc.constantFrom('down', 'move', 'up'),
      id: fc.nat(9),
      x: position,
      y: position,
      tonic: fc.nat(1),
    }),
    { maxLength: 80, size: 'max' },
  );
  fc.assert(
    fc.property(events, (sequence) => {
      const tracker = createTracker();
      const notesByTouchId = new Map();
      for (const { phase, tonic, ...pointer } of sequence) {
        for (const change of tracker.sendPointer(phase, pointer, { ...VIEW, tonic })) {
          if (change.midi === null) notesByTouchId.delete(change.touchId);
          else notesByTouchId.set(change.touchId, change);
        }
      }
      expect(new Set(notesByTouchId.values())).toEqual(
        new Set(tracker.slots.map(getPlayableNote).filter(Boolean)),
      );
      expect(tracker.slots.length).toBeLessThanOrEqual(10);
    }),
  );
});
