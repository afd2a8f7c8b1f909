import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Logo } from '@/components/ui/Logo';
import { useScaledWindow } from '@/hooks/use-scaled-window';
import { createStyles } from '@/hooks/use-theme';

// In a shorter scaled window the logo would push the screen's main button out of view.
const MIN_HEIGHT_FOR_LOGO = 560;

interface BrandHeadingProps {
  readonly title: string;
  readonly message: string;
  readonly hasLogo?: boolean;
}

export function BrandHeading({ title, message, hasLogo }: BrandHeadingProps) {
  const styles = useStyles();
  const { height } = useScaledWindow();
  const isLogoVisible = hasLogo && height >= MIN_HEIGHT_FOR_LOGO;
  return (
    <View style={styles.heading}>
      {isLogoVisible && (
        <View style={styles.logo}>
          <Logo />
        </View>
      )}
      <AppText role="heading" variant={isLogoVisible ? 'screenTitle' : 'cardTitle'}>
        {title}
      </AppText>
      <AppText color="textMuted">{message}</AppText>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  heading: { gap: spacing.sm },
  logo: { marginBottom: spacing.sm },
}));
