import { memo, type ReactNode } from 'react';

import { type NumericPatchField, PATCH_RANGES } from '@/src/session/ranges';
import { useAppDispatch, useAppSelector } from '@/src/state/hooks';
import { selectSession } from '@/src/state/selectors';
import { sessionActions } from '@/src/state/sessionSlice';

import { SliderField } from '../controls/SliderField';
import {
  formatDuration,
  formatFrequency,
  formatPercent,
  formatResonance,
  formatSignedPercent,
} from './formatValues';

const FIELDS: Record<
  NumericPatchField,
  { testID: string; label: string; formatValue: (value: number) => string }
> = {
  volume: { testID: 'volume-slider', label: 'Volume', formatValue: formatPercent },
  attackMs: { testID: 'attack-slider', label: 'Attack', formatValue: formatDuration },
  releaseMs: { testID: 'release-slider', label: 'Release', formatValue: formatDuration },
  cutoffHz: { testID: 'cutoff-slider', label: 'Cutoff', formatValue: formatFrequency },
  resonance: { testID: 'resonance-slider', label: 'Resonance', formatValue: formatResonance },
  filterEnvAmount: {
    testID: 'filter-env-slider',
    label: 'Filter envelope',
    formatValue: formatSignedPercent,
  },
  filterEnvDecayMs: {
    testID: 'filter-decay-slider',
    label: 'Filter decay',
    formatValue: formatDuration,
  },
};

export const PatchSlider = memo(function PatchSlider({
  field,
}: {
  field: NumericPatchField;
}): ReactNode {
  const dispatch = useAppDispatch();
  const value = useAppSelector((state) => selectSession(state).patch[field]);
  const { testID, label, formatValue } = FIELDS[field];
  return (
    <SliderField
      testID={testID}
      label={label}
      value={value}
      valueText={formatValue(value)}
      range={PATCH_RANGES[field]}
      onChange={(nextValue) => dispatch(sessionActions.updatePatch({ [field]: nextValue }))}
    />
  );
});
