import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { PendingMark } from '@/components/sync/PendingMark';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { LinkedText } from '@/components/ui/LinkedText';
import { useFormatters } from '@/hooks/use-formatters';
import { createStyles } from '@/hooks/use-theme';
import { getDisplayName } from '@/utils/person';

const AVATAR_SIZE = 28;

interface CommentRowProps {
  readonly comment: Schemas['Comment'];
  readonly isFirst: boolean;
  readonly isLast: boolean;
}

export const CommentRow = memo(function CommentRow({ comment, isFirst, isLast }: CommentRowProps) {
  const styles = useStyles();
  const { t } = useTranslation(['tasks', 'common']);
  const { formatTime, formatDayAndMonth } = useFormatters();
  const { author, createdAt } = comment;

  function formatCreationTime(): string {
    if (isToday(createdAt)) return formatTime(createdAt);
    return isYesterday(createdAt) ? t('common:yesterday') : formatDayAndMonth(createdAt);
  }

  return (
    <View style={[styles.segment, isFirst && styles.first, isLast && styles.last]}>
      <View style={[styles.row, !isFirst && styles.divided]}>
        {author ? (
          <Avatar person={author} size={AVATAR_SIZE} />
        ) : (
          <Icon name="account-circle" size={AVATAR_SIZE} />
        )}
        <View style={styles.content}>
          <View style={styles.byline}>
            <AppText variant="caption" weight="semibold" style={styles.author}>
              {author ? getDisplayName(author) : t('comments.deletedAuthor')}
            </AppText>
            <AppText variant="caption" color="textMuted">
              {formatCreationTime()}
            </AppText>
            {comment.via === 'email' && <Badge tone="neutral" label={t('comments.viaEmail')} />}
          </View>
          <LinkedText selectable>{comment.body}</LinkedText>
        </View>
        <PendingMark recordId={comment.id} />
      </View>
    </View>
  );
});

const useStyles = createStyles(({ colors, spacing, radii, shadows }) => ({
  segment: { paddingHorizontal: spacing.cardPadding, backgroundColor: colors.surface },
  first: { borderTopLeftRadius: radii.group, borderTopRightRadius: radii.group },
  last: {
    borderBottomLeftRadius: radii.group,
    borderBottomRightRadius: radii.group,
    boxShadow: shadows.card,
  },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: 10, paddingVertical: 10 },
  divided: { borderTopWidth: 1, borderTopColor: colors.divider },
  content: { flex: 1, gap: 2 },
  byline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  author: { flexShrink: 1, maxWidth: '100%' },
}));
