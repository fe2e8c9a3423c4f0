import { isPlayablePitch } from '@/src/music/pitchLayouts';
import type { ArpParameters } from '@/src/session/model';

/** One period of the arpeggio over `pitches`, without duplicate or unplayable pitches. */
export function buildArpPattern(
  pitches: readonly number[],
  { octaves, direction }: Pick<ArpParameters, 'octaves' | 'direction'>,
): number[] {
  const expandedPitches = pitches.flatMap((midi) =>
    Array.from({ length: octaves }, (_, octave) => midi + 12 * octave),
  );
  const ascending = [...new Set(expandedPitches)]
    .filter(isPlayablePitch)
    .sort((first, second) => first - second);
  if (direction === 'up') return ascending;
  const descending = [...ascending].reverse();
  return direction === 'down' ? descending : [...ascending, ...descending.slice(1, -1)];
}
