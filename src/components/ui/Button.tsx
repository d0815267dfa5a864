import { use } from 'react';
import { StyleSheet } from 'react-native';

import { borderRadius, sizes, gap, textColors, palette } from '@/theme/tokens';
import { SurfaceContext, AppText, type TextColor } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

type Variant = 'primary' | 'header' | 'outline' | 'text' | 'danger';

type Props = Omit<TouchableProps, 'children' | 'label'> & {
  children: string;
  /** A fuller name for screen readers. It should hold the visible words. */
  label?: string;
  variant?: Variant;
  icon?: IconName;
};

const VARIANTS: Record<Variant, { color: TextColor; surface?: keyof typeof textColors }> = {
  primary: { color: 'primary', surface: 'dark' },
  header: { color: 'primary', surface: 'light' },
  outline: { color: 'accent' },
  text: { color: 'accent' },
  danger: { color: 'error' },
};

/** A button. Paper's own Button cuts its label to one line, which large text cannot afford. */
export function Button({ children, label, variant = 'primary', icon, style, ...rest }: Props) {
  const around = use(SurfaceContext);
  const { color } = VARIANTS[variant];
  const surface = VARIANTS[variant].surface ?? around;
  const edge = variant === 'outline' && { borderColor: textColors[surface].accent.color };
  return (
    <Touchable {...rest} label={label ?? children} style={[styles.pill, styles[variant], edge, style]}>
      <SurfaceContext value={surface}>
        {icon && <Icon name={icon} color={color} />}
        <AppText variant={variant === 'primary' ? 'row' : 'strong'} color={color} style={styles.label}>
          {children}
        </AppText>
      </SurfaceContext>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: gap.sm,
    maxWidth: '100%',
    paddingHorizontal: gap.lg,
    paddingVertical: gap.sm,
    borderRadius: borderRadius.pill,
  },
  label: { textAlign: 'center' },
  primary: { backgroundColor: palette.primary, minHeight: sizes.row },
  header: { backgroundColor: palette.headerButton, borderRadius: borderRadius.row, paddingHorizontal: gap.md },
  outline: { borderWidth: sizes.border },
  text: { paddingHorizontal: 0, borderRadius: borderRadius.row },
  danger: {},
});
