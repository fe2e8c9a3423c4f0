import type { AppStateStatus } from 'react-native';

export function addLifecycleListener(listener: (state: AppStateStatus) => void): () => void {
  const controller = new AbortController();
  const { signal } = controller;
  window.addEventListener('blur', () => listener('inactive'), { signal });
  window.addEventListener('pagehide', () => listener('background'), { signal });
  document.addEventListener(
    'visibilitychange',
    () => listener(document.visibilityState === 'hidden' ? 'background' : 'active'),
    { signal },
  );
  return () => controller.abort();
}
