import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CORNER_RADIUS, getHexCenter } from '@/src/grid/hexGeometry';
import type { AxialCoordinate } from '@/src/music/pitchLayouts';
import { useTheme } from '@/src/theme/useTheme';

import { ControlText } from '../controls/AppText';
import { HexBadge } from '../grid/HexBadge';

export interface DiagramHex extends AxialCoordinate {
  text: string;
  isHighlighted: boolean;
}

export function HexDiagram({ hexes, sizePt }: { hexes: DiagramHex[]; sizePt: number }): ReactNode {
  const colors = useTheme();
  const centers = hexes.map((hex) => getHexCenter(hex, sizePt));
  const xValues = centers.map(({ x }) => x);
  const yValues = centers.map(({ y }) => y);
  const minX = Math.min(...xValues);
  const minY = Math.min(...yValues);
  const width = Math.max(...xValues) - minX + sizePt;
  const height = Math.max(...yValues) - minY + 2 * CORNER_RADIUS * sizePt;
  return (
    <View style={{ width, height }}>
      {hexes.map(({ text, isHighlighted }, index) => (
        <View
          key={index}
          style={{ position: 'absolute', left: xValues[index] - minX, top: yValues[index] - minY }}
        >
          <HexBadge sizePt={sizePt} fill={isHighlighted ? colors.accentFill : colors.control}>
            <ControlText
              variant="value"
              color={isHighlighted ? colors.onAccentFill : colors.secondaryText}
            >
              {text}
            </ControlText>
          </HexBadge>
        </View>
      ))}
    </View>
  );
}
