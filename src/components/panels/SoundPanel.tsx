import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Waveform, WAVEFORMS } from '@/src/session/model';
import { findPreset } from '@/src/session/presets';
import { constrainField, FILTER_ENV_OCTAVES } from '@/src/session/ranges';
import { useAppDispatch, useAppSelector } from '@/src/state/hooks';
import { selectSession } from '@/src/state/selectors';
import { sessionActions } from '@/src/state/sessionSlice';

import { useFrame } from '../app/FrameContext';
import { Button } from '../controls/Button';
import { OptionPills } from '../controls/OptionPills';
import { Panel } from '../controls/Panel';
import { CurveChart } from './CurveChart';
import { getEnvelopeCurve, getFilterCurve } from './patchCurves';
import { PatchSlider } from './PatchSlider';
import { PresetPills } from './PresetPills';

const WAVEFORM_NAMES: Record<Waveform, string> = {
  sine: 'Sine',
  triangle: 'Triangle',
  saw: 'Saw',
  square: 'Square',
};

function EnvelopeChart(): ReactNode {
  const patch = useAppSelector((state) => selectSession(state).patch);
  return <CurveChart testID="envelope-curve" curve={getEnvelopeCurve(patch)} />;
}

/** The dashed curve is the filter at a note's onset, where its envelope peaks. */
function FilterChart(): ReactNode {
  const { cutoffHz, resonance, filterEnvAmount } = useAppSelector(
    (state) => selectSession(state).patch,
  );
  const onsetCutoffHz = constrainField(
    'cutoffHz',
    cutoffHz * 2 ** (FILTER_ENV_OCTAVES * filterEnvAmount),
  );
  return (
    <CurveChart
      testID="filter-curve"
      curve={getFilterCurve(cutoffHz, resonance)}
      dashedCurve={getFilterCurve(onsetCutoffHz, resonance)}
    />
  );
}

function PatchControls(): ReactNode {
  const dispatch = useAppDispatch();
  const selectedWaveform = useAppSelector((state) => selectSession(state).patch.waveform);
  return (
    <>
      <OptionPills
        testIDPrefix="waveform"
        label="Waveform"
        values={WAVEFORMS}
        selectedValue={selectedWaveform}
        getText={(waveform) => WAVEFORM_NAMES[waveform]}
        getIcon={(waveform) => waveform}
        onSelect={(waveform) => dispatch(sessionActions.updatePatch({ waveform }))}
      />
      <View style={styles.columns}>
        <View style={styles.column}>
          <EnvelopeChart />
          <PatchSlider field="volume" />
          <PatchSlider field="attackMs" />
          <PatchSlider field="releaseMs" />
        </View>
        <View style={styles.column}>
          <FilterChart />
          <PatchSlider field="cutoffHz" />
          <PatchSlider field="resonance" />
          <PatchSlider field="filterEnvAmount" />
          <PatchSlider field="filterEnvDecayMs" />
        </View>
      </View>
    </>
  );
}

/** A phone has room for either the presets or the controls, and a tablet for both. */
export function SoundPanel(): ReactNode {
  const { isTablet } = useFrame();
  const [arePresetsOpen, setArePresetsOpen] = useState(false);
  const preset = useAppSelector((state) => findPreset(selectSession(state).patch));
  const presetName = preset?.name ?? 'Custom';
  const presetButton = (
    <Button
      testID="preset-button"
      variant="option"
      aria-label={`Preset: ${presetName}`}
      aria-expanded={arePresetsOpen}
      text={presetName}
      trailingIcon={arePresetsOpen ? 'collapse' : 'expand'}
      onPress={() => setArePresetsOpen(!arePresetsOpen)}
      style={styles.presetButton}
      faceStyle={styles.presetFace}
    />
  );
  return (
    <Panel title="Sound" accessory={!isTablet && presetButton}>
      {(isTablet || arePresetsOpen) && <PresetPills selectedId={preset?.id} />}
      {isTablet || !arePresetsOpen ? (
        <PatchControls />
      ) : (
        <View style={[styles.columns, styles.presetCharts]}>
          <EnvelopeChart />
          <FilterChart />
        </View>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row', gap: 14, paddingBottom: 3 },
  column: { flex: 1 },
  presetButton: { width: 104 },
  presetFace: { marginVertical: 7 },
  presetCharts: { paddingBottom: 11 },
});
