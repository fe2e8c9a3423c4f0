import { type ReactNode, use, useMemo, useState } from 'react';
import {
  type AccessibilityProps,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import useLatestCallback from 'use-latest-callback';

import { getTimestampMs } from '@/src/runtime/systemClock';
import { DISABLED_OPACITY, TOUCH_TARGET_PT } from '@/src/theme/metrics';

import { GridGestureContext } from './GridGestureContext';

export const HOLD_MS = 500;
const MAX_PRESS_MS = 60_000;
const MAX_MOVEMENT_PT = 24;

export interface TouchableProps extends AccessibilityProps {
  testID?: string;
  isDisabled?: boolean;
  /** `timestampMs` is taken on the UI thread, so a busy JS thread does not shift it. */
  onPress: (timestampMs: number) => void;
  /** Calls `onPress` on touch-down instead of on release. */
  isImmediate?: boolean;
  /** Requires `isImmediate`. */
  onHold?: () => void;
  /** Lets a browser scroll the enclosing list from a touch that starts here. */
  isInScrollView?: boolean;
  style?: StyleProp<ViewStyle>;
  children: (isPressed: boolean) => ReactNode;
}

/** The touch target of every button and toggle. It works while other fingers hold notes. */
export function Touchable({
  isDisabled = false,
  onPress,
  isImmediate = false,
  onHold,
  isInScrollView = false,
  style,
  children,
  ...viewProps
}: TouchableProps): ReactNode {
  const gridGestures = use(GridGestureContext);
  const [isPressed, setIsPressed] = useState(false);
  const handlePress = useLatestCallback(onPress);
  const handleHold = useLatestCallback(() => onHold?.());

  const gesture = useMemo(() => {
    const pressGesture = isImmediate
      ? Gesture.LongPress().minDuration(HOLD_MS).maxDistance(TOUCH_TARGET_PT)
      : Gesture.Tap().maxDuration(MAX_PRESS_MS).maxDistance(MAX_MOVEMENT_PT);
    return pressGesture
      .enabled(!isDisabled)
      .shouldCancelWhenOutside(false)
      .simultaneousWithExternalGesture(...gridGestures)
      .onBegin(({ numberOfPointers }) => {
        'worklet';
        // iOS begins a long press again when a second finger lands.
        if (isImmediate && numberOfPointers <= 1) scheduleOnRN(handlePress, getTimestampMs());
        scheduleOnRN(setIsPressed, true);
      })
      .onStart(() => {
        'worklet';
        if (isImmediate) scheduleOnRN(handleHold);
        else scheduleOnRN(handlePress, getTimestampMs());
      })
      .onFinalize(() => {
        'worklet';
        scheduleOnRN(setIsPressed, false);
      });
  }, [gridGestures, handleHold, handlePress, isDisabled, isImmediate]);

  return (
    <GestureDetector gesture={gesture} touchAction={isInScrollView ? 'pan-y' : 'none'}>
      <View
        accessible
        role="button"
        aria-disabled={isDisabled}
        tabIndex={isDisabled ? -1 : 0}
        onAccessibilityTap={isDisabled ? undefined : () => handlePress(getTimestampMs())}
        style={[styles.target, isDisabled && styles.disabled, style]}
        {...viewProps}
      >
        {children(isPressed && !isDisabled)}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  // box-only: on web, a child that captured the pointer would lose the touch when it unmounts.
  target: {
    minWidth: TOUCH_TARGET_PT,
    minHeight: TOUCH_TARGET_PT,
    pointerEvents: 'box-only',
    cursor: 'pointer',
  },
  disabled: { opacity: DISABLED_OPACITY, cursor: 'auto' },
});
