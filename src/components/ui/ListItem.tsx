import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type TextStyle, type ViewStyle } from 'react-native';

import { borderRadius, gap, layoutStyles, palette, sizes } from '@/theme/tokens';
import { AppText, SurfaceContext } from './AppText';
import { Touchable, type TouchableProps } from './Touchable';

type Props = Partial<Omit<TouchableProps, 'children' | 'style'>> & {
  title: string;
  titleStyle?: StyleProp<TextStyle>;
  /** A short note on the title's line. */
  titleNote?: ReactNode;
  left?: ReactNode;
  right?: ReactNode;
  /** Buttons beside the row. With large text they drop to a line of their own. */
  actions?: ReactNode;
  footer?: ReactNode;
  variant?: 'plain' | 'ticked' | 'muted';
  style?: StyleProp<ViewStyle>;
  /** The lines under the title. */
  children?: ReactNode;
};

/** The row of every list. All of it but its `actions` is one target. */
export function ListItem(props: Props) {
  const {
    title,
    titleStyle,
    titleNote,
    left,
    right,
    actions,
    footer,
    variant = 'plain',
    style,
    children,
    label = title,
    onPress,
    ...touchable
  } = props;
  const titleText = (
    <AppText variant="row" style={titleStyle}>
      {title}
    </AppText>
  );
  const body = (
    <>
      {left}
      <View style={layoutStyles.fill}>
        {titleNote ? (
          <View style={styles.titleLine}>
            {titleText}
            {titleNote}
          </View>
        ) : (
          titleText
        )}
        {children}
      </View>
      {right}
    </>
  );
  return (
    <View style={[styles.item, styles[variant], style]}>
      <SurfaceContext value={variant === 'muted' ? 'dark' : 'light'}>
        {onPress ? (
          <Touchable
            {...touchable}
            label={label}
            onPress={onPress}
            style={[styles.body, Boolean(actions) && styles.beside]}
          >
            {body}
          </Touchable>
        ) : (
          <View style={styles.body}>{body}</View>
        )}
        {actions && <View style={styles.actions}>{actions}</View>}
        {footer && <View style={styles.footer}>{footer}</View>}
      </SurfaceContext>
    </View>
  );
}

const styles = StyleSheet.create({
  item: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'stretch',
    justifyContent: 'flex-end',
    borderWidth: sizes.border,
    borderRadius: borderRadius.row,
  },
  plain: { backgroundColor: palette.card, borderColor: palette.cardBorder },
  ticked: { backgroundColor: palette.ticked, borderColor: palette.tickedBorder },
  muted: { borderColor: palette.rule },
  body: {
    flexGrow: 1,
    flexBasis: sizes.rowText,
    maxWidth: '100%',
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.sm,
    paddingHorizontal: gap.md,
    paddingVertical: gap.xs + 2,
    borderRadius: borderRadius.row,
  },
  footer: { width: '100%', paddingHorizontal: gap.md, paddingBottom: gap.sm },
  beside: { paddingRight: gap.xs },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: gap.sm },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignSelf: 'center',
    justifyContent: 'flex-end',
    maxWidth: '100%',
  },
});
