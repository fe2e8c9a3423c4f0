import { Chord, Note } from 'tonal';

import { getScaleDegree, type MusicalKey } from './modes';
import { formatPitchClass } from './noteNames';

export interface ChordLabel {
  /** For example "C major", "G7" or "Am/C". */
  name: string;
  /** For example "V7". Null unless every note is in scale. */
  numeral: string | null;
}

interface ChordFormat {
  symbol: string;
  /** Replaces `symbol` in root position. */
  word?: string;
  /** Follows the Roman numeral. Defaults to `symbol`. */
  numeralSuffix?: string;
  isMinor?: boolean;
}

/** The chord types that are named, by tonal's symbol. */
const CHORD_FORMATS: Partial<Record<string, ChordFormat>> = {
  M: { symbol: '', word: ' major' },
  m: { symbol: 'm', word: ' minor', numeralSuffix: '', isMinor: true },
  dim: { symbol: 'dim', word: ' dim', numeralSuffix: '°', isMinor: true },
  aug: { symbol: 'aug', word: ' aug', numeralSuffix: '+' },
  5: { symbol: '5', word: ' fifth' },
  sus2: { symbol: 'sus2' },
  sus4: { symbol: 'sus4' },
  6: { symbol: '6', numeralSuffix: 'add6' },
  m6: { symbol: 'm6', numeralSuffix: 'add6', isMinor: true },
  7: { symbol: '7' },
  maj7: { symbol: 'maj7' },
  m7: { symbol: 'm7', numeralSuffix: '7', isMinor: true },
  m7b5: { symbol: 'm7♭5', numeralSuffix: 'ø7', isMinor: true },
  dim7: { symbol: 'dim7' },
  mMaj7: { symbol: 'm(maj7)' },
  '7sus4': { symbol: '7sus4' },
  '7#5': { symbol: '7♯5' },
  '7b9': { symbol: '7♭9' },
  '7#9': { symbol: '7♯9' },
  Madd9: { symbol: 'add9' },
  madd9: { symbol: 'm(add9)', numeralSuffix: 'add9', isMinor: true },
  9: { symbol: '9' },
  maj9: { symbol: 'maj9' },
  m9: { symbol: 'm9', numeralSuffix: '9', isMinor: true },
  m11: { symbol: 'm11', numeralSuffix: '11', isMinor: true },
  'maj9#11': { symbol: 'maj9♯11' },
  13: { symbol: '13' },
};

/** Names the chord of `pitches`, preferring a reading in root position. Null if it has no name. */
export function identifyChord(pitches: readonly number[], key: MusicalKey): ChordLabel | null {
  const ascendingPitches = [...pitches].sort((first, second) => first - second);
  const [bassPitch] = ascendingPitches;
  const noteNames = ascendingPitches.map((midi) => Note.fromMidi(midi));
  // A seventh chord is often played without its fifth, but two notes are never a triad.
  const assumePerfectFifth = new Set(pitches.map((midi) => midi % 12)).size > 2;

  for (const candidate of Chord.detect(noteNames, { assumePerfectFifth })) {
    const [rootName, type, bassName] = Chord.tokenize(candidate);
    const format = CHORD_FORMATS[type];
    if (!format) continue;
    const rootPitchClass = Note.chroma(rootName);
    const suffix = bassName
      ? `${format.symbol}/${formatBassNote(bassPitch, rootPitchClass, type, key)}`
      : (format.word ?? format.symbol);
    const isDiatonic = pitches.every((midi) => getScaleDegree(midi, key) !== null);
    const degree = isDiatonic ? getScaleDegree(rootPitchClass, key) : null;
    return {
      name: formatPitchClass(rootPitchClass, key) + suffix,
      numeral: degree === null ? null : formatNumeral(degree, format),
    };
  }
  return null;
}

/** An out-of-scale bass is spelled as a tone of its chord: E/G♯, although C Ionian has A♭. */
function formatBassNote(
  midi: number,
  rootPitchClass: number,
  type: string,
  key: MusicalKey,
): string {
  if (getScaleDegree(midi, key) !== null) return formatPitchClass(midi, key);
  const rootName = formatPitchClass(rootPitchClass, key).replace('♯', '#').replace('♭', 'b');
  const [bassName] = Chord.getChord(type, rootName).notes.filter(
    (name) => Note.chroma(name) === midi % 12,
  );
  return Note.simplify(bassName).replace('#', '♯').replace('b', '♭');
}

function formatNumeral(
  degree: number,
  { symbol, numeralSuffix = symbol, isMinor }: ChordFormat,
): string {
  const numeral = ['I', 'II', 'III', 'IV', 'V', 'VI', 'VII'][degree];
  return (isMinor ? numeral.toLowerCase() : numeral) + numeralSuffix;
}
