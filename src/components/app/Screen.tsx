import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/src/theme/useTheme';

import { ControlText } from '../controls/AppText';
import { Button } from '../controls/Button';
import { getSidePadding } from './frame';
import { useFrame } from './FrameContext';

interface ScreenProps {
  title: string;
  back: { testID: string; label: string; href: Href };
  actions?: ReactNode;
  children: ReactNode;
}

/** A large-title screen with a back button. */
export function Screen({ title, back, actions, children }: ScreenProps): ReactNode {
  const colors = useTheme();
  const frame = useFrame();
  return (
    <View
      style={[
        styles.screen,
        getSidePadding(frame, 16),
        { paddingTop: frame.insets.top + (frame.isTablet ? 16 : 0) },
      ]}
    >
      <View style={styles.column}>
        <View style={styles.header}>
          <Button
            testID={back.testID}
            aria-label={back.label}
            icon="back"
            color={colors.accent}
            onPress={() => router.dismissTo(back.href)}
          />
          <ControlText variant="screenTitle" role="heading" aria-level={1} style={styles.title}>
            {title}
          </ControlText>
          {actions}
        </View>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center' },
  column: { flex: 1, width: '100%', maxWidth: 1040 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingVertical: 12 },
  title: { flex: 1, marginLeft: 6 },
});
