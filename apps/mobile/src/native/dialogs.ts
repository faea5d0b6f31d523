import { ActionSheetIOS, Alert, Platform } from 'react-native';

import type { ActionMenu, Dialogs } from '@/services/dialogs';

function showIosActionSheet({ title, actions }: ActionMenu): void {
  ActionSheetIOS.showActionSheetWithOptions(
    {
      title,
      options: [...actions.map(({ label }) => label), 'Cancel'],
      cancelButtonIndex: actions.length,
      destructiveButtonIndex: actions.flatMap((action, index) =>
        action.isDestructive ? [index] : [],
      ),
      userInterfaceStyle: 'dark',
    },
    (buttonIndex) => actions[buttonIndex]?.onPress(),
  );
}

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
    showActionSheet: Platform.OS === 'ios' ? showIosActionSheet : null,
  };
}
