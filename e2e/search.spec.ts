import { createAccount, signIn } from './support/accounts';
import { clickButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { createMeeting } from './support/meetings';
import { addItemNotes } from './support/notes';

test('acceptance check 12: a past note is found, and opens its meeting', async ({ page }) => {
  const organizer = await createAccount();
  const meeting = await createMeeting(organizer, {
    startsAt: '2025-11-03T18:30:00Z',
    agendaItems: [{ title: 'Forecast' }],
  });
  const earlierNotes = Array.from({ length: 30 }, (_, index) => ({ text: `Point ${index}` }));
  await addItemNotes(organizer, meeting, 'Forecast', [
    ...earlierNotes,
    { text: 'A budget freeze' },
  ]);
  await signIn(page, organizer);

  await clickButton(page, /^Search/);
  await page.getByRole('searchbox').fill('freeze');
  await clickButton(page, /A budget freeze/);

  await expect(page.getByRole('tab', { name: /Notes/ })).toHaveAttribute('aria-selected', 'true');
  await expect(page.getByText('A budget freeze').last()).toBeInViewport();
});
