import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from './Card';
import { Sunrise } from './Sunrise';
import { Words } from './Words';

type Props = { title: string; detail?: string; illustrated?: boolean; children?: ReactNode };

/** An empty state: what is missing, and what to do next. */
export function Invitation({ title, detail, illustrated, children }: Props) {
  return (
    <Card fill="invitation">
      {illustrated && <Sunrise size={140} />}
      <Words variant="section" style={styles.centred}>
        {title}
      </Words>
      {detail && (
        <Words tone="soft" style={styles.centred}>
          {detail}
        </Words>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  centred: { textAlign: 'center' },
});
