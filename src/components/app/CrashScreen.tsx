import { reloadAppAsync } from 'expo';
import type { ErrorBoundaryProps } from 'expo-router';
import { type ReactNode, useEffect } from 'react';

import { useAppSelector } from '@/src/state/hooks';

import { MessageView } from './MessageView';
import { useRuntime } from './RuntimeContext';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { instrument, sessionManager, store } = useRuntime();
  const hasSaveError = useAppSelector((state) => state.storage.hasSaveError);

  useEffect(() => {
    instrument.stopTransport();
    instrument.suspendAudio();
    void sessionManager.flushSession();
  }, [instrument, sessionManager]);

  async function reloadApp(): Promise<void> {
    await sessionManager.flushSession();
    // Restarting JavaScript would discard changes that exist only in memory; `retry` only remounts.
    await (store.getState().storage.hasSaveError ? retry() : reloadAppAsync());
  }

  return (
    <MessageView
      testID="crash-view"
      icon="warning"
      title="Something went wrong"
      message={
        hasSaveError
          ? "The sound has stopped. Your latest changes couldn't be saved, but reloading here keeps them."
          : 'The sound has stopped and your session is saved. Reload to carry on.'
      }
      action={{ text: 'Reload', onPress: reloadApp }}
    />
  );
}
