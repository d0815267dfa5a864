import { StyleSheet } from 'react-native';

import { borderRadius } from '@/theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

type Props = Omit<TouchableProps, 'children'> & { icon: IconName; caption?: string };

export function IconButton({ icon, caption, style, ...rest }: Props) {
  return (
    <Touchable {...rest} style={[styles.button, style]}>
      <Icon name={icon} size={26} color="accent" />
      {caption && (
        <AppText variant="tag" color="accent">
          {caption}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: borderRadius.row },
});
