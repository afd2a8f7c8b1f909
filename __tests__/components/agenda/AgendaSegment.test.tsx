import { screen, waitFor } from '@testing-library/react-native';

import { listItemTitles, renderAgenda } from '@tests/support/agenda';
import { findDialogButton, getButton, queryButton } from '@tests/support/controls';
import { buildAgendaItem, SAM } from '@tests/support/factories';

const PROPOSALS_ROUTE = '/meetings/{meetingId}/proposals';
const PROPOSAL_ROUTE = '/meetings/{meetingId}/proposals/{proposalId}';
const AS_PARTICIPANT = { isOrganizer: false, canEdit: false };
const PROPOSAL = {
  id: 'proposal-1',
  title: 'Bike racks',
  proposer: SAM,
};

it('fills an empty agenda from a template', async () => {
  const { user } = await renderAgenda({ agendaItems: [] });

  await user.press(getButton('Use a template'));
  await user.press(await screen.findByRole('radio', { name: /One-on-one/ }));

  expect(await screen.findByText('1. Check-in')).toBeOnTheScreen();
});

it('offers a template on a follow-up that has only its open tasks', async () => {
  const agendaItems = [buildAgendaItem({ kind: 'openTasks', title: 'Open tasks' })];
  const { user } = await renderAgenda({ agendaItems });

  await user.press(getButton('Use a template'));
  await user.press(await screen.findByRole('radio', { name: /One-on-one/ }));

  expect(await screen.findByText('2. Check-in')).toBeOnTheScreen();
});

it('shows start times and the planned time', async () => {
  await renderAgenda({ startsAt: new Date(2027, 0, 11, 18, 30).toISOString() });

  expect(getButton(/3\. Fair/)).toHaveTextContent(/^19:00/);
  expect(screen.getByText('45 of 60 min planned')).toBeOnTheScreen();
  expect(screen.getByText('Ends 19:15')).toBeOnTheScreen();
});

it('warns about a long agenda and still offers to add items', async () => {
  await renderAgenda({ durationMin: 25 });

  expect(screen.getByText('The items run 20 min longer than the meeting.')).toBeOnTheScreen();
  expect(getButton('Paste a list')).toBeEnabled();
});

it('is readable but not editable offline', async () => {
  const { goOffline } = await renderAgenda();

  await goOffline();

  expect(listItemTitles()).toHaveLength(3);
  expect(queryButton(/Budget|Paste a list/)).toBeNull();
});

it('offers a participant no editing', async () => {
  await renderAgenda(AS_PARTICIPANT);

  expect(listItemTitles()).toHaveLength(3);
  expect(queryButton(/Budget|Send agenda/)).toBeNull();
  expect(screen.queryByLabelText('Add an item')).toBeNull();
});

describe('proposals', () => {
  it('lets a participant propose an item', async () => {
    const { user, server, meeting } = await renderAgenda(AS_PARTICIPANT);
    server.on('post', PROPOSALS_ROUTE, ({ body }) => ({
      ...meeting,
      proposals: [{ ...PROPOSAL, ...body }],
    }));

    await user.paste(screen.getByLabelText('Propose an item'), 'Car park');
    await user.press(getButton('Send proposal'));

    expect(await screen.findByRole('button', { name: 'Withdraw “Car park”' })).toBeOnTheScreen();
  });

  it('keeps the text of a refused proposal', async () => {
    const { user, server } = await renderAgenda(AS_PARTICIPANT);
    server.fail('post', PROPOSALS_ROUTE, { status: 409, code: 'meeting_finished' });

    await user.paste(screen.getByLabelText('Propose an item'), 'Car park');
    await user.press(getButton('Send proposal'));

    await screen.findByText('This meeting has already finished.');
    expect(screen.getByLabelText('Propose an item')).toHaveDisplayValue('Car park');
  });

  it('takes none after the meeting is finished', async () => {
    await renderAgenda({ ...AS_PARTICIPANT, finishedAt: new Date().toISOString() });

    expect(screen.queryByLabelText('Propose an item')).toBeNull();
  });

  it('are above the organizer’s agenda', async () => {
    await renderAgenda({ proposals: [PROPOSAL] });

    expect(screen.getAllByText(/Bike racks|Welcome/)[0]).toHaveTextContent('Bike racks');
  });

  it('lets the organizer accept one', async () => {
    const { user, server, meeting } = await renderAgenda({ proposals: [PROPOSAL] });
    const agendaItems = [buildAgendaItem({ title: 'Bike racks' })];
    server.on('post', `${PROPOSAL_ROUTE}/accept`, () => ({
      ...meeting,
      agendaItems,
      proposals: [],
    }));

    await user.press(getButton('Accept “Bike racks”'));

    expect(await screen.findByText('1. Bike racks')).toBeOnTheScreen();
  });

  it('lets the organizer decline one after a confirmation', async () => {
    const { user, server, meeting } = await renderAgenda({ proposals: [PROPOSAL] });
    server.on('delete', PROPOSAL_ROUTE, () => ({ ...meeting, proposals: [] }));

    await user.press(getButton('Decline “Bike racks”'));
    await user.press(await findDialogButton('Decline'));

    await waitFor(() => expect(screen.queryByText('Bike racks')).toBeNull());
  });
});
