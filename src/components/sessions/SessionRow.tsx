import { memo, type ReactNode, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Session } from '@/src/session/model';
import type { SessionSummary } from '@/src/session/sessionSummaries';
import { useAppSelector } from '@/src/state/hooks';
import { selectSession } from '@/src/state/selectors';
import { useTheme } from '@/src/theme/useTheme';

import { useRuntime } from '../app/RuntimeContext';
import { AppText } from '../controls/AppText';
import { Button } from '../controls/Button';
import { Touchable } from '../controls/Touchable';
import { SessionPreview } from './SessionPreview';
import { describeFailure, formatModifiedDate, formatSessionDetails } from './sessionText';

interface SessionRowProps extends SessionSummary {
  /** The session is read for its preview only while this is true. */
  isVisible: boolean;
  onOpen: (id: string) => void;
  onOpenMenu: (summary: SessionSummary, row: View) => void;
}

export const SessionRow = memo(function SessionRow({
  id,
  name,
  updatedAt,
  isVisible,
  onOpen,
  onOpenMenu,
}: SessionRowProps): ReactNode {
  const colors = useTheme();
  const { sessionManager } = useRuntime();
  const isOpen = useAppSelector((state) => selectSession(state).id === id);
  const rowRef = useRef<View>(null);
  const [{ session, failureText }, setContent] = useState<{
    session?: Session;
    failureText?: string;
  }>({});

  useEffect(() => {
    if (!isVisible) return;
    sessionManager.readSession(id).then(
      (loadedSession) => setContent({ session: loadedSession }),
      (error: unknown) => setContent({ failureText: describeFailure(error) }),
    );
  }, [id, isVisible, sessionManager, updatedAt]);

  const subtitle = failureText ?? formatModifiedDate(updatedAt);
  return (
    <View ref={rowRef} testID="session-row" collapsable={false} style={styles.row}>
      <Touchable isInScrollView onPress={() => onOpen(id)} style={styles.target}>
        {(isPressed) => (
          <>
            {isPressed && <View style={[styles.highlight, { backgroundColor: colors.control }]} />}
            <SessionPreview session={session} hasFailed={failureText !== undefined} />
            <View style={styles.texts}>
              <View style={styles.titleLine}>
                <AppText
                  testID="session-name"
                  variant="title"
                  numberOfLines={1}
                  style={styles.name}
                >
                  {name}
                </AppText>
                {isOpen && (
                  <AppText variant="value" color={colors.accent} style={styles.openMark}>
                    Open now
                  </AppText>
                )}
              </View>
              <AppText variant="label" color={failureText ? colors.record : colors.secondaryText}>
                {subtitle}
              </AppText>
            </View>
            {session && (
              <AppText variant="label" color={colors.secondaryText} style={styles.details}>
                {formatSessionDetails(session)}
              </AppText>
            )}
          </>
        )}
      </Touchable>
      <Button
        testID="session-menu"
        variant="plain"
        aria-label={`Actions for ${name}`}
        icon="menu"
        color={colors.accent}
        isInScrollView
        onPress={() => rowRef.current && onOpenMenu({ id, name, updatedAt }, rowRef.current)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', paddingRight: 6 },
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    alignSelf: 'stretch',
    paddingLeft: 14,
    paddingRight: 8,
  },
  highlight: { position: 'absolute', top: 0, bottom: 0, left: 0, right: -50 },
  texts: { flex: 1, gap: 2 },
  titleLine: { flexDirection: 'row', alignItems: 'baseline', gap: 10 },
  name: { flexShrink: 1 },
  openMark: { flexShrink: 0 },
  details: { maxWidth: '40%', textAlign: 'right' },
});
