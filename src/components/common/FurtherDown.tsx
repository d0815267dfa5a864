import type { ReactNode } from 'react';

import { usePastFirstFrame } from '@/hooks/useLater';

type Props = { children: ReactNode };

/** The lower part of a long screen. It is drawn just after the top, so nothing may come below it. */
export function FurtherDown({ children }: Props) {
  return usePastFirstFrame() && children;
}
