import { getMeetingResource } from '@/api/meetings';
import { getTaskListResource } from '@/api/tasks';
import { applyMutation } from '@/sync/apply-mutation';
import { buildAddGuest, buildRemoveGuest, buildSetAttendance } from '@/sync/attendance-mutations';
import { createPartialTaskListSnapshot, createPartialTaskSnapshot } from '@/sync/known-tasks';
import { buildCreateNote, buildDeleteNote, buildUpdateNote } from '@/sync/note-mutations';
import {
  buildCreateComment,
  buildCreateTask,
  buildDeleteTask,
  buildUpdateTask,
} from '@/sync/task-mutations';
import {
  ADA,
  buildAgendaItem,
  buildMeeting,
  buildNote,
  buildTask,
  buildTaskNote,
  buildUser,
} from '@tests/support/factories';

const context = { user: buildUser(), serverTime: Date.parse('2027-03-10T10:00:00Z') };
const updatedAt = '2027-03-10T10:00:00.000Z';

function applyToMeeting(meeting, mutation) {
  return applyMutation(
    { resource: getMeetingResource(meeting.id), data: meeting, etag: '"1"' },
    mutation,
  ).data;
}

describe('a meeting', () => {
  const { note, task } = buildTaskNote({ dueDate: '2027-03-12' });
  const plainNote = buildNote();
  const meeting = buildMeeting({ notes: [note, plainNote], tasks: [task] });

  it('keeps the identity of other notes when one is added', () => {
    const result = applyToMeeting(
      meeting,
      buildCreateNote(context, meeting, { kind: 'note', text: 'New' }),
    );

    expect(result.notes[1]).toBe(plainNote);
  });

  it('is unchanged by a task note of another meeting', () => {
    const mutation = buildCreateNote(context, buildMeeting(), { kind: 'task', text: 'New' });

    expect(applyToMeeting(meeting, mutation)).toBe(meeting);
  });

  it("gives a task note without an owner to its author, with the meeting's project", () => {
    const project = { id: 'fair', name: 'Fair' };
    const empty = buildMeeting({ project });

    const result = applyToMeeting(
      empty,
      buildCreateNote(context, empty, { kind: 'task', text: 'Print' }),
    );

    expect(result.tasks).toMatchObject([
      { id: result.notes[0].taskId, title: 'Print', owner: ADA, project },
    ]);
  });

  it("shortens a long task note to the task's title and keeps the full text", () => {
    const text = '🎪'.repeat(201);

    const result = applyToMeeting(
      meeting,
      buildCreateNote(context, meeting, { kind: 'task', text }),
    );

    expect(result.tasks[1]).toMatchObject({ title: `${'🎪'.repeat(199)}…`, description: text });
  });

  it("applies a task note's edit to its task", () => {
    const mutation = buildUpdateNote(
      context,
      meeting,
      note,
      { text: 'Book the barn', dueDate: null },
      'keep',
    );

    expect(mutation.body).toEqual({ text: 'Book the barn', dueDate: null, updatedAt });
    expect(applyToMeeting(meeting, mutation).tasks).toMatchObject([
      { title: 'Book the barn', dueDate: null },
    ]);
  });

  it('leaves the note as it is when its task is edited', () => {
    const result = applyToMeeting(meeting, buildUpdateTask(context, task, { title: 'Other' }));

    expect(result.notes).toBe(meeting.notes);
  });

  it('creates a task when a note becomes a task note', () => {
    const mutation = buildUpdateNote(context, meeting, plainNote, { kind: 'task' }, 'keep');

    const { tasks } = applyToMeeting(meeting, mutation);

    expect(mutation.body).toEqual({
      kind: 'task',
      taskId: tasks[1].id,
      ownerEmail: ADA.email,
      dueDate: null,
      updatedAt,
    });
  });

  it('queues nothing for an edit that changes no field', () => {
    expect(
      buildUpdateNote(context, meeting, note, { text: note.text, owner: { ...ADA } }, 'keep'),
    ).toBeNull();
  });

  describe.each([
    ['keep', [{ status: 'open', noteId: null }]],
    ['cancel', [{ status: 'cancelled', noteId: null }]],
    ['delete', []],
  ] as const)('with taskAction %s', (taskAction, expectedTasks) => {
    it('releases the task of a deleted note', () => {
      const result = applyToMeeting(meeting, buildDeleteNote(context, meeting, note, taskAction));

      expect(result).toMatchObject({ notes: [plainNote], tasks: expectedTasks });
    });

    it('releases the task of a note that changes kind', () => {
      const mutation = buildUpdateNote(context, meeting, note, { kind: 'decision' }, taskAction);

      expect(mutation.body).toEqual({ kind: 'decision', taskAction, updatedAt });
      expect(applyToMeeting(meeting, mutation).tasks).toMatchObject(expectedTasks);
    });
  });

  it('removes a deleted task from its note and from carried tasks', () => {
    const agendaItems = [buildAgendaItem({ carriedTaskIds: [task.id] })];

    const result = applyToMeeting({ ...meeting, agendaItems }, buildDeleteTask(task));

    expect(result).toMatchObject({
      tasks: [],
      notes: [{ taskId: null }, {}],
      agendaItems: [{ carriedTaskIds: [] }],
    });
  });

  it('records the attendance of one participant', () => {
    const entries = [{ participant: meeting.participants[1], attendance: 'apologies' }] as const;

    const result = applyToMeeting(meeting, buildSetAttendance(context, meeting.id, entries));

    expect(result.participants).toMatchObject([{ attendance: null }, { attendance: 'apologies' }]);
  });

  it('lists a guest last, until the guest is removed', () => {
    const withGuest = applyToMeeting(meeting, buildAddGuest(context, meeting.id, 'June'));
    const guest = withGuest.participants[2];

    const result = applyToMeeting(withGuest, buildRemoveGuest(meeting.id, guest));

    expect(guest).toMatchObject({ name: 'June', email: null, attendance: 'present' });
    expect(result.participants).toEqual(meeting.participants);
  });
});

