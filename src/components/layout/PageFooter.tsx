import { useRef, type ReactNode } from 'react';
import { StyleSheet, View, type HostInstance } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { setToastAnchor } from '@/components/toast/toastAnchor';
import { useUndo, useWithdrawUndoOnLeaving } from '@/hooks/useUndo';
import { useWhileFocused } from '@/hooks/useWhileFocused';
import { layoutStyles, palette, sizes } from '@/theme/tokens';
import { UndoBar } from './UndoBar';

type Props = {
  /** Keeps a place at the foot of the screen, which Undo takes over while it is on offer. */
  status?: ReactNode;
  /** True where no tab bar stands between the footer and the home bar. */
  atScreenEdge: boolean;
  children?: ReactNode;
};

/** What stays in view under a screen's scrolling part. It takes room of its own, and so covers nothing. */
export function PageFooter({ status, atScreenEdge, children }: Props) {
  const { bottom } = useSafeAreaInsets();
  const { message, undo } = useUndo();
  const footer = useRef<HostInstance>(null);
  useWithdrawUndoOnLeaving();
  useWhileFocused(() => setToastAnchor(footer.current));
  const bar = message ? <UndoBar key={message} message={message} onUndo={undo} /> : status;
  return (
    <View
      ref={footer}
      collapsable={false}
      style={[Boolean(bar || children) && styles.ruled, atScreenEdge && { paddingBottom: bottom }]}
    >
      {bar && <View style={[layoutStyles.column, styles.bar, Boolean(status) && styles.reserved]}>{bar}</View>}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ruled: { borderTopWidth: 1, borderTopColor: palette.rule },
  bar: { justifyContent: 'center', paddingVertical: 0 },
  reserved: { minHeight: sizes.statusBar },
});
