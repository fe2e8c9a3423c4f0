import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useAnimatedStyle } from 'react-native-reanimated';

import { getCenterPitch } from '@/src/grid/gridOffset';
import { formatNoteName } from '@/src/music/noteNames';
import { useAppDispatch, useAppSelector } from '@/src/state/hooks';
import { selectKey, selectSession } from '@/src/state/selectors';
import { sessionActions } from '@/src/state/sessionSlice';
import { panGrid } from '@/src/state/thunks';

import { ARROW_KEY_STEPS, createArrowKeyProps } from '../controls/arrowKeys';
import { playLightHaptic } from '../controls/haptics';
import { CompassFace } from './CompassFace';
import { COMPASS_SIZE_PT } from './playLayout';
import { useCompassGesture } from './useCompassGesture';

const ACCESSIBILITY_ACTIONS = [
  { name: 'ArrowUp', label: 'Pan up' },
  { name: 'ArrowDown', label: 'Pan down' },
  { name: 'ArrowLeft', label: 'Pan left' },
  { name: 'ArrowRight', label: 'Pan right' },
  { name: 'activate', label: 'Return to the root' },
];

export const Compass = memo(function Compass(): ReactNode {
  const dispatch = useAppDispatch();
  const centerPitch = useAppSelector((state) => getCenterPitch(selectSession(state)));
  const noteName = formatNoteName(centerPitch, useAppSelector(selectKey));

  function resetOffset(): void {
    dispatch(sessionActions.setGridOffset({ gridOffsetQ: 0, gridOffsetR: 0 }));
    playLightHaptic();
  }

  const { gesture, knobX, knobY } = useCompassGesture(resetOffset);
  const knobStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: knobX.get() }, { translateY: knobY.get() }],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View
        testID="compass"
        accessible
        role="button"
        aria-label={`Compass, centre note ${noteName}`}
        accessibilityHint="Returns to the root note."
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => {
          const steps = ARROW_KEY_STEPS[nativeEvent.actionName];
          if (steps) dispatch(panGrid(steps));
          else resetOffset();
        }}
        {...createArrowKeyProps((steps) => dispatch(panGrid(steps)))}
        style={styles.compass}
      >
        <CompassFace noteName={noteName} knobStyle={knobStyle} />
      </View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  compass: { borderRadius: COMPASS_SIZE_PT / 2, pointerEvents: 'box-only', cursor: 'pointer' },
});
