import { StyleSheet } from 'react-native';

import { Flow } from '@/components/common/Flow';
import { GlyphButton } from '@/components/common/GlyphButton';
import { RATINGS } from '@/data/limits';
import { counted } from '@/logic/words';

type Props = { name: string; rating: number | null; onRate: (rating: number) => void };

export function Stars({ name, rating, onRate }: Props) {
  return (
    <Flow role="radiogroup" aria-label={`Rating for ${name}`} style={styles.stars}>
      {RATINGS.map((stars) => (
        <GlyphButton
          key={stars}
          role="radio"
          label={counted(stars, 'star')}
          checked={stars === rating}
          icon={stars <= (rating ?? 0) ? 'star' : 'star-outline'}
          onPress={() => onRate(stars)}
        />
      ))}
    </Flow>
  );
}

const styles = StyleSheet.create({
  stars: { width: '100%', justifyContent: 'center', gap: 0 },
});
