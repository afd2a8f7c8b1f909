import { findInitialRange } from '@/utils/notes/initial-range';

const rows = Array.from({ length: 200 }, (_, index) => ({ key: `row-${index}` }));

it('surrounds the target', () => {
  expect(findInitialRange(rows, 'row-30')).toEqual({ targetKey: 'row-30', start: 23, end: 37 });
});

it('starts at the first row for a target near the top', () => {
  expect(findInitialRange(rows, 'row-2')).toMatchObject({ start: 0, end: 14 });
});

it.each([
  ['too distant', 'row-150'],
  ['not listed', 'missing'],
  ['undefined', undefined],
])('is null for a target that is %s', (_description, targetKey) => {
  expect(findInitialRange(rows, targetKey)).toBeNull();
});
