import { Platform } from 'react-native';

import type { DatePickerProps } from '../types';
import { AndroidDatePicker } from './AndroidDatePicker';
import { IosInlinePicker } from './IosInlinePicker';
import { SheetDatePicker } from './SheetDatePicker';

export function DatePicker(props: DatePickerProps) {
  return Platform.OS === 'android' ? (
    <AndroidDatePicker {...props} />
  ) : (
    <SheetDatePicker {...props} InlinePicker={IosInlinePicker} />
  );
}
