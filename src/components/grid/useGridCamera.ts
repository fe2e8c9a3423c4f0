import { useEffect, useMemo } from 'react';
import {
  type DerivedValue,
  Easing,
  type SharedValue,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import { getCenterHex } from '@/src/grid/gridOffset';
import type { GridView } from '@/src/grid/touchTracker';
import { clampValue } from '@/src/music/math';
import { useAppStore } from '@/src/state/hooks';
import { selectSession, selectTuning } from '@/src/state/selectors';
import { TRANSITION_MS } from '@/src/theme/metrics';

// A longer move jumps to this distance first, so that it does not draw every tile on the way.
const MAX_ANIMATED_HEXES = 3;

export interface GridCamera {
  /** The source of both the drawing and the hit test. */
  view: DerivedValue<GridView>;
  /** The magnifier's value while it is dragged, which runs ahead of the store. */
  draggedSizePt: SharedValue<number | null>;
}

function animateAxis(axis: SharedValue<number>, target: number): void {
  'worklet';
  axis.set(clampValue(axis.get(), target - MAX_ANIMATED_HEXES, target + MAX_ANIMATED_HEXES));
  axis.set(withTiming(target, { duration: TRANSITION_MS, easing: Easing.out(Easing.cubic) }));
}

/** Mirrors the session's offset, hex size and tuning to the UI thread without rendering. */
export function useGridCamera(): GridCamera {
  const store = useAppStore();
  const initialSession = selectSession(store.getState());
  const centerQ = useSharedValue(getCenterHex(initialSession).q);
  const centerR = useSharedValue(getCenterHex(initialSession).r);
  const storedSizePt = useSharedValue(initialSession.hexSizePt);
  const draggedSizePt = useSharedValue<number | null>(null);
  const tuning = useSharedValue(selectTuning(store.getState()));

  useEffect(() => {
    let previous = selectSession(store.getState());
    return store.subscribe(() => {
      const session = selectSession(store.getState());
      if (session === previous) return;
      const { q, r } = getCenterHex(session);
      const { layout, tonic } = session;
      if (session.id !== previous.id || layout !== previous.layout || tonic !== previous.tonic) {
        tuning.set({ layout, tonic });
        centerQ.set(q);
        centerR.set(r);
      } else {
        if (session.gridOffsetQ !== previous.gridOffsetQ) scheduleOnUI(animateAxis, centerQ, q);
        if (session.gridOffsetR !== previous.gridOffsetR) scheduleOnUI(animateAxis, centerR, r);
      }
      if (session.hexSizePt !== previous.hexSizePt) storedSizePt.set(session.hexSizePt);
      previous = session;
    });
  }, [centerQ, centerR, store, storedSizePt, tuning]);

  const view = useDerivedValue(() => ({
    q: centerQ.get(),
    r: centerR.get(),
    hexSizePt: draggedSizePt.get() ?? storedSizePt.get(),
    ...tuning.get(),
  }));

  return useMemo(() => ({ view, draggedSizePt }), [draggedSizePt, view]);
}
