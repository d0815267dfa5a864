import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Emoji } from '@/components/ui/Emoji';
import { ListItem } from '@/components/ui/ListItem';
import type { Activity } from '@/data/model';
import type { OutdoorBadge } from '@/logic/weatherWords';
import { joined, spokenMinutes } from '@/logic/words';
import { gap } from '@/theme/tokens';
import { WeatherBadge } from './WeatherBadge';

type Props = Omit<ComponentProps<typeof ListItem>, 'title' | 'label'> & {
  activity: Activity;
  reason: string;
  badge: OutdoorBadge;
};

/** An activity with its length, its reason and, outdoors, the weather: on the list and in Swap alike. */
export function SuggestionItem({ activity, reason, badge, left, ...rest }: Props) {
  const { emoji, name, description, durationMin, outdoor } = activity;
  return (
    <ListItem
      {...rest}
      title={name}
      label={joined(
        [
          name,
          spokenMinutes(durationMin),
          outdoor && badge.words,
          reason,
          description,
          outdoor && (badge.warning ? 'Outdoors, with a warning' : 'Outdoors'),
        ],
        '. ',
      )}
      titleNote={
        durationMin !== null && (
          <AppText variant="tag" color="secondary">
            {spokenMinutes(durationMin)}
          </AppText>
        )
      }
      left={
        <View style={styles.marks}>
          {left}
          <Emoji size={24}>{emoji}</Emoji>
        </View>
      }
    >
      {outdoor && <WeatherBadge badge={badge} />}
      <AppText variant="tag" color="accent">
        {reason}
      </AppText>
      {description !== '' && (
        <AppText variant="small" color="secondary">
          {description}
        </AppText>
      )}
    </ListItem>
  );
}

const styles = StyleSheet.create({
  marks: { alignItems: 'center', marginRight: gap.xs },
});
