import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { PRESETS } from '@/src/session/presets';
import { useAppDispatch } from '@/src/state/hooks';
import { sessionActions } from '@/src/state/sessionSlice';

import { OptionPills } from '../controls/OptionPills';

const PRESETS_BY_ID = Object.fromEntries(PRESETS.map((preset) => [preset.id, preset]));

export function PresetPills({ selectedId }: { selectedId: string | undefined }): ReactNode {
  const dispatch = useAppDispatch();
  return (
    <OptionPills
      testIDPrefix="preset"
      label="Preset"
      values={Object.keys(PRESETS_BY_ID)}
      selectedValue={selectedId}
      getText={(id) => PRESETS_BY_ID[id].name}
      columnCount={4}
      onSelect={(id) => dispatch(sessionActions.updatePatch(PRESETS_BY_ID[id].patch))}
      style={styles.pills}
    />
  );
}

const styles = StyleSheet.create({ pills: { marginBottom: 8 } });
