import { StyleSheet, View } from 'react-native';

import { LOGO_COLORS } from '@/constants/theme';

const DRAWING_SIZE = 64;

export function Logo() {
  return (
    <View aria-hidden style={styles.tile}>
      <View style={styles.page}>
        <View style={styles.spine} />
        <View style={[styles.line, styles.firstLine]} />
        <View style={[styles.line, styles.secondLine]} />
        <View style={styles.tick} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: DRAWING_SIZE,
    height: DRAWING_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 15,
    backgroundColor: LOGO_COLORS.background,
  },
  page: {
    width: 40,
    height: 48,
    borderRadius: 5,
    overflow: 'hidden',
    backgroundColor: LOGO_COLORS.page,
  },
  spine: { width: 8, height: '100%', backgroundColor: LOGO_COLORS.spine },
  line: {
    position: 'absolute',
    left: 13,
    height: 3,
    borderRadius: 2,
    backgroundColor: LOGO_COLORS.line,
  },
  firstLine: { top: 10, width: 21 },
  secondLine: { top: 18, width: 15 },
  tick: {
    position: 'absolute',
    left: 14,
    top: 26,
    width: 19,
    height: 10,
    borderLeftWidth: 4,
    borderBottomWidth: 4,
    borderRadius: 2,
    borderColor: LOGO_COLORS.background,
    transform: [{ rotate: '-45deg' }],
  },
});
