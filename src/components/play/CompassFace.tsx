import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/src/theme/useTheme';

import { ControlText } from '../controls/AppText';
import { Surface } from '../controls/Surface';
import { HexBadge } from '../grid/HexBadge';
import { COMPASS_SIZE_PT } from './playLayout';

const CHEVRONS_PATH = 'M-5-30l5-5 5 5M29-5l5 5-5 5M5 30l-5 5-5-5M-29 5l-5-5 5-5';

interface CompassFaceProps {
  noteName: string;
  knobStyle?: ComponentProps<typeof Animated.View>['style'];
}

export function CompassFace({ noteName, knobStyle }: CompassFaceProps): ReactNode {
  const colors = useTheme();
  return (
    <View style={styles.face}>
      <Surface style={styles.dial}>
        <Svg width={COMPASS_SIZE_PT} height={COMPASS_SIZE_PT} viewBox="-42 -42 84 84">
          <Path
            d={CHEVRONS_PATH}
            fill="none"
            stroke={colors.secondaryText}
            strokeWidth={2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      </Surface>
      <Animated.View style={knobStyle}>
        <HexBadge sizePt={44} fill={colors.accentFill}>
          <ControlText variant="strong" color={colors.onAccentFill} style={styles.noteName}>
            {noteName}
          </ControlText>
        </HexBadge>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  face: {
    width: COMPASS_SIZE_PT,
    height: COMPASS_SIZE_PT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dial: { position: 'absolute', inset: 0, borderRadius: COMPASS_SIZE_PT / 2 },
  noteName: { fontSize: 13 },
});
