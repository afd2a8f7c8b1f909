import { createAccount, signIn } from './support/accounts';
import { clickButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { createMeeting, getMeetingOptions } from './support/meetings';
import { addItemNotes } from './support/notes';
import { createTask } from './support/tasks';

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

test('a user without meetings finds a task, and opens it', async ({ page }) => {
  const account = await createAccount();
  await createTask(account, { title: 'Renew the insurance' });
  await signIn(page, account);
  await page.getByText('No meetings yet').waitFor();

  await clickButton(page, /^Search/);
  await page.getByRole('searchbox').fill('insurance');
  await clickButton(page, /Renew the insurance/);

  await expect(page.getByRole('heading', { name: 'Renew the insurance' })).toBeVisible();
});

test('a summary is found, and opens its minutes', async ({ page }) => {
  const organizer = await createAccount();
  const options = getMeetingOptions(await createMeeting(organizer));
  await organizer.api.POST('/meetings/{meetingId}/finish', options);
  await organizer.api.PATCH('/meetings/{meetingId}/minutes', {
    ...options,
    body: { summary: 'Spending is frozen' },
  });
  await signIn(page, organizer);

  await clickButton(page, /^Search/);
  await page.getByRole('searchbox').fill('frozen');
  await clickButton(page, /Spending is frozen/);

  await expect(page.getByRole('button', { name: 'Edit summary' })).toBeVisible();
});
