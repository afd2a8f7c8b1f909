import { screen } from '@testing-library/react-native';

import { CategoryRow } from '@/components/team/CategoryRow';
import {
  fillFields,
  getButton,
  pressButton,
  pressOption,
  queryButton,
} from '@tests/support/controls';
import { buildUser } from '@tests/support/factories';
import { renderSignedIn } from '@tests/support/render-app';
import { BOARD, createTeamServer } from '@tests/support/team';

async function renderRow(organizationId = buildUser().organization.id) {
  const onChange = jest.fn();
  const app = await renderSignedIn(
    <CategoryRow kind="project" organizationId={organizationId} value={null} onChange={onChange} />,
    { server: createTeamServer() },
  );
  return { ...app, onChange };
}

async function searchProjects(query: string) {
  const app = await renderRow();
  await pressButton(/Project/);
  await fillFields({ 'Find or add a project': query });
  return app;
}

it('picks a cached project while offline', async () => {
  const { onChange, goOffline } = await renderRow();
  await goOffline();

  await pressButton(/Project/);
  await pressOption('Board');

  expect(onChange).toHaveBeenCalledWith(BOARD);
});

it('adds and picks the typed name', async () => {
  const { onChange } = await searchProjects('Spring fair');

  await pressButton('Add “Spring fair”');

  expect(onChange).toHaveBeenCalledWith({ id: 'created-id', name: 'Spring fair' });
});

it('offers the existing project instead of a duplicate', async () => {
  await searchProjects(' BOARD ');

  expect(screen.getByRole('radio', { name: 'Board' })).toBeOnTheScreen();
  expect(queryButton(/Add/)).toBeNull();
});

it('disables adding while offline', async () => {
  const { goOffline } = await searchProjects('Spring fair');

  await goOffline();

  expect(getButton('Add “Spring fair”')).toBeDisabled();
});

it('is read-only for an organization of which the user is not a member', async () => {
  await renderRow('other-organization-id');

  expect(screen.getByText('Project')).toBeOnTheScreen();
  expect(screen.queryByRole('button')).toBeNull();
});
