import { type ReactNode, useCallback, useEffect } from 'react';
import {
  type DerivedValue,
  useDerivedValue,
  useFrameCallback,
  useSharedValue,
} from 'react-native-reanimated';

import { getTimestampMs } from '@/src/runtime/systemClock';
import { useAppSelector } from '@/src/state/hooks';

import { createRequiredContext } from '../app/createRequiredContext';

const [PlayheadContext, usePlayheadStep] =
  createRequiredContext<DerivedValue<number>>('PlayheadContext');

export { usePlayheadStep };

/** Provides the audible absolute step, which the UI thread extrapolates from the store's anchor. */
export function PlayheadProvider({ children }: { children: ReactNode }): ReactNode {
  const anchor = useAppSelector((state) => state.transport.anchor);
  const isRunning = anchor !== null;
  const frameTimeMs = useSharedValue(0);
  const frameCallback = useFrameCallback(
    useCallback(() => {
      'worklet';
      frameTimeMs.set(getTimestampMs());
    }, [frameTimeMs]),
    false,
  );
  useEffect(() => frameCallback.setActive(isRunning), [frameCallback, isRunning]);

  const step = useDerivedValue(() => {
    if (!anchor) return 0;
    // A new anchor can be later than the last frame.
    return anchor.step + Math.max(0, frameTimeMs.get() - anchor.timestampMs) * anchor.stepsPerMs;
  });

  return <PlayheadContext value={step}>{children}</PlayheadContext>;
}
