import type { ReactElement } from 'react';
import { Modal, StyleSheet, useColorScheme, View } from 'react-native';
import { createStore, useStore, type StoreApi } from 'zustand';

import { AppText } from '../../src/components/AppText';
import { Button } from '../../src/components/Button';
import { Card } from '../../src/components/Card';
import type { DialogService } from '../../src/services/dialog';
import { PALETTES } from '../../src/theme/colors';
import { spacing } from '../../src/theme/tokens';
import { ColorSchemeContext } from '../../src/theme/useColors';

interface OpenDialog {
  title: string;
  message: string;
  confirmLabel?: string;
  cancelLabel: string;
  answer(isConfirmed: boolean): void;
}

export interface FakeDialog extends DialogService {
  store: StoreApi<{ openDialog: OpenDialog | null }>;
}

/** Stands in for the system alert, which browsers and Jest lack. `FakeDialogHost` draws it. */
export function createFakeDialog(): FakeDialog {
  const store: FakeDialog['store'] = createStore(() => ({ openDialog: null as OpenDialog | null }));
  function showDialog(content: Omit<OpenDialog, 'answer'>): Promise<boolean> {
    return new Promise((resolve) => {
      function answer(isConfirmed: boolean): void {
        store.setState({ openDialog: null });
        resolve(isConfirmed);
      }
      store.setState({ openDialog: { ...content, answer } });
    });
  }
  return {
    store,
    confirm: showDialog,
    alert: ({ closeLabel, ...content }) => void showDialog({ ...content, cancelLabel: closeLabel }),
  };
}

export function FakeDialogHost({ dialog }: { dialog: FakeDialog }): ReactElement | null {
  const { openDialog } = useStore(dialog.store);
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  if (!openDialog) return null;
  const { title, message, confirmLabel, cancelLabel, answer } = openDialog;
  return (
    <Modal transparent onRequestClose={() => answer(false)}>
      <ColorSchemeContext value={colorScheme}>
        <View testID="dialog" style={styles.scrim}>
          <Card title={title} style={styles.card}>
            <AppText color="textSecondary">{message}</AppText>
            {confirmLabel !== undefined && (
              <Button label={confirmLabel} onPress={() => answer(true)} />
            )}
            <Button label={cancelLabel} variant="secondary" onPress={() => answer(false)} />
          </Card>
        </View>
      </ColorSchemeContext>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xxl,
    backgroundColor: PALETTES.light.scrim,
  },
  card: { width: '100%', maxWidth: 340 },
});
