import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  ITEM_ROUTE,
  ITEMS_ROUTE,
  listItemTitles,
  MOVE_ROUTE,
  renderAgenda,
} from '@tests/support/agenda';
import { findDialogButton, getButton, pressButton } from '@tests/support/controls';
import { buildAgendaItem, buildNote, buildParticipant } from '@tests/support/factories';
import { runAndSettle } from '@tests/support/render-app';

const SERVER_ERROR = { status: 500, code: 'internal_error' } as const;

function enterItem(text: string) {
  fireEvent.changeText(screen.getByLabelText('Add an item'), text);
  return runAndSettle(() => fireEvent(screen.getByLabelText('Add an item'), 'submitEditing'));
}

async function reviewPastedText(user, text: string) {
  await user.press(getButton('Paste a list'));
  await user.paste(await screen.findByLabelText('Your list'), text);
  await user.press(getButton('Check the items'));
}

describe('adding', () => {
  it('reads the minutes from the typed line and clears the row', async () => {
    const { meeting } = await renderAgenda({ agendaItems: [] });

    await enterItem('Budget (10 min)');

    expect(meeting.agendaItems).toMatchObject([{ title: 'Budget', minutes: 10 }]);
    expect(screen.getByLabelText('Add an item')).toHaveDisplayValue('');
  });

  it('offers a list that is pasted into the row for review', async () => {
    await renderAgenda({ agendaItems: [] });

    fireEvent.changeText(screen.getByLabelText('Add an item'), '1. Welcome\n2. Budget');

    expect(await screen.findByLabelText('Your list')).toHaveDisplayValue('1. Welcome\n2. Budget');
  });

  it('reads a participant’s name as the presenter', async () => {
    const participants = [buildParticipant({ name: 'Tomás Ruiz' })];
    const { meeting } = await renderAgenda({ agendaItems: [], participants });

    await enterItem('Roof – Tomas');

    expect(meeting.agendaItems).toMatchObject([{ title: 'Roof', presenter: 'Tomas' }]);
  });

  it('shows items at once and sends them one at a time', async () => {
    const { server } = await renderAgenda({ agendaItems: [] });
    const releaseResponse = server.delayNextResponse('post', ITEMS_ROUTE);

    await enterItem('Budget');
    await enterItem('Fair');

    expect(listItemTitles()).toEqual(['1. Budget', '2. Fair']);
    expect(server.getRequests('post', ITEMS_ROUTE)).toHaveLength(1);
    await runAndSettle(releaseResponse);
    expect(server.getRequests('post', ITEMS_ROUTE)).toHaveLength(2);
  });

  it('keeps a failed item across a restart and saves it on Retry', async () => {
    const { server, restartApp } = await renderAgenda({ agendaItems: [] });
    const restoreRoute = server.fail('post', ITEMS_ROUTE, SERVER_ERROR);
    await enterItem('Budget');
    restoreRoute();
    await restartApp();
    expect(screen.getByText('Not saved: Budget')).toBeOnTheScreen();

    await pressButton('Retry');

    expect(listItemTitles()).toEqual(['1. Budget']);
    expect(screen.queryByText(/Not saved/)).toBeNull();
  });

  it('names the limit of a title that is too long and keeps the text', async () => {
    const { server } = await renderAgenda();

    await enterItem('x'.repeat(201));

    expect(screen.getByText('Use at most 200 characters.')).toBeOnTheScreen();
    expect(server.getRequests('post', ITEMS_ROUTE)).toEqual([]);
  });

  it('names the item limit on a full agenda', async () => {
    await renderAgenda({ agendaItems: Array.from({ length: 200 }, () => buildAgendaItem()) });

    expect(screen.getByText('An agenda can have up to 200 items.')).toBeOnTheScreen();
  });
});

