import { millisecondsInDay } from 'date-fns/constants';

import { getMeetingListResource } from '@/api/meetings';
import { getDisplayedData } from '@/sync/displayed-data';
import { getToday } from '@/utils/calendar-date';
import { buildMeeting, buildNote } from '@tests/support/factories';
import { flushPromises } from '@tests/support/flush-promises';
import { MEETING_ROUTE } from '@tests/support/routes';
import { startDevice } from '@tests/support/start-device';

it('keeps the identity of unchanged notes when another user adds one', async () => {
  const device = await startDevice({ meeting: buildMeeting({ notes: [buildNote()] }) });
  const [note] = device.getMeeting().notes;
  device.server.records.meetings[0].notes.unshift(buildNote());

  await device.poll();

  expect(device.getMeeting().notes[1]).toBe(note);
});

it('evicts a snapshot on a 404', async () => {
  const device = await startDevice();
  device.server.records.meetings = [];

  await device.poll();
  await device.goOffline();
  await device.restart();

  expect(device.getMeeting()).toBeUndefined();
});

it.each(['timeout', 'portal'] as const)(
  'keeps the snapshot when the connection is %s',
  async (connection) => {
    const device = await startDevice();
    const meeting = device.getMeeting();
    device.server.setConnection(connection);

    await device.poll();

    expect(device.getMeeting()).toBe(meeting);
  },
);

it("does not let an earlier read overwrite a write's response", async () => {
  const device = await startDevice();
  device.server.records.meetings[0].title = 'Old';
  const releasePoll = device.server.delayNextResponse('get', MEETING_ROUTE);
  const poll = device.poll();
  await flushPromises();
  const response = Object.assign(device.server.records.meetings[0], { title: 'New' });

  device.getSync().loader.replace(device.meetingResource, { ...response });
  releasePoll();
  await poll;

  expect(device.getMeeting().title).toBe('New');
});

it("shows yesterday's meeting list offline today", async () => {
  const device = await startDevice();
  await device.goOffline();
  jest.setSystemTime(Date.now() + millisecondsInDay);

  await device.restart();

  const list = getDisplayedData(device.getSync(), getMeetingListResource('upcoming', getToday()));
  expect(list.items).toHaveLength(1);
});

describe('a paginated list', () => {
  const resource = getMeetingListResource('past', '2027-03-10');

  async function loadTwoPages(pages) {
    const device = await startDevice();
    device.server.on('get', '/meetings', ({ query }) => {
      const index = Number(query.cursor ?? 0);
      return { items: pages[index].map((id) => ({ id })), nextCursor: `${index + 1}` };
    });
    await device.getSync().loader.load(resource);
    await device.getSync().loader.loadNextPage(resource);
    const getIds = () => getDisplayedData(device.getSync(), resource).items.map(({ id }) => id);
    return { device, getIds };
  }

  it('appends the next page without repeating a record', async () => {
    const { getIds } = await loadTwoPages([
      ['a', 'b'],
      ['b', 'c'],
    ]);

    expect(getIds()).toEqual(['a', 'b', 'c']);
  });

  it('refetches every loaded page', async () => {
    const pages = [
      ['a', 'b'],
      ['c', 'd'],
    ];
    const { device, getIds } = await loadTwoPages(pages);
    pages[1] = ['c', 'e'];

    await device.getSync().loader.refetch(resource);

    expect(getIds()).toEqual(['a', 'b', 'c', 'e']);
  });
});
