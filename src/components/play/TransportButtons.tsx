import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppDispatch, useAppSelector } from '@/src/state/hooks';
import { selectIsTransportRunning, selectSession } from '@/src/state/selectors';
import { sessionActions } from '@/src/state/sessionSlice';
import { useTheme } from '@/src/theme/useTheme';

import { useFrame } from '../app/FrameContext';
import { useRuntime } from '../app/RuntimeContext';
import { ControlText } from '../controls/AppText';
import { Button } from '../controls/Button';
import { PanelButton } from './PanelButton';
import { RecordButton } from './RecordButton';

function TempoButton(): ReactNode {
  const colors = useTheme();
  const { isTablet } = useFrame();
  const tempoBpm = useAppSelector((state) => selectSession(state).tempoBpm);
  return (
    <PanelButton
      testID="tempo-button"
      path="/tempo"
      aria-label={`Tempo: ${tempoBpm} BPM`}
      style={{ width: isTablet ? 84 : 48 }}
    >
      {(isOpen) => (
        <View style={isTablet ? styles.tempoRow : styles.tempoColumn}>
          <ControlText
            variant="strong"
            color={isOpen ? colors.onAccentFill : colors.text}
            style={styles.tempoValue}
          >
            {tempoBpm}
          </ControlText>
          <ControlText variant="unit" color={isOpen ? colors.onAccentFill : colors.secondaryText}>
            BPM
          </ControlText>
        </View>
      )}
    </PanelButton>
  );
}

export function TransportButtons(): ReactNode {
  const dispatch = useAppDispatch();
  const { instrument } = useRuntime();
  const isRunning = useAppSelector(selectIsTransportRunning);
  const isMetronomeOn = useAppSelector((state) => selectSession(state).metronome);
  return (
    <>
      <Button
        testID="play-button"
        aria-label={isRunning ? 'Stop' : 'Play'}
        icon={isRunning ? 'stop' : 'play'}
        isImmediate
        onPress={() => instrument.togglePlayback()}
      />
      <RecordButton />
      <Button
        testID="metronome-toggle"
        role="switch"
        aria-label="Metronome"
        aria-checked={isMetronomeOn}
        icon="metronome"
        isActive={isMetronomeOn}
        onPress={() => dispatch(sessionActions.toggleMetronome())}
      />
      <TempoButton />
    </>
  );
}

const styles = StyleSheet.create({
  tempoRow: { flexDirection: 'row', alignItems: 'baseline', gap: 3 },
  tempoColumn: { alignItems: 'center' },
  tempoValue: { lineHeight: 17, fontVariant: ['tabular-nums'] },
});
