/** A finger, the mouse or a computer key on a playable hex. The root hex is (0, 0). */
export interface ActiveTouch {
  touchId: number;
  hexQ: number;
  hexR: number;
  midi: number;
}

/** The touch lifted, was cancelled or slid onto a silent hex. */
export interface TouchRelease {
  touchId: number;
  midi: null;
  /** False when the touch is still down on a silent hex. */
  isLifted: boolean;
}

/** An `ActiveTouch` whose `touchId` is already down is a slide: it replaces that touch's note. */
export type TouchChange = ActiveTouch | TouchRelease;
