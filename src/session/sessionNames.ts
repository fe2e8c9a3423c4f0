/** In code points. */
export const MAX_SESSION_NAME_LENGTH = 40;

const DEFAULT_NAME_PATTERN = /^Session (\d{1,15})$/;
const COPY_SUFFIX_PATTERN = / copy(?: \d+)?$/;

export type SessionNameResult =
  { isValid: true; name: string } | { isValid: false; message: string };

/** The trimmed name, or the message that tells the player why `text` is refused. */
export function validateSessionName(text: string): SessionNameResult {
  const name = text.trim();
  const codePointCount = [...name].length;
  if (codePointCount === 0) return { isValid: false, message: 'Enter a name for this session.' };
  if (codePointCount > MAX_SESSION_NAME_LENGTH) {
    return { isValid: false, message: `Use ${MAX_SESSION_NAME_LENGTH} characters or fewer.` };
  }
  return { isValid: true, name };
}

/** "Session N", where N is one above the highest N in `existingNames`. */
export function createDefaultName(existingNames: string[]): string {
  const highestNumber = existingNames.reduce(
    (highest, name) => Math.max(highest, Number(DEFAULT_NAME_PATTERN.exec(name)?.[1] ?? 0)),
    0,
  );
  return `Session ${highestNumber + 1}`;
}

/** The first unused of "Name copy", "Name copy 2", …, with "Name" truncated to fit the limit. */
export function createDuplicateName(sourceName: string, existingNames: string[]): string {
  const usedNames = new Set(existingNames);
  const codePoints = [...sourceName.replace(COPY_SUFFIX_PATTERN, '')];
  for (let copyNumber = 1; ; copyNumber++) {
    const suffix = copyNumber === 1 ? ' copy' : ` copy ${copyNumber}`;
    const prefix = codePoints.slice(0, MAX_SESSION_NAME_LENGTH - suffix.length).join('');
    const name = prefix.trimEnd() + suffix;
    if (!usedNames.has(name)) return name;
  }
}
