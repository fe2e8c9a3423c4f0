// Reserved by a file system, or left unescaped in the file URL by expo-file-system.
const RESERVED_CHARACTERS = /[/\\:*?"<>|[\]^]/g;
// Control characters, bidirectional overrides and unpaired surrogates.
const UNPRINTABLE_CHARACTERS = /[\0-\x1f\x7f-\x9f\u202a-\u202e\u2066-\u2069\ud800-\udfff]/gu;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d) ?(\.|$)/i;
const FALLBACK_BASE_NAME = 'Session';

/** A single visible path segment that is valid on iOS, macOS and Windows. */
export function createMidiFileName(sessionName: string): string {
  const baseName = sessionName
    .replace(RESERVED_CHARACTERS, ' ')
    .replace(UNPRINTABLE_CHARACTERS, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[. ]+|[. ]+$/g, '')
    .replace(WINDOWS_DEVICE_NAME, `${FALLBACK_BASE_NAME} $&`);
  return `${baseName || FALLBACK_BASE_NAME}.mid`;
}
