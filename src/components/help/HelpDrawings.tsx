import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { KEYBOARD_KEYS } from '@/src/grid/keyboardLayout';
import { formatPitchClass } from '@/src/music/noteNames';
import { getPitchAtHex, type Layout } from '@/src/music/pitchLayouts';
import { RADII, TOUCH_TARGET_PT } from '@/src/theme/metrics';
import { useTheme } from '@/src/theme/useTheme';

import { ControlText } from '../controls/AppText';
import { Icon, type IconName } from '../controls/Icon';
import { CompassFace } from '../play/CompassFace';
import { RecordSymbol } from '../play/RecordSymbol';
import { type DiagramHex, HexDiagram } from './HexDiagram';

type Coordinates = [q: number, r: number][];

function Figure({ caption, children }: { caption: string; children: ReactNode }): ReactNode {
  const colors = useTheme();
  return (
    <View style={styles.figure}>
      {children}
      <ControlText variant="value" color={colors.secondaryText}>
        {caption}
      </ControlText>
    </View>
  );
}

function ChordFigure({
  caption,
  layout,
  shape,
}: {
  caption: string;
  layout: Layout;
  shape: Coordinates;
}): ReactNode {
  const hexes = shape.map(([q, r]): DiagramHex => {
    const midi = getPitchAtHex({ q, r }, { layout, tonic: 0 });
    return {
      q,
      r,
      text: formatPitchClass(midi, { tonic: 0, mode: 'ionian' }),
      isHighlighted: true,
    };
  });
  return (
    <Figure caption={caption}>
      <HexDiagram hexes={hexes} sizePt={32} />
    </Figure>
  );
}

const buildRowShape = (firstColumn: number): Coordinates =>
  [0, 1, 2].map((index) => [firstColumn + index, 0]);
const buildTriangleShape = (third: Coordinates[number]): Coordinates => [[0, 0], [1, 0], third];

export function ThirdRowsDrawing(): ReactNode {
  return (
    <>
      <ChordFigure caption="C major" layout="thirdRows" shape={buildRowShape(0)} />
      <ChordFigure caption="E minor" layout="thirdRows" shape={buildRowShape(1)} />
    </>
  );
}

export function TonnetzDrawing(): ReactNode {
  return (
    <>
      <ChordFigure caption="C major" layout="tonnetz" shape={buildTriangleShape([0, 1])} />
      <ChordFigure caption="C minor" layout="tonnetz" shape={buildTriangleShape([1, -1])} />
    </>
  );
}

export function CompassDrawing(): ReactNode {
  return <CompassFace noteName="C3" />;
}

export function RecordDrawing(): ReactNode {
  const colors = useTheme();
  return (
    <>
      <Figure caption="Tap: one pass">
        <View style={[styles.circle, { backgroundColor: colors.control }]}>
          <RecordSymbol shape="dot" color={colors.record} />
        </View>
      </Figure>
      <Figure caption="Hold: keep going">
        <View style={[styles.circle, { backgroundColor: colors.record }]}>
          <RecordSymbol shape="infinity" color={colors.onAccentFill} />
        </View>
      </Figure>
    </>
  );
}

export function KeyboardDrawing(): ReactNode {
  const hexes = KEYBOARD_KEYS.map((key) => ({
    ...key,
    text: key.legend,
    isHighlighted: 'GHJ'.includes(key.legend),
  }));
  return <HexDiagram hexes={hexes} sizePt={25} />;
}

const SESSION_FIGURES: { caption: string; icon: IconName }[] = [
  { caption: 'Sessions', icon: 'sessions' },
  { caption: 'Menu', icon: 'menu' },
  { caption: 'Export MIDI', icon: 'share' },
];

export function SessionsDrawing(): ReactNode {
  const colors = useTheme();
  return SESSION_FIGURES.map(({ caption, icon }) => (
    <Figure key={icon} caption={caption}>
      <View style={[styles.circle, { backgroundColor: colors.control }]}>
        <Icon name={icon} color={colors.accent} />
      </View>
    </Figure>
  ));
}

const styles = StyleSheet.create({
  figure: { alignItems: 'center', gap: 5 },
  circle: {
    width: TOUCH_TARGET_PT,
    height: TOUCH_TARGET_PT,
    borderRadius: RADII.button,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
