import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { createStyles } from '@/hooks/use-theme';

interface PrivacyToggleProps {
  readonly isPrivate: boolean;
  readonly onChange: (isPrivate: boolean) => void;
}

export function PrivacyToggle({ isPrivate, onChange }: PrivacyToggleProps) {
  const styles = useStyles();
  const { t } = useTranslation('notes');
  return (
    <Touchable
      role="switch"
      aria-checked={isPrivate}
      aria-label={t('private.toggle')}
      onPress={() => onChange(!isPrivate)}
      style={styles.toggle}
    >
      <Icon
        name={isPrivate ? 'lock' : 'lock-open'}
        size={20}
        color={isPrivate ? 'accentText' : 'textMuted'}
      />
    </Touchable>
  );
}

const useStyles = createStyles(({ spacing, sizes }) => ({
  toggle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    marginLeft: -spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
