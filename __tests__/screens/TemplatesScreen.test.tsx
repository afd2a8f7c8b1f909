import { screen, waitFor } from '@testing-library/react-native';

import type { Schemas } from '@/api/types';
import { listItemTitles } from '@tests/support/agenda';
import { findDialogButton, getButton } from '@tests/support/controls';
import { buildAgendaItem, buildMeeting, buildUser } from '@tests/support/factories';
import { renderApp } from '@tests/support/render-app';
import { createServer } from '@tests/support/server';

const TEMPLATE_ROUTE = '/templates/{templateId}';
const ITEMS = ['Stalls', 'Volunteers', 'Publicity'].map((title) => ({ title, minutes: 10 }));
const TEMPLATE = { id: 'template-1', name: 'Fair planning', items: ITEMS };

async function renderTemplates(
  initialTemplates: Schemas['Template'][] = [TEMPLATE],
  user = buildUser(),
) {
  const server = createServer({ user });
  const templatesById = new Map(initialTemplates.map((template) => [template.id, template]));
  const listTemplates = () => [...templatesById.values()];
  server.on('get', '/templates', () => ({ items: listTemplates() }));
  server.on('put', TEMPLATE_ROUTE, ({ path, body }) => {
    templatesById.set(path.templateId, { id: path.templateId, ...body });
    return { items: listTemplates() };
  });
  server.on('delete', TEMPLATE_ROUTE, ({ path }) => {
    templatesById.delete(path.templateId);
    return { items: listTemplates() };
  });
  return { ...(await renderApp({ route: 'Templates', server })), listTemplates };
}

async function selectAction(user, templateName: RegExp, actionName: string) {
  await user.press(await screen.findByRole('button', { name: templateName }));
  await user.press(await findDialogButton(actionName));
}

it('acceptance check 3: a meeting from a saved template has its items in order', async () => {
  const { user, server } = await renderTemplates([]);
  server.on('post', '/meetings', ({ body }) => {
    const meeting = buildMeeting({ agendaItems: body.agendaItems?.map(buildAgendaItem) });
    server.records.meetings.push(meeting);
    return meeting;
  });
  await user.press(getButton('New template'));
  await user.paste(screen.getByLabelText('Template name'), 'Fair planning');
  for (const { title } of ITEMS) {
    await user.paste(screen.getByLabelText('Add an item'), title);
    await user.press(getButton('Add item'));
  }
  await user.press(getButton('Save template'));

  await selectAction(user, /^Fair planning/, 'Create a meeting');
  await user.press(await screen.findByRole('button', { name: 'Save meeting' }));

  await screen.findByRole('tab', { name: /Agenda/ });
  await waitFor(() =>
    expect(listItemTitles()).toEqual(['1. Stalls', '2. Volunteers', '3. Publicity']),
  );
});

it('opens Upgrade when a free account starts a meeting', async () => {
  const { user } = await renderTemplates([], buildUser({ plan: 'free' }));

  await selectAction(user, /^One-on-one/, 'Create a meeting');

  expect(await screen.findByText('Run your own meetings with Pro')).toBeOnTheScreen();
});

it('saves a new order, an open edit and an unconfirmed entry', async () => {
  const { user, listTemplates } = await renderTemplates();
  await selectAction(user, /^Fair planning/, 'Edit');
  await user.paste(await screen.findByLabelText('Add an item'), 'Raffle (5 min)');
  await user.press(getButton('Reorder “Stalls”'));
  await user.press(getButton('Move down'));
  await user.paste(screen.getByLabelText('Duration in minutes'), '30');

  await user.press(getButton('Save template'));

  const items = [
    ITEMS[1],
    { title: 'Stalls', minutes: 30 },
    ITEMS[2],
    { title: 'Raffle', minutes: 5 },
  ];
  await waitFor(() => expect(listTemplates()).toEqual([{ ...TEMPLATE, items }]));
});

it('requires a name and an item', async () => {
  const { user } = await renderTemplates();
  await user.press(getButton('New template'));

  await user.press(getButton('Save template'));

  expect(screen.getByText('Fill in this field.')).toBeOnTheScreen();
  expect(screen.getByText('Add at least one item.')).toBeOnTheScreen();
});

it('keeps the form when saving fails', async () => {
  const { user, server } = await renderTemplates([]);
  server.fail('put', TEMPLATE_ROUTE, { status: 409, code: 'template_limit' });
  await selectAction(user, /^Board meeting/, 'Edit a copy');

  await user.press(await screen.findByRole('button', { name: 'Save template' }));

  await screen.findByText(/up to 100 templates/);
  expect(screen.getByLabelText('Template name')).toHaveDisplayValue('Board meeting');
});

it('asks before discarding input', async () => {
  const { user } = await renderTemplates();
  await user.press(getButton('New template'));
  await user.paste(screen.getByLabelText('Add an item'), 'Raffle');

  await user.press(getButton('Cancel'));

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('duplicates a template', async () => {
  const { user, listTemplates } = await renderTemplates();

  await selectAction(user, /^Fair planning/, 'Duplicate');

  await screen.findByText('Fair planning (copy)');
  expect(listTemplates().map(({ items }) => items)).toEqual([ITEMS, ITEMS]);
});

it('creates one copy when Duplicate is repeated after a lost response', async () => {
  const { user, server, refetch, listTemplates } = await renderTemplates();
  server.loseNextResponse('put', TEMPLATE_ROUTE);
  await selectAction(user, /^Fair planning/, 'Duplicate');
  await refetch();

  await user.press(await findDialogButton('Duplicate'));

  await screen.findByText('Template saved');
  expect(listTemplates()).toHaveLength(2);
});

it('deletes a template after a confirmation', async () => {
  const { user } = await renderTemplates();
  await selectAction(user, /^Fair planning/, 'Delete template');

  await user.press(await findDialogButton('Delete'));

  expect(await screen.findByText('No templates of your own yet')).toBeOnTheScreen();
});

it('shows the ready-made templates when the user’s own fail to load', async () => {
  const server = createServer();
  server.fail('get', '/templates', { status: 500, code: 'internal_error' });

  await renderApp({ route: 'Templates', server });

  expect(screen.getByText('Your templates didn’t load.')).toBeOnTheScreen();
  expect(getButton(/^Church council/)).toBeOnTheScreen();
});
