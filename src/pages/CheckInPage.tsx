import { useLocalSearchParams, useRouter } from 'expo-router';
import { useState } from 'react';
import { Platform } from 'react-native';

import { CheckInFlow } from '@/components/suggestions/CheckInFlow';
import { useHandedOver } from '@/hooks/useViewState';
import { useWhileFocused } from '@/hooks/useWhileFocused';

const LIST_STEP = 'suggestions';
const ADDRESS_DELAY_MS = 250;

export function CheckInPage() {
  const { step } = useLocalSearchParams();
  const level = useHandedOver('checkInLevel');
  const router = useRouter();
  const [saved, setSaved] = useState(false);
  // Once the list is drawn the address follows, so that a browser's reload returns to it.
  useWhileFocused(() => {
    if (!saved || step === LIST_STEP || Platform.OS !== 'web') return;
    const timer = setTimeout(() => router.setParams({ step: LIST_STEP }), ADDRESS_DELAY_MS);
    return () => clearTimeout(timer);
  }, saved);
  return <CheckInFlow startOnList={step === LIST_STEP} level={level} onSaved={() => setSaved(true)} />;
}
