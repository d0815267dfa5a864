import type { ReactNode } from 'react';

import { Column } from '@/components/layout/Column';
import { Card } from '@/components/ui/Card';
import { Heading } from '@/components/ui/Heading';

type Props = { title: string; children: ReactNode };

export function SettingsGroup({ title, children }: Props) {
  return (
    <Column>
      <Heading>{title}</Heading>
      <Card>{children}</Card>
    </Column>
  );
}
