import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { useDueDatePresets } from '@/hooks/tasks/use-due-date-presets';
import { useFormatters } from '@/hooks/use-formatters';
import { useToday } from '@/hooks/use-now';

import { DueDatePicker, type DueDatePickerProps } from './DueDatePicker';

/** Offers the preset dates, the system's date picker and removal of the date. */
export function DueDateSheet({ value, onChange, ...sheetProps }: DueDatePickerProps) {
  const { t } = useTranslation(['tasks', 'common']);
  const { formatShortDate } = useFormatters();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const presets = [{ date: useToday(), label: t('common:today') }, ...useDueDatePresets()];
  const presetActions = presets.map(({ date, label }): SheetAction => ({
    label,
    icon: date === value ? 'event-available' : 'today',
    description: formatShortDate(date),
    onPress: () => onChange(date),
  }));
  return (
    <>
      <ActionSheet
        {...sheetProps}
        title={t('due.label')}
        actions={[
          ...presetActions,
          {
            label: t('due.chooseDate'),
            icon: 'edit-calendar',
            onPress: () => setIsPickerVisible(true),
          },
          value !== null && {
            label: t('due.none'),
            icon: 'event-busy',
            onPress: () => onChange(null),
          },
        ]}
      />
      <DueDatePicker
        isVisible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
