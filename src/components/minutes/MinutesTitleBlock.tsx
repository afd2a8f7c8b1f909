import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { LinkedText } from '@/components/ui/LinkedText';
import { createStyles } from '@/hooks/use-theme';

interface MinutesTitleBlockProps {
  readonly document: Schemas['MinutesDocument'];
  /** Given when the user can edit the summary. */
  readonly onEditSummary?: () => void;
}

/** What precedes the agenda items: title, attendance and summary. */
export function MinutesTitleBlock({ document, onEditSummary }: MinutesTitleBlockProps) {
  const styles = useStyles();
  const { t } = useTranslation(['minutes', 'common']);
  return (
    <View style={styles.block}>
      <View style={styles.title}>
        {document.organizationName ? (
          <AppText variant="overline" color="textMuted">
            {document.organizationName}
          </AppText>
        ) : null}
        <AppText role="heading" variant="serifTitle">
          {document.title}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {document.details}
        </AppText>
      </View>
      {document.approval ? (
        <Banner icon="verified" tone="success" message={document.approval} />
      ) : null}
      <View>
        {document.attendance.map(({ label, text }) => (
          <AppText key={label} variant="label">
            <AppText variant="label" weight="semibold">
              {label}
            </AppText>
            {` ${text}`}
          </AppText>
        ))}
      </View>
      {(document.summary !== '' || onEditSummary) && (
        <View style={styles.summary}>
          <View style={styles.summaryHeader}>
            <AppText variant="overline" color="textMuted">
              {document.summaryHeading}
            </AppText>
            {onEditSummary && (
              <Button
                variant="text"
                size="compact"
                label={t('common:edit')}
                aria-label={t('summary.edit')}
                style={styles.editButton}
                onPress={onEditSummary}
              />
            )}
          </View>
          <LinkedText variant="label" color={document.summary ? 'text' : 'textMuted'}>
            {document.summary || t('summary.empty')}
          </LinkedText>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  block: { gap: spacing.md, paddingTop: spacing.lg },
  title: {
    gap: spacing.xs,
    paddingBottom: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.accent,
  },
  summary: {
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.background,
  },
  summaryHeader: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  editButton: { marginVertical: -spacing.md, marginRight: -spacing.sm },
}));
