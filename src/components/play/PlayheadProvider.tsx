import { type ReactNode, useCallback, useEffect } from 'react';
import { type SharedValue, useFrameCallback, useSharedValue } from 'react-native-reanimated';

import { getTimestampMs } from '@/src/runtime/systemClock';
import { useAppSelector } from '@/src/state/hooks';

import { createRequiredContext } from '../app/createRequiredContext';

const [PlayheadContext, usePlayheadStep] =
  createRequiredContext<SharedValue<number>>('PlayheadContext');

export { usePlayheadStep };

/** Provides the audible absolute step, which the UI thread extrapolates from the store's anchor. */
export function PlayheadProvider({ children }: { children: ReactNode }): ReactNode {
  const anchor = useAppSelector((state) => state.transport.anchor);
  const step = useSharedValue(0);
  const frameCallback = useFrameCallback(
    useCallback(() => {
      'worklet';
      if (anchor)
        step.set(anchor.step + (getTimestampMs() - anchor.timestampMs) * anchor.stepsPerMs);
    }, [anchor, step]),
    false,
  );

  useEffect(() => {
    frameCallback.setActive(anchor !== null);
    if (!anchor) step.set(0);
  }, [anchor, frameCallback, step]);

  return <PlayheadContext value={step}>{children}</PlayheadContext>;
}
