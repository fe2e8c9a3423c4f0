import { AudioContext, AudioManager } from 'react-native-audio-api';

import { OutputLatency } from '@/modules/output-latency';

import type { AudioDevice, AudioDeviceListener } from './AudioDevice';

const PREFERRED_BUFFER_SECONDS = 0.005;

export function openAudioDevice(listener: AudioDeviceListener): AudioDevice {
  // Without mixWithOthers, opening the app would stop the music of other apps.
  AudioManager.setAudioSessionOptions({
    iosCategory: 'playback',
    iosMode: 'default',
    iosOptions: ['mixWithOthers'],
  });
  AudioManager.observeAudioInterruptions(true);
  OutputLatency.requestBufferDuration(PREFERRED_BUFFER_SECONDS);
  const context = new AudioContext();

  // Cached, so that a note makes no AVAudioSession call.
  let timing = OutputLatency.getRouteTiming();

  const subscriptions = [
    AudioManager.addSystemEventListener('interruption', ({ type }) => {
      if (type === 'began') listener.onInterruption();
    }),
    AudioManager.addSystemEventListener('routeChange', ({ reason }) => {
      timing = OutputLatency.getRouteTiming();
      if (reason === 'OldDeviceUnavailable') listener.onInterruption();
    }),
  ];

  return {
    context,
    getBufferDuration: () => timing.bufferDuration,
    getOutputLatency: () => timing.outputLatency + timing.bufferDuration,
    async resume(): Promise<void> {
      await context.resume();
      // The values are final only once the audio session is active.
      timing = OutputLatency.getRouteTiming();
    },
    close(): Promise<void> {
      subscriptions.forEach((subscription) => subscription.remove());
      return context.close();
    },
  };
}
