import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { MAX_NOTE_LENGTH, MAX_TASK_TITLE_LENGTH } from '@/constants/limits';
import { useLengthError } from '@/hooks/use-length-error';
import { joinLines } from '@/utils/text';

export type TaskText = Pick<Schemas['Task'], 'title' | 'description'>;

/** The title and description fields. A field follows `savedText` until the user edits it. */
export function useTaskText(savedText: TaskText) {
  const { t } = useTranslation();
  const [editedTitle, setTitle] = useState<string>();
  const [editedDescription, setDescription] = useState<string>();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const title = editedTitle ?? savedText.title;
  const description = editedDescription ?? savedText.description ?? '';
  const text: TaskText = {
    title: joinLines(title).trim(),
    description: description.trim() || null,
  };
  const titleLengthError = useLengthError(text.title, MAX_TASK_TITLE_LENGTH);
  const descriptionError = useLengthError(description, MAX_NOTE_LENGTH);
  const titleError = isSubmitted && !text.title ? t('required') : titleLengthError;

  /** Returns the text to save, or null after showing why it is invalid. */
  function validateText(): TaskText | null {
    setIsSubmitted(true);
    return text.title && !titleLengthError && !descriptionError ? text : null;
  }

  function resetText(): void {
    setTitle(undefined);
    setDescription(undefined);
    setIsSubmitted(false);
  }

  return {
    titleField: { value: title, error: titleError, onChangeText: setTitle },
    descriptionField: { value: description, error: descriptionError, onChangeText: setDescription },
    isDirty: text.title !== savedText.title || text.description !== savedText.description,
    validateText,
    resetText,
  };
}
