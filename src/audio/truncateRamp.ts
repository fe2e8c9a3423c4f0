import type { AudioParam } from 'react-native-audio-api';

/**
 * Ends the running ramp at `time`, where it has reached `value`, and drops all later events.
 * `cancelScheduledValues` would reset the ramp to its start value, which is a click whenever an
 * audio callback runs before the next command arrives.
 */
export function truncateRamp(param: AudioParam, value: number, time: number): void {
  param.cancelAndHoldAtTime(time);
  param.setValueAtTime(value, time);
}
