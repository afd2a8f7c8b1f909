import type { Schemas } from '@/api/types';
import { useDueDateLabel } from '@/hooks/tasks/use-due-date-label';
import { joinDetails } from '@/utils/formatters';
import { getFirstName } from '@/utils/person';

/** "Sam · Fri 15 Jan". An owner without a name is shown by the full address. */
export function useTaskCaption(owner: Schemas['Person'] | null, dueDate: string | null): string {
  const formatDueDate = useDueDateLabel();
  const ownerLabel = owner?.name ? getFirstName(owner) : owner?.email;
  return joinDetails([ownerLabel, dueDate && formatDueDate(dueDate)]);
}
