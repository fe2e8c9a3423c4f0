import * as fc from 'fast-check';
import { beforeEach, describe, expect, test } from 'vitest';

import { FakeClock } from '@/test/FakeClock';
import { FakeKeyValueStorage } from '@/test/FakeKeyValueStorage';
import { FakeSessionStore } from '@/test/FakeSessionStore';
import { sessionArbitrary } from '@/test/sessionArbitrary';
import { createNumberedSession } from '@/test/sessionBuilders';

import { createSessionStore } from './createSessionStore';

function createRealStore() {
  const storage = new FakeKeyValueStorage();
  return {
    store: createSessionStore(storage),
    failWrites: () => (storage.shouldFailWrite = () => true),
  };
}

function createFakeStore() {
  const store = new FakeSessionStore(new FakeClock());
  return { store, failWrites: () => (store.writeError = new Error('Write failed')) };
}

describe.each([
  ['createSessionStore', createRealStore],
  ['FakeSessionStore', createFakeStore],
])('SessionStore contract: %s', (_, createStore) => {
  let store;
  let failWrites;
  const listIds = async (page = 0) => (await store.list(page)).summaries.map(({ id }) => id);

  beforeEach(() => {
    ({ store, failWrites } = createStore());
  });

  test('a new store is empty', async () => {
    expect(await store.list(0)).toEqual({ summaries: [], hasMore: false });
    expect(await store.loadCurrentId()).toBeNull();
    await expect(store.load('id-1')).rejects.toMatchObject({ reason: 'missing' });
  });

  test('every stored field survives a round trip', async () => {
    await fc.assert(
      fc.asyncProperty(sessionArbitrary, async (session) => {
        await store.save(session);
        expect(await store.load(session.id)).toEqual(session);
      }),
    );
  });

  test('list returns 20 summaries per page, newest first', async () => {
    for (let index = 0; index < 40; index++)
      await store.save(createNumberedSession((index * 7) % 40));
    const expectedIds = Array.from({ length: 40 }, (_, index) => `id-${39 - index}`);
    expect(await listIds(0)).toEqual(expectedIds.slice(0, 20));
    expect(await listIds(1)).toEqual(expectedIds.slice(20));
    expect((await store.list(0)).hasMore).toBe(true);
    expect((await store.list(1)).hasMore).toBe(false);
    expect(await store.list(2)).toEqual({ summaries: [], hasMore: false });
  });

  test.each([-1, 0.5, NaN])('list rejects page %d', async (page) => {
    await expect(store.list(page)).rejects.toThrow(
      `page must be a non-negative integer, received ${page}`,
    );
  });

  test('save replaces a session and moves its summary', async () => {
    await store.save(createNumberedSession(1));
    await store.save(createNumberedSession(2));
    await store.save(
      createNumberedSession(1, { tempoBpm: 90, updatedAt: '2026-02-01T00:00:00.000Z' }),
    );
    expect(await listIds()).toEqual(['id-1', 'id-2']);
    expect((await store.load('id-1')).tempoBpm).toBe(90);
  });

  test('rename changes only the name, and keeps it as text', async () => {
    const name = 'Café 🎹 <b>"x"</b> \\ $&';
    await store.save(createNumberedSession(1));
    await store.rename('id-1', name);
    expect(await store.load('id-1')).toEqual(createNumberedSession(1, { name }));
    expect((await store.list(0)).summaries).toEqual([
      { id: 'id-1', name, updatedAt: '2026-01-01T00:01:00.000Z' },
    ]);
  });

  test('rename does not create a missing session', async () => {
    await expect(store.rename('id-1', 'Intro')).rejects.toMatchObject({ reason: 'missing' });
    expect(await listIds()).toEqual([]);
  });

  test('delete removes one session and is idempotent', async () => {
    await store.save(createNumberedSession(1));
    await store.save(createNumberedSession(2));
    await store.delete('id-1');
    await store.delete('id-1');
    expect(await listIds()).toEqual(['id-2']);
    await expect(store.load('id-1')).rejects.toMatchObject({ reason: 'missing' });
  });

  test('concurrent writes take effect in call order', async () => {
    await Promise.all([
      store.save(createNumberedSession(1)),
      store.save(createNumberedSession(2)),
      store.delete('id-1'),
      store.rename('id-2', 'Intro'),
      store.saveCurrentId('id-1'),
      store.saveCurrentId('id-2'),
    ]);
    expect((await store.list(0)).summaries).toMatchObject([{ id: 'id-2', name: 'Intro' }]);
    expect(await store.loadCurrentId()).toBe('id-2');
  });

  test('an invalid session or name never replaces the stored version', async () => {
    await store.save(createNumberedSession(1));
    await expect(store.save(createNumberedSession(1, { tempoBpm: NaN }))).rejects.toThrow(
      'tempoBpm',
    );
    await expect(store.rename('id-1', ' ')).rejects.toThrow('1 to 40 code points');
    expect(await store.load('id-1')).toEqual(createNumberedSession(1));
  });

  test('failed writes change nothing', async () => {
    await store.save(createNumberedSession(1));
    failWrites();
    await expect(store.delete('id-1')).rejects.toThrow('Write failed');
    await expect(store.save(createNumberedSession(1, { tempoBpm: 90 }))).rejects.toThrow(
      'Write failed',
    );
    await expect(store.save(createNumberedSession(2))).rejects.toThrow('Write failed');
    await expect(store.rename('id-1', 'Intro')).rejects.toThrow('Write failed');
    expect(await store.load('id-1')).toEqual(createNumberedSession(1));
    await expect(store.load('id-2')).rejects.toMatchObject({ reason: 'missing' });
    expect((await store.list(0)).summaries).toMatchObject([{ name: 'Session 1' }]);
  });
});
