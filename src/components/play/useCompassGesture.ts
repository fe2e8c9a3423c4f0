import { use, useMemo, useRef } from 'react';
import {
  Gesture,
  type GestureTouchEvent,
  type PanGesture,
  type TouchData,
} from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import useLatestCallback from 'use-latest-callback';

import { getCompassSteps, type GridOffset } from '@/src/grid/gridOffset';
import { panGrid } from '@/src/state/gridActions';
import { useAppStore } from '@/src/state/hooks';
import { selectSession } from '@/src/state/selectors';
import { TRANSITION_MS } from '@/src/theme/metrics';

import { useFrame } from '../app/FrameContext';
import { GridGestureContext } from '../controls/GridGestureContext';

const TAP_LIMIT_PT = 8;
const KNOB_TRAVEL_PT = 22;
const KNOB_SPRING = { duration: TRANSITION_MS, dampingRatio: 0.6 };

interface CompassDrag {
  startX: number;
  startY: number;
  stepsQ: number;
  stepsR: number;
  isTap: boolean;
}

interface CompassGesture {
  gesture: PanGesture;
  knobX: SharedValue<number>;
  knobY: SharedValue<number>;
}

export function useCompassGesture(onTap: () => void): CompassGesture {
  const store = useAppStore();
  const { scale } = useFrame();
  const gridGestures = use(GridGestureContext);
  const knobX = useSharedValue(0);
  const knobY = useSharedValue(0);
  const drag = useSharedValue<CompassDrag | null>(null);
  const startOffset = useRef<GridOffset>(undefined);

  const handleTap = useLatestCallback(onTap);
  const handleBegin = useLatestCallback(() => {
    const { gridOffsetQ, gridOffsetR } = selectSession(store.getState());
    startOffset.current = { gridOffsetQ, gridOffsetR };
  });
  const handleSteps = useLatestCallback((q: number, r: number) =>
    store.dispatch(panGrid({ q, r }, startOffset.current)),
  );

  const gesture = useMemo(() => {
    // Absolute positions, because `translationX` omits the movement before activation.
    const followTouch = ({
      absoluteX,
      absoluteY,
    }: Pick<TouchData, 'absoluteX' | 'absoluteY'>): void => {
      'worklet';
      const previous = drag.get();
      if (!previous) return;
      const deltaX = (absoluteX - previous.startX) / scale;
      const deltaY = (absoluteY - previous.startY) / scale;
      const distance = Math.hypot(deltaX, deltaY);
      const knobRatio = Math.min(1, KNOB_TRAVEL_PT / distance);
      knobX.set(deltaX * knobRatio);
      knobY.set(deltaY * knobRatio);
      const stepsQ = getCompassSteps(deltaX);
      const stepsR = getCompassSteps(-deltaY);
      drag.set({ ...previous, stepsQ, stepsR, isTap: previous.isTap && distance < TAP_LIMIT_PT });
      if (stepsQ !== previous.stepsQ || stepsR !== previous.stepsR) {
        scheduleOnRN(handleSteps, stepsQ, stepsR);
      }
    };
    // A pan that never moved fails, as a cancelled one does, so only the lift identifies a tap.
    const handleLift = ({ changedTouches }: GestureTouchEvent): void => {
      'worklet';
      // On web, the move that leaves the control's box is not reported.
      followTouch(changedTouches[0]);
      if (drag.get()?.isTap) scheduleOnRN(handleTap);
      drag.set(null);
    };
    return Gesture.Pan()
      .minDistance(0)
      .maxPointers(1)
      .simultaneousWithExternalGesture(...gridGestures)
      .onBegin(({ absoluteX, absoluteY }) => {
        'worklet';
        drag.set({ startX: absoluteX, startY: absoluteY, stepsQ: 0, stepsR: 0, isTap: true });
        scheduleOnRN(handleBegin);
      })
      .onUpdate(followTouch)
      .onTouchesUp(handleLift)
      .onFinalize(() => {
        'worklet';
        knobX.set(withSpring(0, KNOB_SPRING));
        knobY.set(withSpring(0, KNOB_SPRING));
      });
  }, [drag, gridGestures, handleBegin, handleSteps, handleTap, knobX, knobY, scale]);

  return { gesture, knobX, knobY };
}
