import type { AudioEngine } from '@/src/sequencer/AudioEngine';
import type { Clock } from '@/src/time/Clock';

import { openAudioDevice } from './openAudioDevice';
import { SynthEngine } from './SynthEngine';

/** The engine on the platform's audio output, which stays closed until the first `start`. */
export function createDeviceAudioEngine(clock: Clock): AudioEngine {
  return new SynthEngine(openAudioDevice, clock);
}
