import { getDurationWarning, listStartOffsets } from '@/utils/agenda/agenda-schedule';

it('starts each item when the previous ones end', () => {
  expect(listStartOffsets([{ minutes: 5 }, { minutes: 0 }, { minutes: 20 }])).toEqual([0, 5, 5]);
});

it.each([
  [29, 'tooShort'],
  [30, null],
  [90, null],
  [91, 'tooLong'],
])('gives %i minutes in a one-hour meeting the warning %s', (plannedMinutes, expectedWarning) => {
  expect(getDurationWarning(plannedMinutes, 60)).toBe(expectedWarning);
});
