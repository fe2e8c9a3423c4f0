import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TrackIndex } from '@/src/session/model';
import { RANGES } from '@/src/session/ranges';
import { useAppDispatch, useAppSelector } from '@/src/state/hooks';
import { selectLayerCount, selectSession } from '@/src/state/selectors';
import { sessionActions } from '@/src/state/sessionSlice';
import { useTheme } from '@/src/theme/useTheme';

import { ControlText } from '../controls/AppText';
import { Button } from '../controls/Button';
import { Slider } from '../controls/Slider';
import { ArmButton, UndoButton } from '../play/TrackButtons';
import { formatPercent } from './formatValues';
import { TrackLane } from './TrackLane';

function TrackVolumeSlider({ trackIndex }: { trackIndex: TrackIndex }): ReactNode {
  const colors = useTheme();
  const dispatch = useAppDispatch();
  const currentVolume = useAppSelector((state) => selectSession(state).tracks[trackIndex].volume);
  return (
    <Slider
      testID={`track-${trackIndex}-volume`}
      label={`Track ${trackIndex + 1} volume`}
      value={currentVolume}
      valueText={formatPercent(currentVolume)}
      range={RANGES.trackVolume}
      color={colors.tracks[trackIndex]}
      onChange={(volume) => dispatch(sessionActions.setTrackVolume({ trackIndex, volume }))}
      style={styles.volume}
    />
  );
}

export const TrackRow = memo(function TrackRow({
  trackIndex,
}: {
  trackIndex: TrackIndex;
}): ReactNode {
  const colors = useTheme();
  const dispatch = useAppDispatch();
  const isMuted = useAppSelector((state) => selectSession(state).tracks[trackIndex].muted);
  const layerCount = useAppSelector((state) => selectLayerCount(state, trackIndex));
  const canRedo = useAppSelector((state) => state.session.redoStacks[trackIndex].length > 0);
  const testID = `track-${trackIndex}`;
  const trackName = `track ${trackIndex + 1}`;
  return (
    <View style={styles.row}>
      <ArmButton testID={`${testID}-arm`} trackIndex={trackIndex} />
      <Button
        testID={`${testID}-mute`}
        variant="plain"
        role="switch"
        aria-label={`Mute ${trackName}`}
        aria-checked={isMuted}
        icon={isMuted ? 'muted' : 'speaker'}
        color={isMuted ? colors.record : colors.secondaryText}
        onPress={() => dispatch(sessionActions.setTrackMuted({ trackIndex, muted: !isMuted }))}
      />
      <TrackVolumeSlider trackIndex={trackIndex} />
      <TrackLane trackIndex={trackIndex} isMuted={isMuted} />
      <ControlText
        testID={`${testID}-layer-count`}
        variant="value"
        color={layerCount > 0 ? colors.text : colors.secondaryText}
        style={styles.layerCount}
      >
        {layerCount === 1 ? '1 layer' : `${layerCount} layers`}
      </ControlText>
      <UndoButton testID={`${testID}-undo`} trackIndex={trackIndex} />
      <Button
        testID={`${testID}-redo`}
        variant="plain"
        aria-label={`Redo on ${trackName}`}
        icon="redo"
        color={canRedo ? colors.accent : colors.secondaryText}
        isDisabled={!canRedo}
        onPress={() => dispatch(sessionActions.redoLayer(trackIndex))}
      />
      <Button
        testID={`${testID}-clear`}
        variant="plain"
        aria-label={`Clear ${trackName}`}
        icon="trash"
        color={colors.secondaryText}
        isDisabled={layerCount === 0}
        onPress={() => dispatch(sessionActions.clearTrack(trackIndex))}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', marginLeft: -6, marginRight: -8 },
  volume: { width: '16%' },
  layerCount: { minWidth: 58, textAlign: 'right' },
});
