import { describe, expect, test } from 'vitest';

import { sessionActions } from '@/src/state/sessionSlice';
import { transportActions } from '@/src/state/transportSlice';
import { FakeKeyValueStorage } from '@/test/FakeKeyValueStorage';
import { launchManager, launchWithSessions } from '@/test/sessionManagerHarness';

import { createSessionStore } from './createSessionStore';

const getSavedTempos = ({ sessionStore }) => sessionStore.saveCalls.map(({ tempoBpm }) => tempoBpm);

describe('timing', () => {
  test('changes at 0, 400 and 800 ms give one save at 1000 ms', async () => {
    const app = await launchWithSessions(1);
    for (const [tempoBpm, delayMs] of [
      [110, 400],
      [120, 400],
      [130, 199],
    ]) {
      app.setTempo(tempoBpm);
      await app.advanceTime(delayMs);
    }
    expect(getSavedTempos(app)).toEqual([]);
    await app.advanceTime(1);
    expect(app.sessionStore.saveCalls).toMatchObject([
      { tempoBpm: 130, updatedAt: '2027-01-01T00:00:00.800Z' },
    ]);
    expect(app.clock.pendingTimerCount).toBe(0);
  });

  test('continuous changes are saved every second', async () => {
    const app = await launchWithSessions(1);
    for (let tempoBpm = 101; tempoBpm <= 130; tempoBpm++) {
      app.setTempo(tempoBpm);
      await app.advanceTime(100);
    }
    expect(getSavedTempos(app)).toEqual([110, 120, 130]);
  });

  test('flushSession saves at once, and only what is unsaved', async () => {
    const app = await launchWithSessions(1);
    await app.manager.flushSession();
    app.setTempo(110);
    await app.manager.flushSession();
    await app.manager.flushSession();
    expect(getSavedTempos(app)).toEqual([110]);
    expect(app.clock.pendingTimerCount).toBe(0);
  });

  test('flushSession reaches storage within microtasks, as pagehide requires', async () => {
    const storage = new FakeKeyValueStorage();
    const app = await launchManager(createSessionStore(storage));
    app.commitLayer();
    void app.manager.flushSession();
    for (let microtaskCount = 0; microtaskCount < 1000; microtaskCount++) await Promise.resolve();
    expect(storage.writtenKeys).toEqual([
      `tonecomb:session:${app.getOpenSession().id}`,
      'tonecomb:index',
      'tonecomb:currentId',
    ]);
  });

  test('changes during a slow save are combined into one further save', async () => {
    const app = await launchWithSessions(1);
    app.sessionStore.saveDelayMs = 4000;
    for (const tempoBpm of [110, 120, 130, 140, 150]) {
      app.setTempo(tempoBpm);
      await app.advanceTime(1000);
    }
    await app.advanceTime(4000);
    expect(getSavedTempos(app)).toEqual([110, 150]);
    expect(app.sessionStore.sessions.get('id-1').tempoBpm).toBe(150);
    expect(app.hasSaveError()).toBe(false);
  });
});

describe('drafts', () => {
  test('a draft is neither saved nor listed while no stored field changes', async () => {
    const app = await launchWithSessions(0);
    app.store.dispatch(transportActions.armTrack(2));
    app.store.dispatch(sessionActions.clearAllTracks());
    app.store.dispatch(sessionActions.setGridOffset({ gridOffsetQ: 0, gridOffsetR: 0 }));
    app.setTempo(100);
    await app.manager.flushSession();
    await app.advanceTime(5000);
    expect(app.sessionStore).toMatchObject({ saveCalls: [], currentId: null });
    expect(await app.listNames()).toEqual([]);
  });

  test('the first change lists the draft, and a relaunch 1 s later restores it', async () => {
    const app = await launchWithSessions(0);
    app.commitLayer();
    expect(await app.listNames()).toEqual(['Session 1']);
    await app.advanceTime(1000);
    const relaunchedApp = await launchManager(app.sessionStore);
    expect(relaunchedApp.restoreResult).toBe('restored');
    expect(relaunchedApp.getOpenSession()).toEqual(app.getOpenSession());
  });

  test('renaming a draft saves it', async () => {
    const app = await launchWithSessions(0);
    await app.manager.renameSession(app.getOpenSession().id, 'Intro');
    expect((await launchManager(app.sessionStore)).getOpenSession().name).toBe('Intro');
  });
});

