import type { ComponentType, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { RADII } from '@/src/theme/metrics';
import { useTheme } from '@/src/theme/useTheme';

import { useFrame } from '../app/FrameContext';
import { Screen } from '../app/Screen';
import { AppText } from '../controls/AppText';
import {
  CompassDrawing,
  KeyboardDrawing,
  RecordDrawing,
  SessionsDrawing,
  ThirdRowsDrawing,
  TonnetzDrawing,
} from './HelpDrawings';

const TOPICS: { title: string; text: string; Drawing: ComponentType }[] = [
  {
    title: 'Chords in Third-Rows',
    text: 'Three keys in a row make a chord, and a fourth adds the seventh. Major and minor alternate along a row. Blue keys are in your scale.',
    Drawing: ThirdRowsDrawing,
  },
  {
    title: 'Chords in Tonnetz',
    text: 'A triangle that points up is major, and one that points down is minor, wherever you play it. The top-right button switches layout.',
    Drawing: TonnetzDrawing,
  },
  {
    title: 'Compass',
    text: 'Drag right or up for higher notes, left or down for lower ones. Tap it to return to the root. The slider beside it sets the size of the keys.',
    Drawing: CompassDrawing,
  },
  {
    title: 'Recording',
    text: 'Pick a track and tap Record to add one layer. Hold Record to add a layer every time round, until you tap it again. Notes snap to 16ths.',
    Drawing: RecordDrawing,
  },
  {
    title: 'Computer keyboard',
    text: 'In a browser, the letter rows play the rows around the centre: G, H and J make a chord. Space plays and stops, Enter records, and the arrows pan.',
    Drawing: KeyboardDrawing,
  },
  {
    title: 'Saving and sharing',
    text: "Your work saves automatically and stays on this device. To carry on in a DAW, choose Export MIDI from a session's menu.",
    Drawing: SessionsDrawing,
  },
];

export function HelpScreen(): ReactNode {
  const colors = useTheme();
  const { insets } = useFrame();
  return (
    <Screen
      title="Help"
      back={{ testID: 'help-back', label: 'Back to Sessions', href: '/sessions' }}
    >
      <ScrollView
        testID="help-topics"
        tabIndex={0}
        contentContainerStyle={[styles.topics, { paddingBottom: Math.max(insets.bottom, 16) }]}
      >
        {TOPICS.map(({ title, text, Drawing }) => (
          <View key={title} style={[styles.topic, { backgroundColor: colors.surface }]}>
            <View aria-hidden style={styles.drawing}>
              <Drawing />
            </View>
            <AppText variant="title" role="heading" aria-level={2}>
              {title}
            </AppText>
            <AppText variant="body" color={colors.secondaryText}>
              {text}
            </AppText>
          </View>
        ))}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  topics: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  topic: { flexGrow: 1, flexBasis: '40%', gap: 4, padding: 16, borderRadius: RADII.list },
  drawing: {
    height: 96,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 28,
    marginBottom: 6,
  },
});
