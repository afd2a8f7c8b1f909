import { useEffect } from 'react';

import { createInvitation, deleteInvitation } from '@/api/invitations';
import {
  deleteMember,
  endMembership,
  getOrganizationResource,
  patchOrganization,
  updateMember,
} from '@/api/organizations';
import type { Schemas } from '@/api/types';
import { useResource, useSnapshots } from '@/hooks/sync/use-resource';
import { useApiClient } from '@/hooks/use-api-client';
import { useCurrentUser, useSessionActions } from '@/hooks/use-session';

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
  const organizationId = user.organization.id;

  function storeOrganization(organization: Schemas['Organization']): void {
    const { id, name, timeZone, language } = organization;
    replace(getOrganizationResource(id), organization);
    setUser({ ...user, organization: { id, name, timeZone, language } });
  }

  return {
    updateOrganization: (changes: Schemas['OrganizationUpdate']) =>
      patchOrganization(client, organizationId, changes).then(storeOrganization),
    leaveOrganization: (successorId?: string) =>
      endMembership(client, organizationId, successorId).then(setUser),
    inviteMember: (email: string) =>
      createInvitation(client, organizationId, email).then(storeOrganization),
    revokeInvitation: (invitationId: string) =>
      deleteInvitation(client, organizationId, invitationId).then(storeOrganization),
    changeRole: (userId: string, role: Schemas['Role']) =>
      updateMember(client, { organizationId, userId }, role).then(storeOrganization),
    removeMember: (userId: string) =>
      deleteMember(client, { organizationId, userId }).then(storeOrganization),
  };
}
