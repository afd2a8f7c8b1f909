import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { AppText } from '@/components/ui/AppText';
import { useCurrentUser } from '@/hooks/use-session';
import { createStyles } from '@/hooks/use-theme';
import { getFirstName } from '@/utils/person';
import { listDistinctOwners } from '@/utils/tasks/task-owners';

export function EmptyNotesHint({ meeting }: { readonly meeting: Schemas['Meeting'] }) {
  const styles = useStyles();
  const { t } = useTranslation('notes');
  const user = useCurrentUser();
  // The example names a participant, so that typing it gives the suggestion.
  const person = listDistinctOwners(meeting.participants).at(-1) ?? user;
  return (
    <View style={styles.hint}>
      <AppText weight="semibold" align="center">
        {t(meeting.canContribute ? 'emptyTitle' : 'emptyReadOnly')}
      </AppText>
      {meeting.canContribute && (
        <AppText variant="label" color="textMuted" align="center">
          {t('emptyHint', { name: getFirstName(person) })}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  hint: { gap: spacing.xs, padding: spacing.lg },
}));
