import type { ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import Animated, { css } from 'react-native-reanimated';

import { RADII } from '@/src/theme/metrics';
import { useTheme } from '@/src/theme/useTheme';
import { useTransitionMs } from '@/src/theme/useTransitionMs';

import { useWindowEvent } from './useWindowEvent';

const FADE_IN = css.keyframes({ from: { opacity: 0 }, to: { opacity: 1 } });

interface CardProps extends ViewProps {
  /** Called for the Escape key and for VoiceOver's escape gesture. */
  onDismiss?: () => void;
}

/** The background of a panel, dialog or menu. It is solid, because glass cannot fade in. */
export function Card({ style, onDismiss, ...viewProps }: CardProps): ReactNode {
  const colors = useTheme();
  const transitionMs = useTransitionMs();
  useWindowEvent('keydown', ({ key }) => key === 'Escape' && onDismiss?.());
  return (
    <Animated.View
      onAccessibilityEscape={onDismiss}
      style={[
        styles.card,
        {
          backgroundColor: colors.surface,
          boxShadow: `0 0 0 1px ${colors.outline}, 0 4px 14px ${colors.shadow}`,
          animationName: FADE_IN,
          animationDuration: transitionMs,
        },
        style,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({ card: { borderRadius: RADII.panel } });
