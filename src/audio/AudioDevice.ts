import type { AudioContext } from 'react-native-audio-api';

export interface AudioDeviceListener {
  /** A call, another app taking the output, or unplugged headphones. */
  onInterruption(): void;
  /** A user gesture that lifts the browser's autoplay restriction. */
  onUserActivation(): void;
}

/** An audio context with its hardware route. The getters return seconds and are cheap. */
export interface AudioDevice {
  readonly context: AudioContext;
  getBufferDuration(): number;
  getOutputLatency(): number;
  /** In a browser the promise stays pending for as long as autoplay is blocked. */
  resume(): Promise<void>;
  /** Closes the context and unsubscribes the listener. */
  close(): Promise<void>;
}

/** Throws when the platform cannot create a context. */
export type OpenAudioDevice = (listener: AudioDeviceListener) => AudioDevice;
