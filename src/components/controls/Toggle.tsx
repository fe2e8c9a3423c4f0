import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { useTheme } from '@/src/theme/useTheme';
import { useTransitionMs } from '@/src/theme/useTransitionMs';

import { ControlText } from './AppText';
import { Touchable } from './Touchable';

interface ToggleProps {
  testID: string;
  label: string;
  isLabelVisible?: boolean;
  isOn: boolean;
  onToggle: () => void;
}

export function Toggle({ testID, label, isLabelVisible, isOn, onToggle }: ToggleProps): ReactNode {
  const colors = useTheme();
  const transitionDuration = useTransitionMs();
  return (
    <Touchable
      testID={testID}
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={onToggle}
      style={styles.target}
    >
      {(isPressed) => (
        <>
          {isLabelVisible && (
            <ControlText variant="label" color={colors.secondaryText}>
              {label}
            </ControlText>
          )}
          <Animated.View
            style={[
              styles.track,
              {
                backgroundColor: isOn ? colors.accentFill : colors.divider,
                transitionProperty: 'backgroundColor',
                transitionDuration,
              },
            ]}
          >
            <Animated.View
              style={[
                styles.thumb,
                {
                  backgroundColor: colors.onAccentFill,
                  transform: [{ translateX: isOn ? 18 : 0 }, { scale: isPressed ? 0.85 : 1 }],
                  transitionProperty: 'transform',
                  transitionDuration,
                },
              ]}
            />
          </Animated.View>
        </>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  track: { width: 44, height: 26, padding: 2, borderRadius: 13 },
  thumb: { width: 22, height: 22, borderRadius: 11 },
});
