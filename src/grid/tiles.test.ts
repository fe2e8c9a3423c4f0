import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { CORNER_RADIUS, findHexAtPoint, getHexCenter } from './hexGeometry';
import { buildHexLabels } from './hexLabels';
import {
  buildTilePaths,
  getHexesPerTileSide,
  getTileBounds,
  getVisibleTileRange,
  listTileHexes,
  listTiles,
} from './tiles';

const VIEWPORT = { width: 852, height: 337 };
const centerCoordinate = fc.integer({ min: -3000, max: 3000 }).map((value) => value / 100);
const views = fc.record({
  q: centerCoordinate,
  r: centerCoordinate,
  hexSizePt: fc.integer({ min: 40, max: 120 }),
});

test('the hex at each viewport corner is drawn exactly once, inside the bounds of its tile', () => {
  const side = fc.constantFrom(-0.5, 0.5);
  fc.assert(
    fc.property(views, side, side, (view, sideX, sideY) => {
      const { hexSizePt } = view;
      const center = getHexCenter(view, hexSizePt);
      const corner = {
        x: center.x + sideX * VIEWPORT.width,
        y: center.y + sideY * VIEWPORT.height,
      };
      const hex = findHexAtPoint(corner, hexSizePt);
      const hexesPerSide = getHexesPerTileSide(hexSizePt);
      const tiles = listTiles(
        getVisibleTileRange(view, VIEWPORT, hexesPerSide),
        hexesPerSide,
      ).filter((tile) => listTileHexes(tile).some(({ q, r }) => q === hex.q && r === hex.r));
      expect(tiles).toHaveLength(1);

      const { left, top, width, height } = getTileBounds(tiles[0], hexSizePt);
      const { x, y } = getHexCenter(hex, hexSizePt);
      expect(Math.min(x - left, left + width - x)).toBeGreaterThanOrEqual(hexSizePt / 2);
      expect(Math.min(y - top, top + height - y)).toBeGreaterThanOrEqual(hexSizePt * CORNER_RADIUS);
    }),
    { numRuns: 500 },
  );
});

test('buildTilePaths groups hexes by degree, out-of-scale and silent', () => {
  // MIDI notes 48, 55, 49, 20, 109 and −22.
  const hexes = [
    [0, 0],
    [2, 0],
    [0, 1],
    [-8, 0],
    [17, 1],
    [-20, 0],
  ].map(([q, r]) => ({ q, r }));
  const paths = buildTilePaths(
    hexes,
    { layout: 'thirdRows', tonic: 0 },
    buildHexLabels({ tonic: 0, mode: 'ionian' }),
  );
  const countHexes = (path) => path.split('M').length - 1;
  expect(paths.facesByDegree.map(countHexes)).toEqual([1, 0, 0, 0, 1, 0, 0]);
  expect([paths.faces.outOfScale, paths.faces.silent].map(countHexes)).toEqual([1, 3]);
  expect(
    [paths.labels.inScale, paths.labels.outOfScale, paths.labels.silent].map(countHexes),
  ).toEqual([2, 1, 2]);
});
