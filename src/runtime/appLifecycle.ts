import { AppState, type AppStateStatus } from 'react-native';

/** `inactive`: visible, but input goes elsewhere. `background`: hidden. Returns unsubscribe. */
export function addLifecycleListener(listener: (state: AppStateStatus) => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}
