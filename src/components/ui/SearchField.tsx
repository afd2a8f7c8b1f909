import { useTranslation } from 'react-i18next';

import { createStyles } from '@/hooks/use-theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input, type InputProps } from './Input';
import { Touchable } from './Touchable';

interface SearchFieldProps extends Omit<InputProps, 'leading' | 'trailing'> {
  readonly value: string;
  readonly onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps) {
  const { t } = useTranslation();
  const clearButton = (
    <IconButton
      icon="cancel"
      size={20}
      color="textMuted"
      label={t('clearSearch')}
      onPress={() => props.onChangeText('')}
    />
  );
  return (
    <Input
      role="searchbox"
      placeholder={props.label}
      returnKeyType="search"
      autoCapitalize="none"
      autoCorrect={false}
      leading={<Icon name="search" />}
      trailing={props.value ? clearButton : null}
      {...props}
    />
  );
}

interface SearchButtonProps {
  readonly label: string;
  readonly onPress: () => void;
}

/** Looks like SearchField and opens a screen that has one. */
export function SearchButton({ label, onPress }: SearchButtonProps) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.button}>
      <Icon name="search" />
      <AppText color="textMuted" numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, spacing, radii, sizes }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.input,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  label: { flex: 1 },
}));
