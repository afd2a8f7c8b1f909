import { useMemo } from 'react';

import type { Schemas } from '@/api/types';
import { MAX_NOTE_LENGTH } from '@/constants/limits';
import { useFormatters } from '@/hooks/use-formatters';
import { useToday } from '@/hooks/use-now';
import type { ParsedTask } from '@/utils/notes/note-draft';
import {
  parseTaskFields,
  parseTaskSuggestion,
} from '@/utils/parsers/task-text/parse-task-suggestion';

/** Returns parseTask. With isKnownTask false it is null for text that assigns nothing. */
export function useTaskParser(people: readonly Schemas['Person'][]) {
  const today = useToday();
  const { locale } = useFormatters();
  return useMemo(() => {
    const context = { participants: people, today, locale };
    return function parseTask(text: string, isKnownTask: boolean): ParsedTask | null {
      if (text === '' || text.length > MAX_NOTE_LENGTH) return null;
      const fields = (isKnownTask ? parseTaskFields : parseTaskSuggestion)(text, context);
      if (!fields) return null;
      const { title, ownerEmail: email, dueDate } = fields;
      const participant = people.find((person) => person.email === email);
      const owner = email ? (participant ?? { email, name: null }) : null;
      return { text: title, owner, dueDate };
    };
  }, [people, today, locale]);
}
