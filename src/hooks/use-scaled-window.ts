import { useWindowDimensions } from 'react-native';

import { useTheme } from './use-theme';

/** The window's size divided by the font scale, so that larger text counts as a smaller window. */
export function useScaledWindow() {
  const { width, height } = useWindowDimensions();
  const { fontScale } = useTheme();
  return { width: width / fontScale, height: height / fontScale };
}
