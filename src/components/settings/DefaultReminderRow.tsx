import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { useUpdateUser } from '@/hooks/accounts/use-update-user';
import { useOfflineReason } from '@/hooks/sync/use-offline-reason';
import { useRemindDayOptions } from '@/hooks/tasks/use-remind-day-options';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useCurrentUser } from '@/hooks/use-session';

import { OptionSettingRow } from './OptionSettingRow';

export function DefaultReminderRow() {
  const { t } = useTranslation('settings');
  const { defaultRemindDaysBefore } = useCurrentUser();
  const updateUser = useUpdateUser();
  const options = useRemindDayOptions();
  const offlineReason = useOfflineReason();
  const [selectedDayCount, setSelectedDayCount] = useState(defaultRemindDaysBefore);
  const save = useAsyncAction(async (dayCount: number) => {
    setSelectedDayCount(dayCount);
    await updateUser({ defaultRemindDaysBefore: dayCount });
  });

  return (
    <OptionSettingRow
      label={t('reminders.title')}
      icon="notifications"
      header={
        <AppText variant="label" color="textMuted">
          {t('reminders.message')}
        </AppText>
      }
      options={options}
      value={save.isPending ? selectedDayCount : defaultRemindDaysBefore}
      disabledReason={offlineReason}
      onSelect={save.run}
    />
  );
}
