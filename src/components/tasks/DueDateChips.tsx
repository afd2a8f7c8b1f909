import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { useDueDateLabel } from '@/hooks/tasks/use-due-date-label';
import { useDueDatePresets } from '@/hooks/tasks/use-due-date-presets';

import { DueDatePicker, type DueDateProps } from './DueDatePicker';

/** Pressing the selected chip again clears the date. */
export function DueDateChips({ value, onChange }: DueDateProps) {
  const { t } = useTranslation('tasks');
  const formatDueDate = useDueDateLabel();
  const presets = useDueDatePresets();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const isCustom = value !== null && presets.every(({ date }) => date !== value);
  const options = isCustom ? [{ date: value, label: formatDueDate(value) }, ...presets] : presets;
  return (
    <>
      <ChipRow label={t('due.label')}>
        {options.map(({ date, label }) => (
          <Chip
            key={date}
            label={label}
            isSelected={date === value}
            onPress={() => onChange(date === value ? null : date)}
          />
        ))}
        <Chip icon="event" label={t('due.date')} onPress={() => setIsPickerVisible(true)} />
      </ChipRow>
      <DueDatePicker
        isVisible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
