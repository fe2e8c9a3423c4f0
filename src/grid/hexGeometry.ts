import type { AxialCoordinate } from '@/src/music/pitchLayouts';

/** `y` increases downwards, as on screen. */
export interface Point {
  x: number;
  y: number;
}

/** The distance between rows of pointy-top hexes, per unit of flat-to-flat width. */
export const ROW_SPACING = Math.sqrt(3) / 2;
/** The distance from a hex's centre to a corner, per unit of flat-to-flat width. */
export const CORNER_RADIUS = 1 / Math.sqrt(3);

export function getHexCenter({ q, r }: AxialCoordinate, hexWidth: number): Point {
  'worklet';
  return { x: hexWidth * (q + r / 2), y: -ROW_SPACING * hexWidth * r };
}

/** The hex whose centre is nearest to `point`, so the hit test has no gaps. */
export function findHexAtPoint({ x, y }: Point, hexWidth: number): AxialCoordinate {
  'worklet';
  const exactR = -y / (ROW_SPACING * hexWidth);
  const exactQ = x / hexWidth - exactR / 2;
  const exactS = -exactQ - exactR;
  let q = Math.round(exactQ);
  let r = Math.round(exactR);
  const s = Math.round(exactS);
  // Cube coordinates sum to 0: recompute the one that rounding moved furthest.
  const qError = Math.abs(q - exactQ);
  const rError = Math.abs(r - exactR);
  const sError = Math.abs(s - exactS);
  if (qError > rError && qError > sError) q = -r - s;
  else if (rError > sError) r = -q - s;
  return { q: q || 0, r: r || 0 };
}

/** How far `point` lies beyond the nearest edge of `hex`. Negative inside it. */
export function getDistancePastEdge(point: Point, hex: AxialCoordinate, hexWidth: number): number {
  'worklet';
  const center = getHexCenter(hex, hexWidth);
  const distanceX = Math.abs(point.x - center.x);
  const distanceY = Math.abs(point.y - center.y);
  return Math.max(distanceX, distanceX / 2 + distanceY * ROW_SPACING) - hexWidth / 2;
}
