import { useImperativeHandle, useRef, useState, type ComponentRef, type ReactNode, type Ref } from 'react';
import { StyleSheet, useWindowDimensions, View, type HostInstance, type LayoutChangeEvent } from 'react-native';

import type { Scroller } from '@/hooks/useForm';
import { gap, layoutStyles, sizes } from '@/theme/tokens';
import { KeyboardAwareScrollView, useKeyboardVisible } from './keyboard';
import { PageFooter } from './PageFooter';
import { PageHeader, type PageHeaderProps } from './PageHeader';
import { useSteadyScroll } from './useSteadyScroll';

type Props = PageHeaderProps & { ref?: Ref<Scroller>; footer?: ReactNode; children: ReactNode };

const MOST_FOR_FOOTER = 0.3;
/** Between a field and the keyboard: its hint and the button below. A phone on its side has no room for those. */
const ROOM_UNDER_FIELD = { upright: 112, sideways: gap.sm };

/** A scrolling screen. Its footer stays in view, unless the keyboard or large text would let it crowd out the content. */
export function Page({ ref, footer, children, ...header }: Props) {
  const { width, height } = useWindowDimensions();
  const scroller = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  const content = useRef<HostInstance>(null);
  const { minHeight, handlers } = useSteadyScroll();
  const [footerFits, setFooterFits] = useState(true);
  const pinned = !useKeyboardVisible() && footerFits;

  useImperativeHandle(ref, () => ({
    scrollIntoView(view) {
      if (!content.current) return;
      view.measureLayout(content.current, (_x, y) =>
        scroller.current?.scrollTo({ y: Math.max(0, y - sizes.target), animated: false }),
      );
    },
  }));

  function onFooterLayout({ nativeEvent }: LayoutChangeEvent) {
    if (nativeEvent.layout.height > height * MOST_FOR_FOOTER) setFooterFits(false);
  }

  return (
    <View style={layoutStyles.fill}>
      <KeyboardAwareScrollView
        {...handlers}
        ref={scroller}
        bottomOffset={ROOM_UNDER_FIELD[width > height ? 'sideways' : 'upright']}
        keyboardShouldPersistTaps="handled"
      >
        <View ref={content} collapsable={false} style={[layoutStyles.column, styles.sections, { minHeight }]}>
          <PageHeader {...header} />
          {children}
          {!pinned && footer}
        </View>
      </KeyboardAwareScrollView>
      <PageFooter atScreenEdge={header.back === true}>
        {footer && pinned && (
          <View testID="footer" onLayout={onFooterLayout} style={[layoutStyles.column, styles.footer]}>
            {footer}
          </View>
        )}
      </PageFooter>
    </View>
  );
}

const styles = StyleSheet.create({
  sections: { gap: gap.lg },
  footer: { gap: gap.sm, paddingVertical: gap.md },
});
