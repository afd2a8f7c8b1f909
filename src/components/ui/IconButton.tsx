import type { ColorName } from '@/constants/theme';
import { createStyles } from '@/hooks/use-theme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  readonly icon: IconName;
  readonly label: string;
  readonly onPress: () => void;
  readonly color?: ColorName;
  readonly size?: number;
  readonly isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'accentText',
  size = 24,
  isDisabled,
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Icon name={icon} size={size} color={isDisabled ? 'border' : color} />
    </Touchable>
  );
}

const useStyles = createStyles(({ sizes }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
