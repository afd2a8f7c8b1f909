import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Dialog } from '@/components/ui/Dialog';
import { TextField } from '@/components/ui/TextField';
import { MAX_PERSON_NAME_LENGTH } from '@/constants/limits';
import { useAsyncAction } from '@/hooks/use-async-action';
import { isValidEmailAddress, normalizeEmailAddress } from '@/utils/email-address';
import type { ParticipantEntry } from '@/utils/meetings/participant-entries';

interface ParticipantFormProps {
  readonly participant: ParticipantEntry;
  /** The addresses of everyone in the meeting, which may include the participant's own. */
  readonly usedEmails: readonly (string | null)[];
  readonly onSave: (participant: ParticipantEntry) => void | Promise<void>;
  readonly onRemove?: () => void;
  readonly onClose: () => void;
}

interface ParticipantDialogProps extends Omit<ParticipantFormProps, 'participant'> {
  /** Null closes the dialog. */
  readonly participant: ParticipantEntry | null;
}

export function ParticipantDialog({ participant, ...formProps }: ParticipantDialogProps) {
  const { t } = useTranslation('meetings');
  return (
    <Dialog
      isVisible={participant !== null}
      title={t('participant.title')}
      onClose={formProps.onClose}
    >
      {participant && <ParticipantForm participant={participant} {...formProps} />}
    </Dialog>
  );
}

function ParticipantForm({
  participant,
  usedEmails,
  onSave,
  onRemove,
  onClose,
}: ParticipantFormProps) {
  const { t } = useTranslation(['meetings', 'common']);
  const [name, setName] = useState(participant.name ?? '');
  const [emailText, setEmailText] = useState(participant.email);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const email = normalizeEmailAddress(emailText);
  const isEmailChanged = email !== participant.email;
  const hasAccountName = participant.hasAccount && participant.name !== null && !isEmailChanged;

  function getEmailError(): string | null {
    if (!email) return t('common:required');
    if (!isValidEmailAddress(email)) return t('participant.invalid', { text: emailText.trim() });
    return isEmailChanged && usedEmails.includes(email) ? t('participant.duplicate') : null;
  }

  const emailError = getEmailError();
  const isNameTooLong = name.trim().length > MAX_PERSON_NAME_LENGTH;

  const save = useAsyncAction(async () => {
    setIsSubmitted(true);
    if (emailError || isNameTooLong) return;
    await onSave({
      id: participant.id,
      email,
      name: name.trim() || null,
      hasAccount: hasAccountName,
    });
    onClose();
  });

  return (
    <>
      <TextField
        label={t('participant.name')}
        value={name}
        onChangeText={setName}
        editable={!hasAccountName}
        hint={hasAccountName ? t('participant.accountName') : undefined}
        error={isNameTooLong ? t('common:tooLong', { limit: MAX_PERSON_NAME_LENGTH }) : null}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={() => save.run()}
      />
      <TextField
        label={t('participant.email')}
        value={emailText}
        onChangeText={setEmailText}
        hint={participant.id && isEmailChanged ? t('participant.tasksMove') : undefined}
        error={isSubmitted || (participant.isInvalid && !isEmailChanged) ? emailError : null}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={() => save.run()}
      />
      <ButtonRow>
        <Button variant="soft" label={t('common:cancel')} onPress={onClose} />
        <Button label={t('common:save')} isLoading={save.isPending} onPress={save.run} />
      </ButtonRow>
      {onRemove && <Button variant="dangerSoft" label={t('common:remove')} onPress={onRemove} />}
    </>
  );
}