describe('a task list', () => {
  const task = buildTask({ dueDate: '2027-03-01' });
  const buildList = (status) =>
    createPartialTaskListSnapshot([task], { status, today: '2027-03-10' });
  const completion = buildUpdateTask(context, task, { status: 'done' });
  const counts = { active: 0, overdue: 0, done: 1 };

  it('drops a task that no longer matches, and moves its counts', () => {
    expect(applyMutation(buildList('active'), completion).data).toMatchObject({
      items: [],
      counts,
    });
  });

  it('gains a task that now matches', () => {
    expect(applyMutation(buildList('done'), completion).data).toMatchObject({
      items: [{ id: task.id }],
      counts,
    });
  });

  it('counts but does not list a new task that belongs to a later page', () => {
    const data = { ...buildList('active').data, nextCursor: 'next' };
    const resource = getTaskListResource({ status: 'active', today: '2027-03-10' });

    const result = applyMutation(
      { resource, data, etag: null },
      buildCreateTask(context, { title: 'Undated' }),
    );

    expect(result.data).toMatchObject({ items: [task], counts: { active: 2 } });
  });

  it('counts a task once when the list already includes it', () => {
    const mutation = buildCreateTask(context, { title: 'New' });
    const once = applyMutation(buildList('active'), mutation);

    expect(applyMutation(once, mutation)).toBe(once);
  });
});

it('adds a comment to a task once, however often it is applied', () => {
  const snapshot = createPartialTaskSnapshot(buildTask());
  const mutation = buildCreateComment(context, snapshot.data, 'Asked today');

  const result = applyMutation(applyMutation(snapshot, mutation), mutation);

  expect(result.data).toMatchObject({ commentCount: 1, comments: [{ body: 'Asked today' }] });
});
