import { useState, type ComponentType } from 'react';

import type { DatePickerProps } from '../types';

export interface InlinePickerProps extends Pick<
  DatePickerProps,
  'mode' | 'value' | 'accessibilityLabel' | 'locale' | 'colorScheme' | 'accentColor'
> {
  readonly onChange: (value: Date) => void;
}

interface SheetDatePickerProps extends DatePickerProps {
  readonly InlinePicker: ComponentType<InlinePickerProps>;
}

/** Holds an inline picker's selection until the user confirms or cancels the sheet. */
export function SheetDatePicker({
  InlinePicker,
  value,
  onConfirm,
  onCancel,
  renderSheet,
  ...pickerProps
}: SheetDatePickerProps) {
  const [draftValue, setDraftValue] = useState<Date | null>(null);
  const selectedValue = draftValue ?? value;

  return renderSheet({
    picker: <InlinePicker {...pickerProps} value={selectedValue} onChange={setDraftValue} />,
    onConfirm: () => {
      setDraftValue(null);
      onConfirm(selectedValue);
    },
    onCancel: () => {
      setDraftValue(null);
      onCancel();
    },
  });
}
