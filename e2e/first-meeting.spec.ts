import type { Page } from '@playwright/test';

import { clickButton, fillFields } from './support/controls';
import { createEmailAddress } from './support/accounts';
import { expect, test } from './support/fixtures';
import { extractCode, listEmails, waitForEmail } from './support/inbox';
import { addNote, getComposer, openNotes } from './support/notes';
import { goOffline, goOnline } from './support/offline';

interface Item {
  /** The item as it is written in a word processor. */
  readonly line: string;
  readonly notes: readonly string[];
  readonly decision?: string;
  readonly task?: string;
}

const ITEMS: readonly Item[] = [
  {
    line: 'Welcome and apologies (2 min)',
    notes: ['Opened at 19:02', 'June is away', 'No conflicts of interest'],
  },
  {
    line: 'Last minutes – 3 mins',
    notes: ['One date was corrected', 'No matters arising'],
    decision: 'Minutes adopted',
  },
  {
    line: 'Treasurer’s report – Priya (10 min)',
    notes: ['Reserves cover four months'],
    decision: 'Budget freeze until April',
    task: 'Send the revised budget @priya fri',
  },
  {
    line: 'Membership (Sam, 5 min)',
    notes: ['84 members, up 6', 'Juniors have a waiting list'],
    decision: 'Fees stay at £120',
  },
  {
    line: 'Boathouse roof – Tomás – 10 min',
    notes: ['It leaks above bay 2', 'Insurance won’t cover it'],
    task: 'Tomas to get three quotes by end of month',
  },
  {
    line: 'Spring regatta (10 min)',
    notes: ['The hall is free twice in April'],
    decision: 'The regatta is on 24 April',
    task: 'Sam to book the hall by Friday',
  },
  {
    line: 'Safeguarding (5 min)',
    notes: ['Two checks expire in May', 'Training is online'],
    decision: 'The policy is renewed',
  },
  {
    line: 'Website (5 min)',
    notes: ['Photos & results are out of date', 'Hosting costs < £50'],
    task: 'June will design the poster next week',
  },
  {
    line: 'AOB',
    notes: ['The urn is broken', 'Car park closed on Sunday', 'Thanks to the bar volunteers'],
  },
  {
    line: 'Date of next meeting',
    notes: ['Same room', 'Closed at 20:05'],
    decision: 'We meet on the second Monday',
  },
];

async function pasteText(page: Page, label: string, text: string) {
  await page.getByRole('textbox', { name: label }).click();
  await page.evaluate((clipboardText) => navigator.clipboard.writeText(clipboardText), text);
  await page.keyboard.press('ControlOrMeta+V');
}

async function recordItems(page: Page, items: readonly Item[]) {
  for (const item of items) {
    const { notes, decision, task } = item;
    if (item !== ITEMS[0]) await clickButton(page, 'Next item');
    for (const note of notes) await addNote(page, note);
    if (decision) {
      await page.getByRole('radio', { name: 'Decision' }).click();
      await addNote(page, decision);
    }
    if (task) {
      await getComposer(page).fill(task);
      await clickButton(page, 'Add as task');
    }
  }
}

test('a new secretary runs a first meeting, partly offline, and sends its minutes', async ({
  page,
}) => {
  test.slow();
  const emails = ['ada', 'sam', 'priya', 'tomas', 'june'].map((name) => createEmailAddress(name));
  const [ada, sam, priya, tomas, june] = emails;

  await test.step('sign up and start the trial', async () => {
    await page.goto('/');
    await clickButton(page, 'Create a free account');
    await fillFields(page, {
      'Name (optional)': 'Ada Okafor',
      Email: ada,
      Password: 'four oars and a cox',
    });
    await clickButton(page, 'Continue');
    await fillFields(page, { '6-digit code': extractCode(await waitForEmail(ada)) });
    await clickButton(page, 'New meeting');
    await clickButton(page, 'Start 30-day free trial');
  });

  await test.step('paste the participants and the agenda', async () => {
    await fillFields(page, { Title: 'Committee meeting', Location: 'Library, room 2' });
    await pasteText(
      page,
      'Participants',
      `Lind, Sam <${sam}>; "Priya Nair" <${priya}>; Tomás Ruiz <${tomas}>; June Park <${june}>`,
    );
    await clickButton(page, 'Save meeting');
    const lines = ITEMS.map(({ line }, index) => `${index + 1}.\t${line}`);
    await pasteText(page, 'Add an item', ['AGENDA', '', ...lines].join('\n'));
    await clickButton(page, 'Check the items');
    await clickButton(page, 'Add 10 items');
    await clickButton(page, 'Take notes');
  });

  await test.step('take thirty notes, with a restart while offline', async () => {
    await recordItems(page, ITEMS.slice(0, 4));
    await goOffline(page);
    await recordItems(page, ITEMS.slice(4, 6));
    await page.reload();
    await openNotes(page);
    await recordItems(page, ITEMS.slice(6, 8));
    await goOnline(page);
    await recordItems(page, ITEMS.slice(8));
    await expect(page.getByRole('tab', { name: 'Notes 30' })).toBeVisible();
  });

  await test.step('finish and send the minutes', async () => {
    await clickButton(page, 'Finish');
    await page
      .getByRole('radiogroup', { name: 'June Park' })
      .getByRole('radio', { name: 'Apologies' })
      .click();
    await clickButton(page, 'Finish meeting');
    await clickButton(page, 'Send minutes to 5 people');
    await expect(page.getByRole('dialog').getByText('Sent to 5 people')).toBeVisible();
  });

  await test.step('read the minutes in the inbox', async () => {
    for (const email of emails) expect(await listEmails(email, /^Minutes/)).toHaveLength(1);
    const { text } = await waitForEmail(sam, /^Minutes/);
    expect(text).toContain('Present: Ada Okafor, Sam Lind, Priya Nair, Tomás Ruiz');
    expect(text).toContain('Apologies: June Park');
    expect(text).toContain('5. Boathouse roof\n- It leaks above bay 2');
    for (const { notes, decision } of ITEMS) {
      const lines = decision ? [...notes, `Decision: ${decision}`] : notes;
      expect(text).toContain(lines.map((line) => `- ${line}`).join('\n'));
    }
    expect(text).toContain('Send the revised budget | Priya Nair');
    expect(text).toContain('Get three quotes | Tomás Ruiz');
    expect(text).toContain('Book the hall | Sam Lind');
    expect(text).toContain('Design the poster | June Park');
  });
});
