import { AudioContext } from 'react-native-audio-api';

import type { AudioDevice, AudioDeviceListener } from './AudioDevice';

/** Firefox and Safari report a `baseLatency` shorter than their hardware buffer. */
const MIN_BUFFER_SECONDS = 0.01;

/** A touch counts as a user activation only when it ends. */
const ACTIVATION_EVENTS = ['touchend', 'pointerup', 'keydown'];

export function openAudioDevice(listener: AudioDeviceListener): AudioDevice {
  const context = new AudioContext();
  // The library's type declarations describe its native context only.
  const browserContext = context.context as unknown as globalThis.AudioContext;
  const subscriptions = new AbortController();
  const options = { capture: true, signal: subscriptions.signal };

  for (const eventName of ACTIVATION_EVENTS) {
    window.addEventListener(eventName, listener.onUserActivation, options);
  }
  browserContext.addEventListener(
    'statechange',
    () => {
      if (browserContext.state === 'interrupted') listener.onInterruption();
    },
    options,
  );

  return {
    context,
    getBufferDuration: () => Math.max(browserContext.baseLatency, MIN_BUFFER_SECONDS),
    getOutputLatency: () => (browserContext.outputLatency ?? 0) + browserContext.baseLatency,
    resume: () => context.resume(),
    close(): Promise<void> {
      subscriptions.abort();
      return context.close();
    },
  };
}
