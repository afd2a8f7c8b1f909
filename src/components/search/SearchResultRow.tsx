import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { FONT_WEIGHTS } from '@/constants/theme';
import { createStyles } from '@/hooks/use-theme';
import { joinDetails } from '@/utils/formatters';
import { getFirstName } from '@/utils/person';
import { splitSnippet } from '@/utils/search';

const KIND_ICONS = {
  meeting: { name: 'event', color: 'accentText' },
  decision: { name: 'gavel', color: 'decision' },
  task: { name: 'check-box', color: 'task' },
  note: { name: 'notes', color: 'textMuted' },
  agendaItem: { name: 'format-list-numbered', color: 'textMuted' },
  minutes: { name: 'description', color: 'textMuted' },
} as const;

interface SearchResultRowProps {
  readonly result: Schemas['SearchResult'];
  readonly hasDivider: boolean;
  readonly onPress: (result: Schemas['SearchResult']) => void;
}

export function SearchResultRow({ result, hasDivider, onPress }: SearchResultRowProps) {
  const styles = useStyles();
  const { t } = useTranslation(['search', 'tasks']);
  const { kind, snippet, isPrivate, owner, taskStatus, agendaItemTitle } = result;
  const details = joinDetails([
    isPrivate ? t('privateNote') : t(`kinds.${kind}`),
    owner && getFirstName(owner),
    taskStatus && t(`tasks:status.${taskStatus}`),
    agendaItemTitle,
  ]);

  return (
    <Row
      aria-label={`${snippet.text}, ${details}`}
      gutter={
        <View style={styles.gutter}>
          <Icon size={20} {...KIND_ICONS[kind]} {...(isPrivate && { name: 'lock-outline' })} />
        </View>
      }
      hasDivider={hasDivider}
      onPress={() => onPress(result)}
    >
      <AppText>
        {splitSnippet(snippet).map(({ start, text, isMatch }) => (
          <Text key={start} style={isMatch && styles.match}>
            {text}
          </Text>
        ))}
      </AppText>
      <AppText variant="caption" color="textMuted">
        {details}
      </AppText>
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  gutter: { alignSelf: 'flex-start', marginTop: 10 },
  match: {
    color: colors.onSearchMatch,
    backgroundColor: colors.searchMatch,
    fontWeight: FONT_WEIGHTS.semibold,
  },
}));
