import { type ReactNode, useState } from 'react';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { getCenterHex } from '@/src/grid/gridOffset';
import { getHexesPerTileSide, getVisibleTileRange } from '@/src/grid/tiles';
import { useAppSelector, useAppStore } from '@/src/state/hooks';
import { selectHexLabels, selectSession, selectTuning } from '@/src/state/selectors';

import type { Size } from '../app/frame';
import { GridTiles } from './GridTiles';
import type { GridCamera } from './useGridCamera';

// A zoom scales the drawn tiles up to this ratio, which bounds both their blur and their memory.
const MAX_TILE_SCALE = 1.75;

/** Follows the camera on the UI thread, and renders only when the set of tiles changes. */
export function VisibleTiles({
  camera,
  viewport,
}: {
  camera: GridCamera;
  viewport: Size;
}): ReactNode {
  const store = useAppStore();
  const tuning = useAppSelector(selectTuning);
  const labels = useAppSelector(selectHexLabels);
  const [tiles, setTiles] = useState(() => {
    const session = selectSession(store.getState());
    const { hexSizePt } = session;
    const view = { ...getCenterHex(session), hexSizePt };
    return {
      drawnSizePt: hexSizePt,
      range: getVisibleTileRange(view, viewport, getHexesPerTileSide(hexSizePt)),
    };
  });
  const requestedTiles = useSharedValue(tiles);
  const { view, draggedSizePt } = camera;

  useAnimatedReaction(
    () => ({ currentView: view.get(), isZooming: draggedSizePt.get() !== null }),
    ({ currentView, isZooming }) => {
      const previous = requestedTiles.get();
      const scale = currentView.hexSizePt / previous.drawnSizePt;
      const canScale = isZooming && Math.max(scale, 1 / scale) < MAX_TILE_SCALE;
      const drawnSizePt = canScale ? previous.drawnSizePt : currentView.hexSizePt;
      const range = getVisibleTileRange(currentView, viewport, getHexesPerTileSide(drawnSizePt));
      if (drawnSizePt === previous.drawnSizePt && range.join() === previous.range.join()) return;
      requestedTiles.set({ drawnSizePt, range });
      scheduleOnRN(setTiles, { drawnSizePt, range });
    },
  );

  return <GridTiles {...tiles} tuning={tuning} labels={labels} />;
}
