import type { ReactNode } from 'react';

import { Pill } from './Pill';
import { Popup } from './Popup';

type Props = {
  title: string;
  keepLabel: string;
  dangerLabel: string;
  onKeep: () => void;
  onDanger: () => void;
  children: ReactNode;
};

/** Asks before something is lost. The safe choice is the pill and the destructive one is red text. */
export function Question({ title, keepLabel, dangerLabel, onKeep, onDanger, children }: Props) {
  return (
    <Popup title={title} onClose={onKeep}>
      {children}
      <Pill onPress={onKeep}>{keepLabel}</Pill>
      <Pill kind="danger" onPress={onDanger}>
        {dangerLabel}
      </Pill>
    </Popup>
  );
}
