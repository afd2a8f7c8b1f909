import { screen } from '@testing-library/react-native';

import type { Schemas } from '@/api/types';
import { DeliverySheet } from '@/components/deliveries/DeliverySheet';
import { findDialogButton, getButton } from '@tests/support/controls';
import { buildDelivery } from '@tests/support/minutes';
import { advanceTime, renderSignedIn } from '@tests/support/render-app';
import { createServer } from '@tests/support/server';

const LIST_ROUTE = '/meetings/{meetingId}/deliveries';
const RETRY_ROUTE = '/meetings/{meetingId}/deliveries/{deliveryId}/retry';
const FAILED = { status: 'failed', canCorrectAddress: true } as const;

function buildList(fields: Partial<Schemas['Delivery']>) {
  return { items: [buildDelivery(), buildDelivery({ name: 'June Park', ...fields })] };
}

function renderSheet(fields: Partial<Schemas['Delivery']>) {
  const server = createServer();
  const list = buildList(fields);
  server.on('get', LIST_ROUTE, () => list);
  server.on('post', RETRY_ROUTE, () => buildList({ status: 'pending' }));
  return renderSignedIn(
    <DeliverySheet isVisible meetingId="meeting" kind="minutes" onClose={jest.fn()} />,
    { server },
  );
}

it('follows the progress until every email is sent', async () => {
  const { server } = await renderSheet({ status: 'pending' });
  expect(screen.getByText('Sending: 1 of 2')).toBeOnTheScreen();
  server.on('get', LIST_ROUTE, () => buildList({ status: 'sent' }));

  await advanceTime(1000);

  expect(screen.getByText('Sent to 2 people')).toBeOnTheScreen();
});

it('stops polling when no email is pending', async () => {
  const { server } = await renderSheet(FAILED);

  await advanceTime(5000);

  expect(server.getRequests('get', LIST_ROUTE)).toHaveLength(1);
});

it('lists a failed recipient first', async () => {
  await renderSheet(FAILED);

  expect(screen.getAllByText(/June Park|Sam Reyes/)[0]).toHaveTextContent('June Park');
});

it('explains a delay while the mail server is down', async () => {
  await renderSheet({ status: 'delayed' });

  expect(screen.getByText(/We keep trying, even if you close the app/)).toBeOnTheScreen();
});

it('retries a failed email', async () => {
  const { user } = await renderSheet(FAILED);

  await user.press(getButton('Retry'));

  expect(await screen.findByText('Sending: 1 of 2')).toBeOnTheScreen();
});

it('retries a skipped email', async () => {
  const { user } = await renderSheet({ status: 'skipped' });

  await user.press(getButton('Retry'));

  expect(await screen.findByText('Sending: 1 of 2')).toBeOnTheScreen();
});

it('skips a failed email', async () => {
  const { server, user } = await renderSheet(FAILED);
  server.on('post', '/meetings/{meetingId}/deliveries/{deliveryId}/skip', () =>
    buildList({ status: 'skipped' }),
  );

  await user.press(getButton('Skip'));

  expect(await screen.findByText('Sent to 1 person')).toBeOnTheScreen();
});

it('retries with the normalized corrected address', async () => {
  const { server, user } = await renderSheet(FAILED);
  await user.press(getButton('Correct address'));
  await user.paste(await screen.findByLabelText('Email'), ' June@Test.Example ');

  await user.press(await findDialogButton('Send'));

  expect(server.getRequests('post', RETRY_ROUTE)).toMatchObject([
    { body: { email: 'june@test.example' } },
  ]);
});
