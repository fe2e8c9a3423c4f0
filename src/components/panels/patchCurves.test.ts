import { expect, test } from 'vitest';

import { formatDuration, formatFrequency, formatSignedPercent } from './formatValues';
import { getEnvelopeCurve, getFilterCurve } from './patchCurves';

test('getEnvelopeCurve sustains at the volume, and a 4× longer stage is twice as wide', () => {
  const [start, attackEnd, releaseStart, releaseEnd] = getEnvelopeCurve({
    volume: 0.5,
    attackMs: 250,
    releaseMs: 1000,
  });
  expect([start[1], attackEnd[1], releaseStart[1], releaseEnd[1]]).toEqual([0, 0.5, 0.5, 0]);
  expect((releaseEnd[0] - releaseStart[0]) / attackEnd[0]).toBeCloseTo(2);
});

test('getFilterCurve with resonance 10 peaks 20 dB above the passband at the cutoff', () => {
  const curve = getFilterCurve(1000, 10);
  const [peakX, peakY] = curve.reduce((peak, point) => (point[1] > peak[1] ? point : peak));
  expect(20 * 1200 ** peakX).toBeCloseTo(1000);
  expect((peakY - curve[0][1]) * 58).toBeCloseTo(20, 1);
});

test('slider values are formatted with their units', () => {
  expect([8, 1500].map(formatDuration)).toEqual(['8 ms', '1.50 s']);
  expect([440.4, 1800].map(formatFrequency)).toEqual(['440 Hz', '1.8 kHz']);
  expect([-0.3, -0.001, 0.3].map(formatSignedPercent)).toEqual(['−30%', '0%', '+30%']);
});
