import { View } from 'react-native';

import { TONES, type Tone } from '@/constants/theme';
import { createStyles, useTheme } from '@/hooks/use-theme';

import { Icon, type IconName } from './Icon';

interface IconTileProps {
  readonly icon: IconName;
  readonly tone?: Tone;
}

export function IconTile({ icon, tone = 'accent' }: IconTileProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, { backgroundColor: colors[TONES[tone].fill] }]}>
      <Icon name={icon} color={TONES[tone].text} />
    </View>
  );
}

const useStyles = createStyles(({ radii }) => ({
  tile: {
    width: 40,
    height: 40,
    borderRadius: radii.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
