import { applyFollowUp, applyStart, applyTemplate } from '@/utils/meeting-form/prefill';
import { buildCreateBody } from '@/utils/meeting-form/request-body';
import { createBlankValues } from '@/utils/meeting-form/values';
import { ADA, buildMeeting, buildParticipant } from '@tests/support/factories';

const now = new Date(2027, 0, 11, 20);
const context = { contacts: [], organizerEmail: ADA.email, locale: 'en-GB', now };
const blankValues = createBlankValues('organization', now);
const previous = buildMeeting({
  title: 'January board meeting',
  startsAt: now.toISOString(),
  location: 'Library',
});

it('keeps what the user has entered', () => {
  const values = applyFollowUp(
    { ...blankValues, title: 'AGM', location: 'Hall' },
    previous,
    context,
  );

  expect(values).toMatchObject({ title: 'AGM', location: 'Hall' });
});

it('changes the month in a suggested title with the date', () => {
  const values = applyFollowUp(blankValues, previous, context);

  const { title } = applyStart(values, new Date(2027, 1, 8).toISOString(), context.locale);

  expect(title).toBe('February board meeting');
});

it('drops the people and details of a previous meeting that is replaced', () => {
  const other = buildMeeting({
    participants: [buildParticipant({ email: 'june@test.example' })],
  });

  const values = applyFollowUp(applyFollowUp(blankValues, previous, context), other, context);

  expect(values).toMatchObject({
    title: other.title,
    location: '',
    participants: [{ email: 'june@test.example' }],
  });
});

it('takes the title, duration and items from a template', () => {
  const items = [
    { title: 'Check-in', minutes: 10 },
    { title: 'Feedback', minutes: 20 },
  ];

  const values = applyTemplate(blankValues, { id: 'a', name: 'One-on-one', items });

  expect(buildCreateBody(values, 'id')).toMatchObject({
    title: 'One-on-one',
    durationMin: 30,
    agendaItems: items,
  });
});
