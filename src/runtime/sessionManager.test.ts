import { describe, expect, test, vi } from 'vitest';

import { SessionLoadError } from '@/src/session/SessionStore';
import { createNumberedSession } from '@/test/sessionBuilders';
import { launchManager, launchWithSessions } from '@/test/sessionManagerHarness';

/** Session 1 is open, and its save completes in 500 ms. */
async function launchWithSaveInFlight() {
  const app = await launchWithSessions(2);
  app.sessionStore.saveDelayMs = 500;
  app.setTempo(110);
  await app.advanceTime(1000);
  app.sessionStore.saveDelayMs = 0;
  return app;
}

describe('restoreSession', () => {
  test('opens a draft named "Session 1" on the first launch', async () => {
    const app = await launchWithSessions(0);
    expect(app.restoreResult).toBe('firstLaunch');
    expect(app.getOpenSession()).toMatchObject({
      name: 'Session 1',
      createdAt: '2027-01-01T00:00:00.000Z',
    });
  });

  test('opens the current session and does not save it', async () => {
    const app = await launchWithSessions(2);
    await app.advanceTime(5000);
    expect(app.restoreResult).toBe('restored');
    expect(app.getOpenSession()).toEqual(createNumberedSession(1));
    expect(app.sessionStore.saveCalls).toEqual([]);
  });

  test('opens a draft for a dangling current id', async () => {
    const { sessionStore } = await launchWithSessions(2);
    sessionStore.currentId = 'id-9';
    const app = await launchManager(sessionStore);
    expect([app.restoreResult, app.getOpenSession().name]).toEqual(['draft', 'Session 3']);
  });

  test.each(['unreadable', 'newerVersion', 'readFailed'])(
    'opens a draft beside a session that fails as %s',
    async (reason) => {
      const { sessionStore } = await launchWithSessions(1);
      sessionStore.loadFailures.set('id-1', reason);
      const app = await launchManager(sessionStore);
      await app.manager.flushSession();
      expect([app.restoreResult, sessionStore.currentId]).toEqual(['failed', 'id-1']);
      app.setTempo(110);
      await app.advanceTime(1000);
      expect(await app.listNames()).toEqual(['Session 2', 'Session 1']);
      expect(sessionStore.sessions.get('id-1')).toEqual(createNumberedSession(1));
    },
  );

  test.each([
    ['loadCurrentId', 'failed'],
    ['list', 'draft'],
  ])('does not report a first launch when %s rejects', async (methodName, expectedResult) => {
    const { sessionStore } = await launchWithSessions(0);
    vi.spyOn(sessionStore, methodName).mockRejectedValue(new Error('Read failed'));
    expect((await launchManager(sessionStore)).restoreResult).toBe(expectedResult);
  });
});

describe('listSessions', () => {
  test('moves a session with pending changes to the top, with no gap or repeat between pages', async () => {
    const app = await launchWithSessions(41);
    app.setTempo(110);
    const pages = await Promise.all([0, 1, 2].map(app.manager.listSessions));
    expect(pages.map(({ hasMore }) => hasMore)).toEqual([true, true, false]);
    expect(pages.flatMap(({ summaries }) => summaries.map(({ id }) => id))).toEqual([
      'id-1',
      ...Array.from({ length: 40 }, (_, index) => `id-${41 - index}`),
    ]);
    expect(pages[0].summaries[0].updatedAt).toBe('2027-01-01T00:00:00.000Z');
  });

  test('rejects when the store cannot be listed', async () => {
    const app = await launchWithSessions(1);
    vi.spyOn(app.sessionStore, 'list').mockRejectedValue(new Error('Read failed'));
    await expect(app.manager.listSessions(0)).rejects.toThrow('Read failed');
  });
});

describe('openSession', () => {
  test('saves the committed pass in the previous session and keeps updatedAt', async () => {
    const app = await launchWithSessions(2);
    app.stopTransport.mockImplementation(app.commitLayer);
    await app.manager.openSession('id-2');
    expect(app.sessionStore.sessions.get('id-1').tracks[0].layers).toHaveLength(1);
    expect(app.sessionStore.currentId).toBe('id-2');
    await app.advanceTime(5000);
    expect(app.getOpenSession()).toEqual(createNumberedSession(2));
    expect(app.sessionStore.saveCalls).toMatchObject([{ id: 'id-1' }]);
  });

  test('keeps the transport running for the open session', async () => {
    const app = await launchWithSessions(1);
    app.setTempo(110);
    await app.manager.openSession('id-1');
    expect(app.stopTransport).not.toHaveBeenCalled();
    expect(app.getOpenSession().tempoBpm).toBe(110);
  });

  test('rejects with the load failure and changes nothing', async () => {
    const app = await launchWithSessions(2);
    app.sessionStore.loadFailures.set('id-2', 'newerVersion');
    await expect(app.manager.openSession('id-2')).rejects.toBeInstanceOf(SessionLoadError);
    await expect(app.manager.readSession('id-2')).rejects.toMatchObject({ reason: 'newerVersion' });
    expect(app.stopTransport).not.toHaveBeenCalled();
    expect([app.getOpenSession().id, app.sessionStore.currentId]).toEqual(['id-1', 'id-1']);
  });

  test('saves a layer that is committed while it waits for a save in flight', async () => {
    const app = await launchWithSaveInFlight();
    const command = app.manager.openSession('id-2');
    app.commitLayer();
    await Promise.all([command, app.advanceTime(500)]);
    expect(app.sessionStore.sessions.get('id-1').tracks[0].layers).toHaveLength(1);
  });
});

