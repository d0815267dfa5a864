import { useState } from 'react';

import type { Day } from '@/data/model';
import { buildShareText } from '@/logic/shareText';
import { copyText, openShareSheet } from '@/services/share';
import { selectDayItems, selectLatestCheckIn } from '@/storage/selectors';
import { useAppStore } from './useStore';

export function useShare(day: Day) {
  const store = useAppStore();
  const [textToCopy, setTextToCopy] = useState<string | null>(null);
  return {
    /** Set when there is no share sheet, so the text has to be shown instead. */
    textToCopy,
    copy: copyText,
    dismiss: () => setTextToCopy(null),
    async share() {
      const state = store.getState();
      const text = buildShareText({
        day,
        items: selectDayItems(state, day),
        level: selectLatestCheckIn(state, day)?.level,
        activities: state.activities,
        settings: state.settings,
      });
      if (!(await openShareSheet(text))) setTextToCopy(text);
    },
  };
}
