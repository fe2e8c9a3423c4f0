import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { sessionNameArbitrary } from '@/test/sessionArbitrary';

import { createDefaultName, createDuplicateName, validateSessionName } from './sessionNames';

test.each([
  ['  Intro\n', 'Intro'],
  ['<b>Café</b>', '<b>Café</b>'],
  [` ${'🎹'.repeat(40)} `, '🎹'.repeat(40)],
])('validateSessionName accepts %j', (text, name) => {
  expect(validateSessionName(text)).toEqual({ isValid: true, name });
});

test.each([
  ['', 'Enter a name for this session.'],
  [' \t\u00a0', 'Enter a name for this session.'],
  ['x'.repeat(41), 'Use 40 characters or fewer.'],
])('validateSessionName rejects %j', (text, message) => {
  expect(validateSessionName(text)).toEqual({ isValid: false, message });
});

test.each([
  [[], 'Session 1'],
  [['Intro', 'Session 4 copy', 'My Session 7'], 'Session 1'],
  [['Session 2', 'Session 10', 'Session 9'], 'Session 11'],
  [[`Session ${'9'.repeat(32)}`], 'Session 1'],
])('createDefaultName(%j) is %j', (existingNames, expectedName) => {
  expect(createDefaultName(existingNames)).toBe(expectedName);
});

test.each([
  ['Intro', [], 'Intro copy'],
  ['Intro', ['Intro copy', 'Intro copy 2'], 'Intro copy 3'],
  ['Intro copy', ['Intro copy'], 'Intro copy 2'],
  ['🎹'.repeat(40), [], `${'🎹'.repeat(35)} copy`],
])('createDuplicateName(%j, %j) is %j', (sourceName, existingNames, expectedName) => {
  expect(createDuplicateName(sourceName, existingNames)).toBe(expectedName);
});

test('createDuplicateName always gives a valid, unused name', () => {
  fc.assert(
    fc.property(sessionNameArbitrary, (sourceName) => {
      const names = [sourceName];
      for (let copyCount = 0; copyCount < 11; copyCount++) {
        const name = createDuplicateName(sourceName, names);
        expect(validateSessionName(name)).toEqual({ isValid: true, name });
        expect(names).not.toContain(name);
        names.push(name);
      }
    }),
  );
});
