import { StyleSheet } from 'react-native';

import { borderRadius } from '@/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

type Props = Omit<TouchableProps, 'children'> & { icon: IconName };

export function IconButton({ icon, style, ...rest }: Props) {
  return (
    <Touchable {...rest} style={[styles.button, style]}>
      <Icon name={icon} size={26} color="accent" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: borderRadius.row },
});
