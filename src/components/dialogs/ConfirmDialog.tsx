import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Dialog } from './Dialog';

/** What is asked before something is lost. */
export interface Confirmation {
  title: string;
  emphasis?: string;
  detail: string;
  cancelLabel: string;
  confirmLabel: string;
  onConfirm: () => void;
}

type Props = Confirmation & { onCancel: () => void; children?: ReactNode };

/** The safe choice is the pill and the destructive one is red text. */
export function ConfirmContent({ emphasis, detail, cancelLabel, confirmLabel, onCancel, onConfirm, children }: Props) {
  return (
    <>
      {emphasis && <AppText variant="strong">{emphasis}</AppText>}
      <AppText>{detail}</AppText>
      {children}
      <Button onPress={onCancel}>{cancelLabel}</Button>
      <Button variant="danger" onPress={onConfirm}>
        {confirmLabel}
      </Button>
    </>
  );
}

export function ConfirmDialog(props: Props) {
  return (
    <Dialog title={props.title} onClose={props.onCancel}>
      <ConfirmContent {...props} />
    </Dialog>
  );
}
