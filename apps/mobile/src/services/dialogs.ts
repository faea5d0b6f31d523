export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface Dialogs {
  /** Shows the platform's alert, also above a sheet, and resolves to whether the user confirmed. */
  confirm(confirmation: Confirmation): Promise<boolean>;
}
