import { Slot, useIsFocused, usePathname } from 'expo-router';
import { type ReactNode, useMemo } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useFrame } from '../app/FrameContext';
import { SaveErrorBanner } from '../app/SaveErrorBanner';
import { GridGestureContext } from '../controls/GridGestureContext';
import { HexGrid } from '../grid/HexGrid';
import { useGridCamera } from '../grid/useGridCamera';
import { useGridTouches } from '../grid/useGridTouches';
import { ChordHint } from './ChordHint';
import { ChordName } from './ChordName';
import { Compass } from './Compass';
import { CountInNumerals } from './CountInNumerals';
import { Magnifier } from './Magnifier';
import { PlayheadProvider } from './PlayheadProvider';
import { type Box, computePlayLayout, getGridViewport } from './playLayout';
import { TopBar } from './TopBar';
import { TrackStrip } from './TrackStrip';
import { useComputerKeyboard } from './useComputerKeyboard';

interface RegionProps {
  box: Box | null;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

function Region({ box, style, children }: RegionProps): ReactNode {
  return box && <View style={[styles.region, box, style]}>{children}</View>;
}

/** A layout route: panels are its child routes, so the grid keeps its touches when one opens. */
export function PlayScreen(): ReactNode {
  const frame = useFrame();
  const layout = computePlayLayout(frame, usePathname());
  const isPlayable = useIsFocused() && !frame.needsRotation;
  const viewport = useMemo(() => getGridViewport(frame), [frame]);
  const camera = useGridCamera();
  const touches = useGridTouches(camera, viewport, isPlayable);
  const gridGestures = useMemo(() => [touches.gesture], [touches]);
  useComputerKeyboard(touches, isPlayable);

  return (
    <GridGestureContext value={gridGestures}>
      <PlayheadProvider>
        <TopBar />
        <HexGrid camera={camera} touches={touches} viewport={viewport} />
        <Region box={layout.compass}>
          <Compass />
        </Region>
        <Region box={layout.magnifier}>
          <Magnifier camera={camera} />
        </Region>
        <Region box={layout.chordName} style={styles.chordName}>
          <ChordName />
        </Region>
        <Region box={layout.trackStrip}>
          <TrackStrip />
        </Region>
        <View style={[styles.region, layout.panel]}>
          <Slot />
        </View>
        <Region box={layout.notices} style={styles.notices}>
          <SaveErrorBanner />
          <CountInNumerals />
          {!layout.panel && <ChordHint />}
        </Region>
        <Region box={layout.notices ? null : layout.panel} style={styles.panelNotices}>
          <SaveErrorBanner />
        </Region>
      </PlayheadProvider>
    </GridGestureContext>
  );
}

const styles = StyleSheet.create({
  region: { position: 'absolute' },
  chordName: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  notices: { alignItems: 'center', gap: 8, pointerEvents: 'none' },
  panelNotices: {
    justifyContent: 'flex-end',
    paddingBottom: 6,
    paddingRight: 180,
    pointerEvents: 'none',
  },
});
