import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

/** Listens to the browser's window while mounted. iOS has no such events. */
export function useWindowEvent<Type extends keyof WindowEventMap>(
  type: Type,
  listener: (event: WindowEventMap[Type]) => void,
): void {
  const handleEvent = useEffectEvent(listener);
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const controller = new AbortController();
    window.addEventListener(type, (event) => handleEvent(event), { signal: controller.signal });
    return () => controller.abort();
  }, [type]);
}
