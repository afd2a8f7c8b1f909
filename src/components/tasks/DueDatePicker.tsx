import { useTranslation } from 'react-i18next';

import { DateTimeSheet } from '@/components/ui/DateTimeSheet';
import { useToday } from '@/hooks/use-now';
import { type CalendarDate, toCalendarDate, toLocalDate } from '@/utils/calendar-date';

export interface DueDateProps {
  readonly value: CalendarDate | null;
  readonly onChange: (dueDate: CalendarDate | null) => void;
}

export interface DueDatePickerProps extends DueDateProps {
  readonly isVisible: boolean;
  readonly onClose: () => void;
}

/** The system's date picker, for a calendar date. */
export function DueDatePicker({ value, onChange, ...sheetProps }: DueDatePickerProps) {
  const { t } = useTranslation('tasks');
  const today = useToday();
  return (
    <DateTimeSheet
      {...sheetProps}
      title={t('due.label')}
      mode="date"
      value={toLocalDate(value ?? today)}
      onConfirm={(date) => onChange(toCalendarDate(date))}
    />
  );
}
