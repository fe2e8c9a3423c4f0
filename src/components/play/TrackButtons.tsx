import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TrackIndex } from '@/src/session/model';
import { useAppDispatch, useAppSelector } from '@/src/state/hooks';
import { selectLayerCount, selectPassNotes } from '@/src/state/selectors';
import { transportActions } from '@/src/state/transportSlice';
import { useTheme } from '@/src/theme/useTheme';

import { useRuntime } from '../app/RuntimeContext';
import { ControlText } from '../controls/AppText';
import { Button } from '../controls/Button';
import { playLightHaptic } from '../controls/haptics';

interface TrackButtonProps {
  testID: string;
  trackIndex: TrackIndex;
}

/** Filled when armed, ringed in the track's colour when it has layers, and grey when empty. */
export function ArmButton({ testID, trackIndex }: TrackButtonProps): ReactNode {
  const colors = useTheme();
  const dispatch = useAppDispatch();
  const isArmed = useAppSelector((state) => state.transport.armedTrackIndex === trackIndex);
  const hasLayers = useAppSelector((state) => selectLayerCount(state, trackIndex) > 0);
  const trackColor = colors.tracks[trackIndex];
  const ring = hasLayers
    ? { borderWidth: 2, borderColor: trackColor }
    : { borderWidth: 1, borderColor: colors.divider };
  return (
    <Button
      testID={testID}
      variant="plain"
      role="radio"
      aria-label={`Arm track ${trackIndex + 1}`}
      aria-checked={isArmed}
      onPress={() => dispatch(transportActions.armTrack(trackIndex))}
    >
      <View style={[styles.circle, isArmed ? { backgroundColor: trackColor } : ring]}>
        <ControlText
          variant="strong"
          color={isArmed ? colors.onVividFill : hasLayers ? colors.text : colors.secondaryText}
        >
          {trackIndex + 1}
        </ControlText>
      </View>
    </Button>
  );
}

export function UndoButton({ testID, trackIndex }: TrackButtonProps): ReactNode {
  const colors = useTheme();
  const { instrument } = useRuntime();
  const canUndo = useAppSelector(
    (state) =>
      selectLayerCount(state, trackIndex) > 0 ||
      Boolean(selectPassNotes(state, trackIndex)?.length),
  );
  return (
    <Button
      testID={testID}
      variant="plain"
      aria-label={`Undo the last layer of track ${trackIndex + 1}`}
      icon="undo"
      color={canUndo ? colors.accent : colors.secondaryText}
      isDisabled={!canUndo}
      onPress={() => {
        instrument.undoRecording(trackIndex);
        playLightHaptic();
      }}
    />
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 32,
    height: 32,
    borderRadius: 16,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
