import { screen } from '@testing-library/react-native';

import { getButton, pressButton, queryButton } from '@tests/support/controls';
import { buildUser } from '@tests/support/factories';
import { renderApp } from '@tests/support/render-app';
import { createServer } from '@tests/support/server';

it('shows who can see the task', async () => {
  await renderApp({ route: 'NewTask' });

  expect(screen.getByText(/everyone in Riverside Club can see this task/)).toBeOnTheScreen();
});

it('creates a task on the free plan, with a pasted title on one line', async () => {
  const { user, server } = await renderApp({ route: 'NewTask', user: buildUser({ plan: 'free' }) });
  await user.paste(screen.getByLabelText('Title'), ' Book\nthe hall ');

  await pressButton('Save task');

  expect(server.records.tasks).toMatchObject([{ title: 'Book the hall' }]);
});

it.each([
  [' ', 'Fill in this field.'],
  ['x'.repeat(201), 'Use at most 200 characters.'],
])('rejects invalid title %#', async (title, message) => {
  const { user, server } = await renderApp({ route: 'NewTask' });
  await user.paste(screen.getByLabelText('Title'), title);

  await user.press(getButton('Save task'));

  expect(screen.getByRole('alert')).toHaveTextContent(message);
  expect(server.records.tasks).toEqual([]);
});

it('lists a task created offline as pending', async () => {
  const { user, goOffline } = await renderApp({ route: 'Tasks' });
  await goOffline();
  await user.press(getButton('Add task'));
  await user.paste(screen.getByLabelText('Title'), 'Book the hall');

  await user.press(getButton('Save task'));

  expect(await screen.findByRole('checkbox', { name: 'Book the hall' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Saved on this phone')).toBeOnTheScreen();
});

it('asks before discarding input', async () => {
  const { user } = await renderApp({ route: 'NewTask' });
  await user.paste(screen.getByLabelText('Title'), 'Book the hall');

  await user.press(getButton('Close'));

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

describe('a title with an owner and a due date', () => {
  const SAM = { email: 'sam@test.example', name: 'Sam Lind' };
  const TITLE = 'Sam to book the hall by Friday';

  async function renderFormWithTitle(title: string) {
    jest.setSystemTime(new Date(2027, 0, 11, 12));
    const server = createServer();
    server.on('get', '/contacts', () => ({ items: [SAM] }));
    const app = await renderApp({ route: 'NewTask', server });
    await app.user.paste(screen.getByLabelText('Title'), title);
    return app;
  }

  it('fills in both fields when the suggestion is applied', async () => {
    const { server } = await renderFormWithTitle(TITLE);

    await pressButton('Apply');
    await pressButton('Save task');

    expect(server.records.tasks).toMatchObject([
      { title: 'Book the hall', owner: { email: SAM.email }, dueDate: '2027-01-15' },
    ]);
  });

  it('is saved as typed when the suggestion is ignored', async () => {
    const { server } = await renderFormWithTitle(TITLE);

    await pressButton('Save task');

    expect(server.records.tasks).toMatchObject([{ title: TITLE, dueDate: null }]);
  });

  it('hides an applied suggestion whose title keeps the mention', async () => {
    await renderFormWithTitle('Send it to @sam');

    await pressButton('Apply');

    expect(queryButton('Apply')).toBeNull();
  });
});
