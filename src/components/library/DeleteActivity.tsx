import { useState } from 'react';

import { Pill } from '@/components/common/Pill';
import { Question } from '@/components/common/Question';
import type { Activity } from '@/data/model';
import { useDeleteQuestion } from './useDeleteQuestion';

type Props = { activity: Activity; onDeleted: () => void };

export function DeleteActivity({ activity, onDeleted }: Props) {
  const [asking, setAsking] = useState(false);
  const question = useDeleteQuestion(activity, () => {
    setAsking(false);
    onDeleted();
  });
  return (
    <>
      <Pill kind="danger" icon="trash-outline" onPress={() => setAsking(true)}>
        Delete activity
      </Pill>
      {asking && <Question {...question} onKeep={() => setAsking(false)} />}
    </>
  );
}
