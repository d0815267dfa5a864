import { StyleSheet, View } from 'react-native';

import { Emoji } from '@/components/common/Emoji';
import { Flow, Pile } from '@/components/common/Flow';
import { Glyph } from '@/components/common/Glyph';
import { Heading } from '@/components/common/Heading';
import { Pill } from '@/components/common/Pill';
import { Strip, StripBody, StripWords } from '@/components/common/Strip';
import { Words } from '@/components/common/Words';
import type { Day } from '@/data/model';
import { useGo } from '@/hooks/useGo';
import { useDayItems } from '@/hooks/useSchedule';
import { dayProgress, timeSpan } from '@/logic/schedule';
import { corner, gap, palette } from '@/theme/tokens';

type Props = { today: Day };

export function PlanGlance({ today }: Props) {
  const { total, done, skipped, next } = dayProgress(useDayItems(today));
  const go = useGo();
  return (
    <Pile>
      <Flow spread>
        <Heading>Your plan</Heading>
        {total > 0 && (
          <Flow>
            {skipped > 0 && <Words tone="soft">{`${skipped} skipped`}</Words>}
            <Words variant="section" tone="accent">{`${done}/${total}`}</Words>
          </Flow>
        )}
      </Flow>
      {total > 0 && (
        <View
          accessible
          role="progressbar"
          aria-label={`${done} of ${total} done`}
          aria-valuemin={0}
          aria-valuemax={total}
          aria-valuenow={done}
          style={styles.track}
        >
          <View style={[styles.bar, { width: `${(done * 100) / total}%` }]} />
        </View>
      )}
      {next.map((item) => (
        <Strip key={item.id}>
          <StripBody label={`${item.nameSnapshot}, ${timeSpan(item)}`} onPress={() => go.schedule()}>
            <Emoji>{item.emojiSnapshot}</Emoji>
            <StripWords>
              <Words variant="row">{item.nameSnapshot}</Words>
              <Words variant="small" tone="soft">
                {timeSpan(item)}
              </Words>
            </StripWords>
            <Glyph name="chevron-forward" tone="accent" />
          </StripBody>
        </Strip>
      ))}
      {next.length === 0 && (
        <Words tone="soft">{total > 0 ? 'Nothing left to do today.' : 'Nothing planned yet.'}</Words>
      )}
      <Pill kind="outline" onPress={() => go.schedule()}>
        See the whole day
      </Pill>
    </Pile>
  );
}

const styles = StyleSheet.create({
  track: {
    height: gap.md,
    marginBottom: gap.xs,
    overflow: 'hidden',
    borderRadius: corner.row,
    backgroundColor: palette.panel,
  },
  bar: { height: '100%', backgroundColor: palette.main },
});
