import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { PendingMark } from '@/components/sync/PendingMark';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { createStyles } from '@/hooks/use-theme';
import { isActiveTask } from '@/utils/tasks/filter-tasks';

import { TaskCheckbox } from './TaskCheckbox';
import { TaskSummary } from './TaskSummary';

/** A task nested under an agenda item, without TaskRow's stripe, rule and avatar. */
export function CompactTaskRow({ task }: { readonly task: Schemas['Task'] }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const isClosed = !isActiveTask(task);
  return (
    <View style={styles.row}>
      <TaskCheckbox task={task} />
      <Touchable
        onPress={() => navigation.navigate('Task', { taskId: task.id })}
        style={styles.text}
      >
        <AppText
          variant="label"
          color={isClosed ? 'textMuted' : 'text'}
          isStruckThrough={isClosed}
          numberOfLines={3}
        >
          {task.title}
        </AppText>
        <TaskSummary task={task} isInMeeting />
      </Touchable>
      <PendingMark recordId={task.id} />
    </View>
  );
}

const useStyles = createStyles(({ spacing, sizes }) => ({
  // The negative margin aligns the checkbox, not its touch target, with the text above.
  row: { flexDirection: 'row', alignItems: 'center', marginLeft: -10, marginBottom: spacing.xs },
  text: { flex: 1, justifyContent: 'center', minHeight: sizes.touchTarget },
}));
