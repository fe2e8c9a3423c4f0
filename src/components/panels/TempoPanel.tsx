import { type ReactNode, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { addTempoTap } from '@/src/sequencer/tapTempo';
import { RANGES } from '@/src/session/ranges';
import { useAppDispatch, useAppSelector } from '@/src/state/hooks';
import { selectSession } from '@/src/state/selectors';
import { sessionActions } from '@/src/state/sessionSlice';
import { useTheme } from '@/src/theme/useTheme';

import { ControlText } from '../controls/AppText';
import { Button } from '../controls/Button';
import { Panel } from '../controls/Panel';
import { TempoSlider } from './TempoSlider';

export function TempoPanel(): ReactNode {
  const colors = useTheme();
  const dispatch = useAppDispatch();
  const tempoBpm = useAppSelector((state) => selectSession(state).tempoBpm);
  const tapTimesMs = useRef<number[]>([]);

  function handleTap(timestampMs: number): void {
    const result = addTempoTap(tapTimesMs.current, timestampMs);
    tapTimesMs.current = result.tapsMs;
    if (result.tempoBpm !== null) dispatch(sessionActions.setTempo(result.tempoBpm));
  }

  return (
    <Panel title="Tempo">
      <View style={styles.stepper}>
        <Button
          testID="tempo-decrement"
          variant="filled"
          aria-label="Slower by 1 BPM"
          text="−1"
          isDisabled={tempoBpm === RANGES.tempoBpm.min}
          onPress={() => dispatch(sessionActions.setTempo(tempoBpm - 1))}
          style={styles.stepButton}
        />
        <View style={styles.readout}>
          <ControlText variant="numeral">{tempoBpm}</ControlText>
          <ControlText variant="label" color={colors.secondaryText}>
            BPM
          </ControlText>
        </View>
        <Button
          testID="tempo-increment"
          variant="filled"
          aria-label="Faster by 1 BPM"
          text="+1"
          isDisabled={tempoBpm === RANGES.tempoBpm.max}
          onPress={() => dispatch(sessionActions.setTempo(tempoBpm + 1))}
          style={styles.stepButton}
        />
      </View>
      <TempoSlider />
      <Button
        testID="tempo-tap"
        variant="filled"
        icon="metronome"
        text="Tap the beat"
        isImmediate
        onPress={handleTap}
        style={styles.tapButton}
        faceStyle={styles.tapFace}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: 8,
  },
  stepButton: { width: 56 },
  readout: { flexDirection: 'row', alignItems: 'baseline', gap: 5 },
  tapButton: { flex: 1, marginTop: 6, marginBottom: 14 },
  tapFace: { borderRadius: 14 },
});
