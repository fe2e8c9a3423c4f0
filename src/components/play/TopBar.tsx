import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { formatKeyName } from '@/src/music/noteNames';
import { LAYOUT_NAMES } from '@/src/music/pitchLayouts';
import { useAppDispatch, useAppSelector } from '@/src/state/hooks';
import { selectKey, selectSession } from '@/src/state/selectors';
import { sessionActions } from '@/src/state/sessionSlice';
import { useTheme } from '@/src/theme/useTheme';

import { getSidePadding } from '../app/frame';
import { useFrame } from '../app/FrameContext';
import { Button } from '../controls/Button';
import { ArpButtons } from './ArpButtons';
import { PanelButton } from './PanelButton';
import { PlayheadBar } from './PlayheadBar';
import { PLAYHEAD_BAR_HEIGHT_PT, TOP_BAR_HEIGHT_PT } from './playLayout';
import { TransportButtons } from './TransportButtons';

// Both buttons have a fixed width, so that the transport does not move when their text changes.
function TuningButtons(): ReactNode {
  const dispatch = useAppDispatch();
  const { isTablet } = useFrame();
  const keyName = formatKeyName(useAppSelector(selectKey));
  const layoutName = useAppSelector((state) => LAYOUT_NAMES[selectSession(state).layout]);
  return (
    <>
      <PanelButton
        testID="key-button"
        path="/key"
        aria-label={`Key and mode: ${keyName}`}
        text={keyName}
        trailingIcon={isTablet ? 'expand' : undefined}
        style={{ width: isTablet ? 152 : 116 }}
        faceStyle={styles.fixedWidthFace}
      />
      <Button
        testID="layout-toggle"
        aria-label={`Switch layout, now ${layoutName}`}
        text={layoutName}
        onPress={() => dispatch(sessionActions.toggleLayout())}
        style={{ width: isTablet ? 112 : 98 }}
        faceStyle={styles.fixedWidthFace}
      />
    </>
  );
}

export const TopBar = memo(function TopBar(): ReactNode {
  const colors = useTheme();
  const frame = useFrame();
  const groupStyle = [styles.group, { gap: frame.isTablet ? 8 : 4 }];
  const getLabelProps = (
    label: string,
  ): { 'aria-label': string; text?: string; color: string } => ({
    'aria-label': label,
    text: frame.isTablet ? label : undefined,
    color: colors.accent,
  });
  return (
    <View style={{ paddingTop: frame.insets.top }}>
      <Text role="heading" aria-level={1} style={styles.hiddenTitle}>
        Tonecomb
      </Text>
      <View style={[styles.bar, getSidePadding(frame)]}>
        <View style={groupStyle}>
          <Button
            testID="sessions-button"
            icon="sessions"
            onPress={() => router.navigate('/sessions')}
            {...getLabelProps('Sessions')}
          />
          <PanelButton
            testID="loops-button"
            path="/loops"
            icon="loops"
            {...getLabelProps('Loops')}
          />
          <PanelButton
            testID="sound-button"
            path="/sound"
            icon="sound"
            {...getLabelProps('Sound')}
          />
          <ArpButtons />
        </View>
        <View style={groupStyle}>
          <TransportButtons />
        </View>
        <View style={groupStyle}>
          <TuningButtons />
        </View>
      </View>
      <PlayheadBar />
    </View>
  );
});

const styles = StyleSheet.create({
  bar: {
    height: TOP_BAR_HEIGHT_PT - PLAYHEAD_BAR_HEIGHT_PT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  group: { flexDirection: 'row' },
  fixedWidthFace: { paddingHorizontal: 4 },
  hiddenTitle: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', opacity: 0 },
});
