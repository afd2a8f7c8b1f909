import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import type { DatePickerProps } from '../types';

/**
 * Shows the system dialog. It uses the imperative API because the library's component resets the
 * open dialog to `value` whenever its parent renders with new callbacks.
 */
export function AndroidDatePicker({
  isVisible,
  mode,
  value,
  onConfirm,
  onCancel,
}: DatePickerProps) {
  const getInitialValue = useEffectEvent(() => value);
  const handleConfirm = useEffectEvent(onConfirm);
  const handleCancel = useEffectEvent(onCancel);

  useEffect(() => {
    if (!isVisible) return;
    DateTimePickerAndroid.open({
      mode,
      value: getInitialValue(),
      onValueChange: (_event, selectedValue) => handleConfirm(selectedValue),
      onDismiss: () => handleCancel(),
      onError: () => handleCancel(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [isVisible, mode]);

  return null;
}
