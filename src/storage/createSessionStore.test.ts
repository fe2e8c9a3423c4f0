import { describe, expect, test, vi } from 'vitest';

import { createSampleStorage } from '@/dev/standInStores';
import { FakeKeyValueStorage } from '@/test/FakeKeyValueStorage';
import version1Values from '@/test/fixtures/storageVersion1.json';
import { appendLayer, createNumberedSession } from '@/test/sessionBuilders';

import { createSessionStore } from './createSessionStore';

const INDEX_KEY = 'tonecomb:index';
const FIRST_SESSION_KEY = 'tonecomb:session:id-1';

/** Saves sessions 1 and 2, then returns a relaunched store that has not read anything. */
async function createPopulatedStore() {
  const previousStorage = new FakeKeyValueStorage();
  const previousStore = createSessionStore(previousStorage);
  await previousStore.save(appendLayer(createNumberedSession(1), 0, [[0, 4, 60]]));
  await previousStore.save(createNumberedSession(2));
  const storage = new FakeKeyValueStorage(previousStorage.values);
  return { storage, store: createSessionStore(storage) };
}

async function listNames(store) {
  return (await store.list(0)).summaries.map(({ name }) => name);
}

describe('format', () => {
  test('the version 1 fixture loads without a write', async () => {
    const storage = new FakeKeyValueStorage(Object.entries(version1Values));
    const store = createSessionStore(storage);
    expect(await listNames(store)).toEqual(['Café 🎹 <b>', 'Session 1']);
    expect((await store.load('0b6f1c52-7d0e-4a39-9c41-5e2a8f3d7b10')).tempoBpm).toBe(100);

    const session = await store.load(await store.loadCurrentId());
    const { schemaVersion, ...expectedFields } = JSON.parse(
      version1Values[`tonecomb:session:${session.id}`],
    );
    expect(schemaVersion).toBe(1);
    expect(session).toMatchObject(expectedFields);
    expect(session.tracks.map(({ layers }) => layers.length)).toEqual([2, 0, 0, 1]);
    expect(session.tracks[0].layers[0].notes[1]).toMatchObject({
      startStep: 60,
      lengthSteps: 8,
      midi: 57,
    });
    expect(storage.writtenKeys).toEqual([]);
  });

  test('save writes the versioned session, then the index', async () => {
    const storage = new FakeKeyValueStorage();
    await createSessionStore(storage).save(createNumberedSession(1));
    expect(storage.writtenKeys).toEqual([FIRST_SESSION_KEY, INDEX_KEY]);
    expect([...storage.values.values()].map((value) => JSON.parse(value))).toEqual([
      { schemaVersion: 1, ...createNumberedSession(1) },
      [{ id: 'id-1', name: 'Session 1', updatedAt: '2026-01-01T00:01:00.000Z' }],
    ]);
  });

  test('with 5,000 sessions, listing reads only the index', async () => {
    const storage = createSampleStorage(5000);
    const getItem = vi.spyOn(storage, 'getItem');
    const store = createSessionStore(storage);
    const firstPage = await store.list(0);
    const lastPage = await store.list(249);
    expect([firstPage.hasMore, lastPage.hasMore, lastPage.summaries.length]).toEqual([
      true,
      false,
      20,
    ]);
    const { id } = firstPage.summaries[3];
    await store.load(id);
    expect(getItem.mock.calls).toEqual([[INDEX_KEY], [`tonecomb:session:${id}`]]);
  });
});

describe('iOS AsyncStorage', () => {
  test('an empty session is too long to be inlined in the manifest', async () => {
    const { storage } = await createPopulatedStore();
    expect(storage.values.get('tonecomb:session:id-2').length).toBeGreaterThan(1024);
  });

  test('a cached failed write is not loaded, and its retry reaches the disk', async () => {
    const { storage, store } = await createPopulatedStore();
    const session = { ...(await store.load('id-1')), tempoBpm: 90 };
    storage.shouldFailWrite = () => true;
    await expect(store.save(session)).rejects.toThrow('Write failed');
    expect((await store.load('id-1')).tempoBpm).toBe(100);
    storage.shouldFailWrite = () => false;
    await store.save(session);
    expect(JSON.parse(storage.values.get(FIRST_SESSION_KEY)).tempoBpm).toBe(90);
  });
});

