import { useState } from 'react';

import { useTaskActions } from '@/hooks/sync/use-write-actions';
import { useTask, useTaskList } from '@/hooks/tasks/use-task';
import { buildMeeting, buildTask } from '@tests/support/factories';
import { renderSignedInHook, runAndSettle } from '@tests/support/render-app';

/** Renders `useSubject` with an argument that `select` changes. */
function renderSelectable(useSubject, initialArgument, options?) {
  return renderSignedInHook(() => {
    const [argument, select] = useState(initialArgument);
    return { ...useSubject(argument), ...useTaskActions(), select };
  }, options);
}

describe('useTask', () => {
  async function createAndOpenTask({ getResult }) {
    await runAndSettle(async () => {
      const task = await getResult().createTask({ title: 'Order chairs' });
      getResult().select(task.id);
    });
  }

  it('opens a task that was created offline', async () => {
    const app = await renderSelectable(useTask, 'none');
    await app.goOffline();

    await createAndOpenTask(app);

    expect(app.getResult().data).toMatchObject({ title: 'Order chairs', comments: [] });
  });

  it('ignores the 404 of a task whose creation is still queued', async () => {
    const app = await renderSelectable(useTask, 'none');
    app.server.fail('put', '/tasks/{taskId}', { status: 503, code: 'service_unavailable' });

    await createAndOpenTask(app);

    expect(app.getResult()).toMatchObject({ error: undefined, data: { title: 'Order chairs' } });
  });

  it('opens and comments on a task known only from a cached meeting', async () => {
    const task = buildTask();
    const { getResult, goOffline } = await renderSelectable(useTask, 'none', {
      meetings: [buildMeeting({ tasks: [task] })],
    });
    await goOffline();
    await runAndSettle(() => getResult().select(task.id));

    await runAndSettle(() => getResult().createComment(getResult().data, 'Asked today'));

    expect(getResult()).toMatchObject({
      isPartial: true,
      data: { id: task.id, comments: [{ body: 'Asked today' }] },
    });
  });

  it('reports a task that the server has deleted, although a cached meeting holds it', async () => {
    const task = buildTask();
    const { getResult, server } = await renderSelectable(useTask, 'none', {
      meetings: [buildMeeting({ tasks: [task] })],
    });
    server.records.meetings[0].tasks = [];

    await runAndSettle(() => getResult().select(task.id));

    expect(getResult()).toMatchObject({ data: undefined, error: { code: 'not_found' } });
  });

  it('reports a task that was deleted offline', async () => {
    const task = buildTask();
    const { getResult, goOffline } = await renderSelectable(useTask, task.id, { tasks: [task] });
    await goOffline();

    await runAndSettle(() => getResult().deleteTask(task));

    expect(getResult()).toMatchObject({ data: undefined, error: { code: 'not_found' } });
  });
});

describe('useTaskList', () => {
  it('applies filters that were never fetched to the cached tasks', async () => {
    const tasks = [buildTask(), buildTask({ title: 'Late', dueDate: '2020-01-01' })];
    const { getResult, goOffline } = await renderSelectable(useTaskList, {}, { tasks });
    await goOffline();

    await runAndSettle(() => getResult().select({ overdue: true }));

    expect(getResult()).toMatchObject({
      isPartial: true,
      data: { items: [{ title: 'Late' }], counts: { active: 2 } },
    });
  });

  it('restores a task and its counts when a completion is undone offline', async () => {
    const task = buildTask();
    const { getResult, goOffline } = await renderSelectable(
      useTaskList,
      { status: 'active' },
      { tasks: [task] },
    );
    await goOffline();

    await runAndSettle(async () => {
      const doneTask = await getResult().updateTask(task, { status: 'done' });
      await getResult().updateTask(doneTask, { status: 'open' });
    });

    expect(getResult().data).toMatchObject({
      items: [{ id: task.id }],
      counts: { active: 1, done: 0 },
    });
  });
});
