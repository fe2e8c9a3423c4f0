import type { AxialCoordinate } from '@/src/music/pitchLayouts';

export const ARROW_KEY_STEPS: Partial<Record<string, AxialCoordinate>> = {
  ArrowLeft: { q: -1, r: 0 },
  ArrowRight: { q: 1, r: 0 },
  ArrowUp: { q: 0, r: 1 },
  ArrowDown: { q: 0, r: -1 },
};

export function isBrowserShortcut(event: KeyboardEvent): boolean {
  return event.ctrlKey || event.metaKey || event.altKey;
}

/** View props that give a focused control the arrow keys. Only React Native Web sends them. */
export function createArrowKeyProps(onArrowKey: (steps: AxialCoordinate) => void): object {
  return {
    tabIndex: 0,
    onKeyDown(event: KeyboardEvent): void {
      const steps = ARROW_KEY_STEPS[event.code];
      if (!steps || isBrowserShortcut(event)) return;
      event.preventDefault();
      onArrowKey(steps);
    },
  };
}
