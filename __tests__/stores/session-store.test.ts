import { flushPromises } from '@tests/support/flush-promises';
import { MEETING_ROUTE } from '@tests/support/routes';
import { startDevice } from '@tests/support/start-device';
import { readStoredText, rejectStorageReads, restoreStorage } from '@tests/support/storage';

async function startWithUnsentNote() {
  const device = await startDevice();
  device.server.setConnection('offline');
  await device.addNote('Budget freeze');
  const { session, sessionActions } = device.getStores();
  return { device, session, signOut: sessionActions.signOut };
}

it('opens offline with the last refreshed user', async () => {
  const device = await startDevice();
  device.server.records.user.name = 'Ada Lovelace';
  await device.restart();
  await device.goOffline();

  await device.restart();

  expect(device.getStores().session.getState()).toMatchObject({
    status: 'signedIn',
    account: { user: { name: 'Ada Lovelace' } },
  });
});

it('erases nothing when storage is unreadable at start-up', async () => {
  const { device } = await startWithUnsentNote();
  rejectStorageReads();
  await device.restart();
  restoreStorage();

  await device.restart();

  expect(device.getNoteTexts()).toEqual(['Budget freeze']);
});

describe('sign-out', () => {
  it('sends the queued writes, then revokes the session', async () => {
    const { device, signOut } = await startWithUnsentNote();
    device.server.setConnection('online');

    await signOut();
    await flushPromises();

    expect(device.getServerNoteTexts()).toEqual(['Budget freeze']);
    expect(device.server.getRequests('post', '/auth/sign-out')).toMatchObject([
      { headers: { authorization: expect.stringMatching(/^Bearer token/) } },
    ]);
  });

  it('reports unsent writes and stays signed in', async () => {
    const { session, signOut } = await startWithUnsentNote();

    expect(await signOut()).toEqual({ unsentCount: 1 });
    expect(session.getState().status).toBe('signedIn');
  });

  it("erases the user's queue, snapshots, values and files", async () => {
    const { device, session, signOut } = await startWithUnsentNote();
    session.getState().account.values.setValue('draft', 'Half a sentence');

    await signOut({ discardUnsentWrites: true });

    expect(await readStoredText()).toBe('[]');
    expect(device.services.clearFileCache).toHaveBeenCalled();
  });

  it('stores nothing from a response that arrives afterwards', async () => {
    const device = await startDevice();
    device.server.records.meetings[0].title = 'Renamed';
    const releasePoll = device.server.delayNextResponse('get', MEETING_ROUTE);
    const poll = device.poll();
    await device.getStores().sessionActions.signOut();

    releasePoll();
    await poll;

    expect(await readStoredText()).toBe('[]');
  });

  it('keeps the device preferences', async () => {
    const device = await startDevice();
    device.getStores().preferences.getState().updatePreferences({ appearance: 'dark' });

    await device.getStores().sessionActions.signOut();
    await device.restart();

    expect(device.getStores().preferences.getState().appearance).toBe('dark');
  });
});
