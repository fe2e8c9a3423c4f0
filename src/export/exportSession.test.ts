import { shareAsync } from 'expo-sharing';
import { beforeEach, expect, test, vi } from 'vitest';

import { appendLayer, createNumberedSession } from '@/test/sessionBuilders';

import { exportSessionAsMidi } from './exportSession';
import { encodeMidiFile } from './midiFile';

const writeFile = vi.hoisted(() => vi.fn());

vi.mock('expo-sharing', () => ({ shareAsync: vi.fn() }));
vi.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: class {
    uri: string;
    create = vi.fn();
    write = writeFile;

    constructor(...segments) {
      this.uri = segments.join('/');
    }
  },
}));

const session = appendLayer(createNumberedSession(1, { name: '../Intro' }), 0, [[0, 4, 60]]);

beforeEach(() => {
  vi.resetAllMocks();
});

test('exportSessionAsMidi writes the file to the cache directory, then shares it', async () => {
  await exportSessionAsMidi(session);
  expect(writeFile).toHaveBeenCalledExactlyOnceWith(encodeMidiFile(session));
  expect(shareAsync).toHaveBeenCalledAfter(writeFile);
  expect(shareAsync).toHaveBeenCalledExactlyOnceWith('file:///cache/Intro.mid', {
    mimeType: 'audio/midi',
    UTI: 'public.midi-audio',
  });
});

test('exportSessionAsMidi rejects and shares nothing when the write fails', async () => {
  writeFile.mockImplementation(() => {
    throw new Error('Disk full');
  });
  await expect(exportSessionAsMidi(session)).rejects.toThrow('Disk full');
  expect(shareAsync).not.toHaveBeenCalled();
});
