import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { RANGES } from '@/src/session/ranges';
import { useAppDispatch, useAppSelector } from '@/src/state/hooks';
import { selectSession } from '@/src/state/selectors';
import { sessionActions } from '@/src/state/sessionSlice';

import { Slider } from '../controls/Slider';

export function TempoSlider({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const dispatch = useAppDispatch();
  const tempoBpm = useAppSelector((state) => selectSession(state).tempoBpm);
  return (
    <Slider
      testID="tempo-slider"
      label="Tempo"
      value={tempoBpm}
      valueText={`${tempoBpm} BPM`}
      range={RANGES.tempoBpm}
      onChange={(value) => dispatch(sessionActions.setTempo(value))}
      style={style}
    />
  );
}
