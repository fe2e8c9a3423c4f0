import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Button, OPTION_INSET_PT } from './Button';
import type { IconName } from './Icon';

interface OptionPillsProps<Value> {
  /** Each pill's testID is `${testIDPrefix}-${value}`. */
  testIDPrefix: string;
  label: string;
  values: readonly Value[];
  selectedValue: Value | undefined;
  onSelect: (value: Value) => void;
  getText?: (value: Value) => string;
  /** Replaces the visible text, which remains the accessibility label. */
  getIcon?: (value: Value) => IconName;
  columnCount?: number;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function OptionPills<Value extends string | number>({
  testIDPrefix,
  label,
  values,
  selectedValue,
  onSelect,
  getText = String,
  getIcon,
  columnCount = values.length,
  isDisabled,
  style,
}: OptionPillsProps<Value>): ReactNode {
  const pillStyle: ViewStyle = { flexGrow: 1, flexBasis: `${Math.floor(99 / columnCount)}%` };
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, style]}>
      {values.map((value) => (
        <Button
          key={value}
          testID={`${testIDPrefix}-${value}`}
          variant="option"
          role="radio"
          aria-label={getText(value)}
          aria-checked={value === selectedValue}
          icon={getIcon?.(value)}
          iconSize={26}
          text={getIcon ? undefined : getText(value)}
          isActive={value === selectedValue}
          isDisabled={isDisabled}
          onPress={() => onSelect(value)}
          style={pillStyle}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -OPTION_INSET_PT },
});
