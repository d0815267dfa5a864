import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet } from 'react-native';
import { Dialog as PaperDialog } from 'react-native-paper';

import { TapGuard } from '@/components/tapGuard/TapGuard';
import { SurfaceContext } from '@/components/ui/AppText';
import { Heading } from '@/components/ui/Heading';
import { useBrowserBack } from '@/hooks/useBrowserBack';
import { borderRadius, sizes, gap } from '@/theme/tokens';

type Props = { title: string; onClose: () => void; children: ReactNode };

/** A dialog. The Modal holds focus and hands it back. A stray tap outside does not close it; Back and Escape do. */
export function Dialog({ title, onClose, children }: Props) {
  useBrowserBack(onClose);
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="height" style={styles.screen}>
        <PaperDialog visible dismissable={false} onDismiss={onClose} style={styles.dialog}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            style={styles.scroller}
            contentContainerStyle={styles.content}
          >
            <SurfaceContext value="light">
              <Heading>{title}</Heading>
              {children}
            </SurfaceContext>
          </ScrollView>
        </PaperDialog>
      </KeyboardAvoidingView>
      <TapGuard />
    </Modal>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  dialog: {
    alignSelf: 'center',
    width: '92%',
    maxWidth: sizes.content - gap.xxl,
    maxHeight: '92%',
    marginHorizontal: 0,
    marginVertical: 0,
    borderRadius: borderRadius.dialog,
  },
  scroller: { marginTop: 0, flexGrow: 0 },
  content: { padding: gap.lg, gap: gap.md },
});
