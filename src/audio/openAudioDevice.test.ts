import { execFileSync } from 'node:child_process';

import { AudioManager } from 'react-native-audio-api';
import { beforeEach, expect, test, vi } from 'vitest';

import { OutputLatency } from '@/modules/output-latency';

import { openAudioDevice } from './openAudioDevice';

vi.mock('expo', () => ({
  requireNativeModule: () => ({ requestBufferDuration: vi.fn(), getRouteTiming: vi.fn() }),
}));
vi.mock('react-native-audio-api', () => ({
  AudioContext: class {
    resume = vi.fn();
    close = vi.fn();
  },
  AudioManager: {
    setAudioSessionOptions: vi.fn(),
    observeAudioInterruptions: vi.fn(),
    addSystemEventListener: vi.fn(),
  },
}));

const handlers = new Map();
const listener = { onInterruption: vi.fn(), onUserActivation: vi.fn() };

function setRouteTiming(outputLatency, bufferDuration) {
  vi.mocked(OutputLatency.getRouteTiming).mockReturnValue({ outputLatency, bufferDuration });
}

beforeEach(() => {
  vi.clearAllMocks();
  setRouteTiming(0, 0.023);
  vi.mocked(AudioManager.addSystemEventListener).mockImplementation((name, handler): any => {
    handlers.set(name, handler);
    return { remove: () => handlers.delete(name) };
  });
});

test('opening configures a playback session with a 5 ms buffer', () => {
  openAudioDevice(listener);
  expect(AudioManager.setAudioSessionOptions).toHaveBeenCalledWith({
    iosCategory: 'playback',
    iosMode: 'default',
    iosOptions: ['mixWithOthers'],
  });
  expect(AudioManager.observeAudioInterruptions).toHaveBeenCalledWith(true);
  expect(OutputLatency.requestBufferDuration).toHaveBeenCalledWith(0.005);
});

test('the latency is read again only on a resume and on a route change', async () => {
  const device = openAudioDevice(listener);
  setRouteTiming(0.01, 0.005);
  await device.resume();
  expect([device.getBufferDuration(), device.getOutputLatency()]).toEqual([0.005, 0.015]);
  setRouteTiming(0.17, 0.01);
  handlers.get('routeChange')({ reason: 'NewDeviceAvailable' });
  expect(device.getOutputLatency()).toBeCloseTo(0.18, 6);
  expect(OutputLatency.getRouteTiming).toHaveBeenCalledTimes(3);
});

test.each([
  ['interruption', { type: 'began' }, 1],
  ['interruption', { type: 'ended' }, 0],
  ['routeChange', { reason: 'OldDeviceUnavailable' }, 1],
  ['routeChange', { reason: 'NewDeviceAvailable' }, 0],
])('%s %o reports %i interruptions', (eventName, event, expectedCount) => {
  openAudioDevice(listener);
  handlers.get(eventName)(event);
  expect(listener.onInterruption).toHaveBeenCalledTimes(expectedCount);
});

test('close unsubscribes and closes the context', async () => {
  const device = openAudioDevice(listener);
  await device.close();
  expect(handlers.size).toBe(0);
  expect(device.context.close).toHaveBeenCalledOnce();
});

test('autolinking resolves the OutputLatency module for iOS', () => {
  const output = execFileSync(
    'npx',
    ['--no', 'expo-modules-autolinking', '--', 'resolve', '--platform', 'apple', '--json'],
    { encoding: 'utf8' },
  );
  const linkedModule = JSON.parse(output).modules.find(
    ({ packageName }) => packageName === 'output-latency',
  );
  expect(linkedModule).toMatchObject({
    pods: [{ podName: 'OutputLatency' }],
    modules: [{ class: 'OutputLatencyModule' }],
  });
});
