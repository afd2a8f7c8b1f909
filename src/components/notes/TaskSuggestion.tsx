import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Touchable } from '@/components/ui/Touchable';
import { useTaskCaption } from '@/hooks/notes/use-task-caption';
import { useCurrentUser } from '@/hooks/use-session';
import { createStyles } from '@/hooks/use-theme';
import type { ParsedTask } from '@/utils/notes/note-draft';

interface TaskSuggestionProps {
  readonly task: ParsedTask;
  readonly acceptLabel: string;
  readonly onAccept: () => void;
  /** Moves the suggestion into the composer, to change its owner or date first. */
  readonly onAdjust?: () => void;
}

export function TaskSuggestion({ task, acceptLabel, onAccept, onAdjust }: TaskSuggestionProps) {
  const styles = useStyles();
  const { t } = useTranslation('notes');
  const user = useCurrentUser();
  const owner = task.owner ?? user;
  const caption = useTaskCaption(owner, task.dueDate);
  const summary = (
    <>
      <Avatar person={owner} />
      <View style={styles.texts}>
        <AppText variant="label" weight="semibold" numberOfLines={2}>
          {task.text}
        </AppText>
        <AppText variant="caption" color="textMuted" numberOfLines={1}>
          {caption}
        </AppText>
      </View>
    </>
  );
  return (
    <View style={styles.suggestion}>
      {onAdjust ? (
        <Touchable
          accessibilityHint={t('suggestion.adjust')}
          onPress={onAdjust}
          style={styles.task}
        >
          {summary}
        </Touchable>
      ) : (
        <View style={styles.task}>{summary}</View>
      )}
      <Button variant="task" size="compact" label={acceptLabel} onPress={onAccept} />
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radii, sizes, fontScale }) => ({
  suggestion: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    padding: 6,
    paddingLeft: 10,
    borderRadius: radii.control,
    backgroundColor: colors.taskSoft,
  },
  task: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 130 * fontScale,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  texts: { flex: 1 },
}));
