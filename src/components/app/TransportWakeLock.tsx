import { useKeepAwake } from 'expo-keep-awake';
import type { ReactNode } from 'react';

import { useAppSelector } from '@/src/state/hooks';
import { selectIsTransportRunning } from '@/src/state/selectors';

function WakeLock(): null {
  // Deactivation rejects when a browser refused the lock.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

export function TransportWakeLock(): ReactNode {
  return useAppSelector(selectIsTransportRunning) && <WakeLock />;
}
