import type { ReactNode } from 'react';

import { Pill } from './Pill';
import { Popup } from './Popup';
import { Words } from './Words';

/** What is asked before something is lost. */
export interface Asked {
  title: string;
  emphasis?: string;
  detail: string;
  keepLabel: string;
  dangerLabel: string;
  onDanger: () => void;
}

type Props = Asked & { onKeep: () => void; children?: ReactNode };

/** The safe choice is the pill and the destructive one is red text. */
export function Answers({ emphasis, detail, keepLabel, dangerLabel, onKeep, onDanger, children }: Props) {
  return (
    <>
      {emphasis && <Words variant="strong">{emphasis}</Words>}
      <Words>{detail}</Words>
      {children}
      <Pill onPress={onKeep}>{keepLabel}</Pill>
      <Pill kind="danger" onPress={onDanger}>
        {dangerLabel}
      </Pill>
    </>
  );
}

export function Question(props: Props) {
  return (
    <Popup title={props.title} onClose={props.onKeep}>
      <Answers {...props} />
    </Popup>
  );
}
