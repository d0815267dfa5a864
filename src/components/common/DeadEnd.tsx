import { useGo } from '@/hooks/useGo';
import { Invitation } from './Invitation';
import { Page } from './Page';
import { Pill } from './Pill';

export const NOT_A_DATE = 'That link does not hold a real date';

type Props = { reason: string; way?: { label: string; onPress: () => void } };

/** Where a link to something that is not there ends up. */
export function DeadEnd({ reason, way }: Props) {
  const go = useGo();
  return (
    <Page title="Nothing here">
      <Invitation title={reason} detail="Your plans and activities are safe.">
        <Pill onPress={way?.onPress ?? go.today}>{way?.label ?? 'Go to Today'}</Pill>
      </Invitation>
    </Page>
  );
}
