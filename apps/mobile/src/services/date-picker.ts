import type { ComponentType } from 'react';

export interface DatePickerProps {
  /** Accessible name of the control. */
  label: string;
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  onChange: (value: Date) => void;
}

/** A compact control that shows `value` and opens the platform's picker. */
export type DatePicker = ComponentType<DatePickerProps>;
