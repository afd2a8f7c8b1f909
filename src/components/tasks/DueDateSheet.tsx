import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { useDueDatePresets } from '@/hooks/tasks/use-due-date-presets';
import { useFormatters } from '@/hooks/use-formatters';
import { useToday } from '@/hooks/use-now';

import { DueDatePicker, type DueDatePickerProps } from './DueDatePicker';

const CUSTOM_OPTION = 'custom';

/** Offers the preset dates, the system's date picker and removal of the date. */
export function DueDateSheet({ value, onChange, ...sheetProps }: DueDatePickerProps) {
  const { t } = useTranslation(['tasks', 'common']);
  const { formatShortDate } = useFormatters();
  // The picker is a system dialog on Android, so it opens only after the sheet has closed.
  const [pickerState, setPickerState] = useState<'hidden' | 'requested' | 'visible'>('hidden');
  const presets = [{ date: useToday(), label: t('common:today') }, ...useDueDatePresets()];
  const isCustomDate = value !== null && presets.every(({ date }) => date !== value);

  function handleSelect(option: string | null) {
    if (option === CUSTOM_OPTION) setPickerState('requested');
    else onChange(option);
  }

  return (
    <>
      <OptionSheet
        {...sheetProps}
        title={t('due.label')}
        value={isCustomDate ? CUSTOM_OPTION : value}
        options={[
          ...presets.map(({ date, label }) => ({
            value: date,
            label,
            description: formatShortDate(date),
            leading: <Icon name="today" />,
          })),
          {
            value: CUSTOM_OPTION,
            label: t('due.chooseDate'),
            description: isCustomDate ? formatShortDate(value) : undefined,
            leading: <Icon name="edit-calendar" />,
          },
          { value: null, label: t('due.none'), leading: <Icon name="event-busy" /> },
        ]}
        onSelect={handleSelect}
        onClosed={() => setPickerState((state) => (state === 'requested' ? 'visible' : state))}
      />
      <DueDatePicker
        isVisible={pickerState === 'visible'}
        onClose={() => setPickerState('hidden')}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
