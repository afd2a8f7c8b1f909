import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';

import type { Schemas } from '@/api/types';

type Task = Schemas['Task'];

const RETENTION_MS = 4000;
const NO_TASKS: readonly Task[] = [];

/**
 * The tasks that were just checked or unchecked, which a filtered list keeps showing. Each toggle
 * restarts the timer for all of them, so that no row moves while the user checks several.
 */
export function useToggledTasks() {
  const [toggledTasks, setToggledTasks] = useState(NO_TASKS);
  const clearToggledTasks = useCallback(() => setToggledTasks(NO_TASKS), []);
  const addToggledTask = useCallback(
    (task: Task) => setToggledTasks((tasks) => [...tasks.filter(({ id }) => id !== task.id), task]),
    [],
  );

  useEffect(() => {
    if (toggledTasks.length === 0) return undefined;
    const timer = setTimeout(clearToggledTasks, RETENTION_MS);
    return () => clearTimeout(timer);
  }, [toggledTasks, clearToggledTasks]);
  useFocusEffect(useCallback(() => clearToggledTasks, [clearToggledTasks]));

  return { toggledTasks, addToggledTask, clearToggledTasks };
}
