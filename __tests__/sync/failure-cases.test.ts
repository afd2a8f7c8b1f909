import { buildMeeting, buildNote, buildTask, buildUser } from '@tests/support/factories';
import { flushPromises } from '@tests/support/flush-promises';
import { MEETING_ROUTE, NOTE_ROUTE } from '@tests/support/routes';
import { startDevice } from '@tests/support/start-device';
import { delayStorageReads, rejectStorageWrites } from '@tests/support/storage';

it('keeps an offline note across a restart and sends it on reconnect', async () => {
  const device = await startDevice();
  await device.goOffline();
  await device.addNote('Budget freeze');

  await device.restart();
  const textsAfterRestart = device.getNoteTexts();
  await device.goOnline();

  expect(textsAfterRestart).toEqual(['Budget freeze']);
  expect(device.getServerNoteTexts()).toEqual(['Budget freeze']);
});

it('creates one note and one task after a lost response, a restart and two flushes', async () => {
  const device = await startDevice();
  device.server.loseNextResponse('put', NOTE_ROUTE);
  await device.write(({ createNote }) => createNote({ kind: 'task', text: 'Book the hall' }));
  device.server.setConnection('offline');
  await device.restart();
  device.server.setConnection('online');

  await Promise.all([device.getSync().queue.flush(), device.getSync().queue.flush()]);

  const [first, ...repeats] = device.server.getRequests('put', NOTE_ROUTE);
  expect(repeats).toEqual([first]);
  expect(device.server.records.meetings[0]).toMatchObject({ notes: [{}], tasks: [{}] });
  expect(device.getMeeting()).toMatchObject({ notes: [{}], tasks: [{}] });
});

it('shows a note once when a poll includes it before it is acknowledged', async () => {
  const device = await startDevice();
  device.server.loseNextResponse('put', NOTE_ROUTE);
  await device.addNote('Budget freeze');

  await device.poll();

  expect(device.getEntries()).toHaveLength(1);
  expect(device.getNoteTexts()).toEqual(['Budget freeze']);
});

it("combines an offline title edit with another device's later status change", async () => {
  const task = buildTask();
  const device = await startDevice({ meeting: buildMeeting({ tasks: [task] }) });
  await device.goOffline();
  jest.setSystemTime(new Date('2027-03-10T10:00:00Z'));
  await device.write(({ updateTask }) => updateTask(task, { ...task, title: 'Book the barn' }));
  Object.assign(device.server.records.meetings[0].tasks[0], { status: 'done' });

  jest.setSystemTime(new Date('2027-03-10T10:10:00Z'));
  await device.goOnline();

  expect(device.server.getRequests('patch', '/tasks/{taskId}')[0].body).toEqual({
    title: 'Book the barn',
    updatedAt: '2027-03-10T10:00:00.000Z',
  });
  expect(device.getMeeting().tasks).toMatchObject([{ title: 'Book the barn', status: 'done' }]);
});

it('shows the winning value when a write loses and the next poll would be a 304', async () => {
  const note = buildNote({ text: 'Winner' });
  const device = await startDevice({ meeting: buildMeeting({ notes: [note] }) });
  device.server.on('patch', NOTE_ROUTE, () => undefined);

  await device.write(({ updateNote }) => updateNote(note, { text: 'Loser' }));

  expect(device.getNoteTexts()).toEqual(['Winner']);
});

it('never hides a note when a poll that began before its acknowledgement returns after it', async () => {
  const device = await startDevice();
  device.server.records.meetings[0].title = 'Renamed';
  const releasePoll = device.server.delayNextResponse('get', MEETING_ROUTE);
  void device.poll();
  await flushPromises();
  // The second write's response never arrives, so no refetch after the flush can hide the fault.
  device.server.delayNextResponse('patch', '/tasks/{taskId}');
  await device.write(({ createNote, updateTask }) =>
    Promise.all([
      createNote({ kind: 'note', text: 'Budget freeze' }),
      updateTask(buildTask(), { status: 'done' }),
    ]),
  );

  releasePoll();
  await flushPromises();

  expect(device.getNoteTexts()).toEqual(['Budget freeze']);
});

it('keeps the session and a queued note when the meeting is too large to store', async () => {
  rejectStorageWrites((_key, value) => value.length > 2_000_000);
  const notes = Array.from({ length: 700 }, () => buildNote({ text: 'x'.repeat(4000) }));
  const device = await startDevice({ meeting: buildMeeting({ notes }) });
  await device.goOffline();
  await device.addNote('Budget freeze');

  await device.restart();
  await device.goOnline();

  expect(device.getServerNoteTexts().slice(700)).toEqual(['Budget freeze']);
});

it('sends stored entries when connectivity changes during a slow start-up', async () => {
  const device = await startDevice();
  await device.goOffline();
  await device.addNote('Budget freeze');
  delayStorageReads(500);
  await device.restart();

  await jest.advanceTimersByTimeAsync(10);
  await device.goOnline();
  await jest.advanceTimersByTimeAsync(2000);

  expect(device.getServerNoteTexts()).toEqual(['Budget freeze']);
});

describe('after a 401', () => {
  async function expireWithQueuedNote() {
    const device = await startDevice();
    const acceptNotes = device.server.fail('put', NOTE_ROUTE, {
      status: 401,
      code: 'unauthorized',
    });
    await device.addNote('Confidential');
    acceptNotes();
    return device;
  }

  it('stores the address of the expired session', async () => {
    const device = await expireWithQueuedNote();

    expect(device.getStores().session.getState().expiredEmail).toBe('ada@test.example');
  });

  it('stays signed out across a restart', async () => {
    const device = await expireWithQueuedNote();

    await device.restart();

    expect(device.getStores().session.getState().status).toBe('signedOut');
  });

  it("neither sends nor shows the first user's notes to another user", async () => {
    const device = await expireWithQueuedNote();
    device.server.records.user = buildUser({ id: 'other-user', email: 'sam@test.example' });

    await device.signIn();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(device.getServerNoteTexts()).toEqual([]);
    expect(device.getNoteTexts()).toEqual([]);
  });

  it('resumes the queue for the same user', async () => {
    const device = await expireWithQueuedNote();

    await device.signIn();

    expect(device.getServerNoteTexts()).toEqual(['Confidential']);
  });
});
