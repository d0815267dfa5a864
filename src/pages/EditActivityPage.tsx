import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { NotFound } from '@/components/layout/NotFound';
import { ActivityEditor } from '@/components/library/ActivityEditor';
import { useActivity } from '@/hooks/useLibrary';

function EditActivity({ id }: { id: string }) {
  // Held from the start, so that deleting it does not flash the dead end on the way out.
  const [activity] = useState(useActivity(id));
  return activity ? (
    <ActivityEditor activity={activity} />
  ) : (
    <NotFound reason="That activity is no longer in your Library" />
  );
}

export function EditActivityPage() {
  const id = String(useLocalSearchParams().id);
  return <EditActivity key={id} id={id} />;
}
