import { renderHook } from '@testing-library/react-native';

import { useAreRowsDeferred } from '@/hooks/use-are-rows-deferred';

/** `results` receives the hook's return value in each render. */
function renderRecordedHook(initialProps) {
  const results = [];
  const { rerender } = renderHook(
    ({ contentKey, isLongList }) => results.push(useAreRowsDeferred(contentKey, isLongList)),
    { initialProps },
  );
  return { results, rerender };
}

test('defers a long list for its first render only', () => {
  const { results } = renderRecordedHook({ contentKey: 'open', isLongList: true });

  expect(results).toEqual([true, false]);
});

test('defers a long list again when contentKey changes', () => {
  const { results, rerender } = renderRecordedHook({ contentKey: 'open', isLongList: true });

  rerender({ contentKey: 'done', isLongList: true });

  expect(results.slice(2)).toEqual([true, false]);
});

test('does not defer a mounted list that becomes long', () => {
  const { results, rerender } = renderRecordedHook({ contentKey: 'open', isLongList: false });

  rerender({ contentKey: 'open', isLongList: true });

  expect(results).not.toContain(true);
});

test('never defers a short list', () => {
  const { results, rerender } = renderRecordedHook({ contentKey: 'open', isLongList: false });

  rerender({ contentKey: 'done', isLongList: false });

  expect(results).not.toContain(true);
});
