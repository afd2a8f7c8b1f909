import type { Schemas } from '@/api/types';

/** The participants who can become the organizer: everyone else who has an account. */
export function listHandOverCandidates({ participants }: Schemas['Meeting']) {
  return participants.flatMap(({ id, email, name, hasAccount, isOrganizer }) =>
    email && hasAccount && !isOrganizer ? [{ id, email, name }] : [],
  );
}

/** Omits an organization whose selected user is no longer one of its candidates. */
export function listSuccessors(
  successions: readonly Schemas['Succession'][],
  userIdsByOrganizationId: Readonly<Record<string, string>>,
) {
  return successions.flatMap(({ id: organizationId, candidates }) => {
    const successor = candidates.find(({ id }) => id === userIdsByOrganizationId[organizationId]);
    return successor ? [{ organizationId, userId: successor.id }] : [];
  });
}
