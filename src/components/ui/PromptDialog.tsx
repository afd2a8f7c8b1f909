import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '@/hooks/use-async-action';
import { useConfirmDiscard } from '@/hooks/use-discard-guard';
import { useErrorMessage } from '@/hooks/use-error-message';

import type { ModalProps } from './BaseModal';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Dialog } from './Dialog';
import type { InputProps } from './Input';
import { TextField } from './TextField';

interface PromptDialogProps extends ModalProps {
  readonly title: string;
  readonly message?: string;
  readonly label: string;
  readonly initialValue?: string;
  readonly submitLabel?: string;
  /** Accepts blank text, which otherwise gets a "required" error. */
  readonly isOptional?: boolean;
  readonly inputProps?: Omit<InputProps, 'label' | 'value' | 'onChangeText'>;
  /** Returns the error message for the trimmed text, or null when it is valid. */
  readonly validate?: (text: string) => string | null;
  /** Receives the trimmed text. The dialog closes on success and shows a rejection at the field. */
  readonly onSubmit: (text: string) => unknown;
}

export function PromptDialog({
  title,
  message,
  label,
  initialValue = '',
  submitLabel,
  isOptional,
  inputProps,
  validate,
  onSubmit,
  isVisible,
  onClose,
  onClosed,
}: PromptDialogProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const confirmDiscard = useConfirmDiscard();
  const [editedText, setEditedText] = useState<string | null>(null);
  const [error, setError] = useState<string | null>(null);
  const text = editedText ?? initialValue;

  const submission = useAsyncAction(
    async () => {
      const trimmedText = text.trim();
      const validationError =
        trimmedText === '' && !isOptional ? t('required') : validate?.(trimmedText);
      setError(validationError ?? null);
      if (validationError) return;
      await onSubmit(trimmedText);
      onClose();
    },
    (submitError) => setError(getErrorMessage(submitError)),
  );

  function handleChangeText(newText: string) {
    setEditedText(newText);
    setError(null);
  }

  async function handleDismiss() {
    if (text === initialValue || (await confirmDiscard())) onClose();
  }

  function handleClosed() {
    setEditedText(null);
    setError(null);
    onClosed?.();
  }

  return (
    <Dialog
      isVisible={isVisible}
      title={title}
      message={message}
      onClose={handleDismiss}
      onClosed={handleClosed}
    >
      <TextField
        autoFocus
        label={label}
        value={text}
        error={error}
        onChangeText={handleChangeText}
        onSubmitEditing={() => submission.run()}
        {...inputProps}
      />
      <ButtonRow>
        <Button variant="soft" label={t('cancel')} onPress={onClose} />
        <Button
          label={submitLabel ?? t('save')}
          isLoading={submission.isPending}
          onPress={submission.run}
        />
      </ButtonRow>
    </Dialog>
  );
}
