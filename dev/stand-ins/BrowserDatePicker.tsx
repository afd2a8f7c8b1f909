import { format, isValid, parse, set } from 'date-fns';
import type { CSSProperties } from 'react';

import { SheetDatePicker, type InlinePickerProps } from '@/services/date-picker/SheetDatePicker';
import type { DatePickerProps } from '@/services/types';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function BrowserDatePicker(props: DatePickerProps) {
  return <SheetDatePicker {...props} InlinePicker={DateInput} />;
}

function DateInput({
  mode,
  value,
  accessibilityLabel,
  colorScheme,
  accentColor,
  onChange,
}: InlinePickerProps) {
  function handleChange(text: string): void {
    const parsedValue = parse(text, INPUT_FORMATS[mode], value);
    if (!isValid(parsedValue)) return;
    const timeOfDay = { hours: value.getHours(), minutes: value.getMinutes() };
    onChange(mode === 'date' ? set(parsedValue, timeOfDay) : parsedValue);
  }

  return (
    <input
      key={mode}
      type={mode}
      aria-label={accessibilityLabel}
      data-testid="date-picker-input"
      // Uncontrolled, because a partly typed date has no Date value.
      defaultValue={format(value, INPUT_FORMATS[mode])}
      onChange={(event) => handleChange(event.target.value)}
      style={{ ...INPUT_STYLE, colorScheme, borderColor: accentColor, outlineColor: accentColor }}
    />
  );
}

const INPUT_STYLE: CSSProperties = {
  alignSelf: 'center',
  margin: '16px 0 24px',
  padding: '16px 20px',
  borderWidth: 2,
  borderStyle: 'solid',
  borderRadius: 10,
  background: 'transparent',
  font: '500 28px Roboto, system-ui, sans-serif',
  fontVariantNumeric: 'tabular-nums',
};
