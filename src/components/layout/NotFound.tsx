import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useNavigate } from '@/hooks/useNavigate';
import { Page } from './Page';

export const NOT_A_DATE = 'That link does not hold a real date';

type Props = { reason: string; way?: { label: string; onPress: () => void } };

/** Where a link to something that is not there ends up. */
export function NotFound({ reason, way }: Props) {
  const navigate = useNavigate();
  return (
    <Page title="Nothing here">
      <EmptyState title={reason} detail="Your plans and activities are safe.">
        <Button onPress={way?.onPress ?? navigate.today}>{way?.label ?? 'Go to Today'}</Button>
      </EmptyState>
    </Page>
  );
}
