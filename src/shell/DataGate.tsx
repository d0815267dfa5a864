import type { ReactNode } from 'react';
import { Provider } from 'react-redux';

import { useLoadSession } from '@/hooks/useLoadSession';
import { StoredDataContext } from '@/hooks/useStoredData';
import { LoadingScreen } from './LoadingScreen';

type Props = { children: ReactNode };

/** Shows the app only once its stored data is open. */
export function DataGate({ children }: Props) {
  const { session, loadError, tryAgain, eraseAll } = useLoadSession();
  if (!session) return <LoadingScreen loadError={loadError} onTryAgain={tryAgain} />;
  return (
    <Provider store={session.store}>
      <StoredDataContext value={{ save: session.save, eraseAll }}>{children}</StoredDataContext>
    </Provider>
  );
}
