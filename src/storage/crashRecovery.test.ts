import { expect, test } from 'vitest';

import { FakeKeyValueStorage } from '@/test/FakeKeyValueStorage';
import { launchManager } from '@/test/sessionManagerHarness';

import { createSessionStore } from './createSessionStore';

/** Relaunches on `values` and describes each listed session as "name:layerCount", "*" if open. */
async function describeRelaunch(values) {
  const { manager, getOpenSession } = await launchManager(
    createSessionStore(new FakeKeyValueStorage(values)),
  );
  const { summaries } = await manager.listSessions(0);
  const sessions = await Promise.all(summaries.map(({ id }) => manager.readSession(id)));
  return sessions
    .map(
      ({ id, name, tracks }) =>
        `${name}:${tracks[0].layers.length}${id === getOpenSession().id ? '*' : ''}`,
    )
    .sort()
    .join(', ');
}

test('after a crash at each write, the last written version of every session loads and is listed', async () => {
  const storage = new FakeKeyValueStorage();
  const { manager, commitLayer, advanceTime, getOpenSession } = await launchManager(
    createSessionStore(storage),
  );
  const { id } = getOpenSession();
  commitLayer();
  await advanceTime(1000);
  commitLayer();
  await manager.createNewSession();
  await manager.renameSession(id, 'Intro');
  await manager.duplicateSession(id);
  await manager.openSession(id);
  await manager.deleteSession(id);

  const states = await Promise.all(storage.snapshots.map(describeRelaunch));
  expect(states.map((state, index) => [storage.writtenKeys[index].split(':')[1], state])).toEqual([
    ['session', 'Session 1:1'],
    ['index', 'Session 1:1'],
    ['currentId', 'Session 1:1*'],
    ['session', 'Session 1:1*, Session 2:0'],
    ['index', 'Session 1:1*, Session 2:0'],
    ['session', 'Session 1:2*, Session 2:0'],
    ['index', 'Session 1:2*, Session 2:0'],
    ['currentId', 'Session 1:2, Session 2:0*'],
    ['session', 'Intro:2, Session 2:0*'],
    ['index', 'Intro:2, Session 2:0*'],
    ['session', 'Intro copy:2, Intro:2, Session 2:0*'],
    ['index', 'Intro copy:2, Intro:2, Session 2:0*'],
    ['currentId', 'Intro copy:2, Intro:2*, Session 2:0'],
    ['session', 'Intro copy:2, Session 2:0'],
    ['index', 'Intro copy:2, Session 2:0'],
  ]);
});
