import { useState, type ReactNode } from 'react';
import { Dimensions, ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useFieldInView } from '@/hooks/useFieldInView';
import { layoutStyles, gap, palette } from '@/theme/tokens';
import { PageHeader, type PageHeaderProps } from './PageHeader';

type Props = PageHeaderProps & { footer?: ReactNode; children: ReactNode };

const MOST_FOR_FOOTER = 0.3;

/** A scrolling screen. Its footer stays in view, unless large text would let it crowd out the content. */
export function Page({ footer, children, ...header }: Props) {
  const { bottom } = useSafeAreaInsets();
  const { scroller, content } = useFieldInView();
  const [pinned, setPinned] = useState(true);

  function onFooterLayout({ nativeEvent }: LayoutChangeEvent) {
    if (nativeEvent.layout.height > Dimensions.get('window').height * MOST_FOR_FOOTER) setPinned(false);
  }

  return (
    <View style={layoutStyles.fill}>
      <ScrollView ref={scroller} keyboardShouldPersistTaps="handled">
        <View
          ref={content}
          collapsable={false}
          style={[layoutStyles.column, styles.sections, { paddingBottom: gap.lg + bottom }]}
        >
          <PageHeader {...header} />
          {children}
          {!pinned && footer}
        </View>
      </ScrollView>
      {footer && pinned && (
        <View style={[styles.footer, { paddingBottom: bottom }]}>
          <View onLayout={onFooterLayout} style={[layoutStyles.column, styles.footerContent]}>
            {footer}
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sections: { gap: gap.lg },
  footer: { borderTopWidth: 1, borderTopColor: palette.rule },
  footerContent: { gap: gap.sm, paddingVertical: gap.md },
});
