import { DeadEnd } from '@/components/common/DeadEnd';

export function UnknownLinkPage() {
  return <DeadEnd reason="That link does not lead anywhere" />;
}
