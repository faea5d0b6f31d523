export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface MenuAction {
  label: string;
  isDestructive?: boolean;
  onPress: () => void;
}

export interface ActionMenu {
  title: string;
  actions: MenuAction[];
}

export interface Dialogs {
  /** Shows the platform's alert, also above a sheet, and resolves to whether the user confirmed. */
  confirm(confirmation: Confirmation): Promise<boolean>;
  /** Null on a platform without an action sheet. Screens call `useShowActionSheet`. */
  showActionSheet: ((menu: ActionMenu) => void) | null;
}
