import { Page } from '@/components/layout/Page';
import { PageHeader } from '@/components/layout/PageHeader';
import { ErrorText } from '@/components/ui/ErrorText';
import type { ReorderGroup } from './ReorderRow';
import { useGestureParts } from './useGestureParts';

type Props = { title: string; subtitle: string; groups: ReorderGroup[]; onReorder: (ids: string[]) => void };

/** Dragging has a screen of its own, so that an unsteady tap in an everyday list never moves a row. */
export function ReorderList({ title, subtitle, groups, onReorder }: Props) {
  const { module: parts, failed } = useGestureParts();
  const header = { title, subtitle, back: true } as const;
  if (parts) return <parts.DraggableGroups header={<PageHeader {...header} />} groups={groups} onReorder={onReorder} />;
  return (
    <Page {...header}>
      <ErrorText>
        {failed && "Dragging could not load. Go back and use Move up and Move down in a row's options."}
      </ErrorText>
    </Page>
  );
}
