import { getElapsedMinutes, selectTimerItem } from '@/utils/notes/item-timer';

const MEETING = { startsAt: '2027-01-11T18:30:00Z', finishedAt: null };

const getTime = (minutesAfterStart) => Date.parse(MEETING.startsAt) + minutesAfterStart * 60_000;
const buildTimer = (minute) => ({ itemId: 'a', selectedAt: getTime(minute), spentMsByItemId: {} });

it.each([
  ['from the selection', 5, 12, 7],
  ['from an early start', -10, -4, 6],
  ['nothing during preparation', -1440, -60, null],
  ['a prepared item from the scheduled start', -1440, 3, 3],
  ['nothing on the next day', 5, 1440, null],
  ['zero after the clock was set back', 5, 2, 0],
])('counts %s', (_, selectedMinute, currentMinute, expectedMinutes) => {
  expect(getElapsedMinutes(buildTimer(selectedMinute), MEETING, getTime(currentMinute))).toBe(
    expectedMinutes,
  );
});

it('stops when the meeting is finished', () => {
  const meeting = { ...MEETING, finishedAt: '2027-01-11T19:30:00Z' };

  expect(getElapsedMinutes(buildTimer(0), meeting, getTime(70))).toBeNull();
});

it('resumes an item that is selected again', () => {
  const onOtherItem = selectTimerItem(buildTimer(0), MEETING, 'b', getTime(4));

  const timer = selectTimerItem(onOtherItem, MEETING, 'a', getTime(20));

  expect(getElapsedMinutes(timer, MEETING, getTime(21))).toBe(5);
});
