import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { TOUCH_TARGET_PT } from '@/src/theme/metrics';

const INFINITY_PATH = 'M0 0C4-7 11-6 11 0S4 7 0 0-11-6-11 0-4 7 0 0';

interface RecordSymbolProps {
  shape: 'dot' | 'infinity' | 'none';
  color: string;
  /** SVG elements around the symbol, with the origin at its centre. */
  children?: ReactNode;
}

export function RecordSymbol({ shape, color, children }: RecordSymbolProps): ReactNode {
  return (
    <Svg
      width={TOUCH_TARGET_PT}
      height={TOUCH_TARGET_PT}
      viewBox="-22 -22 44 44"
      style={StyleSheet.absoluteFill}
    >
      {children}
      {shape === 'dot' && <Circle r={9} fill={color} />}
      {shape === 'infinity' && (
        <Path d={INFINITY_PATH} fill="none" stroke={color} strokeWidth={2.5} />
      )}
    </Svg>
  );
}
