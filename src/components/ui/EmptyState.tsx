import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Card } from './Card';
import { Logo } from './Logo';

type Props = { title: string; detail?: string; illustrated?: boolean; children?: ReactNode };

/** An empty state: what is missing, and what to do next. */
export function EmptyState({ title, detail, illustrated, children }: Props) {
  return (
    <Card fill="callout">
      {illustrated && <Logo size={140} />}
      <AppText variant="section" style={styles.centred}>
        {title}
      </AppText>
      {detail && (
        <AppText color="secondary" style={styles.centred}>
          {detail}
        </AppText>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  centred: { textAlign: 'center' },
});
