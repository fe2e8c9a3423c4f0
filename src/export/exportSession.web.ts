import type { Session } from '@/src/session/model';

import { createMidiFileName } from './fileNames';
import { encodeMidiFile, MIDI_MIME_TYPE } from './midiFile';

// A browser that asks for confirmation reads the object URL only after the answer.
const OBJECT_URL_LIFETIME_MS = 60_000;

/** Resolves when the download has been requested. */
export async function exportSessionAsMidi(session: Session): Promise<void> {
  const url = URL.createObjectURL(new Blob([encodeMidiFile(session)], { type: MIDI_MIME_TYPE }));
  const link = document.createElement('a');
  link.href = url;
  link.download = createMidiFileName(session.name);
  link.click();
  setTimeout(() => URL.revokeObjectURL(url), OBJECT_URL_LIFETIME_MS);
}
