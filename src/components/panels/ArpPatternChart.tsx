import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getModeIntervals } from '@/src/music/modes';
import { buildArpPattern } from '@/src/sequencer/arpPattern';
import { useAppSelector } from '@/src/state/hooks';
import { selectHeldPitches, selectKey, selectSession } from '@/src/state/selectors';
import { RADII } from '@/src/theme/metrics';
import { useTheme } from '@/src/theme/useTheme';

const MIN_COLUMN_COUNT = 12;

/** The pattern of the held notes, or of the key's triad in grey while nothing is held. */
export function ArpPatternChart(): ReactNode {
  const colors = useTheme();
  const arp = useAppSelector((state) => selectSession(state).arp);
  const heldPitches = useAppSelector(selectHeldPitches);
  const soundingIndex = useAppSelector((state) => state.notes.soundingArpNote?.patternIndex);
  const [first, , third, , fifth] = getModeIntervals(useAppSelector(selectKey).mode);

  const isPreview = heldPitches.length === 0;
  const pattern = buildArpPattern(
    isPreview ? [first, third, fifth].map((interval) => 48 + interval) : heldPitches,
    arp,
  );
  const minMidi = Math.min(...pattern);
  const pitchSpan = Math.max(...pattern) - minMidi;
  const columnCount = pattern.length * Math.ceil(MIN_COLUMN_COUNT / pattern.length);
  const noteColor = isPreview ? colors.secondaryText : colors.accent;

  return (
    <View
      testID="arp-pattern"
      accessible
      role="img"
      aria-label={`Pattern of ${pattern.length} notes`}
      style={[styles.chart, { backgroundColor: colors.control }]}
    >
      {Array.from({ length: columnCount }, (_, column) => {
        const patternIndex = column % pattern.length;
        const height = pitchSpan === 0 ? 0.5 : (pattern[patternIndex] - minMidi) / pitchSpan;
        const backgroundColor = patternIndex === soundingIndex ? colors.text : noteColor;
        return (
          <View key={column} style={styles.column}>
            <View style={[styles.note, { bottom: `${height * 100}%`, backgroundColor }]} />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {
    flex: 1,
    flexDirection: 'row',
    marginBottom: 5,
    padding: 10,
    paddingTop: 16,
    borderRadius: RADII.option,
  },
  column: { flex: 1 },
  note: { position: 'absolute', left: '8%', right: '8%', height: 6, borderRadius: 3 },
});
