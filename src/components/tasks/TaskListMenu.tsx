import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { exportTasks } from '@/api/tasks';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { IconButton } from '@/components/ui/IconButton';
import { useOfflineReason } from '@/hooks/sync/use-offline-reason';
import type { TaskFilters } from '@/hooks/tasks/use-task';
import { useApiClient } from '@/hooks/use-api-client';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useLanguage } from '@/hooks/use-language';
import { useSync } from '@/hooks/use-session';
import { useServices } from '@/hooks/use-stores';
import { useTheme } from '@/hooks/use-theme';
import { getToday } from '@/utils/calendar-date';

export function TaskListMenu({ filters }: { readonly filters: TaskFilters }) {
  const { t } = useTranslation(['tasks', 'common']);
  const { colors } = useTheme();
  const client = useApiClient();
  const { queue } = useSync();
  const { shareTextFile } = useServices();
  const language = useLanguage();
  const offlineReason = useOfflineReason();
  const [isVisible, setIsVisible] = useState(false);
  const csvExport = useAsyncAction(async () => {
    await queue.flush();
    const today = getToday();
    const text = await exportTasks(client, { ...filters, today, language });
    const fileName = `${t('common:tabs.tasks')} ${today}.csv`;
    await shareTextFile({ fileName, mimeType: 'text/csv', text });
  });

  return (
    <>
      {csvExport.isPending && (
        <ActivityIndicator aria-label={t('common:loading')} color={colors.accent} />
      )}
      <IconButton
        icon="more-horiz"
        label={t('common:moreActions')}
        onPress={() => setIsVisible(true)}
      />
      <ActionSheet
        isVisible={isVisible}
        onClose={() => setIsVisible(false)}
        title={t('common:tabs.tasks')}
        actions={[
          {
            label: t('list.export'),
            icon: 'table-chart',
            description: t('list.exportHint'),
            disabledReason: offlineReason,
            onPress: csvExport.run,
          },
        ]}
      />
    </>
  );
}
