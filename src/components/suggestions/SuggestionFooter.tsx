import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import type { ScheduleItem } from '@/data/model';
import { useAnnounce, useAnnounceChanges } from '@/hooks/useAnnouncements';
import { plannedLine, tickedLine } from '@/logic/suggestionWords';
import { layoutStyles, sizes } from '@/theme/tokens';

type Props = {
  adding: readonly { durationMin: number | null }[];
  dayItems: readonly ScheduleItem[];
  updateOffer: string | false;
  refusal: string | undefined;
  onUpdate: () => void;
  onAdd: () => void;
  onSkip: () => void;
};

/** The footer grows upwards, so neither the rows nor its two buttons move when the offer appears. */
export function SuggestionFooter({ adding, dayItems, updateOffer, refusal, onUpdate, onAdd, onSkip }: Props) {
  const count = tickedLine(adding);
  useAnnounceChanges(count);
  useAnnounce(updateOffer);
  return (
    <>
      {updateOffer && (
        <Row>
          <AppText style={styles.wide}>{updateOffer}</AppText>
          <Button variant="header" onPress={onUpdate}>
            Update list
          </Button>
        </Row>
      )}
      <ErrorText>{refusal}</ErrorText>
      {/* This stands where Check-in's Save stood, so that a late second tap on that adds nothing. */}
      <View style={layoutStyles.footerNote}>
        <AppText variant="strong">{count}</AppText>
        <AppText variant="small" color="secondary">
          {plannedLine(dayItems)}
        </AppText>
      </View>
      <Row style={styles.buttons}>
        <Button variant="outline" onPress={onSkip} style={styles.skip}>
          Skip
        </Button>
        <Button onPress={onAdd} style={styles.wide}>
          {adding.length > 0 ? 'Add to today' : "See today's plan"}
        </Button>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { alignItems: 'stretch' },
  skip: { flexGrow: 1 },
  wide: { flexGrow: 3, flexBasis: sizes.rowText },
});
