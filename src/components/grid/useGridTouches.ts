import { useEffect, useMemo } from 'react';
import { Gesture, type GestureTouchEvent, type ManualGesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import useLatestCallback from 'use-latest-callback';

import type { ActiveTouch, TouchChange } from '@/src/grid/touchEvents';
import {
  getPlayableNote,
  type PointerPhase,
  type PointerSample,
  type TouchSlots,
  updateTouchSlots,
} from '@/src/grid/touchTracker';
import { addLifecycleListener } from '@/src/runtime/appLifecycle';
import { getTimestampMs } from '@/src/runtime/systemClock';

import type { Size } from '../app/frame';
import { useFrame } from '../app/FrameContext';
import { useRuntime } from '../app/RuntimeContext';
import type { GridCamera } from './useGridCamera';

export interface GridTouches {
  gesture: ManualGesture;
  /** Indexed by touch slot. */
  pressedNotes: SharedValue<(ActiveTouch | null)[]>;
  /** A worklet: the one hit test for fingers, the mouse and the computer keyboard. */
  applyPointers: (phase: PointerPhase, pointers: PointerSample[]) => void;
}

/** Releases all touches on unmount, on loss of input focus, and when an argument changes. */
export function useGridTouches(
  { view }: GridCamera,
  viewport: Size,
  isPlayable: boolean,
): GridTouches {
  const { instrument } = useRuntime();
  const { gestureScale } = useFrame();
  const touchSlots = useSharedValue<TouchSlots>([]);
  const pressedNotes = useSharedValue<(ActiveTouch | null)[]>([]);
  const sendChanges = useLatestCallback((changes: TouchChange[], timestampMs: number) =>
    instrument.applyTouchChanges(changes, timestampMs),
  );

  const touches = useMemo(() => {
    const applyPointers = (phase: PointerPhase, pointers: PointerSample[]): void => {
      'worklet';
      const { slots, changes } = updateTouchSlots(touchSlots.get(), phase, pointers, view.get());
      touchSlots.set(slots);
      if (changes.length === 0) return;
      scheduleOnRN(sendChanges, changes, getTimestampMs());
      pressedNotes.set(slots.map(getPlayableNote));
    };
    const applyEvent = (phase: PointerPhase, event: GestureTouchEvent): void => {
      'worklet';
      const pointers = event.changedTouches.map(({ id, x, y }) => ({
        id,
        x: x / gestureScale - viewport.width / 2,
        y: y / gestureScale - viewport.height / 2,
      }));
      applyPointers(phase, pointers);
    };
    const gesture = Gesture.Manual()
      .onTouchesDown((event) => applyEvent('down', event))
      .onTouchesMove((event) => applyEvent('move', event))
      .onTouchesCancelled((event, manager) => {
        applyEvent('up', event);
        manager.fail();
      })
      .onTouchesUp((event, manager) => {
        applyEvent('up', event);
        // `end` cancels every tracked pointer, and iOS never ends a manual gesture by itself.
        if (event.numberOfTouches === 0) manager.end();
      });
    return { gesture, pressedNotes, applyPointers };
  }, [gestureScale, pressedNotes, sendChanges, touchSlots, view, viewport]);

  const { applyPointers } = touches;
  useEffect(() => {
    const releaseAllTouches = (): void => {
      'worklet';
      applyPointers(
        'up',
        touchSlots
          .get()
          .flatMap((touch) => (touch ? [{ ...touch.point, id: touch.note.touchId }] : [])),
      );
    };
    const removeListener = addLifecycleListener((state) => {
      if (state !== 'active') scheduleOnUI(releaseAllTouches);
    });
    return () => {
      removeListener();
      scheduleOnUI(releaseAllTouches);
    };
  }, [applyPointers, isPlayable, touchSlots]);

  return touches;
}
