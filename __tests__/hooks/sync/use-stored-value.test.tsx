import { useStoredValue } from '@/hooks/sync/use-stored-value';
import { renderSignedInHook, runAndSettle } from '@tests/support/render-app';

it('keeps a stored value across a restart', async () => {
  const { getResult, restartApp } = await renderSignedInHook(() => useStoredValue('draft', ''));
  await runAndSettle(() => getResult()[1]('Half a sentence'));

  await restartApp();

  expect(getResult()[0]).toBe('Half a sentence');
});
