import { selectIsOnline } from '@/stores/connectivity-store';
import { startDevice } from '@tests/support/start-device';

it('detects the recovery of an unreachable server, with nothing to poll or send', async () => {
  const device = await startDevice();
  const getIsOnline = () => selectIsOnline(device.getStores().connectivity.getState());
  device.server.setConnection('timeout');
  await device.poll();
  await jest.advanceTimersByTimeAsync(60_000);
  const wasOnline = getIsOnline();

  device.server.setConnection('online');
  await jest.advanceTimersByTimeAsync(5000);

  expect([wasOnline, getIsOnline()]).toEqual([false, true]);
});
