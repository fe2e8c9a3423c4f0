import { useReducedMotion } from 'react-native-reanimated';

import { TRANSITION_MS } from './metrics';

/** The duration for Reanimated's CSS animations, which ignore Reduce Motion by themselves. */
export function useTransitionMs(): number {
  return useReducedMotion() ? 0 : TRANSITION_MS;
}
