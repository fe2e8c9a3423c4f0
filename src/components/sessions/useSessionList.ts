import { useCallback, useEffect, useState } from 'react';

import type { SessionManager } from '@/src/runtime/sessionManager';
import type { SessionPage } from '@/src/session/sessionSummaries';
import { useAppSelector } from '@/src/state/hooks';
import { selectSession } from '@/src/state/selectors';

import { useRuntime } from '../app/RuntimeContext';

interface SessionList {
  /** The pages loaded so far, joined. */
  result: SessionPage | 'loading' | 'failed';
  loadNextPage: () => void;
  reloadPages: () => void;
}

async function loadPages(sessionManager: SessionManager, pageCount: number): Promise<SessionPage> {
  const pages = await Promise.all(
    Array.from({ length: pageCount }, (_, page) => sessionManager.listSessions(page)),
  );
  return {
    summaries: pages.flatMap((page) => page.summaries),
    hasMore: pages[pageCount - 1].hasMore,
  };
}

export function useSessionList(): SessionList {
  const { sessionManager } = useRuntime();
  // A pass that ends while the list is shown changes the open session's row.
  const currentSession = useAppSelector(selectSession);
  const [request, setRequest] = useState({ pageCount: 1 });
  const [result, setResult] = useState<SessionList['result']>('loading');

  useEffect(() => {
    let isCurrent = true;
    void loadPages(sessionManager, request.pageCount)
      .catch(() => 'failed' as const)
      .then((loadedResult) => isCurrent && setResult(loadedResult));
    return () => {
      isCurrent = false;
    };
  }, [currentSession, request, sessionManager]);

  const loadNextPage = useCallback(
    () => setRequest(({ pageCount }) => ({ pageCount: pageCount + 1 })),
    [],
  );
  const reloadPages = useCallback(() => setRequest((previous) => ({ ...previous })), []);
  return { result, loadNextPage, reloadPages };
}
