import { memo, type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Path } from 'react-native-svg';

import { getHexCenter, ROW_SPACING } from '@/src/grid/hexGeometry';
import { getUnisonOffsets } from '@/src/music/pitchLayouts';
import { TRACK_INDICES } from '@/src/session/model';
import { useAppSelector } from '@/src/state/hooks';
import { selectSession } from '@/src/state/selectors';
import { useTheme } from '@/src/theme/useTheme';

import type { Size } from '../app/frame';
import { HEX_FACE_PATH, HexCanvas, OVERLAY_HEX_PT } from './HexCanvas';
import { ArpRing, LatchedNotes, LoopDots } from './PitchMarkers';
import { TouchHighlights } from './TouchHighlights';
import { UnisonOffsetsContext } from './Unisons';
import type { GridCamera } from './useGridCamera';
import type { GridTouches } from './useGridTouches';
import { VisibleTiles } from './VisibleTiles';

// `findHexForPitch` anchors a marker up to three rows from the centre.
const ANCHOR_ROW_RADIUS = 3;
// Every marker renders when the radius changes, so a zoom changes it in coarse steps.
const ROW_RADIUS_STEP = 5;

function UnisonOffsetsProvider({
  height,
  children,
}: {
  height: number;
  children: ReactNode;
}): ReactNode {
  const layout = useAppSelector((state) => selectSession(state).layout);
  const rowRadius = useAppSelector((state) => {
    const exactRadius = height / 2 / (selectSession(state).hexSizePt * ROW_SPACING);
    return Math.ceil(exactRadius / ROW_RADIUS_STEP) * ROW_RADIUS_STEP;
  });
  const offsets = useMemo(
    () => getUnisonOffsets(layout, rowRadius + ANCHOR_ROW_RADIUS),
    [layout, rowRadius],
  );
  return <UnisonOffsetsContext value={offsets}>{children}</UnisonOffsetsContext>;
}

interface HexGridProps {
  camera: GridCamera;
  touches: GridTouches;
  viewport: Size;
}

export const HexGrid = memo(function HexGrid({
  camera,
  touches,
  viewport,
}: HexGridProps): ReactNode {
  const colors = useTheme();
  const { view } = camera;
  const cameraStyle = useAnimatedStyle(() => {
    const { hexSizePt } = view.get();
    const center = getHexCenter(view.get(), hexSizePt);
    return {
      transform: [
        { translateX: Math.round(viewport.width / 2 - center.x) },
        { translateY: Math.round(viewport.height / 2 - center.y) },
        { scale: hexSizePt / OVERLAY_HEX_PT },
      ],
    };
  });

  return (
    <GestureDetector gesture={touches.gesture} enableContextMenu={false}>
      <View
        testID="hex-grid"
        accessible
        role="application"
        aria-label="Note grid"
        accessibilityHint="Double-tap and hold, then slide to play notes."
        style={styles.grid}
      >
        <Animated.View style={[styles.origin, cameraStyle]}>
          <VisibleTiles camera={camera} viewport={viewport} />
          <UnisonOffsetsProvider height={viewport.height}>
            <View collapsable={false}>
              <TouchHighlights camera={camera} pressedNotes={touches.pressedNotes} />
            </View>
            <LatchedNotes />
            <HexCanvas>
              <Path
                testID="root-hex"
                d={HEX_FACE_PATH}
                fill="none"
                stroke={colors.grid.tonicOutline}
                strokeWidth={52}
              />
            </HexCanvas>
            <ArpRing />
            {TRACK_INDICES.map((trackIndex) => (
              <LoopDots key={trackIndex} trackIndex={trackIndex} />
            ))}
          </UnisonOffsetsProvider>
        </Animated.View>
      </View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  grid: { flex: 1, overflow: 'hidden' },
  // Has no size: its descendants are positioned from the centre of the root hex.
  origin: { width: 0, height: 0, pointerEvents: 'none' },
});
