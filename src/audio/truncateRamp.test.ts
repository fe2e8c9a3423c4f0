import { expect, test } from 'vitest';

import { setUpOfflineRenderer } from '@/test/audio/offlineRenderer';
import { RecordingContext } from '@/test/audio/RecordingContext';

import { truncateRamp as truncateNativeRamp } from './truncateRamp.ts';
import { truncateRamp as truncateWebRamp } from './truncateRamp.web';

const renderAudio = setUpOfflineRenderer();

test.each([
  ['native', truncateNativeRamp],
  ['web', truncateWebRamp],
])(
  'the %s truncateRamp keeps a running ramp until time, then holds',
  async (_platform, truncateRamp) => {
    const context = new RecordingContext();
    const source: any = context.createConstantSource();
    source.connect(context.destination);
    source.start();
    source.offset.value = 0;
    source.offset.linearRampToValueAtTime(1, 1);
    context.frame = 40 * 128;
    truncateRamp(source.offset, 0.2, 0.2);
    const signal = await renderAudio({ context }, 0.4);
    const values = [0.05, 0.15, 0.3].map((time) => signal.slice(time).samples[0]);
    expect(values).toEqual([0.05, 0.15, 0.2].map((value) => expect.closeTo(value, 4)));
  },
);
