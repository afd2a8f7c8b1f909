import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DateTimeSheet } from '@/components/ui/DateTimeSheet';
import { IconButton } from '@/components/ui/IconButton';
import { SettingRow } from '@/components/ui/SettingRow';
import { useFormatters } from '@/hooks/use-formatters';
import { useNow } from '@/hooks/use-now';
import { createStyles } from '@/hooks/use-theme';
import { getDefaultStart } from '@/utils/meetings/meeting-times';

interface StartRowProps {
  readonly startsAt: string | null;
  readonly isRequired: boolean;
  readonly onChange: (startsAt: string | null) => void;
}

/** Opens the date picker and then the time picker. */
export function StartRow({ startsAt, isRequired, onChange }: StartRowProps) {
  const styles = useStyles();
  const { t } = useTranslation('meetings');
  const { formatDateTime } = useFormatters();
  const now = useNow();
  const [pickerMode, setPickerMode] = useState<'date' | 'time' | null>(null);
  const canClear = startsAt !== null && !isRequired;

  return (
    <View style={styles.row}>
      <View style={styles.setting}>
        <SettingRow
          icon="schedule"
          label={t('fields.starts')}
          value={startsAt ? formatDateTime(startsAt) : t('noDate')}
          hasChevron={!canClear}
          onPress={() => setPickerMode('date')}
        />
      </View>
      {canClear && (
        <View style={styles.clear}>
          <IconButton
            icon="close"
            size={20}
            color="textMuted"
            label={t('form.clearDate')}
            onPress={() => onChange(null)}
          />
        </View>
      )}
      {(['date', 'time'] as const).map((mode) => (
        <DateTimeSheet
          key={mode}
          isVisible={pickerMode === mode}
          title={t(`form.${mode}`)}
          mode={mode}
          value={new Date(startsAt ?? getDefaultStart(now))}
          onClose={() => setPickerMode(null)}
          onConfirm={(value) => {
            onChange(value.toISOString());
            if (mode === 'date') setPickerMode('time');
          }}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  setting: { flex: 1 },
  clear: { marginRight: -spacing.md },
}));
