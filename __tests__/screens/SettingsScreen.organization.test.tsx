import { screen, within } from '@testing-library/react-native';

import { fillFields, getButton, pressButton, pressOption } from '@tests/support/controls';
import { buildUser } from '@tests/support/factories';
import { renderApp } from '@tests/support/render-app';
import { createTeamServer, ORGANIZATION_ROUTE, TEAMMATE } from '@tests/support/team';

const CHOIR = { ...buildUser().organization, id: 'choir-id', name: 'Hillside Choir' };
const CHOIR_USER = buildUser({ organization: CHOIR });

function renderInvitation() {
  const server = createTeamServer();
  const items = [{ id: 'invitation-id', organizationName: CHOIR.name, inviter: TEAMMATE }];
  server.on('get', '/invitations', () => ({ items }));
  server.on('post', '/invitations/{invitationId}/decline', () => void items.pop());
  server.on('post', '/invitations/{invitationId}/accept', () => CHOIR_USER);
  return renderApp({ route: 'Settings', server });
}

it('makes an accepted organization the current one', async () => {
  const { getStores } = await renderInvitation();

  await pressButton('Accept');

  expect(getStores().session.getState().account?.user.organization).toEqual(CHOIR);
});

it('removes a declined invitation', async () => {
  await renderInvitation();

  await pressButton('Decline');

  expect(screen.queryByText('Sam Reyes invited you to Hillside Choir')).toBeNull();
});

it('switches the organization', async () => {
  const server = createTeamServer();
  server.on('get', '/organizations', () => ({
    items: [buildUser().organization, CHOIR].map((each) => ({
      ...each,
      role: 'member' as const,
      memberCount: 2,
    })),
  }));
  server.on('post', `${ORGANIZATION_ROUTE}/select`, () => CHOIR_USER);
  await renderApp({ route: 'Settings', server });

  await pressButton('Switch organization');
  await pressOption(/Hillside Choir/);

  expect(screen.getByText('Switched to Hillside Choir')).toBeOnTheScreen();
});

it('moves a removed member to the organization that the server selected', async () => {
  const { server, refetch } = await renderApp({ route: 'Settings', server: createTeamServer() });
  server.records.user = CHOIR_USER;
  server.fail('get', ORGANIZATION_ROUTE, { status: 404, code: 'not_found' });

  await refetch();

  expect(screen.getByRole('heading', { name: 'Hillside Choir' })).toBeOnTheScreen();
});

it('shows the time zone that was found and saved', async () => {
  const server = createTeamServer();
  const zone = { id: 'America/New_York', city: 'New York', country: 'United States' };
  server.on('get', '/time-zones', () => ({
    items: [{ ...zone, name: 'Eastern Time', offset: 'UTC-05:00' }],
  }));
  await renderApp({ route: 'Settings', server });

  await pressButton(/Time zone/);
  await fillFields({ 'City or country': 'eastern' });
  await pressOption(/New York/);

  expect(within(getButton(/Time zone/)).getByText('New York')).toBeOnTheScreen();
});
