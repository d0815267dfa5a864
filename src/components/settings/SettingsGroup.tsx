import type { ReactNode } from 'react';

import { Card } from '@/components/common/Card';
import { Pile } from '@/components/common/Flow';
import { Heading } from '@/components/common/Heading';

type Props = { title: string; children: ReactNode };

export function SettingsGroup({ title, children }: Props) {
  return (
    <Pile>
      <Heading>{title}</Heading>
      <Card>{children}</Card>
    </Pile>
  );
}
