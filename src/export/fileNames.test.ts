import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { sessionNameArbitrary } from '@/test/sessionArbitrary';

import { createMidiFileName } from './fileNames';

test.each([
  ['Café 🎹 夜', 'Café 🎹 夜.mid'],
  ['F# 100%', 'F# 100%.mid'],
  ['../../Intro', 'Intro.mid'],
  ['A/B: "C" [D]?', 'A B C D.mid'],
  ['a\0b\nc\u202ed\ud83c', 'a b c d.mid'],
  ['Wait...', 'Wait.mid'],
  ['. / .', 'Session.mid'],
  ['AUX', 'Session AUX.mid'],
  ['con.2', 'Session con.2.mid'],
  ['Con brio', 'Con brio.mid'],
])('createMidiFileName(%j) is %j', (sessionName, expectedFileName) => {
  expect(createMidiFileName(sessionName)).toBe(expectedFileName);
});

test('any session name gives one visible path segment of at most 255 bytes', () => {
  fc.assert(
    fc.property(sessionNameArbitrary, (sessionName) => {
      const fileName = createMidiFileName(sessionName);
      expect(fileName).toMatch(/^(?![. ])[^/\\:*?"<>|\p{Cc}\p{Cs}]+\.mid$/u);
      expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
    }),
  );
});
