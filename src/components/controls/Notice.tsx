import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/src/theme/useTheme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Surface } from './Surface';
import { useAnnouncement } from './useAnnouncement';

interface NoticeProps {
  testID: string;
  text: string;
  /** Replaces the warning icon of an alert with the drawing of a hint. */
  drawing?: ReactNode;
}

/** A one-sentence message that takes no touches. */
export function Notice({ testID, text, drawing }: NoticeProps): ReactNode {
  const colors = useTheme();
  useAnnouncement(text);
  return (
    <Surface testID={testID} role={drawing ? 'note' : 'alert'} style={styles.notice}>
      {drawing ?? <Icon name="warning" color={colors.record} size={18} />}
      <AppText variant="option" style={styles.text}>
        {text}
      </AppText>
    </Surface>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    maxWidth: '100%',
    gap: 8,
    paddingVertical: 9,
    paddingHorizontal: 14,
    borderRadius: 18,
    pointerEvents: 'none',
  },
  text: { flexShrink: 1 },
});
