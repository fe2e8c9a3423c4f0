import type { ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useTheme } from '@/src/theme/useTheme';

import { useFrame } from '../app/FrameContext';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { useAnnouncement } from './useAnnouncement';

interface DialogProps {
  title: string;
  message?: string;
  /** A text input. It shares a row with the buttons, at the top of the screen, above the keyboard. */
  input?: ReactNode;
  errorText?: string;
  confirmText: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  /** Omitted for a notice with one button. */
  onCancel?: () => void;
  onShow?: () => void;
}

export function Dialog({
  title,
  message,
  input,
  errorText,
  confirmText,
  isDestructive = false,
  onConfirm,
  onCancel,
  onShow,
}: DialogProps): ReactNode {
  const colors = useTheme();
  const { insets, isTablet } = useFrame();
  useAnnouncement(errorText);
  const topAlignment = {
    justifyContent: 'flex-start',
    paddingTop: insets.top + (isTablet ? 120 : 8),
  } as const;
  return (
    <Modal
      transparent
      aria-label={title}
      supportedOrientations={['landscape']}
      onShow={onShow}
      onRequestClose={onCancel ?? onConfirm}
    >
      <GestureHandlerRootView
        style={[styles.backdrop, { backgroundColor: colors.backdrop }, input ? topAlignment : null]}
      >
        <Card style={[styles.card, input ? styles.inputCard : null]}>
          <AppText variant="title" role="heading" aria-level={2}>
            {title}
          </AppText>
          {message && (
            <AppText variant="body" color={colors.secondaryText}>
              {message}
            </AppText>
          )}
          <View
            style={[
              styles.actions,
              input ? null : styles.messageActions,
              isDestructive && styles.destructiveActions,
            ]}
          >
            {input}
            {onCancel && (
              <Button
                testID="dialog-cancel"
                variant="filled"
                text="Cancel"
                onPress={onCancel}
                style={input ? styles.inputAction : styles.action}
              />
            )}
            <Button
              testID="dialog-confirm"
              variant="filled"
              text={confirmText}
              color={colors.onVividFill}
              isActive={!isDestructive}
              onPress={onConfirm}
              style={input ? styles.inputAction : styles.action}
              faceStyle={isDestructive && { backgroundColor: colors.record }}
            />
          </View>
          {errorText && (
            <AppText variant="label" role="alert" color={colors.record}>
              {errorText}
            </AppText>
          )}
        </Card>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: 16 },
  card: { width: '100%', maxWidth: 380, padding: 20, gap: 8 },
  inputCard: { maxWidth: 540, paddingVertical: 12, paddingHorizontal: 16, gap: 6 },
  actions: { flexDirection: 'row', gap: 8 },
  // Menus open on the right, so the second tap of a double tap cannot reach the confirm button.
  destructiveActions: { flexDirection: 'row-reverse' },
  messageActions: { marginTop: 10 },
  action: { flex: 1 },
  inputAction: { minWidth: 80 },
});
