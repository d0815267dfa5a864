import { useEffect } from 'react';

import { interceptBack } from '@/services/browserBack';

export function useBrowserBack(onBack: () => void) {
  useEffect(() => interceptBack(onBack), [onBack]);
}
