import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { useUpdateUser } from '@/hooks/accounts/use-update-user';
import { useIsOnline } from '@/hooks/sync/use-connectivity';
import { useRemindDayOptions } from '@/hooks/tasks/use-remind-day-options';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useCurrentUser } from '@/hooks/use-session';

import { OptionSettingRow } from './OptionSettingRow';

export function DefaultReminderRow() {
  const { t } = useTranslation(['settings', 'common']);
  const { defaultRemindDaysBefore } = useCurrentUser();
  const updateUser = useUpdateUser();
  const options = useRemindDayOptions();
  const isOnline = useIsOnline();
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
      disabledReason={isOnline ? undefined : t('common:needsConnection')}
      onSelect={save.run}
    />
  );
}
