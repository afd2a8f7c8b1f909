import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { CardHeader } from '@/components/ui/CardHeader';
import { useDeletionSummary } from '@/hooks/accounts/use-deletion-summary';
import { useCurrentUser } from '@/hooks/use-session';
import { createStyles } from '@/hooks/use-theme';

/** What deleting the account removes and keeps, and what the user could still hand over. */
export function DeletionEffects({ preview }: { readonly preview: Schemas['DeletionPreview'] }) {
  const styles = useStyles();
  const { t } = useTranslation('team');
  const { plan } = useCurrentUser();
  const describeDeletion = useDeletionSummary();
  const { keptMeetingCount, transferableMeetingCount, unsentMinutesCount } = preview;
  const warnings = [
    transferableMeetingCount > 0 && t('deletion.transferable', { count: transferableMeetingCount }),
    unsentMinutesCount > 0 && t('deletion.unsentMinutes', { count: unsentMinutesCount }),
    plan === 'pro' && t('deletion.subscription'),
  ].filter((warning) => warning !== false);

  return (
    <>
      <Card edgeColor="danger" style={styles.card}>
        <CardHeader title={t('deletion.goesTitle')} ruleColor="danger" />
        <AppText>{describeDeletion(preview)}</AppText>
        <AppText variant="label" color="textMuted">
          {t('deletion.noReturn')}
        </AppText>
      </Card>
      <Card style={styles.card}>
        <CardHeader title={t('deletion.staysTitle')} />
        {keptMeetingCount > 0 && (
          <AppText>{t('deletion.keptMeetings', { count: keptMeetingCount })}</AppText>
        )}
        <AppText variant="label" color="textMuted">
          {t('deletion.anonymized')}
        </AppText>
      </Card>
      {warnings.map((warning) => (
        <Banner key={warning} tone="task" icon="warning-amber" message={warning} />
      ))}
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { gap: spacing.sm, paddingBottom: spacing.md },
}));
