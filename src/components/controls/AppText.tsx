import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import { TEXT_STYLES, type TextVariant } from '@/src/theme/typography';
import { useTheme } from '@/src/theme/useTheme';

export const MAX_FONT_SCALE = 1.6;

interface AppTextProps extends TextProps {
  variant: TextVariant;
  color?: string;
}

/** Text that wraps and follows the system text size. */
export function AppText({ variant, color, style, ...textProps }: AppTextProps): ReactNode {
  const colors = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[TEXT_STYLES[variant], { color: color ?? colors.text }, style]}
      {...textProps}
    />
  );
}

/**
 * One line of text in a control of fixed size. `adjustsFontSizeToFit` is unsafe here: combined with
 * a `lineHeight`, it can shrink text to 4 pt on a 3× screen.
 */
export function ControlText(props: AppTextProps): ReactNode {
  return <AppText allowFontScaling={false} numberOfLines={1} {...props} />;
}
