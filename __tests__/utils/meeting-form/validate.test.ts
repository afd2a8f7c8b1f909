import { validateMeetingForm } from '@/utils/meeting-form/validate';
import { createBlankValues } from '@/utils/meeting-form/values';

const blankValues = createBlankValues('organization', new Date(2027, 0, 11, 20));

it.each([
  ['title', '😀'.repeat(120), undefined],
  ['title', 'x'.repeat(121), 'tooLong'],
  ['videoLink', 'the usual room', 'link'],
  ['videoLink', 'javascript:alert(1)', 'link'],
  ['quorum', ' 5 ', undefined],
  ['quorum', '0', 'range'],
  ['quorum', '2.5', 'range'],
] as const)('validates %s, case %#', (name, text, expectedCode) => {
  expect(validateMeetingForm({ ...blankValues, [name]: text }, 0)[name]?.code).toBe(expectedCode);
});

it('counts the organizer and guests against the participant limit', () => {
  const participants = Array.from({ length: 199 }, (_, index) => ({
    email: `${index}@test.example`,
    name: null,
  }));

  const errors = [0, 1].map(
    (guestCount) => validateMeetingForm({ ...blankValues, participants }, guestCount).participants,
  );

  expect(errors).toEqual([null, { code: 'tooManyPeople', limit: 200 }]);
});
