import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Logo } from '@/components/ui/Logo';
import { createStyles } from '@/hooks/use-theme';

interface BrandHeadingProps {
  readonly title: string;
  readonly message: string;
  readonly hasLogo?: boolean;
}

export function BrandHeading({ title, message, hasLogo }: BrandHeadingProps) {
  const styles = useStyles();
  return (
    <View style={styles.heading}>
      {hasLogo && (
        <View style={styles.logo}>
          <Logo />
        </View>
      )}
      <AppText role="heading" variant={hasLogo ? 'screenTitle' : 'cardTitle'}>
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
