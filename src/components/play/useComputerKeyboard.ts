import { useEffect } from 'react';
import { Platform } from 'react-native';

import { getHexCenter } from '@/src/grid/hexGeometry';
import { KEYBOARD_KEYS } from '@/src/grid/keyboardLayout';
import type { PointerSample } from '@/src/grid/touchTracker';
import { getTimestampMs } from '@/src/runtime/systemClock';
import { panGrid } from '@/src/state/thunks';
import { selectSession } from '@/src/state/selectors';

import { useRuntime } from '../app/RuntimeContext';
import { ARROW_KEY_STEPS, isBrowserShortcut } from '../controls/arrowKeys';
import { HOLD_MS } from '../controls/Touchable';
import type { GridTouches } from '../grid/useGridTouches';

// Above every pointer id of the gesture handler.
const FIRST_KEY_TOUCH_ID = 100;

/** In a browser, plays the grid and runs the transport from the computer keyboard. */
export function useComputerKeyboard({ applyPointers }: GridTouches, isEnabled: boolean): void {
  const { instrument, store } = useRuntime();

  useEffect(() => {
    if (Platform.OS !== 'web' || !isEnabled) return;
    let holdTimer: ReturnType<typeof setTimeout> | undefined;

    function getKeyPointers(isIncluded: (code: string) => boolean): PointerSample[] {
      const { hexSizePt } = selectSession(store.getState());
      return KEYBOARD_KEYS.flatMap((key, index) =>
        isIncluded(key.code)
          ? [{ id: FIRST_KEY_TOUCH_ID + index, ...getHexCenter(key, hexSizePt) }]
          : [],
      );
    }

    function handleKeyDown(event: KeyboardEvent): void {
      // macOS sends no keyup for a letter while Command is down.
      if (event.metaKey)
        applyPointers(
          'up',
          getKeyPointers(() => true),
        );
      const isInDialog = document.querySelector('[aria-modal]') !== null;
      if (event.defaultPrevented || isBrowserShortcut(event) || isInDialog) return;

      const isControlFocused = document.activeElement !== document.body;
      const pointers = getKeyPointers((code) => code === event.code);
      const panSteps = ARROW_KEY_STEPS[event.code];
      if (panSteps) {
        store.dispatch(panGrid(panSteps));
      } else if (pointers.length > 0) {
        if (!event.repeat) applyPointers('down', pointers);
      } else if (event.code === 'Space' && !isControlFocused) {
        if (!event.repeat) instrument.togglePlayback();
      } else if (event.key === 'Enter' && !isControlFocused) {
        if (event.repeat) return;
        instrument.pressRecord(getTimestampMs());
        holdTimer = setTimeout(() => instrument.holdRecord(), HOLD_MS);
      } else {
        return;
      }
      event.preventDefault();
    }

    function handleKeyUp(event: KeyboardEvent): void {
      if (event.key === 'Enter') clearTimeout(holdTimer);
      applyPointers(
        'up',
        getKeyPointers((code) => code === event.code),
      );
    }

    // Only Tab focuses a control. Otherwise Space would repeat the last button that was clicked.
    function preventMouseFocus(event: MouseEvent): void {
      event.preventDefault();
      (document.activeElement as HTMLElement | null)?.blur();
    }

    const controller = new AbortController();
    const { signal } = controller;
    window.addEventListener('keydown', handleKeyDown, { signal });
    window.addEventListener('keyup', handleKeyUp, { signal, capture: true });
    window.addEventListener('mousedown', preventMouseFocus, { signal });
    return () => {
      controller.abort();
      clearTimeout(holdTimer);
    };
  }, [applyPointers, instrument, isEnabled, store]);
}