describe('pasting', () => {
  it('adds the items as corrected', async () => {
    const { user, meeting } = await renderAgenda({ agendaItems: [] });
    await reviewPastedText(user, '1. Welcom (5 min)\n2. Budget\n3. Thanks');

    await user.paste(screen.getByDisplayValue('Welcom'), 'Welcome');
    await user.press(getButton('Remove item 3'));
    await pressButton('Add 2 items');

    expect(meeting.agendaItems).toMatchObject([
      { title: 'Welcome', minutes: 5 },
      { title: 'Budget' },
    ]);
  });

  it('adds nothing while an item is invalid', async () => {
    const { user } = await renderAgenda();

    await reviewPastedText(user, `1. Welcome\n2. ${'x'.repeat(201)}`);

    expect(getButton('Add 2 items')).toBeDisabled();
    expect(screen.getByText('Correct item 2 first.')).toBeOnTheScreen();
  });

  it('refuses a list that does not fit', async () => {
    const { user } = await renderAgenda();

    await reviewPastedText(user, '- Topic\n'.repeat(198));

    expect(screen.getByText(/This list has 198, and there is room for 197/)).toBeOnTheScreen();
  });
});

describe('editing', () => {
  it('sends only the changed fields', async () => {
    const { user, server } = await renderAgenda();
    await user.press(getButton(/2\. Budget/));

    await user.press(getButton('Sam Reyes'));
    await user.paste(screen.getByLabelText('Duration in minutes'), '25');
    await user.press(getButton('Done'));

    expect(server.getRequests('patch', ITEM_ROUTE).map(({ body }) => body)).toEqual([
      { presenter: 'Sam Reyes', minutes: 25 },
    ]);
  });

  it('saves the open edit when another item is opened', async () => {
    const { user } = await renderAgenda();
    await user.press(getButton(/2\. Budget/));
    await user.paste(screen.getByLabelText('Title'), 'Accounts');

    await user.press(getButton(/3\. Fair/));

    expect(listItemTitles()).toEqual(['1. Welcome', '2. Accounts']);
  });

  it('stays open with invalid minutes', async () => {
    const { user } = await renderAgenda();
    await user.press(getButton(/2\. Budget/));

    await user.paste(screen.getByLabelText('Duration in minutes'), '241');
    await user.press(getButton('Done'));

    expect(screen.getByText('Enter whole minutes, from 0 to 240.')).toBeOnTheScreen();
  });

  it('defers an item', async () => {
    const { user, meeting } = await renderAgenda();
    await user.press(getButton(/2\. Budget/));

    await user.press(getButton('Defer to next meeting'));

    expect(screen.getByText('Deferred')).toBeOnTheScreen();
    await waitFor(() => expect(meeting.agendaItems[1].isDeferred).toBe(true));
  });

  it('names the notes’ new section before deleting an item', async () => {
    const item = buildAgendaItem({ title: 'Budget' });
    const notes = [buildNote({ agendaItemId: item.id }), buildNote({ agendaItemId: item.id })];
    const { user, meeting } = await renderAgenda({ agendaItems: [item], notes });
    await user.press(getButton(/1\. Budget/));

    await user.press(getButton('Delete item'));
    await screen.findByText(/Its 2 notes move to “Other”. No task is deleted./);
    await user.press(await findDialogButton('Delete'));

    await waitFor(() => expect(meeting.agendaItems).toEqual([]));
  });
});

describe('reordering', () => {
  it('moves an item up from its form', async () => {
    const { user } = await renderAgenda();
    await user.press(getButton(/2\. Budget/));

    await user.press(getButton('Move up'));
    await user.press(getButton('Done'));

    expect(listItemTitles()).toEqual(['1. Budget', '2. Welcome', '3. Fair']);
  });

  it('reverts a screen reader’s move when it fails', async () => {
    const { server } = await renderAgenda();
    server.fail('post', MOVE_ROUTE, SERVER_ERROR);
    const releaseResponse = server.delayNextResponse('post', MOVE_ROUTE);
    const event = { nativeEvent: { actionName: 'moveDown' } };

    await runAndSettle(() =>
      fireEvent(getButton('Reorder “Budget”'), 'accessibilityAction', event),
    );
    expect(listItemTitles()).toEqual(['1. Welcome', '2. Fair', '3. Budget']);
    await runAndSettle(releaseResponse);

    expect(listItemTitles()).toEqual(['1. Welcome', '2. Budget', '3. Fair']);
  });
});
