import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PendingMark } from '@/components/sync/PendingMark';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { createStyles } from '@/hooks/use-theme';
import type { AttendanceEntry } from '@/utils/minutes/attendance';
import { getDisplayName } from '@/utils/person';

const OPTIONS = [
  { value: 'present', selectedColor: 'success' },
  { value: 'apologies', selectedColor: 'task' },
  { value: 'absent', selectedColor: 'danger' },
] as const;

interface AttendanceRowProps extends AttendanceEntry {
  readonly onChange: (entry: AttendanceEntry) => void;
}

export function AttendanceRow({ participant, attendance, onChange }: AttendanceRowProps) {
  const styles = useStyles();
  const { t } = useTranslation(['minutes', 'common']);
  const person = { name: participant.name, email: participant.email ?? '' };
  const name = getDisplayName(person);
  return (
    <View style={styles.row}>
      <View style={styles.person}>
        <Avatar person={person} />
        <AppText weight="semibold" style={styles.name}>
          {name}
        </AppText>
        <PendingMark recordId={participant.id} />
      </View>
      <SegmentedControl
        label={name}
        trackColor="background"
        options={OPTIONS.map((option) => ({
          ...option,
          label: t(`common:attendance.${option.value}`),
        }))}
        value={attendance}
        onChange={(value) => onChange({ participant, attendance: value })}
      />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { gap: spacing.xs, paddingBottom: spacing.md },
  person: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
}));