describe('save errors', () => {
  test('a failed save sets the flag, and the save of the next change clears it', async () => {
    const app = await launchWithSessions(1);
    app.sessionStore.writeError = new Error('Disk full');
    app.commitLayer();
    await app.advanceTime(1000);
    app.sessionStore.writeError = null;
    app.setTempo(110);
    await app.advanceTime(999);
    expect(app.hasSaveError()).toBe(true);
    await app.advanceTime(1);
    expect(app.hasSaveError()).toBe(false);
    expect(app.sessionStore.sessions.get('id-1').tracks[0].layers).toHaveLength(1);
  });

  test('a save sets the flag after 3 s, and clears it on completion', async () => {
    const app = await launchWithSessions(1);
    app.sessionStore.saveDelayMs = 5000;
    app.setTempo(110);
    const flags = [];
    for (const durationMs of [1000, 2999, 1, 1999, 1]) {
      await app.advanceTime(durationMs);
      flags.push(app.hasSaveError());
    }
    expect(flags).toEqual([false, false, true, true, false]);
  });

  test('a failed write of the current id sets no flag and is retried', async () => {
    const app = await launchWithSessions(2);
    app.sessionStore.writeError = new Error('Disk full');
    await app.manager.openSession('id-2');
    expect([app.hasSaveError(), app.sessionStore.currentId]).toEqual([false, 'id-1']);
    app.sessionStore.writeError = null;
    await app.manager.flushSession();
    expect(app.sessionStore.currentId).toBe('id-2');
  });
});

describe.each([
  ['a stored session', false],
  ['a session that was never stored', true],
])('unsaved work of %s after another session is opened', (_, isNeverStored) => {
  async function launchWithUnsavedLayer() {
    const app = await launchWithSessions(2);
    if (isNeverStored) await app.manager.deleteSession('id-1');
    const { id, name } = app.getOpenSession();
    app.sessionStore.writeError = new Error('Disk full');
    app.commitLayer();
    await app.manager.openSession('id-2');
    return { app, id, name };
  }

  /** Ends the failure, changes the open session, and returns the stored layer counts by name. */
  async function retrySaves(app) {
    app.sessionStore.writeError = null;
    app.setTempo(110);
    await app.advanceTime(1000);
    expect(app.hasSaveError()).toBe(false);
    const sessions = [...app.sessionStore.sessions.values()];
    return Object.fromEntries(sessions.map(({ name, tracks }) => [name, tracks[0].layers.length]));
  }

  test('is listed, read and retried', async () => {
    const { app, id, name } = await launchWithUnsavedLayer();
    expect([app.getOpenSession().id, app.hasSaveError()]).toEqual(['id-2', true]);
    expect(await app.listNames()).toEqual([name, 'Session 2']);
    expect((await app.manager.readSession(id)).tracks[0].layers).toHaveLength(1);
    expect(await retrySaves(app)).toEqual({ [name]: 1, 'Session 2': 0 });
  });

  test('can be reopened', async () => {
    const { app, id, name } = await launchWithUnsavedLayer();
    await app.manager.openSession(id);
    app.commitLayer();
    expect(await retrySaves(app)).toEqual({ [name]: 2, 'Session 2': 0 });
    expect(app.sessionStore.currentId).toBe(id);
  });

  test('can be renamed and duplicated', async () => {
    const { app, id } = await launchWithUnsavedLayer();
    await app.manager.renameSession(id, 'Intro');
    await app.advanceTime(1);
    await app.manager.duplicateSession(id);
    expect(await app.listNames()).toEqual(['Intro copy', 'Intro', 'Session 2']);
    expect(await retrySaves(app)).toEqual({ Intro: 1, 'Intro copy': 1, 'Session 2': 0 });
  });

  test('can be deleted, which clears the flag', async () => {
    const { app, id } = await launchWithUnsavedLayer();
    app.sessionStore.writeError = null;
    await app.manager.deleteSession(id);
    expect(app.hasSaveError()).toBe(false);
    expect(await retrySaves(app)).toEqual({ 'Session 2': 0 });
  });

  test('is saved as soon as deleting another session frees space', async () => {
    const { app, id } = await launchWithUnsavedLayer();
    app.sessionStore.writeError = null;
    await app.manager.deleteSession('id-2');
    expect(app.sessionStore.sessions.get(id).tracks[0].layers).toHaveLength(1);
  });
});
