import {
  type AxialCoordinate,
  getPitchAtHex,
  isPlayablePitch,
  type Tuning,
} from '@/src/music/pitchLayouts';

import { CORNER_RADIUS, getHexCenter, ROW_SPACING } from './hexGeometry';
import type { HexLabel } from './hexLabels';
import { HEX_FACE_OUTLINE, HEX_UNITS } from './hexPath';

// Smaller tiles mean more elements per redraw, and larger ones more hexes off screen.
const TILE_WIDTH_PT = 320;
// Beyond the partly visible hexes, so that a tile is drawn before a pan reveals it.
const OVERSCAN_HEXES = 0.5;

/** A block of `hexesPerSide`² hexes. Tile (0, 0) has the root in its lower-left corner. */
export interface Tile {
  column: number;
  row: number;
  hexesPerSide: number;
}

/** Inclusive bounds, as a flat array that a worklet can compare cheaply. */
export type TileRange = [minColumn: number, maxColumn: number, minRow: number, maxRow: number];

type HexClass = 'inScale' | 'outOfScale' | 'silent';

/** One SVG path per colour, in `HEX_UNITS` from the root. Unused colours are empty strings. */
export interface TilePaths {
  facesByDegree: string[];
  faces: Record<Exclude<HexClass, 'inScale'>, string>;
  labels: Record<HexClass, string>;
}

export function getHexesPerTileSide(hexSizePt: number): number {
  'worklet';
  return Math.max(3, Math.round(TILE_WIDTH_PT / hexSizePt));
}

export function getVisibleTileRange(
  view: AxialCoordinate & { hexSizePt: number },
  viewport: { width: number; height: number },
  hexesPerSide: number,
): TileRange {
  'worklet';
  const centerColumn = view.q + view.r / 2;
  const columnRadius = viewport.width / 2 / view.hexSizePt + OVERSCAN_HEXES;
  const rowRadius =
    (viewport.height / 2 / view.hexSizePt + CORNER_RADIUS) / ROW_SPACING + OVERSCAN_HEXES;
  // The hexes of column c span c − 0.5 to c + 1, because odd rows are shifted right.
  return [
    Math.ceil(centerColumn - columnRadius - 1),
    Math.floor(centerColumn + columnRadius + 0.5),
    Math.ceil(view.r - rowRadius),
    Math.floor(view.r + rowRadius),
  ].map((hexIndex) => Math.floor(hexIndex / hexesPerSide)) as TileRange;
}

export function listTiles(
  [minColumn, maxColumn, minRow, maxRow]: TileRange,
  hexesPerSide: number,
): Tile[] {
  const tiles: Tile[] = [];
  for (let row = minRow; row <= maxRow; row++) {
    for (let column = minColumn; column <= maxColumn; column++)
      tiles.push({ column, row, hexesPerSide });
  }
  return tiles;
}

export function listTileHexes({ column, row, hexesPerSide }: Tile): AxialCoordinate[] {
  return Array.from({ length: hexesPerSide ** 2 }, (_, index) => {
    const r = row * hexesPerSide + Math.floor(index / hexesPerSide);
    return { q: column * hexesPerSide + (index % hexesPerSide) - Math.floor(r / 2), r };
  });
}

/** The box of `tile` relative to the root, on whole points so that it is not resampled. */
export function getTileBounds(
  { column, row, hexesPerSide }: Tile,
  hexSizePt: number,
): { left: number; top: number; width: number; height: number } {
  const topRow = (row + 1) * hexesPerSide - 1;
  return {
    left: Math.floor((column * hexesPerSide - 0.5) * hexSizePt),
    top: Math.floor(-(topRow * ROW_SPACING + CORNER_RADIUS) * hexSizePt),
    width: Math.ceil((hexesPerSide + 0.5) * hexSizePt) + 1,
    height: Math.ceil(((hexesPerSide - 1) * ROW_SPACING + 2 * CORNER_RADIUS) * hexSizePt) + 1,
  };
}

export function buildTilePaths(
  hexes: AxialCoordinate[],
  tuning: Tuning,
  labels: HexLabel[],
): TilePaths {
  const paths: TilePaths = {
    facesByDegree: Array<string>(7).fill(''),
    faces: { outOfScale: '', silent: '' },
    labels: { inScale: '', outOfScale: '', silent: '' },
  };
  for (const hex of hexes) {
    const { x, y } = getHexCenter(hex, HEX_UNITS);
    const origin = `M${x} ${Math.round(y)}`;
    const midi = getPitchAtHex(hex, tuning);
    // Undefined outside the MIDI range.
    const label: HexLabel | undefined = labels[midi];
    let hexClass: HexClass = 'inScale';
    if (isPlayablePitch(midi) && label.degree !== null) {
      paths.facesByDegree[label.degree] += origin + HEX_FACE_OUTLINE;
    } else {
      hexClass = isPlayablePitch(midi) ? 'outOfScale' : 'silent';
      paths.faces[hexClass] += origin + HEX_FACE_OUTLINE;
    }
    if (label) paths.labels[hexClass] += origin + label.path;
  }
  return paths;
}
