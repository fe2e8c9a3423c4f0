import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/src/theme/useTheme';

import { useFrame } from '../app/FrameContext';
import { ControlText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';

interface PanelProps {
  title: string;
  /** Shown between the title and the close button. */
  accessory?: ReactNode;
  children: ReactNode;
}

function closePanel(): void {
  router.dismissTo('/');
}

export function Panel({ title, accessory, children }: PanelProps): ReactNode {
  const colors = useTheme();
  const { isTablet } = useFrame();
  return (
    <Card
      testID="panel"
      role="region"
      aria-label={title}
      onDismiss={closePanel}
      style={[styles.panel, isTablet && styles.tabletPanel]}
    >
      <View style={styles.header}>
        <ControlText variant="title" role="heading" aria-level={2} style={styles.title}>
          {title}
        </ControlText>
        {accessory}
        <Button
          testID="panel-close"
          variant="filled"
          aria-label={`Close ${title}`}
          icon="close"
          iconSize={16}
          color={colors.secondaryText}
          onPress={closePanel}
          faceStyle={styles.closeFace}
        />
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, paddingHorizontal: 14 },
  tabletPanel: { paddingHorizontal: 18, paddingTop: 6, paddingBottom: 10 },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -8 },
  title: { flex: 1 },
  closeFace: { margin: 8 },
});
