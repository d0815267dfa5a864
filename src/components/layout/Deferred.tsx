import type { ReactNode } from 'react';

import { useAfterFirstFrame } from '@/hooks/useLazyModule';

type Props = { children: ReactNode };

/** The lower part of a long screen. It is drawn just after the top, so nothing may come below it. */
export function Deferred({ children }: Props) {
  return useAfterFirstFrame() && children;
}
