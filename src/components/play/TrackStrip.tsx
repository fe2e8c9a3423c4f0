import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TRACK_INDICES } from '@/src/session/model';
import { useAppSelector } from '@/src/state/hooks';
import { useTheme } from '@/src/theme/useTheme';

import { Surface } from '../controls/Surface';
import { ArmButton, UndoButton } from './TrackButtons';

export const TrackStrip = memo(function TrackStrip(): ReactNode {
  const colors = useTheme();
  const armedTrackIndex = useAppSelector((state) => state.transport.armedTrackIndex);
  return (
    <Surface style={styles.strip}>
      {TRACK_INDICES.map((trackIndex) => (
        <ArmButton key={trackIndex} testID={`strip-arm-${trackIndex}`} trackIndex={trackIndex} />
      ))}
      <View style={[styles.divider, { backgroundColor: colors.divider }]} />
      <UndoButton testID="strip-undo" trackIndex={armedTrackIndex} />
    </Surface>
  );
});

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  divider: { width: 1, height: 22, marginLeft: 4 },
});
