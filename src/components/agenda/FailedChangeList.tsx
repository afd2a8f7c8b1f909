import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { createStyles } from '@/hooks/use-theme';
import { listTypedTexts, type AgendaChange } from '@/utils/agenda/agenda-changes';
import { joinDetails } from '@/utils/formatters';

interface FailedChangeListProps {
  readonly changes: readonly AgendaChange[];
  readonly canRetry: boolean;
  readonly onRetry: (change: AgendaChange) => void;
  readonly onDiscard: (change: AgendaChange) => void;
}

export function FailedChangeList({ changes, canRetry, onRetry, onDiscard }: FailedChangeListProps) {
  const styles = useStyles();
  const { t } = useTranslation(['agenda', 'common']);
  const buttonProps = { variant: 'text', size: 'compact' } as const;
  return changes.map((change, index) => (
    <Card key={index} edgeColor="danger" style={styles.card}>
      <AppText role="alert" color="danger" selectable numberOfLines={4}>
        {t('unsaved', { text: joinDetails(listTypedTexts(change)) })}
      </AppText>
      <View style={styles.actions}>
        <Button {...buttonProps} label={t('common:discard')} onPress={() => onDiscard(change)} />
        <Button
          {...buttonProps}
          label={t('common:retry')}
          isDisabled={!canRetry}
          onPress={() => onRetry(change)}
        />
      </View>
    </Card>
  ));
}

const useStyles = createStyles(({ spacing }) => ({
  card: { marginBottom: spacing.cardGap, paddingTop: spacing.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: spacing.sm },
}));
