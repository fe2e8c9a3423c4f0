import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { Session } from '@/src/session/model';

import { createMidiFileName } from './fileNames';
import { encodeMidiFile, MIDI_MIME_TYPE } from './midiFile';

/** Resolves when the share sheet closes, also on cancellation. */
export async function exportSessionAsMidi(session: Session): Promise<void> {
  // Not deleted afterwards: the receiving app can read it after the sheet closes.
  const file = new File(Paths.cache, createMidiFileName(session.name));
  file.create({ overwrite: true });
  file.write(encodeMidiFile(session));
  await shareAsync(file.uri, { mimeType: MIDI_MIME_TYPE, UTI: 'public.midi-audio' });
}
