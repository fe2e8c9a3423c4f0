import { CORNER_RADIUS, type Point } from './hexGeometry';

/** Paths are drawn in units in which adjacent hex centres are this far apart. */
export const HEX_UNITS = 1000;

export interface PathSegment {
  command: 'm' | 'l' | 'q' | 'c';
  /** Absolute. The last point is the segment's end. */
  points: Point[];
}

/** Every redraw parses the path text, so this removes what SVG lets it omit. */
function compactPath(path: string): string {
  return path
    .replaceAll('l0 ', 'v')
    .replace(/l(-?\d+) 0(?!\d)/g, 'h$1')
    .replaceAll(' -', '-');
}

/** Relative commands from (0, 0): one `M x y` prefix then positions the whole path. */
export function formatRelativePath(segments: PathSegment[]): string {
  let position: Point = { x: 0, y: 0 };
  let path = '';
  for (const { command, points } of segments) {
    const roundedPoints = points.map(({ x, y }) => ({ x: Math.round(x), y: Math.round(y) }));
    path +=
      command + roundedPoints.map(({ x, y }) => `${x - position.x} ${y - position.y}`).join(' ');
    position = roundedPoints[roundedPoints.length - 1];
  }
  return compactPath(path);
}

const CORNER_ROUNDING = 0.11;

/** A hexagon with rounded corners. `scale` is its width as a fraction of `HEX_UNITS`. */
export function buildHexOutline(scale: number): string {
  const getEdgePoint = (cornerIndex: number, edgeFraction: number): Point => {
    const [start, end] = [cornerIndex, cornerIndex + 1].map((index) => (index * Math.PI) / 3);
    const interpolate = (project: (angle: number) => number): number =>
      scale *
      HEX_UNITS *
      CORNER_RADIUS *
      (project(start) * (1 - edgeFraction) + project(end) * edgeFraction);
    return { x: interpolate(Math.sin), y: -interpolate(Math.cos) };
  };
  const segments = [0, 1, 2, 3, 4, 5].flatMap((index): PathSegment[] => [
    { command: index === 0 ? 'm' : 'l', points: [getEdgePoint(index - 1, 1 - CORNER_ROUNDING)] },
    { command: 'q', points: [getEdgePoint(index, 0), getEdgePoint(index, CORNER_ROUNDING)] },
  ]);
  return `${formatRelativePath(segments)}z`;
}

/** The face of a hex, which leaves a visual gap to its neighbours. */
export const HEX_FACE_OUTLINE = buildHexOutline(0.94);
