import { type ReactNode, useMemo } from 'react';
import Svg, { Path } from 'react-native-svg';

import { type Layer, type QuantizedNote } from '@/src/session/model';

import { buildLaneDrawing } from './laneDrawing';

const MIN_PITCH_SPAN = 10;

interface NoteLaneProps {
  layers: Layer[];
  /** The uncommitted notes of a pass, drawn in `passColor`. */
  passNotes?: QuantizedNote[];
  loopSteps: number;
  heightPt: number;
  noteHeightPt: number;
  color: string;
  passColor?: string;
}

/** A track's notes over one cycle, fitted to the lane by pitch. */
export function NoteLane({
  layers,
  passNotes = [],
  loopSteps,
  heightPt,
  noteHeightPt,
  color,
  passColor,
}: NoteLaneProps): ReactNode {
  const stored = useMemo(
    () =>
      buildLaneDrawing(
        layers.flatMap(({ notes }) => notes),
        loopSteps,
      ),
    [layers, loopSteps],
  );
  const pass = buildLaneDrawing(passNotes, loopSteps);
  const minMidi = Math.min(stored.minMidi, pass.minMidi);
  const maxMidi = Math.max(stored.maxMidi, pass.maxMidi);
  const semitonesPerPt = Math.max(maxMidi - minMidi, MIN_PITCH_SPAN) / (heightPt - noteHeightPt);
  const viewHeight = heightPt * semitonesPerPt;
  const viewBox = `0 ${-(minMidi + maxMidi + viewHeight) / 2} ${loopSteps} ${viewHeight}`;
  const strokeWidth = noteHeightPt * semitonesPerPt;
  return (
    <Svg width="100%" height={heightPt} viewBox={viewBox} preserveAspectRatio="none">
      <Path testID="stored-notes" d={stored.path} stroke={color} strokeWidth={strokeWidth} />
      <Path testID="pass-notes" d={pass.path} stroke={passColor} strokeWidth={strokeWidth} />
    </Svg>
  );
}
