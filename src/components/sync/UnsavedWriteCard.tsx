import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import type { UnsavedWrite } from '@/hooks/sync/use-write-status';
import { useConfirm } from '@/hooks/use-confirm';
import { useCopyText } from '@/hooks/use-copy-text';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useSync } from '@/hooks/use-session';
import { createStyles } from '@/hooks/use-theme';
import { useErrorToast } from '@/hooks/use-toast';
import { getMutationText } from '@/sync/mutations';
import { getExcerpt } from '@/utils/truncate-text';

export function UnsavedWriteCard({ write }: { readonly write: UnsavedWrite }) {
  const styles = useStyles();
  const { t } = useTranslation(['sync', 'common']);
  const { queue } = useSync();
  const confirm = useConfirm();
  const copyText = useCopyText();
  const showError = useErrorToast();
  const getErrorMessage = useErrorMessage();
  const text = getMutationText(write.mutation);

  function getReason(): string {
    if (!write.error) return t('unsaved.waiting');
    return write.error.status === 404 ? t('unsaved.missing') : getErrorMessage(write.error);
  }

  async function discardWrite(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('unsaved.discardTitle'),
      message: t('unsaved.discardMessage', { text: getExcerpt(text) }),
      confirmLabel: t('common:discard'),
      isDestructive: true,
    });
    if (isConfirmed) await queue.discard(write.id);
  }

  return (
    <Card edgeColor={write.error ? 'danger' : 'border'} style={styles.card}>
      <AppText role="heading" variant="overline" color="textMuted">
        {t(`mutation.${write.mutation.type}`)}
      </AppText>
      <AppText selectable>{text}</AppText>
      <AppText variant="label" color={write.error ? 'danger' : 'textMuted'}>
        {getReason()}
      </AppText>
      <View style={styles.actions}>
        {write.error && (
          <Button
            label={t('common:retry')}
            icon="refresh"
            variant="soft"
            size="compact"
            onPress={() => void queue.retry(write.id)}
          />
        )}
        <Button
          label={t('common:copy')}
          variant="text"
          size="compact"
          onPress={() => copyText(text)}
        />
        <Button
          label={t('common:discard')}
          variant="dangerSoft"
          size="compact"
          style={styles.discard}
          onPress={() => void discardWrite().catch(showError)}
        />
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { gap: spacing.xs, marginBottom: spacing.cardGap, paddingVertical: spacing.cardPadding },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.sm },
  discard: { marginLeft: 'auto' },
}));
