import { act, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import type { DatePickerProps } from '@/services/types';

export function FakeDatePicker(props: DatePickerProps) {
  return props.isVisible ? <View testID="date-picker" {...props} /> : null;
}

/** Confirms `value` in the date picker that is open. */
export async function confirmDatePicker(value: Date) {
  const picker = await screen.findByTestId('date-picker');
  await act(async () => picker.props.onConfirm(value));
}
