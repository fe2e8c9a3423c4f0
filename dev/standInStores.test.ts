import { expect, test } from 'vitest';
import { getScaleDegree } from '@/src/music/modes';
import { isPlayablePitch } from '@/src/music/pitchLayouts';
import { launchManager } from '@/test/sessionManagerHarness';

import { createSampleSession, createSampleSummary } from './sampleSessions';
import { createFailingStore, createSampleStore } from './standInStores';

test('the sample store opens its newest session, with two bars on all four tracks', async () => {
  const app = await launchManager(createSampleStore());
  const session = app.getOpenSession();
  expect(session).toEqual(createSampleSession(0));
  expect(session.loopBars).toBe(2);
  expect(session.tracks.map(({ layers }) => layers.length)).toEqual([1, 1, 1, 1]);
  expect((await app.listNames())[0]).toBe(session.name);
});

test('the 5,000 sample sessions have distinct names', () => {
  const names = Array.from({ length: 5000 }, (_, index) => createSampleSummary(index).name);
  expect(new Set(names).size).toBe(5000);
});

test('sample sessions load, with playable notes in their scale', async () => {
  const store = createSampleStore();
  for (let index = 4999; index >= 0; index -= 43) {
    const session = await store.load(createSampleSummary(index).id);
    const notes = session.tracks.flatMap(({ layers }) => layers.flatMap((layer) => layer.notes));
    expect(notes.length).toBeGreaterThan(0);
    expect(
      notes.filter(({ midi }) => !isPlayablePitch(midi) || getScaleDegree(midi, session) === null),
    ).toEqual([]);
  }
});

test('the failing store sets the save error after a change', async () => {
  const app = await launchManager(createFailingStore());
  expect([app.restoreResult, app.hasSaveError()]).toEqual(['restored', false]);
  app.setTempo(90);
  await app.advanceTime(1000);
  expect(app.hasSaveError()).toBe(true);
});
