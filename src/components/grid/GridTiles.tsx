import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import type { HexLabel } from '@/src/grid/hexLabels';
import { HEX_UNITS } from '@/src/grid/hexPath';
import {
  buildTilePaths,
  getHexesPerTileSide,
  getTileBounds,
  listTileHexes,
  listTiles,
  type Tile,
  type TileRange,
} from '@/src/grid/tiles';
import type { Tuning } from '@/src/music/pitchLayouts';

import { OVERLAY_HEX_PT } from './HexCanvas';
import { HexPaths } from './HexPaths';

interface TileContent {
  drawnSizePt: number;
  tuning: Tuning;
  labels: HexLabel[];
}

const GridTile = memo(function GridTile({
  drawnSizePt,
  tuning,
  labels,
  ...tile
}: TileContent & Tile): ReactNode {
  const { left, top, width, height } = getTileBounds(tile, drawnSizePt);
  const viewBox = [left, top, width, height].map((value) => (value / drawnSizePt) * HEX_UNITS);
  return (
    <Svg
      width={width}
      height={height}
      viewBox={viewBox.join(' ')}
      style={[styles.tile, { left, top }]}
    >
      <HexPaths {...buildTilePaths(listTileHexes(tile), tuning, labels)} />
    </Svg>
  );
});

/** The static hexes. Each tile is its own `Svg`, so a pan draws only the tiles that it reveals. */
export function GridTiles({ range, ...content }: TileContent & { range: TileRange }): ReactNode {
  const { drawnSizePt } = content;
  // React applies this scale in the same commit as the tiles, so a new size causes no jump.
  return (
    <View
      testID="grid-tiles"
      key={drawnSizePt}
      style={[styles.tiles, { transform: [{ scale: OVERLAY_HEX_PT / drawnSizePt }] }]}
    >
      {listTiles(range, getHexesPerTileSide(drawnSizePt)).map((tile) => (
        <GridTile key={`${tile.column},${tile.row}`} {...tile} {...content} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // In a browser, willChange keeps the drawn tiles as a bitmap, as iOS does for every Svg.
  tiles: { willChange: 'transform' },
  tile: { position: 'absolute' },
});
