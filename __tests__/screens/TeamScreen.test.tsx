import { screen } from '@testing-library/react-native';

import type { Schemas } from '@/api/types';
import {
  fillFields,
  getButton,
  pressButton,
  pressDialogButton,
  pressOption,
  queryButton,
} from '@tests/support/controls';
import { renderApp } from '@tests/support/render-app';
import { createTeamServer, ORGANIZATION_ROUTE, TEAMMATE } from '@tests/support/team';

function renderTeam(overrides: Partial<Schemas['Organization']> = {}) {
  return renderApp({ route: 'Team', server: createTeamServer(overrides) });
}

async function submitInvitation(email: string) {
  await pressButton('Invite a teammate');
  await fillFields({ Email: email });
  await pressDialogButton('Invite');
}

it.each([' June@Test.example ', 'June Park <june@test.example>'])(
  'lists %j as a pending invitation',
  async (text) => {
    await renderTeam();

    await submitInvitation(text);

    expect(getButton('Withdraw the invitation to june@test.example')).toBeOnTheScreen();
  },
);

it('refuses an invalid address without a request', async () => {
  const app = await renderTeam();

  await submitInvitation('june@');

  expect(app.server.getRequests('post', `${ORGANIZATION_ROUTE}/invitations`)).toEqual([]);
});

it('keeps the address when the server refuses it', async () => {
  const app = await renderTeam();
  app.server.fail('post', `${ORGANIZATION_ROUTE}/invitations`, {
    status: 409,
    code: 'already_member',
  });

  await submitInvitation(TEAMMATE.email);

  expect(screen.getByText('That person is already on the team.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(TEAMMATE.email);
});

it('withdraws an invitation', async () => {
  await renderTeam({ invitations: [{ id: 'id', email: 'june@test.example' }] });

  await pressButton(/Withdraw the invitation/);
  await pressDialogButton('Withdraw');

  expect(screen.queryByText('june@test.example')).toBeNull();
});

it('renames the organization', async () => {
  await renderTeam();

  await pressButton(/Riverside Club/);
  await fillFields({ Name: 'Hillside Choir' });
  await pressDialogButton('Save');

  expect(getButton(/Hillside Choir/)).toBeOnTheScreen();
});

it('makes a member an admin', async () => {
  await renderTeam();

  await pressButton('Actions for Sam Reyes');
  await pressDialogButton(/Make admin/);

  expect(screen.getAllByText('Admin')).toHaveLength(2);
});

it('removes a member after a confirmation', async () => {
  await renderTeam();

  await pressButton('Actions for Sam Reyes');
  await pressDialogButton('Remove from team');
  await pressDialogButton('Remove');

  expect(screen.queryByText('Sam Reyes')).toBeNull();
});

it('asks the only admin for a successor before leaving', async () => {
  const { server } = await renderTeam();

  await pressButton('Leave team');
  await pressOption(/Sam Reyes/);
  await pressDialogButton('Leave');

  expect(server.getRequests('post', `${ORGANIZATION_ROUTE}/leave`)).toMatchObject([
    { body: { successorId: TEAMMATE.id } },
  ]);
});

it('offers a member no admin action', async () => {
  await renderTeam({ canEdit: false, needsSuccessor: false });

  expect(screen.getByText('Sam Reyes')).toBeOnTheScreen();
  expect(queryButton(/Invite|Actions|Name/)).toBeNull();
});

it('disables inviting while offline', async () => {
  const { goOffline } = await renderTeam();

  await goOffline();

  expect(getButton('Invite a teammate')).toBeDisabled();
});
