import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { CORNER_RADIUS } from '@/src/grid/hexGeometry';

import { HEX_FACE_PATH, HEX_VIEW_BOX } from './HexCanvas';

interface HexBadgeProps {
  sizePt: number;
  fill: string;
  stroke?: string;
  children?: ReactNode;
}

/** A hex outside the grid, with `children` at its centre. */
export function HexBadge({ sizePt, fill, stroke, children }: HexBadgeProps): ReactNode {
  return (
    <View>
      <Svg width={sizePt} height={Math.round(2 * CORNER_RADIUS * sizePt)} viewBox={HEX_VIEW_BOX}>
        <Path d={HEX_FACE_PATH} fill={fill} stroke={stroke} strokeWidth={24} />
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.content]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({ content: { alignItems: 'center', justifyContent: 'center' } });
