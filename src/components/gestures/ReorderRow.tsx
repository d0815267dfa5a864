import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Emoji } from '@/components/common/Emoji';
import { GlyphButton } from '@/components/common/GlyphButton';
import { moveOptions } from '@/components/common/moveOptions';
import { Strip } from '@/components/common/Strip';
import { Words } from '@/components/common/Words';
import { extent, gap } from '@/theme/tokens';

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
  const moves = moveOptions(group, entry.id, onReorder);
  return (
    <Strip>
      <View style={styles.name}>
        {handle}
        <Emoji>{entry.emoji}</Emoji>
        <Words variant="row" style={styles.words}>
          {entry.name}
        </Words>
      </View>
      {(['up', 'down'] as const).map((way, index) => {
        const move = moves[index];
        return (
          <GlyphButton
            key={way}
            icon={`arrow-${way}`}
            label={`Move ${entry.name} ${way}`}
            disabled={!move}
            onPress={() => move && move.onPress()}
          />
        );
      })}
    </Strip>
  );
}

const styles = StyleSheet.create({
  name: { flexGrow: 1, flexBasis: extent.rowWords, maxWidth: '100%', flexDirection: 'row', alignItems: 'center' },
  words: { padding: gap.sm },
});
