import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Touchable } from '@/components/ui/Touchable';
import { useSectionTitle } from '@/hooks/notes/use-section-title';
import { useFormatters } from '@/hooks/use-formatters';
import { useNow } from '@/hooks/use-now';
import { createStyles } from '@/hooks/use-theme';
import { getElapsedMinutes, type ItemTimer, type MeetingTimes } from '@/utils/notes/item-timer';
import type { NoteSection } from '@/utils/notes/note-rows';

const TIMER_INTERVAL_MS = 10_000;

interface SectionHeadingProps extends MeetingTimes {
  readonly section: NoteSection;
  readonly isCollapsed: boolean;
  /** Null unless this is the current section. */
  readonly timer: ItemTimer | null;
  /** Undefined in a read-only meeting. */
  readonly onSelect?: (sectionId: string | null) => void;
}

export const SectionHeading = memo(function SectionHeading({
  section,
  isCollapsed,
  timer,
  onSelect,
  ...meetingTimes
}: SectionHeadingProps) {
  const styles = useStyles();
  const { t } = useTranslation(['notes', 'agenda']);
  const { formatDuration } = useFormatters();
  const title = useSectionTitle()(section);
  const { item } = section;
  const detail = item?.presenter ?? (item?.minutes ? formatDuration(item.minutes) : null);
  const style = [styles.heading, !isCollapsed && styles.ruled];

  function renderStatus() {
    if (item?.isDeferred) return <Badge tone="task" label={t('agenda:defer.badge')} />;
    if (timer) return <TimerBadge timer={timer} plannedMinutes={item?.minutes} {...meetingTimes} />;
    if (!detail) return null;
    return (
      <AppText variant="caption" color="textMuted" numberOfLines={1} style={styles.detail}>
        {detail}
      </AppText>
    );
  }

  const content = (
    <>
      <AppText
        role="heading"
        weight="bold"
        color={isCollapsed ? 'textMuted' : 'text'}
        style={styles.title}
      >
        {title}
      </AppText>
      {renderStatus()}
    </>
  );

  if (!onSelect) return <View style={style}>{content}</View>;
  return (
    <Touchable
      accessibilityHint={t('selectItem')}
      onPress={() => onSelect(section.id)}
      style={style}
    >
      {content}
    </Touchable>
  );
});

interface TimerBadgeProps extends MeetingTimes {
  readonly timer: ItemTimer;
  /** Undefined for "Other". */
  readonly plannedMinutes: number | undefined;
}

function TimerBadge({ timer, plannedMinutes: planned, ...meetingTimes }: TimerBadgeProps) {
  const { t } = useTranslation('notes');
  const elapsed = getElapsedMinutes(timer, meetingTimes, useNow(TIMER_INTERVAL_MS).getTime());
  if (elapsed === null || planned === undefined) return <Badge label={t('timer.stopped')} />;
  if (planned === 0) return <Badge label={t('timer.unplanned', { elapsed })} />;
  return (
    <Badge
      tone={elapsed > planned ? 'task' : 'accent'}
      label={t('timer.planned', { elapsed, planned })}
    />
  );
}

const useStyles = createStyles(({ colors, spacing, sizes, fontScale }) => ({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.sm,
  },
  ruled: { borderBottomWidth: 1, borderBottomColor: colors.accent },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: 140 * fontScale },
  detail: { maxWidth: '30%' },
}));
