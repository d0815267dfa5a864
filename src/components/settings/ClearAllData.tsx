import { useState } from 'react';

import { Field } from '@/components/common/Field';
import { Pill } from '@/components/common/Pill';
import { Question } from '@/components/common/Question';
import { useStoredData } from '@/hooks/useStoredData';
import { CLEAR_WORD, isClearWord } from '@/logic/forms';

function ClearQuestion({ onClose }: { onClose: () => void }) {
  const { eraseAll } = useStoredData();
  const [typed, setTyped] = useState('');
  const [tried, setTried] = useState(false);
  const confirmed = isClearWord(typed);
  return (
    <Question
      title="Clear all data?"
      detail="This deletes every activity, plan, check-in and setting. It cannot be undone."
      keepLabel="Keep my data"
      dangerLabel="Clear everything"
      onKeep={onClose}
      onDanger={() => (confirmed ? eraseAll() : setTried(true))}
    >
      <Field
        label={`Type ${CLEAR_WORD} to confirm`}
        value={typed}
        problem={tried && !confirmed ? `Nothing was cleared. Type ${CLEAR_WORD} in capitals.` : undefined}
        onChangeText={setTyped}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </Question>
  );
}

export function ClearAllData() {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Pill kind="danger" icon="trash-outline" onPress={() => setAsking(true)}>
        Clear all data
      </Pill>
      {asking && <ClearQuestion onClose={() => setAsking(false)} />}
    </>
  );
}
