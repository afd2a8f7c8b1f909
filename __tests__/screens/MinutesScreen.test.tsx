import { screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import type { RootStackParamList } from '@/navigation/types';
import { findDialogButton, getButton, pressButton, queryButton } from '@tests/support/controls';
import {
  buildDelivery,
  buildMinutes,
  buildMinutesDocument,
  createMinutesServer,
  SENT_VERSION,
} from '@tests/support/minutes';
import { renderApp } from '@tests/support/render-app';

const SENT = { versions: [SENT_VERSION], unsentRecipientCount: 0 };
const PRINTOUT = { title: 'Minutes: January', html: '<h1>January</h1>', text: 'January' };
const SEND_ROUTE = '/meetings/{meetingId}/minutes/send';

async function renderMinutes(
  minutes = buildMinutes(),
  params: Partial<RootStackParamList['Minutes']> = {},
) {
  const { server, meetingId } = createMinutesServer(minutes);
  server.on('post', SEND_ROUTE, () => buildMinutes(SENT));
  server.on('get', '/meetings/{meetingId}/minutes/printout', () => PRINTOUT);
  return renderApp({ route: 'Minutes', params: { meetingId, ...params }, server });
}

describe('reading', () => {
  it('renders only the first rows of 1,000 notes', async () => {
    const paragraphs = Array.from(
      { length: 1000 },
      (_, index) => ({ kind: 'note', label: null, text: `Note ${index}`, detail: null }) as const,
    );
    const sections = [{ heading: 'Other', paragraphs, table: null }];

    await renderMinutes(buildMinutes({ document: buildMinutesDocument({ sections }) }));

    expect(screen.getByText('Note 0')).toBeOnTheScreen();
    expect(screen.queryByText('Note 999')).not.toBeOnTheScreen();
  });

  it('offers a participant no editing or sending', async () => {
    await renderMinutes(buildMinutes({ ...SENT, canEdit: false, canSend: false }));

    expect(screen.getByText('January board meeting')).toBeOnTheScreen();
    expect(queryButton(/Edit|Send|Schedule/)).not.toBeOnTheScreen();
  });

  it('shows the cached minutes after an offline restart, with sending disabled', async () => {
    const { goOffline, restartApp } = await renderMinutes();
    await goOffline();

    await restartApp();

    expect(screen.getByText('Decision: Budget freeze')).toBeOnTheScreen();
    expect(getButton(/Send minutes/)).toBeDisabled();
  });

  it('shows the unavailable state when access was removed', async () => {
    const { server, refetch } = await renderMinutes();
    server.fail('get', '/meetings/{meetingId}/minutes', { status: 404, code: 'not_found' });

    await refetch();

    expect(screen.getByText('No minutes to show')).toBeOnTheScreen();
  });

  it('opens an earlier version from the menu', async () => {
    const { server } = await renderMinutes(buildMinutes(SENT));
    const document = buildMinutesDocument({ summary: 'First wording' });
    server.on('get', '/minutes-versions/{versionId}', () => ({ ...SENT_VERSION, document }));

    await pressButton('More actions');
    await pressButton(/Version 1/);

    expect(await screen.findByText('First wording')).toBeOnTheScreen();
  });
});

describe('summary', () => {
  it('shows the edited summary after saving', async () => {
    const { server, user } = await renderMinutes();
    server.on('patch', '/meetings/{meetingId}/minutes', ({ body }) =>
      buildMinutes({ document: buildMinutesDocument(body) }),
    );
    await pressButton('Edit summary');
    await user.paste(screen.getByLabelText('Summary'), 'A short meeting.');

    await pressButton('Save');

    expect(await screen.findByText('A short meeting.')).toBeOnTheScreen();
  });

  it('keeps the text when saving fails', async () => {
    const { server, user } = await renderMinutes();
    server.fail('patch', '/meetings/{meetingId}/minutes', { status: 500, code: 'internal_error' });
    await pressButton('Edit summary');
    await user.paste(screen.getByLabelText('Summary'), 'A short meeting.');

    await pressButton('Save');

    expect(screen.getByLabelText('Summary')).toHaveDisplayValue('A short meeting.');
  });

  it('does not save an unchanged generated summary', async () => {
    const { server } = await renderMinutes();
    await pressButton('Edit summary');

    await pressButton('Save');

    expect(server.getRequests('patch', '/meetings/{meetingId}/minutes')).toEqual([]);
  });
});

describe('sending', () => {
  it('acceptance check 7: sends the previewed minutes and shows the result', async () => {
    const { server } = await renderMinutes();
    server.on('get', '/meetings/{meetingId}/deliveries', () => ({
      items: [buildDelivery(), buildDelivery({ name: 'June Park' })],
    }));

    await pressButton('Send minutes to 2 people');

    expect(server.getRequests('post', SEND_ROUTE)).toMatchObject([
      { body: { fingerprint: 'previewed' } },
    ]);
    expect(await screen.findByText('June Park')).toBeOnTheScreen();
    expect(screen.getAllByText('Sent to 2 people')).not.toHaveLength(0);
  });

  it('reloads the preview when the minutes changed before sending', async () => {
    const { server } = await renderMinutes();
    const document = buildMinutesDocument({ summary: 'A late decision' });
    server.on('get', '/meetings/{meetingId}/minutes', () => buildMinutes({ document }));
    server.fail('post', SEND_ROUTE, { status: 409, code: 'minutes_changed' });

    await pressButton(/Send minutes/);

    expect(await screen.findByText(/The minutes have just changed/)).toBeOnTheScreen();
    expect(screen.getByText('A late decision')).toBeOnTheScreen();
  });

  it('offers updated minutes after a later edit', async () => {
    await renderMinutes(buildMinutes({ versions: [SENT_VERSION], hasChangedSinceSent: true }));

    expect(screen.getByText('Changed since they were sent')).toBeOnTheScreen();
    expect(getButton('Send updated minutes')).toBeEnabled();
  });

  it('offers a follow-up once everyone has been sent the minutes', async () => {
    await renderMinutes(buildMinutes(SENT));

    expect(getButton('Schedule follow-up')).toBeOnTheScreen();
  });
});

describe('exporting', () => {
  it('shares the server’s HTML as a PDF', async () => {
    const { services } = await renderMinutes();

    await pressButton('Share or print');
    await pressButton('Share as PDF');

    await waitFor(() => expect(services.pdf.sharePdf).toHaveBeenCalledWith(PRINTOUT));
  });

  it('copies the server’s text', async () => {
    await renderMinutes();

    await pressButton('Share or print');
    await pressButton('Copy as text');

    await waitFor(() => expect(setStringAsync).toHaveBeenCalledWith(PRINTOUT.text));
  });
});

describe('approving', () => {
  it('approves the previewed minutes at the follow-up after a confirmation', async () => {
    const { server, user } = await renderMinutes(buildMinutes(SENT), {
      approvingMeetingId: 'follow-up',
    });
    const document = buildMinutesDocument({ approval: 'Approved on 2 February.' });
    server.on('post', '/meetings/{meetingId}/approval', () => ({
      status: 'approved' as const,
      managedMeetingId: null,
    }));
    await pressButton('Mark approved');
    server.on('get', '/meetings/{meetingId}/minutes', () =>
      buildMinutes({ document, canEdit: false }),
    );

    await user.press(await findDialogButton('Approve'));

    expect(await screen.findByText('Approved on 2 February.')).toBeOnTheScreen();
    expect(server.getRequests('post', '/meetings/{meetingId}/approval')).toMatchObject([
      { path: { meetingId: 'follow-up' }, body: { fingerprint: 'previewed' } },
    ]);
  });
});
