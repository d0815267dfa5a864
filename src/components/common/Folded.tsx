import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Pile } from './Flow';
import { Pill } from './Pill';

type Props = { title: string; label?: string; children: ReactNode };

export function Folded({ title, label, children }: Props) {
  const [open, setOpen] = useState(false);
  return (
    <Pile>
      <Pill
        kind="plain"
        icon={open ? 'chevron-up' : 'chevron-down'}
        label={label}
        expanded={open}
        repeats
        onPress={() => setOpen(!open)}
        style={styles.button}
      >
        {title}
      </Pill>
      {open && children}
    </Pile>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start' },
});
