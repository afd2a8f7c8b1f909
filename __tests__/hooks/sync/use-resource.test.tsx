import { useNavigation } from '@react-navigation/native';

import { useMeeting } from '@/hooks/meetings/use-meeting';
import { setAppState } from '@tests/support/device';
import { buildMeeting } from '@tests/support/factories';
import { advanceTime, renderSignedInHook, runAndSettle } from '@tests/support/render-app';

async function renderPolledMeeting() {
  const meeting = buildMeeting();
  const app = await renderSignedInHook(
    () => ({ ...useMeeting(meeting.id, 2000), navigation: useNavigation() }),
    { meetings: [meeting] },
  );
  const renameMeeting = () => (app.server.records.meetings[0].title = 'Renamed');
  return { ...app, renameMeeting, getTitle: () => app.getResult().data.title };
}

it("shows another user's change at the next poll", async () => {
  const { renameMeeting, getTitle } = await renderPolledMeeting();
  renameMeeting();

  await advanceTime(2000);

  expect(getTitle()).toBe('Renamed');
});

it('does not render for a 304', async () => {
  const { results, server } = await renderPolledMeeting();
  const [renderCount, requestCount] = [results.length, server.requests.length];

  await advanceTime(6000);

  expect(server.requests).toHaveLength(requestCount + 3);
  expect(results).toHaveLength(renderCount);
});

it('does not poll in the background', async () => {
  const { renameMeeting, getTitle } = await renderPolledMeeting();
  await runAndSettle(() => setAppState('background'));
  renameMeeting();

  await advanceTime(6000);

  expect(getTitle()).toBe('Board meeting');
});

it('stops polling while unfocused and refetches on focus', async () => {
  const { renameMeeting, getTitle, getResult } = await renderPolledMeeting();
  await runAndSettle(() => getResult().navigation.navigate('Other'));
  renameMeeting();
  await advanceTime(6000);
  const unfocusedTitle = getTitle();

  await runAndSettle(() => getResult().navigation.goBack());

  expect([unfocusedTitle, getTitle()]).toEqual(['Board meeting', 'Renamed']);
});

it('refetches on reconnect', async () => {
  const { renameMeeting, getTitle, goOffline, goOnline } = await renderPolledMeeting();
  await goOffline();
  renameMeeting();

  await goOnline();

  expect(getTitle()).toBe('Renamed');
});

it('has the cached data in the first render after an offline restart', async () => {
  const { results, goOffline, restartApp } = await renderPolledMeeting();
  await goOffline();
  const renderCount = results.length;

  await restartApp();

  expect(results[renderCount]).toMatchObject({
    isLoading: false,
    data: { title: 'Board meeting' },
  });
});

it('reports the error of a resource without a snapshot', async () => {
  const { getResult } = await renderSignedInHook(() => useMeeting('missing-id'));

  expect(getResult()).toMatchObject({
    data: undefined,
    isLoading: false,
    error: { code: 'not_found' },
  });
});
