import type { LeaveGuard } from '@/hooks/useLeaveGuard';
import { ConfirmDialog } from './ConfirmDialog';

type Props = { guard: LeaveGuard };

export function DiscardDialog({ guard }: Props) {
  if (!guard.asking) return null;
  return (
    <ConfirmDialog
      title="Leave without saving?"
      detail="What you entered here is not saved yet."
      cancelLabel="Keep editing"
      confirmLabel="Discard"
      onCancel={guard.stay}
      onConfirm={guard.discard}
    />
  );
}
