import { ActivityEditor } from '@/components/library/ActivityEditor';
import { useHandedOver } from '@/hooks/useViewState';

export function NewActivityPage() {
  return <ActivityEditor preset={useHandedOver('activityPreset')} />;
}
