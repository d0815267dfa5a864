import { StyleSheet } from 'react-native';

import { Row } from '@/components/layout/Row';
import { IconButton } from '@/components/ui/IconButton';
import { RATINGS } from '@/data/limits';
import { counted } from '@/logic/words';

type Props = { name: string; rating: number | null; onRate: (rating: number) => void };

export function StarRating({ name, rating, onRate }: Props) {
  return (
    <Row role="radiogroup" aria-label={`Rating for ${name}`} style={styles.stars}>
      {RATINGS.map((stars) => (
        <IconButton
          key={stars}
          role="radio"
          label={counted(stars, 'star')}
          checked={stars === rating}
          icon={stars <= (rating ?? 0) ? 'star' : 'star-outline'}
          onPress={() => onRate(stars)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  stars: { width: '100%', justifyContent: 'center', gap: 0 },
});
