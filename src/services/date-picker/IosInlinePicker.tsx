import DateTimePicker from '@react-native-community/datetimepicker';
import { StyleSheet } from 'react-native';

import type { InlinePickerProps } from './SheetDatePicker';

export function IosInlinePicker({
  mode,
  value,
  accessibilityLabel,
  locale,
  colorScheme,
  accentColor,
  onChange,
}: InlinePickerProps) {
  const isDateMode = mode === 'date';
  return (
    <DateTimePicker
      mode={mode}
      display={isDateMode ? 'inline' : 'spinner'}
      // On the time wheels, an explicit locale would override the device's 12/24-hour setting.
      locale={isDateMode ? locale : undefined}
      value={value}
      accessibilityLabel={accessibilityLabel}
      themeVariant={colorScheme}
      accentColor={accentColor}
      onValueChange={(_event, selectedValue) => onChange(selectedValue)}
      style={styles.picker}
    />
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
