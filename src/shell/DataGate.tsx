import { useEffect, type ReactNode } from 'react';
import { Provider } from 'react-redux';

import { showToast } from '@/components/toast/showToast';
import { useIconFont } from '@/components/ui/Icon';
import { useLoadSession } from '@/hooks/useLoadSession';
import { StoredDataContext } from '@/hooks/useStoredData';
import { LoadingScreen } from './LoadingScreen';

type Props = { children: ReactNode };

/** Shows the app only once its stored data is open. */
export function DataGate({ children }: Props) {
  const { session, restored, status, unreadTitles, tryAgain, openWithoutUnread, eraseAll, restore } = useLoadSession();
  useEffect(() => {
    if (restored) showToast('Your copy is restored');
  }, [restored]);
  const iconsReady = useIconFont();
  if (!session || !iconsReady) {
    return (
      <LoadingScreen
        status={status}
        unreadTitles={unreadTitles}
        onTryAgain={tryAgain}
        onOpenWithout={openWithoutUnread}
      />
    );
  }
  return (
    <Provider store={session.store}>
      <StoredDataContext value={{ save: session.save, eraseAll, restore }}>{children}</StoredDataContext>
    </Provider>
  );
}
