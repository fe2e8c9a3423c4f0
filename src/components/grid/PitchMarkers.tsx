import { memo, type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path } from 'react-native-svg';
import { shallowEqual } from 'react-redux';

import { getCenterHex } from '@/src/grid/gridOffset';
import { buildHexOutline } from '@/src/grid/hexPath';
import { findHexForPitch } from '@/src/music/pitchLayouts';
import type { TrackIndex } from '@/src/session/model';
import { useAppSelector } from '@/src/state/hooks';
import {
  selectHeldPitches,
  selectHexLabels,
  selectSession,
  selectTuning,
} from '@/src/state/selectors';
import { useTheme } from '@/src/theme/useTheme';

import { getHexTransform, HEX_FACE_PATH, HexCanvas, LABEL_PATH_PROPS } from './HexCanvas';
import { Unisons } from './Unisons';

const ARP_RING_PATH = `M0 0${buildHexOutline(0.74)}`;
const DOT_SIZE_PT = 15;
// One position per track along the lower edges of an overlay hex, so that no dot hides another.
const DOT_CENTERS = [
  { x: -24, y: 25 },
  { x: -8, y: 33 },
  { x: 8, y: 33 },
  { x: 24, y: 25 },
];

function PitchMarker({ midi, children }: { midi: number; children: ReactNode }): ReactNode {
  const tuning = useAppSelector(selectTuning);
  const centerRow = useAppSelector((state) => getCenterHex(selectSession(state)).r);
  return (
    <View style={{ transform: getHexTransform(findHexForPitch(midi, tuning, centerRow)) }}>
      <Unisons>{children}</Unisons>
    </View>
  );
}

const LatchedNote = memo(function LatchedNote({ midi }: { midi: number }): ReactNode {
  const { inScale, outOfScale, pressedLabel } = useTheme().grid;
  const { degree, path } = useAppSelector(selectHexLabels)[midi];
  return (
    <PitchMarker midi={midi}>
      <HexCanvas>
        <Path
          testID="latched-note"
          d={HEX_FACE_PATH}
          fill={(degree === null ? outOfScale : inScale).pressedFill}
        />
        <Path d={`M0 0${path}`} stroke={pressedLabel} {...LABEL_PATH_PROPS} />
      </HexCanvas>
    </PitchMarker>
  );
});

export function LatchedNotes(): ReactNode {
  const pitches = useAppSelector((state) => state.notes.latchedPitches);
  return pitches.map((midi, index) => <LatchedNote key={index} midi={midi} />);
}

export function ArpRing(): ReactNode {
  const { pressedLabel, tonicOutline } = useTheme().grid;
  const midi = useAppSelector((state) => state.notes.soundingArpNote?.midi);
  const isHeld = useAppSelector((state) =>
    selectHeldPitches(state).some((pitch) => pitch === midi),
  );
  const color = isHeld ? pressedLabel : tonicOutline;
  const ring = useMemo(
    () => (
      <HexCanvas>
        <Path d={ARP_RING_PATH} fill="none" stroke={color} strokeWidth={55} />
      </HexCanvas>
    ),
    [color],
  );
  return (
    <View style={{ opacity: midi === undefined ? 0 : 1 }}>
      <PitchMarker midi={midi ?? 0}>{ring}</PitchMarker>
    </View>
  );
}

export function LoopDots({ trackIndex }: { trackIndex: TrackIndex }): ReactNode {
  const colors = useTheme();
  const pitches = useAppSelector(
    (state) =>
      state.notes.soundingLoopNotes
        .filter((note) => note.trackIndex === trackIndex)
        .map((note) => note.midi),
    shallowEqual,
  );
  const dot = useMemo(() => {
    const { x, y } = DOT_CENTERS[trackIndex];
    const dotStyle = {
      left: x - DOT_SIZE_PT / 2,
      top: y - DOT_SIZE_PT / 2,
      backgroundColor: colors.tracks[trackIndex],
      borderColor: colors.background,
    };
    return <View testID={`loop-dot-${trackIndex}`} style={[styles.dot, dotStyle]} />;
  }, [colors, trackIndex]);
  // Keyed by index, so that the next note moves a marker instead of mounting one.
  return pitches.map((midi, index) => (
    <PitchMarker key={index} midi={midi}>
      {dot}
    </PitchMarker>
  ));
}

const styles = StyleSheet.create({
  dot: {
    position: 'absolute',
    width: DOT_SIZE_PT,
    height: DOT_SIZE_PT,
    borderRadius: DOT_SIZE_PT / 2,
    borderWidth: 2,
  },
});
