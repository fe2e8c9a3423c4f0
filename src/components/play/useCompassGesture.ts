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
import type { AxialCoordinate, Layout } from '@/src/music/pitchLayouts';
import { panGrid } from '@/src/state/thunks';
import { useAppStore } from '@/src/state/hooks';
import { selectSession } from '@/src/state/selectors';
import { TRANSITION_MS } from '@/src/theme/metrics';

import { useFrame } from '../app/FrameContext';
import { GridGestureContext } from '../controls/GridGestureContext';
import { COMPASS_SIZE_PT } from './playLayout';

const RADIUS_PT = COMPASS_SIZE_PT / 2;
const TAP_LIMIT_PT = 8;
const KNOB_TRAVEL_PT = 22;
const KNOB_SPRING = { duration: TRANSITION_MS, dampingRatio: 0.6 };

interface CompassDrag {
  startX: number;
  startY: number;
  steps: AxialCoordinate;
  isTap: boolean;
}

/** The grid offset when the drag had made `steps`. */
interface PanOrigin {
  layout: Layout;
  offset: GridOffset;
  steps: AxialCoordinate;
}

interface CompassGesture {
  gesture: PanGesture;
  knobX: SharedValue<number>;
  knobY: SharedValue<number>;
}

export function useCompassGesture(onTap: () => void): CompassGesture {
  const store = useAppStore();
  const { scale, gestureScale } = useFrame();
  const gridGestures = use(GridGestureContext);
  const knobX = useSharedValue(0);
  const knobY = useSharedValue(0);
  const drag = useSharedValue<CompassDrag | null>(null);
  const origin = useRef<PanOrigin>(undefined);

  const handleTap = useLatestCallback(onTap);
  const handleBegin = useLatestCallback(() => {
    origin.current = undefined;
  });
  const handleSteps = useLatestCallback(
    (steps: AxialCoordinate, previousSteps: AxialCoordinate) => {
      const { layout, gridOffsetQ, gridOffsetR } = selectSession(store.getState());
      // An offset is valid in one layout only, so a toggle mid-drag moves the origin.
      if (origin.current?.layout !== layout) {
        origin.current = { layout, offset: { gridOffsetQ, gridOffsetR }, steps: previousSteps };
      }
      const { offset, steps: originSteps } = origin.current;
      store.dispatch(panGrid({ q: steps.q - originSteps.q, r: steps.r - originSteps.r }, offset));
    },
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
      const steps = { q: getCompassSteps(deltaX), r: getCompassSteps(-deltaY) };
      drag.set({ ...previous, steps, isTap: previous.isTap && distance < TAP_LIMIT_PT });
      if (steps.q !== previous.steps.q || steps.r !== previous.steps.r) {
        scheduleOnRN(handleSteps, steps, previous.steps);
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
      .onBegin(({ x, y, absoluteX, absoluteY }) => {
        'worklet';
        // iOS hit-tests the whole square around the dial.
        const isTap =
          Math.hypot(x / gestureScale - RADIUS_PT, y / gestureScale - RADIUS_PT) <= RADIUS_PT;
        drag.set({ startX: absoluteX, startY: absoluteY, steps: { q: 0, r: 0 }, isTap });
        scheduleOnRN(handleBegin);
      })
      .onUpdate(followTouch)
      .onTouchesUp(handleLift)
      .onFinalize(() => {
        'worklet';
        knobX.set(withSpring(0, KNOB_SPRING));
        knobY.set(withSpring(0, KNOB_SPRING));
      });
  }, [drag, gestureScale, gridGestures, handleBegin, handleSteps, handleTap, knobX, knobY, scale]);

  return { gesture, knobX, knobY };
}
