import { GlassView, isGlassEffectAPIAvailable } from 'expo-glass-effect';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { RADII } from '@/src/theme/metrics';
import { useTheme } from '@/src/theme/useTheme';

/** The rounded background of a floating control: glass on iOS 26 and later, otherwise solid. */
export function Surface({ style, ...viewProps }: ViewProps): ReactNode {
  const colors = useTheme();
  const shape = { borderRadius: RADII.button };
  if (isGlassEffectAPIAvailable()) {
    return <GlassView tintColor={`${colors.surface}E6`} style={[shape, style]} {...viewProps} />;
  }
  const solidFill = {
    backgroundColor: colors.surface,
    boxShadow: `inset 0 0 0 1px ${colors.outline}, 0 1px 4px ${colors.shadow}`,
  };
  return <View style={[shape, solidFill, style]} {...viewProps} />;
}
