import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { useLicenceLink } from '@/hooks/useSettings';

export function ForecastCredit() {
  return (
    <View>
      <AppText variant="small" color="secondary">
        Weather data from MET Norway. Rain in the next hour is worked out from its hourly values.
      </AppText>
      <Button variant="text" role="link" icon="open-outline" onPress={useLicenceLink()} style={styles.link}>
        Licence: CC BY 4.0
      </Button>
    </View>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start' },
});
