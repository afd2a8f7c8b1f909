import { randomUUID } from 'expo-crypto';

import type { Schemas } from '@/api/types';

import { ADA, buildUser, SAM } from './factories';
import { createServer } from './server';

export const ORGANIZATION_ROUTE = '/organizations/{organizationId}';
export const CATEGORIES_ROUTE = `${ORGANIZATION_ROUTE}/categories` as const;
export const BOARD = { id: 'board-id', name: 'Board' };
export const TEAMMATE: Schemas['Member'] = {
  id: 'sam-id',
  ...SAM,
  role: 'member',
};

/** A server with an organization in which the default user is the only admin. */
export function createTeamServer(overrides: Partial<Schemas['Organization']> = {}) {
  const server = createServer();
  const user = buildUser();
  const organization: Schemas['Organization'] = {
    ...user.organization,
    members: [{ id: user.id, ...ADA, role: 'admin' }, TEAMMATE],
    invitations: [],
    canEdit: true,
    canLeave: true,
    needsSuccessor: true,
    ...overrides,
  };
  const categories = { projects: [{ ...BOARD }], departments: [], canEdit: organization.canEdit };

  server.on('get', '/invitations', () => ({ items: [] }));
  server.on('get', '/organizations', () => ({
    items: [{ id: organization.id, name: organization.name, role: 'admin', memberCount: 2 }],
  }));
  server.on('get', ORGANIZATION_ROUTE, () => organization);
  server.on('patch', ORGANIZATION_ROUTE, ({ body }) => Object.assign(organization, body));
  server.on('post', `${ORGANIZATION_ROUTE}/leave`, () => user);
  server.on('post', `${ORGANIZATION_ROUTE}/invitations`, ({ body }) =>
    Object.assign(organization, { invitations: [{ id: randomUUID(), ...body }] }),
  );
  server.on('delete', `${ORGANIZATION_ROUTE}/invitations/{invitationId}`, () =>
    Object.assign(organization, { invitations: [] }),
  );
  server.on('patch', `${ORGANIZATION_ROUTE}/members/{userId}`, ({ body }) =>
    Object.assign(organization, { members: [organization.members[0], { ...TEAMMATE, ...body }] }),
  );
  server.on('delete', `${ORGANIZATION_ROUTE}/members/{userId}`, () =>
    Object.assign(organization, { members: organization.members.slice(0, 1) }),
  );
  server.on('get', CATEGORIES_ROUTE, () => categories);
  server.on('post', CATEGORIES_ROUTE, ({ body }) => {
    const category = { id: 'created-id', name: body.name };
    categories.projects.push(category);
    return category;
  });
  server.on('patch', `${CATEGORIES_ROUTE}/{categoryId}`, ({ body }) => {
    categories.projects = [{ ...BOARD, ...body }];
  });
  server.on('delete', `${CATEGORIES_ROUTE}/{categoryId}`, () => {
    categories.projects = [];
  });
  return server;
}
