import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { AppText } from '@/components/ui/AppText';
import { LinkedText } from '@/components/ui/LinkedText';
import { createStyles } from '@/hooks/use-theme';

export function MinutesParagraph({ kind, label, text, detail }: Schemas['MinutesParagraph']) {
  const styles = useStyles();
  const isRemark = kind === 'remark';
  const labelColor = kind === 'task' ? 'task' : 'decision';
  return (
    <View style={styles.paragraph}>
      <AppText>
        {label ? <AppText weight="semibold" color={labelColor}>{`${label} `}</AppText> : null}
        <LinkedText color={isRemark ? 'textMuted' : 'text'} style={isRemark && styles.italic}>
          {text}
        </LinkedText>
      </AppText>
      {detail ? (
        <AppText variant="label" color="textMuted" style={styles.italic}>
          {detail}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  paragraph: { paddingVertical: spacing.xs },
  italic: { fontStyle: 'italic' },
}));