describe.each([
  ['a truncated value', (value) => value.slice(0, 500), 'unreadable', 'Unknown session'],
  ['a null value', () => 'null', 'unreadable', 'Unknown session'],
  [
    'an invalid note',
    (value) => value.replace('"midi":60', '"midi":600'),
    'unreadable',
    'Session 1',
  ],
  ['another id', (value) => value.replace('"id":"id-1"', '"id":"id-2"'), 'unreadable', 'Session 1'],
  [
    'a newer schemaVersion',
    (value) => value.replace('Version":1', 'Version":2'),
    'newerVersion',
    'Session 1',
  ],
])('a session with %s', (_, transformValue, reason, expectedRebuiltName) => {
  async function createAffectedStore() {
    const { storage, store } = await createPopulatedStore();
    const value = transformValue(storage.values.get(FIRST_SESSION_KEY));
    storage.values.set(FIRST_SESSION_KEY, value);
    return { storage, store, value };
  }

  test(`is listed, fails as ${reason} and is never overwritten`, async () => {
    const { storage, store, value } = await createAffectedStore();
    await expect(store.save(createNumberedSession(1))).rejects.toMatchObject({ reason });
    await expect(store.load('id-1')).rejects.toMatchObject({ reason });
    await expect(store.rename('id-1', 'Intro')).rejects.toMatchObject({ reason });
    await store.rename('id-2', 'Outro');
    expect(await listNames(store)).toEqual(['Outro', 'Session 1']);
    expect(storage.values.get(FIRST_SESSION_KEY)).toBe(value);
  });

  test('is listed without an index, and can be deleted', async () => {
    const { storage, store } = await createAffectedStore();
    storage.values.delete(INDEX_KEY);
    expect(await listNames(store)).toEqual(['Session 2', expectedRebuiltName]);
    await store.delete('id-1');
    expect(await listNames(store)).toEqual(['Session 2']);
    expect(storage.values.has(FIRST_SESSION_KEY)).toBe(false);
  });
});

describe('index recovery', () => {
  test.each(['', '[{"id":"id-1","na', '{}', '[null]', '[]'])(
    'the index %j is rebuilt',
    async (indexValue) => {
      const { storage, store } = await createPopulatedStore();
      storage.values.set('unrelated', 'value');
      const expectedValues = new Map(storage.values);
      storage.values.set(INDEX_KEY, indexValue);
      expect(await listNames(store)).toEqual(['Session 2', 'Session 1']);
      expect(storage.values).toEqual(expectedValues);
    },
  );

  test('an entry without a session key is dropped', async () => {
    const { storage, store } = await createPopulatedStore();
    storage.values.delete(FIRST_SESSION_KEY);
    expect(await listNames(store)).toEqual(['Session 2']);
    expect(storage.readKeys).toEqual([INDEX_KEY]);
  });

  test('a failed index write does not fail the rename, and load repairs the entry', async () => {
    const { storage, store } = await createPopulatedStore();
    storage.shouldFailWrite = (key) => key === INDEX_KEY;
    await store.rename('id-1', 'Intro');
    expect(await listNames(store)).toEqual(['Session 2', 'Intro']);
    const relaunchedStore = createSessionStore(new FakeKeyValueStorage(storage.values));
    await relaunchedStore.load('id-1');
    expect(await listNames(relaunchedStore)).toEqual(['Session 2', 'Intro']);
  });
});

describe('failed reads', () => {
  test('a failed session read is not a missing session', async () => {
    const { storage, store } = await createPopulatedStore();
    storage.shouldFailRead = () => true;
    await expect(store.load('id-1')).rejects.toMatchObject({ reason: 'readFailed' });
    await expect(store.save(createNumberedSession(1))).rejects.toMatchObject({
      reason: 'readFailed',
    });
    storage.shouldFailRead = () => false;
    expect((await store.load('id-1')).tracks[0].layers).toHaveLength(1);
  });

  test('a failed index read rejects list, but neither blocks a save nor empties the index', async () => {
    const { storage, store } = await createPopulatedStore();
    storage.shouldFailRead = (key) => key === INDEX_KEY;
    await expect(store.list(0)).rejects.toThrow('Read failed');
    await store.save(createNumberedSession(3));
    expect(storage.writtenKeys).toEqual(['tonecomb:session:id-3']);
    storage.shouldFailRead = () => false;
    expect(await listNames(store)).toEqual(['Session 3', 'Session 2', 'Session 1']);
  });

  test('a session that fails to read during a rebuild regains its name on load', async () => {
    const { storage, store } = await createPopulatedStore();
    storage.values.delete(INDEX_KEY);
    storage.shouldFailRead = (key) => key === FIRST_SESSION_KEY;
    expect(await listNames(store)).toEqual(['Session 2', 'Unknown session']);
    storage.shouldFailRead = () => false;
    await store.load('id-1');
    expect(await listNames(store)).toEqual(['Session 2', 'Session 1']);
  });
});

test('a save keeps the version that another store wrote since the load, as one copy', async () => {
  const { storage, store } = await createPopulatedStore();
  const staleSession = await store.load('id-1');
  const otherVersion = {
    ...appendLayer(staleSession, 1, [[8, 2, 67]]),
    updatedAt: '2028-01-01T00:00:00.000Z',
  };
  await createSessionStore(storage).save(otherVersion);

  await store.save({ ...staleSession, tempoBpm: 90, updatedAt: '2028-01-02T00:00:00.000Z' });
  await store.save({ ...staleSession, tempoBpm: 91, updatedAt: '2028-01-03T00:00:00.000Z' });

  expect(await listNames(store)).toEqual(['Session 1', 'Session 1 copy', 'Session 2']);
  const copy = await store.load((await store.list(0)).summaries[1].id);
  expect(copy.tracks[1].layers).toEqual(otherVersion.tracks[1].layers);
  expect((await store.load('id-1')).tempoBpm).toBe(91);
});
