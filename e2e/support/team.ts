import { readBody, type Account } from './accounts';
import { createMeeting, getMeetingOptions } from './meetings';
import { addTaskNote } from './notes';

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
  const participants = emails.map((email) => ({ email }));
  const startsAt = new Date().toISOString();
  const meeting = await createMeeting(organizer, {
    title,
    startsAt,
    durationMin: 30,
    participants,
  });
  await addTaskNote(organizer, meeting, taskTitle);
  return getMeetingOptions(meeting);
}
