import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { CheckboxIcon } from '@/components/ui/CheckboxIcon';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import type { EnergyLevel } from '@/data/model';
import type { ListRow } from '@/logic/suggestionList';
import type { Suggestion } from '@/logic/suggestions';
import { reasonFor } from '@/logic/suggestionWords';
import type { OutdoorBadge } from '@/logic/weatherWords';
import { gap, sizes } from '@/theme/tokens';
import { SuggestionItem } from './SuggestionItem';

type Props = {
  row: ListRow;
  level: EnergyLevel;
  badge: OutdoorBadge;
  /** As the plan stands now, which may not be as it stood when the list was ranked. */
  todayStatus: Suggestion['todayStatus'];
  /** Already planned or done, so there is nothing to add. */
  settled: boolean;
  ticked: boolean;
  onToggle: (id: string) => void;
  onDoAgain: (id: string) => void;
  onSwap: (row: ListRow) => void;
};

export function SuggestionRow({ row, level, badge, todayStatus, settled, ticked, onToggle, onDoAgain, onSwap }: Props) {
  const { id, name } = row.activity;
  return (
    <SuggestionItem
      activity={row.activity}
      reason={reasonFor({ ...row, todayStatus }, level)}
      badge={badge}
      role="checkbox"
      checked={ticked || settled}
      locked={settled}
      variant={settled ? 'muted' : ticked ? 'ticked' : 'plain'}
      left={settled ? <Icon name="checkmark" size={28} color="secondary" /> : <CheckboxIcon ticked={ticked} />}
      onPress={() => onToggle(id)}
      actions={
        <IconButton
          icon="swap-horizontal"
          caption="Swap"
          label={`Swap ${name}`}
          onPress={() => onSwap(row)}
          style={styles.swap}
        />
      }
      footer={
        todayStatus === 'done' && (
          <Button variant="outline" label={`Do it again: ${name}`} disabled={!settled} onPress={() => onDoAgain(id)}>
            Do it again
          </Button>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  swap: { minHeight: sizes.row, paddingHorizontal: gap.md },
});
