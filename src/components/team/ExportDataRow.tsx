import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { getExportResource } from '@/api/user-data';
import { SettingRow } from '@/components/ui/SettingRow';
import { useOfflineReason } from '@/hooks/sync/use-offline-reason';
import { useApiClient } from '@/hooks/use-api-client';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useToday } from '@/hooks/use-now';
import { useServices } from '@/hooks/use-stores';
import { useTheme } from '@/hooks/use-theme';

export function ExportDataRow() {
  const { t } = useTranslation('team');
  const { colors } = useTheme();
  const client = useApiClient();
  const { documents } = useServices();
  const today = useToday();
  const offlineReason = useOfflineReason();

  // The download goes straight to a file, so its size does not affect the app's memory.
  const download = useAsyncAction(() =>
    documents.openDocument({
      ...client.getDownloadRequest(getExportResource()),
      fileName: `minutebook-${today}.json`,
      mimeType: 'application/json',
      isExport: true,
    }),
  );

  return (
    <SettingRow
      icon="file-download"
      label={t('export.title')}
      description={offlineReason ?? t('export.description')}
      accessory={download.isPending && <ActivityIndicator aria-hidden color={colors.textMuted} />}
      isDisabled={Boolean(offlineReason)}
      onPress={download.run}
    />
  );
}
