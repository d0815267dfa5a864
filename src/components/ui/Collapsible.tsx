import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/layout/Column';
import { Button } from './Button';

type Props = { title: string; label?: string; children: ReactNode };

export function Collapsible({ title, label, children }: Props) {
  const [open, setOpen] = useState(false);
  return (
    <Column>
      <Button
        variant="text"
        icon={open ? 'chevron-up' : 'chevron-down'}
        label={label}
        expanded={open}

        onPress={() => setOpen(!open)}
        style={styles.button}
      >
        {title}
      </Button>
      {open && children}
    </Column>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start' },
});