describe('createNewSession', () => {
  test('saves and opens the next default name, also counting later pages', async () => {
    const app = await launchWithSessions(25);
    await app.manager.renameSession('id-2', 'Session 70');
    await app.manager.createNewSession();
    const session = app.getOpenSession();
    expect(session.name).toBe('Session 71');
    expect(app.sessionStore.sessions.get(app.sessionStore.currentId)).toEqual(session);
    expect(app.stopTransport).toHaveBeenCalledOnce();
  });

  test('discards an unchanged draft', async () => {
    const app = await launchWithSessions(0);
    await app.manager.createNewSession();
    expect(await app.listNames()).toEqual(['Session 1']);
  });

  test('keeps a draft whose first change is the committed pass', async () => {
    const app = await launchWithSessions(0);
    const draftId = app.getOpenSession().id;
    app.stopTransport.mockImplementation(app.commitLayer);
    await app.manager.createNewSession();
    expect(app.sessionStore.sessions.get(draftId).tracks[0].layers).toHaveLength(1);
    expect(app.sessionStore.currentId).toBe(app.getOpenSession().id);
  });
});

describe('renameSession', () => {
  test.each([1, 2])('trims the name of session %d and keeps updatedAt', async (sessionNumber) => {
    const app = await launchWithSessions(2);
    const expectedSession = createNumberedSession(sessionNumber, { name: 'Café 🎹' });
    await app.manager.renameSession(expectedSession.id, '  Café 🎹 ');
    await app.advanceTime(5000);
    expect(app.sessionStore.sessions.get(expectedSession.id)).toEqual(expectedSession);
    expect(await app.manager.readSession(expectedSession.id)).toEqual(expectedSession);
  });

  test.each([' ', 'x'.repeat(41)])('rejects the name %j', async (name) => {
    const app = await launchWithSessions(1);
    await expect(app.manager.renameSession('id-1', name)).rejects.toThrow(RangeError);
    expect(await app.listNames()).toEqual(['Session 1']);
  });

  test('the new name survives a save in flight', async () => {
    const app = await launchWithSaveInFlight();
    await Promise.all([app.manager.renameSession('id-1', 'Intro'), app.advanceTime(500)]);
    expect(app.getOpenSession().name).toBe('Intro');
    expect(app.sessionStore.sessions.get('id-1')).toMatchObject({ name: 'Intro', tempoBpm: 110 });
  });

  test('a change during the rename keeps both', async () => {
    const app = await launchWithSessions(1);
    app.sessionStore.saveDelayMs = 500;
    const command = app.manager.renameSession('id-1', 'Intro');
    await app.advanceTime(100);
    app.sessionStore.saveDelayMs = 0;
    app.setTempo(120);
    await Promise.all([command, app.advanceTime(400)]);
    expect(app.sessionStore.sessions.get('id-1')).toMatchObject({ name: 'Intro', tempoBpm: 120 });
  });
});

describe('duplicateSession', () => {
  test.each([0, 1000])('stores an independent copy %d ms after a change', async (delayMs) => {
    const app = await launchWithSessions(1);
    app.commitLayer();
    await app.advanceTime(delayMs);
    await app.manager.duplicateSession('id-1');
    app.commitLayer();
    await app.manager.flushSession();
    const [source, copy] = app.sessionStore.sessions.values();
    expect(app.getOpenSession().id).toBe('id-1');
    expect(copy.name).toBe('Session 1 copy');
    expect(copy.tracks[0].layers).toEqual([source.tracks[0].layers[0]]);
    for (const child of [copy.patch, copy.arp, ...copy.tracks])
      expect(child.sessionId).toBe(copy.id);
  });
});

describe('deleteSession', () => {
  test('deleting the only session leaves the list empty, also after a relaunch', async () => {
    const app = await launchWithSessions(1);
    app.stopTransport.mockImplementation(app.commitLayer);
    app.setTempo(110);
    await app.manager.deleteSession('id-1');
    await app.advanceTime(5000);
    expect(app.getOpenSession()).toMatchObject({ name: 'Session 1', tempoBpm: 100 });
    expect(app.getOpenSession().tracks[0].layers).toEqual([]);
    expect(await app.listNames()).toEqual([]);
    expect(await (await launchManager(app.sessionStore)).listNames()).toEqual([]);
  });

  test('deleting another session keeps the transport running', async () => {
    const app = await launchWithSessions(2);
    await app.manager.deleteSession('id-2');
    expect(await app.listNames()).toEqual(['Session 1']);
    expect(app.stopTransport).not.toHaveBeenCalled();
  });

  test('the session stays deleted with a save in flight and another pending', async () => {
    const app = await launchWithSaveInFlight();
    const command = app.manager.deleteSession('id-1');
    app.setTempo(120);
    await Promise.all([command, app.advanceTime(5000)]);
    expect([...app.sessionStore.sessions.keys()]).toEqual(['id-2']);
  });
});

test.each([
  ['createNewSession', []],
  ['renameSession', ['id-1', 'Intro']],
  ['duplicateSession', ['id-1']],
  ['deleteSession', ['id-1']],
])('%s rejects on a failed write and changes nothing', async (methodName, methodArguments) => {
  const app = await launchWithSessions(1);
  const expectedState = app.store.getState();
  app.sessionStore.writeError = new Error('Disk full');
  await expect(app.manager[methodName](...methodArguments)).rejects.toThrow('Disk full');
  app.sessionStore.writeError = null;
  await app.manager.flushSession();
  expect(app.store.getState()).toBe(expectedState);
  expect(app.stopTransport).not.toHaveBeenCalled();
  expect([...app.sessionStore.sessions.values()]).toEqual([createNumberedSession(1)]);
});
