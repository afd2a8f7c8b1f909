import { useTranslation } from 'react-i18next';

import { fetchAgendaPrintout } from '@/api/announcements';
import { ActionSheet } from '@/components/ui/ActionSheet';
import type { ModalProps } from '@/components/ui/BaseModal';
import { useExportActions } from '@/hooks/minutes/use-export-actions';
import { useApiClient } from '@/hooks/use-api-client';

interface AgendaExportSheetProps extends ModalProps {
  readonly meetingId: string;
}

/** The actions of AgendaExportButton, which the compact header omits. */
export function AgendaExportSheet({ meetingId, ...modalProps }: AgendaExportSheetProps) {
  const { t } = useTranslation('meetings');
  const client = useApiClient();
  const { actions } = useExportActions(() => fetchAgendaPrintout(client, meetingId));
  return <ActionSheet title={t('menu.exportAgenda')} actions={actions} {...modalProps} />;
}
