import { beforeEach, expect, test, vi } from 'vitest';

import { openAudioDevice } from './openAudioDevice.web';

vi.mock('react-native-audio-api', () => ({
  AudioContext: class {
    context = Object.assign(new EventTarget(), { baseLatency: 0.02, outputLatency: 0 });
    close = vi.fn();
  },
}));

const listener = { onInterruption: vi.fn(), onUserActivation: vi.fn() };

beforeEach(() => {
  vi.clearAllMocks();
  vi.stubGlobal('window', new EventTarget());
});

test('the output latency follows the browser context', () => {
  const device = openAudioDevice(listener);
  Object.assign(device.context.context, { outputLatency: 0.16 });
  expect([device.getBufferDuration(), device.getOutputLatency()]).toEqual([0.02, 0.18]);
});

test.each([
  ['interrupted', 1],
  ['suspended', 0],
])('state %s reports %i interruptions', (state, expectedCount) => {
  const browserContext: any = openAudioDevice(listener).context.context;
  browserContext.state = state;
  browserContext.dispatchEvent(new Event('statechange'));
  expect(listener.onInterruption).toHaveBeenCalledTimes(expectedCount);
});

test('the end of a touch is a user activation until the device closes', async () => {
  const device = openAudioDevice(listener);
  window.dispatchEvent(new Event('touchend'));
  await device.close();
  window.dispatchEvent(new Event('touchend'));
  expect(listener.onUserActivation).toHaveBeenCalledOnce();
});
