import { View } from 'react-native';

import { createStyles } from '@/hooks/use-theme';
import type { PersonIdentity } from '@/utils/person';

import { Avatar } from './Avatar';

const MAX_AVATAR_COUNT = 5;
const OVERLAP = 8;

/** Decorative: show the number of people as text beside it. */
export function AvatarStack({ people }: { readonly people: readonly PersonIdentity[] }) {
  const styles = useStyles();
  return (
    <View style={styles.stack}>
      {people.slice(0, MAX_AVATAR_COUNT).map((person) => (
        <View key={person.email} style={styles.ring}>
          <Avatar person={person} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  stack: { flexDirection: 'row', paddingRight: OVERLAP },
  ring: {
    marginRight: -OVERLAP,
    padding: 2,
    borderRadius: radii.round,
    backgroundColor: colors.background,
  },
}));
