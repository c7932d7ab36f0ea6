import { Modal, Platform, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { Column } from './Column';
import { ConfirmDialog } from './ConfirmDialog';
import { useOpenSheet, usePresentation } from './modals';
import { Page, type PageProps } from './Page';
import { ToastHost } from './ToastHost';

type Props = Omit<PageProps, 'onBack'> & { onClose: () => void };

/** Well over the half second that the slide takes. */
const RETRY_MS = 1500;

/** A full-screen page over the current one, open while it is mounted. */
export function Sheet({ onClose, ...page }: Props) {
  const sheetId = useOpenSheet();
  const { attempt, onShow } = usePresentation(RETRY_MS);
  return (
    <Modal
      key={attempt}
      onShow={onShow}
      aria-label={page.title}
      animationType={Platform.OS === 'web' ? 'none' : 'slide'}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}>
      {/* A modal is a window of its own: it covers the app's hosts and has no gesture root. */}
      <GestureHandlerRootView style={styles.window}>
        <Column>
          <Page {...page} onBack={onClose} />
          <ToastHost sheetId={sheetId} />
          <ConfirmDialog sheetId={sheetId} />
        </Column>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({ window: { flex: 1 } });
