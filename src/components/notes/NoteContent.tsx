import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { LinkedText } from '@/components/ui/LinkedText';
import type { ColorName } from '@/constants/theme';
import { useTaskCaption } from '@/hooks/notes/use-task-caption';
import { createStyles } from '@/hooks/use-theme';
import { joinDetails } from '@/utils/formatters';
import { VOTE_FIELDS } from '@/utils/notes/motion-form';
import { isActiveTask } from '@/utils/tasks/filter-tasks';

interface NoteContentProps {
  readonly note: Schemas['Note'];
  /** Undefined also for a task note whose task was deleted. */
  readonly task: Schemas['Task'] | undefined;
}

export function NoteContent({ note, task }: NoteContentProps) {
  const { t } = useTranslation('notes');
  const { motion } = note;
  const isClosed = task ? !isActiveTask(task) : motion?.outcome === 'withdrawn';
  const decisionLabel = motion ? t(`motion.heading.${motion.outcome}`) : t('kind.decision');
  return (
    <>
      {note.isPrivate && <Overline icon="lock" color="textMuted" label={t('private.mark')} />}
      {note.kind === 'decision' && <Overline icon="gavel" color="decision" label={decisionLabel} />}
      <LinkedText color={isClosed ? 'textMuted' : 'text'} isStruckThrough={isClosed}>
        {note.text}
      </LinkedText>
      {note.kind === 'task' && <TaskCaption note={note} task={task} />}
      {motion && <MotionCaption motion={motion} />}
    </>
  );
}

interface OverlineProps {
  readonly icon: IconName;
  readonly color: ColorName;
  readonly label: string;
}

function Overline({ icon, color, label }: OverlineProps) {
  const styles = useStyles();
  return (
    <View style={styles.overline}>
      <Icon name={icon} size={15} color={color} />
      <AppText variant="overline" color={color} style={styles.overlineText}>
        {label}
      </AppText>
    </View>
  );
}

/** Shows the owner and date agreed in the meeting, with the task's current status. */
function TaskCaption({ note, task }: NoteContentProps) {
  const { t } = useTranslation(['notes', 'tasks']);
  const caption = useTaskCaption(note.owner, note.dueDate);
  const status = task
    ? task.status !== 'open' && t(`tasks:status.${task.status}`)
    : t('taskDeleted');
  return (
    <AppText variant="caption" color="textMuted">
      {joinDetails([caption, status])}
    </AppText>
  );
}

function MotionCaption({ motion }: { readonly motion: Schemas['Motion'] }) {
  const { t } = useTranslation('notes');
  const { mover, seconder } = motion;
  const votes = VOTE_FIELDS.flatMap((name) =>
    motion[name] === null ? [] : t(`motion.votes.${name}`, { count: motion[name] }),
  );
  const movers = seconder
    ? t('motion.movedAndSeconded', { mover, seconder })
    : t('motion.moved', { mover });
  return (
    <AppText variant="caption" color="textMuted">
      {votes.length > 0 ? `${movers}\n${votes.join(', ')}` : movers}
    </AppText>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  overline: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginBottom: 2 },
  overlineText: { flexShrink: 1 },
}));
