import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/hooks/use-theme';

import { AppText } from './AppText';
import { Touchable, type TouchableProps } from './Touchable';

const MIN_TEXT_WIDTH = 125;

type PressProps = Pick<TouchableProps, 'onPress' | 'aria-label' | 'accessibilityHint'>;

interface RowProps extends PressProps {
  readonly title?: string;
  readonly subtitle?: string;
  /** Content below title and subtitle, or instead of them. */
  readonly children?: ReactNode;
  /** Static content before the text: TimeGutter, IconTile, Avatar. */
  readonly gutter?: ReactNode;
  readonly stripeColor?: string;
  /** Static content after the text: Badge, Avatar, Icon. */
  readonly accessory?: ReactNode;
  /** Controls are siblings of the pressable area, so that screen readers reach each of them. */
  readonly leadingControl?: ReactNode;
  readonly trailingControl?: ReactNode;
  /** Draws a rule above the row. */
  readonly hasDivider?: boolean;
}

export function Row({
  title,
  subtitle,
  children,
  gutter,
  stripeColor,
  accessory,
  leadingControl,
  trailingControl,
  hasDivider,
  ...pressProps
}: RowProps) {
  const styles = useStyles();
  const stripe = stripeColor ? (
    <View style={[styles.stripe, { backgroundColor: stripeColor }]} />
  ) : null;

  const body = (
    <>
      {gutter}
      {!leadingControl && stripe}
      <View style={styles.content}>
        <View style={styles.text}>
          {title ? <AppText weight="semibold">{title}</AppText> : null}
          {subtitle ? (
            <AppText variant="caption" color="textMuted">
              {subtitle}
            </AppText>
          ) : null}
          {children}
        </View>
        {accessory}
      </View>
    </>
  );

  return (
    <View style={[styles.row, hasDivider && styles.divided]}>
      {leadingControl ? (
        <View style={styles.leadingControl}>
          {stripe}
          {leadingControl}
        </View>
      ) : null}
      {pressProps.onPress ? (
        <Touchable style={styles.body} {...pressProps}>
          {body}
        </Touchable>
      ) : (
        <View style={styles.body}>{body}</View>
      )}
      {trailingControl}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, sizes, fontScale }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  divided: { borderTopWidth: 1, borderTopColor: colors.divider },
  leadingControl: { flexDirection: 'row', alignItems: 'center', alignSelf: 'stretch' },
  body: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10, minHeight: sizes.row },
  stripe: {
    alignSelf: 'stretch',
    width: sizes.accentEdge,
    marginVertical: spacing.sm,
    borderRadius: 2,
  },
  // An accessory wraps below the text when it would leave less than MIN_TEXT_WIDTH.
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 10,
    rowGap: spacing.xs,
    paddingVertical: 9,
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_TEXT_WIDTH * fontScale },
}));
