import { useLocalSearchParams } from 'expo-router';

import { ActivityEditor } from '@/components/library/ActivityEditor';
import { readLevel } from '@/logic/forms';

export function NewActivityPage() {
  return <ActivityEditor level={readLevel(useLocalSearchParams().level)} />;
}
