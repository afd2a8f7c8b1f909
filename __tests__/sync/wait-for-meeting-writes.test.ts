import { waitForMeetingWrites } from '@/sync/wait-for-meeting-writes';
import { buildMeeting, buildTask } from '@tests/support/factories';
import { startDevice } from '@tests/support/start-device';

async function startWithUnsentWrites() {
  const task = buildTask();
  const meeting = buildMeeting({ tasks: [task] });
  const device = await startDevice({ meeting });
  device.server.setConnection('offline');
  await device.addNote('Budget freeze');
  await device.write(({ updateTask }) => updateTask(task, { status: 'done' }));
  return { server: device.server, sync: device.getSync(), meetingId: meeting.id };
}

it('sends the writes before it counts them', async () => {
  const { server, sync, meetingId } = await startWithUnsentWrites();
  server.setConnection('online');

  expect(await waitForMeetingWrites(sync, meetingId)).toEqual({ unsentCount: 0 });
});

it("counts a meeting's unsent writes, including those to its tasks", async () => {
  const { sync, meetingId } = await startWithUnsentWrites();

  expect(await waitForMeetingWrites(sync, meetingId)).toEqual({ unsentCount: 2 });
});

it("does not count another meeting's unsent writes", async () => {
  const { sync } = await startWithUnsentWrites();

  expect(await waitForMeetingWrites(sync, 'other-id')).toEqual({ unsentCount: 0 });
});
