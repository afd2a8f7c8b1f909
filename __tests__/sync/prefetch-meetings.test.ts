import { millisecondsInDay } from 'date-fns/constants';

import { getMeetingResource } from '@/api/meetings';
import { getDisplayedData } from '@/sync/displayed-data';
import { buildMeeting } from '@tests/support/factories';
import { startDevice } from '@tests/support/start-device';

function buildMeetingInDays(dayCount: number) {
  return buildMeeting({
    startsAt: new Date(Date.now() + dayCount * millisecondsInDay).toISOString(),
  });
}

it('prefetches the meetings of the next seven days only', async () => {
  const meetings = [buildMeetingInDays(6), buildMeetingInDays(9)];

  const device = await startDevice({ meetings });

  const cached = meetings.map(({ id }) =>
    getDisplayedData(device.getSync(), getMeetingResource(id)),
  );
  expect(cached).toEqual([meetings[0], undefined]);
});
