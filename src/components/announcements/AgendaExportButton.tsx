import { fetchAgendaPrintout } from '@/api/announcements';
import type { Schemas } from '@/api/types';
import { ExportButton } from '@/components/minutes/ExportButton';
import { useApiClient } from '@/hooks/use-api-client';

export function AgendaExportButton({ meeting }: { readonly meeting: Schemas['Meeting'] }) {
  const client = useApiClient();
  return <ExportButton fetchPrintout={() => fetchAgendaPrintout(client, meeting.id)} />;
}
