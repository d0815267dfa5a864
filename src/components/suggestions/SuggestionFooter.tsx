import { StyleSheet } from 'react-native';

import { Flow } from '@/components/common/Flow';
import { Pill } from '@/components/common/Pill';
import { Problem } from '@/components/common/Problem';
import { Words } from '@/components/common/Words';
import { useAnnounce, useAnnounceChanges } from '@/hooks/useAnnouncements';
import type { Suggestion } from '@/logic/suggestions';
import { tickedLine } from '@/logic/suggestionWords';
import { extent } from '@/theme/tokens';

type Props = {
  ticked: readonly Suggestion[];
  outdated: boolean;
  refusal: string | undefined;
  onUpdate: () => void;
  onAdd: () => void;
  onSkip: () => void;
};

const OFFER = 'The latest weather changes this list.';

/** The footer grows upwards over the list, so neither the rows nor its two buttons move when the offer appears. */
export function SuggestionFooter({ ticked, outdated, refusal, onUpdate, onAdd, onSkip }: Props) {
  const count = tickedLine(ticked);
  useAnnounceChanges(count);
  useAnnounce(outdated && OFFER);
  return (
    <>
      {outdated && (
        <Flow>
          <Words style={styles.offer}>{OFFER}</Words>
          <Pill kind="header" onPress={onUpdate}>
            Update list
          </Pill>
        </Flow>
      )}
      <Problem>{refusal}</Problem>
      <Words variant="strong" style={styles.count}>
        {count}
      </Words>
      <Flow style={styles.buttons}>
        <Pill kind="outline" onPress={onSkip} style={styles.skip}>
          Skip
        </Pill>
        <Pill disabled={ticked.length === 0} onPress={onAdd} style={styles.add}>
          Add to today
        </Pill>
      </Flow>
    </>
  );
}

const styles = StyleSheet.create({
  offer: { flexGrow: 1, flexBasis: extent.rowWords },
  count: { textAlign: 'center' },
  buttons: { alignItems: 'stretch' },
  skip: { flexGrow: 1 },
  add: { flexGrow: 3 },
});
