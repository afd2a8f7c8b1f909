import { Text, View } from 'react-native';

import { FONT_WEIGHTS } from '@/constants/theme';
import { createStyles } from '@/hooks/use-theme';
import { getAvatarColor } from '@/utils/palette';
import { getDisplayName, getInitial, type PersonIdentity } from '@/utils/person';

interface AvatarProps {
  readonly person: PersonIdentity;
  readonly size?: number;
  /** Exposes the person's name to screen readers, where no text beside the avatar gives it. */
  readonly isLabelled?: boolean;
}

export function Avatar({ person, size = 24, isLabelled = false }: AvatarProps) {
  const styles = useStyles();
  return (
    <View
      accessible={isLabelled}
      role="img"
      aria-hidden={!isLabelled}
      aria-label={isLabelled ? getDisplayName(person) : undefined}
      style={[
        styles.avatar,
        { width: size, height: size, backgroundColor: getAvatarColor(person.email) },
      ]}
    >
      <Text
        allowFontScaling={false}
        style={[styles.initial, { fontSize: Math.round(size * 0.45) }]}
      >
        {getInitial(person)}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
  initial: { color: colors.onAvatar, fontWeight: FONT_WEIGHTS.bold },
}));
