import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/src/theme/useTheme';

import { ControlText } from './AppText';
import { Slider, type SliderProps } from './Slider';

/** A slider under its label and value. */
export function SliderField(props: SliderProps): ReactNode {
  const colors = useTheme();
  return (
    <Slider {...props}>
      <View style={styles.caption}>
        <ControlText variant="label" color={colors.secondaryText} style={styles.label}>
          {props.label}
        </ControlText>
        <ControlText variant="value">{props.valueText}</ControlText>
      </View>
    </Slider>
  );
}

const styles = StyleSheet.create({
  caption: { flexDirection: 'row' },
  label: { flex: 1 },
});
