import { useLocalSearchParams } from 'expo-router';

import { NotFound } from '@/components/layout/NotFound';
import { CheckInEditor } from '@/components/mood/CheckInEditor';
import { LinkedDay } from '@/components/schedule/LinkedDay';
import type { Day } from '@/data/model';
import { useCheckInActions, useDayCheckIns } from '@/hooks/useCheckIn';
import { useNavigate } from '@/hooks/useNavigate';
import { longDay } from '@/logic/days';

function EditCheckIn({ day }: { day: Day }) {
  const params = useLocalSearchParams();
  const checkIn = useDayCheckIns(day).find(({ id }) => id === params.id);
  const { edit } = useCheckInActions();
  const navigate = useNavigate();
  if (!checkIn) return <NotFound reason="That check-in is no longer here" />;
  return (
    <CheckInEditor
      title="Edit check-in"
      subtitle={longDay(day)}
      caption="This replaces what you said before."
      initialValues={{ level: checkIn.level, note: checkIn.note }}
      onSave={(level, note) => {
        edit(checkIn, level, note);
        navigate.back();
      }}
    />
  );
}

export function EditCheckInPage() {
  return <LinkedDay page={EditCheckIn} />;
}
