import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getModeIntervals, type Mode, MODE_NAMES, MODES } from '@/src/music/modes';
import { formatPitchClass } from '@/src/music/noteNames';
import { useAppDispatch, useAppSelector } from '@/src/state/hooks';
import { selectKey } from '@/src/state/selectors';
import { sessionActions } from '@/src/state/sessionSlice';
import { useTheme } from '@/src/theme/useTheme';

import { ControlText } from '../controls/AppText';
import { OptionPills } from '../controls/OptionPills';
import { Panel } from '../controls/Panel';
import { HexBadge } from '../grid/HexBadge';

const TONICS = Array.from({ length: 12 }, (_, tonic) => tonic);

const MODE_DESCRIPTIONS: Record<Mode, string> = {
  ionian: 'Major · bright',
  dorian: 'Minor · soulful',
  phrygian: 'Minor · dark',
  lydian: 'Major · dreamy',
  mixolydian: 'Major · bluesy',
  aeolian: 'Minor · wistful',
  locrian: 'Diminished · tense',
};

export function KeyPanel(): ReactNode {
  const colors = useTheme();
  const dispatch = useAppDispatch();
  const key = useAppSelector(selectKey);
  const description = (
    <ControlText variant="label" color={colors.secondaryText}>
      {MODE_DESCRIPTIONS[key.mode]}
    </ControlText>
  );
  return (
    <Panel title="Key and mode" accessory={description}>
      <OptionPills
        testIDPrefix="tonic"
        label="Key"
        values={TONICS}
        selectedValue={key.tonic}
        getText={(tonic) => formatPitchClass(tonic, { tonic, mode: key.mode })}
        columnCount={6}
        onSelect={(tonic) => dispatch(sessionActions.setTonic(tonic))}
      />
      <View style={[styles.divider, { backgroundColor: colors.divider }]} />
      <OptionPills
        testIDPrefix="mode"
        label="Mode"
        values={MODES}
        selectedValue={key.mode}
        getText={(mode) => MODE_NAMES[mode]}
        columnCount={4}
        onSelect={(mode) => dispatch(sessionActions.setMode(mode))}
      />
      <View testID="scale-notes" style={styles.scale}>
        {getModeIntervals(key.mode).map((interval, degree) => (
          <HexBadge key={degree} sizePt={42} fill={colors.grid.inScale.fills[degree]}>
            <ControlText variant="strong" color={colors.grid.inScale.label}>
              {formatPitchClass(key.tonic + interval, key)}
            </ControlText>
          </HexBadge>
        ))}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  divider: { height: 1, marginVertical: 8 },
  scale: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
