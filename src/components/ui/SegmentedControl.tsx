import { View } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { useScaledWindow } from '@/hooks/use-scaled-window';
import { createStyles, useTheme } from '@/hooks/use-theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const TRACK_PADDING = 3;
// In a narrower scaled window four options form two rows of two, rather than three and one.
const MIN_WIDTH_FOR_FOUR_OPTIONS = 300;

interface SegmentedControlProps<Value extends string> {
  /** Names the group for screen readers. */
  readonly label: string;
  readonly options: readonly {
    readonly value: Value;
    readonly label: string;
    readonly icon?: IconName;
    readonly selectedColor?: ColorName;
  }[];
  readonly value: Value;
  readonly onChange: (value: Value) => void;
  /** Use 'background' on a surface such as BottomBar or Sheet. */
  readonly trackColor?: 'divider' | 'background';
  readonly isDisabled?: boolean;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  trackColor = 'divider',
  isDisabled,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { width } = useScaledWindow();
  const hasTwoColumns = options.length === 4 && width < MIN_WIDTH_FOR_FOUR_OPTIONS;
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors[trackColor] }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? (option.selectedColor ?? 'text') : 'textMuted';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.label}
            disabled={isDisabled}
            hitSlop={{ top: TRACK_PADDING, bottom: TRACK_PADDING }}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              hasTwoColumns && styles.halfSegment,
              isSelected && styles.selectedSegment,
              isDisabled && !isSelected && styles.disabledSegment,
            ]}
          >
            {option.icon && <Icon name={option.icon} size={17} color={color} />}
            <AppText variant="label" weight={isSelected ? 'bold' : 'medium'} color={color}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, shadows }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: TRACK_PADDING,
    borderRadius: radii.control,
  },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    minHeight: sizes.touchTarget - 2 * TRACK_PADDING,
    paddingHorizontal: 6,
    borderRadius: radii.card,
  },
  halfSegment: { minWidth: '50%' },
  disabledSegment: { opacity: 0.5 },
  selectedSegment: { backgroundColor: colors.surface, boxShadow: shadows.card },
}));
