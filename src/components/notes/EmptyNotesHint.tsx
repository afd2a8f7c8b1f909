import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { AppText } from '@/components/ui/AppText';
import { useCurrentUser } from '@/hooks/use-session';
import { getFirstName } from '@/utils/person';
import { listDistinctOwners } from '@/utils/tasks/task-owners';

export function EmptyNotesHint({ meeting }: { readonly meeting: Schemas['Meeting'] }) {
  const { t } = useTranslation('notes');
  const user = useCurrentUser();
  // The example names a participant, so that typing it gives the suggestion.
  const person = listDistinctOwners(meeting.participants).at(-1) ?? user;
  return (
    <AppText variant="label" color="textMuted" align="center">
      {meeting.canContribute ? t('emptyHint', { name: getFirstName(person) }) : t('emptyReadOnly')}
    </AppText>
  );
}
