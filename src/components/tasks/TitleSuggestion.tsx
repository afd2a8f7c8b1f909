import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { TaskSuggestion } from '@/components/notes/TaskSuggestion';
import { useTaskParser } from '@/hooks/notes/use-task-parser';
import { useKnownOwners } from '@/hooks/tasks/use-known-owners';

type SuggestedFields = Pick<Schemas['Task'], 'title' | 'owner' | 'dueDate'>;

interface TitleSuggestionProps extends SuggestedFields {
  readonly onApply: (fields: SuggestedFields) => void;
}

/** Offers the owner and the due date that `title` contains, until the form has them. */
export function TitleSuggestion({ title, owner, dueDate, onApply }: TitleSuggestionProps) {
  const { t } = useTranslation('tasks');
  const parseTask = useTaskParser(useKnownOwners([], true));
  const parsedTask = parseTask(title, true);
  if (!parsedTask) return null;

  const fields = { owner: parsedTask.owner ?? owner, dueDate: parsedTask.dueDate ?? dueDate };
  if (fields.owner.email === owner.email && fields.dueDate === dueDate) return null;
  return (
    <TaskSuggestion
      task={{ text: parsedTask.text, ...fields }}
      acceptLabel={t('form.applySuggestion')}
      onAccept={() => onApply({ title: parsedTask.text, ...fields })}
    />
  );
}
