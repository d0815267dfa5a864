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
  /** For a title that the person typed, which must stay out of a browser's history. */
  windowTitle?: string;
  subtitle?: string;
  back?: true;
  /** Stands opposite Back. */
  link?: ReactNode;
  picture?: ReactNode;
  actions?: ReactNode;
};

export function PageHeader({ title, windowTitle = title, subtitle, back, link, picture, actions }: PageHeaderProps) {
  const heading = useHeadingFocus(windowTitle);
  const navigate = useNavigate();
  return (
    <View>
      {back && (
        <Row spread style={styles.links}>
          <Button variant="text" icon="chevron-back" onPress={navigate.back}>
            Back
          </Button>
          {link}
        </Row>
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
  links: { rowGap: 0, marginTop: -gap.sm },
  titles: { maxWidth: '100%', columnGap: gap.md },
});
