import { StyleSheet, View } from 'react-native';

import { Pill } from '@/components/common/Pill';
import { Words } from '@/components/common/Words';
import { useLicenceLink } from '@/hooks/useSettings';

export function ForecastCredit() {
  return (
    <View>
      <Words variant="small" tone="soft">
        Weather data from MET Norway. Rain in the next hour is worked out from its hourly values.
      </Words>
      <Pill kind="plain" role="link" icon="open-outline" onPress={useLicenceLink()} style={styles.link}>
        Licence: CC BY 4.0
      </Pill>
    </View>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start' },
});
