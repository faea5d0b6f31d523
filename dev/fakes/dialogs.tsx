import { useSyncExternalStore } from 'react';
import { Modal, StyleSheet, View } from 'react-native';

import type { Confirmation } from '@/services/dialogs';
import { Button } from '@/ui/button';
import { Column } from '@/ui/stack';
import { Text } from '@/ui/text';
import { colors, radii, spacing } from '@/ui/tokens';
import { createObservable } from '@/utilities/emitter';

type OpenDialog = Confirmation & { resolve(isConfirmed: boolean): void };

/** Draws the platform's alert with React Native views. Render `DialogHost` beside the app. */
export function createFakeDialogs() {
  const openDialog = createObservable<OpenDialog | null>(null);

  function DialogHost() {
    const dialog = useSyncExternalStore(openDialog.subscribe, openDialog.get);
    if (dialog === null) return null;
    const closeDialog = (isConfirmed: boolean) => {
      openDialog.set(null);
      dialog.resolve(isConfirmed);
    };
    return (
      <Modal transparent aria-label={dialog.title} onRequestClose={() => closeDialog(false)}>
        <View style={styles.backdrop}>
          <Column testID="confirmation" style={styles.dialog}>
            <Text variant="heading">{dialog.title}</Text>
            <Text color={colors.textMuted}>{dialog.message}</Text>
            <Button
              label={dialog.confirmLabel}
              variant={dialog.isDestructive ? 'destructive' : 'light'}
              isCompact
              onPress={() => closeDialog(true)}
            />
            <Button
              label={dialog.cancelLabel ?? 'Cancel'}
              isCompact
              onPress={() => closeDialog(false)}
            />
          </Column>
        </View>
      </Modal>
    );
  }

  return {
    confirm: (confirmation: Confirmation) =>
      new Promise<boolean>((resolve) => openDialog.set({ ...confirmation, resolve })),
    showActionSheet: null,
    DialogHost,
  };
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.scrim,
  },
  dialog: {
    width: 290,
    padding: spacing.xl,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
});
