import { screen } from '@testing-library/react-native';

import { HandOverSheet } from '@/components/team/HandOverSheet';
import { pressDialogButton, pressOption } from '@tests/support/controls';
import { buildMeeting, buildParticipant } from '@tests/support/factories';
import { renderSignedIn } from '@tests/support/render-app';

const ROUTE = '/meetings/{meetingId}/hand-over';

async function renderSheet({ hasAccount }: { hasAccount: boolean }) {
  const participant = buildParticipant({ hasAccount });
  const meeting = buildMeeting({ participants: [participant] });
  const app = await renderSignedIn(
    <HandOverSheet isVisible meeting={meeting} onClose={jest.fn()} />,
  );
  app.server.on('post', ROUTE, () => meeting);
  return { ...app, participant };
}

it('hands the meeting over after a confirmation', async () => {
  const { server, participant } = await renderSheet({ hasAccount: true });

  await pressOption(/Sam Reyes/);
  await pressDialogButton('Hand over');

  expect(server.getRequests('post', ROUTE)).toMatchObject([
    { body: { participantId: participant.id } },
  ]);
});

it('sends nothing when the confirmation is cancelled', async () => {
  const { server } = await renderSheet({ hasAccount: true });

  await pressOption(/Sam Reyes/);
  await pressDialogButton('Cancel');

  expect(server.getRequests('post', ROUTE)).toEqual([]);
});

it('shows the next step when no other participant has an account', async () => {
  await renderSheet({ hasAccount: false });

  expect(screen.getByText(/Nobody can take over yet/)).toBeOnTheScreen();
});
