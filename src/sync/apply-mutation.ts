import type { Resource } from '@/api/resource';
import type { TaskQuery } from '@/api/tasks';
import type { Schemas } from '@/api/types';
import { compareTasks, countTasks, filterTasks } from '@/utils/tasks/filter-tasks';

import { applyChange, setFields } from './apply-change';
import type { Mutation, TaskChange } from './mutations';
import type { Snapshot } from './snapshot-cache';

type Meeting = Schemas['Meeting'];
type Task = Schemas['Task'];
type TaskDetail = Schemas['TaskDetail'];
type TaskPage = Schemas['TaskPage'];

function removeTaskReferences(meeting: Meeting, taskId: string): Meeting {
  return setFields(meeting, {
    notes: meeting.notes.map((note) => (note.taskId === taskId ? { ...note, taskId: null } : note)),
    agendaItems: meeting.agendaItems.map((item) => ({
      ...item,
      carriedTaskIds: item.carriedTaskIds.filter((id) => id !== taskId),
    })),
  });
}

function applyToMeeting(meeting: Meeting, mutation: Mutation): Meeting {
  const { task, note, participants: participantChanges = [] } = mutation;
  const isTarget = mutation.meetingId === meeting.id;
  // A task is also displayed in every meeting that it was carried into.
  const tasks =
    isTarget || task?.operation !== 'create' ? applyChange(meeting.tasks, task) : meeting.tasks;
  const notes = isTarget ? applyChange(meeting.notes, note) : meeting.notes;
  const participants = isTarget
    ? participantChanges.reduce(applyChange, meeting.participants)
    : meeting.participants;
  if (tasks === meeting.tasks && notes === meeting.notes && participants === meeting.participants) {
    return meeting;
  }
  const changed = { ...meeting, tasks, notes, participants };
  return task?.operation === 'delete' ? removeTaskReferences(changed, task.record.id) : changed;
}

function applyToTaskDetail(detail: TaskDetail, { task, comment }: Mutation): TaskDetail | null {
  if (task?.record.id !== detail.id) return detail;
  if (task.operation === 'delete') return null;
  const comments = applyChange(
    detail.comments,
    comment && { operation: 'create', record: comment },
  );
  return setFields(detail, { ...task.fields, comments });
}

function adjustCounts(
  page: TaskPage,
  removed: Task[],
  added: Task[],
  query: TaskQuery,
): TaskPage['counts'] {
  const removedCounts = countTasks(removed, query);
  const addedCounts = countTasks(added, query);
  const adjustCount = (name: keyof TaskPage['counts']) =>
    Math.max(0, page.counts[name] - removedCounts[name] + addedCounts[name]);
  return {
    active: adjustCount('active'),
    overdue: adjustCount('overdue'),
    inProgress: adjustCount('inProgress'),
    done: adjustCount('done'),
    cancelled: adjustCount('cancelled'),
  };
}

function applyToTaskPage(page: TaskPage, change: TaskChange, query: TaskQuery): TaskPage {
  const listed = page.items.find(({ id }) => id === change.record.id);
  // A task outside the page still contributes to the counts, and may now enter the page.
  const unlisted = change.operation === 'create' ? [] : [change.record];
  const before = listed ? [listed] : unlisted;
  const after = applyChange(before, change);

  const lastItem = page.nextCursor ? page.items.at(-1) : undefined;
  const visible = filterTasks(after, query).filter(
    (task) => listed || !lastItem || compareTasks(task, lastItem, query) < 0,
  );
  const items = [...page.items.filter((task) => task !== listed), ...visible];
  items.sort((first, second) => compareTasks(first, second, query));
  return setFields(page, { items, counts: adjustCounts(page, before, after, query) });
}

// The casts hold because a snapshot's data is the response of its resource's route.
function applyToData({ resource, data }: Snapshot, mutation: Mutation): unknown {
  switch (resource.route) {
    case '/meetings/{meetingId}':
      return applyToMeeting(data as Meeting, mutation);
    case '/tasks/{taskId}':
      return applyToTaskDetail(data as TaskDetail, mutation);
    case '/tasks':
      return mutation.task
        ? applyToTaskPage(data as TaskPage, mutation.task, resource.query as TaskQuery)
        : data;
    default:
      return data;
  }
}

/** Whether a queued write can change the resource, so that a read must not predate it. */
export function isChangedByMutations({ route }: Resource): boolean {
  return route === '/meetings/{meetingId}' || route === '/tasks/{taskId}' || route === '/tasks';
}

// With memoized results, a new entry costs one application and no other record changes identity.
const resultsByMutation = new WeakMap<Mutation, WeakMap<Snapshot, Snapshot | null>>();

function computeResult(snapshot: Snapshot, mutation: Mutation): Snapshot | null {
  const data = applyToData(snapshot, mutation);
  if (data === snapshot.data) return snapshot;
  // Without an ETag the next read is a full one, which shows the winner of any conflict.
  return data === null ? null : { ...snapshot, data, etag: null };
}

/**
 * Returns the snapshot with the write applied: `snapshot` itself when the write does not affect it,
 * and null when the write deletes its record. Unchanged records keep their identity.
 */
export function applyMutation(snapshot: Snapshot, mutation: Mutation): Snapshot | null {
  const results = resultsByMutation.get(mutation) ?? new WeakMap<Snapshot, Snapshot | null>();
  resultsByMutation.set(mutation, results);
  const result = results.get(snapshot) ?? computeResult(snapshot, mutation);
  results.set(snapshot, result);
  return result;
}
