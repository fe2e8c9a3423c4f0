import NativeSlider from '@react-native-community/slider';
import { type ReactNode, use, useEffect, useMemo } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector, PointerType } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import useLatestCallback from 'use-latest-callback';

import { clampValue } from '@/src/music/math';
import { denormalizeValue, normalizeValue, type NumericRange } from '@/src/session/ranges';
import { TOUCH_TARGET_PT } from '@/src/theme/metrics';
import { useTheme } from '@/src/theme/useTheme';

import { useFrame } from '../app/FrameContext';
import { createArrowKeyProps } from './arrowKeys';
import { GridGestureContext } from './GridGestureContext';

const THUMB_PT = 20;
const INCREMENT_COUNT = 20;
// The library allocates one array element per step on every render, 1000 by default.
const THUMB_POSITION_STEP = 0.005;

export interface SliderProps {
  testID: string;
  label: string;
  value: number;
  valueText: string;
  range: NumericRange;
  onChange: (value: number) => void;
  /** Follows the finger on the UI thread, and returns to null after the last `onChange`. */
  dragValue?: SharedValue<number | null>;
  color?: string;
  style?: StyleProp<ViewStyle>;
  /** Drawn above the track, inside the touch target. */
  children?: ReactNode;
}

/** The library slider only draws: its own touch handling follows the wrong finger in a chord. */
export function Slider({
  testID,
  label,
  value,
  valueText,
  range,
  onChange,
  dragValue,
  color,
  style,
  children,
}: SliderProps): ReactNode {
  const colors = useTheme();
  const { gestureScale } = useFrame();
  const gridGestures = use(GridGestureContext);
  const widthPt = useSharedValue(0);
  const handleChange = useLatestCallback(onChange);
  const handleDragEnd = useLatestCallback(() => dragValue?.set(null));
  const position = normalizeValue(value, range);
  const thumbPosition = useSharedValue(position);
  // The touch's x at position 0.
  const originPt = useSharedValue(0);

  useEffect(() => thumbPosition.set(position), [position, thumbPosition]);

  // A panel that opens mid-drag unmounts the slider before the gesture ends.
  useEffect(() => handleDragEnd, [handleDragEnd]);

  const gesture = useMemo(() => {
    const followTouch = (x: number, pointerType: PointerType): void => {
      'worklet';
      const travelPt = widthPt.get() - THUMB_PT;
      if (pointerType === PointerType.KEY || travelPt <= 0) return;
      const touchValue = denormalizeValue((x / gestureScale - originPt.get()) / travelPt, range);
      dragValue?.set(touchValue);
      scheduleOnRN(handleChange, touchValue);
    };
    // The lift counts too: on web, the move that leaves the control's box is not reported.
    return Gesture.Pan()
      .minDistance(0)
      .maxPointers(1)
      .simultaneousWithExternalGesture(...gridGestures)
      .onBegin(({ x, pointerType }) => {
        // A touch on the thumb keeps its offset. Elsewhere, the thumb's centre jumps to the touch.
        const offsetPt = x / gestureScale - thumbPosition.get() * (widthPt.get() - THUMB_PT);
        originPt.set(offsetPt >= 0 && offsetPt <= THUMB_PT ? offsetPt : THUMB_PT / 2);
        followTouch(x, pointerType);
      })
      .onUpdate((event) => followTouch(event.x, event.pointerType))
      .onTouchesUp((event) => followTouch(event.changedTouches[0].x, event.pointerType))
      .onFinalize(() => scheduleOnRN(handleDragEnd));
  }, [
    dragValue,
    gestureScale,
    gridGestures,
    handleChange,
    handleDragEnd,
    originPt,
    range,
    thumbPosition,
    widthPt,
  ]);

  function incrementValue(direction: number): void {
    const nextValue = denormalizeValue(position + direction / INCREMENT_COUNT, range);
    // At the low end of a logarithmic integer range, one increment rounds to the same value.
    onChange(nextValue === value ? clampValue(value + direction, range.min, range.max) : nextValue);
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        testID={testID}
        accessible
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(position * 100)}
        aria-valuetext={valueText}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          incrementValue(nativeEvent.actionName === 'increment' ? 1 : -1)
        }
        {...createArrowKeyProps(({ q, r }) => incrementValue(q + r))}
        onLayout={({ nativeEvent }) => widthPt.set(nativeEvent.layout.width)}
        style={[styles.target, style]}
      >
        {children}
        <View aria-hidden style={styles.drawing}>
          <NativeSlider
            value={position}
            step={THUMB_POSITION_STEP}
            thumbSize={THUMB_PT}
            minimumTrackTintColor={color ?? colors.accent}
            maximumTrackTintColor={colors.divider}
            thumbTintColor={colors.sliderThumb ?? color ?? colors.accent}
            style={styles.track}
          />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: TOUCH_TARGET_PT,
    justifyContent: 'center',
    pointerEvents: 'box-only',
    cursor: 'pointer',
  },
  drawing: { height: 24, justifyContent: 'center', pointerEvents: 'none' },
  track: { width: '100%' },
});
