import { getMeetingResource } from '@/api/meetings';
import { createStores } from '@/stores/create-stores';
import {
  createAttendanceActions,
  createNoteActions,
  createTaskActions,
} from '@/stores/write-actions';
import { getDisplayedData } from '@/sync/displayed-data';
import { getWriteStatus } from '@/sync/queue-state';
import type { Records } from '@dev/in-memory-server/records';

import { setNetworkConnected } from './device';
import { buildMeeting } from './factories';
import { createFakeServices } from './fake-services';
import { flushPromises } from './flush-promises';
import { createServer } from './server';

let stopStores = () => {};

beforeEach(() => void jest.useFakeTimers());
afterEach(() => {
  stopStores();
  jest.useRealTimers();
});

/** The real stores without React, signed in and with one meeting open. */
export async function startDevice({
  meeting = buildMeeting(),
  ...records
}: Partial<Records> & { meeting?: Records['meetings'][number] } = {}) {
  const server = createServer({ meetings: [meeting], ...records });
  const services = { ...createFakeServices(), apiAdapter: server.adapter };
  const meetingResource = getMeetingResource(meeting.id);
  let stores = createStores(services);
  const getSync = () => stores.session.getState().account.sync;

  async function restart() {
    stopStores();
    stores = createStores(services);
    stopStores = stores.start();
    await flushPromises();
    stores.session.getState().account?.sync.loader.observe(meetingResource);
    await flushPromises();
  }

  async function signIn() {
    await stores.sessionActions.signIn(await stores.client.request('post', '/auth/sign-in'));
    getSync().loader.observe(meetingResource);
    await flushPromises();
  }

  async function setOnline(isOnline: boolean) {
    server.setConnection(isOnline ? 'online' : 'offline');
    setNetworkConnected(isOnline);
    await flushPromises();
  }

  const getActions = () => ({
    ...createNoteActions(stores, meeting.id),
    ...createTaskActions(stores),
    ...createAttendanceActions(stores, meeting.id),
  });

  /** Runs a write action and every request that follows from it. */
  async function write<Result>(
    action: (actions: ReturnType<typeof getActions>) => Promise<Result>,
  ) {
    const result = await action(getActions());
    await flushPromises();
    return result;
  }

  await restart();
  await signIn();
  return {
    server,
    services,
    meetingResource,
    restart,
    signIn,
    write,
    getActions,
    getSync,
    getStores: () => stores,
    goOffline: () => setOnline(false),
    goOnline: () => setOnline(true),
    addNote: (text: string) => write(({ createNote }) => createNote({ kind: 'note', text })),
    poll: () => getSync().loader.load(meetingResource),
    getMeeting: () => getDisplayedData(getSync(), meetingResource),
    getNoteTexts: () => getDisplayedData(getSync(), meetingResource)?.notes.map(({ text }) => text),
    getServerNoteTexts: () => server.records.meetings[0].notes.map(({ text }) => text),
    getStatus: (recordId: string) => getWriteStatus(getSync().queue.store.getState(), recordId),
    getEntries: () => getSync().queue.store.getState().entries,
  };
}
