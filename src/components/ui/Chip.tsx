import { createStyles } from '@/hooks/use-theme';
import type { PersonIdentity } from '@/utils/person';

import { AppText } from './AppText';
import { Avatar } from './Avatar';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

// Extends the 36-point chip to a 44-point target.
const HIT_SLOP = { top: 4, bottom: 4 };

interface ChipProps {
  readonly label: string;
  readonly onPress: () => void;
  readonly isSelected?: boolean;
  /** Defaults to 'radio' when isSelected is given. A chip that opens a picker is a 'button'. */
  readonly role?: 'button' | 'radio';
  readonly icon?: IconName;
  readonly person?: PersonIdentity;
  readonly trailingIcon?: IconName;
  readonly isInvalid?: boolean;
  readonly 'aria-label'?: string;
}

export function Chip({
  label,
  onPress,
  isSelected,
  role: requestedRole,
  icon,
  person,
  trailingIcon,
  isInvalid,
  'aria-label': ariaLabel,
}: ChipProps) {
  const styles = useStyles();
  const role = requestedRole ?? (isSelected === undefined ? 'button' : 'radio');
  const validColor = isSelected ? 'accentText' : 'text';
  const color = isInvalid ? 'danger' : validColor;
  return (
    <Touchable
      role={role}
      aria-label={ariaLabel ?? label}
      aria-checked={role === 'button' ? undefined : Boolean(isSelected)}
      hitSlop={HIT_SLOP}
      onPress={() => onPress()}
      style={[
        styles.chip,
        person && styles.withAvatar,
        isSelected && styles.selected,
        isInvalid && styles.invalid,
      ]}
    >
      {person && <Avatar person={person} />}
      {icon && <Icon name={icon} size={18} color={color} />}
      <AppText
        variant="label"
        weight={isSelected ? 'semibold' : 'medium'}
        color={color}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={18} color={color} />}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, spacing, radii, sizes }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: sizes.chip,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.chip,
    backgroundColor: colors.surface,
  },
  withAvatar: { paddingLeft: 5 },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentSoft },
  invalid: { borderColor: colors.danger, backgroundColor: colors.dangerSoft },
  label: { flexShrink: 1 },
}));
