import { StyleSheet, View } from 'react-native';

import { useAnnounce } from '@/hooks/useAnnouncements';
import { gap } from '@/theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';

type Props = { children: string | undefined | false; id?: string };

/** An error, shown and spoken. Nothing when there is none. */
export function ErrorText({ children, id }: Props) {
  useAnnounce(children);
  if (!children) return null;
  return (
    <View style={styles.row}>
      <Icon name="alert-circle" color="error" />
      <AppText id={id} variant="strong" color="error">
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: gap.xs },
});
