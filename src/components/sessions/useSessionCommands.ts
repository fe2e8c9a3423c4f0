import { router } from 'expo-router';
import { useRef, useState } from 'react';
import useLatestCallback from 'use-latest-callback';

import { exportSessionAsMidi } from '@/src/export/exportSession';
import { hasLayers } from '@/src/session/sessionContent';
import type { SessionSummary } from '@/src/session/sessionSummaries';

import { useRuntime } from '../app/RuntimeContext';
import type { SessionCommand } from './SessionMenu';
import { describeFailure } from './sessionText';

type Overlay =
  | { type: 'menu'; summary: SessionSummary; anchor: { x: number; y: number } }
  | { type: 'rename' | 'delete'; summary: SessionSummary; errorText?: string }
  | { type: 'notice'; title: string; message: string };

interface SessionCommands {
  overlay: Overlay | null;
  setOverlay: (overlay: Overlay) => void;
  closeOverlay: () => void;
  createSession: () => void;
  openSession: (id: string) => void;
  deleteSession: (summary: SessionSummary) => void;
  runMenuCommand: (command: SessionCommand, summary: SessionSummary) => void;
}

/** Runs the Sessions screen's commands, and tracks the menu or dialog that each one shows. */
export function useSessionCommands(reloadList: () => void): SessionCommands {
  const { sessionManager } = useRuntime();
  const [overlay, setOverlay] = useState<Overlay | null>(null);
  // A second tap on New during a slow save must not create a second session.
  const isCommandRunning = useRef(false);

  async function runCommand(verb: string, command: () => Promise<void>): Promise<void> {
    if (isCommandRunning.current) return;
    isCommandRunning.current = true;
    await command().catch((error: unknown) =>
      setOverlay({
        type: 'notice',
        title: `Couldn't ${verb} the session`,
        message: describeFailure(error),
      }),
    );
    isCommandRunning.current = false;
  }

  function closeOverlay(): void {
    setOverlay(null);
    reloadList();
  }

  function showPlayScreen(): void {
    router.dismissTo('/');
  }

  async function exportSession(id: string): Promise<void> {
    const session = await sessionManager.readSession(id);
    if (hasLayers(session)) return exportSessionAsMidi(session);
    setOverlay({
      type: 'notice',
      title: 'Nothing to export yet',
      message: 'Record a loop in this session, then export it as MIDI.',
    });
  }

  return {
    overlay,
    setOverlay,
    closeOverlay,
    createSession: () =>
      runCommand('create', () => sessionManager.createNewSession().then(showPlayScreen)),
    openSession: useLatestCallback((id: string) =>
      runCommand('open', () => sessionManager.openSession(id).then(showPlayScreen)),
    ),
    deleteSession(summary) {
      sessionManager.deleteSession(summary.id).then(closeOverlay, (error: unknown) =>
        setOverlay({
          type: 'delete',
          summary,
          errorText: `Couldn't delete. ${describeFailure(error)}`,
        }),
      );
    },
    runMenuCommand(command, summary) {
      if (command === 'rename' || command === 'delete')
        return setOverlay({ type: command, summary });
      setOverlay(null);
      if (command === 'export-midi') void runCommand('export', () => exportSession(summary.id));
      else
        void runCommand('duplicate', () =>
          sessionManager.duplicateSession(summary.id).then(reloadList),
        );
    },
  };
}
