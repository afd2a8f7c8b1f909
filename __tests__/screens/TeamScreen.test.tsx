import { screen } from '@testing-library/react-native';

import type { Schemas } from '@/api/types';
import { fillFields, getButton, pressButton } from '@tests/support/accounts';
import { renderApp } from '@tests/support/render-app';
import {
  createTeamServer,
  ORGANIZATION_ROUTE,
  pressDialogButton,
  pressOption,
  SAM,
} from '@tests/support/team';

function renderTeam(overrides: Partial<Schemas['Organization']> = {}) {
  return renderApp({ route: 'Team', server: createTeamServer(overrides) });
}

async function submitInvitation(app: Awaited<ReturnType<typeof renderTeam>>, email: string) {
  await pressButton(app.user, 'Invite a teammate');
  await fillFields({ Email: email });
  await pressDialogButton(app.user, 'Invite');
}

it.each([' June@Test.example ', 'June Park <june@test.example>'])(
  'lists %j as a pending invitation',
  async (text) => {
    const app = await renderTeam();

    await submitInvitation(app, text);

    expect(getButton('Withdraw the invitation to june@test.example')).toBeOnTheScreen();
  },
);

it('refuses an invalid address without a request', async () => {
  const app = await renderTeam();

  await submitInvitation(app, 'june@');

  expect(app.server.getRequests('post', `${ORGANIZATION_ROUTE}/invitations`)).toEqual([]);
});

it('keeps the address when the server refuses it', async () => {
  const app = await renderTeam();
  app.server.fail('post', `${ORGANIZATION_ROUTE}/invitations`, {
    status: 409,
    code: 'already_member',
  });

  await submitInvitation(app, SAM.email);

  expect(screen.getByText('That person is already on the team.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(SAM.email);
});

it('withdraws an invitation', async () => {
  const { user } = await renderTeam({ invitations: [{ id: 'id', email: 'june@test.example' }] });

  await pressButton(user, /Withdraw the invitation/);
  await pressDialogButton(user, 'Withdraw');

  expect(screen.queryByText('june@test.example')).toBeNull();
});

it('renames the organization', async () => {
  const { user } = await renderTeam();

  await pressButton(user, /Riverside Club/);
  await fillFields({ Name: 'Hillside Choir' });
  await pressDialogButton(user, 'Save');

  expect(getButton(/Hillside Choir/)).toBeOnTheScreen();
});

it('makes a member an admin', async () => {
  const { user } = await renderTeam();

  await pressButton(user, 'Actions for Sam Reyes');
  await pressDialogButton(user, /Make admin/);

  expect(screen.getAllByText('Admin')).toHaveLength(2);
});

it('removes a member after a confirmation', async () => {
  const { user } = await renderTeam();

  await pressButton(user, 'Actions for Sam Reyes');
  await pressDialogButton(user, 'Remove from team');
  await pressDialogButton(user, 'Remove');

  expect(screen.queryByText('Sam Reyes')).toBeNull();
});

it('asks the only admin for a successor before leaving', async () => {
  const { user, server } = await renderTeam();

  await pressButton(user, 'Leave team');
  await pressOption(user, /Sam Reyes/);
  await pressDialogButton(user, 'Leave');

  expect(server.getRequests('post', `${ORGANIZATION_ROUTE}/leave`)).toMatchObject([
    { body: { successorId: SAM.id } },
  ]);
});

it('offers a member no admin action', async () => {
  await renderTeam({ canEdit: false, needsSuccessor: false });

  expect(screen.getByText('Sam Reyes')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Invite|Actions|Name/ })).toBeNull();
});

it('disables inviting while offline', async () => {
  const { goOffline } = await renderTeam();

  await goOffline();

  expect(getButton('Invite a teammate')).toBeDisabled();
});
