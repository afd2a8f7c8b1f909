import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { updateMeeting } from '@/api/meetings';
import type { Schemas } from '@/api/types';
import { Button } from '@/components/ui/Button';
import { PromptDialog } from '@/components/ui/PromptDialog';
import { MAX_PARTICIPANTS } from '@/constants/limits';
import { useStoreMeeting } from '@/hooks/meetings/use-store-meeting';
import { useOfflineReason } from '@/hooks/sync/use-offline-reason';
import { useApiClient } from '@/hooks/use-api-client';
import { parseQuorum } from '@/utils/meeting-form/validate';

export function QuorumButton({ meeting }: { readonly meeting: Schemas['Meeting'] }) {
  const { t } = useTranslation('minutes');
  const client = useApiClient();
  const storeMeeting = useStoreMeeting();
  const offlineReason = useOfflineReason();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const label = t(meeting.quorum ? 'quorum.change' : 'quorum.set');

  function validateQuorum(text: string): string | null {
    const isValid = text === '' || parseQuorum(text) !== null;
    return isValid ? null : t('quorum.invalid', { limit: MAX_PARTICIPANTS });
  }

  async function saveQuorum(text: string) {
    storeMeeting(await updateMeeting(client, meeting.id, { quorum: parseQuorum(text) }));
  }

  return (
    <>
      <Button
        variant="text"
        size="compact"
        icon="how-to-vote"
        label={label}
        disabledReason={offlineReason}
        onPress={() => setIsDialogVisible(true)}
      />
      <PromptDialog
        isOptional
        isVisible={isDialogVisible}
        title={label}
        message={t('quorum.message')}
        label={t('quorum.label')}
        initialValue={meeting.quorum?.toString()}
        inputProps={{ keyboardType: 'number-pad' }}
        validate={validateQuorum}
        onSubmit={saveQuorum}
        onClose={() => setIsDialogVisible(false)}
      />
    </>
  );
}
