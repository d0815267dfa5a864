import type { ReactNode } from 'react';
import { Provider } from 'react-redux';

import { useOpening } from '@/hooks/useOpening';
import { StoredDataContext } from '@/hooks/useStoredData';
import { Waiting } from './Waiting';

type Props = { children: ReactNode };

/** Shows the app only once its stored data is open. */
export function DataGate({ children }: Props) {
  const { session, obstacle, tryAgain, eraseAll } = useOpening();
  if (!session) return <Waiting obstacle={obstacle} onTryAgain={tryAgain} />;
  return (
    <Provider store={session.store}>
      <StoredDataContext value={{ save: session.save, eraseAll }}>{children}</StoredDataContext>
    </Provider>
  );
}
