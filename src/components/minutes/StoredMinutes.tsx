import { fetchVersionPrintout, getMinutesVersionResource } from '@/api/minutes';
import { Banner } from '@/components/ui/Banner';
import { useVersionLabel } from '@/hooks/minutes/use-version-label';
import { useResource } from '@/hooks/sync/use-resource';
import { useApiClient } from '@/hooks/use-api-client';

import { ExportButton } from './ExportButton';
import { MinutesLayout } from './MinutesLayout';

/** One version as it was sent, shared or approved. */
export function StoredMinutes({ versionId }: { readonly versionId: string }) {
  const client = useApiClient();
  const getVersionLabel = useVersionLabel();
  const { data: version, error, refresh } = useResource(getMinutesVersionResource(versionId));
  return (
    <MinutesLayout
      document={version?.document}
      error={error}
      onRefresh={refresh}
      actions={<ExportButton fetchPrintout={() => fetchVersionPrintout(client, versionId)} />}
      notice={
        version &&
        !version.approvedAt && <Banner icon="history" message={getVersionLabel(version)} />
      }
    />
  );
}
