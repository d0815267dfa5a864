import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { moveMenuItems } from '@/components/dialogs/moveMenuItems';
import { AppText } from '@/components/ui/AppText';
import { Emoji } from '@/components/ui/Emoji';
import { IconButton } from '@/components/ui/IconButton';
import { ListItemFrame } from '@/components/ui/ListItemFrame';
import { gap, sizes } from '@/theme/tokens';

interface Entry {
  id: string;
  emoji: string;
  name: string;
}

export interface ReorderGroup {
  title?: string;
  entries: readonly Entry[];
}

type Props = { entry: Entry; group: readonly Entry[]; handle: ReactNode; onReorder: (ids: string[]) => void };

export function ReorderRow({ entry, group, handle, onReorder }: Props) {
  const moves = moveMenuItems(group, entry.id, onReorder);
  return (
    <ListItemFrame>
      <View style={styles.name}>
        {handle}
        <Emoji>{entry.emoji}</Emoji>
        <AppText variant="row" style={styles.words}>
          {entry.name}
        </AppText>
      </View>
      {(['up', 'down'] as const).map((way, index) => {
        const move = moves[index];
        return (
          <IconButton
            key={way}
            icon={`arrow-${way}`}
            label={`Move ${entry.name} ${way}`}
            disabled={!move}
            onPress={() => move && move.onPress()}
          />
        );
      })}
    </ListItemFrame>
  );
}

const styles = StyleSheet.create({
  name: { flexGrow: 1, flexBasis: sizes.rowText, maxWidth: '100%', flexDirection: 'row', alignItems: 'center' },
  words: { padding: gap.sm },
});
