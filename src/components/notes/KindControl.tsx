import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { AppText } from '@/components/ui/AppText';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { createStyles } from '@/hooks/use-theme';

import { KIND_APPEARANCES } from './note-kinds';

const KINDS = ['note', 'decision', 'task'] as const;

interface KindControlProps {
  readonly value: Schemas['NoteKind'];
  /** A private note has no other kind, so a notice replaces the control. */
  readonly isPrivate: boolean;
  readonly onChange: (kind: Schemas['NoteKind']) => void;
}

export function KindControl({ value, isPrivate, onChange }: KindControlProps) {
  const styles = useStyles();
  const { t } = useTranslation('notes');
  if (isPrivate) {
    return (
      <View style={styles.notice}>
        <AppText role="status" variant="label" weight="medium" color="accentText" align="center">
          {t('private.notice')}
        </AppText>
      </View>
    );
  }
  return (
    <SegmentedControl
      label={t('kind.label')}
      trackColor="background"
      value={value}
      onChange={onChange}
      options={KINDS.map((kind) => ({
        value: kind,
        label: t(`kind.${kind}`),
        icon: KIND_APPEARANCES[kind].icon,
        selectedColor: KIND_APPEARANCES[kind].textColor,
      }))}
    />
  );
}

const useStyles = createStyles(({ colors, spacing, radii, sizes }) => ({
  notice: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    padding: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.accentSoft,
  },
}));
