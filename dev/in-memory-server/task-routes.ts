import type { TaskQuery } from '@/api/tasks';
import type { Schemas } from '@/api/types';
import { buildTask } from '@/sync/task-mutations';
import { countTasks, filterTasks } from '@/utils/tasks/filter-tasks';

import {
  deleteTask,
  findPerson,
  findRecord,
  listTaskCopies,
  updateTask,
  type Records,
} from './records';
import type { Router } from './router';

export function addTaskRoutes({ on }: Router, records: Records): void {
  const findTask = (taskId: string) => findRecord(listTaskCopies(records), taskId);

  /** A category that no stored task uses is named by its id. */
  function findCategory(id: string | null | undefined): Schemas['Category'] | null | undefined {
    if (typeof id !== 'string') return id;
    const categories = listTaskCopies(records).flatMap((task) => [task.project, task.department]);
    return categories.find((category) => category?.id === id) ?? { id, name: id };
  }

  function readFields({ ownerEmail, projectId, departmentId, ...values }: Schemas['TaskUpdate']) {
    return {
      ...values,
      owner: ownerEmail ? findPerson(records, ownerEmail) : undefined,
      project: findCategory(projectId),
      department: findCategory(departmentId),
    };
  }

  on('get', '/tasks', (request) => {
    // The typed client built the query; only `overdue` is not a string there.
    const query = { ...request.query, overdue: request.query.overdue === 'true' } as TaskQuery;
    const tasks = [...new Map(listTaskCopies(records).map((task) => [task.id, task])).values()];
    return { items: filterTasks(tasks, query), counts: countTasks(tasks, query), nextCursor: null };
  });

  on('get', '/tasks/{taskId}', ({ path }) => ({
    ...findTask(path.taskId),
    comments: records.comments[path.taskId] ?? [],
  }));

  on('put', '/tasks/{taskId}', ({ path, body }) => {
    const context = { user: records.user, serverTime: Date.now() };
    const identity = { id: path.taskId, title: body.title, createdAt: body.updatedAt };
    records.tasks.push(buildTask(context, { ...readFields(body), ...identity }));
  });

  on('patch', '/tasks/{taskId}', ({ path, body }) =>
    updateTask(records, findTask(path.taskId).id, readFields(body)),
  );

  on('delete', '/tasks/{taskId}', ({ path }) => deleteTask(records, findTask(path.taskId).id));

  on('put', '/tasks/{taskId}/comments/{commentId}', ({ path, body }) => {
    const task = findTask(path.taskId);
    const author = findPerson(records, records.user.email);
    const comments = (records.comments[task.id] ??= []);
    comments.push({
      id: path.commentId,
      author,
      body: body.body,
      via: 'app',
      createdAt: body.updatedAt,
    });
    updateTask(records, task.id, { commentCount: comments.length });
  });
}
