import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Dialog } from '@/components/ui/Dialog';
import { TextField } from '@/components/ui/TextField';
import { MAX_PERSON_NAME_LENGTH } from '@/constants/limits';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useConfirmDiscard } from '@/hooks/use-discard-guard';
import { useLengthError } from '@/hooks/use-length-error';
import { isValidEmailAddress, normalizeEmailAddress } from '@/utils/email-address';
import type { ParticipantEntry } from '@/utils/meetings/participant-entries';

type EditedFields = Partial<Record<'name' | 'email', string>>;

interface ParticipantDialogProps {
  /** Null closes the dialog. */
  readonly participant: ParticipantEntry | null;
  /** The addresses of everyone in the meeting, which may include the participant's own. */
  readonly usedEmails: readonly (string | null)[];
  readonly onSave: (participant: ParticipantEntry) => void | Promise<void>;
  readonly onRemove?: () => void;
  readonly onClose: () => void;
}

interface ParticipantFormProps extends ParticipantDialogProps {
  readonly participant: ParticipantEntry;
  readonly editedFields: EditedFields;
  readonly onEdit: (fields: EditedFields) => void;
}

export function ParticipantDialog({ participant, ...formProps }: ParticipantDialogProps) {
  const { t } = useTranslation('meetings');
  const confirmDiscard = useConfirmDiscard();
  const [editedFields, setEditedFields] = useState<EditedFields>({});

  async function handleDismiss() {
    if (Object.keys(editedFields).length === 0 || (await confirmDiscard())) formProps.onClose();
  }

  return (
    <Dialog
      isVisible={participant !== null}
      title={t('participant.title')}
      onClose={handleDismiss}
      onClosed={() => setEditedFields({})}
    >
      {participant && (
        <ParticipantForm
          participant={participant}
          editedFields={editedFields}
          onEdit={(fields) => setEditedFields({ ...editedFields, ...fields })}
          {...formProps}
        />
      )}
    </Dialog>
  );
}

function ParticipantForm({
  participant,
  editedFields,
  onEdit,
  usedEmails,
  onSave,
  onRemove,
  onClose,
}: ParticipantFormProps) {
  const { t } = useTranslation(['meetings', 'common']);
  const name = editedFields.name ?? participant.name ?? '';
  const emailText = editedFields.email ?? participant.email;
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
  const nameError = useLengthError(name, MAX_PERSON_NAME_LENGTH);

  const save = useAsyncAction(async () => {
    setIsSubmitted(true);
    if (emailError || nameError) return;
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
        onChangeText={(text) => onEdit({ name: text })}
        editable={!hasAccountName}
        hint={hasAccountName ? t('participant.accountName') : undefined}
        error={nameError}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={() => save.run()}
      />
      <TextField
        label={t('participant.email')}
        value={emailText}
        onChangeText={(text) => onEdit({ email: text })}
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
