import {
  type AxialCoordinate,
  getPitchAtHex,
  isPlayablePitch,
  type Tuning,
} from '@/src/music/pitchLayouts';

import { findHexAtPoint, getDistancePastEdge, getHexCenter, type Point } from './hexGeometry';
import type { ActiveTouch, TouchChange } from './touchEvents';

const EDGE_HYSTERESIS_PT = 6;
const VIEW_CHANGE_TOLERANCE_PT = 10;

/** What is drawn now. (q, r) is at the centre of the grid, and is fractional during a pan. */
export interface GridView extends AxialCoordinate, Tuning {
  hexSizePt: number;
}

/** `x` and `y` are relative to the centre of the grid. */
export interface PointerSample extends Point {
  id: number;
}

export type PointerPhase = 'down' | 'move' | 'up';

interface TrackedTouch {
  /** Replaced only when the hex or the pitch changes. The pitch may be unplayable. */
  note: ActiveTouch;
  /** The position and the view of the last hit test. */
  point: Point;
  view: GridView;
}

/** A touch keeps its index until it lifts, so each index can own one highlight view. */
export type TouchSlots = (TrackedTouch | null)[];

function areViewsEqual(first: GridView, second: GridView): boolean {
  'worklet';
  return (
    first.q === second.q &&
    first.r === second.r &&
    first.hexSizePt === second.hexSizePt &&
    first.layout === second.layout &&
    first.tonic === second.tonic
  );
}

function trackPointer(
  touch: TrackedTouch | null,
  point: PointerSample,
  view: GridView,
): TrackedTouch {
  'worklet';
  const viewCenter = getHexCenter(view, view.hexSizePt);
  const gridPoint = { x: viewCenter.x + point.x, y: viewCenter.y + point.y };
  if (touch && areViewsEqual(touch.view, view)) {
    const heldHex = { q: touch.note.hexQ, r: touch.note.hexR };
    const distancePastEdge = getDistancePastEdge(gridPoint, heldHex, view.hexSizePt);
    if (distancePastEdge <= EDGE_HYSTERESIS_PT) return { note: touch.note, point, view };
  } else if (touch) {
    const movement = Math.hypot(point.x - touch.point.x, point.y - touch.point.y);
    if (movement <= VIEW_CHANGE_TOLERANCE_PT) return touch;
  }
  const hex = findHexAtPoint(gridPoint, view.hexSizePt);
  const midi = getPitchAtHex(hex, view);
  const isSameNote =
    touch?.note.midi === midi && touch.note.hexQ === hex.q && touch.note.hexR === hex.r;
  return {
    note: isSameNote ? touch.note : { touchId: point.id, hexQ: hex.q, hexR: hex.r, midi },
    point,
    view,
  };
}

export function getPlayableNote(touch: TrackedTouch | null | undefined): ActiveTouch | null {
  'worklet';
  return touch && isPlayablePitch(touch.note.midi) ? touch.note : null;
}

/** A `move` or `up` of an unknown id is ignored, because a cancellation can be reported twice. */
export function updateTouchSlots(
  previousSlots: TouchSlots,
  phase: PointerPhase,
  pointers: PointerSample[],
  view: GridView,
): { slots: TouchSlots; changes: TouchChange[] } {
  'worklet';
  const slots = [...previousSlots];
  const changes: TouchChange[] = [];
  for (const pointer of pointers) {
    const touchId = pointer.id;
    let index = slots.findIndex((slot) => slot?.note.touchId === touchId);
    if (index === -1) {
      if (phase !== 'down') continue;
      index = slots.includes(null) ? slots.indexOf(null) : slots.length;
    } else if (phase !== 'move') {
      // A `down` with a tracked id means that its previous `up` was lost.
      slots[index] = null;
      changes.push({ touchId, midi: null, isLifted: true });
    }
    if (phase === 'up') continue;
    const previousTouch = slots[index] ?? null;
    const touch = trackPointer(previousTouch, pointer, view);
    slots[index] = touch;
    const note = getPlayableNote(touch);
    if (note !== getPlayableNote(previousTouch)) {
      changes.push(note ?? { touchId, midi: null, isLifted: false });
    }
  }
  return { slots, changes };
}
