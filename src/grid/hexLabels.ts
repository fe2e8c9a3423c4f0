import { getScaleDegree, type MusicalKey } from '@/src/music/modes';
import { formatNoteName } from '@/src/music/noteNames';

import { formatRelativePath, type PathSegment } from './hexPath';
import { GLYPH_HEIGHT, LABEL_GLYPHS } from './labelGlyphs';

// In HEX_UNITS.
const LETTER_HEIGHT = 172;
const ACCIDENTAL_HEIGHT = 164;
const OCTAVE_HEIGHT = 132;
const GLYPH_GAP = 56;
export const LABEL_STROKE_WIDTH = 27;

const MIDI_NOTE_COUNT = 128;

export interface HexLabel {
  /** The zero-based scale degree, or null when out of scale. */
  degree: number | null;
  /** Relative to the centre of the hex. */
  path: string;
}

function buildLabelPath(noteName: string): string {
  const glyphs = [...noteName].map((character, index) => {
    const height =
      index === 0 ? LETTER_HEIGHT : '♯♭'.includes(character) ? ACCIDENTAL_HEIGHT : OCTAVE_HEIGHT;
    return { ...LABEL_GLYPHS[character], scale: height / GLYPH_HEIGHT };
  });
  let left =
    -glyphs.reduce((sum, { width, scale }) => sum + width * scale + GLYPH_GAP, -GLYPH_GAP) / 2;
  const segments: PathSegment[] = [];
  for (const { path, width, scale } of glyphs) {
    for (const segmentText of path.split(/ (?=[MLC])/)) {
      const values = segmentText.slice(1).split(' ').map(Number);
      const points = Array.from({ length: values.length / 2 }, (_, index) => ({
        x: left + values[2 * index] * scale,
        y: LETTER_HEIGHT / 2 + (values[2 * index + 1] - GLYPH_HEIGHT) * scale,
      }));
      segments.push({ command: segmentText[0].toLowerCase() as PathSegment['command'], points });
    }
    left += width * scale + GLYPH_GAP;
  }
  return formatRelativePath(segments);
}

const pathsByNoteName: Partial<Record<string, string>> = {};

/** Indexed by MIDI note. */
export function buildHexLabels(key: MusicalKey): HexLabel[] {
  return Array.from({ length: MIDI_NOTE_COUNT }, (_, midi) => {
    const noteName = formatNoteName(midi, key);
    return {
      degree: getScaleDegree(midi, key),
      path: (pathsByNoteName[noteName] ??= buildLabelPath(noteName)),
    };
  });
}
