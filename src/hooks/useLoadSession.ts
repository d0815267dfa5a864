import { useEffect, useRef, useState } from 'react';

import { becomeSoleWriter } from '@/services/soleWriter';
import { load, NewerFormat } from '@/storage/persistence/load';
import { startSession, type Session } from '@/storage/session';

export type LoadError = 'slow' | 'failed' | 'eraseFailed' | 'newer' | 'elsewhere' | 'insecure';

const SLOW_MS = 5000;

/** Opens the stored data. Until that succeeds there is no session, and so no way to write. */
export function useLoadSession() {
  const [attempt, setAttempt] = useState(0);
  const erasing = useRef(false);
  const closing = useRef<Promise<void>>(undefined);
  const [result, setResult] = useState<{ session?: Session; loadError?: LoadError }>({});

  useEffect(() => {
    let abandoned = false;
    let session: Session | undefined;
    let slowTimer: ReturnType<typeof setTimeout> | undefined;
    const report = (loadError: LoadError) => abandoned || setResult({ loadError });
    const checkpoint = () => {
      if (abandoned) throw new Error('A newer attempt has taken over.');
    };

    async function open() {
      await becomeSoleWriter(report);
      slowTimer = setTimeout(report, SLOW_MS, 'slow');
      await closing.current;
      const loaded = await load(checkpoint, erasing.current);
      checkpoint();
      erasing.current = false;
      session = await startSession(loaded);
      setResult({ session });
    }

    open()
      .catch((error) => report(error instanceof NewerFormat ? 'newer' : erasing.current ? 'eraseFailed' : 'failed'))
      .finally(() => clearTimeout(slowTimer));

    return () => {
      abandoned = true;
      clearTimeout(slowTimer);
      if (session) closing.current = session.close();
    };
  }, [attempt]);

  return {
    ...result,
    tryAgain() {
      setResult({});
      setAttempt((count) => count + 1);
    },
    async eraseAll() {
      setResult({});
      await result.session?.closeForErasing();
      erasing.current = true;
      setAttempt((count) => count + 1);
    },
  };
}
