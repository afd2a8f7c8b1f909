import { Switch, View } from 'react-native';

import { createStyles, useTheme } from '@/hooks/use-theme';

import type { IconName } from './Icon';
import { SettingRow } from './SettingRow';

interface SwitchRowProps {
  readonly label: string;
  readonly icon?: IconName;
  readonly description?: string;
  readonly value: boolean;
  readonly onChange: (value: boolean) => void;
  readonly isDisabled?: boolean;
}

export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <View style={styles.label}>
        <SettingRow {...rowProps} />
      </View>
      <Switch
        aria-label={rowProps.label}
        value={value}
        onValueChange={onChange}
        disabled={rowProps.isDisabled}
        trackColor={{ false: colors.border, true: colors.accent }}
        thumbColor={colors.switchThumb}
        ios_backgroundColor={colors.border}
        style={styles.switch}
      />
    </View>
  );
}

const useStyles = createStyles(() => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1 },
  switch: { alignSelf: 'center' },
}));
