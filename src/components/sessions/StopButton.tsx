import type { ReactNode } from 'react';

import { useAppSelector } from '@/src/state/hooks';
import { useTheme } from '@/src/theme/useTheme';

import { useRuntime } from '../app/RuntimeContext';
import { Button } from '../controls/Button';

/** The transport keeps running behind the Sessions screen. */
export function StopButton(): ReactNode {
  const colors = useTheme();
  const { instrument } = useRuntime();
  const { state, pass } = useAppSelector(({ transport }) => transport.status);
  if (state === 'stopped') return null;
  return (
    <Button
      testID="sessions-stop"
      icon="stop"
      iconSize={18}
      text={pass ? 'Stop recording' : 'Stop'}
      color={pass ? colors.record : colors.text}
      onPress={() => instrument.stopTransport()}
    />
  );
}
