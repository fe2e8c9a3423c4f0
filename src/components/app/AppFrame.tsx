import { type ReactNode, useMemo } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/src/theme/useTheme';

import { computeFrame } from './frame';
import { FrameContext } from './FrameContext';
import { MessageView } from './MessageView';

/** Keeps the landscape layout in a window of any shape. `children` stay mounted throughout. */
export function AppFrame({ children }: { children: ReactNode }): ReactNode {
  const colors = useTheme();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const frame = useMemo(() => {
    const computedFrame = computeFrame({ width, height }, insets);
    return { ...computedFrame, gestureScale: Platform.OS === 'web' ? computedFrame.scale : 1 };
  }, [height, insets, width]);

  return (
    <View role="main" style={[styles.window, { backgroundColor: colors.background }]}>
      <View
        aria-hidden={frame.needsRotation}
        style={[
          styles.frame,
          frame.needsRotation && styles.hidden,
          {
            // At a fractional origin, iOS can round a paragraph's height down and drop its last line.
            left: Math.round((width - frame.width) / 2),
            top: Math.round((height - frame.height) / 2),
            width: frame.width,
            height: frame.height,
            transform: [{ scale: frame.scale }],
          },
        ]}
      >
        <FrameContext value={frame}>{children}</FrameContext>
      </View>
      {frame.needsRotation && (
        <MessageView
          testID="rotate-view"
          icon="rotate"
          title="Turn your device"
          message="Tonecomb plays in landscape. Turn your device sideways, or make this window wider."
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, overflow: 'hidden' },
  // Not `display: 'none'`, with which iOS destroys the views that the gestures are attached to.
  hidden: { opacity: 0, visibility: 'hidden', pointerEvents: 'none' },
  frame: { position: 'absolute', overflow: 'hidden' },
});
