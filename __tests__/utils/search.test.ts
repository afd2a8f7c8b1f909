import { addRecentSearch, findExceededLimit, getResultRoute, splitSnippet } from '@/utils/search';

it('splits a snippet at UTF-16 indexes', () => {
  const parts = splitSnippet({ text: '🎉 freezer', matches: [{ start: 3, end: 9 }] });

  expect(parts.map(({ text, isMatch }) => [text, isMatch])).toEqual([
    ['🎉 ', false],
    ['freeze', true],
    ['r', false],
  ]);
});

it('moves a repeated search to the front in its new spelling', () => {
  expect(addRecentSearch(['hall', 'Réunion'], 'reunion')).toEqual(['reunion', 'hall']);
});

it.each([
  [200, null],
  [201, { unit: 'characters', limit: 200 }],
])('counts %i emoji as that many characters', (count, expected) => {
  expect(findExceededLimit('🎉'.repeat(count))).toEqual(expected);
});

it.each([
  ['meeting', null, 'Meeting', { meetingId: 'm' }],
  ['decision', null, 'Meeting', { meetingId: 'm', noteId: 'id' }],
  ['task', null, 'Meeting', { meetingId: 'm', noteId: 'id' }],
  ['task', 'open', 'Task', { taskId: 'id' }],
  ['agendaItem', null, 'Meeting', { meetingId: 'm', agendaItemId: 'id' }],
  ['minutes', null, 'Minutes', { meetingId: 'm' }],
])('opens a result of kind %s and task status %s in %s', (kind, taskStatus, name, params) => {
  const result = { id: 'id', kind, taskStatus, meeting: { id: 'm' } };

  expect(getResultRoute(result)).toEqual({ name, params });
});
