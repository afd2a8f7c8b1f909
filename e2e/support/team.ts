import { randomUUID } from 'node:crypto';

import { readBody, type Account } from './accounts';

export function getOrganizationOptions({ user }: Account) {
  return { params: { path: { organizationId: user.organization.id } } };
}

export async function inviteAddress(admin: Account, email: string): Promise<void> {
  await admin.api.POST('/organizations/{organizationId}/invitations', {
    ...getOrganizationOptions(admin),
    body: { email },
  });
}

export async function addTeammate(admin: Account, teammate: Account): Promise<void> {
  await inviteAddress(admin, teammate.email);
  const { items } = await readBody(teammate.api.GET('/invitations'));
  await teammate.api.POST('/invitations/{invitationId}/accept', {
    params: { path: { invitationId: items[0].id } },
  });
}

/** Creates a meeting that starts now, with one task note that the organizer owns. */
export async function createMeetingWithTask(
  organizer: Account,
  { title, taskTitle, emails }: { title: string; taskTitle: string; emails: string[] },
) {
  const meetingId = randomUUID();
  const now = new Date().toISOString();
  const participants = emails.map((email) => ({ email }));
  await organizer.api.POST('/meetings', {
    body: { id: meetingId, title, startsAt: now, durationMin: 30, participants },
  });
  await organizer.api.PUT('/meetings/{meetingId}/notes/{noteId}', {
    params: { path: { meetingId, noteId: randomUUID() } },
    body: { kind: 'task', text: taskTitle, taskId: randomUUID(), updatedAt: now },
  });
  return { params: { path: { meetingId } } };
}
