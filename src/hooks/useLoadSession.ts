import { useEffect, useRef, useState } from 'react';

import type { PlannerData } from '@/data/model';
import { removeTemporaryFiles } from '@/services/files';
import { becomeSoleWriter } from '@/services/soleWriter';
import { UnreadRows } from '@/storage/persistence/keys';
import { load } from '@/storage/persistence/load';
import { NewerFormat } from '@/storage/persistence/migrations';
import type { OnProgress } from '@/storage/persistence/progress';
import { rowTitles } from '@/storage/persistence/rows';
import { startSession, type Session } from '@/storage/session';

export type LoadStatus =
  'slow' | 'failed' | 'unread' | 'eraseFailed' | 'restoring' | 'restoreFailed' | 'newer' | 'elsewhere' | 'insecure';

const SLOW_MS = 5000;

/** What one attempt at opening is to do. A new object starts a new attempt. */
interface Attempt {
  erase?: boolean;
  unread?: string[];
  skipUnread?: boolean;
}

interface Result {
  session?: Session;
  restored?: boolean;
  status?: LoadStatus;
  unread?: string[];
}

function failureOf(error: unknown, { erase }: Attempt, restored: boolean): Result {
  if (error instanceof NewerFormat) return { status: 'newer' };
  if (erase) return { status: 'eraseFailed' };
  if (error instanceof UnreadRows) return { status: 'unread', unread: error.keys };
  return { status: restored ? 'restoreFailed' : 'failed' };
}

/** Opens the stored data. Until that succeeds there is no session, and so no way to write. */
export function useLoadSession() {
  const [attempt, setAttempt] = useState<Attempt>({});
  const closing = useRef<Promise<void>>(undefined);
  const [result, setResult] = useState<Result>({});

  useEffect(() => {
    let abandoned = false;
    let restored = false;
    let session: Session | undefined;
    let slowTimer: ReturnType<typeof setTimeout> | undefined;
    const report = (status: LoadStatus) => abandoned || setResult({ status });
    const checkpoint = () => {
      if (abandoned) throw new Error('A newer attempt has taken over.');
    };

    function onRestoring() {
      restored = true;
      clearTimeout(slowTimer);
      report('restoring');
    }

    async function open() {
      await becomeSoleWriter(report);
      slowTimer = setTimeout(report, SLOW_MS, 'slow');
      await closing.current;
      // A file that will not go keeps a clearing from being called finished, but never keeps the app closed.
      await removeTemporaryFiles().catch((error: unknown) => attempt.erase && Promise.reject(error));
      const loaded = await load({ ...attempt, checkpoint, onRestoring });
      checkpoint();
      session = await startSession(loaded);
      setResult({ session, restored });
    }

    open()
      .catch((error: unknown) => abandoned || setResult(failureOf(error, attempt, restored)))
      .finally(() => clearTimeout(slowTimer));

    return () => {
      abandoned = true;
      clearTimeout(slowTimer);
      if (session) closing.current = session.close();
    };
  }, [attempt]);

  function reopen(next: Attempt) {
    setResult({});
    setAttempt(next);
  }

  const { session, restored, status } = result;
  const unread = result.unread ?? attempt.unread;
  return {
    session,
    restored,
    status,
    unreadTitles: rowTitles(unread ?? []),
    tryAgain: () => reopen({ ...attempt, unread, skipUnread: false }),
    openWithoutUnread: () => reopen({ unread, skipUnread: true }),
    async eraseAll() {
      setResult({});
      await session?.closeForErasing();
      reopen({ erase: true });
    },
    async restore(data: PlannerData, onProgress: OnProgress) {
      await session?.closeForRestoring(data, onProgress);
      reopen({});
    },
  };
}
