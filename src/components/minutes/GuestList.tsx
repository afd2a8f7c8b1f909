import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { useAttendanceActions } from '@/hooks/sync/use-write-actions';
import { useAsyncAction } from '@/hooks/use-async-action';
import { createStyles } from '@/hooks/use-theme';

export function GuestList({ meeting }: { readonly meeting: Schemas['Meeting'] }) {
  const styles = useStyles();
  const { t } = useTranslation('minutes');
  const removal = useAsyncAction(useAttendanceActions(meeting.id).removeGuest);
  const guests = meeting.participants.filter(({ isGuest }) => isGuest);
  if (guests.length === 0) return null;
  return (
    <View style={styles.list}>
      <AppText variant="overline" color="textMuted">
        {t('attendance.guests')}
      </AppText>
      <ChipRow isWrapping label={t('attendance.guests')}>
        {guests.map((guest) => (
          <Chip
            key={guest.id}
            label={guest.name ?? ''}
            aria-label={t('attendance.removeGuest', { name: guest.name })}
            trailingIcon="close"
            onPress={() => removal.run(guest)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  list: { gap: spacing.xs, paddingBottom: spacing.sm },
}));
