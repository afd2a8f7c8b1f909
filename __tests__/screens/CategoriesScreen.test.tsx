import { screen } from '@testing-library/react-native';

import {
  fillFields,
  getButton,
  pressButton,
  pressDialogButton,
  queryButton,
} from '@tests/support/controls';
import { renderApp } from '@tests/support/render-app';
import { CATEGORIES_ROUTE, createTeamServer } from '@tests/support/team';

function renderProjects(server = createTeamServer()) {
  server.on('get', `${CATEGORIES_ROUTE}/{categoryId}/usage`, () => ({
    meetingCount: 1,
    taskCount: 3,
  }));
  return renderApp({ route: 'Categories', params: { kind: 'project' }, server });
}

it('adds a project and clears the input', async () => {
  await renderProjects();

  await fillFields({ 'Add a project': ' Spring  fair ' });
  await pressButton('Add');

  expect(getButton('Rename Spring fair')).toBeOnTheScreen();
  expect(screen.getByLabelText('Add a project')).toHaveDisplayValue('');
});

it('keeps a duplicate name in the input with the reason', async () => {
  const { server } = await renderProjects();
  server.fail('post', CATEGORIES_ROUTE, { status: 409, code: 'duplicate_name' });

  await fillFields({ 'Add a project': 'BOARD' });
  await pressButton('Add');

  expect(screen.getByText('That name is already in use.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Add a project')).toHaveDisplayValue('BOARD');
});

it('names the length limit before a request', async () => {
  await renderProjects();

  await fillFields({ 'Add a project': 'x'.repeat(61) });

  expect(screen.getByText('Use at most 60 characters.')).toBeOnTheScreen();
  expect(getButton('Add')).toBeDisabled();
});

it('renames a project in place', async () => {
  await renderProjects();

  await pressButton('Rename Board');
  await fillFields({ 'New name': 'Trustees' });
  await pressButton('Save');

  expect(getButton('Rename Trustees')).toBeOnTheScreen();
});

it('shows how many records use a project before deleting it', async () => {
  await renderProjects();

  await pressButton('Delete Board');

  expect(await screen.findByText(/used by 1 meeting and 3 tasks/)).toBeOnTheScreen();
});

it('shows the empty state after the last project is deleted', async () => {
  await renderProjects();

  await pressButton('Delete Board');
  await pressDialogButton('Delete');

  expect(screen.getByText('No projects yet')).toBeOnTheScreen();
});

it('offers a member neither rename nor delete', async () => {
  await renderProjects(createTeamServer({ canEdit: false }));

  expect(screen.getByText('Board')).toBeOnTheScreen();
  expect(queryButton(/Rename|Delete/)).toBeNull();
});
