import { useTranslation } from 'react-i18next';

import { sendAgendaChange } from '@/api/agenda';
import type { Schemas } from '@/api/types';
import { useStoreMeeting } from '@/hooks/meetings/use-store-meeting';
import { useOfflineReason } from '@/hooks/sync/use-offline-reason';
import { useApiClient } from '@/hooks/use-api-client';
import { useAsyncAction } from '@/hooks/use-async-action';
import { buildDeferToggle } from '@/utils/agenda/agenda-changes';

/** Returns getDeferAction: the ActionSheet entry that toggles an item's deferral (or false). */
export function useDeferAction(meeting: Schemas['Meeting']) {
  const { t } = useTranslation('agenda');
  const client = useApiClient();
  const storeMeeting = useStoreMeeting();
  const offlineReason = useOfflineReason();
  const toggle = useAsyncAction(async (item: Schemas['AgendaItem']) =>
    storeMeeting(await sendAgendaChange(client, meeting.id, buildDeferToggle(item))),
  );
  return (item: Schemas['AgendaItem']) =>
    meeting.canEdit &&
    item.kind === 'regular' && {
      label: t(item.isDeferred ? 'defer.undo' : 'defer.action'),
      icon: item.isDeferred ? ('undo' as const) : ('redo' as const),
      disabledReason: offlineReason,
      onPress: () => toggle.run(item),
    };
}
