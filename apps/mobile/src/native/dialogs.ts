import { Alert } from 'react-native';

import type { Dialogs } from '@/services/dialogs';

export function createNativeDialogs(): Dialogs {
  return {
    confirm: ({ title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive }) =>
      new Promise((resolve) => {
        Alert.alert(
          title,
          message,
          [
            { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
            {
              text: confirmLabel,
              style: isDestructive ? 'destructive' : 'default',
              onPress: () => resolve(true),
            },
          ],
          { cancelable: true, onDismiss: () => resolve(false) },
        );
      }),
  };
}
