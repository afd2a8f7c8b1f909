import { screen } from '@testing-library/react-native';

import { findDialogButton, pressButton, pressDialogButton } from '@tests/support/controls';
import { buildMeeting } from '@tests/support/factories';
import { buildDelivery } from '@tests/support/minutes';
import { renderApp, runAndSettle } from '@tests/support/render-app';

const SEND_ROUTE = '/meetings/{meetingId}/agenda/send';
const MARK_SENT_ROUTE = '/meetings/{meetingId}/agenda/mark-sent';
const NOTICE_ROUTE = '/meetings/{meetingId}/change-notice';
const DRAFT = { recipients: ['sam@test.example'], subject: 'Agenda: Board', body: '1. Welcome' };
const PRINTOUT = { title: 'Agenda: Board', html: '<h1>Board</h1>', text: 'Board' };

async function renderMeeting(fields = {}) {
  const meeting = buildMeeting(fields);
  const params = { meetingId: meeting.id };
  const app = await renderApp({ route: 'Meeting', params, meetings: [meeting] });
  app.server.on('get', '/meetings/{meetingId}/agenda/mail-draft', () => DRAFT);
  app.server.on('get', '/meetings/{meetingId}/agenda/printout', () => PRINTOUT);
  app.server.on('get', '/meetings/{meetingId}/deliveries', () => ({
    items: [buildDelivery({ name: 'Sam Lind' })],
  }));
  app.server.on('post', MARK_SENT_ROUTE, () => meeting);
  app.server.on('post', SEND_ROUTE, () => undefined);
  app.server.on('post', NOTICE_ROUTE, () => undefined);

  return app;
}

async function composeAgenda(outcome) {
  const app = await renderMeeting();
  app.services.mailComposer.isAvailable.mockResolvedValue(true);
  app.services.mailComposer.composeMail.mockResolvedValue(outcome);
  await pressButton('Send agenda');
  await pressDialogButton(/Open in my mail app/);
  return app;
}

describe('Send agenda', () => {
  it('passes the server’s draft to the composer', async () => {
    const { services } = await composeAgenda('sent');

    expect(services.mailComposer.composeMail).toHaveBeenCalledWith(DRAFT);
  });

  it.each([
    ['sent', 1],
    ['cancelled', 0],
  ])('records the composer’s outcome %s %i times', async (outcome, requestCount) => {
    const { server } = await composeAgenda(outcome);

    expect(server.getRequests('post', MARK_SENT_ROUTE)).toHaveLength(requestCount);
  });

  it.each([
    ['Yes, I sent it', 1],
    ['Not yet', 0],
  ])('asks after an unknown outcome, and records “%s” %i times', async (answer, requestCount) => {
    const { server } = await composeAgenda('unknown');

    await pressDialogButton(answer);

    expect(server.getRequests('post', MARK_SENT_ROUTE)).toHaveLength(requestCount);
  });

  it('offers only the server without a composer', async () => {
    await renderMeeting();

    await pressButton('Send agenda');

    expect(await findDialogButton(/Send from Minutebook/)).toBeOnTheScreen();
    expect(screen.queryByText('Open in my mail app')).toBeNull();
  });

  it('shows each recipient’s result after the server has sent', async () => {
    await renderMeeting();
    await pressButton('Send agenda');

    await pressDialogButton(/Send from Minutebook/);

    expect(await screen.findByText('Sam Lind')).toBeOnTheScreen();
  });

  it('opens the sheets of another screen when the response arrives there', async () => {
    const { server } = await renderMeeting();
    const releaseResponse = server.delayNextResponse('post', SEND_ROUTE);
    await pressButton('Send agenda');
    await pressDialogButton(/Send from Minutebook/);
    await pressButton('More actions');
    await pressDialogButton('Edit meeting');
    await runAndSettle(releaseResponse);

    await pressButton(/^Duration/);

    expect(await screen.findByLabelText('Duration in minutes')).toBeOnTheScreen();
  });

  it('repeats the batch id after a lost response', async () => {
    const { server, refetch } = await renderMeeting();
    server.loseNextResponse('post', SEND_ROUTE);
    await pressButton('Send agenda');
    await pressDialogButton(/Send from Minutebook/);
    await refetch();

    await pressButton('Send agenda');
    await pressDialogButton(/Send from Minutebook/);

    const [first, second] = server.getRequests('post', SEND_ROUTE);
    expect(second.body).toEqual(first.body);
  });
});

it('shares the server’s printout of the agenda as PDF', async () => {
  const { services } = await renderMeeting();
  await pressButton('Share or print');

  await pressDialogButton('Share as PDF');

  expect(services.pdf.sharePdf).toHaveBeenCalledWith(PRINTOUT);
});

it.each([
  ['scheduled', /current date, time and agenda/],
  ['cancelled', /Everyone is told that .* is cancelled/],
])('notifies participants of a %s meeting after a confirmation', async (status, message) => {
  const { server } = await renderMeeting({ status, hasUnannouncedChange: true });
  await pressButton('Tell participants');
  await screen.findByText(message);

  await pressDialogButton('Send email');

  expect(server.getRequests('post', NOTICE_ROUTE)).toHaveLength(1);
});
