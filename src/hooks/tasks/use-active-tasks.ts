import type { Schemas } from '@/api/types';

import { useTaskList } from './use-task';

/** The unfiltered list of open and in-progress tasks, whose snapshot the Tasks tab shares. */
export function useActiveTasks(): Schemas['TaskPage'] | undefined {
  return useTaskList({ status: 'active' }).data;
}
