import { FlatList, StyleSheet } from 'react-native';

import { DialogFrame } from '@/components/dialogs/DialogFrame';
import { DialogHeader } from '@/components/dialogs/DialogHeader';
import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import type { Activity, CheckInRef } from '@/data/model';
import { useLibraryActions } from '@/hooks/useLibrary';
import { useSwapOptions } from '@/hooks/useSuggestions';
import { useUndoable } from '@/hooks/useUndo';
import { useOutdoorBadge } from '@/hooks/useWeather';
import type { Suggestion } from '@/logic/suggestions';
import { reasonFor } from '@/logic/suggestionWords';
import type { SwapOption } from '@/logic/swap';
import { gap, layoutStyles } from '@/theme/tokens';
import { SuggestionItem } from './SuggestionItem';

type Props = {
  activity: Activity;
  /** Everything else that suits the level, best first. */
  others: readonly Suggestion[];
  checkIn: CheckInRef;
  onChoose: (option: SwapOption) => void;
  onNew: () => void;
  onClose: () => void;
};

const SCREENFUL = 6;

export function SwapDialog({ activity, others, checkIn, onChoose, onNew, onClose }: Props) {
  const options = useSwapOptions(others, checkIn.date);
  const badge = useOutdoorBadge();
  const { change } = useLibraryActions();
  const undoable = useUndoable();
  const title = `Swap ${activity.name}`;
  const firstByScore = options.findIndex(({ lastPlanned }) => !lastPlanned);

  function stopSuggesting() {
    onClose();
    undoable(`${activity.name} is no longer suggested`, () => change(activity.id, { suggest: false }));
  }

  return (
    <DialogFrame title={title} onClose={onClose}>
      <FlatList
        data={options}
        keyExtractor={(option) => option.activity.id}
        initialNumToRender={SCREENFUL}
        windowSize={5}
        style={styles.list}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <>
            <DialogHeader title={title} onClose={onClose} />
            <Row spread style={styles.actions}>
              <Button variant="text" icon="add" onPress={onNew}>
                New activity
              </Button>
              <Button variant="text" onPress={stopSuggesting}>
                Stop suggesting this
              </Button>
            </Row>
          </>
        }
        ListEmptyComponent={<AppText>Everything that suits how you feel is already on the list.</AppText>}
        renderItem={({ item, index }) => (
          <Column style={layoutStyles.listGap}>
            {(index === 0 || index === firstByScore) && (
              <AppText variant="strong" role="heading" aria-level={3}>
                {item.lastPlanned ? 'Not tried lately' : 'Others that suit you'}
              </AppText>
            )}
            <SuggestionItem
              activity={item.activity}
              reason={reasonFor(item, checkIn.level)}
              badge={badge}
              onPress={() => onChoose(item)}
            />
          </Column>
        )}
      />
    </DialogFrame>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0 },
  content: { padding: gap.lg, paddingTop: gap.sm },
  actions: { rowGap: 0 },
});
