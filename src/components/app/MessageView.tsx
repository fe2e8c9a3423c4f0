import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/src/theme/useTheme';

import { AppText } from '../controls/AppText';
import { Button } from '../controls/Button';
import { Icon, type IconName } from '../controls/Icon';
import { HexBadge } from '../grid/HexBadge';

interface MessageViewProps {
  testID: string;
  icon: IconName;
  title?: string;
  message: string;
  action?: { text: string; onPress: () => void };
}

/** An empty, error or blocked state that fills its parent. */
export function MessageView({ testID, icon, title, message, action }: MessageViewProps): ReactNode {
  const colors = useTheme();
  const { inScale, outOfScale } = colors.grid;
  const sideBadge = <HexBadge sizePt={44} fill={outOfScale.fill} stroke={outOfScale.stroke} />;
  return (
    <View testID={testID} style={[styles.view, { backgroundColor: colors.background }]}>
      <View style={styles.badges}>
        {sideBadge}
        <HexBadge sizePt={76} fill={inScale.fills[0]}>
          <Icon name={icon} color={inScale.label} size={34} />
        </HexBadge>
        {sideBadge}
      </View>
      {title && (
        <AppText variant="screenTitle" role="heading" aria-level={1} style={styles.text}>
          {title}
        </AppText>
      )}
      <AppText variant="body" color={colors.secondaryText} style={styles.text}>
        {message}
      </AppText>
      {action && <Button testID={`${testID}-action`} isActive style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 8, padding: 24 },
  badges: { flexDirection: 'row', alignItems: 'center', marginBottom: 6 },
  text: { maxWidth: 480, textAlign: 'center' },
  action: { minWidth: 140, marginTop: 10 },
});
