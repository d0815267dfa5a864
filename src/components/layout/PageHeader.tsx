import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { useHeadingFocus } from '@/hooks/useAnnouncements';
import { useNavigate } from '@/hooks/useNavigate';
import { gap } from '@/theme/tokens';
import { Row } from './Row';

export type PageHeaderProps = {
  title: string;
  subtitle?: string;
  /** A way back above the title: plain Back, or one in its own words. */
  back?: true | { label: string; onPress: () => void };
  picture?: ReactNode;
  actions?: ReactNode;
};

export function PageHeader({ title, subtitle, back, picture, actions }: PageHeaderProps) {
  const heading = useHeadingFocus(title);
  const navigate = useNavigate();
  const way = back === true ? { label: 'Back', onPress: navigate.back } : back;
  return (
    <View>
      {way && (
        <Button variant="text" icon="chevron-back" onPress={way.onPress} style={styles.back}>
          {way.label}
        </Button>
      )}
      <Row spread>
        <Row style={styles.titles}>
          {picture}
          <View style={styles.titles}>
            <AppText ref={heading} variant="title" role="heading" aria-level={1}>
              {title}
            </AppText>
            {subtitle && <AppText color="secondary">{subtitle}</AppText>}
          </View>
        </Row>
        {actions}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  back: { alignSelf: 'flex-start', marginTop: -gap.sm },
  titles: { maxWidth: '100%', columnGap: gap.md },
});
