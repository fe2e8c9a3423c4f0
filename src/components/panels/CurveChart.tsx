import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Polygon, Polyline } from 'react-native-svg';

import { RADII } from '@/src/theme/metrics';
import { useTheme } from '@/src/theme/useTheme';

import type { Size } from '../app/frame';
import type { CurvePoint } from './patchCurves';

const PADDING_X_PT = 7;
const PADDING_Y_PT = 4;

interface CurveChartProps {
  testID: string;
  curve: CurvePoint[];
  dashedCurve?: CurvePoint[];
}

function formatPoints(curve: CurvePoint[], { width, height }: Size): string {
  return curve
    .map(([x, y]) => [
      PADDING_X_PT + x * (width - 2 * PADDING_X_PT),
      PADDING_Y_PT + (1 - y) * (height - 2 * PADDING_Y_PT),
    ])
    .map(([x, y]) => `${x.toFixed(1)},${y.toFixed(1)}`)
    .join(' ');
}

export function CurveChart({ testID, curve, dashedCurve }: CurveChartProps): ReactNode {
  const colors = useTheme();
  const [size, setSize] = useState<Size>();
  return (
    <View
      testID={testID}
      aria-hidden
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      style={[styles.chart, { backgroundColor: colors.control }]}
    >
      {size && (
        <Svg width={size.width} height={size.height} style={StyleSheet.absoluteFill}>
          <Polygon
            points={formatPoints([[0, 0], ...curve, [1, 0]], size)}
            fill={colors.accent}
            fillOpacity={0.2}
          />
          {dashedCurve && (
            <Polyline
              points={formatPoints(dashedCurve, size)}
              fill="none"
              stroke={colors.secondaryText}
              strokeDasharray={[2, 2]}
            />
          )}
          <Polyline
            points={formatPoints(curve, size)}
            fill="none"
            stroke={colors.accent}
            strokeWidth={2}
            strokeLinejoin="round"
            strokeLinecap="round"
          />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flex: 1, marginVertical: 3, borderRadius: RADII.option },
});
