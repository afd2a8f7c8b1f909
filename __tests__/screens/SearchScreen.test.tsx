import { fireEvent, screen } from '@testing-library/react-native';

import { getButton } from '@tests/support/controls';
import { buildMeeting, buildNote } from '@tests/support/factories';
import { advanceTime, renderApp, runAndSettle } from '@tests/support/render-app';

const note = buildNote({ text: 'Agreed a budget freeze' });
const meeting = buildMeeting({ title: 'Finance committee', notes: [note] });
const RESULT = {
  id: note.id,
  kind: 'note',
  snippet: { text: note.text, matches: [{ start: 16, end: 22 }] },
  meeting: { id: meeting.id, title: meeting.title, startsAt: meeting.startsAt },
  agendaItemTitle: null,
  isPrivate: false,
  owner: null,
  taskStatus: null,
};

async function renderSearch() {
  const app = await renderApp({ route: 'Search', meetings: [meeting] });
  app.server.on('get', '/search', ({ query }) => ({
    items: query.kind ? [] : [RESULT],
    nextCursor: null,
  }));

  async function enterQuery(text) {
    await app.user.type(screen.getByLabelText('Search'), text, { skipBlur: true });
    await advanceTime(200);
  }

  const listQueries = () => app.server.getRequests('get', '/search').map(({ query }) => query.q);
  return { ...app, enterQuery, listQueries };
}

it('acceptance check 12: finds a note and opens its meeting on the notes', async () => {
  const { enterQuery, user } = await renderSearch();
  await enterQuery('freeze');

  await user.press(getButton(/budget freeze/));

  expect(await screen.findByRole('tab', { name: /Notes/, selected: true })).toBeOnTheScreen();
});

it('sends one request after typing pauses', async () => {
  const { enterQuery, listQueries } = await renderSearch();

  await enterQuery(' budget  freeze ');

  expect(listQueries()).toEqual(['budget freeze']);
});

it('keeps the results while the next ones load', async () => {
  const { enterQuery, server } = await renderSearch();
  await enterQuery('free');
  server.delayNextResponse('get', '/search');

  await enterQuery('ze');

  expect(screen.getByText('Finance committee')).toBeOnTheScreen();
});

it('continues a meeting’s group on the next page', async () => {
  const { enterQuery, server } = await renderSearch();
  server.on('get', '/search', ({ query }) => ({
    items: [{ ...RESULT, id: query.cursor ?? 'first' }],
    nextCursor: query.cursor ? null : 'second',
  }));
  await enterQuery('freeze');

  await runAndSettle(() => fireEvent(screen.getByText('Finance committee'), 'endReached'));

  expect(screen.getAllByRole('button', { name: /budget freeze/ })).toHaveLength(2);
  expect(screen.getAllByText('Finance committee')).toHaveLength(1);
});

it('offers to clear a filter that has no results', async () => {
  const { enterQuery, user } = await renderSearch();
  await enterQuery('freeze');
  await user.press(screen.getByRole('radio', { name: 'Tasks' }));

  await user.press(await screen.findByRole('button', { name: 'Search everything' }));

  expect(await screen.findByText('Finance committee')).toBeOnTheScreen();
});

it('keeps a submitted search across a restart', async () => {
  const { enterQuery, restartApp } = await renderSearch();
  await enterQuery('freeze');

  await runAndSettle(() => fireEvent(screen.getByLabelText('Search'), 'submitEditing'));
  await restartApp();

  expect(getButton('freeze')).toBeOnTheScreen();
});

it('names the word limit without a request', async () => {
  const { user, listQueries } = await renderSearch();

  await user.paste(screen.getByLabelText('Search'), 'a b c d e f g h i j k');
  await advanceTime(200);

  expect(screen.getByText('Use at most 10 words.')).toBeOnTheScreen();
  expect(listQueries()).toEqual([]);
});

it('shows that it needs a connection', async () => {
  const { goOffline } = await renderSearch();

  await goOffline();

  expect(screen.getByText('Search needs a connection')).toBeOnTheScreen();
});

it('retries a failed search', async () => {
  const { enterQuery, server, user } = await renderSearch();
  const restoreRoute = server.fail('get', '/search', { status: 500, code: 'internal_error' });
  await enterQuery('freeze');
  restoreRoute();

  await user.press(getButton('Retry'));

  expect(await screen.findByText('Finance committee')).toBeOnTheScreen();
});
