import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useAppSelector } from '@/src/state/hooks';
import { selectLoopSteps } from '@/src/state/selectors';
import { useTheme } from '@/src/theme/useTheme';

import { usePlayheadStep } from './PlayheadProvider';

interface LoopProgressProps {
  testID?: string;
  /** Draws only the leading edge. */
  isLine?: boolean;
}

/** Slides in from the left over one cycle. The parent must clip it. */
export function LoopProgress({ testID, isLine = false }: LoopProgressProps): ReactNode {
  const colors = useTheme();
  const step = usePlayheadStep();
  const loopSteps = useAppSelector(selectLoopSteps);
  const isRecording = useAppSelector((state) => state.transport.status.state === 'recording');
  const progressStyle = useAnimatedStyle(() => {
    const fraction = (Math.max(0, step.get()) % loopSteps) / loopSteps;
    return { transform: [{ translateX: `${(fraction - 1) * 100}%` }] };
  });
  const color = isRecording ? colors.record : colors.accent;
  const fill: StyleProp<ViewStyle> = isLine
    ? { borderRightWidth: 2, borderColor: color }
    : { backgroundColor: color };
  return <Animated.View testID={testID} style={[styles.progress, fill, progressStyle]} />;
}

const styles = StyleSheet.create({
  progress: { position: 'absolute', inset: 0, willChange: 'transform' },
});
