import { NotFound } from '@/components/layout/NotFound';

export function UnknownLinkPage() {
  return <NotFound reason="That link does not lead anywhere" />;
}
