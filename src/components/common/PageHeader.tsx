import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useArrival } from '@/hooks/useAnnouncements';
import { useGo } from '@/hooks/useGo';
import { gap } from '@/theme/tokens';
import { Flow } from './Flow';
import { Pill } from './Pill';
import { Words } from './Words';

export type PageHeaderProps = {
  title: string;
  subtitle?: string;
  /** A way back above the title: plain Back, or one in its own words. */
  back?: true | { label: string; onPress: () => void };
  picture?: ReactNode;
  actions?: ReactNode;
};

export function PageHeader({ title, subtitle, back, picture, actions }: PageHeaderProps) {
  const heading = useArrival(title);
  const go = useGo();
  const way = back === true ? { label: 'Back', onPress: go.back } : back;
  return (
    <View>
      {way && (
        <Pill kind="plain" icon="chevron-back" onPress={way.onPress} style={styles.back}>
          {way.label}
        </Pill>
      )}
      <Flow spread>
        <Flow style={styles.titles}>
          {picture}
          <View style={styles.titles}>
            <Words ref={heading} variant="title" role="heading" aria-level={1}>
              {title}
            </Words>
            {subtitle && <Words tone="soft">{subtitle}</Words>}
          </View>
        </Flow>
        {actions}
      </Flow>
    </View>
  );
}

const styles = StyleSheet.create({
  back: { alignSelf: 'flex-start', marginTop: -gap.sm },
  titles: { maxWidth: '100%', columnGap: gap.md },
});
