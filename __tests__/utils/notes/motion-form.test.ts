import { buildMotion, createMotionForm, validateMotionForm } from '@/utils/notes/motion-form';

const FORM = { ...createMotionForm(null), mover: 'Sam' };

it.each(['-1', '1.5', 'four', '1e3', '100001'])('refuses the count %j', (votesFor) => {
  expect(validateMotionForm({ ...FORM, votesFor })).toEqual({ votesFor: 'invalidCount' });
});

it('distinguishes no votes from no count', () => {
  expect(buildMotion({ ...FORM, votesFor: ' 0 ', seconder: ' ' })).toMatchObject({
    seconder: null,
    votesFor: 0,
    votesAgainst: null,
  });
});
