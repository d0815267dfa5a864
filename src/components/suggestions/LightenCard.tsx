import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import type { CheckInRef } from '@/data/model';
import { useLighten } from '@/hooks/useSuggestions';
import { gap } from '@/theme/tokens';

type Props = { checkIn: CheckInRef };

/** Once used it stays, so that nothing slides into its place. */
export function LightenCard({ checkIn }: Props) {
  const { names, lighten } = useLighten(checkIn);
  const [takenOff, setTakenOff] = useState('');
  if (!names && !takenOff) return null;

  function onPress() {
    setTakenOff(names);
    lighten();
  }

  return (
    <Card style={styles.card}>
      <View accessible>
        <AppText variant="strong">{names ? 'Too much for today?' : 'Taken off today'}</AppText>
        <AppText variant="small" color="secondary">
          {names || takenOff}
        </AppText>
      </View>
      <Button variant="outline" disabled={!names} onPress={onPress}>
        Lighten my day
      </Button>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: gap.md, gap: gap.sm },
});
