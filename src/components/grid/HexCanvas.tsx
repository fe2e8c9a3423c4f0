import type { ReactNode } from 'react';
import Svg from 'react-native-svg';

import { CORNER_RADIUS, getHexCenter } from '@/src/grid/hexGeometry';
import { LABEL_STROKE_WIDTH } from '@/src/grid/hexLabels';
import { HEX_FACE_OUTLINE, HEX_UNITS } from '@/src/grid/hexPath';
import type { AxialCoordinate } from '@/src/music/pitchLayouts';

/** Overlays are drawn once at this hex size, and the camera scales them. */
export const OVERLAY_HEX_PT = 96;

export const HEX_FACE_PATH = `M0 0${HEX_FACE_OUTLINE}`;
export const HEX_VIEW_BOX = [-0.5, -CORNER_RADIUS, 1, 2 * CORNER_RADIUS]
  .map((value) => value * HEX_UNITS)
  .join(' ');

export const LABEL_PATH_PROPS = {
  fill: 'none',
  strokeWidth: LABEL_STROKE_WIDTH,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} as const;

export function getHexTransform(
  hex: AxialCoordinate,
): [{ translateX: number }, { translateY: number }] {
  'worklet';
  const { x, y } = getHexCenter(hex, OVERLAY_HEX_PT);
  return [{ translateX: x }, { translateY: y }];
}

/** An overlay drawing of one hex, centred on its parent's origin. */
export function HexCanvas({ children }: { children: ReactNode }): ReactNode {
  const height = 2 * CORNER_RADIUS * OVERLAY_HEX_PT;
  return (
    <Svg
      width={OVERLAY_HEX_PT}
      height={height}
      viewBox={HEX_VIEW_BOX}
      style={{ position: 'absolute', left: -OVERLAY_HEX_PT / 2, top: -height / 2 }}
    >
      {children}
    </Svg>
  );
}
