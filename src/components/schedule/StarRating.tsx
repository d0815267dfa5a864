import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { RATINGS } from '@/data/limits';
import type { ScheduleItem } from '@/data/model';
import { useAnnounce } from '@/hooks/useAnnouncements';
import { useScheduleActions } from '@/hooks/useSchedule';
import { counted } from '@/logic/words';
import { layoutStyles, sizes } from '@/theme/tokens';

type Props = { item: ScheduleItem };

export function StarRating({ item }: Props) {
  const { nameSnapshot: name, rating } = item;
  const { rate } = useScheduleActions();
  useAnnounce(`Stars for ${name} are at the bottom of the screen.`);
  return (
    <View style={[layoutStyles.column, styles.bar]}>
      <AppText variant="tag" style={styles.question}>{`How was ${name}?`}</AppText>
      <View style={styles.row}>
        <View role="radiogroup" aria-label={`Rating for ${name}`} style={styles.row}>
          {RATINGS.map((stars) => (
            <IconButton
              key={stars}
              role="radio"
              label={counted(stars, 'star')}
              checked={stars === rating}
              icon={stars <= (rating ?? 0) ? 'star' : 'star-outline'}
              onPress={() => rate(item, stars)}
            />
          ))}
        </View>
        <IconButton
          icon="close-circle-outline"
          label="Clear the rating"
          disabled={rating === null}
          onPress={() => rate(item, null)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: sizes.statusBar, alignItems: 'center', justifyContent: 'flex-end', paddingVertical: 0 },
  question: { textAlign: 'center' },
  row: { flexDirection: 'row' },
});
