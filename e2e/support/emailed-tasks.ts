import { randomUUID } from 'node:crypto';

import type { components } from '@/api/schema';

import { createAccount, createEmailAddress, type Account } from './accounts';
import { waitForEmail } from './inbox';

type TaskValues = Partial<components['schemas']['TaskCreate']>;

const TASK_LINK = /^http\S+\/t\/[^/\s]+$/m;
const DAY_MS = 24 * 60 * 60 * 1000;

/** Returns the date `dayCount` days from today in the test organizations' time zone. */
export function getRelativeDate(dayCount: number): string {
  const today = new Date().toLocaleDateString('en-CA', { timeZone: 'Europe/London' });
  return new Date(Date.parse(today) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Creates a stand-alone task and resolves with the options that address it in the API. */
export async function createTask(creator: Account, values: TaskValues) {
  const taskOptions = { params: { path: { taskId: randomUUID() } } };
  await creator.api.PUT('/tasks/{taskId}', {
    ...taskOptions,
    body: {
      title: 'Book the hall',
      organizationId: creator.user.organization.id,
      updatedAt: new Date().toISOString(),
      ...values,
    },
  });
  return taskOptions;
}

/** Assigns a task to an address without an account, and waits for the link in its email. */
export async function assignTaskByEmail(values: TaskValues = {}) {
  const creator = await createAccount();
  const ownerEmail = createEmailAddress('june');
  const taskOptions = await createTask(creator, { ownerEmail, ...values });
  const email = await waitForEmail(ownerEmail, /^New task/);
  const link = TASK_LINK.exec(email.text)?.[0];
  if (!link) throw new Error(`The email "${email.subject}" contains no task link.`);
  return { creator, ownerEmail, taskOptions, link };
}
