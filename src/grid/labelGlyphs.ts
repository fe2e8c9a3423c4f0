/** The cap height of the glyphs below. `y` runs from 0 at the cap line down to the baseline. */
export const GLYPH_HEIGHT = 100;

/**
 * Centre lines of the characters in note names, as absolute M, L and C commands. A stroked centre
 * line has a fraction of the segments of a font outline, and labels dominate the cost of a redraw.
 */
export const LABEL_GLYPHS: Record<string, { width: number; path: string }> = {
  A: { width: 82, path: 'M0 100 L41 0 L82 100 M14 68 L68 68' },
  B: { width: 66, path: 'M0 48 L32 48 C72 48 72 0 32 0 L0 0 L0 100 L35 100 C77 100 77 48 32 48' },
  C: { width: 80, path: 'M80 22 C60 -16 0 -6 0 50 C0 106 60 116 80 78' },
  D: { width: 76, path: 'M0 0 L0 100 L28 100 C92 100 92 0 28 0 L0 0' },
  E: { width: 60, path: 'M60 0 L0 0 L0 100 L60 100 M0 49 L55 49' },
  F: { width: 56, path: 'M59 0 L0 0 L0 100 M0 50 L53 50' },
  G: { width: 83, path: 'M80 21 C60 -16 0 -6 0 50 C0 117 86 116 83 55 L50 55' },
  0: { width: 68, path: 'M34 0 C-11 0 -11 100 34 100 C79 100 79 0 34 0' },
  1: { width: 32, path: 'M0 21 L30 0 L30 100' },
  2: { width: 64, path: 'M2 23 C6 -8 61 -8 61 27 C61 50 26 72 2 100 L64 100' },
  3: {
    width: 65,
    path: 'M3 19 C12 -8 61 -6 61 24 C61 42 43 48 28 48 C46 48 65 55 65 73 C65 108 8 108 0 80',
  },
  4: { width: 74, path: 'M56 100 L56 0 L0 75 L74 75' },
  5: { width: 63, path: 'M58 0 L9 0 L4 48 C24 28 63 36 63 68 C63 108 9 108 1 81' },
  6: { width: 66, path: 'M60 15 C44 -12 0 -4 0 56 C0 116 66 110 66 68 C66 30 6 26 0 64' },
  7: { width: 62, path: 'M0 0 L62 0 L17 100' },
  8: {
    width: 66,
    path: 'M33 47 C-5 47 -5 0 33 0 C71 0 71 47 33 47 C-11 47 -11 100 33 100 C77 100 77 47 33 47',
  },
  9: { width: 66, path: 'M6 85 C22 112 66 104 66 44 C66 -16 0 -10 0 32 C0 70 60 74 66 36' },
  '-': { width: 36, path: 'M0 56 L36 56' },
  '♯': { width: 66, path: 'M17 4 L17 108 M49 -8 L49 96 M0 38 L66 22 M0 78 L66 62' },
  '♭': { width: 42, path: 'M0 -8 L0 100 C66 66 50 20 0 54' },
};
