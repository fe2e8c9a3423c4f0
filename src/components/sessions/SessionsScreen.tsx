import { router } from 'expo-router';
import { type ReactNode, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import type { SessionSummary } from '@/src/session/sessionSummaries';
import { useTheme } from '@/src/theme/useTheme';

import { useFrame } from '../app/FrameContext';
import { MessageView } from '../app/MessageView';
import { SaveErrorBanner } from '../app/SaveErrorBanner';
import { Screen } from '../app/Screen';
import { Button } from '../controls/Button';
import { Dialog } from '../controls/Dialog';
import { RenameDialog } from './RenameDialog';
import { SessionList } from './SessionList';
import { SessionMenu } from './SessionMenu';
import { StopButton } from './StopButton';
import { useSessionCommands } from './useSessionCommands';
import { useSessionList } from './useSessionList';

export function SessionsScreen(): ReactNode {
  const colors = useTheme();
  const { scale } = useFrame();
  const screenRef = useRef<View>(null);
  const { result, loadNextPage, reloadPages } = useSessionList();
  const {
    overlay,
    setOverlay,
    closeOverlay,
    createSession,
    openSession,
    deleteSession,
    runMenuCommand,
  } = useSessionCommands(reloadPages);

  const openMenu = useLatestCallback((summary: SessionSummary, row: View) =>
    screenRef.current?.measureInWindow((screenX, screenY) =>
      row.measureInWindow((x, y, width, height) => {
        const anchor = { x: (x + width - screenX) / scale, y: (y + height / 2 - screenY) / scale };
        setOverlay({ type: 'menu', summary, anchor });
      }),
    ),
  );

  function renderContent(): ReactNode {
    if (result === 'loading') return null;
    if (result === 'failed') {
      return (
        <MessageView
          testID="sessions-error"
          icon="warning"
          message="Couldn't read your sessions. They are still on this device."
          action={{ text: 'Try again', onPress: reloadPages }}
        />
      );
    }
    if (result.summaries.length === 0) {
      return (
        <MessageView
          testID="sessions-empty"
          icon="sessions"
          message="No saved sessions yet. Your current work saves automatically."
        />
      );
    }
    return (
      <SessionList
        {...result}
        onEndReached={loadNextPage}
        onOpen={openSession}
        onOpenMenu={openMenu}
      />
    );
  }

  const actions = (
    <>
      <StopButton />
      <Button
        testID="help-button"
        icon="help"
        iconSize={20}
        text="Help"
        color={colors.accent}
        onPress={() => router.navigate('/help')}
      />
      <Button
        testID="session-new"
        icon="add"
        iconSize={18}
        text="New"
        isActive
        onPress={createSession}
      />
    </>
  );
  // `inert` keeps a browser's Tab key inside the open menu.
  const inertProps = { inert: overlay?.type === 'menu' };
  return (
    <View ref={screenRef} collapsable={false} style={styles.fill}>
      <View style={styles.fill} {...inertProps}>
        <Screen
          title="Sessions"
          back={{ testID: 'sessions-back', label: 'Back to Play', href: '/' }}
          actions={actions}
        >
          <View style={styles.content}>
            <SaveErrorBanner />
            {renderContent()}
          </View>
        </Screen>
      </View>
      {overlay?.type === 'menu' && (
        <SessionMenu
          name={overlay.summary.name}
          anchor={overlay.anchor}
          onSelect={(command) => runMenuCommand(command, overlay.summary)}
          onClose={closeOverlay}
        />
      )}
      {overlay?.type === 'rename' && (
        <RenameDialog summary={overlay.summary} onClose={closeOverlay} />
      )}
      {overlay?.type === 'delete' && (
        <Dialog
          title={`Delete “${overlay.summary.name}”?`}
          message="Its loops and its sound will be removed from this device, and this can't be undone."
          errorText={overlay.errorText}
          confirmText="Delete"
          isDestructive
          onConfirm={() => deleteSession(overlay.summary)}
          onCancel={closeOverlay}
        />
      )}
      {overlay?.type === 'notice' && (
        <Dialog
          title={overlay.title}
          message={overlay.message}
          confirmText="OK"
          onConfirm={closeOverlay}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flex: 1, gap: 8 },
});
