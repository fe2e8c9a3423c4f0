import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '@/src/state/hooks';
import { selectSession } from '@/src/state/selectors';
import { useTheme } from '@/src/theme/useTheme';

import { LoopProgress } from './LoopProgress';
import { PLAYHEAD_BAR_HEIGHT_PT } from './playLayout';

export function PlayheadBar(): ReactNode {
  const colors = useTheme();
  const loopBars = useAppSelector((state) => selectSession(state).loopBars);
  return (
    <View style={[styles.bar, { backgroundColor: colors.divider }]}>
      <LoopProgress testID="playhead" />
      {Array.from({ length: loopBars - 1 }, (_, barIndex) => (
        <View key={barIndex} style={[styles.barLine, { backgroundColor: colors.background }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    height: PLAYHEAD_BAR_HEIGHT_PT,
    flexDirection: 'row',
    justifyContent: 'space-evenly',
    overflow: 'hidden',
  },
  barLine: { width: 3 },
});
