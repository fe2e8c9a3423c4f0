import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useAppSelector } from '@/src/state/hooks';
import { useTheme } from '@/src/theme/useTheme';

import { ControlText } from '../controls/AppText';
import { Surface } from '../controls/Surface';

export function CountInNumerals(): ReactNode {
  const colors = useTheme();
  const { state, countInBeat } = useAppSelector(({ transport }) => transport.status);
  if (state !== 'countIn') return null;
  return (
    <Surface testID="count-in" style={styles.numerals}>
      {[1, 2, 3, 4].map((beat) => (
        <ControlText
          key={beat}
          variant={beat === countInBeat ? 'numeral' : 'thinNumeral'}
          color={beat === countInBeat ? colors.record : colors.secondaryText}
          style={styles.numeral}
        >
          {beat}
        </ControlText>
      ))}
    </Surface>
  );
}

const styles = StyleSheet.create({
  numerals: { flexDirection: 'row', paddingHorizontal: 10, paddingVertical: 5 },
  numeral: { width: 46, textAlign: 'center' },
});
