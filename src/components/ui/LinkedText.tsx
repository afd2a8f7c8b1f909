import { useMemo } from 'react';
import { Linking, Text } from 'react-native';

import { useServices } from '@/hooks/use-stores';
import { createStyles } from '@/hooks/use-theme';
import { useErrorToast } from '@/hooks/use-toast';
import { splitLinks } from '@/utils/split-links';

import { AppText, type AppTextProps } from './AppText';

interface LinkedTextProps extends Omit<AppTextProps, 'children'> {
  readonly children: string;
}

/** Text whose web addresses open the in-app browser and whose email addresses open the mail app. */
export function LinkedText({ children, ...textProps }: LinkedTextProps) {
  const styles = useStyles();
  const { openBrowser } = useServices();
  const showError = useErrorToast();
  const segments = useMemo(() => splitLinks(children), [children]);

  function openLink(kind: 'web' | 'email', url: string) {
    (kind === 'web' ? openBrowser(url) : Linking.openURL(url)).catch(showError);
  }

  return (
    <AppText {...textProps}>
      {segments.map((segment, index) =>
        segment.kind === 'plain' ? (
          segment.text
        ) : (
          <Text
            key={index}
            role="link"
            onPress={() => openLink(segment.kind, segment.url)}
            style={styles.link}
          >
            {segment.text}
          </Text>
        ),
      )}
    </AppText>
  );
}

const useStyles = createStyles(({ colors }) => ({
  link: { color: colors.accentText, textDecorationLine: 'underline' },
}));
