import type { AudioParam } from 'react-native-audio-api';

/** Replaces the running ramp with a shorter one, because Firefox has no `cancelAndHoldAtTime`. */
export function truncateRamp(param: AudioParam, value: number, time: number): void {
  param.cancelScheduledValues(time);
  param.linearRampToValueAtTime(value, time);
}
