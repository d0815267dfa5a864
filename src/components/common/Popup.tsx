import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet } from 'react-native';
import { Dialog } from 'react-native-paper';

import { useBrowserBack } from '@/hooks/useBrowserBack';
import { corner, extent, gap } from '@/theme/tokens';
import { Heading } from './Heading';
import { TapShield } from './TapShield';
import { GroundContext } from './Words';

type Props = { title: string; onClose: () => void; children: ReactNode };

/** A dialog. The Modal holds focus and hands it back. A stray tap outside does not close it; Back and Escape do. */
export function Popup({ title, onClose, children }: Props) {
  useBrowserBack(onClose);
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="height" style={styles.screen}>
        <Dialog visible dismissable={false} onDismiss={onClose} style={styles.dialog}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            style={styles.scroller}
            contentContainerStyle={styles.content}
          >
            <GroundContext value="light">
              <Heading>{title}</Heading>
              {children}
            </GroundContext>
          </ScrollView>
        </Dialog>
      </KeyboardAvoidingView>
      <TapShield />
    </Modal>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  dialog: {
    alignSelf: 'center',
    width: '92%',
    maxWidth: extent.content - gap.xxl,
    maxHeight: '92%',
    marginHorizontal: 0,
    marginVertical: 0,
    borderRadius: corner.dialog,
  },
  scroller: { marginTop: 0, flexGrow: 0 },
  content: { padding: gap.lg, gap: gap.md },
});
