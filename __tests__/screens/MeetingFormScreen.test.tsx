import { fireEvent, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { findDialogButton, getButton } from '@tests/support/controls';
import { buildAgendaItem, buildMeeting, buildTask } from '@tests/support/factories';
import { confirmDatePicker } from '@tests/support/FakeDatePicker';
import { renderMeetingForm } from '@tests/support/meeting-form';
import { runAndSettle } from '@tests/support/render-app';

const PRIYA = { email: 'priya@test.example', name: 'Priya Nair' };

const getTitleInput = () => screen.getByLabelText('Title');
const getParticipantInput = () => screen.getByLabelText('Participants');

async function renderTitledForm(options?: Parameters<typeof renderMeetingForm>[0]) {
  const app = await renderMeetingForm(options);
  await app.user.paste(getTitleInput(), 'AGM');
  return app;
}

describe('a new meeting', () => {
  it('needs only a title, and opens when saved', async () => {
    const { save } = await renderTitledForm();

    await save();

    expect(await screen.findByRole('heading', { name: 'AGM' })).toBeOnTheScreen();
  });

  it('does not replace another screen when its save ends after the form was closed', async () => {
    const { user, server, save } = await renderTitledForm();
    const releaseResponse = server.delayNextResponse('post', '/meetings');
    await save();
    await user.press(getButton('Cancel'));
    await user.press(await findDialogButton('Discard'));
    await screen.findByRole('heading', { name: 'Meetings' });

    await runAndSettle(releaseResponse);

    expect(screen.getByRole('heading', { name: 'Meetings' })).toBeOnTheScreen();
  });

  it('is listed when the server creates it after the form was closed', async () => {
    const { user, server, save } = await renderTitledForm();
    const releaseResponse = server.delayNextResponse('post', '/meetings');
    await save();
    const createdMeetings = server.records.meetings.splice(0);
    await user.press(getButton('Cancel'));
    await user.press(await findDialogButton('Discard'));
    await screen.findByText('No meetings yet');

    server.records.meetings = createdMeetings;
    await runAndSettle(releaseResponse);

    expect(getButton(/AGM/)).toBeOnTheScreen();
  });

  it('is listed after an offline restart that follows the save', async () => {
    const { save, goOffline, restartApp } = await renderTitledForm();
    await save();
    await goOffline();

    await restartApp({});

    expect(getButton(/AGM/)).toBeOnTheScreen();
  });

  it('is not saved without a title', async () => {
    const { save, getCreateBodies } = await renderMeetingForm();

    await save();

    expect(screen.getByText('Fill in this field.')).toBeOnTheScreen();
    expect(getCreateBodies()).toEqual([]);
  });

  it('takes its start from the date picker and then the time picker', async () => {
    const { user, save, getCreateBodies } = await renderTitledForm();
    const start = new Date(2030, 1, 8, 18, 30);

    await user.press(getButton(/Starts/));
    await confirmDatePicker(new Date(2030, 1, 8, 9, 0));
    await confirmDatePicker(start);
    await save();

    expect(getCreateBodies()).toMatchObject([{ startsAt: start.toISOString() }]);
  });

  it('is a draft once its date is removed', async () => {
    const { user } = await renderTitledForm();

    await user.press(getButton('Remove the date'));

    expect(getButton('Save draft')).toBeOnTheScreen();
  });

  it('refuses a duration outside the limits', async () => {
    const { user } = await renderMeetingForm();
    await user.press(getButton(/Duration/));

    await user.paste(await screen.findByLabelText('Duration in minutes'), '601');
    await user.press(await findDialogButton('Done'));

    expect(screen.getByText('Enter a number from 5 to 600.')).toBeOnTheScreen();
  });

  it('opens Upgrade on a 403 and keeps the input', async () => {
    const { user, server, save } = await renderTitledForm();
    server.records.user = { ...server.records.user, plan: 'free' };
    server.fail('post', '/meetings', { status: 403, code: 'plan_required' });

    await save();
    await user.press(await screen.findByRole('button', { name: 'Close' }));

    expect(getTitleInput()).toHaveDisplayValue('AGM');
  });

  it('repeats its id when saved again after a failure', async () => {
    const { server, save, getCreateBodies } = await renderTitledForm();
    server.fail('post', '/meetings', { status: 503, code: 'service_unavailable' });

    await save();
    await save();

    const [firstBody, secondBody] = getCreateBodies();
    expect(secondBody).toMatchObject({ id: firstBody.id });
  });

  it('takes its agenda from a ready-made template', async () => {
    const { user, save, getCreateBodies } = await renderMeetingForm();

    await user.press(screen.getByRole('radio', { name: 'Template' }));
    await user.press(await screen.findByRole('radio', { name: /One-on-one/ }));
    await save();

    const firstItems = expect.arrayContaining([expect.objectContaining({ title: 'Check-in' })]);
    expect(getCreateBodies()).toMatchObject([{ title: 'One-on-one', agendaItems: firstItems }]);
  });

  it('cannot be saved offline', async () => {
    const { goOffline } = await renderTitledForm();

    await goOffline();

    expect(getButton('Save meeting')).toBeDisabled();
  });

  it('asks before discarding input', async () => {
    const { user } = await renderTitledForm();

    await user.press(getButton('Cancel'));

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('participants', () => {
  it('come from a pasted list, with their names', async () => {
    const { user, save, getCreateBodies } = await renderTitledForm({ contacts: [PRIYA] });

    await user.paste(getParticipantInput(), 'Sam Lind <Sam@test.example>; priya@test.example');
    await save();

    const participants = [{ email: 'sam@test.example', name: 'Sam Lind' }, PRIYA];
    expect(getCreateBodies()).toMatchObject([{ participants }]);
  });

  it('are suggested from earlier meetings', async () => {
    const { user } = await renderMeetingForm({ contacts: [PRIYA] });

    await user.type(getParticipantInput(), 'nair');
    await user.press(getButton('Add Priya Nair'));

    expect(getButton('Edit Priya Nair')).toBeOnTheScreen();
  });

  it('block saving while an address is invalid', async () => {
    const { user, save, getCreateBodies } = await renderTitledForm();
    await user.type(getParticipantInput(), 'june@', { skipBlur: true });

    await save();

    expect(screen.getByText('“june@” isn’t a complete email address.')).toBeOnTheScreen();
    expect(getCreateBodies()).toEqual([]);
  });

  it('keep a correction when its dialog is dismissed by mistake', async () => {
    const { user } = await renderTitledForm();
    await user.type(getParticipantInput(), 'june@');
    await user.press(getButton('Edit june@'));
    await user.paste(await screen.findByLabelText('Email'), 'june@test.example');

    await runAndSettle(() => void fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose'));
    await user.press(await findDialogButton('Keep editing'));

    expect(screen.getByLabelText('Email')).toHaveDisplayValue('june@test.example');
  });

  it('are corrected from their chip', async () => {
    const { user, save, getCreateBodies } = await renderTitledForm();
    await user.type(getParticipantInput(), 'june@');

    await user.press(getButton('Edit june@'));
    await user.paste(await screen.findByLabelText('Email'), 'june@test.example');
    await user.press(await findDialogButton('Save'));
    await save();

    expect(getCreateBodies()).toMatchObject([{ participants: [{ email: 'june@test.example' }] }]);
  });
});

describe('a follow-up', () => {
  function buildPreviousMeeting() {
    return buildMeeting({
      location: 'Library',
      durationMin: 90,
      agendaItems: [buildAgendaItem()],
      tasks: [buildTask(), buildTask({ status: 'done' })],
    });
  }

  async function renderFollowUpForm() {
    const previous = buildPreviousMeeting();
    const params = { previousMeetingId: previous.id };
    return { previous, ...(await renderMeetingForm({ meetings: [previous], params })) };
  }

  it('acceptance check 4: only the open task carries over', async () => {
    await renderFollowUpForm();

    expect(screen.getByText('Board meeting · 1 open task carries over')).toBeOnTheScreen();
  });

  it('starts with the details and participants of the previous meeting', async () => {
    const { previous, save, getCreateBodies } = await renderFollowUpForm();

    await save();

    expect(getCreateBodies()).toMatchObject([
      {
        previousMeetingId: previous.id,
        location: 'Library',
        durationMin: 90,
        participants: [{ email: 'sam@test.example' }],
      },
    ]);
  });

  it('can repeat the agenda and approve the minutes', async () => {
    const { save, getCreateBodies } = await renderFollowUpForm();

    fireEvent(screen.getByLabelText('Use the same agenda'), 'valueChange', true);
    fireEvent(screen.getByLabelText('Approve the previous minutes'), 'valueChange', true);
    await save();

    expect(getCreateBodies()).toMatchObject([{ repeatsAgenda: true, approvesMinutes: true }]);
  });

  it('is chosen from the meetings that the user organizes', async () => {
    const { user } = await renderMeetingForm({ meetings: [buildPreviousMeeting()] });

    await user.press(screen.getByRole('radio', { name: 'Follow-up' }));
    await user.press(await screen.findByRole('radio', { name: /Board meeting/ }));

    expect(await screen.findByDisplayValue('Library')).toBeOnTheScreen();
  });
});

describe('an existing meeting', () => {
  it('is saved with only its changed fields', async () => {
    const meeting = buildMeeting();
    const params = { meetingId: meeting.id };
    const { user, server, save } = await renderMeetingForm({ meetings: [meeting], params });

    await user.paste(screen.getByLabelText('Location'), 'Town hall');
    await save();

    const [request] = server.getRequests('patch', '/meetings/{meetingId}');
    expect(request.body).toEqual({ location: 'Town hall' });
  });
});
