import { act, renderHook } from '@testing-library/react-native';

import { useToday } from '@/hooks/use-now';

afterEach(() => jest.useRealTimers());

it('changes the date at local midnight', () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 11, 23, 59, 30) });
  const { result } = renderHook(useToday);

  act(() => jest.advanceTimersByTime(30_000));

  expect(result.current).toBe('2027-01-12');
});
