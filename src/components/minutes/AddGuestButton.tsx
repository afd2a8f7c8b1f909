import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { Button } from '@/components/ui/Button';
import { PromptDialog } from '@/components/ui/PromptDialog';
import { MAX_PARTICIPANTS, MAX_PERSON_NAME_LENGTH } from '@/constants/limits';
import { useAttendanceActions } from '@/hooks/sync/use-write-actions';
import { useLengthValidator } from '@/hooks/use-length-error';

export function AddGuestButton({ meeting }: { readonly meeting: Schemas['Meeting'] }) {
  const { t } = useTranslation(['minutes', 'common', 'errors']);
  const { addGuest } = useAttendanceActions(meeting.id);
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const validateName = useLengthValidator(MAX_PERSON_NAME_LENGTH);
  const isFull = meeting.participants.length >= MAX_PARTICIPANTS;

  return (
    <>
      <Button
        variant="text"
        size="compact"
        icon="person-add-alt"
        label={t('attendance.addGuest')}
        disabledReason={isFull ? t('errors:participant_limit') : undefined}
        onPress={() => setIsDialogVisible(true)}
      />
      <PromptDialog
        isVisible={isDialogVisible}
        title={t('attendance.addGuest')}
        message={t('attendance.guestMessage')}
        label={t('attendance.guestName')}
        submitLabel={t('common:add')}
        inputProps={{ autoCapitalize: 'words' }}
        validate={validateName}
        onSubmit={addGuest}
        onClose={() => setIsDialogVisible(false)}
      />
    </>
  );
}
