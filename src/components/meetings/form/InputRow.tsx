import { View } from 'react-native';

import { Field } from '@/components/ui/Field';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Input, type InputProps } from '@/components/ui/Input';
import { createStyles } from '@/hooks/use-theme';

interface InputRowProps extends InputProps {
  readonly icon: IconName;
  readonly error: string | null;
}

/** A row of a SettingsGroup that is edited in place. */
export function InputRow({ icon, error, ...inputProps }: InputRowProps) {
  const styles = useStyles();
  return (
    <View style={error ? styles.invalid : undefined}>
      <Field error={error}>
        <View style={styles.row}>
          <Icon name={icon} color={error ? 'danger' : 'textMuted'} />
          <View style={styles.input}>
            <Input isInline placeholder={inputProps.label} returnKeyType="done" {...inputProps} />
          </View>
        </View>
      </Field>
    </View>
  );
}

const useStyles = createStyles(({ spacing, sizes }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10, minHeight: sizes.row },
  input: { flex: 1 },
  invalid: { paddingBottom: spacing.sm },
}));
