import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';

import { CompactTaskRow } from './CompactTaskRow';
import { TaskRow } from './TaskRow';

// The rows are one cell of the enclosing list, so they are not virtualized.
const COLLAPSED_ROW_COUNT = 10;

interface CarriedTaskListProps {
  readonly meeting: Schemas['Meeting'];
  readonly item: Schemas['AgendaItem'];
  readonly isCompact?: boolean;
}

/** The checkbox rows of an "Open tasks" item, for the caller's card. */
export function CarriedTaskList({ meeting, item, isCompact }: CarriedTaskListProps) {
  const { t } = useTranslation('tasks');
  const [isExpanded, setIsExpanded] = useState(false);
  if (item.kind !== 'openTasks') return null;

  const tasksById = new Map(meeting.tasks.map((task) => [task.id, task]));
  const tasks = item.carriedTaskIds.flatMap((taskId) => tasksById.get(taskId) ?? []);
  if (tasks.length === 0) return <Row subtitle={t('meeting.carriedDeleted')} />;

  const visibleTasks = isExpanded ? tasks : tasks.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <View>
      {visibleTasks.map((task, index) =>
        isCompact ? (
          <CompactTaskRow key={task.id} task={task} />
        ) : (
          <TaskRow key={task.id} task={task} hasDivider={index > 0} isInMeeting />
        ),
      )}
      {visibleTasks.length < tasks.length && (
        <Button
          variant="text"
          size="compact"
          label={t('meeting.showAll', { total: tasks.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
}
