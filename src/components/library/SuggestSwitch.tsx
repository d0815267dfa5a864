import type { ComponentProps } from 'react';

import { SwitchRow } from '@/components/ui/SwitchRow';

export function SuggestSwitch(props: Omit<ComponentProps<typeof SwitchRow>, 'label'>) {
  return <SwitchRow label="Suggest after a check-in" {...props} />;
}
