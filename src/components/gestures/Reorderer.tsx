import { Page } from '@/components/common/Page';
import { PageHeader } from '@/components/common/PageHeader';
import { Problem } from '@/components/common/Problem';
import type { ReorderGroup } from './ReorderRow';
import { useGestureParts } from './useGestureParts';

type Props = { title: string; subtitle: string; groups: ReorderGroup[]; onReorder: (ids: string[]) => void };

/** Dragging has a screen of its own, so that an unsteady tap in an everyday list never moves a row. */
export function Reorderer({ title, subtitle, groups, onReorder }: Props) {
  const { module: parts, failed } = useGestureParts();
  const header = { title, subtitle, back: true } as const;
  if (parts) return <parts.DragGroups header={<PageHeader {...header} />} groups={groups} onReorder={onReorder} />;
  return (
    <Page {...header}>
      <Problem>
        {failed && "Dragging could not load. Go back and use Move up and Move down in a row's options."}
      </Problem>
    </Page>
  );
}
