import type { LeaveGuard } from '@/hooks/useLeaveGuard';
import { Question } from './Question';

type Props = { guard: LeaveGuard };

export function DiscardQuestion({ guard }: Props) {
  if (!guard.asking) return null;
  return (
    <Question
      title="Leave without saving?"
      detail="What you entered here is not saved yet."
      keepLabel="Keep editing"
      dangerLabel="Discard"
      onKeep={guard.stay}
      onDanger={guard.discard}
    />
  );
}
