import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TrackIndex } from '@/src/session/model';
import { useAppSelector } from '@/src/state/hooks';
import {
  selectIsTransportRunning,
  selectLoopSteps,
  selectPassNotes,
  selectSession,
} from '@/src/state/selectors';
import { DISABLED_OPACITY } from '@/src/theme/metrics';
import { useTheme } from '@/src/theme/useTheme';

import { NoteLane } from '../controls/NoteLane';
import { LoopProgress } from '../play/LoopProgress';

// Divides every loop length into whole eighth notes, beats, half bars or bars.
const DIVISION_COUNT = 8;

export function TrackLane({
  trackIndex,
  isMuted,
}: {
  trackIndex: TrackIndex;
  isMuted: boolean;
}): ReactNode {
  const colors = useTheme();
  const layers = useAppSelector((state) => selectSession(state).tracks[trackIndex].layers);
  const loopSteps = useAppSelector(selectLoopSteps);
  const isRunning = useAppSelector(selectIsTransportRunning);
  const passNotes = useAppSelector((state) => selectPassNotes(state, trackIndex));
  const color = colors.tracks[trackIndex];
  return (
    <View
      testID={`track-${trackIndex}-lane`}
      aria-hidden
      style={[styles.lane, { backgroundColor: `${color}1F` }]}
    >
      <View style={styles.divisions}>
        {Array.from({ length: DIVISION_COUNT - 1 }, (_, index) => (
          <View key={index} style={{ width: 1, backgroundColor: `${color}26` }} />
        ))}
      </View>
      <View style={isMuted && styles.muted}>
        <NoteLane
          layers={layers}
          passNotes={passNotes}
          loopSteps={loopSteps}
          heightPt={28}
          noteHeightPt={3}
          color={color}
          passColor={colors.text}
        />
      </View>
      {isRunning && <LoopProgress isLine />}
      {passNotes && <View style={[styles.passOutline, { borderColor: colors.record }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  lane: {
    flex: 1,
    alignSelf: 'stretch',
    justifyContent: 'center',
    marginVertical: 4,
    marginLeft: 10,
    borderRadius: 7,
    overflow: 'hidden',
  },
  divisions: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    justifyContent: 'space-evenly',
  },
  muted: { opacity: DISABLED_OPACITY },
  passOutline: { position: 'absolute', inset: 0, borderWidth: 1.5, borderRadius: 7 },
});
