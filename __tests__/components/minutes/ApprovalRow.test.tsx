import { screen, waitFor } from '@testing-library/react-native';

import type { Schemas } from '@/api/types';
import { ApprovalRow } from '@/components/minutes/ApprovalRow';
import { findDialogButton, getButton } from '@tests/support/controls';
import { buildAgendaItem, buildMeeting } from '@tests/support/factories';
import { buildMinutesDocument, SENT_VERSION } from '@tests/support/minutes';
import { renderApp, renderSignedIn } from '@tests/support/render-app';
import { createServer } from '@tests/support/server';

const SHARING_ROUTE = '/meetings/{meetingId}/approval/sharing';
const PARTICIPANT_VIEW = { status: 'pending', managedMeetingId: null } as const;

function createFollowUp(approval: Schemas['Approval'], minutesVersionId: string | null = null) {
  const item = buildAgendaItem({ kind: 'approveMinutes', minutesVersionId });
  const meeting = buildMeeting({ agendaItems: [item] });
  const server = createServer({ meetings: [meeting] });
  const version = { ...SENT_VERSION, document: buildMinutesDocument() };
  server.on('get', '/meetings/{meetingId}/approval', () => approval);
  server.on('put', SHARING_ROUTE, () => approval);
  server.on('get', '/minutes-versions/{versionId}', () => version);
  return { server, meeting, item };
}

function renderRow(...followUpArguments: Parameters<typeof createFollowUp>) {
  const { server, ...props } = createFollowUp(...followUpArguments);
  return renderSignedIn(<ApprovalRow {...props} />, { server });
}

it('shares only after the organizer confirms', async () => {
  const { server, user } = await renderRow({ status: 'pending', managedMeetingId: 'previous' });
  await user.press(getButton('Share'));
  expect(server.getRequests('put', SHARING_ROUTE)).toHaveLength(0);

  await user.press(await findDialogButton('Share minutes'));

  await waitFor(() => expect(server.getRequests('put', SHARING_ROUTE)).toHaveLength(1));
});

it('warns the organizer that the previous minutes were never sent', async () => {
  await renderRow({ status: 'notSent', managedMeetingId: 'previous' });

  expect(screen.getByText(/These minutes were never sent/)).toBeOnTheScreen();
});

it('offers a participant nothing before the minutes are shared', async () => {
  await renderRow(PARTICIPANT_VIEW);

  expect(screen.queryByRole('button')).not.toBeOnTheScreen();
});

it('offers a participant the shared minutes', async () => {
  await renderRow(PARTICIPANT_VIEW, SENT_VERSION.id);

  expect(getButton('Read minutes')).toBeOnTheScreen();
});

it('opens the shared minutes of an upcoming meeting offline, without an earlier visit', async () => {
  const { server, meeting } = createFollowUp(PARTICIPANT_VIEW, SENT_VERSION.id);
  const { goOffline, restartApp } = await renderApp({ route: 'Meetings', server });
  await goOffline();

  const params = { meetingId: meeting.id, versionId: SENT_VERSION.id };
  await restartApp({ route: 'Minutes', params });

  expect(screen.getByText('Decision: Budget freeze')).toBeOnTheScreen();
});
