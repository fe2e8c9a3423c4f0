import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RANGES } from '@/src/session/ranges';
import { useAppDispatch, useAppSelector } from '@/src/state/hooks';
import { selectSession } from '@/src/state/selectors';
import { sessionActions } from '@/src/state/sessionSlice';
import { useTheme } from '@/src/theme/useTheme';

import { Icon } from '../controls/Icon';
import { Slider } from '../controls/Slider';
import { Surface } from '../controls/Surface';
import type { GridCamera } from '../grid/useGridCamera';

export const Magnifier = memo(function Magnifier({ camera }: { camera: GridCamera }): ReactNode {
  const colors = useTheme();
  const dispatch = useAppDispatch();
  const hexSizePt = useAppSelector((state) => selectSession(state).hexSizePt);
  return (
    <Surface style={styles.magnifier}>
      <Icon name="magnifier" color={colors.secondaryText} size={20} />
      <Slider
        testID="magnifier-slider"
        label="Hex size"
        value={hexSizePt}
        valueText={`${Math.round(hexSizePt)} points`}
        range={RANGES.hexSizePt}
        dragValue={camera.draggedSizePt}
        onChange={(value) => dispatch(sessionActions.setHexSize(value))}
        style={styles.slider}
      />
    </Surface>
  );
});

const styles = StyleSheet.create({
  magnifier: { flexDirection: 'row', alignItems: 'center', gap: 4, paddingHorizontal: 12 },
  slider: { flex: 1 },
});
