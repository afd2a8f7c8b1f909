import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { TextField } from '@/components/ui/TextField';
import type { useTaskText } from '@/hooks/tasks/use-task-text';
import { useTheme } from '@/hooks/use-theme';

export type TaskTextField = 'title' | 'description';

interface TaskTextFieldsProps {
  readonly form: ReturnType<typeof useTaskText>;
  readonly focusedField: TaskTextField | null;
  /** Rendered below the title. */
  readonly suggestion?: ReactNode;
}

export function TaskTextFields({ form, focusedField, suggestion }: TaskTextFieldsProps) {
  const { t } = useTranslation('tasks');
  const { sizes } = useTheme();
  const descriptionRef = useRef<TextInput>(null);
  return (
    <>
      <TextField
        {...form.titleField}
        label={t('fields.title')}
        placeholder={t('form.titlePlaceholder')}
        autoFocus={focusedField === 'title'}
        multiline
        style={{ minHeight: sizes.touchTarget }}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => descriptionRef.current?.focus()}
      />
      {suggestion}
      <TextField
        {...form.descriptionField}
        ref={descriptionRef}
        label={t('fields.description')}
        placeholder={t('form.descriptionPlaceholder')}
        autoFocus={focusedField === 'description'}
        multiline
      />
    </>
  );
}
