import { createAccount, signIn } from './support/accounts';
import { expect, test } from './support/fixtures';
import { createMeeting, pressButton } from './support/meeting-steps';
import { addNotes } from './support/minutes';

test('acceptance check 12: a past note is found, and opens its meeting', async ({ page }) => {
  const organizer = await createAccount();
  const meeting = await createMeeting(organizer, {
    startsAt: '2025-11-03T18:30:00Z',
    agendaItems: [{ title: 'Forecast' }],
  });
  const earlierNotes = Array.from({ length: 30 }, (_, index) => ({ text: `Point ${index}` }));
  await addNotes(organizer, meeting, 'Forecast', [...earlierNotes, { text: 'A budget freeze' }]);
  await signIn(page, organizer);

  await pressButton(page, /^Search/);
  await page.getByRole('searchbox').fill('freeze');
  await pressButton(page, /A budget freeze/);

  await expect(page.getByRole('tab', { name: /Notes/ })).toHaveAttribute('aria-selected', 'true');
  await expect(page.getByText('A budget freeze').last()).toBeInViewport();
});
