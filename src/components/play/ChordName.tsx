import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { identifyChord } from '@/src/music/chordNames';
import { useAppSelector } from '@/src/state/hooks';
import { selectHeldPitches, selectKey } from '@/src/state/selectors';
import { useTheme } from '@/src/theme/useTheme';

import { ControlText } from '../controls/AppText';
import { Surface } from '../controls/Surface';

export const ChordName = memo(function ChordName(): ReactNode {
  const colors = useTheme();
  const chord = identifyChord(useAppSelector(selectHeldPitches), useAppSelector(selectKey));
  if (!chord) return null;
  return (
    <Surface testID="chord-name" style={styles.pill}>
      <ControlText variant="strong" style={styles.name}>
        {chord.name}
      </ControlText>
      {chord.numeral && (
        <ControlText variant="button" color={colors.secondaryText}>
          {chord.numeral}
        </ControlText>
      )}
    </Surface>
  );
});

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    height: 34,
    gap: 7,
    paddingHorizontal: 12,
    borderRadius: 17,
  },
  name: { flexShrink: 1 },
});
