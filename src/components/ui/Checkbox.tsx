import BouncyCheckbox from 'react-native-bouncy-checkbox';
import { useReducedMotion } from 'react-native-reanimated';

import { createStyles, useTheme } from '@/hooks/use-theme';

import { Icon } from './Icon';

interface CheckboxProps {
  /** For screen readers; the visible text belongs to the surrounding Row. */
  readonly label: string;
  readonly isChecked: boolean;
  readonly onChange: (isChecked: boolean) => void;
  readonly isDisabled?: boolean;
}

export function Checkbox({ label, isChecked, onChange, isDisabled }: CheckboxProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <BouncyCheckbox
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      disabled={isDisabled}
      isChecked={isChecked}
      useBuiltInState={false}
      onPress={() => onChange(!isChecked)}
      disableText
      size={22}
      fillColor={colors.success}
      bounceEffectIn={isMotionReduced ? 1 : 0.85}
      iconComponent={isChecked && <Icon name="check" size={17} color="onAccent" />}
      iconStyle={styles.box}
      innerIconStyle={[styles.box, isChecked ? styles.checkedBox : styles.uncheckedBox]}
      style={[styles.target, isDisabled && styles.disabled]}
    />
  );
}

const useStyles = createStyles(({ colors, radii, sizes }) => ({
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    justifyContent: 'center',
    alignSelf: 'center',
  },
  disabled: { opacity: 0.5 },
  box: { borderRadius: radii.checkbox },
  checkedBox: { borderWidth: 0 },
  uncheckedBox: { borderWidth: 2, borderColor: colors.textMuted },
}));
