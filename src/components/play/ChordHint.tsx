import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '@/src/state/hooks';
import { selectSession } from '@/src/state/selectors';
import { useTheme } from '@/src/theme/useTheme';

import { Notice } from '../controls/Notice';
import { HexBadge } from '../grid/HexBadge';

export function ChordHint(): ReactNode {
  const colors = useTheme();
  // The sentence is false for Tonnetz.
  const isVisible = useAppSelector(
    (state) => state.notes.isChordHintVisible && selectSession(state).layout === 'thirdRows',
  );
  if (!isVisible) return null;
  const drawing = (
    <View style={styles.hexes}>
      {[0, 1, 2].map((index) => (
        <HexBadge key={index} sizePt={14} fill={colors.accent} />
      ))}
    </View>
  );
  return <Notice testID="chord-hint" text="Three keys in a row make a chord." drawing={drawing} />;
}

const styles = StyleSheet.create({ hexes: { flexDirection: 'row', gap: 1 } });
