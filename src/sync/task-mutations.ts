import { randomUUID } from 'expo-crypto';

import type { Schemas } from '@/api/types';

import type { Mutation } from './mutations';
import { getAuthor, getWriteTime, selectChangedFields, type WriteContext } from './write-context';

type Task = Schemas['Task'];

export type TaskFields = Partial<
  Pick<
    Task,
    | 'title'
    | 'description'
    | 'owner'
    | 'dueDate'
    | 'status'
    | 'remindersEnabled'
    | 'remindDaysBefore'
    | 'project'
    | 'department'
  >
>;

export type NewTask = TaskFields & Pick<Task, 'title'>;

/** The values that the server gives to the fields that a new task of `user` omits. */
export function getDefaultTaskFields(
  user: Schemas['User'],
): Required<Omit<TaskFields, 'title' | 'description'>> {
  return {
    owner: getAuthor({ user }),
    dueDate: null,
    status: 'open',
    remindersEnabled: true,
    remindDaysBefore: user.defaultRemindDaysBefore,
    project: null,
    department: null,
  };
}

/** The record that the server creates for a task of the current user. */
export function buildTask(
  context: WriteContext,
  fields: Partial<Task> & Pick<Task, 'id' | 'title' | 'createdAt'>,
): Task {
  const defaults: Task = {
    ...getDefaultTaskFields(context.user),
    id: fields.id,
    organizationId: context.user.organization.id,
    title: fields.title,
    description: null,
    creator: getAuthor(context),
    meeting: null,
    noteId: null,
    isStandalone: true,
    commentCount: 0,
    createdAt: fields.createdAt,
    updatedAt: fields.createdAt,
    canEdit: true,
    canDelete: true,
  };
  return { ...defaults, ...selectChangedFields(defaults, fields) };
}

function buildTaskBody(
  { owner, project, department, ...values }: TaskFields,
  updatedAt: string,
): Schemas['TaskUpdate'] {
  return {
    ...values,
    ownerEmail: owner?.email,
    projectId: project && project.id,
    departmentId: department && department.id,
    updatedAt,
  };
}

/** A task detail's comments would only enlarge the queue entry. */
function omitComments({ comments, ...task }: Task & { comments?: unknown }): Task {
  return task;
}

export function buildCreateTask(
  context: WriteContext,
  fields: NewTask,
): Mutation & { type: 'createTask' } {
  const createdAt = getWriteTime(context);
  const record = buildTask(context, { ...fields, id: randomUUID(), createdAt });
  const { title, organizationId } = record;
  const body = { ...buildTaskBody(fields, createdAt), title, organizationId };
  return { type: 'createTask', body, task: { operation: 'create', record } };
}

/** Returns null when no field differs from `task`. */
export function buildUpdateTask(
  context: WriteContext,
  task: Task,
  fields: TaskFields,
): Mutation | null {
  const changes = selectChangedFields(task, fields);
  if (Object.keys(changes).length === 0) return null;
  const updatedAt = getWriteTime(context, task.updatedAt);
  return {
    type: 'updateTask',
    body: buildTaskBody(changes, updatedAt),
    task: { operation: 'update', record: omitComments(task), fields: { ...changes, updatedAt } },
  };
}

export function buildDeleteTask(task: Task): Mutation {
  return { type: 'deleteTask', task: { operation: 'delete', record: omitComments(task) } };
}

export function buildCreateComment(
  context: WriteContext,
  task: Schemas['TaskDetail'],
  body: string,
): Mutation {
  const createdAt = getWriteTime(context, task.comments.at(-1)?.createdAt);
  const fields = { commentCount: task.commentCount + 1 };
  return {
    type: 'createComment',
    body: { body, updatedAt: createdAt },
    comment: { id: randomUUID(), author: getAuthor(context), body, via: 'app', createdAt },
    task: { operation: 'update', record: omitComments(task), fields },
  };
}
