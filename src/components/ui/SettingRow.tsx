import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/hooks/use-theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface SettingRowProps {
  readonly label: string;
  readonly icon?: IconName;
  readonly description?: string;
  readonly value?: string;
  /** Shown before value: an Avatar or a Badge. It may be a control only without onPress. */
  readonly accessory?: ReactNode;
  /** Without onPress the row is read-only and has no chevron. */
  readonly onPress?: () => void;
  readonly hasChevron?: boolean;
  readonly isDestructive?: boolean;
  readonly isDisabled?: boolean;
}

export function SettingRow({
  label,
  icon,
  description,
  value,
  accessory,
  onPress,
  isDestructive = false,
  hasChevron = !isDestructive,
  isDisabled = false,
}: SettingRowProps) {
  const styles = useStyles();
  const enabledColor = isDestructive ? 'danger' : 'text';

  const content = (
    <>
      {icon && <Icon name={icon} color={isDestructive && !isDisabled ? 'danger' : 'textMuted'} />}
      <View style={styles.texts}>
        <View style={[styles.labels, !value && !accessory && styles.labelsAlone]}>
          <AppText
            color={isDisabled ? 'textMuted' : enabledColor}
            weight={isDestructive ? 'semibold' : 'regular'}
          >
            {label}
          </AppText>
          {description ? (
            <AppText variant="caption" color="textMuted">
              {description}
            </AppText>
          ) : null}
        </View>
        <View style={styles.value}>
          {accessory}
          {value ? (
            <AppText color="textMuted" numberOfLines={2} style={styles.valueText}>
              {value}
            </AppText>
          ) : null}
        </View>
      </View>
      {onPress && hasChevron && <Icon name="chevron-right" />}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable disabled={isDisabled} onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  );
}

const useStyles = createStyles(({ spacing, sizes }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: sizes.row,
    paddingVertical: spacing.sm,
  },
  // A value that does not fit beside the label wraps below it.
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  labels: { flexShrink: 1 },
  labelsAlone: { flex: 1 },
  value: { flexShrink: 1, maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6 },
  valueText: { flexShrink: 1 },
}));
