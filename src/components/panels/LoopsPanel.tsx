import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { LOOP_BARS, TRACK_INDICES } from '@/src/session/model';
import { useAppDispatch, useAppSelector } from '@/src/state/hooks';
import { selectIsLoopLengthLocked, selectSession } from '@/src/state/selectors';
import { sessionActions } from '@/src/state/sessionSlice';
import { changeLoopBars } from '@/src/state/thunks';
import { useTheme } from '@/src/theme/useTheme';

import { useRuntime } from '../app/RuntimeContext';
import { ControlText } from '../controls/AppText';
import { Button } from '../controls/Button';
import { Dialog } from '../controls/Dialog';
import { OptionPills } from '../controls/OptionPills';
import { Panel } from '../controls/Panel';
import { Toggle } from '../controls/Toggle';
import { TempoSlider } from './TempoSlider';
import { TrackRow } from './TrackRow';

function ClickToggles(): ReactNode {
  const dispatch = useAppDispatch();
  const countIn = useAppSelector((state) => selectSession(state).countIn);
  const metronome = useAppSelector((state) => selectSession(state).metronome);
  return (
    <View style={styles.toggles}>
      <Toggle
        testID="count-in-toggle"
        label="Count-in"
        isLabelVisible
        isOn={countIn}
        onToggle={() => dispatch(sessionActions.toggleCountIn())}
      />
      <Toggle
        testID="loops-metronome-toggle"
        label="Metronome"
        isLabelVisible
        isOn={metronome}
        onToggle={() => dispatch(sessionActions.toggleMetronome())}
      />
    </View>
  );
}

/** Mounts one row per frame during the fade-in: all four at once would delay notes on a slow CPU. */
function TrackRows(): ReactNode {
  const [mountedCount, setMountedCount] = useState(0);
  useEffect(() => {
    if (mountedCount === TRACK_INDICES.length) return;
    const requestId = requestAnimationFrame(() => setMountedCount(mountedCount + 1));
    return () => cancelAnimationFrame(requestId);
  }, [mountedCount]);
  return TRACK_INDICES.map((trackIndex) => (
    <View key={trackIndex} style={styles.flexible}>
      {trackIndex < mountedCount && <TrackRow trackIndex={trackIndex} />}
    </View>
  ));
}

function TempoRow(): ReactNode {
  const colors = useTheme();
  const tempoBpm = useAppSelector((state) => selectSession(state).tempoBpm);
  return (
    <View style={[styles.row, styles.tempoRow]}>
      <ControlText variant="label" color={colors.secondaryText}>
        Tempo
      </ControlText>
      <TempoSlider style={styles.flexible} />
      <ControlText variant="value" style={styles.tempoValue}>
        {tempoBpm}
      </ControlText>
    </View>
  );
}

export function LoopsPanel(): ReactNode {
  const colors = useTheme();
  const dispatch = useAppDispatch();
  const { instrument } = useRuntime();
  const loopBars = useAppSelector((state) => selectSession(state).loopBars);
  const isLocked = useAppSelector(selectIsLoopLengthLocked);
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);

  return (
    <Panel title="Loops" accessory={<ClickToggles />}>
      <TrackRows />
      <View style={[styles.row, styles.settings, { borderColor: colors.outline }]}>
        <ControlText variant="label" color={colors.secondaryText}>
          Bars
        </ControlText>
        <OptionPills
          testIDPrefix="loop-bars"
          label="Loop length in bars"
          values={LOOP_BARS}
          selectedValue={loopBars}
          isDisabled={isLocked}
          onSelect={(value) => dispatch(changeLoopBars(value))}
          style={styles.loopBars}
        />
        <TempoRow />
      </View>
      <View style={styles.row}>
        <ControlText variant="label" color={colors.secondaryText} style={styles.flexible}>
          {isLocked ? 'Clear loops to change length.' : 'Pick a track, tap Record and play.'}
        </ControlText>
        <Button
          testID="clear-all"
          variant="plain"
          text="Clear all"
          color={colors.record}
          isDisabled={!isLocked}
          onPress={() => setIsConfirmingClear(true)}
          style={styles.clearAll}
        />
      </View>
      {isConfirmingClear && (
        <Dialog
          title="Clear all loops?"
          message="Every layer on all four tracks will be removed, and this can't be undone. Your sound stays as it is."
          confirmText="Clear all"
          isDestructive
          onCancel={() => setIsConfirmingClear(false)}
          onConfirm={() => {
            instrument.clearAllTracks();
            setIsConfirmingClear(false);
          }}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  toggles: { flexDirection: 'row', gap: 18, marginRight: 8 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  loopBars: { width: 184 },
  // The divider takes no height: the smallest phone has room for exactly seven rows.
  settings: { marginTop: -1, borderTopWidth: 1 },
  tempoRow: { flex: 1, marginLeft: 10 },
  tempoValue: { width: 26, textAlign: 'right' },
  flexible: { flex: 1 },
  clearAll: { marginRight: -10 },
});
