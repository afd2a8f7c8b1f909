import { useEffect } from 'react';

import { getOrganizationResource } from '@/api/organizations';
import type { Schemas } from '@/api/types';
import { useResource, useSnapshots } from '@/hooks/sync/use-resource';
import { useApiClient } from '@/hooks/use-api-client';
import { useCurrentUser, useSessionActions } from '@/hooks/use-session';

const ROUTE = '/organizations/{organizationId}';

/** The user's current organization with its members, available offline once loaded. */
export function useOrganization() {
  const { refreshUser } = useSessionActions();
  const result = useResource(getOrganizationResource(useCurrentUser().organization.id));
  const isRemoved = result.error?.code === 'not_found';
  // The server has selected another organization for a removed member.
  useEffect(() => {
    if (isRemoved) void refreshUser();
  }, [isRemoved, refreshUser]);
  return result;
}

/** The writes to the user's current organization. They need a connection. */
export function useOrganizationActions() {
  const client = useApiClient();
  const user = useCurrentUser();
  const { setUser } = useSessionActions();
  const { replace } = useSnapshots();
  const path = { organizationId: user.organization.id };

  function storeOrganization(organization: Schemas['Organization']): void {
    const { id, name, timeZone, language } = organization;
    replace(getOrganizationResource(id), organization);
    setUser({ ...user, organization: { id, name, timeZone, language } });
  }

  return {
    updateOrganization: (body: Schemas['OrganizationUpdate']) =>
      client.request('patch', ROUTE, { path, body }).then(storeOrganization),
    leaveOrganization: (successorId?: string) =>
      client.request('post', `${ROUTE}/leave`, { path, body: { successorId } }).then(setUser),
    inviteMember: (email: string) =>
      client
        .request('post', `${ROUTE}/invitations`, { path, body: { email } })
        .then(storeOrganization),
    revokeInvitation: (invitationId: string) =>
      client
        .request('delete', `${ROUTE}/invitations/{invitationId}`, {
          path: { ...path, invitationId },
        })
        .then(storeOrganization),
    changeRole: (userId: string, role: Schemas['Role']) =>
      client
        .request('patch', `${ROUTE}/members/{userId}`, {
          path: { ...path, userId },
          body: { role },
        })
        .then(storeOrganization),
    removeMember: (userId: string) =>
      client
        .request('delete', `${ROUTE}/members/{userId}`, { path: { ...path, userId } })
        .then(storeOrganization),
  };
}
