import { StyleSheet } from 'react-native';

import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { useAnnounce, useAnnounceChanges } from '@/hooks/useAnnouncements';
import type { Suggestion } from '@/logic/suggestions';
import { tickedLine } from '@/logic/suggestionWords';
import { sizes } from '@/theme/tokens';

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
        <Row>
          <AppText style={styles.offer}>{OFFER}</AppText>
          <Button variant="header" onPress={onUpdate}>
            Update list
          </Button>
        </Row>
      )}
      <ErrorText>{refusal}</ErrorText>
      <AppText variant="strong" style={styles.count}>
        {count}
      </AppText>
      <Row style={styles.buttons}>
        <Button variant="outline" onPress={onSkip} style={styles.skip}>
          Skip
        </Button>
        <Button disabled={ticked.length === 0} onPress={onAdd} style={styles.add}>
          Add to today
        </Button>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  offer: { flexGrow: 1, flexBasis: sizes.rowText },
  count: { textAlign: 'center' },
  buttons: { alignItems: 'stretch' },
  skip: { flexGrow: 1 },
  add: { flexGrow: 3 },
});
