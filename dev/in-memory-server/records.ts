import { ApiError } from '@/api/api-error';
import type { Schemas } from '@/api/types';

type Task = Schemas['Task'];

export interface Records {
  /** The user whom every request is made as. */
  user: Schemas['User'];
  meetings: Schemas['Meeting'][];
  /** Tasks besides those in a meeting's `tasks`. */
  tasks: Task[];
  /** By task id. */
  comments: Record<string, Schemas['Comment'][]>;
}

export function findRecord<Item extends { id: string }>(items: readonly Item[], id: string): Item {
  const item = items.find((candidate) => candidate.id === id);
  if (!item) throw new ApiError({ status: 404, code: 'not_found', message: `id=${id} not found` });
  return item;
}

/** A carried task is listed once per meeting that holds it. */
export function listTaskCopies(records: Records): Task[] {
  return [...records.tasks, ...records.meetings.flatMap(({ tasks }) => tasks)];
}

export function assignDefined<Item extends object>(item: Item, fields: Partial<Item>): void {
  const entries = Object.entries(fields).filter(([, value]) => value !== undefined);
  Object.assign(item, Object.fromEntries(entries));
}

export function updateTask(records: Records, taskId: string | null, fields: Partial<Task>): void {
  listTaskCopies(records)
    .filter(({ id }) => id === taskId)
    .forEach((task) => assignDefined(task, fields));
}

export function deleteTask(records: Records, taskId: string | null): void {
  for (const container of [records, ...records.meetings]) {
    container.tasks = container.tasks.filter(({ id }) => id !== taskId);
  }
}

export function findPerson(records: Records, email: string): Schemas['Person'] {
  const people = [records.user, ...records.meetings.flatMap(({ participants }) => participants)];
  return { email, name: people.find((person) => person.email === email)?.name ?? null };
}
