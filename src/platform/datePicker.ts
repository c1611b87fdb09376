import type { ComponentType } from 'react';

export interface InlineDatePickerProps {
  label: string;
  value: Date;
  language: string;
  isDark: boolean;
  onChange: (value: Date) => void;
}

/** Picks a date and a time in the device's time zone. Android has dialogs for it, and iOS a view. */
export type DatePicker =
  | {
      kind: 'dialog';
      /** Resolves to null when the member dismisses a dialog. */
      pickDateTime(initialValue: Date): Promise<Date | null>;
    }
  | { kind: 'inline'; Picker: ComponentType<InlineDatePickerProps> };
