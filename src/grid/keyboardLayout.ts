import type { AxialCoordinate } from '@/src/music/pitchLayouts';

export interface KeyboardKey extends AxialCoordinate {
  /** `KeyboardEvent.code`, which names a physical key. */
  code: string;
  /** The key's legend on a QWERTY keyboard. */
  legend: string;
}

const PUNCTUATION_CODES: Partial<Record<string, string>> = {
  ';': 'Semicolon',
  ',': 'Comma',
  '.': 'Period',
  '/': 'Slash',
};

// G is the centre hex. As on the grid, Y is its upper-right neighbour and V its lower-left.
const KEY_ROWS = [
  { r: 1, legends: 'QWERTYUIOP', zeroColumnLegend: 'Y' },
  { r: 0, legends: 'ASDFGHJKL;', zeroColumnLegend: 'G' },
  { r: -1, legends: 'ZXCVBNM,./', zeroColumnLegend: 'V' },
];

/** Coordinates are relative to the centre hex. */
export const KEYBOARD_KEYS: KeyboardKey[] = KEY_ROWS.flatMap(({ r, legends, zeroColumnLegend }) =>
  [...legends].map((legend, index) => ({
    code: PUNCTUATION_CODES[legend] ?? `Key${legend}`,
    legend,
    q: index - legends.indexOf(zeroColumnLegend),
    r,
  })),
);
