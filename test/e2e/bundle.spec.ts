import { expect, test } from '@playwright/test';

import { createSampleSession } from '@/dev/sampleSessions';

test('the production bundle contains no stand-in store and no sample data', async ({ request }) => {
  const [, bundlePath] = (await (await request.get('/')).text()).match(/<script src="([^"]+)"/);
  const bundle = await (await request.get(bundlePath)).text();
  const texts = [
    'No saved sessions yet',
    'Simulated write failure',
    createSampleSession(0).name.split(' ')[0],
  ];
  expect(texts.filter((text) => bundle.includes(text))).toEqual(['No saved sessions yet']);
});
