import { screen } from '@testing-library/react-native';
import { randomUUID } from 'expo-crypto';

import type { Schemas } from '@/api/types';

import { findDialogButton } from './dialog';
import { ADA, buildUser } from './factories';
import { advanceTime, type renderApp } from './render-app';
import { createServer } from './server';

type UserEvent = Awaited<ReturnType<typeof renderApp>>['user'];

const MODAL_ANIMATION_MS = 1000;

export const ORGANIZATION_ROUTE = '/organizations/{organizationId}';
export const CATEGORIES_ROUTE = `${ORGANIZATION_ROUTE}/categories` as const;
export const BOARD = { id: 'board-id', name: 'Board' };
export const SAM: Schemas['Member'] = {
  id: 'sam-id',
  email: 'sam@test.example',
  name: 'Sam Reyes',
  role: 'member',
};

export async function pressDialogButton(user: UserEvent, name: string | RegExp) {
  await advanceTime(MODAL_ANIMATION_MS);
  await user.press(await findDialogButton(name));
  await advanceTime(MODAL_ANIMATION_MS);
}

export async function pressOption(user: UserEvent, name: string | RegExp) {
  await user.press(await screen.findByRole('radio', { name }));
  await advanceTime(MODAL_ANIMATION_MS);
}

/** A server with an organization in which the default user is the only admin. */
export function createTeamServer(overrides: Partial<Schemas['Organization']> = {}) {
  const server = createServer();
  const user = buildUser();
  const organization: Schemas['Organization'] = {
    ...user.organization,
    members: [{ id: user.id, ...ADA, role: 'admin' }, SAM],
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
    Object.assign(organization, { members: [organization.members[0], { ...SAM, ...body }] }),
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
