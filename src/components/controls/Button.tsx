import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { RADII } from '@/src/theme/metrics';
import { useTheme } from '@/src/theme/useTheme';

import { ControlText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Surface } from './Surface';
import { Touchable, type TouchableProps } from './Touchable';

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  /** `floating` stands on the canvas, `filled` and `option` on a card, `plain` on either. */
  variant?: 'floating' | 'filled' | 'option' | 'plain';
  icon?: IconName;
  iconSize?: number;
  text?: string;
  trailingIcon?: IconName;
  color?: string;
  /** Fills the button with the accent colour. */
  isActive?: boolean;
  faceStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Button({
  variant = 'floating',
  icon,
  iconSize,
  text,
  trailingIcon,
  color,
  isActive = false,
  faceStyle,
  children,
  ...touchableProps
}: ButtonProps): ReactNode {
  const colors = useTheme();
  const contentColor = isActive ? colors.onAccentFill : (color ?? colors.text);
  const hasControlFill = variant === 'filled' || variant === 'option';
  const fill = isActive ? colors.accentFill : hasControlFill ? colors.control : undefined;
  return (
    <Touchable {...touchableProps}>
      {(isPressed) => (
        <>
          {variant === 'floating' && <Surface style={StyleSheet.absoluteFill} />}
          <View
            style={[
              styles.face,
              text !== undefined && styles.textFace,
              variant === 'option' && styles.optionFace,
              { backgroundColor: fill },
              faceStyle,
            ]}
          >
            {isPressed && (
              <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.pressedOverlay }]} />
            )}
            {icon && <Icon name={icon} color={contentColor} size={iconSize} />}
            {text !== undefined && (
              <ControlText
                variant={variant === 'option' ? 'option' : 'button'}
                color={contentColor}
                style={styles.text}
              >
                {text}
              </ControlText>
            )}
            {trailingIcon && <Icon name={trailingIcon} color={contentColor} size={16} />}
            {children}
          </View>
        </>
      )}
    </Touchable>
  );
}

/** The gap between an option's touch target and its face. */
export const OPTION_INSET_PT = 3;

const styles = StyleSheet.create({
  face: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: RADII.button,
    overflow: 'hidden',
  },
  textFace: { paddingHorizontal: 14 },
  optionFace: { margin: OPTION_INSET_PT, paddingHorizontal: 2, borderRadius: RADII.option },
  text: { flexShrink: 1 },
});
