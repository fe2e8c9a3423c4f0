import { memo, type ReactNode } from 'react';
import Animated, {
  type DerivedValue,
  useAnimatedProps,
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';
import { Path } from 'react-native-svg';

import type { HexLabel } from '@/src/grid/hexLabels';
import type { ActiveTouch } from '@/src/grid/touchEvents';
import { findHexForPitch, type Tuning } from '@/src/music/pitchLayouts';
import { useAppSelector } from '@/src/state/hooks';
import { selectHexLabels, selectTuning } from '@/src/state/selectors';
import { useTheme } from '@/src/theme/useTheme';

import { getHexTransform, HEX_FACE_PATH, HexCanvas, LABEL_PATH_PROPS } from './HexCanvas';
import { Unisons } from './Unisons';
import type { GridCamera } from './useGridCamera';
import type { GridTouches } from './useGridTouches';

// An iPad reports at most 11 touches.
const HIGHLIGHT_COUNT = 11;
const UNISON_OPACITY = 0.3;

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface PressedFaceProps {
  note: DerivedValue<ActiveTouch | null>;
  labels: DerivedValue<HexLabel[]>;
  isInScale: boolean;
}

function PressedFace({ note, labels, isInScale }: PressedFaceProps): ReactNode {
  const { inScale, outOfScale, pressedLabel } = useTheme().grid;
  const matchingNote = useDerivedValue(() => {
    const touch = note.get();
    return touch && (labels.get()[touch.midi].degree !== null) === isInScale ? touch : null;
  });
  const style = useAnimatedStyle(() => {
    const touch = matchingNote.get();
    return {
      opacity: touch ? 1 : 0,
      transform: getHexTransform({ q: touch?.hexQ ?? 0, r: touch?.hexR ?? 0 }),
    };
  });
  const labelProps = useAnimatedProps(() => ({
    d: `M0 0${labels.get()[matchingNote.get()?.midi ?? 0].path}`,
  }));
  return (
    <Animated.View style={style}>
      <HexCanvas>
        <Path d={HEX_FACE_PATH} fill={(isInScale ? inScale : outOfScale).pressedFill} />
        <AnimatedPath animatedProps={labelProps} stroke={pressedLabel} {...LABEL_PATH_PROPS} />
      </HexCanvas>
    </Animated.View>
  );
}

interface TouchHighlightProps {
  slotIndex: number;
  pressedNotes: GridTouches['pressedNotes'];
  labels: DerivedValue<HexLabel[]>;
  tuning: DerivedValue<Tuning>;
  centerRow: DerivedValue<number>;
}

const TouchHighlight = memo(function TouchHighlight({
  slotIndex,
  pressedNotes,
  labels,
  tuning,
  centerRow,
}: TouchHighlightProps): ReactNode {
  const { pressedFill } = useTheme().grid.inScale;
  const note = useDerivedValue(() => pressedNotes.get()[slotIndex] ?? null);
  const unisonStyle = useAnimatedStyle(() => {
    const touch = note.get();
    return {
      opacity: touch ? 1 : 0,
      transform: getHexTransform(findHexForPitch(touch?.midi ?? 0, tuning.get(), centerRow.get())),
    };
  });
  return (
    <>
      <Animated.View style={[{ zIndex: -1 }, unisonStyle]}>
        <Unisons>
          <HexCanvas>
            <Path d={HEX_FACE_PATH} fill={pressedFill} fillOpacity={UNISON_OPACITY} />
          </HexCanvas>
        </Unisons>
      </Animated.View>
      <PressedFace note={note} labels={labels} isInScale />
      <PressedFace note={note} labels={labels} isInScale={false} />
    </>
  );
});

/** A fixed pool of overlays that the UI thread moves onto the pressed hexes. */
export function TouchHighlights({
  camera: { view },
  pressedNotes,
}: {
  camera: GridCamera;
  pressedNotes: GridTouches['pressedNotes'];
}): ReactNode {
  const currentLabels = useAppSelector(selectHexLabels);
  const currentTuning = useAppSelector(selectTuning);
  const labels = useDerivedValue(() => currentLabels);
  const tuning = useDerivedValue(() => currentTuning);
  const centerRow = useDerivedValue(() => Math.round(view.get().r));
  return Array.from({ length: HIGHLIGHT_COUNT }, (_, slotIndex) => (
    <TouchHighlight key={slotIndex} {...{ slotIndex, pressedNotes, labels, tuning, centerRow }} />
  ));
}
